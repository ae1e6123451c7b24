"""The JSON API of the storefront. Each module holds one resource's schemas and routes."""
