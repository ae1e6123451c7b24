"""The documents of the content store, as the server stores and sends them."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from glowbug.content.schemas.career import InterviewTopic, ResumeRubricSource
from glowbug.content.schemas.cheat_sheets import CheatSheet
from glowbug.content.schemas.drills import Drill
from glowbug.content.schemas.fields import (
    ClockTime,
    ContentId,
    ContentSchema,
    Markdown,
    PlainText,
)
from glowbug.content.schemas.lessons import (
    Card,
    ExamQuestion,
    GlossaryTerm,
    Question,
    Resolution,
    Sender,
    TaskStep,
    TextStep,
)
from glowbug.content.schemas.sandboxes import Challenge, SandboxExample, SandboxId
from glowbug.content.schemas.scenarios import (
    BoundaryValue,
    DefectDescription,
    Difficulty,
    Requirement,
)
from glowbug.content.schemas.tasks import Task

INTERVIEW_BANK_ID = "interview"
RESUME_RUBRIC_ID = "resume"


class BaseDocument(ContentSchema):
    kind: str
    id: ContentId
    version: str = Field(default="", description="The hash of the document and its plan.")


class Brief(ContentSchema):
    time: ClockTime
    sender: Sender
    message: Markdown


class StepImage(ContentSchema):
    path: str = Field(description="The image's URL path on the API server.")
    width: int
    height: int
    alt: PlainText


class ImageStep(ContentSchema):
    id: ContentId
    kind: Literal["image"]
    title: PlainText
    body: Markdown
    image: StepImage


Step = Annotated[TextStep | ImageStep | TaskStep, Field(discriminator="kind")]


class Lesson(BaseDocument):
    kind: Literal["lesson"] = "lesson"
    course_id: ContentId
    module_id: ContentId
    title: PlainText
    topic: PlainText
    minutes: int
    brief: Brief
    steps: list[Step]
    resolution: Resolution
    scenario_id: ContentId | None = Field(
        default=None, description="The scenario that practices this lesson."
    )
    cards: list[Card]
    questions: list[Question]

    @property
    def tasks_by_id(self) -> dict[str, Task]:
        return {step.id: step.task for step in self.steps if isinstance(step, TaskStep)}


class Glossary(BaseDocument):
    kind: Literal["glossary"] = "glossary"
    terms: list[GlossaryTerm]


class DrillSet(BaseDocument):
    kind: Literal["drillSet"] = "drillSet"
    drills: list[Drill]


class CheatSheetSet(BaseDocument):
    kind: Literal["cheatSheetSet"] = "cheatSheetSet"
    sheets: list[CheatSheet]


class ExamBank(BaseDocument):
    """A course's exam-only questions, under the course's ID. Server-only."""

    kind: Literal["examBank"] = "examBank"
    questions: list[ExamQuestion]


class Sandbox(BaseDocument):
    """An API sandbox's examples and challenges, under its protocol's name. Server-only."""

    kind: Literal["sandbox"] = "sandbox"
    examples: list[SandboxExample]
    challenges: list[Challenge]


class Scenario(BaseDocument):
    """What a learner reads before testing the practice shop."""

    kind: Literal["scenario"] = "scenario"
    title: PlainText
    order: int
    difficulty: Difficulty
    topic: PlainText
    protocol: SandboxId | None = Field(
        description="The API to test, `sql` for the SQL console, or null for the storefront."
    )
    mission: Brief
    requirements: list[Requirement] = Field(description="Shown numbered from 1, in this order.")
    defect_count: int


class ScenarioSolution(BaseDocument):
    """A scenario's defects and boundary values, under the scenario's ID. Server-only."""

    kind: Literal["scenarioSolution"] = "scenarioSolution"
    defects: list[DefectDescription]
    boundaries_by_requirement: dict[ContentId, list[BoundaryValue]]


class InterviewBank(BaseDocument):
    """Every interview question. Server-only."""

    kind: Literal["interviewBank"] = "interviewBank"
    topics: list[InterviewTopic]


class ResumeRubric(BaseDocument):
    """Server-only."""

    kind: Literal["resumeRubric"] = "resumeRubric"
    rubric: ResumeRubricSource


class DocumentKind(StrEnum):
    """The kinds that the app can download. A document of any other kind stays on the server."""

    LESSON = "lesson"
    GLOSSARY = "glossary"
    DRILL_SET = "drillSet"
    CHEAT_SHEET_SET = "cheatSheetSet"
    SCENARIO = "scenario"


Document = Annotated[
    Lesson | Glossary | DrillSet | CheatSheetSet | Scenario, Field(discriminator="kind")
]
