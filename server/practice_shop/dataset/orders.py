"""Generates orders with their items, payments and shipments."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from random import Random

from practice_shop.dataset.catalog import COUPONS, PRODUCTS
from practice_shop.dataset.customers import LEARNER_CUSTOMER
from practice_shop.domain.entities import (
    Coupon,
    Customer,
    DeliveryMethod,
    Order,
    OrderItem,
    OrderStatus,
    Payment,
    PaymentStatus,
    Shipment,
)
from practice_shop.domain.pricing import DeliveryConditions, PricingPolicy

SNAPSHOT_TIME = datetime(2026, 10, 1, 2, 0, tzinfo=UTC)
"""No row is later than this, and a shop's clock starts here."""

FIRST_ORDER_TIME = datetime(2026, 1, 5, tzinfo=UTC)
ORDER_COUNT = 1000
FIRST_ORDER_ID = 5001
FIRST_PAYMENT_ID = 9001
CARRIERS = {DeliveryMethod.STANDARD: "Owl Post", DeliveryMethod.EXPRESS: "Comet Express"}
TRANSIT_DAYS = {DeliveryMethod.STANDARD: 4, DeliveryMethod.EXPRESS: 1}
PRODUCT_WEIGHTS = [1 / (product.price_cents + 1500) for product in PRODUCTS]

# Delivered 31, 30 and 10 days before SNAPSHOT_TIME, on both sides of the return window's end.
LEARNER_ORDER_TIMES = (
    datetime(2026, 8, 26, 1, 12, tzinfo=UTC),
    datetime(2026, 8, 27, 0, 47, tzinfo=UTC),
    datetime(2026, 9, 16, 1, 30, tzinfo=UTC),
)


def build_tracking_number(order_id: int) -> str:
    return f"MB{order_id * 7919:09}"


