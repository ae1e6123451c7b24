from uuid import uuid4

import pytest

from glowbug.accounts.plans import Plan
from glowbug.content.checks import load_checked_tree
from glowbug.content.source.errors import InvalidContentError
from glowbug.sync.models import StoredRecord
from tests.support.career import (
    REVIEW_PATH,
    ROUNDS_PATH,
    STRONG_RESUME,
    get_overview,
    put_answer,
    put_resume,
    start_round,
)
from tests.support.content import LESSON_IDS_BY_COURSE
from tests.support.http import get_error

ROUND_PATH = f"{ROUNDS_PATH}/00000000-0000-4000-8000-000000000000"
PRO_REQUESTS = [
    ("POST", ROUNDS_PATH),
    ("GET", ROUND_PATH),
    ("PUT", f"{ROUND_PATH}/answers/0"),
    ("PUT", REVIEW_PATH),
]


@pytest.fixture
async def other_pro_client(create_user_client, create_user):
    return await create_user_client(await create_user(plan=Plan.PRO))


@pytest.mark.parametrize(("method", "path"), [*PRO_REQUESTS, ("GET", "/v1/career/resume")])
async def test_anonymous_caller_is_refused(anonymous_client, method, path):
    assert (await anonymous_client.request(method, path, json={})).status_code == 401


@pytest.mark.parametrize(("method", "path"), PRO_REQUESTS)
async def test_plus_plan_is_refused(plus_client, method, path):
    assert get_error(await plus_client.request(method, path, json={})) == (403, "plan_required")


async def test_free_plan_reads_a_graded_sample_answer(pro_client, client):
    preview = (await get_overview(client, "interview"))["preview"]

    assert preview["answer"]["feedback"]["scorePct"] == 67


async def test_free_plan_reads_a_sample_resume_review(pro_client, client):
    comments = (await get_overview(client, "resume"))["preview"]["comments"]

    assert {"vague_claim", "missing_skill", "former_career"} <= {c["kind"] for c in comments}


async def test_new_round_reveals_only_its_five_prompts(pro_client):
    turns = (await start_round(pro_client))["turns"]

    assert [turn["answer"] for turn in turns] == [None] * 5


async def test_unknown_topic_is_not_found(pro_client):
    response = await pro_client.post(ROUNDS_PATH, json={"topicId": "cooking"})

    assert get_error(response) == (404, "not_found")


async def test_first_answer_stands(pro_client):
    interview_round = await start_round(pro_client)
    await put_answer(pro_client, interview_round, 0, "First")

    response = await put_answer(pro_client, interview_round, 0, "Second")

    assert response.json()["turns"][0]["answer"]["text"] == "First"


@pytest.mark.parametrize(
    ("index", "text", "expected_status"),
    [(5, "a", 404), (-1, "a", 404), (0, "a" * 4001, 422), (0, "a\x00", 422)],
    ids=["past the end", "negative", "too long", "NUL"],
)
async def test_invalid_answer_is_refused(pro_client, index, text, expected_status):
    response = await put_answer(pro_client, await start_round(pro_client), index, text)

    assert response.status_code == expected_status


async def test_finished_round_is_listed_with_its_score(pro_client):
    await start_round(pro_client)
    interview_round = await start_round(pro_client, "fundamentals")
    for index in range(5):
        await put_answer(pro_client, interview_round, index, "")

    rounds = (await get_overview(pro_client, "interview"))["rounds"]

    assert [(item["topicTitle"], item["scorePct"]) for item in rounds] == [("Testing basics", 0)]


async def test_other_account_cannot_answer_a_round(pro_client, other_pro_client):
    response = await put_answer(other_pro_client, await start_round(pro_client), 0, "Mine")

    assert get_error(response) == (404, "not_found")


async def test_other_account_cannot_delete_a_round(pro_client, other_pro_client):
    path = f"{ROUNDS_PATH}/{(await start_round(pro_client))['id']}"

    await other_pro_client.delete(path)

    assert (await pro_client.get(path)).status_code == 200


async def test_deleted_round_is_gone(pro_client):
    path = f"{ROUNDS_PATH}/{(await start_round(pro_client))['id']}"

    await pro_client.delete(path)

    assert (await pro_client.get(path)).status_code == 404


async def test_new_review_replaces_the_last(pro_client):
    await put_resume(pro_client)

    review = (await put_resume(pro_client, STRONG_RESUME)).json()

    assert (await get_overview(pro_client, "resume"))["review"] == review


async def test_other_account_sees_no_review(pro_client, other_pro_client):
    await put_resume(pro_client)

    assert (await get_overview(other_pro_client, "resume"))["review"] is None


@pytest.mark.parametrize(
    ("resume", "expected_code"),
    [("My resume", "resume_too_short"), ("word " * 4001, "invalid_request")],
    ids=["too short", "too long"],
)
async def test_resume_outside_the_limits_is_refused(pro_client, resume, expected_code):
    assert get_error(await put_resume(pro_client, resume)) == (422, expected_code)


async def test_finished_course_is_suggested(pro_client, pro_user, database):
    async with database.begin_session() as session:
        for version, lesson_id in enumerate(LESSON_IDS_BY_COURSE["rest"], start=100):
            identity = {"user_id": pro_user.id, "type": "lessonProgress", "key": lesson_id}
            session.add(StoredRecord(**identity, data={"completed": True}, version=version))

    comments = (await put_resume(pro_client)).json()["findings"]["comments"]

    assert [c["subject"] for c in comments if c["kind"] == "finished_course"] == ["Rest"]


async def test_unknown_comments_cannot_be_reported(client):
    response = await client.put(f"/v1/career/coaching/{uuid4()}/report")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"lesson": "gone"}, "lesson 'gone' is not an active lesson"),
        ({"cues": "zebra"}, "strong_answer does not cover this point"),
        ({"cues": "testing"}, "repeating the prompt would cover this point"),
        ({"cues": "Bad,cue"}, "expected lower-case words"),
    ],
)
def test_content_check_rejects_a_faulty_point(career_content, fields, expected_cause):
    topic = career_content.files["career/interview/fundamentals.yaml"]
    topic["questions"][0]["points"][0].update(fields)

    with pytest.raises(InvalidContentError, match=expected_cause):
        load_checked_tree(career_content.write())
