"""Each data defect in each of its states, with the scenario's other defects present."""

import pytest

from practice_shop.defects.definition import DefectState
from practice_shop.defects.registry import SCENARIO_DEFECTS
from practice_shop.service import get_defect_activity, get_or_create_shop_id, set_defect_state
from tests.support.sql_console import get_last_rows, run_sql

SCENARIO_ID = "data-audit"

# By defect: the check of its requirement, and the keys that the check returns.
CHECKS = {
    "data-order-paid-twice": (
        "SELECT order_id FROM payments WHERE status = 'captured' GROUP BY 1 HAVING COUNT(*) > 1",
        [5608, 5618],
    ),
    "data-payment-without-order": (
        "SELECT id FROM payments WHERE order_id NOT IN (SELECT id FROM orders)",
        [10016],
    ),
    "data-subtotal-differs-from-items": (
        """SELECT id FROM orders JOIN order_items ON order_id = id
        GROUP BY id HAVING SUM(quantity * unit_price_cents) <> subtotal_cents""",
        [5622],
    ),
    "data-total-ignores-discount": (
        """SELECT id FROM orders
        WHERE total_cents <> subtotal_cents - discount_cents + delivery_cents""",
        [5620],
    ),
    "data-return-not-refunded": (
        """SELECT o.id FROM orders o JOIN payments p ON p.order_id = o.id
        WHERE o.status IN ('returned', 'cancelled') AND p.status = 'captured' ORDER BY 1""",
        [5732, 5750],
    ),
    "data-delivered-before-shipped": (
        "SELECT order_id FROM shipments WHERE delivered_at < shipped_at",
        [5611],
    ),
    "data-delivered-without-shipment": (
        """SELECT id FROM orders WHERE status IN ('shipped', 'delivered', 'returned')
        AND id NOT IN (SELECT order_id FROM shipments)""",
        [5615],
    ),
    "data-coupon-used-twice": (
        """SELECT customer_id FROM orders WHERE coupon_code IS NOT NULL AND status <> 'cancelled'
        GROUP BY customer_id, coupon_code HAVING COUNT(*) > 1""",
        [83],
    ),
    "data-negative-stock": ("SELECT name FROM products WHERE stock < 0", ["Moon globe"]),
    "data-rating-above-maximum": ("SELECT id FROM reviews WHERE rating NOT BETWEEN 1 AND 5", [120]),
}


@pytest.fixture
async def shop_id(database, user):
    async with database.begin_session() as session:
        return await get_or_create_shop_id(session, user.id)


@pytest.fixture
def set_state(database, shop_id):
    async def set_defect(defect_id, state):
        async with database.begin_session() as session:
            await set_defect_state(session, shop_id, defect_id, state)

    return set_defect


@pytest.fixture
def get_activity(database, shop_id):
    async def get():
        async with database.begin_session() as session:
            return await get_defect_activity(session, shop_id, SCENARIO_ID)

    return get


async def run_check(client, defect_id):
    return [key for [key] in await get_last_rows(client, CHECKS[defect_id][0], SCENARIO_ID)]


def list_triggered_ids(activity):
    return [key for key, item in activity.items() if item.first_triggered_at]


def test_every_defect_has_check():
    assert list(CHECKS) == [defect.id for defect in SCENARIO_DEFECTS[SCENARIO_ID]]


@pytest.mark.parametrize("defect_id", CHECKS)
async def test_check_returns_and_triggers_only_its_defect(client, get_activity, defect_id):
    assert await run_check(client, defect_id) == CHECKS[defect_id][1]
    assert list_triggered_ids(await get_activity()) == [defect_id]


@pytest.mark.parametrize("defect_id", CHECKS)
async def test_fixed_defect_passes_and_is_recorded(client, set_state, get_activity, defect_id):
    await set_state(defect_id, DefectState.FIXED)

    assert await run_check(client, defect_id) == []
    assert (await get_activity())[defect_id].passed_after_fix_at is not None


@pytest.mark.parametrize("defect_id", ["data-order-paid-twice", "data-return-not-refunded"])
async def test_incomplete_fix_leaves_second_row(client, set_state, get_activity, defect_id):
    await set_state(defect_id, DefectState.PARTLY_FIXED)

    assert await run_check(client, defect_id) == CHECKS[defect_id][1][1:]
    assert (await get_activity())[defect_id].failed_after_fix_at is not None


async def test_unrelated_query_is_no_retest(client, set_state, get_activity):
    await set_state("data-negative-stock", DefectState.FIXED)

    await run_check(client, "data-rating-above-maximum")

    assert (await get_activity())["data-negative-stock"].passed_after_fix_at is None


async def test_fix_leaves_other_account_unchanged(other_client, set_state):
    await set_state("data-negative-stock", DefectState.FIXED)

    assert await run_check(other_client, "data-negative-stock") == ["Moon globe"]


@pytest.mark.parametrize(
    "script",
    [
        "SELECT 5608, 127",
        "SELECT COUNT(*) FROM payments",
        "SELECT id, price_cents FROM products WHERE id = 127",
        "UPDATE products SET price_cents = 1; SELECT id FROM products WHERE stock < 0",
    ],
)
async def test_script_without_faulty_rows_triggers_nothing(client, get_activity, script):
    await run_sql(client, script, SCENARIO_ID)

    assert list_triggered_ids(await get_activity()) == []


@pytest.mark.parametrize("scenario_id", ["order-states", "unknown"])
async def test_other_scenario_is_refused(client, scenario_id):
    body = {"script": "SELECT 1", "scenarioId": scenario_id}

    assert (await client.post("/v1/sql/runs", json=body)).status_code == 404
