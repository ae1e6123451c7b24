"""A model of the app's sync client: a queue of changes, a record store and a skewed clock."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from httpx import AsyncClient

from tests.support.sync import pull_page, push_changes


@dataclass
class SimulatedDevice:
    client: AsyncClient
    clock_skew: timedelta = timedelta()
    run_id: str = field(default_factory=lambda: str(uuid4()))
    pending_changes: list = field(default_factory=list)
    acknowledged_changes: list = field(default_factory=list)
    records: dict = field(default_factory=dict)
    cursor: str | None = None

    def read_clock(self):
        return datetime.now(UTC) + self.clock_skew

    async def push(self, *, drop_reply=False):
        response = await push_changes(self.client, self.pending_changes)
        assert all(result["status"] == "accepted" for result in response["results"]), response
        if not drop_reply:
            self.acknowledged_changes += self.pending_changes
            self.pending_changes = []
            self._store_records(response["records"])

    async def repeat_acknowledged_pushes(self):
        """Act as a delayed duplicate of earlier requests."""
        await push_changes(self.client, self.acknowledged_changes)

    async def pull(self):
        has_more = True
        while has_more:
            page = await pull_page(self.client, self.cursor)
            self._store_records(page["records"])
            self.cursor, has_more = page["cursor"], page["hasMore"]

    def _store_records(self, records):
        self.records |= {(record["type"], record["key"]): record["data"] for record in records}
