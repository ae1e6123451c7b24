"""Rows for every table that an account owns, derived from the schema so that none is missed."""

import base64
import json
import secrets
from datetime import UTC, date, datetime
from uuid import uuid4

from sqlalchemy import JSON, Enum, Uuid, insert, text

from glowbug.models import metadata

USERS_TABLE = metadata.tables["users"]
VALUES_BY_TYPE = {bool: False, int: 1, float: 1.0, list: [], date: date(2026, 1, 1)}


def list_owned_tables():
    """Return the tables from which a chain of foreign keys leads to `users`, parents first."""
    tables = [USERS_TABLE]
    for table in metadata.sorted_tables:
        if any(key.column.table in tables for key in table.foreign_keys):
            tables.append(table)
    return tables[1:]


def build_value(column, marker):
    unique_text = f"{marker}-{column.name}-{secrets.token_hex(4)}"
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    if isinstance(column.type, JSON):
        return {"text": unique_text}
    if isinstance(column.type, Uuid):
        return uuid4()
    values = {str: unique_text, bytes: unique_text.encode(), datetime: datetime.now(UTC)}
    return (VALUES_BY_TYPE | values)[column.type.python_type]


async def insert_row(session, table, rows_by_table, marker):
    row = {}
    for column in table.columns:
        if column.computed is None:
            row[column.name] = build_value(column, marker)
    for key in table.foreign_keys:
        parent_table = key.column.table
        if parent_table not in rows_by_table:
            await insert_row(session, parent_table, rows_by_table, "shared")
        row[key.parent.name] = rows_by_table[parent_table][key.column.name]
    await session.execute(insert(table).values(row))
    rows_by_table[table] = row


async def fill_owned_tables(database, user, marker):
    """Give `user` a row in every owned table. Each text value is `<marker>-<column>-<random>`."""
    rows_by_table = {USERS_TABLE: {"id": user.id}}
    async with database.begin_session() as session:
        for table in list_owned_tables():
            await insert_row(session, table, rows_by_table, marker)


def decode_broker_message(row_text):
    """The broker stores a task's arguments in Base64."""
    return base64.b64decode(json.loads(json.loads(row_text)["payload"])["body"]).decode()


async def find_tables_containing(database, *texts):
    """Search every table of the database, also those that no model declares."""
    search_terms = [*texts, *(value.encode().hex() for value in texts)]
    table_names = set()
    async with database.connect_autocommit() as connection:
        names = await connection.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        )
        for name in names.all():
            rows = (
                await connection.scalars(text(f'SELECT to_json(t)::text FROM "{name}" t'))
            ).all()
            if name == "kombu_message":
                rows += [decode_broker_message(row) for row in rows]
            if any(term in row for row in rows for term in search_terms):
                table_names.add(name)
    return table_names
