"""Users, sessions and plans."""
