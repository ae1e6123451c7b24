import pytest

from tests.support.helper import ask_helper, send_message
from tests.support.http import get_error

pytestmark = pytest.mark.usefixtures("lesson_versions")


@pytest.fixture
async def drill_task_id(content, publish_content):
    content.add_drill("codes", "intro")
    await publish_content()
    return "drill.codes.25"


@pytest.fixture
async def exam_id(plus_client, lesson_versions):
    response = await plus_client.post("/v1/exams", json={"courseId": "rest"})
    return response.json()["record"]["key"]


@pytest.fixture
async def finished_question(plus_client, exam_id):
    response = await plus_client.post(f"/v1/exams/{exam_id}/submission", json={"byQuestionId": {}})
    return response.json()["result"]["questions"][0]


async def test_drill_item_gets_the_hint_of_its_drill(plus_client, drill_task_id):
    assert (await ask_helper(plus_client, task_id=drill_task_id))["reply"] == "Whose fault is it?"


async def test_wrong_drill_choice_is_explained(plus_client, drill_task_id):
    exchange = await ask_helper(plus_client, "Why is it wrong?", drill_task_id, attempt=["200"])

    assert "That reports a success." in exchange["reply"]


async def test_drill_item_requires_plus(client, drill_task_id):
    assert get_error(await send_message(client, task_id=drill_task_id)) == (403, "plan_required")


async def test_running_exam_has_no_helper(plus_client, exam_id):
    response = await send_message(plus_client, task_id=f"exam.{exam_id}.1")

    assert get_error(response) == (404, "not_found")


async def test_wrong_answer_of_a_finished_exam_is_explained(
    plus_client, exam_id, finished_question
):
    option = next(option for option in finished_question["options"] if not option["correct"])

    exchange = await ask_helper(
        plus_client, "Why is it wrong?", f"exam.{exam_id}.1", attempt=[option["id"]]
    )

    assert option["explanation"] in exchange["reply"]


@pytest.mark.usefixtures("finished_question")
async def test_question_outside_the_exam_is_refused(plus_client, exam_id):
    response = await send_message(plus_client, task_id=f"exam.{exam_id}.99")

    assert get_error(response) == (404, "not_found")
