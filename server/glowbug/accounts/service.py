"""Creating, finding and updating users."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.errors import AccountDeletedError, EmailTakenError, InvalidCredentialsError
from glowbug.accounts.models import User
from glowbug.accounts.passwords import hash_password, verify_password
from glowbug.accounts.schemas import Account, AccountRecord, CreateAccountRequest
from glowbug.accounts.sessions import revoke_other_sessions
from glowbug.core.database import Database
from glowbug.sync.record_type import RecordType
from glowbug.sync.records import write_records
from practice_shop.service import revoke_shop_tokens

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


async def read_user(database: Database, user_id: UUID) -> User:
    """Return a detached copy, so that no connection is held while a password is checked."""
    async with database.begin_session() as session:
        user = await session.get(User, user_id)
    if user is None:
        raise AccountDeletedError
    return user


async def write_account_record(session: AsyncSession, user: User) -> AccountRecord:
    """Send a change of the account to every device. `user` comes from `lock_user`."""
    record = AccountRecord(data=build_account(user))
    await write_records(session, user.id, [record])
    return record


async def insert_user(session: AsyncSession, **values: object) -> User:
    user = await session.scalar(
        insert(User)
        .values(values)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise EmailTakenError
    await write_account_record(session, user)
    return user


async def create_user(session: AsyncSession, request: CreateAccountRequest) -> User:
    return await insert_user(
        session,
        email=request.email,
        password_hash=await hash_password(request.password),
        display_name=request.display_name,
        timezone=request.timezone,
    )


async def verify_credentials(
    database: Database, session: AsyncSession, email: str, password: str
) -> UUID:
    """Lock the matching user and return its ID. No connection is held while bcrypt runs."""
    async with database.connect_autocommit() as connection:
        result = await connection.execute(
            select(User.id, User.password_hash).where(User.email == email)
        )
    user_id, password_hash = result.one_or_none() or (None, None)
    if not await verify_password(password, password_hash) or user_id is None:
        raise InvalidCredentialsError
    # A password change that committed meanwhile must also end this sign-in.
    if (await lock_user(session, user_id)).password_hash != password_hash:
        raise InvalidCredentialsError
    return user_id


async def update_account(session: AsyncSession, user_id: UUID, **values: object) -> AccountRecord:
    user = await lock_user(session, user_id)
    for name, value in values.items():
        setattr(user, name, value)
    return await write_account_record(session, user)


async def set_password(
    session: AsyncSession, user_id: UUID, password: str, kept_session_id: UUID | None = None
) -> None:
    """Replace the password and revoke every token except that of `kept_session_id`."""
    await update_account(session, user_id, password_hash=await hash_password(password))
    await revoke_other_sessions(session, user_id, kept_session_id)
    await revoke_shop_tokens(session, user_id)


async def set_timezone(session: AsyncSession, user_id: UUID, timezone: str) -> User:
    user = await lock_user(session, user_id)
    if user.timezone != timezone:
        user.timezone = timezone
        await write_account_record(session, user)
    return user
