"""Purchases in the fake store and requests to the billing endpoint."""

from tests.support.sync import pull_data


def purchase_product(fake_store, product_id):
    """Return the receipt."""
    account = fake_store.accounts["test"]
    fake_store.purchase_product(account, product_id)
    return account.receipt


def apply_store_event(fake_store, event):
    """Return the receipt that the event issues."""
    account = fake_store.accounts["test"]
    fake_store.apply_event(account, event)
    return account.receipt


async def submit_receipt(client, receipt):
    return await client.post("/v1/receipts", json={"receipt": receipt})


async def pull_account(client):
    return (await pull_data(client, "account"))["current"]
