"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hmac
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.core.database import Base, Database
from glowbug.core.dependencies import AppDatabase, AppSettings
from glowbug.core.errors import RateLimitedError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    """At most `max_requests` per `window` for the action `name`, from one address.

    A `subject`, such as an email address, gets a counter of its own at each address.
    """

    name: str
    max_requests: int
    window: timedelta
    subject: str = ""


def get_client_network(host: str) -> str:
    """Return `host`, or its /64 for IPv6, where one client controls the whole prefix."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


@dataclass(frozen=True)
class RateLimiter:
    """Counts outside the request's transaction, so that a failed request counts too.

    Call it before the request's session runs a statement (see `Database.connect_autocommit`).
    """

    database: Database
    secret_key: bytes
    client_network: str

    async def enforce(self, limit: RateLimit) -> None:
        now = datetime.now(UTC)
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(key=self._derive_key(limit), request_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "request_count": case(
                        (is_expired, 1), else_=RateLimitCounter.request_count + 1
                    ),
                    "expires_at": case(
                        (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                    ),
                },
            )
            .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
        )
        async with self.database.connect_autocommit() as connection:
            request_count, expires_at = (await connection.execute(statement)).one()
        if request_count > limit.max_requests:
            delay_seconds = math.ceil((expires_at - now).total_seconds())
            raise RateLimitedError(
                f"The limit of {limit.max_requests} {limit.name} requests in "
                f"{limit.window // timedelta(minutes=1)} minutes is exceeded. "
                f"Retry in {delay_seconds} seconds.",
                headers={"Retry-After": str(delay_seconds)},
            )

    async def reset(self, session: AsyncSession, limit: RateLimit) -> None:
        key = self._derive_key(limit)
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))

    def _derive_key(self, limit: RateLimit) -> bytes:
        # A keyed hash keeps addresses and emails out of the table.
        identity = f"{limit.name}\n{self.client_network}\n{limit.subject}"
        return hmac.digest(self.secret_key, identity.encode(), "sha256")


async def create_rate_limiter(
    request: Request, database: AppDatabase, settings: AppSettings
) -> RateLimiter:
    client_network = get_client_network(request.client.host if request.client else "")
    return RateLimiter(database, settings.secret_key.get_secret_value().encode(), client_network)


ClientRateLimiter = Annotated[RateLimiter, Depends(create_rate_limiter)]


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= datetime.now(UTC))
    )
