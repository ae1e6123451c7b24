"""Practice shop scenarios: the parts of their files, which their documents share."""

from typing import Literal

from pydantic import Field

from glowbug.content.schemas.fields import ContentId, ContentSchema, Markdown, PlainText
from glowbug.content.schemas.sandboxes import SandboxId
from glowbug.content.schemas.sources import BriefSource

Difficulty = Literal["easy", "medium", "hard"]
Severity = Literal["low", "medium", "high", "critical"]
DefectKind = Literal[
    "calculation",
    "boundary",
    "validation",
    "state",
    "sorting-and-paging",
    "content",
    "layout",
    "accessibility",
    "error-handling",
    "authorization",
    "contract",
    "performance",
]


class Requirement(ContentSchema):
    id: ContentId
    title: PlainText
    text: Markdown


class BoundaryValue(ContentSchema):
    value: PlainText
    expected: PlainText


class RequirementSource(Requirement):
    boundaries: list[BoundaryValue] = Field(default_factory=list)


class ModelReport(ContentSchema):
    title: PlainText
    steps: list[PlainText] = Field(min_length=2)
    expected: PlainText
    actual: PlainText


class Signature(ContentSchema):
    """How reports word a defect. A text field holds comma-separated alternative phrases."""

    subject: PlainText
    condition: str = ""
    wrong: PlainText
    correct: str = ""
    unless: str = ""
    unless_steps: str = ""
    amount: Literal["lower", "higher"] | None = None


class DefectDescription(ContentSchema):
    id: ContentId
    requirement: ContentId
    kind: DefectKind
    hints: list[PlainText] = Field(min_length=2)
    severity: Severity
    severity_reason: PlainText
    report: ModelReport
    after_incomplete_fix: PlainText | None = None
    signature: Signature


class ScenarioSource(ContentSchema):
    id: ContentId
    title: PlainText
    order: int
    difficulty: Difficulty
    topic: PlainText
    protocol: SandboxId | None = None
    mission: BriefSource
    requirements: list[RequirementSource] = Field(min_length=1)
    defects: list[DefectDescription] = Field(min_length=1)
