"""The repository's own files, outside server/."""

from functools import cache
from pathlib import Path

import yaml

from glowbug.content.source.tree import load_tree

REPOSITORY = Path(__file__).parents[3]
CONTENT_DIRECTORY = REPOSITORY / "content"


def load_yaml(path):
    """Read every scalar as text, as a publish does."""
    return yaml.load(path.read_bytes(), yaml.CBaseLoader)


@cache
def load_repository_tree():
    """Return content/, parsed once for all tests. Do not modify it."""
    return load_tree(CONTENT_DIRECTORY)
