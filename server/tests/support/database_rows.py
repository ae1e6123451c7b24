"""Deletes, saves and restores the rows of the test database."""

from sqlalchemy import text

from glowbug.models import metadata

TABLE_NAMES = [table.name for table in metadata.sorted_tables]
# No request writes to the content store, which holds most of the bytes.
SNAPSHOT_TABLE_NAMES = [name for name in TABLE_NAMES if not name.startswith("content_")]


async def execute_statements(database, statements):
    async with database.connect_autocommit() as connection:
        await connection.execute(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))


def build_deletions(table_names):
    """On tables this small, DELETE is much faster than TRUNCATE."""
    return [f'DELETE FROM "{name}"' for name in reversed(table_names)]


async def delete_all_rows(database):
    await execute_statements(database, build_deletions(TABLE_NAMES))


async def save_snapshot(database):
    copies = [f'CREATE TABLE snapshot."{name}" AS TABLE "{name}"' for name in SNAPSHOT_TABLE_NAMES]
    await execute_statements(
        database, ["DROP SCHEMA IF EXISTS snapshot CASCADE", "CREATE SCHEMA snapshot", *copies]
    )


async def restore_snapshot(database):
    copies = [f'INSERT INTO "{name}" TABLE snapshot."{name}"' for name in SNAPSHOT_TABLE_NAMES]
    await execute_statements(database, build_deletions(SNAPSHOT_TABLE_NAMES) + copies)


async def read_rows(database):
    """Return each row outside the content store as text that starts with its table's name."""
    query = " UNION ALL ".join(
        f"""SELECT concat('{name} ', to_json(t)) FROM "{name}" t""" for name in SNAPSHOT_TABLE_NAMES
    )
    async with database.connect_autocommit() as connection:
        return set(await connection.scalars(text(query)))
