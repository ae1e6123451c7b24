"""The web shop: static files and the JSON API that they call."""
