"""Alembic's environment. The address comes from the caller, or else from DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine, make_url

from glowbug.core.settings import DatabaseSettings
from glowbug.models import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    make_url(database_url).set(drivername="postgresql+psycopg"), poolclass=NullPool
)


def is_application_object(name: str | None, *_: object) -> bool:
    """Celery's database broker creates and owns the kombu_ tables."""
    return not (name or "").startswith("kombu_")


with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
