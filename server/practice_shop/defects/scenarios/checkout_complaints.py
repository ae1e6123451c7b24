"""Defects that need one specific condition, which a report has to isolate."""

import re
from collections.abc import Sequence
from dataclasses import replace

from practice_shop.defects.definition import Defect
from practice_shop.domain.account import AccountPolicy
from practice_shop.domain.basket import BasketPolicy
from practice_shop.domain.entities import DeliveryMethod, Order
from practice_shop.domain.order_policy import OrderPolicy, PaymentCard
from practice_shop.domain.pricing import PricingPolicy
from practice_shop.domain.state import BasketState


class SubtotalStopsAtThirdLine(PricingPolicy):
    def calculate_subtotal(self, line_totals: Sequence[int]) -> int:
        return sum(line_totals[:3])


class SubtotalStopsAtFourthLine(PricingPolicy):
    def calculate_subtotal(self, line_totals: Sequence[int]) -> int:
        return sum(line_totals[:4])


class ApartmentLosesLetters(AccountPolicy):
    def parse_apartment(self, text: str) -> str:
        return re.sub(r"(?<=\d)[A-Za-z]+", "", super().parse_apartment(text))


class ChargeIgnoresDiscount(OrderPolicy):
    def calculate_charge(self, order: Order) -> int:
        return order.subtotal_cents + order.delivery_cents


class DeclinedCardAccepted(OrderPolicy):
    def authorize_card(self, card: PaymentCard) -> None:
        if card is not PaymentCard.DECLINED:
            super().authorize_card(card)


class BasketKeptAfterExpress(BasketPolicy):
    def get_basket_after_checkout(self, basket: BasketState) -> BasketState:
        if basket.delivery_method is DeliveryMethod.EXPRESS:
            return replace(basket, coupon_code=None)
        return super().get_basket_after_checkout(basket)


class HistoryOldestFirst(OrderPolicy):
    def sort_history(self, orders: Sequence[Order]) -> list[Order]:
        return sorted(orders, key=lambda order: order.created_at)


DEFECTS = (
    Defect("subtotal-omits-fourth-line", SubtotalStopsAtThirdLine, SubtotalStopsAtFourthLine),
    Defect("apartment-loses-letter", ApartmentLosesLetters),
    Defect("charge-ignores-discount", ChargeIgnoresDiscount),
    Defect("declined-card-accepted", DeclinedCardAccepted),
    Defect("basket-kept-after-express", BasketKeptAfterExpress),
    Defect("history-oldest-first", HistoryOldestFirst),
)
