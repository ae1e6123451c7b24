"""Export and deletion of everything that an account owns."""
