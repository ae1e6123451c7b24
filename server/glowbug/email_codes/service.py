"""Issuing and redeeming codes."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy import delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.models import User
from glowbug.accounts.passwords import verify_password
from glowbug.core.database import Database
from glowbug.core.dependencies import AppDatabase, AppSettings
from glowbug.core.job_queue import JobQueue
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit, RateLimiter
from glowbug.core.settings import Settings
from glowbug.email_codes.errors import EmailUnavailableError, InvalidCodeError
from glowbug.email_codes.models import CodePurpose, EmailCode
from glowbug.email_codes.schemas import CodeSubmission

CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5
DELIVERY_TASK_NAME = "glowbug.worker.run_email_delivery"

RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_ADDRESS_AND_EMAIL = 5
# Bounds guessing and unwanted mail from many addresses. One address alone cannot reach it.
MAX_CODES_PER_EMAIL = 20


@dataclass(frozen=True)
class EmailCodeService:
    """Call its methods before the request's session runs a statement, as for `RateLimiter`."""

    database: Database
    settings: Settings
    rate_limiter: RateLimiter
    job_queue: JobQueue
    background_tasks: BackgroundTasks

    async def issue_code(self, email: str, purpose: CodePurpose) -> UUID:
        """Queue a mail and return the code's ID. An `email` without an account also gets an ID."""
        if self.settings.smtp_host is None:
            raise EmailUnavailableError
        await self._enforce_request_limits(email)

        code_id, now = uuid4(), datetime.now(UTC)
        async with self.database.begin_session() as session:
            if user_id := await session.scalar(select(User.id).where(User.email == email)):
                session.add(
                    EmailCode(
                        id=code_id,
                        user_id=user_id,
                        purpose=purpose,
                        expires_at=now + CODE_LIFETIME,
                        next_send_at=now,
                    )
                )
        self.background_tasks.add_task(self.job_queue.start_job, DELIVERY_TASK_NAME)
        return code_id

    async def redeem_code(
        self,
        session: AsyncSession,
        submission: CodeSubmission,
        purpose: CodePurpose,
        *,
        owner_id: UUID | None = None,
    ) -> UUID:
        """Return the ID of the code's user. The code is used up when `session` commits.

        With `owner_id`, another user's code is treated as unknown.
        """
        await self.rate_limiter.enforce(
            RateLimit("code check", self.settings.sign_in_limit_per_address, RATE_LIMIT_WINDOW)
        )
        code_hash = await self._count_attempt(submission.code_id, purpose, owner_id)
        digits = "".join(filter(str.isdecimal, submission.code))
        if not await verify_password(digits, code_hash):
            raise InvalidCodeError
        user_id = await session.scalar(
            delete(EmailCode).where(EmailCode.id == submission.code_id).returning(EmailCode.user_id)
        )
        if user_id is None:
            raise InvalidCodeError
        return user_id

    async def _enforce_request_limits(self, email: str) -> None:
        await self.rate_limiter.enforce(
            RateLimit("code", self.settings.code_limit_per_address, RATE_LIMIT_WINDOW)
        )
        await self.rate_limiter.enforce(
            RateLimit("code", MAX_CODES_PER_ADDRESS_AND_EMAIL, RATE_LIMIT_WINDOW, email)
        )
        await replace(self.rate_limiter, client_network="any").enforce(
            RateLimit("code", MAX_CODES_PER_EMAIL, RATE_LIMIT_WINDOW, email)
        )

    async def _count_attempt(
        self, code_id: UUID, purpose: CodePurpose, owner_id: UUID | None
    ) -> str | None:
        """Return the hash if the code is usable. The count commits even if the check fails."""
        async with self.database.connect_autocommit() as connection:
            return await connection.scalar(
                update(EmailCode)
                .where(
                    EmailCode.id == code_id,
                    EmailCode.purpose == purpose,
                    EmailCode.user_id == owner_id if owner_id else true(),
                    EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
                    EmailCode.expires_at > datetime.now(UTC),
                )
                .values(attempt_count=EmailCode.attempt_count + 1)
                .returning(EmailCode.code_hash)
            )


async def create_email_code_service(
    request: Request,
    database: AppDatabase,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
    background_tasks: BackgroundTasks,
) -> EmailCodeService:
    job_queue = request.app.state.job_queue
    return EmailCodeService(database, settings, rate_limiter, job_queue, background_tasks)


EmailCodes = Annotated[EmailCodeService, Depends(create_email_code_service)]


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.execute(delete(EmailCode).where(EmailCode.expires_at <= datetime.now(UTC)))
