import asyncio

import pytest
from sqlalchemy import delete

from glowbug.accounts.models import User
from practice_shop import service
from practice_shop.defects.definition import DefectState
from practice_shop.domain.errors import ShopError
from practice_shop.domain.shop import Shop, create_initial_state
from practice_shop.domain.state import Address
from practice_shop.storage import begin_shop_transaction, lock_shop_row
from practice_shop.tokens import InvalidShopTokenError
from tests.practice_shop import probes


@pytest.fixture
def call_service(database):
    async def call(function, *arguments):
        async with database.begin_session() as session:
            return await function(session, *arguments)

    return call


async def get_item_count(shop):
    return (await shop.get_json("/basket/count"))["itemCount"]


async def test_learners_do_not_share_orders(create_shop):
    first_shop, second_shop = await create_shop(), await create_shop()

    order_id = await first_shop.create_order()

    assert (await second_shop.send_request("GET", f"/orders/{order_id}")).status_code == 404


async def test_fix_applies_to_one_learner(create_shop, call_service):
    first_shop, second_shop = await create_shop("shop-limits"), await create_shop("shop-limits")

    await call_service(
        service.set_defect_state, first_shop.shop_id, "last-unit-refused", DefectState.FIXED
    )

    assert await probes.get_add_status(second_shop, 115, 1) == 409


async def test_concurrent_additions_are_all_kept(shop):
    await asyncio.gather(*(shop.add_item(104) for _ in range(10)))

    assert await get_item_count(shop) == 10


async def test_concurrent_payments_charge_once(shop):
    order_id = await shop.create_order()

    responses = await asyncio.gather(*(shop.pay_order(order_id) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_queued_requests_leave_connections_for_another_shop(create_shop, database, settings):
    locked_shop, other_shop = await create_shop(), await create_shop()
    async with database.begin_session() as session:
        await lock_shop_row(session, locked_shop.shop_id)
        request_count = 2 * settings.database_pool_size
        queued = asyncio.gather(*(get_item_count(locked_shop) for _ in range(request_count)))

        item_counts = [await get_item_count(other_shop) for _ in range(3)]
    await queued

    assert item_counts == [0, 0, 0]


async def test_refusal_discards_earlier_changes(shop, database):
    async def add_valid_then_invalid_item():
        async with begin_shop_transaction(database, shop.shop_id) as domain_shop:
            domain_shop.basket.add_product(104, 1)
            domain_shop.basket.add_product(108, 1)

    with pytest.raises(ShopError, match="sold out"):
        await add_valid_then_invalid_item()

    assert await get_item_count(shop) == 0


async def test_reopening_keeps_link_and_data(shop, call_service, settings):
    await shop.add_item(104)

    path = await call_service(service.open_shop, settings, shop.shop_id, None)

    assert (path, await get_item_count(shop)) == (shop.path, 1)


async def test_changing_scenario_resets_data(shop, call_service, settings):
    await shop.add_item(104)

    await call_service(service.open_shop, settings, shop.shop_id, "shop-limits")

    assert await get_item_count(shop) == 0


async def test_reset_restores_initial_orders(shop, call_service):
    await shop.create_order()

    await call_service(service.reset_shop, shop.shop_id)

    assert await probes.get_order_ids(shop) == [5908, 5773, 5768]


async def test_storefront_reset_restores_stock(shop):
    await shop.create_order()

    await shop.send_request("POST", "/reset")

    assert await probes.get_product_field(shop, 104, "stock") == 25


async def test_reset_keeps_observations(create_shop, call_service):
    shop = await create_shop("shop-limits")
    await shop.add_item(104, 11)

    await call_service(service.reset_shop, shop.shop_id)

    activity = await call_service(service.get_defect_activity, shop.shop_id, "shop-limits")
    assert activity["quantity-eleven-accepted"].first_triggered_at is not None


async def test_inputs_away_from_boundaries_trigger_nothing(create_shop, call_service):
    shop = await create_shop("shop-limits")

    await shop.create_order("pay", quantities={104: 5}, coupon="NIGHT10")

    activity = await call_service(service.get_defect_activity, shop.shop_id, "shop-limits")
    assert {entry.first_triggered_at for entry in activity.values()} == {None}


async def test_concurrent_first_calls_create_one_shop(user, call_service):
    calls = [call_service(service.get_or_create_shop_id, user.id) for _ in range(3)]

    assert len(set(await asyncio.gather(*calls))) == 1


async def test_shop_is_deleted_with_its_account(user, call_service, database):
    shop_id = await call_service(service.get_or_create_shop_id, user.id)

    async with database.begin_session() as session:
        await session.execute(delete(User).where(User.id == user.id))

    with pytest.raises(InvalidShopTokenError):
        async with begin_shop_transaction(database, shop_id):
            pass


async def test_partial_fix_needs_defect_that_has_one(shop, call_service):
    with pytest.raises(ValueError, match="has no incomplete fix"):
        await call_service(
            service.set_defect_state, shop.shop_id, "last-unit-refused", DefectState.PARTLY_FIXED
        )


def test_order_count_is_bounded():
    shop = Shop(create_initial_state())
    address = Address("Robin Ellis", "1 Mill Lane", "", "Denver", "80205")
    for _ in range(47):
        shop.basket.add_product(129, 1)
        shop.orders.place_order(address)
    shop.basket.add_product(129, 1)

    with pytest.raises(ShopError, match="up to 50 orders"):
        shop.orders.place_order(address)
