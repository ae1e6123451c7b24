"""Creating, finding and updating users."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.errors import AccountDeletedError, EmailTakenError, InvalidCredentialsError
from glowbug.accounts.models import User
from glowbug.accounts.passwords import hash_password, verify_password
from glowbug.accounts.schemas import Account, AccountRecord, CreateAccountRequest
from glowbug.core.database import Database
from glowbug.sync.record_type import RecordType
from glowbug.sync.records import write_records

ACCOUNT_RECORD_TYPE = RecordType(record_class=AccountRecord)


def build_account(user: User) -> Account:
    return Account.model_validate(user, from_attributes=True)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Load the user and block the account's other writers until the transaction ends."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise AccountDeletedError
    return user


async def write_account_record(session: AsyncSession, user: User) -> None:
    """Send a change of name, time zone or plan to every device. `user` comes from `lock_user`."""
    await write_records(session, user.id, [AccountRecord(data=build_account(user))])


async def create_user(session: AsyncSession, request: CreateAccountRequest) -> User:
    password_hash = await hash_password(request.password)
    user = await session.scalar(
        insert(User)
        .values(
            email=request.email,
            password_hash=password_hash,
            display_name=request.display_name,
            timezone=request.timezone,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise EmailTakenError
    await write_account_record(session, user)
    return user


async def verify_credentials(database: Database, email: str, password: str) -> UUID:
    """Return the ID of the matching user. No connection is held while bcrypt runs."""
    async with database.connect_autocommit() as connection:
        result = await connection.execute(
            select(User.id, User.password_hash).where(User.email == email)
        )
    user_id, password_hash = result.one_or_none() or (None, None)
    if not await verify_password(password, password_hash) or user_id is None:
        raise InvalidCredentialsError
    return user_id


async def set_timezone(session: AsyncSession, user_id: UUID, timezone: str) -> User:
    user = await lock_user(session, user_id)
    if user.timezone != timezone:
        user.timezone = timezone
        await write_account_record(session, user)
    return user
