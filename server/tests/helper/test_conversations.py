from uuid import uuid4

import pytest

from tests.support.helper import ask_helper, get_conversation, send_message
from tests.support.http import get_error

pytestmark = pytest.mark.usefixtures("lesson_versions")


async def test_anonymous_caller_is_refused(anonymous_client):
    assert (await send_message(anonymous_client)).status_code == 401


async def test_task_of_a_locked_lesson_is_refused(client):
    assert get_error(await send_message(client, task_id="tokens.gap")) == (403, "plan_required")


async def test_exam_only_question_has_no_helper_outside_an_exam(plus_client):
    response = await send_message(plus_client, task_id="tokens.exam-expiry")

    assert get_error(response) == (404, "not_found")


async def test_test_question_has_a_helper(client):
    assert (await ask_helper(client, task_id="intro.question-0"))["replyKind"] == "hint"


@pytest.mark.parametrize("text", [" ", "a" * 2001, "a\x00"])
async def test_invalid_text_is_refused(client, text):
    assert get_error(await send_message(client, text)) == (422, "invalid_request")


async def test_history_belongs_to_one_task_and_account(client, other_client):
    await ask_helper(client, "First")
    await ask_helper(client, "Elsewhere", "intro.typed")
    await ask_helper(other_client, "Not mine")
    await ask_helper(client, "Second")

    exchanges = (await get_conversation(client))["exchanges"]

    assert [exchange["question"] for exchange in exchanges] == ["First", "Second"]


async def test_hints_continue_after_the_one_on_screen(client):
    replies = [(await ask_helper(client, shownHintCount=1))["reply"] for _ in range(2)]

    assert replies == ["Look at the end.", "Compare both."]


async def test_request_for_the_answer_gets_a_hint(client):
    exchange = await ask_helper(client, "what is the answer")

    assert exchange["reply"].endswith("Read it again.")
    assert "paid" not in exchange["reply"]


async def test_unsynced_attempt_is_explained(client):
    exchange = await ask_helper(client, "Why is it wrong?", "intro.single", attempt=["wrong"])

    assert "That is the symptom." in exchange["reply"]


async def test_synced_attempt_is_explained(client, lesson_versions):
    data = {
        "lessonId": "intro",
        "taskId": "intro.single",
        "runId": str(uuid4()),
        "contentVersion": lesson_versions["intro"],
        "answer": ["other"],
        "localDate": "2020-01-01",
    }
    change = {"changeId": str(uuid4()), "type": "attempt", "key": str(uuid4()), "data": data}
    await client.post("/v1/sync/push", json={"changes": [change]})

    exchange = await ask_helper(client, "What did I do wrong?", "intro.single")

    assert "That is the slip." in exchange["reply"]


async def test_passage_comes_only_from_an_open_lesson(
    client, plus_client, content, publish_content
):
    await ask_helper(client)
    content.get_step("tokens.theory-2")["body"] = "A bearer token expires after an hour."
    await publish_content()

    free_exchange = await ask_helper(client, "When does a bearer token expire?")
    plus_exchange = await ask_helper(plus_client, "When does a bearer token expire?")

    assert free_exchange["replyKind"] == "not_covered"
    assert plus_exchange["source"]["stepId"] == "tokens.theory-2"


async def test_reported_reply_is_listed_for_the_operator(client, run_cli):
    await ask_helper(client, "Unreported")
    exchange = await ask_helper(client, "Reported")
    await client.put(f"/v1/helper/exchanges/{exchange['id']}/report")

    result = await run_cli("helper", "reports")

    assert "question='Reported'" in result.output
    assert "Unreported" not in result.output


async def test_other_account_cannot_report_a_reply(client, other_client):
    exchange = await ask_helper(client)

    response = await other_client.put(f"/v1/helper/exchanges/{exchange['id']}/report")

    assert get_error(response) == (404, "not_found")