@dataclass
class OrderGenerator:
    random: Random
    customers: Sequence[Customer]
    orders: list[Order] = field(default_factory=list)
    items: list[OrderItem] = field(default_factory=list)
    payments: list[Payment] = field(default_factory=list)
    shipments: list[Shipment] = field(default_factory=list)
    used_coupons: set[tuple[int, str]] = field(default_factory=set)

    def generate_orders(self) -> None:
        period_seconds = (SNAPSHOT_TIME - timedelta(hours=1) - FIRST_ORDER_TIME).total_seconds()
        # The exponent makes orders more frequent as the customer base grows.
        order_times = [
            FIRST_ORDER_TIME + timedelta(seconds=int(period_seconds * self.random.random() ** 0.6))
            for _ in range(ORDER_COUNT - len(LEARNER_ORDER_TIMES))
        ]
        for created_at in sorted([*order_times, *LEARNER_ORDER_TIMES]):
            self.add_order(self.choose_customer(created_at), created_at)

    def choose_customer(self, created_at: datetime) -> Customer:
        if created_at in LEARNER_ORDER_TIMES:
            return LEARNER_CUSTOMER
        # Every 17th customer never orders, so that outer joins have unmatched rows.
        return self.random.choice(
            [
                customer
                for customer in self.customers
                if customer.created_at < created_at
                and customer.id % 17
                and customer is not LEARNER_CUSTOMER
            ]
        )

    def add_order(self, customer: Customer, created_at: datetime) -> None:
        order_id = FIRST_ORDER_ID + len(self.orders)
        items = self.choose_items(order_id)
        subtotal_cents = sum(item.unit_price_cents * item.quantity for item in items)
        if customer is LEARNER_CUSTOMER:
            method, coupon, status = DeliveryMethod.STANDARD, None, OrderStatus.DELIVERED
        else:
            method = self.random.choices(list(DeliveryMethod), weights=[85, 15])[0]
            coupon = self.choose_coupon(customer, subtotal_cents, created_at)
            status = self.choose_status(SNAPSHOT_TIME - created_at, method)
        discount_cents = coupon.discount_cents if coupon else 0
        delivery_cents = PricingPolicy().calculate_delivery_fee(
            DeliveryConditions(method, customer.is_member, subtotal_cents, discount_cents)
        )
        order = Order(
            id=order_id,
            customer_id=customer.id,
            status=status,
            delivery_method=method,
            coupon_code=coupon.code if coupon else None,
            subtotal_cents=subtotal_cents,
            discount_cents=discount_cents,
            delivery_cents=delivery_cents,
            total_cents=subtotal_cents - discount_cents + delivery_cents,
            created_at=created_at,
        )
        self.orders.append(order)
        self.items.extend(items)
        self.add_payments(order)
        if status in (OrderStatus.SHIPPED, OrderStatus.DELIVERED, OrderStatus.RETURNED):
            self.add_shipment(order)

    def choose_items(self, order_id: int) -> list[OrderItem]:
        line_count = self.random.choices([1, 2, 3, 4], weights=[38, 34, 19, 9])[0]
        products = dict.fromkeys(self.random.choices(PRODUCTS, PRODUCT_WEIGHTS, k=line_count))
        return [
            OrderItem(
                order_id=order_id,
                product_id=product.id,
                quantity=self.random.choices([1, 2, 3, 4, 10], weights=[70, 20, 6, 3, 1])[0],
                unit_price_cents=product.price_cents,
            )
            for product in products
        ]

    def choose_coupon(
        self, customer: Customer, subtotal_cents: int, created_at: datetime
    ) -> Coupon | None:
        eligible_coupons = [
            coupon
            for coupon in COUPONS
            if subtotal_cents >= coupon.min_subtotal_cents
            and (coupon.expires_on is None or created_at.date() <= coupon.expires_on)
            and (customer.id, coupon.code) not in self.used_coupons
        ]
        if not eligible_coupons or self.random.random() > 0.35:
            return None
        coupon = self.random.choice(eligible_coupons)
        self.used_coupons.add((customer.id, coupon.code))
        return coupon

    def choose_status(self, age: timedelta, method: DeliveryMethod) -> OrderStatus:
        random_value = self.random.random()
        if random_value < 0.06:
            return OrderStatus.CANCELLED
        if age.days < 2:
            return self.random.choice([OrderStatus.PLACED, OrderStatus.PAID, OrderStatus.PACKED])
        if age.days < 2 + TRANSIT_DAYS[method]:
            return OrderStatus.SHIPPED
        if age.days > 10 and random_value < 0.1:
            return OrderStatus.RETURNED
        return OrderStatus.DELIVERED

    def add_payments(self, order: Order) -> None:
        has_declined_attempt = self.random.random() < 0.06
        statuses = [PaymentStatus.DECLINED] if has_declined_attempt else []
        match order.status:
            case OrderStatus.PLACED:
                pass
            case OrderStatus.CANCELLED:
                was_paid = self.random.random() < 0.5
                statuses += [PaymentStatus.REFUNDED] if was_paid else []
            case OrderStatus.RETURNED:
                statuses.append(PaymentStatus.REFUNDED)
            case _:
                statuses.append(PaymentStatus.CAPTURED)
        created_at = order.created_at
        for status in statuses:
            created_at += timedelta(seconds=self.random.randint(20, 240))
            self.payments.append(
                Payment(
                    id=FIRST_PAYMENT_ID + len(self.payments),
                    order_id=order.id,
                    amount_cents=order.total_cents,
                    status=status,
                    card_last4=f"{(4241 + order.customer_id**3) % 10_000:04}",
                    created_at=created_at,
                )
            )

    def add_shipment(self, order: Order) -> None:
        shipped_at = order.created_at + timedelta(days=1, minutes=self.random.randint(0, 600))
        transit_time = timedelta(
            days=TRANSIT_DAYS[order.delivery_method], minutes=self.random.randint(0, 600)
        )
        is_in_transit = order.status is OrderStatus.SHIPPED
        self.shipments.append(
            Shipment(
                order_id=order.id,
                carrier=CARRIERS[order.delivery_method],
                tracking_number=build_tracking_number(order.id),
                shipped_at=shipped_at,
                delivered_at=None if is_in_transit else shipped_at + transit_time,
            )
        )
