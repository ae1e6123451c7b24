import pytest
from starlette.responses import PlainTextResponse

from glowbug.helper import replies
from glowbug.helper.prompt import describe_task
from tests.support.helper import ask_helper
from tests.support.tutor import load_library

pytestmark = pytest.mark.usefixtures("lesson_versions")


async def get_instructions(chat_server):
    return (await chat_server.requests[-1].json())["messages"][0]["content"]


async def test_model_writes_the_reply(consenting_client):
    exchange = await ask_helper(consenting_client)

    assert (exchange["replyKind"], exchange["reply"]) == ("model", "Read the rule again.")


async def test_model_gets_nothing_without_consent(client, chat_server):
    await ask_helper(client)

    assert chat_server.requests == []


async def test_model_gets_the_mistake_but_not_the_correct_explanation(
    consenting_client, chat_server
):
    await ask_helper(consenting_client, "Why?", "intro.multi", attempt=["right", "wrong"])

    instructions = await get_instructions(chat_server)
    assert "That is the symptom." in instructions
    assert "It is in the code." not in instructions
    assert "The reasoning." not in instructions


async def test_model_does_not_get_a_correct_typed_attempt(consenting_client, chat_server):
    await ask_helper(consenting_client, "Why?", "intro.typed", attempt=["404"])

    assert "404" not in await get_instructions(chat_server)


def test_task_description_is_independent_of_the_correct_order():
    tasks = (item.task for item in load_library().tasks_by_id.values())
    task = next(task for task in tasks if task.type == "order")

    assert describe_task(task.model_copy(update={"items": task.items[::-1]})) == describe_task(task)


async def test_leak_is_replaced_by_the_next_hint(consenting_client, chat_server):
    chat_server.set_completion("Good question. The state is **PAID**.")

    assert (await ask_helper(consenting_client))["reply"] == "Good question.\n\nRead it again."


async def test_right_and_wrong_guesses_get_the_same_reply(consenting_client):
    right = await ask_helper(consenting_client, "Is it 404?", "intro.typed")
    wrong = await ask_helper(consenting_client, "Is it 500?", "reports.typed")

    assert right["reply"] == wrong["reply"]


async def test_failing_model_falls_back_to_the_tutor(consenting_client, chat_server):
    chat_server.response = PlainTextResponse("Loading model", 503)

    assert (await ask_helper(consenting_client))["replyKind"] == "hint"


async def test_slow_model_falls_back_to_the_tutor(consenting_client, chat_server, monkeypatch):
    monkeypatch.setattr(replies, "MODEL_TIMEOUT_SECONDS", 0.05)
    chat_server.delay_seconds = 0.3

    assert (await ask_helper(consenting_client))["replyKind"] == "hint"
