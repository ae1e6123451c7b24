"""The parts of a lesson that are the same in its file and in its published document."""

from typing import Literal

from pydantic import Field

from glowbug.content.schemas.fields import (
    ClockTime,
    ContentId,
    ContentSchema,
    Markdown,
    PlainText,
)
from glowbug.content.schemas.tasks import Option, Task


class Sender(ContentSchema):
    name: PlainText
    role: PlainText
    icon: ContentId


class TextStep(ContentSchema):
    id: ContentId
    kind: Literal["text"]
    title: PlainText
    body: Markdown


class TaskStep(ContentSchema):
    """The step's ID is also the ID of its task."""

    id: ContentId
    kind: Literal["task"]
    task: Task


class Resolution(ContentSchema):
    time: ClockTime
    title: PlainText
    body: Markdown


class Card(ContentSchema):
    id: ContentId
    front: Markdown
    back: Markdown


class Question(ContentSchema):
    id: ContentId
    prompt: Markdown
    evidence: Markdown | None = None
    options: list[Option] = Field(min_length=2, max_length=6)


class ExamQuestion(Question):
    lesson: ContentId


class GlossaryTerm(ContentSchema):
    id: ContentId
    term: PlainText
    definition: Markdown
    lesson: ContentId
    clue: PlainText | None = None
