"""Defects in the GraphQL adapter."""

from dataclasses import replace

from practice_shop.defects.definition import Defect
from practice_shop.domain.basket import PricedBasket
from practice_shop.sandbox.graphql.policy import GraphqlPolicy, QuerySize


class PrivateFieldsUnchecked(GraphqlPolicy):
    def check_private_field(self, field_name: str, customer_id: int, caller_id: int) -> None:
        pass


class StreetUnchecked(GraphqlPolicy):
    def check_private_field(self, field_name: str, customer_id: int, caller_id: int) -> None:
        if field_name != "street":
            super().check_private_field(field_name, customer_id, caller_id)


class StaffFieldUnchecked(GraphqlPolicy):
    def check_staff_field(self, field_name: str) -> None:
        pass


class InclusiveCursor(GraphqlPolicy):
    def get_start_index(self, cursor_index: int) -> int:
        return cursor_index


class NextPageAfterLast(GraphqlPolicy):
    def has_next_page(self, end_index: int, total_count: int) -> bool:
        return end_index <= total_count


class MissingRatingAsZero(GraphqlPolicy):
    def get_rating(self, average: float | None) -> float | None:
        return average or 0


class PriceWithoutCents(GraphqlPolicy):
    def convert_to_dollars(self, cents: int) -> float:
        return cents // 100


class BasketFromBeforeUpdate(GraphqlPolicy):
    def select_updated_basket(self, before: PricedBasket, after: PricedBasket) -> PricedBasket:
        return before


class DatabaseErrorExposed(GraphqlPolicy):
    def get_error_message(self, code: str, message: str) -> str:
        if code != "order_not_found":
            return message
        return "NoResultFound: SELECT * FROM orders WHERE id = $1 (orders-db-2, user shop_admin)"


class FragmentDepthUncounted(GraphqlPolicy):
    def check_depth(self, size: QuerySize) -> None:
        super().check_depth(replace(size, depth=size.inline_depth))


DEFECTS = (
    Defect("graphql-private-fields-readable", PrivateFieldsUnchecked, StreetUnchecked),
    Defect("graphql-cost-readable", StaffFieldUnchecked),
    Defect("graphql-cursor-repeats-product", InclusiveCursor),
    Defect("graphql-last-page-has-next", NextPageAfterLast),
    Defect("graphql-missing-rating-is-zero", MissingRatingAsZero),
    Defect("graphql-price-loses-cents", PriceWithoutCents),
    Defect("graphql-mutation-returns-old-basket", BasketFromBeforeUpdate),
    Defect("graphql-error-shows-sql", DatabaseErrorExposed),
    Defect("graphql-fragment-evades-depth-limit", FragmentDepthUncounted),
)
