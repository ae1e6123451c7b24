"""Reads a scenario's published documents."""

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.content.schemas.documents import ScenarioSolution
from glowbug.content.service import read_document


async def read_solution(
    session: AsyncSession, user: AuthenticatedUser, scenario_id: str
) -> ScenarioSolution:
    """Raise NotFoundError or PlanRequiredError unless `user` can work on `scenario_id`."""
    document = await read_document(session, "scenarioSolution", scenario_id)
    user.require_plan(document.required_plan)
    return ScenarioSolution.model_validate_json(document.body)
