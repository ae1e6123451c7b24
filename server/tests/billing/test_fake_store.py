import pytest
from httpx import ASGITransport, AsyncClient

from dev.fake_store_app import create_fake_store_app


@pytest.fixture
async def store_client(fake_store):
    transport = ASGITransport(create_fake_store_app(fake_store))
    async with AsyncClient(transport=transport, base_url="http://testserver/default") as client:
        yield client


async def get_product_values(store_client, field_name):
    return [product[field_name] for product in (await store_client.get("/products")).json()]


@pytest.mark.parametrize(
    ("storefront", "expected"), [("US", "$9.99"), ("DE", "10,99\u00a0€"), ("JP", "¥1,500")]
)
async def test_price_follows_the_storefront(store_client, storefront, expected):
    await store_client.put("/script", json={"storefront": storefront})

    assert (await get_product_values(store_client, "localizedPrice"))[0] == expected


async def test_only_yearly_products_have_a_trial(store_client):
    assert await get_product_values(store_client, "trialDays") == [None, 7, None, 7]


async def test_former_subscriber_gets_no_trial(store_client):
    await store_client.post("/purchases/plus-yearly")
    await store_client.post("/events/lapse")

    assert await get_product_values(store_client, "trialDays") == [None, None, None, None]


async def test_approval_completes_a_pending_purchase(store_client):
    await store_client.put("/script", json={"outcome": "pending"})
    await store_client.post("/purchases/pro-monthly")

    assert (await store_client.post("/events/approve")).json()["productId"] == "pro-monthly"


async def test_event_without_a_subscription_is_refused(store_client):
    assert (await store_client.post("/events/renew")).status_code == 409
