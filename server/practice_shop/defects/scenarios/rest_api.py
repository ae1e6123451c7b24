"""Defects in the REST adapter."""

from collections.abc import Sequence

from practice_shop.defects.definition import Defect
from practice_shop.domain.catalog import ProductPage
from practice_shop.domain.errors import ErrorKind
from practice_shop.domain.state import IdempotencyRecord
from practice_shop.sandbox.rest.policy import RestPolicy


class StockRefusalAsSuccess(RestPolicy):
    def get_error_status(self, kind: ErrorKind, code: str) -> int:
        return 200 if code == "insufficient_stock" else super().get_error_status(kind, code)


class InvalidJsonAsServerError(RestPolicy):
    def get_error_status(self, kind: ErrorKind, code: str) -> int:
        return 500 if code == "invalid_json" else super().get_error_status(kind, code)


class SingularOrderPath(RestPolicy):
    def build_order_path(self, order_id: int) -> str:
        return f"/v1/order/{order_id}"


class PageLengthAsTotal(RestPolicy):
    def get_total_count(self, page: ProductPage) -> int:
        return len(page.products)


class CustomerAccessUnchecked(RestPolicy):
    def check_customer_access(self, customer_id: int, caller_id: int) -> None:
        pass


class UnsentCommentErased(RestPolicy):
    def get_unsent_comment(self, current_comment: str | None) -> str | None:
        return None


class IdempotencyKeyIgnored(RestPolicy):
    def find_idempotency_record(
        self, records: Sequence[IdempotencyRecord], key: str, path: str
    ) -> IdempotencyRecord | None:
        return None


class IdempotencyKeyOnlyForOrders(RestPolicy):
    def find_idempotency_record(
        self, records: Sequence[IdempotencyRecord], key: str, path: str
    ) -> IdempotencyRecord | None:
        if not path.endswith("/orders"):
            return None
        return super().find_idempotency_record(records, key, path)


class AnyEtagCurrent(RestPolicy):
    def is_cached_copy_current(self, if_none_match: str, etag: str) -> bool:
        return True


class IfMatchIgnored(RestPolicy):
    def check_if_match(self, if_match: str, etag: str) -> None:
        pass


DEFECTS = (
    Defect("rest-stock-refusal-is-200", StockRefusalAsSuccess),
    Defect("rest-invalid-json-is-500", InvalidJsonAsServerError),
    Defect("rest-order-location-wrong", SingularOrderPath),
    Defect("rest-total-count-is-page-length", PageLengthAsTotal),
    Defect("rest-other-profile-readable", CustomerAccessUnchecked),
    Defect("rest-patch-erases-comment", UnsentCommentErased),
    Defect("rest-idempotency-key-ignored", IdempotencyKeyIgnored, IdempotencyKeyOnlyForOrders),
    Defect("rest-stale-etag-gets-304", AnyEtagCurrent),
    Defect("rest-if-match-ignored", IfMatchIgnored),
)
