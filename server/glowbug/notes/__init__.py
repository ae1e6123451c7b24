"""Notes on lesson steps."""
