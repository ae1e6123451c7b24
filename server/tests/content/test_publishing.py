import asyncio

import pytest

from glowbug.content.checks import load_checked_tree
from glowbug.content.errors import ReleaseRefusedError
from glowbug.content.publishing import list_releases, publish_release, roll_back_release
from glowbug.content.release.build import build_release
from tests.support.content import get_catalog, get_lesson, request_lesson


@pytest.fixture
def publish_title(content, publish_content):
    async def publish(title):
        content.get_lesson("intro")["title"] = title
        return await publish_content()

    return publish


@pytest.fixture
def roll_back(database):
    async def run(release_id=None):
        async with database.begin_session() as session:
            await roll_back_release(session, release_id)

    return run


async def get_releases(database):
    async with database.begin_session() as session:
        return await list_releases(session)


async def get_title(client):
    return (await get_lesson(client, "intro"))["title"]


def delete_lesson(content, lesson_id):
    name = content.get_lesson_name(lesson_id)
    del content.files[name]
    (content.path / name).unlink()
    content.files["courses/basics/basics-module/module.yaml"]["lessons"].remove(lesson_id)


async def test_running_app_serves_new_release(client, publish_title):
    await publish_title("First")
    await get_title(client)

    await publish_title("Second")

    assert await get_title(client) == "Second"


async def test_only_edited_lesson_changes_version(lesson_versions, publish_title):
    new_versions = await publish_title("Edited")

    assert [key for key in new_versions if new_versions[key] != lesson_versions[key]] == ["intro"]


async def test_unchanged_content_adds_no_release(database, lesson_versions, publish_content):
    await publish_content()

    assert len(await get_releases(database)) == 1


async def test_edited_exam_question_adds_release(
    database, content, lesson_versions, publish_content
):
    content.files["courses/rest/rest-module/exam.yaml"][0]["prompt"] = "Corrected?"

    await publish_content()

    assert len(await get_releases(database)) == 2


async def test_release_is_invisible_until_commit(client, database, content, publish_title):
    await publish_title("First")
    content.get_lesson("intro")["title"] = "Second"
    release = build_release(load_checked_tree(content.write()))

    async with database.begin_session() as session:
        await publish_release(session, release)

        assert await get_title(client) == "First"


async def test_concurrent_publishes_leave_one_current_release(database, publish_title):
    await asyncio.gather(*(publish_title(title) for title in ("A", "B", "C")))

    assert [release.is_current for release in await get_releases(database)] == [False, False, True]


async def test_renamed_id_is_refused(content, lesson_versions, publish_content):
    content.get_step("intro.typed")["id"] = "intro.renamed"

    with pytest.raises(ReleaseRefusedError, match=r"no longer hold: intro\.typed\. Restore"):
        await publish_content()


async def test_deleted_lesson_is_refused(content, lesson_versions, publish_content):
    delete_lesson(content, "reports")

    with pytest.raises(ReleaseRefusedError, match="no longer hold: reports, "):
        await publish_content()


async def test_allow_removal_deletes_lesson(client, content, lesson_versions, publish_content):
    delete_lesson(content, "reports")

    await publish_content(allow_removal=True)

    assert (await request_lesson(client, "reports")).status_code == 404


async def test_retired_lesson_leaves_catalog(client, content, lesson_versions, publish_content):
    content.get_lesson("methods")["retired"] = True

    await publish_content()

    lessons = (await get_catalog(client))["courses"][1]["modules"][0]["lessons"]
    assert [(entry["id"], entry["order"]) for entry in lessons] == [("statuses", 1), ("tokens", 2)]


async def test_rollback_restores_previous_release(client, publish_title, roll_back):
    await publish_title("Good")
    await publish_title("Bad")

    await roll_back()

    assert await get_title(client) == "Good"


async def test_rollback_skips_release_that_was_rolled_back(client, publish_title, roll_back):
    await publish_title("Good")
    await publish_title("Bad")
    await roll_back()
    await publish_title("Worse")

    await roll_back()

    assert await get_title(client) == "Good"


async def test_rollback_restores_named_release(client, database, publish_title, roll_back):
    for title in ("First", "Second", "Third"):
        await publish_title(title)

    await roll_back((await get_releases(database))[0].id)

    assert await get_title(client) == "First"


async def test_rollback_of_first_release_is_refused(lesson_versions, roll_back):
    with pytest.raises(ReleaseRefusedError, match="no earlier release"):
        await roll_back()
