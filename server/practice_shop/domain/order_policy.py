"""The order state machine and the decisions around payments, returns and refunds."""

from collections.abc import Sequence
from datetime import date
from enum import StrEnum

from practice_shop.domain.entities import Order, OrderStatus
from practice_shop.domain.errors import ErrorKind, ShopError

RETURN_WINDOW_DAYS = 30


class OrderAction(StrEnum):
    PAY = "pay"
    PACK = "pack"
    SHIP = "ship"
    DELIVER = "deliver"
    CANCEL = "cancel"
    RETURN = "return"


class PaymentCard(StrEnum):
    """The last four digits of a test card. The shop takes no other, so none is ever typed."""

    APPROVED = "4242"
    DECLINED = "0002"
    BANK_TIMEOUT = "0119"


TRANSITIONS = {
    (OrderStatus.PLACED, OrderAction.PAY): OrderStatus.PAID,
    (OrderStatus.PAID, OrderAction.PACK): OrderStatus.PACKED,
    (OrderStatus.PACKED, OrderAction.SHIP): OrderStatus.SHIPPED,
    (OrderStatus.SHIPPED, OrderAction.DELIVER): OrderStatus.DELIVERED,
    (OrderStatus.DELIVERED, OrderAction.RETURN): OrderStatus.RETURNED,
    (OrderStatus.PLACED, OrderAction.CANCEL): OrderStatus.CANCELLED,
    (OrderStatus.PAID, OrderAction.CANCEL): OrderStatus.CANCELLED,
    (OrderStatus.PACKED, OrderAction.CANCEL): OrderStatus.CANCELLED,
}


class TransitionError(ShopError):
    def __init__(self, status: OrderStatus, action: OrderAction) -> None:
        message = f"You can't {action} an order that is {status}."
        super().__init__(ErrorKind.CONFLICT, "invalid_transition", message)


class ReturnWindowError(ShopError):
    def __init__(self) -> None:
        message = f"Orders can be returned for {RETURN_WINDOW_DAYS} days after delivery."
        super().__init__(ErrorKind.CONFLICT, "return_window_closed", message)


class OrderPolicy:
    def get_next_status(self, status: OrderStatus, action: OrderAction) -> OrderStatus:
        if (status, action) not in TRANSITIONS:
            raise TransitionError(status, action)
        return TRANSITIONS[status, action]

    def authorize_card(self, card: PaymentCard) -> None:
        if card is PaymentCard.DECLINED:
            message = "Your card was declined. Try another card."
            raise ShopError(ErrorKind.PAYMENT_DECLINED, "card_declined", message)
        if card is PaymentCard.BANK_TIMEOUT:
            message = "Your bank didn't answer, and you haven't been charged. Please try again."
            raise ShopError(ErrorKind.UNAVAILABLE, "bank_unavailable", message)

    def calculate_charge(self, order: Order) -> int:
        return order.total_cents

    def check_return_window(self, delivered_on: date, today: date) -> None:
        if (today - delivered_on).days > RETURN_WINDOW_DAYS:
            raise ReturnWindowError

    def should_restock(self, status: OrderStatus) -> bool:
        return status in (OrderStatus.CANCELLED, OrderStatus.RETURNED)

    def should_refund(self, status: OrderStatus) -> bool:
        return status in (OrderStatus.CANCELLED, OrderStatus.RETURNED)

    def sort_history(self, orders: Sequence[Order]) -> list[Order]:
        return sorted(orders, key=lambda order: order.created_at, reverse=True)
