"""Prices, coupons and delivery fees."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from practice_shop.domain.entities import Coupon, DeliveryMethod
from practice_shop.domain.errors import ErrorKind, ShopError

STANDARD_DELIVERY_CENTS = 500
EXPRESS_DELIVERY_CENTS = 1200
FREE_DELIVERY_THRESHOLD_CENTS = 7500


def format_money(cents: int) -> str:
    return f"${cents / 100:,.2f}"


@dataclass(frozen=True)
class DeliveryConditions:
    method: DeliveryMethod
    is_member: bool
    subtotal_cents: int
    discount_cents: int

    @property
    def discounted_cents(self) -> int:
        return self.subtotal_cents - self.discount_cents


class PricingPolicy:
    def calculate_line_total(self, unit_price_cents: int, quantity: int) -> int:
        return unit_price_cents * quantity

    def calculate_subtotal(self, line_totals: Sequence[int]) -> int:
        return sum(line_totals)

    def find_coupon(self, coupons: Sequence[Coupon], code: str) -> Coupon | None:
        """Return the coupon with `code`, or None when `code` is blank."""
        normalized_code = code.strip().upper()
        if not normalized_code:
            return None
        for coupon in coupons:
            if coupon.code == normalized_code:
                return coupon
        message = "We don't know that coupon. Check the code and try again."
        raise ShopError(ErrorKind.INVALID_INPUT, "coupon_unknown", message, "code")

    def check_coupon_expiry(self, coupon: Coupon, today: date) -> None:
        if coupon.expires_on is not None and today > coupon.expires_on:
            message = f"{coupon.code} has expired."
            raise ShopError(ErrorKind.INVALID_INPUT, "coupon_expired", message, "code")

    def check_coupon_unused(self, coupon: Coupon, used_codes: set[str]) -> None:
        if coupon.code in used_codes:
            message = f"You have already used {coupon.code}."
            raise ShopError(ErrorKind.CONFLICT, "coupon_already_used", message, "code")

    def is_coupon_minimum_met(self, coupon: Coupon, subtotal_cents: int) -> bool:
        return subtotal_cents >= coupon.min_subtotal_cents

    def calculate_discount(self, coupon: Coupon, is_minimum_met: bool) -> int:
        return coupon.discount_cents if is_minimum_met else 0

    def calculate_delivery_fee(self, conditions: DeliveryConditions) -> int:
        if conditions.method is DeliveryMethod.EXPRESS:
            return EXPRESS_DELIVERY_CENTS
        if conditions.is_member or conditions.discounted_cents >= FREE_DELIVERY_THRESHOLD_CENTS:
            return 0
        return STANDARD_DELIVERY_CENTS
