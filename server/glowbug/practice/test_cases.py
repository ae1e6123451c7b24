"""A learner's test cases, and the requirements and boundary values that they cover."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.schemas.documents import ScenarioSolution
from glowbug.core.errors import InvalidRequestError
from glowbug.practice.errors import MAX_TEST_CASES_PER_SCENARIO, TestCaseLimitError
from glowbug.practice.models import TestCaseRow
from glowbug.practice.review.text import WORD, get_stems, normalize_text
from glowbug.practice.schemas import (
    BoundaryCoverage,
    RequirementCoverage,
    TestCase,
    TestCaseRequest,
)


async def list_test_cases(session: AsyncSession, user_id: UUID) -> list[TestCase]:
    rows = await session.scalars(
        select(TestCaseRow).where(TestCaseRow.user_id == user_id).order_by(TestCaseRow.created_at)
    )
    return [TestCase.model_validate(row) for row in rows]


async def save_test_case(
    session: AsyncSession,
    user_id: UUID,
    test_case_id: UUID,
    request: TestCaseRequest,
    solution: ScenarioSolution,
) -> TestCase:
    if request.requirement_id not in solution.boundaries_by_requirement:
        raise InvalidRequestError(
            f"requirementId {request.requirement_id!r} is not in scenario {solution.id!r}."
        )
    other_cases = select(func.count()).where(
        TestCaseRow.user_id == user_id,
        TestCaseRow.scenario_id == solution.id,
        TestCaseRow.id != test_case_id,
    )
    if (await session.scalars(other_cases)).one() >= MAX_TEST_CASES_PER_SCENARIO:
        raise TestCaseLimitError
    values = dict(request)
    await session.execute(
        insert(TestCaseRow)
        .values(user_id=user_id, id=test_case_id, **values)
        .on_conflict_do_update(constraint="pk_test_cases", set_=values)
    )
    return TestCase(id=test_case_id, **values)


async def delete_test_case(session: AsyncSession, user_id: UUID, test_case_id: UUID) -> None:
    await session.execute(
        delete(TestCaseRow).where(TestCaseRow.user_id == user_id, TestCaseRow.id == test_case_id)
    )


def measure_coverage(
    test_cases: list[TestCase], solution: ScenarioSolution
) -> list[RequirementCoverage]:
    coverage = []
    for requirement_id, boundaries in solution.boundaries_by_requirement.items():
        cases = [case for case in test_cases if case.requirement_id == requirement_id]
        boundary_coverage = [
            BoundaryCoverage(
                value=boundary.value,
                is_covered=any(uses_value(case, boundary.value) for case in cases),
            )
            for boundary in boundaries
        ]
        coverage.append(
            RequirementCoverage(
                requirement_id=requirement_id,
                test_case_count=len(cases),
                boundaries=boundary_coverage if cases else [],
            )
        )
    return coverage


def uses_value(test_case: TestCase, value: str) -> bool:
    """The expected result is left out, because it often quotes a limit that is not tried."""
    inputs = f"{test_case.title}\n{test_case.preconditions}\n{test_case.steps}"
    return extract_stems(value) <= extract_stems(inputs)


def extract_stems(text: str) -> frozenset[str]:
    """Number words stay words, so that "one more" does not cover the boundary 1."""
    return get_stems(WORD.findall(normalize_text(text)))
