"""One immutable row type per table of the data set. Money is in cents and times are UTC."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum


class OrderStatus(StrEnum):
    PLACED = "placed"
    PAID = "paid"
    PACKED = "packed"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"
    RETURNED = "returned"


class DeliveryMethod(StrEnum):
    STANDARD = "standard"
    EXPRESS = "express"


class PaymentStatus(StrEnum):
    CAPTURED = "captured"
    DECLINED = "declined"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class Customer:
    id: int
    name: str
    email: str
    phone: str | None
    street: str
    city: str
    zip_code: str
    is_member: bool
    created_at: datetime


@dataclass(frozen=True)
class Category:
    id: int
    name: str


@dataclass(frozen=True)
class Product:
    id: int
    category_id: int
    name: str
    price_cents: int
    stock: int
    description: str


@dataclass(frozen=True)
class Coupon:
    code: str
    discount_cents: int
    min_subtotal_cents: int
    expires_on: date | None
    """The last date on which the coupon is valid."""


@dataclass(frozen=True)
class Order:
    id: int
    customer_id: int
    status: OrderStatus
    delivery_method: DeliveryMethod
    coupon_code: str | None
    subtotal_cents: int
    discount_cents: int
    delivery_cents: int
    total_cents: int
    created_at: datetime


@dataclass(frozen=True)
class OrderItem:
    order_id: int
    product_id: int
    quantity: int
    unit_price_cents: int


@dataclass(frozen=True)
class Payment:
    id: int
    order_id: int
    amount_cents: int
    status: PaymentStatus
    card_last4: str
    created_at: datetime


@dataclass(frozen=True)
class Shipment:
    order_id: int
    carrier: str
    tracking_number: str
    shipped_at: datetime
    delivered_at: datetime | None


@dataclass(frozen=True)
class Review:
    id: int
    product_id: int
    customer_id: int
    rating: int
    comment: str | None
    created_at: datetime
