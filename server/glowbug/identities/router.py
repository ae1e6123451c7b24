"""One-tap sign-in endpoints."""

from fastapi import APIRouter

from glowbug.accounts.router import RATE_LIMIT_WINDOW
from glowbug.accounts.schemas import SessionResponse
from glowbug.accounts.service import build_account, set_timezone
from glowbug.accounts.sessions import create_session_token
from glowbug.core.dependencies import AppSettings, DatabaseSession
from glowbug.core.errors import InvalidRequestError, RateLimitedError, describe_errors
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit
from glowbug.identities import errors
from glowbug.identities.schemas import IdentityProvider, IdentitySignInRequest, Platform
from glowbug.identities.service import authenticate_identity
from glowbug.services import AppServices

router = APIRouter(tags=["accounts"])


@router.get("/identity-providers", responses=describe_errors(InvalidRequestError))
async def list_identity_providers(
    platform: Platform, services: AppServices
) -> list[IdentityProvider]:
    """List the providers that are configured for `platform`."""
    return [
        IdentityProvider(provider=provider, client_id=verifier.client_ids[platform])
        for provider, verifier in services.identity_verifiers.items()
        if platform in verifier.client_ids
    ]


@router.post(
    "/identity-sessions",
    status_code=201,
    responses=describe_errors(
        errors.InvalidIdentityTokenError,
        errors.UnverifiedIdentityEmailError,
        errors.IdentityEmailTakenError,
        errors.ProviderUnavailableError,
        InvalidRequestError,
        RateLimitedError,
    ),
)
async def sign_in_with_identity(
    body: IdentitySignInRequest,
    session: DatabaseSession,
    settings: AppSettings,
    services: AppServices,
    rate_limiter: ClientRateLimiter,
) -> SessionResponse:
    await rate_limiter.enforce(
        RateLimit("sign-in", settings.sign_in_limit_per_address, RATE_LIMIT_WINDOW)
    )
    user_id = await authenticate_identity(session, services.identity_verifiers, body)
    user = await set_timezone(session, user_id, body.timezone)
    token = create_session_token(session, settings, user_id)
    return SessionResponse(token=token, account=build_account(user))
