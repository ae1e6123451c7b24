"""Periodic jobs."""

from glowbug.accounts.sessions import delete_expired_sessions
from glowbug.billing.service import replace_expired_plans
from glowbug.core.database import open_session
from glowbug.core.rate_limits import delete_expired_counters
from glowbug.core.settings import DatabaseSettings, WorkerSettings
from glowbug.email_codes.service import delete_expired_codes
from glowbug.exams.service import finish_overdue_exams
from glowbug.identities.apple import AppleVerifier
from glowbug.identities.revocations import revoke_pending_tokens
from glowbug.speech.service import delete_expired_transcriptions
from glowbug.sync.pull import delete_expired_checkpoints


async def delete_expired_rows(settings: DatabaseSettings) -> None:
    async with open_session(settings) as session:
        await delete_expired_sessions(session)
        await delete_expired_codes(session)
        await delete_expired_counters(session)
        await delete_expired_transcriptions(session)
        await delete_expired_checkpoints(session)


async def expire_exams(settings: DatabaseSettings) -> None:
    async with open_session(settings) as session:
        await finish_overdue_exams(session)


async def update_expired_plans(settings: DatabaseSettings) -> None:
    async with open_session(settings) as session:
        await replace_expired_plans(session)


async def revoke_apple_tokens(settings: WorkerSettings) -> None:
    if settings.apple_client_id:
        async with open_session(settings) as session:
            await revoke_pending_tokens(session, AppleVerifier(settings))
