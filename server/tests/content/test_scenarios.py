import pytest

from practice_shop.defects.registry import SCENARIO_DEFECTS
from tests.support.content import list_causes
from tests.support.repository import CONTENT_DIRECTORY, load_repository_tree, load_yaml

SCENARIO_NAME = "scenarios/account-forms.yaml"


@pytest.fixture
def scenario(content):
    content.files[SCENARIO_NAME] = load_yaml(CONTENT_DIRECTORY / SCENARIO_NAME)
    return content.files[SCENARIO_NAME]


def test_every_seeded_scenario_has_a_file():
    tree = load_repository_tree()

    assert {file.value.id for file in tree.scenarios} == SCENARIO_DEFECTS.keys()


def test_defect_id_must_match_code(content, scenario):
    scenario["defects"][2]["id"] = "phone-typo"

    assert sorted(list_causes(content)) == [
        "defect 'phone-typo' is not seeded in this scenario",
        "seeded defect 'phone-accepts-letters' is not described",
    ]


def test_incomplete_fix_must_be_described(content, scenario):
    del scenario["defects"][0]["after_incomplete_fix"]

    assert "must have after_incomplete_fix" in list_causes(content)[0]


def test_defect_must_break_own_scenarios_requirement(content, scenario):
    scenario["defects"][0]["requirement"] = "shop-limits.coupon"

    assert list_causes(content) == ["requirement 'shop-limits.coupon' is not in this scenario"]


def test_mission_sender_must_be_in_cast(content, scenario):
    scenario["mission"]["sender"] = "nobody"

    assert list_causes(content) == ["sender 'nobody' is not in cast.yaml"]


async def test_downloaded_scenario_omits_defects_and_boundaries(client, scenario, publish_content):
    await publish_content()

    document = (await client.get("/v1/content/documents/scenario/account-forms")).json()

    assert "defects" not in document
    assert document["requirements"][0].keys() == {"id", "title", "text"}


async def test_solution_cannot_be_downloaded(client, scenario, publish_content):
    await publish_content()

    response = await client.get("/v1/content/documents/scenarioSolution/account-forms")

    assert response.status_code == 422


def test_lesson_must_link_to_existing_scenario(content):
    lesson = next(file for file in content.files.values() if "resolution" in file)
    lesson["scenario"] = "nowhere"

    assert list_causes(content) == ["scenario 'nowhere' is not in scenarios/"]
