"""Resume reviews. The resume itself is stored only inside a pending coaching job."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.models import User
from glowbug.career.coaching.prompts import build_resume_prompt
from glowbug.career.coaching.service import Coach, describe_job
from glowbug.career.models import CoachingJobRow, ResumeReviewRow
from glowbug.career.resume import schemas
from glowbug.career.resume.reviewer import ResumeReviewer
from glowbug.content.schemas.career import ResumeRubricSource
from glowbug.content.schemas.catalog import Catalog
from glowbug.content.schemas.documents import RESUME_RUBRIC_ID, ResumeRubric
from glowbug.content.service import read_catalog, read_document
from glowbug.core.errors import ApiError
from glowbug.sync.models import StoredRecord

MIN_WORD_COUNT = 20


class ResumeTooShortError(ApiError):
    status_code = 422
    code = "resume_too_short"
    message = f"resume must have at least {MIN_WORD_COUNT} words."


async def read_overview(session: AsyncSession, user_id: UUID) -> schemas.ResumeOverview:
    rubric = await _read_rubric(session)
    row = await session.scalar(select(ResumeReviewRow).filter_by(user_id=user_id))
    return schemas.ResumeOverview(
        preview=await to_thread.run_sync(_review_text, rubric, rubric.preview_resume, "", []),
        review=await _describe_review(session, row) if row else None,
    )


async def review_resume(
    session: AsyncSession, coach: Coach, request: schemas.ResumeRequest
) -> schemas.ResumeReview:
    """Replace the account's review with one of `request`."""
    if len(request.resume.split()) < MIN_WORD_COUNT:
        raise ResumeTooShortError
    rubric = await _read_rubric(session)
    titles = await _list_finished_course_titles(session, coach.user_id)
    texts = (request.resume, request.job_ad)
    findings = await to_thread.run_sync(_review_text, rubric, *texts, titles)
    prompt = await to_thread.run_sync(build_resume_prompt, rubric, *texts)

    # Lock the user row so that concurrent reviews replace each other in turn.
    await session.execute(select(User.id).filter_by(id=coach.user_id).with_for_update())
    await delete_review(session, coach.user_id)
    row = ResumeReviewRow(
        id=uuid4(),
        user_id=coach.user_id,
        findings=findings.model_dump(mode="json"),
        created_at=datetime.now(UTC),
    )
    session.add(row)
    await session.flush()
    await coach.request_comments(prompt, review_id=row.id)
    return await _describe_review(session, row)


async def delete_review(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(ResumeReviewRow).filter_by(user_id=user_id))


def _review_text(
    rubric: ResumeRubricSource, resume: str, job_ad: str, course_titles: list[str]
) -> schemas.ResumeFindings:
    return ResumeReviewer(rubric, resume, job_ad).review(course_titles)


async def _read_rubric(session: AsyncSession) -> ResumeRubricSource:
    document = await read_document(session, "resumeRubric", RESUME_RUBRIC_ID)
    return ResumeRubric.model_validate_json(document.body).rubric


async def _list_finished_course_titles(session: AsyncSession, user_id: UUID) -> list[str]:
    _, catalog_json = await read_catalog(session)
    statement = select(StoredRecord.key).filter_by(user_id=user_id, type="lessonProgress")
    completed_ids = set(
        await session.scalars(statement.where(StoredRecord.data["completed"].as_boolean()))
    )
    return [
        course.title
        for course in Catalog.model_validate_json(catalog_json).courses
        if {lesson.id for module in course.modules for lesson in module.lessons} <= completed_ids
    ]


async def _describe_review(session: AsyncSession, row: ResumeReviewRow) -> schemas.ResumeReview:
    job = await session.scalar(select(CoachingJobRow).filter_by(review_id=row.id))
    return schemas.ResumeReview(
        id=row.id,
        created_at=row.created_at,
        findings=schemas.ResumeFindings.model_validate(row.findings),
        coaching=describe_job(job) if job else None,
    )
