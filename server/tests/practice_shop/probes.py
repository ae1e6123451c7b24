"""Each probe acts on a shop through its API and returns one value that a learner can see."""


async def get_page_setting(shop, page, name):
    settings = await shop.get_json(f"/pages/{page}")
    return (settings["text"] | settings["style"])[name]


async def get_product_field(shop, product_id, name):
    return (await shop.get_json(f"/products/{product_id}"))[name]


async def get_image_field(shop, product_id, name):
    return (await get_product_field(shop, product_id, "image"))[name]


async def get_image_status(shop, product_id):
    url = await get_image_field(shop, product_id, "url")
    return (await shop.http.get(f"/shop/{url}")).status_code


async def get_search_field(shop, name, params):
    return (await shop.get_json("/products", **params))[name]


async def get_first_product_id(shop, params):
    return (await get_search_field(shop, "products", params))[0]["id"]


async def get_basket_field(shop, name, quantities, options=None):
    return (await shop.fill_basket(quantities, **options or {}))[name]


async def get_delivery_fee(shop, quantities, options=None):
    return await get_basket_field(shop, "deliveryCents", quantities, options)


async def get_add_status(shop, product_id, quantity):
    return (await shop.add_item(product_id, quantity)).status_code


async def get_count_after_adding_twice(shop):
    await shop.add_item(104, 2)
    return (await shop.add_item(104, 3)).json()["itemCount"]


async def get_lines_after_removal(shop, product_id):
    await shop.fill_basket({101: 1, 102: 1, 103: 1})
    response = await shop.send_request("DELETE", f"/basket/items/{product_id}")
    return [line["productId"] for line in response.json()["lines"]]


async def get_coupon_status(shop, code, quantities):
    await shop.fill_basket(quantities)
    return (await shop.apply_coupon(code)).status_code


async def get_coupon_reuse_status(shop):
    await shop.create_order(quantities={106: 2}, coupon="NIGHT10")
    return await get_coupon_status(shop, "NIGHT10", {106: 2})


async def get_discount_after_reducing_basket(shop):
    await shop.fill_basket({106: 2}, coupon="NIGHT10")
    response = await shop.send_request("PATCH", "/basket/items/106", quantity=1)
    return response.json()["discountCents"]


async def get_profile_status(shop, name, value):
    return (await shop.save_profile(**{name: value})).status_code


async def get_saved_phone(shop, phone):
    return (await shop.save_profile(phone=phone)).json()["phone"]


async def get_password_status(shop, password, confirmation=None):
    response = await shop.send_request(
        "PUT", "/account/password", password=password, confirmation=confirmation or password
    )
    return response.status_code


async def get_checkout_status(shop, name, value):
    await shop.add_item(104)
    return (await shop.place_order(**{name: value})).status_code


async def get_saved_apartment(shop, apartment):
    await shop.add_item(104)
    return (await shop.place_order(apartment=apartment)).json()["address"]["apartment"]


async def get_count_after_express_order(shop):
    await shop.create_order(method="express")
    return (await shop.get_json("/basket/count"))["itemCount"]


async def get_action_status(shop, *actions):
    """Return the status code of the last of `actions` on a new order."""
    order_id = await shop.create_order(*actions[:-1])
    return (await shop.apply_action(order_id, actions[-1])).status_code


async def get_return_status(shop, order_id):
    return (await shop.apply_action(order_id, "return")).status_code


async def get_payment_after_return(shop):
    return (await shop.apply_action(5908, "return")).json()["payments"][-1]["status"]


async def get_stock_after_cancel(shop):
    await shop.create_order("cancel")
    return await get_product_field(shop, 104, "stock")


async def get_payment_status(shop, card):
    return (await shop.pay_order(await shop.create_order(), card)).status_code


async def get_charge_with_coupon(shop):
    order_id = await shop.create_order(quantities={106: 2}, coupon="NIGHT10")
    return (await shop.pay_order(order_id)).json()["payments"][0]["amountCents"]


async def get_order_ids(shop):
    return [order["id"] for order in await shop.get_json("/orders")]


async def get_review_status(shop, *comments):
    return [await shop.post_review(comment) for comment in comments][-1].status_code


async def get_saved_comment(shop, comment):
    return (await shop.post_review(comment)).json()["comment"]
