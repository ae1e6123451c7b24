"""Off-by-one defects at the boundaries of the shop's rules."""

from dataclasses import replace
from datetime import date

from practice_shop.defects.definition import Defect
from practice_shop.domain.account import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    AccountPolicy,
    PasswordLengthError,
)
from practice_shop.domain.basket import (
    MAX_QUANTITY,
    MIN_QUANTITY,
    BasketPolicy,
    QuantityError,
    StockError,
)
from practice_shop.domain.entities import Coupon, Product
from practice_shop.domain.order_policy import RETURN_WINDOW_DAYS, OrderPolicy, ReturnWindowError
from practice_shop.domain.pricing import DeliveryConditions, PricingPolicy


class CouponMinimumExclusive(PricingPolicy):
    def is_coupon_minimum_met(self, coupon: Coupon, subtotal_cents: int) -> bool:
        return subtotal_cents > coupon.min_subtotal_cents


class FreeDeliveryExclusive(PricingPolicy):
    def calculate_delivery_fee(self, conditions: DeliveryConditions) -> int:
        one_cent_less = replace(conditions, subtotal_cents=conditions.subtotal_cents - 1)
        return super().calculate_delivery_fee(one_cent_less)


class FreeDeliveryExclusiveWithCoupon(PricingPolicy):
    def calculate_delivery_fee(self, conditions: DeliveryConditions) -> int:
        if conditions.discount_cents:
            return FreeDeliveryExclusive().calculate_delivery_fee(conditions)
        return super().calculate_delivery_fee(conditions)


class QuantityMaximumTooHigh(BasketPolicy):
    def check_quantity(self, quantity: int) -> None:
        if not MIN_QUANTITY <= quantity <= MAX_QUANTITY + 1:
            raise QuantityError


class QuantityMaximumTooLow(BasketPolicy):
    def check_quantity(self, quantity: int) -> None:
        if not MIN_QUANTITY <= quantity < MAX_QUANTITY:
            raise QuantityError


class LastUnitRefused(BasketPolicy):
    def check_stock(self, product: Product, quantity: int) -> None:
        if quantity >= product.stock:
            raise StockError(product)


class PasswordLimitsTooWide(AccountPolicy):
    def check_password(self, password: str) -> None:
        if not MIN_PASSWORD_LENGTH - 1 <= len(password) <= MAX_PASSWORD_LENGTH + 1:
            raise PasswordLengthError


class PasswordMaximumTooHigh(AccountPolicy):
    def check_password(self, password: str) -> None:
        if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH + 1:
            raise PasswordLengthError


class ReturnWindowExclusive(OrderPolicy):
    def check_return_window(self, delivered_on: date, today: date) -> None:
        if (today - delivered_on).days >= RETURN_WINDOW_DAYS:
            raise ReturnWindowError


DEFECTS = (
    Defect("coupon-refused-at-minimum", CouponMinimumExclusive),
    Defect("delivery-charged-at-threshold", FreeDeliveryExclusive, FreeDeliveryExclusiveWithCoupon),
    Defect("quantity-eleven-accepted", QuantityMaximumTooHigh, QuantityMaximumTooLow),
    Defect("last-unit-refused", LastUnitRefused),
    Defect("password-length-off-by-one", PasswordLimitsTooWide, PasswordMaximumTooHigh),
    Defect("return-refused-on-last-day", ReturnWindowExclusive),
)
