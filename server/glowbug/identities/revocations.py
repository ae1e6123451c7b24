"""Revoking the Apple refresh tokens of deleted accounts."""

import logging
from uuid import UUID

import httpx
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.identities.apple import AppleVerifier
from glowbug.identities.models import Identity, PendingRevocation

logger = logging.getLogger(__name__)


async def queue_token_revocations(session: AsyncSession, user_id: UUID) -> None:
    refresh_tokens = select(Identity.refresh_token).where(
        Identity.user_id == user_id, Identity.refresh_token.is_not(None)
    )
    await session.execute(
        insert(PendingRevocation)
        .from_select([PendingRevocation.refresh_token], refresh_tokens)
        .on_conflict_do_nothing()
    )


async def revoke_pending_tokens(session: AsyncSession, apple: AppleVerifier) -> None:
    """A token whose revocation fails stays for the next run."""
    for token in (await session.scalars(select(PendingRevocation.refresh_token))).all():
        try:
            await apple.revoke_refresh_token(token)
        except httpx.HTTPError:
            logger.exception("Revoking a refresh token with Apple failed")
            continue
        await session.execute(
            delete(PendingRevocation).where(PendingRevocation.refresh_token == token)
        )
