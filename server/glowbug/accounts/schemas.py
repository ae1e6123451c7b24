"""Requests and responses of the account endpoints, and the `account` record."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints, validate_email

from glowbug.accounts.plans import Plan, PlanSource
from glowbug.core.schemas import Schema
from glowbug.core.text import validate_storable_text
from glowbug.sync.record_type import BaseRecord

TIMEZONE_NAMES = available_timezones()
MAX_DISPLAY_NAME_LENGTH = 80


def resolve_timezone(name: str) -> str:
    """Fall back to UTC: a device with a zone such as "GMT+03:00" must still be able to sign in."""
    return name if name in TIMEZONE_NAMES else "UTC"


def normalize_email(text: str) -> str:
    _, email = validate_email(text.strip())
    return email.lower()


Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]
Password = Annotated[
    str, StringConstraints(min_length=1, max_length=128), AfterValidator(validate_storable_text)
]
NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128), AfterValidator(validate_storable_text)
]
DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(validate_storable_text),
]
Timezone = Annotated[
    str,
    Field(max_length=100, description="An IANA time zone name. An unknown name is stored as UTC."),
    AfterValidator(resolve_timezone),
]


class CreateAccountRequest(Schema):
    display_name: DisplayName
    email: Email
    password: NewPassword
    timezone: Timezone


class SignInRequest(Schema):
    email: Email
    password: Password
    timezone: Timezone


class UpdateTimezoneRequest(Schema):
    timezone: Timezone


class UpdateNameRequest(Schema):
    display_name: DisplayName


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword


class DeleteAccountRequest(Schema):
    password: Password | None = Field(description="Required if the account has a password.")


class Account(Schema):
    id: UUID
    display_name: str
    email: str
    is_email_verified: bool = False
    has_password: bool = True
    timezone: str
    created_at: datetime
    plan: Plan = Field(description="The plan last granted. It lapses at `planExpiresAt`.")
    plan_expires_at: datetime | None
    plan_renews: bool
    plan_source: PlanSource | None


class SessionResponse(Schema):
    token: str
    account: Account


class AccountRecord(BaseRecord):
    type: Literal["account"] = "account"
    key: Literal["current"] = "current"
    data: Account
