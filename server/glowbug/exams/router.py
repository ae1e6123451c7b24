"""The mock exam's endpoints. All of them need the Plus plan."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS, PlanRequiredError
from glowbug.accounts.plans import Plan
from glowbug.core.dependencies import DatabaseSession
from glowbug.core.errors import (
    InvalidRequestError,
    NotFoundError,
    RateLimitedError,
    describe_errors,
)
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit
from glowbug.exams import service
from glowbug.exams.schemas import ExamAnswers, ExamResponse, StartExamRequest

MAX_STARTS_PER_WINDOW = 20
START_WINDOW = timedelta(minutes=15)

ExamId = Annotated[UUID, Path(alias="id")]


async def require_exam_plan(user: CurrentUser) -> None:
    user.require_plan(Plan.PLUS)


router = APIRouter(
    prefix="/exams",
    tags=["exams"],
    dependencies=[Depends(require_exam_plan)],
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, PlanRequiredError, NotFoundError, InvalidRequestError
    ),
)


@router.post("", responses=describe_errors(RateLimitedError))
async def start_exam(
    body: StartExamRequest,
    user: CurrentUser,
    rate_limiter: ClientRateLimiter,
    session: DatabaseSession,
) -> ExamResponse:
    """Start an exam, or return the one that is already running for the course."""
    await rate_limiter.enforce(
        RateLimit("exam start", MAX_STARTS_PER_WINDOW, START_WINDOW, subject=str(user.id))
    )
    return await service.start_exam(session, user.id, body.course_id)


@router.get("/{id}")
async def get_exam(exam_id: ExamId, user: CurrentUser, session: DatabaseSession) -> ExamResponse:
    """Return an exam. One that is past its deadline is scored first."""
    return await service.read_exam(session, user.id, exam_id)


@router.post("/{id}/submission")
async def submit_exam(
    exam_id: ExamId, body: ExamAnswers, user: CurrentUser, session: DatabaseSession
) -> ExamResponse:
    """Merge the device's answers and finish the exam. A repeated call returns the same result."""
    return await service.submit_exam(session, user.id, exam_id, body)
