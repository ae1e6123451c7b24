"""The content store: checking, publishing and serving authored material."""
