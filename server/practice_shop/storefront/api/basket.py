"""The basket, its coupon and its delivery method."""

from fastapi import APIRouter

from glowbug.core.schemas import Schema
from practice_shop.domain.entities import DeliveryMethod
from practice_shop.domain.shop import Shop
from practice_shop.storefront.api.catalog import ImageView, build_image_view
from practice_shop.storefront.api.dependencies import CurrentShop, InputText

router = APIRouter(prefix="/basket")


class BasketLineView(Schema):
    product_id: int
    name: str
    quantity: int
    unit_price_cents: int
    total_cents: int
    image: ImageView


class CouponView(Schema):
    code: str
    min_subtotal_cents: int


class BasketView(Schema):
    subtotal_cents: int
    discount_cents: int
    delivery_cents: int
    total_cents: int
    coupon: CouponView | None
    delivery_method: DeliveryMethod
    is_member: bool
    item_count: int
    lines: list[BasketLineView]


class ItemCountView(Schema):
    item_count: int


class QuantityInput(Schema):
    quantity: int


class ItemInput(QuantityInput):
    product_id: int


class CouponInput(Schema):
    code: InputText


class DeliveryInput(Schema):
    method: DeliveryMethod


def build_basket_view(shop: Shop) -> BasketView:
    basket = shop.basket.get_basket()
    return BasketView(
        subtotal_cents=basket.subtotal_cents,
        discount_cents=basket.discount_cents,
        delivery_cents=basket.delivery_cents,
        total_cents=basket.total_cents,
        coupon=CouponView(**vars(basket.coupon)) if basket.coupon else None,
        delivery_method=basket.delivery_method,
        is_member=shop.state.customer.is_member,
        item_count=shop.basket.count_items(),
        lines=[
            BasketLineView(
                product_id=line.product.id,
                name=line.product.name,
                quantity=line.quantity,
                unit_price_cents=line.product.price_cents,
                total_cents=line.total_cents,
                image=build_image_view(shop, line.product),
            )
            for line in basket.lines
        ],
    )


@router.get("")
async def get_basket(shop: CurrentShop) -> BasketView:
    return build_basket_view(shop)


@router.get("/count")
async def count_items(shop: CurrentShop) -> ItemCountView:
    return ItemCountView(item_count=shop.basket.count_items())


@router.post("/items", status_code=201)
async def add_item(shop: CurrentShop, body: ItemInput) -> ItemCountView:
    """Return no totals: pricing the basket would record defects that the learner has not seen."""
    shop.basket.add_product(body.product_id, body.quantity)
    return await count_items(shop)


@router.patch("/items/{product_id}")
async def set_quantity(shop: CurrentShop, product_id: int, body: QuantityInput) -> BasketView:
    shop.basket.set_quantity(product_id, body.quantity)
    return build_basket_view(shop)


@router.delete("/items/{product_id}")
async def remove_item(shop: CurrentShop, product_id: int) -> BasketView:
    shop.basket.remove_product(product_id)
    return build_basket_view(shop)


@router.post("/coupon")
async def apply_coupon(shop: CurrentShop, body: CouponInput) -> BasketView:
    shop.basket.apply_coupon(body.code)
    return build_basket_view(shop)


@router.delete("/coupon")
async def remove_coupon(shop: CurrentShop) -> BasketView:
    shop.basket.remove_coupon()
    return build_basket_view(shop)


@router.put("/delivery")
async def set_delivery_method(shop: CurrentShop, body: DeliveryInput) -> BasketView:
    shop.basket.set_delivery_method(body.method)
    return build_basket_view(shop)
