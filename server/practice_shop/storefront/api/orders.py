"""Checkout, payment and order actions."""

from datetime import datetime

from fastapi import APIRouter

from glowbug.core.schemas import Schema
from practice_shop.domain.entities import DeliveryMethod, OrderItem, OrderStatus, PaymentStatus
from practice_shop.domain.order_policy import PaymentCard
from practice_shop.domain.orders import ActionWithoutPayment
from practice_shop.domain.shop import Shop
from practice_shop.domain.state import Address, OrderDetails
from practice_shop.storefront.api.catalog import ImageView, build_image_view
from practice_shop.storefront.api.dependencies import CurrentShop, InputText

router = APIRouter(prefix="/orders")


class AddressBody(Schema):
    name: InputText
    street: InputText
    apartment: InputText = ""
    city: InputText
    zip_code: InputText


class OrderItemView(Schema):
    product_id: int
    name: str
    quantity: int
    unit_price_cents: int
    image: ImageView


class PaymentView(Schema):
    id: int
    amount_cents: int
    status: PaymentStatus
    card_last4: str


class ShipmentView(Schema):
    carrier: str
    tracking_number: str
    shipped_at: datetime
    delivered_at: datetime | None


class OrderView(Schema):
    id: int
    status: OrderStatus
    created_at: datetime
    subtotal_cents: int
    discount_cents: int
    delivery_cents: int
    total_cents: int
    coupon_code: str | None
    delivery_method: DeliveryMethod
    address: AddressBody
    items: list[OrderItemView]
    payments: list[PaymentView]
    shipment: ShipmentView | None


class PaymentInput(Schema):
    card: PaymentCard


class ActionInput(Schema):
    action: ActionWithoutPayment


def build_item_view(shop: Shop, item: OrderItem) -> OrderItemView:
    product = shop.catalog.get_product(item.product_id)
    return OrderItemView(**vars(item), name=product.name, image=build_image_view(shop, product))


def build_order_view(shop: Shop, details: OrderDetails) -> OrderView:
    return OrderView(
        **vars(details.order),
        address=AddressBody(**vars(details.address)),
        items=[build_item_view(shop, item) for item in details.items],
        payments=[PaymentView(**vars(payment)) for payment in details.payments],
        shipment=ShipmentView(**vars(details.shipment)) if details.shipment else None,
    )


@router.get("")
async def list_orders(shop: CurrentShop) -> list[OrderView]:
    return [build_order_view(shop, details) for details in shop.orders.list_orders()]


@router.post("", status_code=201)
async def place_order(shop: CurrentShop, body: AddressBody) -> OrderView:
    return build_order_view(shop, shop.orders.place_order(Address(**dict(body))))


@router.get("/{order_id}")
async def get_order(shop: CurrentShop, order_id: int) -> OrderView:
    return build_order_view(shop, shop.orders.get_order(order_id))


@router.post("/{order_id}/payments", status_code=201)
async def pay_order(shop: CurrentShop, order_id: int, body: PaymentInput) -> OrderView:
    return build_order_view(shop, shop.orders.pay_order(order_id, body.card))


@router.post("/{order_id}/actions")
async def apply_action(shop: CurrentShop, order_id: int, body: ActionInput) -> OrderView:
    return build_order_view(shop, shop.orders.apply_action(order_id, body.action))
