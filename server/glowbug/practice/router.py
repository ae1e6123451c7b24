"""The practice API."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS, PlanRequiredError
from glowbug.content.schemas.documents import ScenarioSolution
from glowbug.content.schemas.fields import ContentId
from glowbug.core.dependencies import AppSettings, DatabaseSession
from glowbug.core.errors import (
    InvalidRequestError,
    NotFoundError,
    RateLimitedError,
    describe_errors,
)
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit
from glowbug.practice import errors, hints, portfolio, reports, retests, schemas, test_cases
from glowbug.practice.scenarios import read_solution
from practice_shop import service as shop_service

MAX_REPORTS_PER_MINUTE = 20
SCENARIO_ERRORS = (NotFoundError, PlanRequiredError, InvalidRequestError)

router = APIRouter(
    prefix="/practice", tags=["practice"], responses=describe_errors(*AUTHENTICATION_ERRORS)
)


async def get_path_solution(
    scenario_id: ContentId, user: CurrentUser, session: DatabaseSession
) -> ScenarioSolution:
    return await read_solution(session, user, scenario_id)


PathSolution = Annotated[ScenarioSolution, Depends(get_path_solution)]


@router.post("/scenarios/{scenario_id}/shop", responses=describe_errors(*SCENARIO_ERRORS))
async def open_shop(
    solution: PathSolution, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> schemas.ShopLink:
    """Activate the scenario in the caller's shop. A change of scenario resets the shop's data."""
    shop_id = await shop_service.get_or_create_shop_id(session, user.id)
    path = await shop_service.open_shop(session, settings, shop_id, solution.id)
    return schemas.ShopLink(path=path)


@router.get("/scenarios/{scenario_id}/hints", responses=describe_errors(*SCENARIO_ERRORS))
async def list_hints(
    solution: PathSolution, user: CurrentUser, session: DatabaseSession
) -> schemas.Hints:
    return await hints.list_hints(session, user.id, solution)


@router.post("/scenarios/{scenario_id}/hints", responses=describe_errors(*SCENARIO_ERRORS))
async def reveal_hint(
    solution: PathSolution, user: CurrentUser, session: DatabaseSession
) -> schemas.Hints:
    await hints.reveal_next_hint(session, user.id, solution)
    return await hints.list_hints(session, user.id, solution)


@router.get("/scenarios/{scenario_id}/coverage", responses=describe_errors(*SCENARIO_ERRORS))
async def get_coverage(
    solution: PathSolution, user: CurrentUser, session: DatabaseSession
) -> list[schemas.RequirementCoverage]:
    return test_cases.measure_coverage(await test_cases.list_test_cases(session, user.id), solution)


@router.get("/reports")
async def list_bug_reports(user: CurrentUser, session: DatabaseSession) -> list[schemas.BugReport]:
    """Return the caller's reports, newest first."""
    return await reports.list_reports(session, user.id)


@router.put(
    "/reports/{report_id}",
    responses=describe_errors(*SCENARIO_ERRORS, errors.ReportLimitError, RateLimitedError),
)
async def submit_bug_report(
    report_id: UUID,
    body: schemas.BugReportRequest,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: ClientRateLimiter,
) -> schemas.BugReport:
    """Review a new or edited report. A confirmed defect is then fixed in the caller's shop."""
    await rate_limiter.enforce(
        RateLimit("bug report", MAX_REPORTS_PER_MINUTE, timedelta(minutes=1), subject=str(user.id))
    )
    solution = await read_solution(session, user, body.scenario_id)
    return await reports.submit_report(session, user.id, report_id, body, solution)


@router.delete(
    "/reports/{report_id}",
    status_code=204,
    responses=describe_errors(errors.ReportConfirmedError, InvalidRequestError),
)
async def delete_bug_report(report_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await reports.delete_report(session, user.id, report_id)


@router.post(
    "/reports/{report_id}/retests",
    responses=describe_errors(*SCENARIO_ERRORS, errors.ReportNotConfirmedError),
)
async def retest_bug_report(
    report_id: UUID, body: schemas.RetestRequest, user: CurrentUser, session: DatabaseSession
) -> schemas.RetestResult:
    return await retests.retest_report(session, user, report_id, body.decision)


@router.get("/test-cases")
async def list_test_cases(user: CurrentUser, session: DatabaseSession) -> list[schemas.TestCase]:
    """Return the caller's test cases, oldest first."""
    return await test_cases.list_test_cases(session, user.id)


@router.put(
    "/test-cases/{test_case_id}",
    responses=describe_errors(*SCENARIO_ERRORS, errors.TestCaseLimitError),
)
async def save_test_case(
    test_case_id: UUID, body: schemas.TestCaseRequest, user: CurrentUser, session: DatabaseSession
) -> schemas.TestCase:
    solution = await read_solution(session, user, body.scenario_id)
    return await test_cases.save_test_case(session, user.id, test_case_id, body, solution)


@router.delete(
    "/test-cases/{test_case_id}", status_code=204, responses=describe_errors(InvalidRequestError)
)
async def delete_test_case(test_case_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await test_cases.delete_test_case(session, user.id, test_case_id)


@router.get("/portfolio")
async def get_portfolio(user: CurrentUser, session: DatabaseSession) -> schemas.PortfolioDocument:
    return schemas.PortfolioDocument(html=await portfolio.render_portfolio(session, user.id))
