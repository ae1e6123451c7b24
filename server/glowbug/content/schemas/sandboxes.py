"""The examples and challenges of an API sandbox."""

import json
from typing import Annotated, Final, Literal

from pydantic import AfterValidator, Field

from glowbug.content.schemas.fields import ContentId, ContentSchema, Markdown, PlainText
from practice_shop.sandbox.exchanges import SandboxProtocol

SQL_SANDBOX_ID: Final = "sql"
SandboxId = SandboxProtocol | Literal["sql"]


def validate_json_text(text: str) -> str:
    json.loads(text)
    return text


RequestText = Annotated[PlainText, Field(description="Written like a lesson's runnable block.")]


class SandboxExample(ContentSchema):
    title: PlainText
    request: RequestText


class ChallengeGoal(ContentSchema):
    """The conditions that one exchange must meet. One that is left out always holds."""

    operation: PlainText | None = None
    status: PlainText | None = None
    features: list[PlainText] = Field(default_factory=list)
    response: Annotated[str, AfterValidator(validate_json_text)] | None = None
    rows: list[list[PlainText]] | None = None
    """The SQL console's only condition: what a query must return."""


class ChallengeText(ContentSchema):
    id: ContentId
    title: PlainText
    prompt: Markdown
    hint: Markdown
    solution: list[RequestText] = Field(min_length=1)


class Challenge(ChallengeText):
    goal: ChallengeGoal
    counterexample: list[RequestText] = Field(min_length=1)


class SandboxSource(ContentSchema):
    id: SandboxId
    examples: list[SandboxExample] = Field(min_length=1)
    challenges: list[Challenge]
