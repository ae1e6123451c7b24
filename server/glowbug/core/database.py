"""The declarative base and the connection pool."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import DateTime, MetaData, Text, event
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

from glowbug.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
# A pull waits for the pool up to three times, and the app abandons a request after 15 s.
POOL_TIMEOUT_SECONDS = 4


class Base(DeclarativeBase):
    """Base class of every table. List a new models module in `glowbug.models`."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
    }


def reject_closed_connection(_connection: object, entry: ConnectionPoolEntry, *_: object) -> None:
    """Have the pool replace a connection that a cancelled task or the server has closed.

    Unlike `pool_pre_ping`, this costs no round trip.
    """
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError("The pooled connection is closed.")


class Database:
    """A connection pool. It opens no connection until the first statement."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._autocommit_engine = create_async_engine(
            "postgresql+asyncpg://",
            # asyncpg parses the address itself, so libpq options such as sslmode work.
            connect_args={"dsn": settings.database_url, "timeout": CONNECT_TIMEOUT_SECONDS},
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            hide_parameters=True,
            # Every request authenticates in this mode, so it is the one that needs no switch.
            isolation_level="AUTOCOMMIT",
        )
        event.listen(self._autocommit_engine.sync_engine, "checkout", reject_closed_connection)
        self.engine = self._autocommit_engine.execution_options(isolation_level="READ COMMITTED")
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    def begin_session(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Return a session that commits on exit, or rolls back on an exception."""
        return self._session_factory.begin()

    def connect_autocommit(self) -> AsyncConnection:
        """Return a connection on which each statement commits by itself.

        Do not call this while holding another connection: concurrent requests that each wait
        for a second connection exhaust the pool.
        """
        return self._autocommit_engine.connect()

    async def close(self) -> None:
        await self.engine.dispose()


@asynccontextmanager
async def open_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Run one transaction on a pool of its own, for a CLI command or a background job."""
    database = Database(settings)
    try:
        async with database.begin_session() as session:
            yield session
    finally:
        await database.close()
