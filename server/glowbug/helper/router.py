"""The helper's endpoints."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS, PlanRequiredError
from glowbug.content.errors import ContentNotPublishedError
from glowbug.content.schemas.fields import ID_PATTERN
from glowbug.core.dependencies import AppDatabase, AppSettings, DatabaseSession
from glowbug.core.errors import (
    InvalidRequestError,
    NotFoundError,
    RateLimitedError,
    describe_errors,
)
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit
from glowbug.helper import service
from glowbug.helper.errors import HelperLimitError
from glowbug.helper.schemas import HelperConversation, HelperMessageRequest

# The allowance is spent after the reply is written, so this bounds a burst of model calls.
MAX_MESSAGES_PER_MINUTE = 40

TaskId = Annotated[str, Path(alias="taskId", pattern=ID_PATTERN)]

router = APIRouter(prefix="/helper", tags=["helper"])


@router.get(
    "/conversations/{taskId}",
    responses=describe_errors(*AUTHENTICATION_ERRORS, InvalidRequestError),
)
async def get_helper_conversation(
    task_id: TaskId, user: CurrentUser, session: DatabaseSession
) -> HelperConversation:
    return await service.read_conversation(session, user, task_id)


@router.post(
    "/conversations/{taskId}/messages",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS,
        PlanRequiredError,
        NotFoundError,
        InvalidRequestError,
        HelperLimitError,
        RateLimitedError,
        ContentNotPublishedError,
    ),
)
async def send_helper_message(
    task_id: TaskId,
    body: HelperMessageRequest,
    user: CurrentUser,
    rate_limiter: ClientRateLimiter,
    database: AppDatabase,
    settings: AppSettings,
    request: Request,
) -> HelperConversation:
    """Ask about a task, a test question, a drill item or a question of a finished exam.

    A drill item is `drill.<drill ID>.<position>`, and an exam question is
    `exam.<exam ID>.<question ID>`. The conversation comes back with the reply.
    """
    await rate_limiter.enforce(
        RateLimit("helper", MAX_MESSAGES_PER_MINUTE, timedelta(minutes=1), subject=str(user.id))
    )
    libraries = request.app.state.helper_libraries
    return await service.answer_message(database, settings, libraries, user, task_id, body)


@router.put(
    "/exchanges/{id}/report",
    status_code=204,
    responses=describe_errors(*AUTHENTICATION_ERRORS, NotFoundError, InvalidRequestError),
)
async def report_helper_reply(id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Flag a reply for the operator, who then sees it and its question."""
    await service.report_reply(session, user.id, id)
