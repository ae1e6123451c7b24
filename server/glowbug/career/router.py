"""The interview simulator and the resume review. Every plan can read previews and delete data."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Request

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS, PlanRequiredError
from glowbug.accounts.plans import Plan
from glowbug.career.coaching.jobs import COACHING_TASK_NAME
from glowbug.career.coaching.service import Coach, report_comments
from glowbug.career.interview import service as interviews
from glowbug.career.interview.schemas import (
    AnswerRequest,
    InterviewOverview,
    InterviewRound,
    StartRoundRequest,
)
from glowbug.career.resume import service as resumes
from glowbug.career.resume.schemas import ResumeOverview, ResumeRequest, ResumeReview
from glowbug.core.dependencies import AppSettings, DatabaseSession
from glowbug.core.errors import (
    InvalidRequestError,
    NotFoundError,
    RateLimitedError,
    describe_errors,
)
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit

MAX_SUBMISSIONS_PER_WINDOW = 60
SUBMISSION_WINDOW = timedelta(minutes=10)
PRO_ERRORS = (PlanRequiredError, InvalidRequestError, RateLimitedError)

router = APIRouter(
    prefix="/career",
    tags=["career"],
    responses=describe_errors(*AUTHENTICATION_ERRORS, NotFoundError),
)


async def require_pro_plan(user: CurrentUser) -> None:
    if not user.effective_plan.includes(Plan.PRO):
        raise PlanRequiredError


async def limit_submissions(user: CurrentUser, rate_limiter: ClientRateLimiter) -> None:
    await rate_limiter.enforce(
        RateLimit("career", MAX_SUBMISSIONS_PER_WINDOW, SUBMISSION_WINDOW, subject=str(user.id))
    )


async def create_coach(
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> Coach:
    def notify_worker() -> None:
        # A background task runs after the commit, so the worker finds the job.
        background_tasks.add_task(request.app.state.job_queue.start_job, COACHING_TASK_NAME)

    return Coach(session, settings, user.id, notify_worker)


RequestCoach = Annotated[Coach, Depends(create_coach, scope="function")]
SUBMISSION_CHECKS = [Depends(require_pro_plan), Depends(limit_submissions)]


@router.get("/interview")
async def get_interview_overview(user: CurrentUser, session: DatabaseSession) -> InterviewOverview:
    return await interviews.read_overview(session, user.id)


@router.post(
    "/interview/rounds",
    status_code=201,
    dependencies=SUBMISSION_CHECKS,
    responses=describe_errors(*PRO_ERRORS),
)
async def start_interview_round(
    body: StartRoundRequest, user: CurrentUser, session: DatabaseSession
) -> InterviewRound:
    """Start a round of five questions. An account keeps its latest 100 rounds."""
    return await interviews.start_round(session, user.id, body.topic_id)


@router.get(
    "/interview/rounds/{round_id}",
    dependencies=[Depends(require_pro_plan)],
    responses=describe_errors(PlanRequiredError, InvalidRequestError),
)
async def get_interview_round(
    round_id: UUID, user: CurrentUser, session: DatabaseSession
) -> InterviewRound:
    return await interviews.read_round(session, user.id, round_id)


@router.put(
    "/interview/rounds/{round_id}/answers/{index}",
    dependencies=SUBMISSION_CHECKS,
    responses=describe_errors(*PRO_ERRORS),
)
async def answer_interview_question(
    round_id: UUID, index: int, body: AnswerRequest, session: DatabaseSession, coach: RequestCoach
) -> InterviewRound:
    """Return the rubric's feedback at once. Poll the round while a turn's coaching is pending."""
    return await interviews.answer_question(session, coach, round_id, index, body.text)


@router.delete(
    "/interview/rounds/{round_id}", status_code=204, responses=describe_errors(InvalidRequestError)
)
async def delete_interview_round(
    round_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await interviews.delete_round(session, user.id, round_id)


@router.get("/resume")
async def get_resume_overview(user: CurrentUser, session: DatabaseSession) -> ResumeOverview:
    return await resumes.read_overview(session, user.id)


@router.put(
    "/resume/review",
    dependencies=SUBMISSION_CHECKS,
    responses=describe_errors(*PRO_ERRORS, resumes.ResumeTooShortError),
)
async def review_resume(
    body: ResumeRequest, session: DatabaseSession, coach: RequestCoach
) -> ResumeReview:
    """Return the rubric's comments at once. Poll the overview while the coaching is pending."""
    return await resumes.review_resume(session, coach, body)


@router.delete("/resume/review", status_code=204)
async def delete_resume_review(user: CurrentUser, session: DatabaseSession) -> None:
    await resumes.delete_review(session, user.id)


@router.put(
    "/coaching/{coaching_id}/report",
    status_code=204,
    responses=describe_errors(InvalidRequestError),
)
async def report_coaching(coaching_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await report_comments(session, user.id, coaching_id)
