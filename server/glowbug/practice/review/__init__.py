"""The review of a bug report. Nothing here reads the database."""
