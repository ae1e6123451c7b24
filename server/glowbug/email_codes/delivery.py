"""The worker's job: generate each pending code and send it over SMTP."""

import logging
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail
from sqlalchemy import select, update

from glowbug.accounts.models import User
from glowbug.accounts.passwords import hash_password
from glowbug.core.database import open_session
from glowbug.core.settings import MailSettings, WorkerSettings
from glowbug.email_codes.models import CodePurpose, EmailCode
from glowbug.email_codes.service import CODE_LIFETIME

CODE_LENGTH = 8
RETRY_DELAY = timedelta(seconds=30)
SMTP_TIMEOUT_SECONDS = 10

ACTIONS: dict[CodePurpose, str] = {
    "password_reset": "reset your Glowbug password",
    "email_verification": "confirm your email for Glowbug",
    "account_deletion": "delete your Glowbug account",
}
# It holds no text of the account's owner, because anyone can sign up with another's address.
BODY_TEMPLATE = """\
Enter this code to {action}:

{code}

It works for {minutes} minutes. Never share it: nobody from Glowbug will ask for it.

If you didn't ask for a code, ignore this email and nothing will change.
"""

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PendingMail:
    code_id: UUID
    message: MessageSchema


def build_message(email: str, purpose: CodePurpose, code: str) -> MessageSchema:
    action = ACTIONS[purpose]
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    return MessageSchema(
        recipients=[NameEmail("", email)],
        subject=f"Your code to {action}",
        body=BODY_TEMPLATE.format(action=action, code=code, minutes=minutes),
        subtype=MessageType.plain,
    )


def create_mailer(settings: MailSettings) -> FastMail:
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host or "",
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.smtp_sender or "",
            MAIL_FROM_NAME="Glowbug",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )


async def claim_pending_mail(settings: WorkerSettings) -> PendingMail | None:
    """Schedule the retry before sending, so that a worker that dies loses no mail."""
    now = datetime.now(UTC)
    async with open_session(settings) as session:
        result = await session.execute(
            select(EmailCode, User.email)
            .join(User)
            .where(EmailCode.next_send_at <= now, EmailCode.expires_at > now)
            .order_by(EmailCode.next_send_at)
            .limit(1)
            .with_for_update(of=EmailCode, skip_locked=True)
        )
        if (row := result.one_or_none()) is None:
            return None
        email_code, email = row
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
        email_code.code_hash = await hash_password(code)
        email_code.next_send_at = now + RETRY_DELAY
        return PendingMail(email_code.id, build_message(email, email_code.purpose, code))


async def send_pending_codes(settings: WorkerSettings) -> None:
    if settings.smtp_host is None:
        return
    while mail := await claim_pending_mail(settings):
        try:
            await create_mailer(settings).send_message(mail.message)
        except (ConnectionErrors, SMTPException):
            logger.exception("Sending the code %s failed", mail.code_id)
            continue
        async with open_session(settings) as session:
            await session.execute(
                update(EmailCode).where(EmailCode.id == mail.code_id).values(next_send_at=None)
            )
