"""Deletion from a web page, for a learner without the app. A code proves the address."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from glowbug.core.dependencies import DatabaseSession
from glowbug.core.errors import ApiError, InvalidRequestError, RateLimitedError
from glowbug.email_codes.errors import EmailUnavailableError, InvalidCodeError
from glowbug.email_codes.schemas import CodeRequest, CodeSubmission
from glowbug.email_codes.service import EmailCodes
from glowbug.pages.rendering import render_page
from glowbug.personal_data.deletion import delete_user

router = APIRouter(prefix="/delete-account", include_in_schema=False)


def render_step(step: str, error: ApiError | None = None, **context: object) -> HTMLResponse:
    error_code = error.code if error else None
    response = render_page("delete-account.html", step=step, error_code=error_code, **context)
    response.status_code = error.status_code if error else 200
    response.headers["Cache-Control"] = "no-store"
    return response


@router.get("")
async def get_deletion_page() -> HTMLResponse:
    return render_step("email", email="")


@router.post("")
async def request_deletion_code(
    codes: EmailCodes, email: Annotated[str, Form()] = ""
) -> HTMLResponse:
    try:
        request = CodeRequest(email=email)
        code_id = await codes.issue_code(request.email, "account_deletion")
    except ValidationError:
        return render_step("email", InvalidRequestError(), email=email)
    except (EmailUnavailableError, RateLimitedError) as error:
        return render_step("email", error, email=email)
    return render_step("code", email=request.email, code_id=code_id)


@router.post("/confirmation")
async def confirm_deletion(
    codes: EmailCodes,
    session: DatabaseSession,
    code_id: Annotated[UUID, Form()],
    email: Annotated[str, Form()],
    code: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        submission = CodeSubmission(code_id=code_id, code=code)
        user_id = await codes.redeem_code(session, submission, "account_deletion")
    except ValidationError:
        return render_step("code", InvalidCodeError(), email=email, code_id=code_id)
    except (InvalidCodeError, RateLimitedError) as error:
        return render_step("code", error, email=email, code_id=code_id)
    await delete_user(session, user_id)
    return render_step("deleted")
