"""The portfolio: a learner's confirmed reports and test cases as one printable page."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.models import User
from glowbug.pages.rendering import environment
from glowbug.practice.reports import list_reports
from glowbug.practice.test_cases import list_test_cases


async def render_portfolio(session: AsyncSession, user_id: UUID) -> str:
    user = await session.get_one(User, user_id)
    return environment.get_template("portfolio.html").render(
        display_name=user.display_name,
        reports=[report for report in await list_reports(session, user_id) if report.fix_status],
        test_cases=await list_test_cases(session, user_id),
    )
