"""Bug reports on the data audit, from the query to the retest."""

from uuid import uuid4

import pytest

from tests.support.repository import REPOSITORY, load_yaml
from tests.support.sql_console import run_sql

SCENARIO = load_yaml(REPOSITORY / "content/scenarios/data-audit.yaml")
MODEL_REPORTS = {defect["id"]: defect["report"] for defect in SCENARIO["defects"]}

# By defect: the title, expected result and actual result in other words than the model report's.
REWORDED_REPORTS = {
    "data-order-paid-twice": ("Duplicate payments", "One payment per order", "5608 was paid twice"),
    "data-payment-without-order": (
        "Orphan payment",
        "Each payment has a real order",
        "There is no order for payment 10016",
    ),
    "data-subtotal-differs-from-items": (
        "Wrong subtotal on 5622",
        "The subtotal matches the items",
        "The subtotal does not match the items",
    ),
    "data-total-ignores-discount": (
        "Coupon not applied to the total",
        "The total is $128.50",
        "The total of 5620 is $138.50",
    ),
    "data-return-not-refunded": (
        "No refund after a return",
        "The payment is refunded",
        "The payment for 5750 is still captured",
    ),
    "data-delivered-before-shipped": (
        "Delivery time is earlier than the shipping time",
        "delivered_at is later",
        "For 5611 delivered_at is earlier than shipped_at",
    ),
    "data-delivered-without-shipment": (
        "Missing shipment",
        "A delivered order has a shipment",
        "There is no shipment for 5615",
    ),
    "data-coupon-used-twice": (
        "Same coupon on two orders",
        "NIGHT10 works once",
        "Customer 83 used it two times",
    ),
    "data-negative-stock": ("Stock below zero", "Stock is never negative", "Product 127 has -3"),
    "data-rating-above-maximum": ("Six-star review", "At most 5 stars", "The rating is 6"),
}


@pytest.fixture(autouse=True)
async def _publish_scenario(content, publish_content):
    mission = SCENARIO["mission"] | {"sender": "support"}
    content.files["scenarios/data-audit.yaml"] = SCENARIO | {"mission": mission}
    await publish_content()


async def run_model_query(client, defect_id):
    await run_sql(client, MODEL_REPORTS[defect_id]["steps"][-1].removeprefix("Run "), "data-audit")


async def submit_report(client, defect_id, **fields):
    model = MODEL_REPORTS[defect_id]
    body = model | {"steps": "\n".join(model["steps"]), **fields}
    body |= {"scenarioId": "data-audit", "severity": "high", "environment": ""}
    response = await client.put(f"/v1/practice/reports/{uuid4()}", json=body)
    return response.raise_for_status().json()


@pytest.mark.parametrize("is_reworded", [False, True], ids=["model", "reworded"])
@pytest.mark.parametrize("defect_id", MODEL_REPORTS)
async def test_report_confirms_its_defect(client, defect_id, is_reworded):
    fields = dict(zip(("title", "expected", "actual"), REWORDED_REPORTS[defect_id], strict=True))
    await run_model_query(client, defect_id)

    review = (await submit_report(client, defect_id, **(fields if is_reworded else {})))["review"]

    assert review["outcome"] == "confirmed"
    assert review["defect"]["modelReport"] == MODEL_REPORTS[defect_id]


async def test_report_without_query_is_not_confirmed(client):
    report = await submit_report(client, "data-negative-stock")

    assert report["review"]["outcome"] != "confirmed"


async def test_repeated_query_verifies_fix(client):
    await run_model_query(client, "data-negative-stock")
    report = await submit_report(client, "data-negative-stock")

    await run_model_query(client, "data-negative-stock")
    response = await client.post(
        f"/v1/practice/reports/{report['id']}/retests", json={"decision": "verify"}
    )

    assert response.json()["outcome"] == "verified"
