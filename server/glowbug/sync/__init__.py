"""Push, pull and live announcements of records."""
