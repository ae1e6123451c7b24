"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from glowbug.core.dependencies import AppDatabase
from glowbug.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(database: AppDatabase) -> Health:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    async with database.connect_autocommit() as connection:
        await connection.execute(select(1))
    return Health()
