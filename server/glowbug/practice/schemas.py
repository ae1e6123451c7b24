"""Requests and responses of the practice API."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints

from glowbug.content.schemas.fields import ContentId
from glowbug.content.schemas.scenarios import ModelReport, Severity
from glowbug.core.schemas import Schema
from glowbug.core.text import validate_storable_text

MAX_FIELD_LENGTH = 4000

OptionalText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_FIELD_LENGTH),
    AfterValidator(validate_storable_text),
]
RequiredText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_FIELD_LENGTH),
    AfterValidator(validate_storable_text),
]

Outcome = Literal["confirmed", "duplicate", "needs_more_detail", "not_reproduced"]
Reason = Literal[
    "as_required",
    "keyword_list",
    "no_condition",
    "no_match",
    "no_result",
    "not_triggered",
    "same_results",
    "several_defects",
    "wish",
]
TitleNote = Literal["good", "vague", "too_long", "emotional"]
StepsNote = Literal["good", "too_few", "unnumbered"]
ResultNote = Literal["good", "exact", "vague", "no_amount"]
FixStatus = Literal["fixed", "fixed_again", "verified"]
RetestDecision = Literal["verify", "reopen"]
RetestOutcome = Literal["verified", "reopened", "not_retested", "still_failing", "not_failing"]
TestCaseStatus = Literal["not_run", "passed", "failed"]


class ShopLink(Schema):
    path: str = Field(description="The storefront's path on the API server, with a shop token.")


class Hints(Schema):
    revealed: list[str] = Field(description="The requested hints on defects not yet reported.")
    remaining_count: int


class ReportText(Schema):
    title: RequiredText
    steps: RequiredText
    expected: RequiredText
    actual: RequiredText


class BugReportRequest(ReportText):
    scenario_id: ContentId
    severity: Severity
    environment: OptionalText


class Feedback(Schema):
    title: TitleNote
    steps: StepsNote
    expected: ResultNote
    actual: ResultNote


class MatchedDefect(Schema):
    severity: Severity
    severity_reason: str
    model_report: ModelReport


class ReportReview(Schema):
    outcome: Outcome
    reason: Reason | None = Field(description="Why the report matched no defect.")
    feedback: Feedback
    defect: MatchedDefect | None = Field(description="Set on a confirmed report or a duplicate.")


class BugReport(BugReportRequest):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    review: ReportReview
    fix_status: FixStatus | None = Field(description="Set on a confirmed report.")
    created_at: datetime


class RetestRequest(Schema):
    decision: RetestDecision


class RetestResult(Schema):
    outcome: RetestOutcome
    remaining_failure: str | None = Field(description="What an incomplete first fix missed.")
    report: BugReport


class TestCaseRequest(Schema):
    scenario_id: ContentId
    requirement_id: ContentId
    title: RequiredText
    preconditions: OptionalText
    steps: RequiredText
    expected: RequiredText
    status: TestCaseStatus


class TestCase(TestCaseRequest):
    model_config = ConfigDict(from_attributes=True)

    id: UUID


class BoundaryCoverage(Schema):
    value: str
    is_covered: bool


class RequirementCoverage(Schema):
    requirement_id: str
    test_case_count: int
    boundaries: list[BoundaryCoverage] = Field(
        description="Empty until the requirement has a test case, so that the learner tries first."
    )


class PortfolioDocument(Schema):
    html: str = Field(description="A self-contained page, laid out for printing.")
