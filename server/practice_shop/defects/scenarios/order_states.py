"""Defects in the order state machine and in the effects of its transitions."""

from practice_shop.defects.definition import Defect
from practice_shop.domain.entities import OrderStatus
from practice_shop.domain.order_policy import OrderAction, OrderPolicy, TransitionError


class CancelAfterShipping(OrderPolicy):
    def get_next_status(self, status: OrderStatus, action: OrderAction) -> OrderStatus:
        if action is OrderAction.CANCEL and status in (OrderStatus.SHIPPED, OrderStatus.DELIVERED):
            return OrderStatus.CANCELLED
        return super().get_next_status(status, action)


class CancelAfterDelivery(OrderPolicy):
    def get_next_status(self, status: OrderStatus, action: OrderAction) -> OrderStatus:
        if (status, action) == (OrderStatus.DELIVERED, OrderAction.CANCEL):
            return OrderStatus.CANCELLED
        return super().get_next_status(status, action)


class PackBeforePayment(OrderPolicy):
    def get_next_status(self, status: OrderStatus, action: OrderAction) -> OrderStatus:
        if (status, action) == (OrderStatus.PLACED, OrderAction.PACK):
            return OrderStatus.PACKED
        return super().get_next_status(status, action)


class PackedCancelRefused(OrderPolicy):
    def get_next_status(self, status: OrderStatus, action: OrderAction) -> OrderStatus:
        if (status, action) == (OrderStatus.PACKED, OrderAction.CANCEL):
            raise TransitionError(status, action)
        return super().get_next_status(status, action)


class PaidOrderChargedAgain(OrderPolicy):
    def get_next_status(self, status: OrderStatus, action: OrderAction) -> OrderStatus:
        if (status, action) == (OrderStatus.PAID, OrderAction.PAY):
            return OrderStatus.PAID
        return super().get_next_status(status, action)


class CancelKeepsStock(OrderPolicy):
    def should_restock(self, status: OrderStatus) -> bool:
        return status is OrderStatus.RETURNED


class ReturnNotRefunded(OrderPolicy):
    def should_refund(self, status: OrderStatus) -> bool:
        return status is OrderStatus.CANCELLED


DEFECTS = (
    Defect("shipped-order-cancellable", CancelAfterShipping, CancelAfterDelivery),
    Defect("unpaid-order-packable", PackBeforePayment),
    Defect("packed-order-not-cancellable", PackedCancelRefused),
    Defect("paid-order-charged-again", PaidOrderChargedAgain),
    Defect("cancel-does-not-restock", CancelKeepsStock),
    Defect("return-not-refunded", ReturnNotRefunded),
)
