"""Product reviews and ratings."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import ROUND_HALF_UP, Decimal

from practice_shop.dataset.tables import Dataset
from practice_shop.domain.account import AccountService
from practice_shop.domain.catalog import CatalogService
from practice_shop.domain.entities import Review
from practice_shop.domain.errors import ErrorKind, InvalidFieldError, ShopError, check_capacity
from practice_shop.domain.state import ShopState

MIN_RATING = 1
MAX_RATING = 5
MIN_COMMENT_LENGTH = 10
MAX_COMMENT_LENGTH = 500
MAX_REVIEW_COUNT = 50


@dataclass(frozen=True)
class RatingSummary:
    average: float | None
    review_count: int


class ReviewPolicy:
    def check_rating(self, rating: int) -> None:
        if not MIN_RATING <= rating <= MAX_RATING:
            raise InvalidFieldError("rating", f"Choose {MIN_RATING} to {MAX_RATING} stars.")

    def parse_comment(self, text: str) -> str:
        comment = text.strip()
        if not MIN_COMMENT_LENGTH <= len(comment) <= MAX_COMMENT_LENGTH:
            message = f"Write {MIN_COMMENT_LENGTH} to {MAX_COMMENT_LENGTH} characters."
            raise InvalidFieldError("comment", message)
        return comment

    def check_first_review(self, reviews: Sequence[Review], customer_id: int) -> None:
        if any(review.customer_id == customer_id for review in reviews):
            message = "You have already reviewed this product."
            raise ShopError(ErrorKind.CONFLICT, "already_reviewed", message)

    def calculate_average(self, ratings: Sequence[int]) -> float | None:
        if not ratings:
            return None
        average = Decimal(sum(ratings)) / len(ratings)
        return float(average.quantize(Decimal("0.1"), ROUND_HALF_UP))


@dataclass
class ReviewService:
    state: ShopState
    dataset: Dataset
    catalog: CatalogService
    account: AccountService
    policy: ReviewPolicy

    def list_reviews(self, product_id: int) -> list[Review]:
        """Return the product's reviews, newest first."""
        product = self.catalog.get_product(product_id)
        reviews = [*self.dataset.reviews, *self.state.reviews]
        return [review for review in reversed(reviews) if review.product_id == product.id]

    def summarize_ratings(self, product_id: int) -> RatingSummary:
        ratings = [review.rating for review in self.list_reviews(product_id)]
        return RatingSummary(self.policy.calculate_average(ratings), len(ratings))

    def get_author_name(self, review: Review) -> str:
        """Return the author's first name, the only part that the shop publishes."""
        return self.account.get_customer(review.customer_id).name.split()[0]

    def add_review(self, product_id: int, rating: int, comment: str) -> Review:
        check_capacity(self.state.reviews, MAX_REVIEW_COUNT, "of your reviews")
        self.policy.check_rating(rating)
        self.policy.check_first_review(self.list_reviews(product_id), self.state.customer.id)
        review = Review(
            id=[*self.dataset.reviews, *self.state.reviews][-1].id + 1,
            product_id=product_id,
            customer_id=self.state.customer.id,
            rating=rating,
            comment=self.policy.parse_comment(comment),
            created_at=self.state.create_timestamp(),
        )
        self.state.reviews.append(review)
        return review

    def get_review(self, review_id: int) -> Review:
        for review in (*self.dataset.reviews, *self.state.reviews):
            if review.id == review_id:
                return review
        raise ShopError(ErrorKind.NOT_FOUND, "review_not_found", "We can't find that review.")

    def get_own_review(self, review_id: int) -> Review:
        review = self.get_review(review_id)
        if review not in self.state.reviews:
            message = "That review belongs to another customer."
            raise ShopError(ErrorKind.FORBIDDEN, "review_forbidden", message)
        return review

    def update_review(self, review_id: int, rating: int, comment: str | None) -> Review:
        review = self.get_own_review(review_id)
        self.policy.check_rating(rating)
        parsed_comment = None if comment is None else self.policy.parse_comment(comment)
        updated_review = replace(review, rating=rating, comment=parsed_comment)
        self.state.reviews[self.state.reviews.index(review)] = updated_review
        return updated_review

    def delete_review(self, review_id: int) -> None:
        """Delete one of the customer's own reviews."""
        remaining_reviews = [review for review in self.state.reviews if review.id != review_id]
        if len(remaining_reviews) == len(self.state.reviews):
            message = "We can't find that review among yours."
            raise ShopError(ErrorKind.NOT_FOUND, "review_not_found", message)
        self.state.reviews = remaining_reviews
