"""Reading the content directory."""
