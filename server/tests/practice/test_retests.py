import pytest

from tests.support.http import get_error


@pytest.fixture
async def partly_fixed_report(learner):
    """After this report's first fix, a quantity of 11 is refused but so is 10."""
    await learner.shop.add_item(104, 11)
    await learner.shop.send_request("POST", "/reset")
    return await learner.submit_report(
        title="Basket accepts a quantity of 11",
        steps="Add 11 lanterns",
        expected="It is refused",
        actual="11 are added",
    )


async def get_outcome(learner, report, decision):
    return (await learner.post_retest(report, decision)).raise_for_status().json()["outcome"]


async def test_fix_cannot_be_verified_without_repeating_steps(learner):
    report = await learner.confirm_last_unit_defect()

    assert await get_outcome(learner, report, "verify") == "not_retested"


async def test_complete_fix_is_verified(learner):
    report = await learner.confirm_last_unit_defect()
    await learner.shop.add_item(107, 3)

    await learner.post_retest(report, "verify")

    assert (await learner.get_json("/reports"))[0]["fixStatus"] == "verified"


async def test_complete_fix_cannot_be_reopened(learner):
    report = await learner.confirm_last_unit_defect()
    await learner.shop.add_item(107, 3)

    assert await get_outcome(learner, report, "reopen") == "not_failing"


async def test_incomplete_fix_cannot_be_verified(learner, partly_fixed_report):
    await learner.shop.add_item(104, 11)

    assert await get_outcome(learner, partly_fixed_report, "verify") == "still_failing"


async def test_reopening_needs_observed_failure(learner, partly_fixed_report):
    await learner.shop.add_item(104, 11)

    assert await get_outcome(learner, partly_fixed_report, "reopen") == "not_failing"


async def test_reopened_defect_is_fixed_completely(learner, partly_fixed_report):
    await learner.shop.add_item(104, 10)
    await learner.post_retest(partly_fixed_report, "reopen")

    await learner.shop.add_item(104, 10)

    assert await get_outcome(learner, partly_fixed_report, "verify") == "verified"


async def test_unconfirmed_report_cannot_be_retested(learner):
    response = await learner.post_retest(await learner.submit_report(), "verify")

    assert get_error(response) == (409, "report_not_confirmed")


async def test_another_accounts_report_is_not_found(learner, other_learner):
    report = await learner.confirm_last_unit_defect()

    assert get_error(await other_learner.post_retest(report, "verify")) == (404, "not_found")
