import json

import pytest

from glowbug.helper.tutor import NOT_COVERED
from tests.support.repository import REPOSITORY
from tests.support.tutor import ask_tutor, load_library
from tests.support.tutor_questions import is_answered_correctly, read_questions

TASK_ID = "boundary-values.delivery-after-discount"
LOCALE_PATH = REPOSITORY / "locales/en/helper.json"


def test_most_beginner_questions_get_the_expected_reply():
    rows = read_questions()

    missed = [row["question"] for row in rows if not is_answered_correctly(row)]

    assert len(missed) <= 0.2 * len(rows), missed


def test_each_suggestion_in_the_app_gets_its_kind_of_reply():
    suggestions = json.loads(LOCALE_PATH.read_text("utf-8"))["suggestions"]

    kinds = {
        key: ask_tutor(TASK_ID, text, attempt=["1", "2"]).kind for key, text in suggestions.items()
    }

    assert kinds == {
        "mistake": "mistake",
        "hint": "hint",
        "simpler": "passage",
        "example": "passage",
    }


def test_misspelled_term_is_defined():
    assert ask_tutor(TASK_ID, "wats a treshold").term_ids == ("threshold",)


def test_predictable_mistake_gets_its_feedback():
    reply = ask_tutor(TASK_ID, "why is it wrong", attempt=["74.99", "85"])

    assert "That is the edge after the discount." in reply.text


def test_unrelated_question_is_not_covered():
    assert ask_tutor(TASK_ID, "give me a recipe for lasagna").text == NOT_COVERED


@pytest.mark.parametrize(
    "text", ["?", "\U0001f41b", "is it " + "a" * 1900 + " b" * 20, "why " * 500]
)
def test_unusual_message_gets_a_reply(text):
    assert ask_tutor(TASK_ID, text).text


def test_every_task_has_a_passage_to_explain_it():
    assert all(ask_tutor(task_id, "explain").text for task_id in load_library().tasks_by_id)
