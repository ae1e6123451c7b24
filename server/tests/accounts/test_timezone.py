from tests.support.sync import pull_data, pull_page


async def put_timezone(client, timezone):
    return await client.put("/v1/accounts/current/timezone", json={"timezone": timezone})


async def test_new_timezone_rewrites_the_account_record(client):
    cursor = (await pull_page(client))["cursor"]

    await put_timezone(client, "Asia/Tokyo")

    assert (await pull_data(client, "account", cursor))["current"]["timezone"] == "Asia/Tokyo"


async def test_unchanged_timezone_writes_no_record(client):
    cursor = (await pull_page(client))["cursor"]

    await put_timezone(client, "UTC")

    assert (await pull_page(client, cursor))["records"] == []


async def test_other_account_keeps_its_timezone(client, other_client):
    await put_timezone(client, "Asia/Tokyo")

    assert (await pull_data(other_client, "account"))["current"]["timezone"] == "UTC"
