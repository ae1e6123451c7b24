"""Finding or creating the account of an identity."""

import hashlib
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.errors import EmailTakenError
from glowbug.accounts.schemas import MAX_DISPLAY_NAME_LENGTH, normalize_email
from glowbug.accounts.service import insert_user
from glowbug.identities.errors import (
    IdentityEmailTakenError,
    InvalidIdentityTokenError,
    UnverifiedIdentityEmailError,
)
from glowbug.identities.models import Identity, Provider
from glowbug.identities.schemas import IdentitySignInRequest
from glowbug.identities.verifier import IdentityClaims, IdentityVerifier

DEFAULT_DISPLAY_NAME = "Learner"


async def authenticate_identity(
    session: AsyncSession,
    verifiers: Mapping[Provider, IdentityVerifier],
    request: IdentitySignInRequest,
) -> UUID:
    """Return the ID of the identity's user, whom the first sign-in creates."""
    verifier = verifiers.get(request.provider)
    if verifier is None:
        raise InvalidIdentityTokenError
    claims = await verifier.verify_token(request.identity_token)
    # The token holds only the hash, so a token that leaks elsewhere cannot be replayed here.
    if claims.nonce != hashlib.sha256(request.nonce.encode()).hexdigest():
        raise InvalidIdentityTokenError
    code = request.authorization_code
    refresh_token = await verifier.fetch_refresh_token(code) if code else None

    # Concurrent first sign-ins of one identity must create one account.
    lock_key = func.hashtext(f"{request.provider}:{claims.sub}")
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    identity = await session.get(Identity, (request.provider, claims.sub))
    identity = identity or await create_identity(session, request, claims)
    identity.refresh_token = refresh_token or identity.refresh_token
    return identity.user_id


async def create_identity(
    session: AsyncSession, request: IdentitySignInRequest, claims: IdentityClaims
) -> Identity:
    """Create an account. A matching email does not prove that an existing one is the caller's."""
    if claims.email is None or not claims.email_verified:
        raise UnverifiedIdentityEmailError
    name = (claims.name or request.display_name or "").strip() or DEFAULT_DISPLAY_NAME
    try:
        user = await insert_user(
            session,
            email=normalize_email(claims.email),
            is_email_verified=True,
            display_name=name[:MAX_DISPLAY_NAME_LENGTH],
            timezone=request.timezone,
        )
    except EmailTakenError as error:
        raise IdentityEmailTakenError from error
    identity = Identity(provider=request.provider, subject=claims.sub, user_id=user.id)
    session.add(identity)
    return identity
