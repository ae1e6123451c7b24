"""Cheat sheets: one page of reference for a module or a course."""

from typing import Literal

from pydantic import Field

from glowbug.content.schemas.fields import (
    ContentId,
    ContentSchema,
    CourseColor,
    Markdown,
    PlainText,
)


class Snippet(ContentSchema):
    label: PlainText
    language: Literal["bash", "graphql", "http", "js", "json", "protobuf", "sql", "text", "xml"]
    code: PlainText


class CheatSheetSection(ContentSchema):
    title: PlainText
    body: Markdown | None = None
    snippets: list[Snippet] = Field(default=[])


class CheatSheet(ContentSchema):
    id: ContentId
    title: PlainText
    description: PlainText
    order: int = Field(ge=1)
    icon: ContentId
    color: CourseColor
    sections: list[CheatSheetSection] = Field(min_length=1)
