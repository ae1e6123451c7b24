from tests.support.http import get_error


async def test_saving_again_updates_test_case(learner):
    test_case_id = (await learner.put_test_case()).json()["id"]

    await learner.put_test_case(test_case_id, status="failed")

    assert [case["status"] for case in await learner.get_json("/test-cases")] == ["failed"]


async def test_test_case_can_be_deleted(learner):
    test_case_id = (await learner.put_test_case()).json()["id"]

    await learner.client.delete(f"/v1/practice/test-cases/{test_case_id}")

    assert await learner.get_json("/test-cases") == []


async def test_another_account_cannot_delete_test_case(learner, other_learner):
    test_case = (await learner.put_test_case()).json()

    await other_learner.client.delete(f"/v1/practice/test-cases/{test_case['id']}")

    assert await learner.get_json("/test-cases") == [test_case]


async def test_requirement_must_belong_to_scenario(learner):
    response = await learner.put_test_case(requirementId="opening-night.banner")

    assert get_error(response) == (422, "invalid_request")


async def test_test_case_count_is_bounded(learner, monkeypatch):
    monkeypatch.setattr("glowbug.practice.test_cases.MAX_TEST_CASES_PER_SCENARIO", 1)
    await learner.put_test_case()

    assert get_error(await learner.put_test_case()) == (409, "test_case_limit")


async def test_coverage_counts_tried_values_and_not_quoted_ones(learner):
    await learner.put_test_case()

    coverage = await learner.get_json("/scenarios/shop-limits/coverage")

    assert coverage[0]["boundaries"] == [
        {"value": "$49.99", "isCovered": False},
        {"value": "$50.00", "isCovered": True},
    ]


async def test_coverage_hides_boundaries_of_requirement_without_test_case(learner):
    await learner.put_test_case()

    coverage = await learner.get_json("/scenarios/shop-limits/coverage")

    assert coverage[1] == {
        "requirementId": "shop-limits.delivery",
        "testCaseCount": 0,
        "boundaries": [],
    }
