import asyncio
from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import delete

from glowbug.accounts.models import User
from glowbug.billing.service import store_subscription
from tests.support.billing import apply_store_event, pull_account, purchase_product, submit_receipt


@pytest.fixture
def receipt(fake_store):
    return purchase_product(fake_store, "plus-yearly")


@pytest.fixture
async def subscribed_client(client, receipt):
    (await submit_receipt(client, receipt)).raise_for_status()
    return client


async def test_reply_holds_the_purchased_plan(client, receipt):
    account = (await submit_receipt(client, receipt)).json()["data"]

    assert (account["plan"], account["planSource"], account["planRenews"]) == (
        "plus",
        "trial",
        True,
    )


async def test_second_device_pulls_the_plan(subscribed_client, create_user_client, user):
    assert (await pull_account(await create_user_client(user)))["plan"] == "plus"


async def test_repeated_receipt_returns_the_same_record(client, receipt):
    first_response = await submit_receipt(client, receipt)

    second_response = await submit_receipt(client, receipt)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_concurrent_submissions_by_one_account_all_succeed(client, receipt):
    responses = await asyncio.gather(*(submit_receipt(client, receipt) for _ in range(4)))

    assert [response.status_code for response in responses] == [200, 200, 200, 200]


async def test_anonymous_caller_is_refused(anonymous_client, receipt):
    assert (await submit_receipt(anonymous_client, receipt)).status_code == 401


async def test_forged_receipt_grants_nothing(client):
    response = await submit_receipt(client, '{"tier": "pro"}')

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")
    assert (await pull_account(client))["plan"] == "free"


@pytest.mark.parametrize("length", [0, 20_001])
async def test_receipt_of_invalid_length_is_refused(client, length):
    assert (await submit_receipt(client, "x" * length)).json()["code"] == "invalid_request"


@pytest.mark.usefixtures("_use_production_services")
async def test_production_rejects_a_receipt_of_the_fake_store(client, receipt):
    assert (await submit_receipt(client, receipt)).json()["code"] == "invalid_receipt"


@pytest.mark.usefixtures("_use_production_services")
async def test_production_rejects_a_forged_receipt(client):
    assert (await submit_receipt(client, '{"tier": "pro"}')).json()["code"] == "invalid_receipt"


async def test_product_api_has_no_fake_store(anonymous_client):
    assert (await anonymous_client.get("/dev/store/default/products")).status_code == 404


async def test_other_account_cannot_use_the_receipt(subscribed_client, other_client, receipt):
    response = await submit_receipt(other_client, receipt)

    assert (response.status_code, response.json()["code"]) == (409, "receipt_in_use")
    assert (await pull_account(other_client))["plan"] == "free"


async def test_other_account_cannot_use_a_later_receipt_of_the_subscription(
    subscribed_client, other_client, fake_store
):
    response = await submit_receipt(other_client, apply_store_event(fake_store, "renew"))

    assert response.status_code == 409


async def test_one_of_several_concurrent_accounts_gets_the_receipt(
    create_user, create_user_client, receipt
):
    clients = [await create_user_client(await create_user()) for _ in range(4)]

    responses = await asyncio.gather(*(submit_receipt(client, receipt) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_deleting_the_account_frees_the_receipt(
    subscribed_client, other_client, database, user, receipt
):
    async with database.begin_session() as session:
        await session.execute(delete(User).where(User.id == user.id))

    assert (await submit_receipt(other_client, receipt)).json()["data"]["plan"] == "plus"


async def test_renewal_turns_the_trial_into_a_paid_year(client, fake_store):
    with time_machine.travel(datetime(2026, 3, 1, tzinfo=UTC), tick=False) as clock:
        await submit_receipt(client, purchase_product(fake_store, "plus-yearly"))
        clock.move_to(datetime(2026, 3, 7, tzinfo=UTC))

        response = await submit_receipt(client, apply_store_event(fake_store, "renew"))

    account = response.json()["data"]
    assert account["planSource"] == "subscription"
    assert account["planExpiresAt"] == "2027-03-08T00:00:00Z"


async def test_upgrade_raises_the_plan(subscribed_client, fake_store):
    await submit_receipt(subscribed_client, apply_store_event(fake_store, "upgrade"))

    assert (await pull_account(subscribed_client))["plan"] == "pro"


async def test_cancellation_keeps_the_plan_without_renewal(subscribed_client, fake_store):
    await submit_receipt(subscribed_client, apply_store_event(fake_store, "cancel"))

    account = await pull_account(subscribed_client)
    assert (account["plan"], account["planRenews"]) == ("plus", False)


@pytest.mark.parametrize("event", ["refund", "lapse"])
async def test_ended_subscription_returns_to_the_free_plan(subscribed_client, fake_store, event):
    await submit_receipt(subscribed_client, apply_store_event(fake_store, event))

    assert (await pull_account(subscribed_client))["plan"] == "free"


@pytest.mark.parametrize("event", ["refund", "lapse"])
async def test_old_receipt_restores_nothing(subscribed_client, fake_store, receipt, event):
    await submit_receipt(subscribed_client, apply_store_event(fake_store, event))

    response = await submit_receipt(subscribed_client, receipt)

    assert response.json()["data"]["plan"] == "free"


async def test_state_verified_before_a_refund_does_not_overwrite_it(
    client, fake_store, database, user, receipt
):
    earlier_state = await fake_store.verify_receipt(receipt)
    await submit_receipt(client, apply_store_event(fake_store, "refund"))

    async with database.begin_session() as session:
        await store_subscription(session, user.id, earlier_state)

    assert (await pull_account(client))["plan"] == "free"


async def test_receipt_of_an_ended_subscription_keeps_a_newer_one(client, fake_store, receipt):
    apply_store_event(fake_store, "lapse")
    await submit_receipt(client, purchase_product(fake_store, "pro-monthly"))

    assert (await submit_receipt(client, receipt)).json()["data"]["plan"] == "pro"
