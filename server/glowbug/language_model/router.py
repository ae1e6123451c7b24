"""Whether the server has a chat model, and the caller's consent to it."""

from fastapi import APIRouter

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.core.dependencies import AppSettings, DatabaseSession
from glowbug.core.errors import InvalidRequestError, describe_errors
from glowbug.language_model import service
from glowbug.language_model.schemas import ConsentRequest, LanguageModelStatus

router = APIRouter(prefix="/language-model", tags=["language-model"])


@router.get("", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def get_language_model_status(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> LanguageModelStatus:
    return await service.read_status(session, settings, user.id)


@router.put("/consent", responses=describe_errors(*AUTHENTICATION_ERRORS, InvalidRequestError))
async def set_model_consent(
    body: ConsentRequest, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> LanguageModelStatus:
    """Grant or withdraw consent. Without it, none of the caller's text goes to the chat model."""
    await service.write_consent(session, user.id, is_granted=body.is_granted)
    return await service.read_status(session, settings, user.id)
