"""The files in the content directory, as editors write them."""

from collections.abc import Iterator, Sequence
from typing import Annotated, Literal, TypeVar

from pydantic import Field

from glowbug.content.schemas.fields import (
    IMAGE_FILE_PATTERN,
    ClockTime,
    ContentId,
    ContentSchema,
    CourseColor,
    Markdown,
    PlainText,
)
from glowbug.content.schemas.lessons import (
    Card,
    ExamQuestion,
    Question,
    Resolution,
    Sender,
    TaskStep,
    TextStep,
)


class Retirable(ContentSchema):
    """An item that keeps its ID reserved, and is left out of releases, once it is retired."""

    retired: bool = False


RetirableT = TypeVar("RetirableT", bound=Retirable)


def enumerate_active(items: Sequence[RetirableT]) -> Iterator[tuple[int, RetirableT]]:
    """Yield each item that is not retired, with its index in the file."""
    return ((index, item) for index, item in enumerate(items) if not item.retired)


def filter_active(items: Sequence[RetirableT]) -> list[RetirableT]:
    return [item for item in items if not item.retired]


class CourseSource(ContentSchema):
    id: ContentId
    title: PlainText
    description: PlainText
    order: int = Field(ge=1)
    icon: ContentId
    color: CourseColor
    free_all: bool = False
    pass_mark: int = Field(ge=1, le=100)


class ModuleSource(ContentSchema):
    id: ContentId
    title: PlainText
    order: int = Field(ge=1)
    lessons: list[ContentId]


class CastMember(Sender):
    id: ContentId


class BriefSource(ContentSchema):
    time: ClockTime
    sender: ContentId
    message: Markdown


class ImageSource(ContentSchema):
    file: str = Field(pattern=IMAGE_FILE_PATTERN)
    alt: PlainText


class TextStepSource(TextStep, Retirable):
    pass


class ImageStepSource(Retirable):
    id: ContentId
    kind: Literal["image"]
    title: PlainText
    body: Markdown
    image: ImageSource


class TaskStepSource(TaskStep, Retirable):
    pass


class CardSource(Card, Retirable):
    pass


class QuestionSource(Question, Retirable):
    pass


class ExamQuestionSource(ExamQuestion, Retirable):
    pass


StepSource = Annotated[
    TextStepSource | ImageStepSource | TaskStepSource, Field(discriminator="kind")
]


class LessonSource(Retirable):
    id: ContentId
    title: PlainText
    topic: PlainText
    minutes: int = Field(ge=1, le=60)
    brief: BriefSource
    steps: list[StepSource]
    resolution: Resolution
    scenario: ContentId | None = None
    cards: list[CardSource]
    questions: list[QuestionSource]
