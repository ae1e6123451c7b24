"""A client for one learner's storefront API."""

from dataclasses import dataclass
from uuid import UUID

from httpx import AsyncClient

ADDRESS = {"name": "Robin Ellis", "street": "1 Mill Lane", "city": "Denver", "zipCode": "80205"}
PROFILE = {"name": "Robin Ellis", "email": "robin@mail.example", "phone": ""}


@dataclass
class ShopClient:
    shop_id: UUID
    path: str
    http: AsyncClient

    async def send_request(self, method, path, /, **body):
        return await self.http.request(method, f"/shop/api{path}", json=body or None)

    async def get_json(self, path, **params):
        response = await self.http.get(f"/shop/api{path}", params=params)
        return response.raise_for_status().json()

    async def add_item(self, product_id, quantity=1):
        return await self.send_request(
            "POST", "/basket/items", productId=product_id, quantity=quantity
        )

    async def apply_coupon(self, code):
        return await self.send_request("POST", "/basket/coupon", code=code)

    async def fill_basket(self, quantities, *, coupon=None, method="standard", is_member=False):
        responses = [await self.add_item(*item) for item in quantities.items()]
        if coupon:
            responses.append(await self.apply_coupon(coupon))
        if is_member:
            responses.append(await self.send_request("PUT", "/account/membership", isMember=True))
        responses.append(await self.send_request("PUT", "/basket/delivery", method=method))
        return [response.raise_for_status().json() for response in responses][-1]

    async def place_order(self, **address):
        return await self.send_request("POST", "/orders", **ADDRESS | address)

    async def create_order(self, *actions, quantities=None, **basket_options):
        """Place an order, apply `actions` to it and return its ID."""
        await self.fill_basket(quantities or {104: 1}, **basket_options)
        order_id = (await self.place_order()).raise_for_status().json()["id"]
        for action in actions:
            (await self.apply_action(order_id, action)).raise_for_status()
        return order_id

    async def pay_order(self, order_id, card="4242"):
        return await self.send_request("POST", f"/orders/{order_id}/payments", card=card)

    async def apply_action(self, order_id, action):
        if action == "pay":
            return await self.pay_order(order_id)
        return await self.send_request("POST", f"/orders/{order_id}/actions", action=action)

    async def save_profile(self, **fields):
        return await self.send_request("PUT", "/account", **PROFILE | fields)

    async def post_review(self, comment, *, rating=5, product_id=104):
        return await self.send_request(
            "POST", f"/products/{product_id}/reviews", rating=rating, comment=comment
        )
