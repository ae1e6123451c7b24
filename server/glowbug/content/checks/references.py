"""Checks of a value that must name something else: its file, a cast member or a lesson."""

from collections.abc import Iterator

from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.files import Location, SourceFile
from glowbug.content.source.tree import SourceTree


def check_file_name(file: SourceFile[object], item_id: str) -> Iterator[ContentViolation]:
    if item_id != file.path.stem:
        cause = f"id '{item_id}' must equal the file name '{file.path.stem}'"
        yield file.create_violation(("id",), cause)


def check_sender(
    tree: SourceTree, file: SourceFile[object], location: Location, sender_id: str
) -> Iterator[ContentViolation]:
    if tree.cast and all(member.id != sender_id for member in tree.cast.value):
        yield file.create_violation(location, f"sender '{sender_id}' is not in cast.yaml")


def check_lesson_link(
    tree: SourceTree, file: SourceFile[object], location: Location, lesson_id: str
) -> Iterator[ContentViolation]:
    is_active = any(lesson.path.stem == lesson_id for lesson in tree.active_lessons)
    if not is_active and not tree.is_lesson_unloaded(lesson_id):
        yield file.create_violation(location, f"lesson '{lesson_id}' does not exist or is retired")
