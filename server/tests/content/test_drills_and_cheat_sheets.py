from uuid import uuid4

import pytest

from tests.support.content import LISTING, list_causes
from tests.support.progress import list_error_codes
from tests.support.sync import build_change, push_changes

DOCUMENT_PATHS = [
    "/v1/content/documents/drillSet/drills",
    "/v1/content/documents/cheatSheetSet/cheat-sheets",
]


@pytest.fixture
def drill(content):
    return content.add_drill("codes", "intro")


@pytest.fixture
def section(content):
    section = {"title": "Search", "body": "Use grep."}
    content.files["cheat-sheets/shell.yaml"] = {**LISTING, "id": "shell", "sections": [section]}
    return section


@pytest.mark.parametrize("path", DOCUMENT_PATHS)
async def test_free_plan_cannot_download(client, lesson_versions, path):
    assert (await client.get(path)).json()["code"] == "plan_required"


async def test_plus_plan_downloads_the_drills(plus_client, drill, publish_content):
    await publish_content()

    response = await plus_client.get(DOCUMENT_PATHS[0])

    assert [item["id"] for item in response.json()["drills"]] == ["codes"]


async def test_plus_plan_downloads_the_cheat_sheets(plus_client, section, publish_content):
    await publish_content()

    response = await plus_client.get(DOCUMENT_PATHS[1])

    assert [item["id"] for item in response.json()["sheets"]] == ["shell"]


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"answer": "500"}, "'500' is not the ID of a choice"),
        ({"distractors": ["200", "404"]}, "answer '404' is also a distractor"),
        ({"alternatives": ["missing"]}, "alternatives need a drill without choices"),
        ({"evidence": "Case 1"}, "duplicate item 'Case 1'"),
    ],
)
def test_rejects_faulty_item(content, drill, fields, expected_cause):
    drill["items"][0] |= fields

    assert list_causes(content)[0].startswith(expected_cause)


def test_rejects_item_with_one_option(content, drill):
    del drill["choices"][0]

    assert list_causes(content)[0] == "an item needs 2 to 6 options, got 1"


def test_rejects_drill_with_24_items(content, drill):
    drill["items"].pop()

    assert "at least 25 items" in list_causes(content)[0]


def test_rejects_id_that_differs_from_file_name(content, drill):
    drill["id"] = "status"

    assert list_causes(content) == ["id 'status' must equal the file name 'codes'"]


def test_rejects_empty_section(content, section):
    del section["body"]

    assert list_causes(content) == ["a section needs a body or snippets"]


def test_rejects_wide_snippet(content, section):
    section["snippets"] = [{"label": "Find", "language": "bash", "code": "grep " + "x" * 38}]

    assert list_causes(content) == ["a line has 43 characters; the limit is 42"]


async def test_problem_report_on_a_drill_item_is_accepted(client, drill, publish_content):
    await publish_content()
    data = {"itemId": "drill.codes.7", "contentVersion": "v1", "reason": "typo", "comment": ""}

    response = await push_changes(client, [build_change("problemReport", str(uuid4()), data)])

    assert list_error_codes(response) == [None]


def test_drill_names_a_published_lesson(content, drill):
    drill["lesson"] = "missing"

    assert list_causes(content) == ["lesson 'missing' does not exist or is retired"]
