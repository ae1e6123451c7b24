"""One development login per plan."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.models import User
from glowbug.accounts.plans import Plan
from glowbug.accounts.schemas import CreateAccountRequest
from glowbug.accounts.service import create_user
from glowbug.billing.service import grant_plan

PASSWORD = "glowbug-dev"
DISPLAY_NAMES = {Plan.FREE: "Frida Novak", Plan.PLUS: "Pablo Reyes", Plan.PRO: "Priya Nair"}


def get_login_email(plan: Plan) -> str:
    return f"{plan}@glowbug.example"


async def seed_logins(session: AsyncSession) -> None:
    """Create the logins that are missing, and leave existing ones unchanged."""
    for plan, display_name in DISPLAY_NAMES.items():
        email = get_login_email(plan)
        if await session.scalar(select(User.id).where(User.email == email)):
            continue
        request = CreateAccountRequest(
            display_name=display_name, email=email, password=PASSWORD, timezone="UTC"
        )
        user = await create_user(session, request)
        await grant_plan(session, user.id, plan)
