import json
from datetime import UTC, datetime, timedelta

import pytest
from starlette.responses import PlainTextResponse

from glowbug.career.coaching import jobs
from glowbug.career.coaching.service import list_reported_jobs
from tests.support.career import REVIEW_PATH, get_overview, put_answer, put_resume, start_round
from tests.support.schema_rows import find_tables_containing

UNQUOTED_RESUME_TEXT = "chris@example.com"
COMMENT = {"quote": "Responsible for the tills", "advice": "What did you catch at the till?"}


def set_comments(chat_server, *comments):
    chat_server.set_completion(json.dumps({"comments": comments}))


async def set_consent(client, *, is_granted):
    await client.put("/v1/language-model/consent", json={"isGranted": is_granted})


async def get_coaching(client):
    return (await get_overview(client, "resume"))["review"]["coaching"]


@pytest.fixture
async def coached_client(pro_client, chat_server):
    set_comments(chat_server, COMMENT)
    await set_consent(pro_client, is_granted=True)
    return pro_client


@pytest.fixture
def run_worker(settings, time_machine):
    async def run(*, after_seconds=0):
        time_machine.move_to(datetime.now(UTC) + timedelta(seconds=after_seconds + 1))
        await jobs.run_due_jobs(settings)

    return run


async def test_resume_is_never_stored_without_consent(pro_client, chat_server, database):
    await put_resume(pro_client)

    assert await find_tables_containing(database, UNQUOTED_RESUME_TEXT) == set()


async def test_review_notifies_the_worker(coached_client, job_queue):
    await put_resume(coached_client)

    assert job_queue.task_names == ["glowbug.worker.run_coaching"]


async def test_model_comments_join_the_review(coached_client, run_worker):
    await put_resume(coached_client)

    await run_worker()

    assert (await get_coaching(coached_client))["comments"] == [COMMENT]


async def test_model_comments_join_their_interview_turn(coached_client, run_worker):
    interview_round = await start_round(coached_client)
    await put_answer(coached_client, interview_round, 1, "I was responsible for the tills")

    await run_worker()

    turns = (await put_answer(coached_client, interview_round, 0, "")).json()["turns"]
    assert [turn["coaching"] and turn["coaching"]["status"] for turn in turns[:2]] == [
        None,
        "ready",
    ]


@pytest.mark.parametrize(
    "invented_comment",
    [
        pytest.param({"quote": "Led a team", "advice": "Good."}, id="quote"),
        pytest.param(COMMENT | {"advice": "Say that you cut errors by 35%."}, id="number"),
        pytest.param(COMMENT | {"advice": "Mention your Selenium work."}, id="skill"),
    ],
)
async def test_invented_comment_is_dropped(
    coached_client, chat_server, run_worker, invented_comment
):
    set_comments(chat_server, invented_comment, COMMENT)
    await put_resume(coached_client)

    await run_worker()

    assert (await get_coaching(coached_client))["comments"] == [COMMENT]


async def test_resume_is_erased_after_the_job(coached_client, run_worker, database):
    await put_resume(coached_client)
    assert await find_tables_containing(database, UNQUOTED_RESUME_TEXT) == {"coaching_jobs"}

    await run_worker()

    assert await find_tables_containing(database, UNQUOTED_RESUME_TEXT) == set()


async def test_resume_is_erased_after_the_last_failure(
    coached_client, chat_server, run_worker, database
):
    chat_server.response = PlainTextResponse("Loading", status_code=503)
    await put_resume(coached_client)

    await run_worker()
    await run_worker(after_seconds=20)

    assert await find_tables_containing(database, UNQUOTED_RESUME_TEXT) == set()


async def test_failed_attempt_is_retried(coached_client, chat_server, run_worker):
    chat_server.set_completion("not JSON")
    await put_resume(coached_client)
    await run_worker()
    set_comments(chat_server, COMMENT)

    await run_worker(after_seconds=20)

    assert (await get_coaching(coached_client))["status"] == "ready"


async def test_job_of_a_dead_worker_runs_after_its_lease(coached_client, run_worker, settings):
    await put_resume(coached_client)
    await jobs.claim_job(settings)

    await run_worker(after_seconds=90)

    assert (await get_coaching(coached_client))["status"] == "ready"


async def test_leased_job_is_not_claimed_twice(coached_client, settings):
    await put_resume(coached_client)
    await jobs.claim_job(settings)

    assert await jobs.claim_job(settings) is None


async def test_reading_an_expired_job_erases_the_resume(coached_client, time_machine, database):
    await put_resume(coached_client)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=6))

    await get_coaching(coached_client)

    assert await find_tables_containing(database, UNQUOTED_RESUME_TEXT) == set()


async def test_withdrawn_consent_stops_a_waiting_job(coached_client, chat_server, run_worker):
    await put_resume(coached_client)
    await set_consent(coached_client, is_granted=False)

    await run_worker()

    assert chat_server.requests == []


async def test_deleting_the_review_erases_a_waiting_resume(coached_client, database):
    await put_resume(coached_client)

    await coached_client.delete(REVIEW_PATH)

    assert await find_tables_containing(database, UNQUOTED_RESUME_TEXT) == set()


async def test_reported_comments_reach_the_operator(coached_client, run_worker, database):
    coaching_id = (await put_resume(coached_client)).json()["coaching"]["id"]
    await run_worker()

    await coached_client.put(f"/v1/career/coaching/{coaching_id}/report")

    async with database.begin_session() as session:
        assert [str(job.id) for job in await list_reported_jobs(session)] == [coaching_id]
