"""The limit on concurrent SQL processes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

MAX_PROCESS_COUNT = 4


class ProcessLimiter:
    """Bounds a server worker's SQL processes, and gives one account at most one of them."""

    def __init__(self) -> None:
        self._semaphore = asyncio.Semaphore(MAX_PROCESS_COUNT)
        self._locks: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()

    @asynccontextmanager
    async def acquire_slot(self, user_id: UUID) -> AsyncIterator[None]:
        async with self._locks.setdefault(user_id, asyncio.Lock()), self._semaphore:
            yield
