"""A valid request for every operation of the storefront and the sandboxes that takes input.

They assume a shop with product 104 in its basket, the unpaid order 6001 and the review 251.
"""

from tests.support.shop import ADDRESS, PROFILE

ITEM = {"product_id": 104, "quantity": 1}
REVIEW = {"rating": 5, "comment": "A bright little lantern"}
PRODUCT_ID = {"product_id": 104}
ORDER_ID = {"order_id": 6001}
REVIEW_ID = {"review_id": 251}
SEARCH = {"search": "lantern", "sort": "name", "page": 1}

STOREFRONT_REQUESTS = {
    "PUT /api/account": {"body": PROFILE},
    "PUT /api/account/membership": {"body": {"isMember": True}},
    "PUT /api/account/password": {"body": {"password": "Lantern42", "confirmation": "Lantern42"}},
    "POST /api/basket/items": {"body": {"productId": 104, "quantity": 1}},
    "PATCH /api/basket/items/{product_id}": PRODUCT_ID | {"body": {"quantity": 2}},
    "DELETE /api/basket/items/{product_id}": PRODUCT_ID,
    "POST /api/basket/coupon": {"body": {"code": "NIGHT10"}},
    "PUT /api/basket/delivery": {"body": {"method": "express"}},
    "GET /api/products": SEARCH | {"category": 1, "inStock": True},
    "GET /api/products/{product_id}": PRODUCT_ID,
    "GET /api/products/{product_id}/reviews": PRODUCT_ID,
    "POST /api/products/{product_id}/reviews": {"product_id": 105, "body": REVIEW},
    "DELETE /api/reviews/{review_id}": REVIEW_ID,
    "POST /api/orders": {"body": ADDRESS | {"apartment": "2"}},
    "GET /api/orders/{order_id}": ORDER_ID,
    "POST /api/orders/{order_id}/payments": ORDER_ID | {"body": {"card": "4242"}},
    "POST /api/orders/{order_id}/actions": ORDER_ID | {"body": {"action": "cancel"}},
    "GET /api/pages/{page}": {"page": "basket"},
    "POST /api/clock/advance": {"body": {"days": 1}},
}
REST_REQUESTS = {
    "GET /v1/products": SEARCH | {"category_id": 1, "in_stock": True, "page_size": 5},
    "GET /v1/products/{product_id}": PRODUCT_ID,
    "GET /v2/products/{product_id}": PRODUCT_ID,
    "PATCH /v1/basket": {"body": {"delivery_method": "express"}},
    "POST /v1/basket/items": {"body": ITEM},
    "GET /v1/basket/items/{product_id}": PRODUCT_ID,
    "PATCH /v1/basket/items/{product_id}": PRODUCT_ID | {"body": {"quantity": 2}},
    "DELETE /v1/basket/items/{product_id}": PRODUCT_ID,
    "PUT /v1/basket/coupon": {"body": {"code": "NIGHT10"}},
    "GET /v1/orders": {"status": "placed"},
    "POST /v1/orders": {"body": {"items": [ITEM]}},
    "GET /v1/orders/{order_id}": ORDER_ID,
    "POST /v1/orders/{order_id}/payments": ORDER_ID | {"body": {"card": "4242"}},
    "POST /v1/orders/{order_id}/actions": ORDER_ID | {"body": {"action": "cancel"}},
    "GET /v1/products/{product_id}/reviews": PRODUCT_ID,
    "POST /v1/products/{product_id}/reviews": {"product_id": 105, "body": REVIEW},
    "GET /v1/reviews/{review_id}": REVIEW_ID,
    "PUT /v1/reviews/{review_id}": REVIEW_ID | {"body": REVIEW},
    "PATCH /v1/reviews/{review_id}": REVIEW_ID | {"body": REVIEW},
    "DELETE /v1/reviews/{review_id}": REVIEW_ID,
    "GET /v1/customers/{customer_id}": {"customer_id": 1},
}
# By selection. `$name` is replaced by the value's JSON, which is also a GraphQL literal.
GRAPHQL_REQUESTS = {
    "{ product(id: $id) { reviews(first: $first) { id } } }": {"id": "104", "first": 1},
    "{ categories { products(first: $first) { id } } }": {"first": 1},
    "{ products(first: $first, search: $search, categoryId: $id) { totalCount } }": {
        "first": 1,
        "search": "lantern",
        "id": "1",
    },
    "{ products(after: $cursor) { totalCount } }": {"cursor": "MTA0"},
    "{ order(id: $id) { id } }": {"id": "6001"},
    "mutation { addToBasket(productId: $product_id, quantity: $quantity) { totalCents } }": ITEM,
    "mutation { setQuantity(productId: $product_id, quantity: $quantity) { totalCents } }": ITEM,
    "mutation { removeFromBasket(productId: $id) { totalCents } }": {"id": "104"},
    "mutation { applyCoupon(code: $code) { totalCents } }": {"code": "NIGHT10"},
    "mutation { placeOrder(items: [{productId: $product_id, quantity: $quantity}]) { id } }": ITEM,
    "mutation { payOrder(id: $id, card: $card) { id } }": {"id": "6001", "card": "4242"},
    "mutation { cancelOrder(id: $id) { id } }": {"id": "6001"},
    "mutation { addReview(input: {productId: $id, rating: $rating, comment: $comment}) { id } }": (
        REVIEW | {"id": "105"}
    ),
}
GRPC_REQUESTS = {
    "GetProduct": {"id": 104},
    "ListProducts": {"search": "lantern", "category_id": 1, "in_stock_only": True},
    "UpdateProfile": {"name": "Robin Ellis", "phone": "6195550173", "is_member": True},
    "QuoteDelivery": {"method": 1, "subtotal_cents": 100},
    "FillBasket": ITEM,
    "CheckStock": ITEM,
    "PlaceOrder": {
        "items": [ITEM | {"quantity": 3}],
        "delivery_method": 1,
        "coupon_code": "NIGHT10",
    },
    "GetOrder": {"id": 6001},
    "PayOrder": {"id": 6001, "card": "4242"},
    "CancelOrder": {"id": 6001},
}
WEBSOCKET_REQUESTS = {
    "ping": {"id": "1"},
    "subscribe": {"channel": "stock", "product_id": 104, "after": 0},
    "get_order": ORDER_ID,
    "place_order": {"items": [ITEM]},
    "update_order": ORDER_ID | {"action": "cancel"},
}
SOAP_REQUESTS = {
    "GetProduct": {"Id": 104},
    "SearchProducts": {"Text": "lantern", "CategoryId": 1},
    "PlaceOrder": {
        "Item": {"ProductId": 104, "Quantity": 3},
        "Delivery": "express",
        "Coupon": "NIGHT10",
        "Reference": "AB-1234",
    },
    "GetOrder": {"Id": 6001},
    "PayOrder": {"Id": 6001, "Card": "4242"},
    "CancelOrder": {"Id": 6001},
}
