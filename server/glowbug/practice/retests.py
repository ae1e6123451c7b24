"""Evaluates a learner's decision on a fix by what their shop has observed since that fix."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.core.errors import NotFoundError
from glowbug.practice.errors import ReportNotConfirmedError
from glowbug.practice.models import BugReportRow
from glowbug.practice.scenarios import read_solution
from glowbug.practice.schemas import BugReport, RetestDecision, RetestOutcome, RetestResult
from practice_shop import service as shop_service
from practice_shop.defects.definition import DefectState
from practice_shop.service import DefectActivity


def evaluate_retest(decision: RetestDecision, activity: DefectActivity) -> RetestOutcome:
    if not (activity.passed_after_fix_at or activity.failed_after_fix_at):
        return "not_retested"
    if decision == "reopen":
        return "reopened" if activity.failed_after_fix_at else "not_failing"
    return "verified" if activity.state is DefectState.FIXED else "still_failing"


async def retest_report(
    session: AsyncSession, user: AuthenticatedUser, report_id: UUID, decision: RetestDecision
) -> RetestResult:
    row = await session.get(BugReportRow, (user.id, report_id))
    if row is None:
        raise NotFoundError(f"No bug report has the ID {report_id}.")
    if row.matched_defect_id is None:
        raise ReportNotConfirmedError
    solution = await read_solution(session, user, row.scenario_id)
    defect = next((item for item in solution.defects if item.id == row.matched_defect_id), None)
    if defect is None:
        raise NotFoundError(f"The current release has no defect {row.matched_defect_id!r}.")

    shop_id = await shop_service.get_or_create_shop_id(session, user.id)
    activity = await shop_service.get_defect_activity(session, shop_id, row.scenario_id)
    outcome = evaluate_retest(decision, activity[defect.id])
    if outcome == "verified":
        row.fix_status = "verified"
    elif outcome == "reopened":
        await shop_service.set_defect_state(session, shop_id, defect.id, DefectState.FIXED)
        row.fix_status = "fixed_again"
    is_failure_known = outcome in ("reopened", "still_failing")
    return RetestResult(
        outcome=outcome,
        remaining_failure=defect.after_incomplete_fix if is_failure_known else None,
        report=BugReport.model_validate(row),
    )
