"""Glossary terms, and the links to them from every text."""

import re
from collections.abc import Iterator

from pydantic import BaseModel

from glowbug.content.checks.duplicates import check_unique
from glowbug.content.checks.markdown import list_inline_tokens
from glowbug.content.checks.references import check_lesson_link
from glowbug.content.schemas.sources import Retirable
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.files import Location, SourceFile
from glowbug.content.source.tree import SourceTree

TERM_SCHEME = "term:"
CLUE_TERM_PATTERN = re.compile(r"[A-Za-z]{3,9}")


def check_glossary(tree: SourceTree) -> Iterator[ContentViolation]:
    yield from _check_terms(tree)

    # A link to a term of an unloaded lesson is allowed: that file's violation is reported.
    all_ids = {term.id for term in tree.terms}
    unloaded_ids = {term.id for term in tree.terms if tree.is_lesson_unloaded(term.lesson)}
    first_course_ids: set[str] = set()
    for course in tree.courses:
        taught_ids = unloaded_ids | first_course_ids
        for lesson in course.active_lessons:
            taught_ids |= {term.id for term in tree.terms if term.lesson == lesson.path.stem}
            yield from _check_links(tree, lesson, taught_ids)
        for exam in course.exams:
            yield from _check_links(tree, exam, taught_ids)
        if course is tree.courses[0]:
            first_course_ids = taught_ids
    for glossary in tree.glossaries:
        yield from _check_links(tree, glossary, all_ids)


def _check_terms(tree: SourceTree) -> Iterator[ContentViolation]:
    entries = [
        (glossary, index, term)
        for glossary in tree.glossaries
        for index, term in enumerate(glossary.value)
    ]
    yield from check_unique(
        "term ID", [(file, (index, "id"), term.id) for file, index, term in entries]
    )
    for glossary, index, term in entries:
        yield from check_lesson_link(tree, glossary, (index, "lesson"), term.lesson)
        if term.clue and not CLUE_TERM_PATTERN.fullmatch(term.term):
            cause = f"a clue needs a term of one word with 3 to 9 letters, got '{term.term}'"
            yield glossary.create_violation((index, "clue"), cause)


def _check_links(
    tree: SourceTree, file: SourceFile[object], taught_ids: set[str]
) -> Iterator[ContentViolation]:
    for location, text in _list_texts(file.value, ()):
        if "](" not in text:
            continue
        for token in list_inline_tokens(text):
            if token.type == "image":
                yield file.create_violation(location, "an image needs a step of kind 'image'")
            elif token.type == "link_open" and (
                cause := _describe_link_fault(tree, str(token.attrs["href"]), taught_ids)
            ):
                yield file.create_violation(location, cause)


def _describe_link_fault(tree: SourceTree, target: str, taught_ids: set[str]) -> str | None:
    if not target.startswith(TERM_SCHEME):
        return f"link target '{target}' must start with '{TERM_SCHEME}'"
    term_id = target.removeprefix(TERM_SCHEME)
    if term_id in taught_ids:
        return None
    for term in tree.terms:
        if term.id == term_id:
            return (
                f"term '{term_id}' is taught in lesson '{term.lesson}', which is neither "
                "earlier in this course nor in the first course"
            )
    if any(path.parent == tree.directory / "glossary" for path in tree.invalid_paths):
        return None
    return f"term '{term_id}' is not in the glossary"


def _list_texts(value: object, location: Location) -> Iterator[tuple[Location, str]]:
    """Yield every string in `value` outside retired items."""
    if isinstance(value, str):
        yield location, value
    elif isinstance(value, list):
        for index, item in enumerate(value):
            yield from _list_texts(item, (*location, index))
    elif isinstance(value, BaseModel) and not (isinstance(value, Retirable) and value.retired):
        for name, field_value in value:
            yield from _list_texts(field_value, (*location, name))
