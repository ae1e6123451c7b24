"""Checkout and the lifecycle of an order."""

from dataclasses import dataclass, replace
from typing import Literal

from practice_shop.dataset.orders import CARRIERS, build_tracking_number
from practice_shop.dataset.tables import Dataset
from practice_shop.domain.account import AccountService
from practice_shop.domain.basket import BasketService
from practice_shop.domain.catalog import CatalogService
from practice_shop.domain.entities import (
    Order,
    OrderItem,
    OrderStatus,
    Payment,
    PaymentStatus,
    Shipment,
)
from practice_shop.domain.errors import ErrorKind, ShopError, check_capacity
from practice_shop.domain.order_policy import OrderAction, OrderPolicy, PaymentCard
from practice_shop.domain.state import Address, OrderDetails, ShopState

MAX_ORDER_COUNT = 50
MAX_PAYMENTS_PER_ORDER = 5

ActionWithoutPayment = Literal[
    OrderAction.PACK, OrderAction.SHIP, OrderAction.DELIVER, OrderAction.CANCEL, OrderAction.RETURN
]


@dataclass
class OrderService:
    state: ShopState
    dataset: Dataset
    catalog: CatalogService
    basket: BasketService
    account: AccountService
    policy: OrderPolicy

    def list_orders(self) -> list[OrderDetails]:
        details_by_id = {details.order.id: details for details in self.state.orders}
        orders = self.policy.sort_history([details.order for details in self.state.orders])
        return [details_by_id[order.id] for order in orders]

    def get_order(self, order_id: int) -> OrderDetails:
        for details in self.state.orders:
            if details.order.id == order_id:
                return details
        if any(order.id == order_id for order in self.dataset.orders):
            message = "That order belongs to another customer."
            raise ShopError(ErrorKind.FORBIDDEN, "order_forbidden", message)
        raise ShopError(ErrorKind.NOT_FOUND, "order_not_found", "We can't find that order.")

    def place_order(self, address: Address) -> OrderDetails:
        """Turn the basket into an unpaid order and reserve its stock."""
        check_capacity(self.state.orders, MAX_ORDER_COUNT, "orders")
        basket = self.basket.price_for_checkout()
        parsed_address = self.account.parse_address(address)
        own_orders = [details.order for details in self.state.orders]
        order = Order(
            id=max(order.id for order in [self.dataset.orders[-1], *own_orders]) + 1,
            customer_id=self.state.customer.id,
            status=OrderStatus.PLACED,
            delivery_method=basket.delivery_method,
            coupon_code=basket.coupon.code if basket.coupon and basket.discount_cents else None,
            subtotal_cents=basket.subtotal_cents,
            discount_cents=basket.discount_cents,
            delivery_cents=basket.delivery_cents,
            total_cents=basket.total_cents,
            created_at=self.state.create_timestamp(),
        )
        items = [
            OrderItem(order.id, line.product.id, line.quantity, line.product.price_cents)
            for line in basket.lines
        ]
        self.state.events.record_order(order)
        for item in items:
            self.catalog.change_stock(item.product_id, -item.quantity)
        details = OrderDetails(order, items, parsed_address)
        self.state.orders.append(details)
        self.basket.clear_after_checkout()
        return details

    def pay_order(self, order_id: int, card: PaymentCard) -> OrderDetails:
        details = self.get_order(order_id)
        check_capacity(details.payments, MAX_PAYMENTS_PER_ORDER, "payments for an order")
        status = self.policy.get_next_status(details.order.status, OrderAction.PAY)
        self.policy.authorize_card(card)
        own_payments = [payment for other in self.state.orders for payment in other.payments]
        details.payments.append(
            Payment(
                id=max(payment.id for payment in [self.dataset.payments[-1], *own_payments]) + 1,
                order_id=order_id,
                amount_cents=self.policy.calculate_charge(details.order),
                status=PaymentStatus.CAPTURED,
                card_last4=card.value,
                created_at=self.state.create_timestamp(),
            )
        )
        self._set_status(details, status)
        return details

    def apply_action(self, order_id: int, action: ActionWithoutPayment) -> OrderDetails:
        details = self.get_order(order_id)
        status = self.policy.get_next_status(details.order.status, action)
        shipment = details.shipment
        if action is OrderAction.RETURN and shipment and shipment.delivered_at:
            self.policy.check_return_window(shipment.delivered_at.date(), self.state.now.date())
        if action is OrderAction.SHIP:
            details.shipment = self._create_shipment(details.order)
        if action is OrderAction.DELIVER and shipment:
            details.shipment = replace(shipment, delivered_at=self.state.create_timestamp())

        self._set_status(details, status)
        if self.policy.should_restock(status):
            for item in details.items:
                self.catalog.change_stock(item.product_id, item.quantity)
        if details.payments and self.policy.should_refund(status):
            details.payments = [refund_payment(payment) for payment in details.payments]
        return details

    def _set_status(self, details: OrderDetails, status: OrderStatus) -> None:
        details.order = replace(details.order, status=status)
        self.state.events.record_order(details.order)

    def _create_shipment(self, order: Order) -> Shipment:
        return Shipment(
            order_id=order.id,
            carrier=CARRIERS[order.delivery_method],
            tracking_number=build_tracking_number(order.id),
            shipped_at=self.state.create_timestamp(),
            delivered_at=None,
        )


def refund_payment(payment: Payment) -> Payment:
    if payment.status is not PaymentStatus.CAPTURED:
        return payment
    return replace(payment, status=PaymentStatus.REFUNDED)
