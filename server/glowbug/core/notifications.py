"""Fan-out of "this account or shop changed" between processes, through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.core.database import CONNECT_TIMEOUT_SECONDS

NOTIFICATION_CHANNEL = "subject_changed"
RECONNECT_DELAY_SECONDS = 0.5
KEEPALIVE_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


async def notify_subscribers(session: AsyncSession, subject_id: UUID) -> None:
    """Wake the subscribers of `subject_id` in every process once `session` commits."""
    await session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, str(subject_id))))


class NotificationListener:
    """One worker's LISTEN connection and the events of its open sockets."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_subject_id: dict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, subject_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the subject may have changed."""
        event = asyncio.Event()
        events = self._events_by_subject_id[str(subject_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_subject_id[str(subject_id)]

    def count_subscribers(self, subject_id: UUID) -> int:
        return len(self._events_by_subject_id.get(str(subject_id), ()))

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("The LISTEN connection failed with %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self._database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _: terminated.set())
            await connection.add_listener(NOTIFICATION_CHANNEL, self._handle_notification)
            # Notifications sent while there was no connection are lost.
            for subject_id in self._events_by_subject_id:
                self._set_events(subject_id)
            while not terminated.is_set():
                # A dropped network path is only noticed on a write.
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
                with suppress(TimeoutError):
                    await asyncio.wait_for(terminated.wait(), KEEPALIVE_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _pid: int, _channel: str, payload: str
    ) -> None:
        self._set_events(payload)

    def _set_events(self, subject_id: str) -> None:
        for event in self._events_by_subject_id.get(subject_id, ()):
            event.set()
