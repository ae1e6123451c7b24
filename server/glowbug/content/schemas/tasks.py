"""The six task types. An answer to any of them is a list of strings."""

from typing import Annotated, Literal

from pydantic import Field

from glowbug.content.schemas.fields import ContentId, ContentSchema, Markdown, PlainText


class Option(ContentSchema):
    id: ContentId
    text: Markdown
    correct: bool = False
    explanation: Markdown


class Pair(ContentSchema):
    id: ContentId
    left: Markdown
    right: Markdown
    explanation: Markdown


class OrderItem(ContentSchema):
    id: ContentId
    text: Markdown
    explanation: Markdown


class Mistake(ContentSchema):
    """A predictable wrong input and the feedback for it."""

    answers: list[PlainText] = Field(min_length=1)
    explanation: Markdown


class Gap(ContentSchema):
    id: ContentId
    accepted: list[PlainText] = Field(min_length=1)
    mistakes: list[Mistake] = Field(default=[])
    explanation: Markdown


class BaseTask(ContentSchema):
    prompt: Markdown
    evidence: Markdown | None = None
    hints: list[Markdown] = Field(min_length=3, max_length=3)
    explanation: Markdown


class SingleTask(BaseTask):
    """The answer holds the ID of the one correct option."""

    type: Literal["single"]
    options: list[Option] = Field(min_length=2, max_length=6)


class MultiTask(BaseTask):
    """The answer holds the IDs of all correct options, in any order."""

    type: Literal["multi"]
    options: list[Option] = Field(min_length=3, max_length=6)


class MatchTask(BaseTask):
    """Answer item N is the ID of the pair whose right side was chosen for pair N's left side."""

    type: Literal["match"]
    pairs: list[Pair] = Field(min_length=3, max_length=5)


class OrderTask(BaseTask):
    """The answer holds the item IDs in order. The items are authored in the correct order."""

    type: Literal["order"]
    items: list[OrderItem] = Field(min_length=3, max_length=6)


class GapTask(BaseTask):
    """Answer item N is the input for gap N. The text marks each gap as {{gap-id}}."""

    type: Literal["gap"]
    text: PlainText
    is_code: bool = False
    gaps: list[Gap] = Field(min_length=1, max_length=4)


class TypedTask(BaseTask):
    """The answer holds one input."""

    type: Literal["typed"]
    is_code: bool = False
    accepted: list[PlainText] = Field(min_length=1)
    mistakes: list[Mistake] = Field(default=[])


Task = Annotated[
    SingleTask | MultiTask | MatchTask | OrderTask | GapTask | TypedTask,
    Field(discriminator="type"),
]
