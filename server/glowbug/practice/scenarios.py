"""Reads a scenario's published documents."""

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.errors import PlanRequiredError
from glowbug.accounts.plans import Plan
from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.content.schemas.documents import ScenarioSolution
from glowbug.content.service import read_document


async def read_solution(
    session: AsyncSession, user: AuthenticatedUser, scenario_id: str
) -> ScenarioSolution:
    """Raise NotFoundError or PlanRequiredError unless `user` can work on `scenario_id`."""
    document = await read_document(session, "scenarioSolution", scenario_id)
    if not user.effective_plan.includes(Plan(document.required_plan)):
        raise PlanRequiredError
    return ScenarioSolution.model_validate_json(document.body)
