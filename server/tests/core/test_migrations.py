from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from glowbug.models import metadata


async def test_migrations_match_models(database):
    async with database.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda connection: compare_metadata(MigrationContext.configure(connection), metadata)
        )

    assert differences == []
