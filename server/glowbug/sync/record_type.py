"""What a domain declares to sync a new kind of record. See `glowbug.sync.registry`."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import TYPE_CHECKING, Annotated, Any
from uuid import UUID

from pydantic import Field, StringConstraints

from glowbug.core.schemas import Schema

if TYPE_CHECKING:
    from glowbug.sync.context import PushContext

RecordKey = Annotated[str, StringConstraints(min_length=1, max_length=200)]


class BaseRecord(Schema):
    """Server state that devices pull. A subclass narrows `type` to a literal with a default."""

    type: str
    key: str
    data: Schema
    version: int = Field(default=0, description="The account's version at the last write.")

    @classmethod
    @cache
    def get_type_name(cls) -> str:
        type_name: str = cls.model_fields["type"].default
        return type_name


class BaseChange(Schema):
    """A device's edit. A subclass narrows `type` to a literal."""

    change_id: UUID
    type: str
    key: RecordKey
    data: Schema


ChangeHandler = Callable[["PushContext", Sequence[Any]], Awaitable[None]]


@dataclass(frozen=True, kw_only=True)
class RecordType:
    """A type with a `record_class` goes down to devices; one with a `change_class` comes up.

    `apply_changes` receives all of a push's new `change_class` instances, in request order.
    """

    record_class: type[BaseRecord] | None = None
    change_class: type[BaseChange] | None = None
    apply_changes: ChangeHandler | None = None
