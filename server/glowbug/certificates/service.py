"""Issuing, finding and revoking certificates."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.service import lock_user
from glowbug.certificates.codes import format_code, generate_code, normalize_code
from glowbug.certificates.errors import CourseNotPassedError
from glowbug.certificates.models import Certificate, CertificateHolder
from glowbug.certificates.schemas import CertificateDetails, CertificateRecord
from glowbug.content.schemas.catalog import LessonSummary
from glowbug.content.service import read_course
from glowbug.progress.schemas import LessonProgressRecord
from glowbug.sync.record_type import RecordType
from glowbug.sync.records import read_records, write_records

CERTIFICATE_RECORD_TYPE = RecordType(record_class=CertificateRecord)


def build_details(certificate: Certificate) -> CertificateDetails:
    holder = certificate.holder
    return CertificateDetails(
        code=format_code(certificate.code),
        status="revoked" if certificate.revoked else "valid" if holder else "holderRemoved",
        name_on_cert=holder.name_on_cert if holder else None,
        course_title=certificate.course_title,
        topics=certificate.topics,
        pass_mark=certificate.pass_mark,
        score_pct=certificate.score_pct,
        issued_on=certificate.issued_on,
    )


async def find_certificate(session: AsyncSession, code: str) -> Certificate | None:
    return await session.scalar(select(Certificate).where(Certificate.code == normalize_code(code)))


async def find_issued_certificate(
    session: AsyncSession, user_id: UUID, course_id: str
) -> Certificate | None:
    return await session.scalar(
        select(Certificate).where(Certificate.holder.has(user_id=user_id, course_id=course_id))
    )


async def issue_certificate(
    session: AsyncSession, user_id: UUID, course_id: str, name_on_cert: str
) -> Certificate:
    """Issue the user's certificate for a passed course, or return the one issued before."""
    user = await lock_user(session, user_id)
    if issued_certificate := await find_issued_certificate(session, user_id, course_id):
        return issued_certificate

    course = await read_course(session, course_id)
    lessons = [lesson for module in course.modules for lesson in module.lessons]
    score_pct = await _calculate_course_score(session, user_id, lessons)
    if score_pct < course.pass_mark:
        raise CourseNotPassedError(f"scorePct must be {course.pass_mark} or more, got {score_pct}")

    certificate = Certificate(
        code=generate_code(),
        course_title=course.title,
        topics=[lesson.topic for lesson in lessons],
        pass_mark=course.pass_mark,
        score_pct=score_pct,
        issued_on=datetime.now(ZoneInfo(user.timezone)).date(),
        holder=CertificateHolder(user_id=user_id, course_id=course_id, name_on_cert=name_on_cert),
    )
    session.add(certificate)
    await _write_record(session, certificate)
    return certificate


async def revoke_certificate(session: AsyncSession, certificate: Certificate) -> None:
    certificate.revoked = True
    await _write_record(session, certificate)


async def _write_record(session: AsyncSession, certificate: Certificate) -> None:
    if holder := certificate.holder:
        record = CertificateRecord(key=holder.course_id, data=build_details(certificate))
        await write_records(session, holder.user_id, [record])


async def _calculate_course_score(
    session: AsyncSession, user_id: UUID, lessons: list[LessonSummary]
) -> int:
    """Return the mean of the lessons' scores, rounded down as the app shows it."""
    record_ids = [(LessonProgressRecord.get_type_name(), lesson.id) for lesson in lessons]
    rows = await read_records(session, user_id, record_ids)
    progress = [LessonProgressRecord.model_validate(row).data for row in rows]
    scores = [entry.score_pct for entry in progress if entry.completed]
    if len(scores) < len(lessons):
        raise CourseNotPassedError(f"{len(lessons)} lessons must be complete, got {len(scores)}")
    return sum(scores) // len(scores)
