"""Account deletion. Every foreign key to `users` cascades, so one statement removes the rows."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.models import User
from glowbug.accounts.service import lock_user
from glowbug.core.notifications import notify_subscribers
from glowbug.identities.revocations import queue_token_revocations
from practice_shop.models import ShopRow


async def delete_user(session: AsyncSession, user_id: UUID) -> None:
    await lock_user(session, user_id)
    await queue_token_revocations(session, user_id)
    shop_ids = (await session.scalars(select(ShopRow.id).where(ShopRow.user_id == user_id))).all()
    await session.execute(delete(User).where(User.id == user_id))
    # The sync sockets and the sandboxes' streams then find their row missing, and close.
    for subject_id in (user_id, *shop_ids):
        await notify_subscribers(session, subject_id)
