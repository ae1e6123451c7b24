import hashlib
from collections import Counter
from dataclasses import fields

import pytest
from pydantic import TypeAdapter

from practice_shop.dataset.orders import SNAPSHOT_TIME
from practice_shop.dataset.tables import Dataset, load_dataset

DATASET = load_dataset()
PRODUCTS = {product.id: product for product in DATASET.products}
CUSTOMERS = {customer.id: customer for customer in DATASET.customers}


def test_rows_quoted_by_lessons_are_unchanged():
    digest = hashlib.sha256(TypeAdapter(Dataset).dump_json(DATASET)).hexdigest()

    assert digest[:16] == "e3f06e7a3e1475a3"


def test_tables_have_documented_sizes():
    row_counts = {table.name: len(getattr(DATASET, table.name)) for table in fields(Dataset)}

    assert row_counts == {
        "customers": 200,
        "categories": 6,
        "products": 40,
        "orders": 1000,
        "order_items": 2000,
        "payments": 1015,
        "shipments": 914,
        "coupons": 3,
        "reviews": 250,
    }


@pytest.mark.parametrize(
    ("quantities", "expected_cents"),
    [
        ({102: 1}, 4999),
        ({106: 2}, 5000),
        ({116: 1}, 7499),
        ({106: 3}, 7500),
        ({126: 1}, 8499),
        ({122: 1, 133: 1}, 8500),
    ],
)
def test_boundary_subtotal_is_reachable(quantities, expected_cents):
    subtotal_cents = sum(
        PRODUCTS[product_id].price_cents * quantity
        for product_id, quantity in quantities.items()
        if quantity <= PRODUCTS[product_id].stock
    )

    assert subtotal_cents == expected_cents


def test_subtotals_equal_sum_of_items():
    item_totals = Counter()
    for item in DATASET.order_items:
        item_totals[item.order_id] += item.quantity * item.unit_price_cents

    assert item_totals == {order.id: order.subtotal_cents for order in DATASET.orders}


def test_no_customer_uses_coupon_twice():
    uses = Counter(
        (order.customer_id, order.coupon_code) for order in DATASET.orders if order.coupon_code
    )

    assert max(uses.values()) == 1


def test_exactly_paid_orders_have_one_captured_payment():
    captured = [
        (payment.order_id, payment.amount_cents)
        for payment in DATASET.payments
        if payment.status == "captured"
    ]

    assert captured == [
        (order.id, order.total_cents)
        for order in DATASET.orders
        if order.status in ("paid", "packed", "shipped", "delivered")
    ]


def test_orders_follow_customer_registration():
    assert all(
        order.created_at > CUSTOMERS[order.customer_id].created_at for order in DATASET.orders
    )


def test_no_shipment_is_later_than_snapshot():
    times = [shipment.delivered_at or shipment.shipped_at for shipment in DATASET.shipments]

    assert max(times) < SNAPSHOT_TIME


def test_emails_are_unique():
    assert len({customer.email for customer in DATASET.customers}) == 200
