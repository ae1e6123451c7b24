"""Alembic's environment. The address comes from the caller, or else from DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine, make_url

from glowbug.core.migrations import is_application_object
from glowbug.core.settings import DatabaseSettings
from glowbug.models import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    make_url(database_url).set(drivername="postgresql+psycopg"), poolclass=NullPool
)


with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
