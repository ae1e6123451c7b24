"""Course certificates and their public verification."""
