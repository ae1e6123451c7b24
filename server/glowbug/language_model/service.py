"""Consent to the chat model."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.core.settings import ChatModelSettings
from glowbug.language_model.client import ChatModel, create_chat_model
from glowbug.language_model.models import ModelConsent
from glowbug.language_model.schemas import LanguageModelStatus


async def get_permitted_model(
    session: AsyncSession, settings: ChatModelSettings, user_id: UUID
) -> ChatModel | None:
    """Return the model, if there is one and the user has consented. Features get it only here."""
    status = await read_status(session, settings, user_id)
    return create_chat_model(settings) if status.consent == "granted" else None


async def read_status(
    session: AsyncSession, settings: ChatModelSettings, user_id: UUID
) -> LanguageModelStatus:
    is_available = create_chat_model(settings) is not None
    consent = await session.get(ModelConsent, user_id)
    if consent is None:
        return LanguageModelStatus(is_available=is_available, consent="undecided")
    return LanguageModelStatus(
        is_available=is_available, consent="granted" if consent.is_granted else "declined"
    )


async def write_consent(session: AsyncSession, user_id: UUID, *, is_granted: bool) -> None:
    values = {"is_granted": is_granted, "decided_at": datetime.now(UTC)}
    await session.execute(
        insert(ModelConsent)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[ModelConsent.user_id], set_=values)
    )
