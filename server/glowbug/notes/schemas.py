"""The data of the `note` record type."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.progress.schemas import UuidKey
from glowbug.sync.record_type import BaseChange, BaseRecord

MAX_NOTE_LENGTH = 2000


class NoteContent(Schema):
    lesson_id: ContentId
    step_id: ContentId
    text: str = Field(max_length=MAX_NOTE_LENGTH)
    deleted: bool
    updated_at: AwareDatetime
    draft_id: UUID = Field(
        description="Shared by a device's consecutive edits, which never conflict with each other."
    )


class Note(NoteContent):
    version: int = Field(description="Incremented by each edit that the server stores.")


class NoteEdit(NoteContent):
    base_version: int = Field(ge=0, description="The `version` that was edited; 0 for a new note.")


class NoteRecord(BaseRecord):
    type: Literal["note"] = "note"
    data: Note


class NoteChange(BaseChange):
    type: Literal["note"]
    key: UuidKey
    data: NoteEdit
