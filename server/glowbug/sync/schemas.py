"""Requests, responses and WebSocket messages of the sync protocol."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from glowbug.core.errors import ErrorBody, format_validation_errors
from glowbug.core.schemas import Schema
from glowbug.core.text import UNSTORABLE_CHARACTER, validate_storable_json
from glowbug.sync.record_type import BaseChange
from glowbug.sync.registry import SyncChange, SyncRecord

MAX_CHANGES_PER_PUSH = 500


@dataclass(frozen=True)
class MalformedChange:
    """Takes the place of a change that failed validation, so that its batch still proceeds."""

    change_id: str
    message: str


def parse_change(
    value: object, validate: ValidatorFunctionWrapHandler
) -> BaseChange | MalformedChange:
    try:
        validate_storable_json(value)
        change: BaseChange = validate(value)
    except ValidationError as error:
        return MalformedChange(read_change_id(value), format_validation_errors(error.errors()))
    except ValueError as error:
        return MalformedChange(read_change_id(value), str(error))
    return change


def read_change_id(value: object) -> str:
    change_id = value.get("changeId") if isinstance(value, dict) else None
    return UNSTORABLE_CHARACTER.sub("", change_id) if isinstance(change_id, str) else ""


class PushRequest(Schema):
    changes: list[Annotated[SyncChange, WrapValidator(parse_change)]] = Field(
        max_length=MAX_CHANGES_PER_PUSH
    )


class ChangeResult(Schema):
    change_id: str = Field(description="Empty for a change that has no `changeId`.")
    status: Literal["accepted", "rejected"]
    error: ErrorBody | None = Field(default=None, description="The reason for a rejection.")


class PushResponse(Schema):
    results: list[ChangeResult] = Field(description="One per change, in request order.")
    records: list[SyncRecord] = Field(description="The merged records that the changes touched.")
    server_time: datetime


class PullResponse(Schema):
    records: list[SyncRecord] = Field(description="In ascending `version` order.")
    cursor: str = Field(description="An opaque value for the next pull.")
    has_more: bool
    is_reset: bool = Field(
        description="The request's cursor is unknown, as after a database restore, so this page "
        "starts from zero and record versions can be lower than those on the device."
    )
    server_time: datetime


class SocketAuthentication(Schema):
    """The client's first and only message on the WebSocket at `/v1/sync/socket`.

    When the token is or becomes invalid, the server closes the socket with code 4401 and the
    error code as the reason.
    """

    token: str = Field(max_length=1000)


class SocketAnnouncement(Schema):
    """The account's version, sent after authentication and whenever it changes."""

    version: int
