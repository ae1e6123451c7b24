"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from glowbug.core.database import Database
from glowbug.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def begin_request_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    database = await get_database(connection)
    async with database.begin_session() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(begin_request_session, scope="function")]
