import json

from tests.support.content import get_lesson


async def test_check_prints_counts_as_json(run_cli, content):
    content.add_image_step("intro")

    result = await run_cli("content", "check", content.write(), "--json")

    assert json.loads(result.stdout) == {
        "course_count": 2,
        "lesson_count": 5,
        "task_count": 25,
        "question_count": 25,
        "exam_question_count": 1,
        "card_count": 25,
        "interview_question_count": 0,
        "image_count": 1,
        "glossary_term_count": 1,
    }


async def test_check_reports_every_file_in_one_run(run_cli, content):
    content.files["courses/basics/course.yaml"]["pass_mark"] = "most"
    content.get_lesson("tokens")["brief"]["sender"] = "ceo"

    result = await run_cli("content", "check", content.write())

    assert result.exit_code == 1
    assert result.stderr.replace(f"{content.path}/courses/", "").splitlines() == [
        "basics/course.yaml:8: pass_mark: Input should be a valid integer, "
        "unable to parse string as an integer, got 'most'",
        "rest/rest-module/tokens.yaml:7: sender 'ceo' is not in cast.yaml",
    ]


async def test_publish_makes_lessons_available(run_cli, content, client):
    await run_cli("content", "publish", content.write())

    assert (await get_lesson(client, "intro"))["title"] == "Title of intro"


async def test_invalid_content_is_not_published(run_cli, content):
    content.get_lesson("intro")["cards"] = []

    await run_cli("content", "publish", content.write())

    assert (await run_cli("content", "releases")).stdout == ""


async def test_releases_marks_target_of_rollback(run_cli, content):
    await run_cli("content", "publish", content.write())
    content.get_lesson("intro")["title"] = "Edited"
    await run_cli("content", "publish", content.write())

    await run_cli("content", "rollback")

    lines = (await run_cli("content", "releases")).stdout.splitlines()
    assert [line.endswith("current") for line in lines] == [True, False]


async def test_rollback_to_unknown_release_fails(run_cli):
    result = await run_cli("content", "rollback", 999999)

    assert (result.exit_code, result.stderr) == (1, "Release 999999 does not exist.\n")
