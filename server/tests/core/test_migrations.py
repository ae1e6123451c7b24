from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from glowbug.core.migrations import is_application_object
from glowbug.models import metadata


def compare_schema(connection):
    context = MigrationContext.configure(connection, opts={"include_name": is_application_object})
    return compare_metadata(context, metadata)


async def test_migrations_match_models(database):
    async with database.engine.connect() as connection:
        differences = await connection.run_sync(compare_schema)

    assert differences == []
