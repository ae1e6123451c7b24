import pytest

from tests.support.content import LESSON_IDS_BY_COURSE
from tests.support.progress import LessonRun
from tests.support.sync import push_changes


@pytest.fixture
def finish_lessons(client, lesson_versions):
    """Finish the free course's lessons in order, each with that many of 5 tasks correct."""

    async def finish(*correct_counts):
        for lesson_id, count in zip(LESSON_IDS_BY_COURSE["basics"], correct_counts, strict=False):
            await push_changes(client, LessonRun(lesson_versions, lesson_id).build_attempts(count))

    return finish


@pytest.fixture
def request_certificate(client):
    def request(name="Ada Lovelace", course_id="basics"):
        return client.post("/v1/certificates", json={"courseId": course_id, "nameOnCert": name})

    return request


@pytest.fixture
def issue_certificate(finish_lessons, request_certificate):
    async def issue(name="Ada Lovelace"):
        await finish_lessons(4, 4)
        return (await request_certificate(name)).json()["code"]

    return issue


@pytest.fixture
async def code(issue_certificate):
    return await issue_certificate()
