from datetime import UTC, datetime, timedelta

import time_machine

from glowbug.maintenance import update_expired_plans
from tests.support.billing import apply_store_event, pull_account, purchase_product, submit_receipt


async def test_grant_reaches_the_account_record(client, run_cli):
    result = await run_cli("plans", "grant", "ada@example.com", "pro")

    assert result.output == "ada@example.com: plan=pro, source=grant, expires=never\n"
    assert (await pull_account(client))["plan"] == "pro"


async def test_days_option_sets_the_expiry(user, run_cli):
    with time_machine.travel(datetime(2026, 3, 1, tzinfo=UTC), tick=False):
        result = await run_cli("plans", "grant", "ada@example.com", "plus", "--days", "30")

    assert "expires=2026-03-31 00:00 UTC" in result.output


async def test_email_is_matched_in_any_case(user, run_cli):
    assert (await run_cli("plans", "grant", " Ada@Example.com", "plus")).exit_code == 0


async def test_unknown_email_is_named_in_the_error(database, run_cli):
    result = await run_cli("plans", "grant", "nobody@example.com", "plus")

    assert result.exit_code == 2
    assert "no account has the email 'nobody@example.com'" in result.output


async def test_new_grant_replaces_the_previous_one(client, run_cli):
    await run_cli("plans", "grant", "ada@example.com", "pro")

    await run_cli("plans", "grant", "ada@example.com", "plus")

    assert (await pull_account(client))["plan"] == "plus"


async def test_lower_subscription_does_not_lower_a_grant(client, run_cli, fake_store):
    await run_cli("plans", "grant", "ada@example.com", "pro")

    await submit_receipt(client, purchase_product(fake_store, "plus-monthly"))

    assert (await pull_account(client))["plan"] == "pro"


async def test_removing_a_grant_keeps_the_subscription(client, run_cli, fake_store):
    await submit_receipt(client, purchase_product(fake_store, "plus-monthly"))
    await run_cli("plans", "grant", "ada@example.com", "pro")

    await run_cli("plans", "grant", "ada@example.com", "free")

    assert (await pull_account(client))["plan"] == "plus"


async def test_refund_keeps_the_grant(client, run_cli, fake_store):
    await run_cli("plans", "grant", "ada@example.com", "plus")
    await submit_receipt(client, purchase_product(fake_store, "pro-monthly"))

    await submit_receipt(client, apply_store_event(fake_store, "refund"))

    assert (await pull_account(client))["plan"] == "plus"


async def test_expired_grant_gives_way_to_the_subscription(client, run_cli, fake_store, settings):
    await submit_receipt(client, purchase_product(fake_store, "plus-monthly"))
    await run_cli("plans", "grant", "ada@example.com", "pro", "--days", "1")

    with time_machine.travel(datetime.now(UTC) + timedelta(days=2)):
        await update_expired_plans(settings)

    assert (await pull_account(client))["plan"] == "plus"
