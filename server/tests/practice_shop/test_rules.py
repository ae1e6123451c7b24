"""The rules of a shop without defects. test_defects.py covers the cases that defects break."""

import pytest

from practice_shop.domain.entities import OrderStatus
from practice_shop.domain.order_policy import OrderAction, OrderPolicy, TransitionError
from tests.practice_shop import probes


def is_allowed(status, action):
    try:
        OrderPolicy().get_next_status(OrderStatus(status), action)
    except TransitionError:
        return False
    return True


@pytest.mark.parametrize(
    ("quantities", "options", "expected_cents"),
    [
        ({116: 1}, {}, 500),
        ({106: 3}, {}, 0),
        ({126: 1}, {"coupon": "NIGHT10"}, 500),
        ({129: 1}, {"is_member": True}, 0),
        ({129: 1}, {"method": "express"}, 1200),
    ],
)
async def test_delivery_fee(shop, quantities, options, expected_cents):
    assert await probes.get_delivery_fee(shop, quantities, options) == expected_cents


@pytest.mark.parametrize(
    ("code", "quantities", "expected_status"),
    [
        ("NIGHT10", {102: 1}, 422),
        (" night10 ", {106: 2}, 200),
        ("", {106: 2}, 422),
        ("NIGHT10", {}, 422),
    ],
)
async def test_coupon_acceptance(shop, code, quantities, expected_status):
    assert await probes.get_coupon_status(shop, code, quantities) == expected_status


async def test_cancelled_order_releases_its_coupon(shop):
    await shop.create_order("cancel", quantities={106: 2}, coupon="NIGHT10")

    assert await probes.get_coupon_status(shop, "NIGHT10", {106: 2}) == 200


async def test_checkout_refuses_coupon_that_expired_in_basket(shop):
    await shop.fill_basket({125: 1}, coupon="STARS20")
    await shop.send_request("POST", "/clock/advance", days=92)

    assert (await shop.place_order()).json()["code"] == "coupon_expired"


@pytest.mark.parametrize(
    ("product_id", "quantity", "expected_status"),
    [
        (104, 0, 422),
        (104, -1, 422),
        (104, 1.5, 422),
        (104, "two", 422),
        (104, 10**30, 422),
        (107, 4, 409),
        (108, 1, 409),
        (999, 1, 404),
    ],
)
async def test_invalid_item_is_refused(shop, product_id, quantity, expected_status):
    assert await probes.get_add_status(shop, product_id, quantity) == expected_status


async def test_quantity_limit_applies_to_sum_of_additions(shop):
    await shop.add_item(104, 6)

    assert await probes.get_add_status(shop, 104, 5) == 422


async def test_order_reserves_stock(shop):
    await shop.create_order(quantities={115: 1})

    assert await probes.get_product_field(shop, 115, "availability") == "sold_out"


async def test_empty_basket_cannot_be_ordered(shop):
    assert (await shop.place_order()).json()["code"] == "basket_empty"


async def test_declined_payment_leaves_order_unpaid(shop):
    order_id = await shop.create_order()

    await shop.pay_order(order_id, "0002")

    assert (await shop.get_json(f"/orders/{order_id}"))["status"] == "placed"


@pytest.mark.parametrize(
    ("status", "expected_actions"),
    [
        ("placed", {"pay", "cancel"}),
        ("paid", {"pack", "cancel"}),
        ("packed", {"ship", "cancel"}),
        ("shipped", {"deliver"}),
        ("delivered", {"return"}),
        ("cancelled", set()),
        ("returned", set()),
    ],
)
def test_status_allows_only_its_actions(status, expected_actions):
    assert {action for action in OrderAction if is_allowed(status, action)} == expected_actions


async def test_return_is_refused_on_day_31(shop):
    assert await probes.get_return_status(shop, 5768) == 409


async def test_other_customers_order_is_forbidden(shop):
    assert (await shop.send_request("GET", "/orders/5001")).status_code == 403


@pytest.mark.parametrize(("length", "expected_status"), [(8, 204), (64, 204), (5000, 422)])
async def test_password_length(shop, length, expected_status):
    assert await probes.get_password_status(shop, "x" * length) == expected_status


@pytest.mark.parametrize(
    ("name", "expected_status"),
    [("Zoë Müller", 200), ("प्रिया", 200), ("R2D2", 422), (" - ", 422), ("A\x00", 422)],
)
async def test_name_validation(shop, name, expected_status):
    assert await probes.get_profile_status(shop, "name", name) == expected_status


async def test_search_accepts_keyboard_apostrophe(shop):
    assert await probes.get_first_product_id(shop, {"search": "beginner\u2019s"}) == 125


async def test_pages_list_each_product_once(shop):
    pages = [await shop.get_json("/products", page=page) for page in range(1, 6)]

    assert [item["id"] for page in pages for item in page["products"]] == list(range(101, 141))


async def test_deleted_review_can_be_written_again(shop):
    review = (await shop.post_review("Very bright")).json()

    await shop.send_request("DELETE", f"/reviews/{review['id']}")

    assert await probes.get_review_status(shop, "Still bright") == 201


async def test_other_customers_review_cannot_be_deleted(shop):
    assert (await shop.send_request("DELETE", "/reviews/1")).status_code == 404


@pytest.mark.parametrize("day_count", [0, -1, 3651, 10**30])
async def test_clock_refuses_out_of_range_step(shop, day_count):
    assert (await shop.send_request("POST", "/clock/advance", days=day_count)).status_code == 422
