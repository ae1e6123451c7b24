"""The index of a release. Every account gets the same one, so it holds no lesson text."""

from pydantic import Field

from glowbug.accounts.plans import Plan
from glowbug.content.schemas.documents import DocumentKind
from glowbug.content.schemas.fields import CourseColor
from glowbug.core.schemas import Schema


class LessonSummary(Schema):
    id: str
    title: str
    topic: str
    minutes: int
    order: int = Field(description="The lesson's position in its course, from 1.")
    required_plan: Plan
    step_ids: list[str]
    task_count: int
    card_ids: list[str]
    question_ids: list[str]


class Module(Schema):
    id: str
    title: str
    lessons: list[LessonSummary]


class Course(Schema):
    id: str
    title: str
    description: str
    order: int
    icon: str
    color: CourseColor
    pass_mark: int
    free_all: bool
    modules: list[Module]


class DocumentSummary(Schema):
    kind: DocumentKind
    id: str
    version: str
    required_plan: Plan


class Catalog(Schema):
    version: str = Field(description="The hash of the release. The ETag is this value in quotes.")
    courses: list[Course]
    documents: list[DocumentSummary]
