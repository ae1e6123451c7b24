"""Builds the SQLite image that every run starts from."""

import sqlite3
from contextlib import closing
from dataclasses import fields
from datetime import date, datetime
from functools import cache
from pathlib import Path

from sqlalchemy import StaticPool, create_engine

from practice_shop.dataset.tables import load_dataset
from practice_shop.sql.schema import metadata

LESSON_FAULTS_SCRIPT = Path(__file__).with_name("lesson_faults.sql").read_text(encoding="utf-8")
"""The changes that the lessons investigate. Applied whenever no scenario is selected."""

VARIATION_PATH = Path(__file__).with_name("challenge_variation.sql")
VARIED_DATA_SCRIPT = LESSON_FAULTS_SCRIPT + VARIATION_PATH.read_text(encoding="utf-8")
"""The lessons' data with other IDs and names, on which a challenge's answer is checked again."""

COPY_ADDRESSES = """
    INSERT INTO addresses (id, customer_id, street, city, zip_code)
    SELECT 700 + id, id, street, city, zip_code FROM customers
"""


def convert_value(value: object) -> object:
    if isinstance(value, datetime):
        return value.strftime("%Y-%m-%d %H:%M:%S")
    return value.isoformat() if isinstance(value, date) else value


@cache
def build_image() -> bytes:
    """Return the data set, without faults, as a serialized SQLite database."""
    dataset = load_dataset()
    with closing(sqlite3.connect(":memory:")) as connection:
        metadata.create_all(
            create_engine("sqlite://", creator=lambda: connection, poolclass=StaticPool)
        )
        for field in fields(dataset):
            names = metadata.tables[field.name].columns.keys()
            connection.executemany(
                f"INSERT INTO {field.name} VALUES ({', '.join('?' * len(names))})",
                (
                    [convert_value(getattr(row, name)) for name in names]
                    for row in getattr(dataset, field.name)
                ),
            )
        connection.execute(COPY_ADDRESSES)
        connection.commit()
        return connection.serialize()


def open_copy(setup_script: str) -> sqlite3.Connection:
    """Return an unguarded copy for trusted SQL. Learners' SQL goes through `runner`."""
    connection = sqlite3.connect(":memory:")
    connection.deserialize(build_image())
    connection.executescript(setup_script)
    return connection


@cache
def count_rows() -> dict[str, int]:
    """Return each table's row count in the lessons' copy."""
    with closing(open_copy(LESSON_FAULTS_SCRIPT)) as connection:
        return {
            name: connection.execute(f"SELECT COUNT(*) FROM {name}").fetchone()[0]
            for name in metadata.tables
        }
