"""Merging note edits, so that concurrent edits lose no text."""

from collections.abc import Sequence
from uuid import UUID, uuid4, uuid5

from glowbug.notes.schemas import Note, NoteChange, NoteContent, NoteRecord
from glowbug.sync.context import PushContext
from glowbug.sync.record_type import RecordType


async def apply_note_changes(context: PushContext, changes: Sequence[NoteChange]) -> None:
    for change in changes:
        updated_at = context.clamp_timestamp(change.data.updated_at)
        edit = change.data.model_copy(update={"updated_at": updated_at})
        record = context.get_record(NoteRecord, change.key)
        if record is None or record.data.version == edit.base_version:
            _put_note(context, change.key, edit)
        elif record.data.draft_id != edit.draft_id:
            await _resolve_conflict(context, change.key, record.data, edit)
        elif edit.updated_at >= record.data.updated_at:
            _put_note(context, change.key, edit)


async def _resolve_conflict(
    context: PushContext, key: str, stored: NoteContent, edit: NoteContent
) -> None:
    """Keep the later text under `key` and the earlier one as a copy. A delete always loses."""
    if edit.deleted:
        return
    if stored.deleted:
        _put_note(context, key, edit)
        return
    earlier, later = sorted((stored, edit), key=lambda note: note.updated_at)
    if later is edit:
        _put_note(context, key, edit)
    if earlier.text != later.text:
        _put_note(context, await _choose_copy_key(context, key, edit.draft_id), earlier)


async def _choose_copy_key(context: PushContext, key: str, draft_id: UUID) -> str:
    """Reuse the copy that holds a superseded text of `draft_id`, or else return an unused key."""
    draft_key = str(uuid5(draft_id, key))
    unused_key = str(uuid4())
    await context.load_records((NoteRecord.get_type_name(), k) for k in (draft_key, unused_key))
    copy = context.get_record(NoteRecord, draft_key)
    return draft_key if copy is None or copy.data.draft_id == draft_id else unused_key


def _put_note(context: PushContext, key: str, content: NoteContent) -> None:
    record = context.get_record(NoteRecord, key)
    note = Note(
        lesson_id=content.lesson_id,
        step_id=content.step_id,
        text="" if content.deleted else content.text,
        deleted=content.deleted,
        updated_at=content.updated_at,
        draft_id=content.draft_id,
        version=record.data.version + 1 if record else 1,
    )
    context.put_record(NoteRecord(key=key, data=note))


NOTE_RECORD_TYPE = RecordType(
    record_class=NoteRecord, change_class=NoteChange, apply_changes=apply_note_changes
)
