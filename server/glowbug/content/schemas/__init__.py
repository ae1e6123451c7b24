"""The schemas of the content files and of the published documents."""
