"""Drills: sets of short items on one skill."""

from pydantic import Field

from glowbug.content.schemas.fields import (
    ContentId,
    ContentSchema,
    CourseColor,
    Markdown,
    PlainText,
)

MIN_ITEM_COUNT = 25


class DrillChoice(ContentSchema):
    id: ContentId
    text: Markdown
    meaning: Markdown = Field(description="Explains the choice wherever it is a wrong one.")


class DrillItem(ContentSchema):
    prompt: Markdown | None = Field(default=None, description="Replaces the drill's prompt.")
    evidence: Markdown | None = None
    answer: PlainText = Field(description="A choice's ID, or the text to type.")
    alternatives: list[PlainText] = Field(default=[], description="Other accepted spellings.")
    distractors: list[ContentId] = Field(
        default=[], description="The wrong choices to offer. Empty means all of them."
    )
    explanation: Markdown


class Drill(ContentSchema):
    id: ContentId
    title: PlainText
    description: PlainText
    order: int = Field(ge=1)
    icon: ContentId
    color: CourseColor
    lesson: ContentId = Field(description="The lesson that teaches the skill.")
    prompt: Markdown
    evidence: Markdown | None = Field(default=None, description="Shown after each item's own.")
    hint: Markdown
    choices: list[DrillChoice] = Field(default=[], description="Empty if answers are typed.")
    items: list[DrillItem] = Field(min_length=MIN_ITEM_COUNT)
