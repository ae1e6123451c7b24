"""The export, which reads the schema so that a new table needs no change here."""

import re
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Column, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.models import User
from glowbug.certificates.models import Certificate, CertificateHolder
from glowbug.core.schemas import Schema
from glowbug.models import metadata

SECRET_COLUMN_NAME = re.compile(r"hash|token|secret|password")


class DataExport(Schema):
    exported_at: datetime
    tables: dict[str, list[dict[str, Any]]]


def list_owner_columns() -> list[Column[Any]]:
    """Return `users.id` and every column that references it.

    A table that belongs to an account only through another one is left out. Such tables hold
    the server's side of an exercise, such as an exam's answer key.
    """
    user_id_column = metadata.tables[User.__tablename__].c.id
    return [
        column
        for table in metadata.sorted_tables
        for column in table.columns
        if column is user_id_column or column.references(user_id_column)
    ]


async def build_export(session: AsyncSession, user_id: UUID) -> DataExport:
    tables = {}
    for owner_column in list_owner_columns():
        table = owner_column.table
        columns = [column for column in table.columns if not SECRET_COLUMN_NAME.search(column.name)]
        result = await session.execute(
            select(*columns).where(owner_column == user_id).order_by(*table.primary_key)
        )
        tables[table.name] = [dict(row) for row in result.mappings()]
    # A certificate outlives its holder, so its table has no reference to `users`.
    certificates = await session.execute(
        select(Certificate.__table__)
        .join(CertificateHolder)
        .where(CertificateHolder.user_id == user_id)
    )
    tables[Certificate.__tablename__] = [dict(row) for row in certificates.mappings()]
    return DataExport(exported_at=datetime.now(UTC), tables=tables)
