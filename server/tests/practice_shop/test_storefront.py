from uuid import uuid4

import pytest

from practice_shop.dataset.catalog import PRODUCTS
from practice_shop.tokens import InvalidShopTokenError, create_token, verify_token


async def test_link_serves_page_that_cannot_be_framed(shop, anonymous_client):
    response = await anonymous_client.get(shop.path)

    assert "<title>Moonbasket</title>" in response.text
    assert response.headers["Content-Security-Policy"].endswith("frame-ancestors 'none'")


async def test_every_product_has_distinct_image(anonymous_client):
    responses = [
        await anonymous_client.get(f"/shop/images/products/{product.id}.svg")
        for product in PRODUCTS
    ]

    assert len({response.raise_for_status().text for response in responses}) == 40


async def test_api_needs_token(anonymous_client):
    assert (await anonymous_client.get("/shop/api/basket")).status_code == 401


async def test_account_token_does_not_open_shop(client):
    assert (await client.get("/shop/api/basket")).status_code == 401


async def test_shop_token_does_not_open_account(shop):
    assert (await shop.http.get("/v1/content/catalog")).status_code == 401


async def test_shop_id_with_another_signature_is_refused(create_shop, create_client):
    first_shop, second_shop = await create_shop(), await create_shop()
    signature = first_shop.path.rpartition(".")[2]
    client = await create_client(f"{second_shop.shop_id.hex}.{signature}")

    assert (await client.get("/shop/api/basket")).status_code == 401


def test_token_is_valid_for_one_audience():
    token = create_token(uuid4(), "secret", "storefront")

    with pytest.raises(InvalidShopTokenError):
        verify_token(token, "secret", "sandbox")


async def test_error_names_field_as_form_does(shop):
    await shop.add_item(104)

    assert (await shop.place_order(zipCode="8020")).json() == {
        "code": "invalid_zip_code",
        "message": "Enter a ZIP code of 5 digits.",
        "field": "zipCode",
    }


async def test_api_responses_are_not_cached(shop):
    assert (await shop.send_request("GET", "/basket")).headers["Cache-Control"] == "no-store"


def test_shop_is_absent_from_openapi_document(app):
    assert not [path for path in app.openapi()["paths"] if path.startswith("/shop")]
