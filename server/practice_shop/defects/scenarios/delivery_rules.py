"""Defects that each affect one column of the delivery or coupon decision table."""

from dataclasses import replace
from datetime import date

from practice_shop.defects.definition import Defect
from practice_shop.domain.entities import Coupon, DeliveryMethod
from practice_shop.domain.pricing import (
    FREE_DELIVERY_THRESHOLD_CENTS,
    DeliveryConditions,
    PricingPolicy,
)


def is_large_express_order(conditions: DeliveryConditions) -> bool:
    return (
        conditions.method is DeliveryMethod.EXPRESS
        and not conditions.is_member
        and conditions.discounted_cents >= FREE_DELIVERY_THRESHOLD_CENTS
    )


class ExpressFreeForMembers(PricingPolicy):
    def calculate_delivery_fee(self, conditions: DeliveryConditions) -> int:
        return (
            0
            if conditions.is_member and conditions.method is DeliveryMethod.EXPRESS
            else super().calculate_delivery_fee(conditions)
        )


class ExpressFreeOverThreshold(PricingPolicy):
    def calculate_delivery_fee(self, conditions: DeliveryConditions) -> int:
        if is_large_express_order(conditions):
            return 0
        return super().calculate_delivery_fee(conditions)


class ExpressFreeOverThresholdWithCoupon(PricingPolicy):
    def calculate_delivery_fee(self, conditions: DeliveryConditions) -> int:
        if is_large_express_order(conditions) and conditions.discount_cents:
            return 0
        return super().calculate_delivery_fee(conditions)


class ThresholdIgnoresDiscount(PricingPolicy):
    def calculate_delivery_fee(self, conditions: DeliveryConditions) -> int:
        return super().calculate_delivery_fee(replace(conditions, discount_cents=0))


class CouponCancelsMemberDelivery(PricingPolicy):
    def calculate_delivery_fee(self, conditions: DeliveryConditions) -> int:
        is_member = conditions.is_member and not conditions.discount_cents
        return super().calculate_delivery_fee(replace(conditions, is_member=is_member))


class CouponReusable(PricingPolicy):
    def check_coupon_unused(self, coupon: Coupon, used_codes: set[str]) -> None:
        return


class CouponExpiryIgnored(PricingPolicy):
    def check_coupon_expiry(self, coupon: Coupon, today: date) -> None:
        return


DEFECTS = (
    Defect("express-free-for-members", ExpressFreeForMembers),
    Defect(
        "express-free-over-threshold", ExpressFreeOverThreshold, ExpressFreeOverThresholdWithCoupon
    ),
    Defect("threshold-ignores-discount", ThresholdIgnoresDiscount),
    Defect("coupon-cancels-member-delivery", CouponCancelsMemberDelivery),
    Defect("coupon-reusable", CouponReusable),
    Defect("expired-coupon-accepted", CouponExpiryIgnored),
)
