import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from glowbug.accounts.plans import Plan
from glowbug.maintenance import expire_exams
from tests.support.progress import list_error_codes
from tests.support.sync import build_change, pull_data, push_changes

CORRECT_TEXT = "A defect"
WRONG_TEXT = "A failure"
PAST_DEADLINE = timedelta(minutes=61)

ENDPOINTS = [
    ("POST", "/v1/exams"),
    ("GET", f"/v1/exams/{UUID(int=1)}"),
    ("POST", f"/v1/exams/{UUID(int=1)}/submission"),
]


async def start_exam(client, course_id="basics"):
    response = await client.post("/v1/exams", json={"courseId": course_id})
    assert response.status_code == 200, response.text
    return response.json()["record"]


async def get_exam(client, exam):
    return (await client.get(f"/v1/exams/{exam['key']}")).json()


async def submit_exam(client, exam, answers):
    return (await client.post(f"/v1/exams/{exam['key']}/submission", json=answers)).json()


async def push_answers(client, exam, answers):
    return await push_changes(client, [build_change("examAnswers", exam["key"], answers)])


async def pull_outcome(client, exam):
    data = (await pull_data(client, "exam"))[exam["key"]]
    return data["status"], data["scorePct"]


def build_answers(exam, count, text=CORRECT_TEXT):
    """Choose the option with `text` in the first `count` questions, at the current time."""
    return {
        "byQuestionId": {
            question["id"]: {
                "optionId": next(
                    item["id"] for item in question["options"] if item["text"] == text
                ),
                "isFlagged": False,
                "updatedAt": datetime.now(UTC).isoformat(),
            }
            for question in exam["data"]["questions"][:count]
        }
    }


@pytest.fixture
async def exam(plus_client, lesson_versions):
    """A running exam of 10 questions."""
    return await start_exam(plus_client)


@pytest.fixture
async def long_course_id(content, publish_content):
    """A published course of 20 lessons, with five questions each."""
    content.add_course("long", 3, [f"lesson{number}" for number in range(20)])
    await publish_content()
    return "long"


@pytest.fixture
def pass_deadline(time_machine):
    return lambda: time_machine.move_to(datetime.now(UTC) + PAST_DEADLINE)


class TestAccess:
    @pytest.mark.parametrize(("method", "path"), ENDPOINTS)
    async def test_anonymous_caller_is_refused(self, anonymous_client, method, path):
        assert (await anonymous_client.request(method, path, json={})).status_code == 401

    @pytest.mark.parametrize(("method", "path"), ENDPOINTS)
    async def test_free_plan_is_refused(self, client, method, path):
        assert (await client.request(method, path, json={})).json()["code"] == "plan_required"

    async def test_other_account_cannot_read_exam(self, exam, create_user, create_user_client):
        other_client = await create_user_client(await create_user(plan=Plan.PLUS))

        assert (await get_exam(other_client, exam))["code"] == "not_found"

    async def test_other_account_cannot_answer(self, exam, other_client):
        response = await push_answers(other_client, exam, build_answers(exam, 1))

        assert list_error_codes(response) == ["not_found"]


class TestStart:
    async def test_full_exam_has_40_questions_and_60_minutes(self, plus_client, long_course_id):
        data = (await start_exam(plus_client, long_course_id))["data"]

        assert (len(data["questions"]), data["durationMin"]) == (40, 60)

    async def test_short_course_gives_a_shorter_exam(self, exam):
        assert (len(exam["data"]["questions"]), exam["data"]["durationMin"]) == (10, 15)

    async def test_unknown_course_is_not_found(self, plus_client, lesson_versions):
        response = await plus_client.post("/v1/exams", json={"courseId": "cooking"})

        assert response.status_code == 404

    async def test_concurrent_starts_give_one_exam(self, plus_client, lesson_versions):
        exams = await asyncio.gather(*(start_exam(plus_client) for _ in range(4)))

        assert {exam["key"] for exam in exams} == set(await pull_data(plus_client, "exam"))
        assert len({exam["key"] for exam in exams}) == 1

    async def test_start_after_deadline_expires_the_old_exam(
        self, plus_client, exam, pass_deadline
    ):
        pass_deadline()

        new_exam = await start_exam(plus_client)

        assert await pull_outcome(plus_client, exam) == ("expired", 0)
        assert await pull_outcome(plus_client, new_exam) == ("running", None)

    async def test_second_exam_repeats_no_question(self, plus_client, long_course_id):
        prompts = set()
        for _ in range(2):
            exam = await start_exam(plus_client, long_course_id)
            await submit_exam(plus_client, exam, build_answers(exam, 0))
            prompts |= {question["prompt"] for question in exam["data"]["questions"]}

        assert len(prompts) == 80

    async def test_answered_test_questions_are_left_out(self, plus_client, long_course_id):
        result = {"lastCorrectOn": "2025-03-01", "lastWrongOn": None}
        changes = [
            build_change("reviewResult", f"lesson{number}.question-0", result)
            for number in range(20)
        ]
        await push_changes(plus_client, changes)

        exam = await start_exam(plus_client, long_course_id)

        assert not any(item["prompt"].endswith("question-0") for item in exam["data"]["questions"])


