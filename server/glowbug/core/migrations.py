"""Programmatic access to Alembic."""

from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def is_application_object(name: str | None, *_: object) -> bool:
    """Celery's database broker creates and owns the kombu_ tables."""
    return not (name or "").startswith("kombu_")
