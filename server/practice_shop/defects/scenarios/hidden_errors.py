"""Defects whose evidence is in the requests and the console. Every error text is invented."""

import re
from collections.abc import Sequence

from practice_shop.defects.definition import Defect
from practice_shop.domain.account import AccountPolicy
from practice_shop.domain.entities import Coupon, Customer, Product
from practice_shop.domain.errors import ErrorKind, ShopError
from practice_shop.domain.order_policy import OrderPolicy, PaymentCard
from practice_shop.domain.pricing import PricingPolicy
from practice_shop.domain.reviews import ReviewPolicy
from practice_shop.storefront.presentation import PageName, PageSettings, PresentationPolicy

STAR_WHEEL_ID = 124


class ReviewApostropheFails(ReviewPolicy):
    def parse_comment(self, text: str) -> str:
        comment = super().parse_comment(text)
        if re.search("['\u2019]", comment):
            raise ShopError(ErrorKind.INTERNAL, "internal_error", "Something went wrong.")
        return comment


class UnknownCouponSilent(PricingPolicy):
    def find_coupon(self, coupons: Sequence[Coupon], code: str) -> Coupon | None:
        return next((coupon for coupon in coupons if coupon.code == code.strip().upper()), None)


class StarWheelImageMissing(PresentationPolicy):
    def get_image_filename(self, product: Product) -> str:
        filename = super().get_image_filename(product)
        return filename.replace(".svg", ".sgv") if product.id == STAR_WHEEL_ID else filename


class BankTimeoutShowsException(OrderPolicy):
    def authorize_card(self, card: PaymentCard) -> None:
        if card is PaymentCard.BANK_TIMEOUT:
            message = (
                "SocketTimeoutException: Read timed out "
                "at example.moonbasket.pay.BankClient.charge(BankClient.java:212)"
            )
            raise ShopError(ErrorKind.INTERNAL, "internal_error", message)
        super().authorize_card(card)


class OrdersLocaleInvalid(PresentationPolicy):
    """Intl.DateTimeFormat throws a RangeError for a language tag with an underscore."""

    def get_page_settings(self, page: PageName) -> PageSettings:
        settings = super().get_page_settings(page)
        return settings.override_text({"locale": "en_US"}) if page is PageName.ORDERS else settings


class PhoneNotSaved(AccountPolicy):
    def apply_profile(
        self, customer: Customer, name: str, email: str, phone: str | None
    ) -> Customer:
        return super().apply_profile(customer, name, email, customer.phone)


DEFECTS = (
    Defect("review-apostrophe-fails", ReviewApostropheFails),
    Defect("unknown-coupon-silent", UnknownCouponSilent),
    Defect("star-wheel-image-missing", StarWheelImageMissing),
    Defect("bank-timeout-shows-exception", BankTimeoutShowsException),
    Defect("orders-page-script-error", OrdersLocaleInvalid),
    Defect("phone-not-saved", PhoneNotSaved),
)