class TestRunningExam:
    async def test_question_holds_only_texts_and_positions(self, exam):
        question = exam["data"]["questions"][0]

        assert question.keys() == {"id", "prompt", "evidence", "options"}
        assert question["id"] == "1"
        assert [option.keys() for option in question["options"]] == [{"id", "text"}] * 3
        assert [option["id"] for option in question["options"]] == ["1", "2", "3"]

    async def test_answering_reveals_no_result(self, plus_client, exam):
        await push_answers(plus_client, exam, build_answers(exam, 3))

        response = await get_exam(plus_client, exam)

        assert (response["record"], response["result"]) == (exam, None)

    async def test_later_answer_wins_in_any_order_of_arrival(self, plus_client, exam):
        earlier, later = build_answers(exam, 1, WRONG_TEXT), build_answers(exam, 1)
        await push_answers(plus_client, exam, later)

        await submit_exam(plus_client, exam, earlier)

        assert await pull_outcome(plus_client, exam) == ("submitted", 10)

    @pytest.mark.parametrize(("question_id", "option_id"), [("11", "1"), ("1", "4")])
    async def test_unknown_id_is_rejected(self, plus_client, exam, question_id, option_id):
        answer = {"optionId": option_id, "isFlagged": False, "updatedAt": "2025-03-01T00:00:00Z"}

        response = await push_answers(plus_client, exam, {"byQuestionId": {question_id: answer}})

        assert list_error_codes(response) == ["invalid_request"]

    async def test_publish_does_not_change_it(self, plus_client, exam, content, publish_content):
        for question in content.get_lesson("intro")["questions"]:
            question["options"][0]["correct"], question["options"][2]["correct"] = "false", "true"
        await publish_content()

        await submit_exam(plus_client, exam, build_answers(exam, 10))

        assert await pull_outcome(plus_client, exam) == ("submitted", 100)


class TestSubmit:
    async def test_result_explains_every_option(self, plus_client, exam):
        response = await submit_exam(plus_client, exam, build_answers(exam, 7))

        options = response["result"]["questions"][0]["options"]
        assert {(option["explanation"], option["correct"]) for option in options} == {
            ("It is in the code.", True),
            ("That is the symptom.", False),
            ("That is the slip.", False),
        }

    async def test_repeated_submit_gives_one_result(self, plus_client, exam):
        first = await submit_exam(plus_client, exam, build_answers(exam, 7))

        second = await submit_exam(plus_client, exam, build_answers(exam, 10))

        assert first["record"]["data"]["scorePct"] == 70
        assert (second["record"], second["result"]) == (first["record"], first["result"])

    async def test_concurrent_submits_give_one_result(self, plus_client, exam):
        first, second = await asyncio.gather(
            submit_exam(plus_client, exam, build_answers(exam, 3)),
            submit_exam(plus_client, exam, build_answers(exam, 9)),
        )

        assert first["record"] == second["record"]


class TestExpiry:
    async def test_read_after_deadline_scores_the_exam(self, plus_client, exam, pass_deadline):
        await push_answers(plus_client, exam, build_answers(exam, 4))
        pass_deadline()

        data = (await get_exam(plus_client, exam))["record"]["data"]

        assert (data["status"], data["scorePct"]) == ("expired", 40)

    async def test_job_scores_an_overdue_exam(self, plus_client, exam, settings, pass_deadline):
        await push_answers(plus_client, exam, build_answers(exam, 4))
        pass_deadline()

        await expire_exams(settings)

        assert await pull_outcome(plus_client, exam) == ("expired", 40)

    async def test_job_leaves_an_exam_with_time_left(self, plus_client, exam, settings):
        await expire_exams(settings)

        assert await pull_outcome(plus_client, exam) == ("running", None)

    async def test_offline_answers_count_when_they_arrive_late(
        self, plus_client, exam, settings, pass_deadline
    ):
        offline_answers = build_answers(exam, 6)
        pass_deadline()
        await expire_exams(settings)

        await push_answers(plus_client, exam, offline_answers)

        assert await pull_outcome(plus_client, exam) == ("expired", 60)

    async def test_answers_given_after_deadline_do_not_count(
        self, plus_client, exam, pass_deadline
    ):
        pass_deadline()

        await submit_exam(plus_client, exam, build_answers(exam, 6))

        assert await pull_outcome(plus_client, exam) == ("expired", 0)
