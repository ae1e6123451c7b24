"""Storing and reviewing bug reports."""

import asyncio
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.schemas.documents import ScenarioSolution
from glowbug.core.errors import InvalidRequestError
from glowbug.practice.errors import MAX_REPORT_COUNT, ReportConfirmedError, ReportLimitError
from glowbug.practice.models import BugReportRow
from glowbug.practice.review.feedback import build_feedback
from glowbug.practice.review.reviewer import Verdict, review_report
from glowbug.practice.schemas import BugReport, BugReportRequest, MatchedDefect, ReportReview
from practice_shop import service as shop_service
from practice_shop.defects.definition import DefectState


async def list_reports(session: AsyncSession, user_id: UUID) -> list[BugReport]:
    rows = await session.scalars(
        select(BugReportRow)
        .where(BugReportRow.user_id == user_id)
        .order_by(BugReportRow.created_at.desc())
    )
    return [BugReport.model_validate(row) for row in rows]


async def list_confirmed_defect_ids(session: AsyncSession, user_id: UUID) -> set[str]:
    defect_ids = await session.scalars(
        select(BugReportRow.matched_defect_id).where(BugReportRow.user_id == user_id)
    )
    return set(filter(None, defect_ids))


async def submit_report(
    session: AsyncSession,
    user_id: UUID,
    report_id: UUID,
    request: BugReportRequest,
    solution: ScenarioSolution,
) -> BugReport:
    """Store and review a new or edited report. A confirmed one keeps its defect when edited."""
    shop_id = await shop_service.get_or_create_shop_id(session, user_id)
    # This locks the shop, so that two concurrent reports cannot both confirm one defect.
    activity = await shop_service.get_defect_activity(session, shop_id, solution.id)
    row = await session.get(BugReportRow, (user_id, report_id), with_for_update=True)
    if row is None:
        await enforce_report_limit(session, user_id)
        row = BugReportRow(user_id=user_id, id=report_id)
    elif row.scenario_id != request.scenario_id:
        raise InvalidRequestError(f"scenarioId must stay {row.scenario_id!r}.")

    if row.matched_defect_id:
        review = ReportReview.model_validate(row.review)
        model_report = review.defect.model_report if review.defect else None
        review.feedback = build_feedback(request, model_report)
    else:
        triggered_ids = {entry.defect_id for entry in activity.values() if entry.first_triggered_at}
        confirmed_ids = await list_confirmed_defect_ids(session, user_id)
        verdict = await asyncio.to_thread(
            review_report, request, solution.defects, triggered_ids, confirmed_ids
        )
        review = build_review(request, verdict)
        if verdict.defect and verdict.outcome == "confirmed":
            is_incomplete = verdict.defect.after_incomplete_fix is not None
            state = DefectState.PARTLY_FIXED if is_incomplete else DefectState.FIXED
            await shop_service.set_defect_state(session, shop_id, verdict.defect.id, state)
            row.matched_defect_id, row.fix_status = verdict.defect.id, "fixed"

    for name, value in request:
        setattr(row, name, value)
    row.review = review.model_dump()
    session.add(row)
    await session.flush()
    return BugReport.model_validate(row)


def build_review(request: BugReportRequest, verdict: Verdict) -> ReportReview:
    defect = verdict.defect
    return ReportReview(
        outcome=verdict.outcome,
        reason=verdict.reason,
        feedback=build_feedback(request, defect.report if defect else None),
        defect=MatchedDefect(
            severity=defect.severity,
            severity_reason=defect.severity_reason,
            model_report=defect.report,
        )
        if defect
        else None,
    )


async def enforce_report_limit(session: AsyncSession, user_id: UUID) -> None:
    query = select(func.count()).where(BugReportRow.user_id == user_id)
    if (await session.scalars(query)).one() >= MAX_REPORT_COUNT:
        raise ReportLimitError


async def delete_report(session: AsyncSession, user_id: UUID, report_id: UUID) -> None:
    row = await session.get(BugReportRow, (user_id, report_id), with_for_update=True)
    if row is None:
        return
    if row.matched_defect_id:
        raise ReportConfirmedError
    await session.delete(row)
