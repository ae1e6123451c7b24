"""Describes the console's tables."""

from glowbug.sql_console import schemas
from practice_shop.sql.database import count_rows
from practice_shop.sql.schema import metadata


def describe_schema() -> schemas.SqlSchema:
    tables = [
        schemas.SqlTable(
            name=table.name,
            description=table.comment or "",
            row_count=count_rows()[table.name],
            columns=[
                schemas.SqlColumn(
                    name=column.name,
                    type=str(column.type),
                    description=column.comment,
                    is_nullable=bool(column.nullable),
                    is_primary_key=column.primary_key,
                    references=next((key.target_fullname for key in column.foreign_keys), None),
                )
                for column in table.columns
            ],
        )
        for table in metadata.tables.values()
    ]
    return schemas.SqlSchema(tables=tables)
