"""Session tokens. A token names a session row, and the row holds the expiry."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.errors import AccountDeletedError, PlanRequiredError, UnauthorizedError
from glowbug.accounts.models import User, UserSession
from glowbug.accounts.plans import Plan, get_effective_plan
from glowbug.core.database import Database
from glowbug.core.notifications import notify_subscribers
from glowbug.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
# Extending the expiry on every request would turn every read into a write.
EXTENSION_INTERVAL = timedelta(hours=12)

users, user_sessions = User.__table__, UserSession.__table__
# Every request runs this, so it is built once and bypasses the ORM.
SELECT_USER_WITH_SESSION = (
    select(
        users.c.plan,
        users.c.plan_expires_at,
        users.c.timezone,
        users.c.sync_version,
        users.c.sync_checkpoint_id,
        user_sessions.c.expires_at.label("session_expires_at"),
    )
    .outerjoin_from(
        users,
        user_sessions,
        (user_sessions.c.user_id == users.c.id) & (user_sessions.c.id == bindparam("session_id")),
    )
    .where(users.c.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    """A read-only view of the caller. To modify the user, load it with `lock_user`."""

    id: UUID
    session_id: UUID
    effective_plan: Plan
    timezone: str
    sync_version: int
    sync_checkpoint_id: UUID

    def require_plan(self, required_plan: Plan) -> None:
        if not self.effective_plan.includes(required_plan):
            raise PlanRequiredError(f"The resource requires the {required_plan} plan.")


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    session_id = uuid4()
    expires_at = datetime.now(UTC) + timedelta(days=settings.session_idle_days)
    session.add(UserSession(id=session_id, user_id=user_id, expires_at=expires_at))
    claims = {"sub": user_id.hex, "sid": session_id.hex}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> tuple[UUID, UUID]:
    """Return the user ID and the session ID of `token`."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings.secret_key),
            [TOKEN_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sub"]), UUID(claims["sid"])


async def authenticate_token(
    database: Database, settings: Settings, token: str
) -> AuthenticatedUser:
    """Return the user of `token` and extend its session."""
    user_id, session_id = decode_session_token(settings, token)
    now = datetime.now(UTC)
    extended_expiry = now + timedelta(days=settings.session_idle_days)

    async with database.connect_autocommit() as connection:
        result = await connection.execute(
            SELECT_USER_WITH_SESSION, {"user_id": user_id, "session_id": session_id}
        )
        row = result.one_or_none()
        if row is None:
            raise AccountDeletedError
        if row.session_expires_at is None or row.session_expires_at <= now:
            raise UnauthorizedError
        if extended_expiry - row.session_expires_at > EXTENSION_INTERVAL:
            await connection.execute(
                update(UserSession)
                .where(UserSession.id == session_id)
                .values(expires_at=extended_expiry)
            )

    return AuthenticatedUser(
        id=user_id,
        session_id=session_id,
        effective_plan=get_effective_plan(row.plan, row.plan_expires_at),
        timezone=row.timezone,
        sync_version=row.sync_version,
        sync_checkpoint_id=row.sync_checkpoint_id,
    )


async def revoke_session(session: AsyncSession, user: AuthenticatedUser) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    await notify_subscribers(session, user.id)


async def revoke_other_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None
) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )
    await notify_subscribers(session, user_id)


async def delete_expired_sessions(session: AsyncSession) -> None:
    await session.execute(delete(UserSession).where(UserSession.expires_at <= datetime.now(UTC)))
