"""Helper conversations."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.core.database import Database
from glowbug.core.errors import NotFoundError
from glowbug.core.settings import Settings
from glowbug.helper import allowance
from glowbug.helper.context import Exchange, Reply, TaskContext
from glowbug.helper.library_cache import LibraryCache
from glowbug.helper.models import StoredExchange
from glowbug.helper.replies import write_reply
from glowbug.helper.retrieval import Retriever
from glowbug.helper.schemas import (
    HelperConversation,
    HelperExchange,
    HelperMessageRequest,
    HelperSource,
)
from glowbug.helper.task_lookup import load_task
from glowbug.language_model.service import get_permitted_model
from glowbug.progress.models import StoredAttempt

MAX_EXCHANGE_COUNT = 100


async def read_conversation(
    session: AsyncSession, user: AuthenticatedUser, task_id: str
) -> HelperConversation:
    rows = await session.scalars(
        select(StoredExchange)
        .where(StoredExchange.user_id == user.id, StoredExchange.task_id == task_id)
        .order_by(StoredExchange.created_at.desc())
        .limit(MAX_EXCHANGE_COUNT)
    )
    return HelperConversation(
        exchanges=[_describe_exchange(row) for row in reversed(rows.all())],
        allowance=await allowance.read_allowance(session, user),
    )


async def answer_message(
    database: Database,
    settings: Settings,
    libraries: LibraryCache,
    user: AuthenticatedUser,
    task_id: str,
    request: HelperMessageRequest,
) -> HelperConversation:
    """Reply, and spend one message in the transaction that stores the reply."""
    async with database.begin_session() as session:
        conversation = await read_conversation(session, user, task_id)
        if await session.get(StoredExchange, (user.id, request.id)):
            return await read_conversation(session, user, task_id)
        library = await libraries.get_current(session)
        task = await load_task(session, library, user, task_id)
        allowance.require_remaining_message(conversation.allowance)
        context = TaskContext(
            Retriever(library, task, user.effective_plan),
            attempt=request.attempt or await _read_latest_attempt(session, user.id, task_id),
            shown_hint_count=request.shown_hint_count,
            history=[Exchange(item.question, item.reply) for item in conversation.exchanges],
        )
        model = await get_permitted_model(session, settings, user.id)

    # No connection is held while the model writes.
    reply = await write_reply(context, request.text, model)

    async with database.begin_session() as session:
        allowance_row = await allowance.lock_allowance(session, user)
        if not await session.get(StoredExchange, (user.id, request.id)):
            allowance.consume_message(allowance_row, user)
            session.add(_build_exchange(user.id, task_id, request, reply))
        return await read_conversation(session, user, task_id)


async def report_reply(session: AsyncSession, user_id: UUID, exchange_id: UUID) -> None:
    row = await session.get(StoredExchange, (user_id, exchange_id))
    if row is None:
        raise NotFoundError(f"No helper exchange has the ID {exchange_id}.")
    row.reported_at = row.reported_at or datetime.now(UTC)


async def _read_latest_attempt(
    session: AsyncSession, user_id: UUID, task_id: str
) -> list[str] | None:
    answers = await session.scalars(
        select(StoredAttempt.answer)
        .where(StoredAttempt.user_id == user_id, StoredAttempt.task_id == task_id)
        # The attempts of one push share a timestamp.
        .order_by(
            StoredAttempt.created_at.desc(), StoredAttempt.correct.desc(), StoredAttempt.is_first
        )
        .limit(1)
    )
    return answers.first()


def _build_exchange(
    user_id: UUID, task_id: str, request: HelperMessageRequest, reply: Reply
) -> StoredExchange:
    step = reply.source_step
    return StoredExchange(
        user_id=user_id,
        id=request.id,
        task_id=task_id,
        question=request.text,
        reply=reply.text,
        reply_kind=reply.kind,
        source_lesson_id=step.lesson_id if step else None,
        source_step_id=step.id if step else None,
        source_title=step.title if step else None,
        created_at=datetime.now(UTC),
    )


def _describe_exchange(row: StoredExchange) -> HelperExchange:
    source = None
    if row.source_lesson_id and row.source_step_id and row.source_title:
        source = HelperSource(
            lesson_id=row.source_lesson_id, step_id=row.source_step_id, title=row.source_title
        )
    return HelperExchange(
        id=row.id,
        question=row.question,
        reply=row.reply,
        reply_kind=row.reply_kind,
        source=source,
        is_reported=row.reported_at is not None,
    )
