import asyncio

import pytest
from sqlalchemy import update

from glowbug.accounts.plans import Plan
from glowbug.content.models import DocumentVersion
from tests.support.accounts import change_password
from tests.support.http import get_error


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/scenarios/shop-limits/shop"),
        ("POST", "/scenarios/shop-limits/hints"),
        ("GET", "/reports"),
        ("GET", "/test-cases"),
        ("GET", "/portfolio"),
    ],
)
async def test_shop_token_does_not_open_account(learner, method, path):
    response = await learner.shop.http.request(method, f"/v1/practice{path}")

    assert response.status_code == 401


async def test_anonymous_caller_is_refused(anonymous_client):
    assert (await anonymous_client.get("/v1/practice/reports")).status_code == 401


async def test_scenario_above_plan_is_refused(learner, database):
    async with database.begin_session() as session:
        await session.execute(update(DocumentVersion).values(required_plan=Plan.PLUS))

    assert get_error(await learner.put_report()) == (403, "plan_required")


async def test_unknown_scenario_is_not_found(learner):
    assert get_error(await learner.put_report(scenarioId="nowhere")) == (404, "not_found")


async def test_learners_do_not_share_basket(learner, other_learner):
    await learner.shop.add_item(104)

    assert (await other_learner.shop.get_json("/basket/count"))["itemCount"] == 0


async def test_report_of_triggered_defect_is_confirmed(learner):
    report = await learner.confirm_last_unit_defect()

    assert (report["review"]["outcome"], report["fixStatus"]) == ("confirmed", "fixed")


async def test_another_learners_trigger_confirms_nothing(learner, other_learner):
    await other_learner.shop.add_item(107, 3)

    assert (await learner.submit_report())["review"]["reason"] == "not_triggered"


async def test_unmatched_report_reveals_no_model_report(learner):
    assert (await learner.submit_report())["review"]["defect"] is None


async def test_concurrent_reports_confirm_defect_once(learner):
    await learner.shop.add_item(107, 3)

    reports = await asyncio.gather(learner.submit_report(), learner.submit_report())

    assert {report["review"]["outcome"] for report in reports} == {"confirmed", "duplicate"}


async def test_unmatched_report_can_be_sent_again(learner):
    report = await learner.submit_report()
    await learner.shop.add_item(107, 3)

    await learner.submit_report(report["id"])

    reports = await learner.get_json("/reports")
    assert [item["review"]["outcome"] for item in reports] == ["confirmed"]


async def test_edited_confirmed_report_stays_confirmed_with_new_feedback(learner):
    report = await learner.confirm_last_unit_defect()

    review = (await learner.submit_report(report["id"], expected="It should work"))["review"]

    assert (review["outcome"], review["feedback"]["expected"]) == ("confirmed", "vague")


async def test_another_account_cannot_overwrite_report(learner, other_learner):
    report = await learner.submit_report()

    await other_learner.submit_report(report["id"], title="Overwritten")

    assert await learner.get_json("/reports") == [report]


@pytest.mark.parametrize("steps", [" ", "x" * 4001, "a\x00b"])
async def test_invalid_field_is_refused(learner, steps):
    assert get_error(await learner.put_report(steps=steps)) == (422, "invalid_request")


async def test_report_count_is_bounded(learner, monkeypatch):
    monkeypatch.setattr("glowbug.practice.reports.MAX_REPORT_COUNT", 1)
    await learner.submit_report()

    assert get_error(await learner.put_report()) == (409, "report_limit")


async def test_unmatched_report_can_be_deleted(learner):
    report = await learner.submit_report()

    await learner.client.delete(f"/v1/practice/reports/{report['id']}")

    assert await learner.get_json("/reports") == []


async def test_deleting_a_report_during_its_review_does_not_fail_the_edit(learner):
    report = await learner.submit_report()

    edit_response, _ = await asyncio.gather(
        learner.put_report(report["id"], title="The basket accepts too many lamps"),
        learner.client.delete(f"/v1/practice/reports/{report['id']}"),
    )

    assert edit_response.status_code == 200


async def test_confirmed_report_cannot_be_deleted(learner):
    report = await learner.confirm_last_unit_defect()

    response = await learner.client.delete(f"/v1/practice/reports/{report['id']}")

    assert get_error(response) == (409, "report_confirmed")


async def test_defect_triggered_before_a_password_change_is_confirmed(learner):
    await learner.shop.add_item(107, 3)
    (await change_password(learner.client)).raise_for_status()

    assert (await learner.submit_report())["review"]["outcome"] == "confirmed"
