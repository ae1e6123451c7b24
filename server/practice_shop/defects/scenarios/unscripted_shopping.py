"""Defects off the main path: repeated, reversed and unusual actions."""

import re
from collections.abc import Sequence

from practice_shop.defects.definition import Defect
from practice_shop.domain.basket import BasketPolicy
from practice_shop.domain.entities import Coupon, Review
from practice_shop.domain.pricing import PricingPolicy
from practice_shop.domain.reviews import ReviewPolicy


class DiscountKeptBelowMinimum(PricingPolicy):
    def calculate_discount(self, coupon: Coupon, is_minimum_met: bool) -> int:
        return coupon.discount_cents


class AddAgainReplacesQuantity(BasketPolicy):
    def merge_quantities(self, current_quantity: int, added_quantity: int) -> int:
        return added_quantity


class BlankReviewAccepted(ReviewPolicy):
    def parse_comment(self, text: str) -> str:
        return "" if text.isspace() else super().parse_comment(text)


class SecondReviewAccepted(ReviewPolicy):
    def check_first_review(self, reviews: Sequence[Review], customer_id: int) -> None:
        return


class CommentStoredAsAscii(ReviewPolicy):
    def parse_comment(self, text: str) -> str:
        return super().parse_comment(text).encode("ascii", "replace").decode()


class CommentLosesSupplementaryCharacters(ReviewPolicy):
    def parse_comment(self, text: str) -> str:
        return re.sub("[\U00010000-\U0010ffff]", "?", super().parse_comment(text))


class AverageRoundedDown(ReviewPolicy):
    def calculate_average(self, ratings: Sequence[int]) -> float | None:
        return float(sum(ratings) // len(ratings)) if ratings else None


DEFECTS = (
    Defect("discount-kept-below-minimum", DiscountKeptBelowMinimum),
    Defect("add-again-replaces-quantity", AddAgainReplacesQuantity),
    Defect("blank-review-accepted", BlankReviewAccepted),
    Defect("second-review-accepted", SecondReviewAccepted),
    Defect(
        "review-characters-corrupted", CommentStoredAsAscii, CommentLosesSupplementaryCharacters
    ),
    Defect("average-rating-rounded-down", AverageRoundedDown),
)
