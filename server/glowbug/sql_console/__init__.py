"""The SQL console's API."""
