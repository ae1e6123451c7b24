"""Requests and responses of the code endpoints."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from glowbug.accounts.schemas import Email, NewPassword, Timezone
from glowbug.core.schemas import Schema

Code = Annotated[
    str, Field(max_length=40, description="The digits of the code. Spaces and dashes are ignored.")
]


class CodeRequest(Schema):
    email: Email


class IssuedCode(Schema):
    code_id: UUID


class CodeSubmission(Schema):
    code_id: UUID
    code: Code


class ResetPasswordRequest(CodeSubmission):
    new_password: NewPassword
    timezone: Timezone
