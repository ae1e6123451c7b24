import json

import pytest
from pydantic import TypeAdapter

from glowbug.content.schemas.tasks import Task
from glowbug.content.typed_answers import is_typed_answer_accepted
from glowbug.progress.scoring import calculate_score_pct, check_answer
from tests.support.repository import REPOSITORY

VECTOR_DIRECTORY = REPOSITORY / "tests" / "vectors"


def load_vectors(name):
    return json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", load_vectors("typed-answer"), ids=lambda case: case["name"])
def test_typed_answer_matches_shared_vector(case):
    assert is_typed_answer_accepted(case["input"], case["acceptedAnswers"]) is case["expected"]


@pytest.mark.parametrize(
    ("task", "case"),
    [
        pytest.param(group["task"], case, id=f"{group['task']['type']} {case['name']}")
        for group in load_vectors("check-answer")
        for case in group["cases"]
    ],
)
def test_answer_check_matches_shared_vector(task, case):
    assert check_answer(TypeAdapter(Task).validate_python(task), case["answer"]) is case["expected"]


@pytest.mark.parametrize("case", load_vectors("score"))
def test_score_matches_shared_vector(case):
    assert calculate_score_pct(case["correctCount"], case["taskCount"]) == case["expected"]
