"""Defects in the gRPC adapter."""

from collections.abc import Sequence

from grpc import StatusCode

from practice_shop.defects.definition import Defect
from practice_shop.domain.entities import DeliveryMethod, Product
from practice_shop.domain.errors import ErrorKind
from practice_shop.domain.state import BasketLine
from practice_shop.sandbox.grpc.policy import GrpcPolicy


class NotFoundAsUnknown(GrpcPolicy):
    def get_status_code(self, kind: ErrorKind, code: str) -> StatusCode:
        if kind is ErrorKind.NOT_FOUND:
            return StatusCode.UNKNOWN
        return super().get_status_code(kind, code)


class MissingOrderAsUnknown(GrpcPolicy):
    def get_status_code(self, kind: ErrorKind, code: str) -> StatusCode:
        if code == "order_not_found":
            return StatusCode.UNKNOWN
        return super().get_status_code(kind, code)


class DeclinedCardAsUnavailable(GrpcPolicy):
    def get_status_code(self, kind: ErrorKind, code: str) -> StatusCode:
        if kind is ErrorKind.PAYMENT_DECLINED:
            return StatusCode.UNAVAILABLE
        return super().get_status_code(kind, code)


class FalseTreatedAsUnset(GrpcPolicy):
    def merge_membership(self, is_member: bool, sent_value: bool) -> bool:
        return sent_value or is_member


class RequestIdTruncated(GrpcPolicy):
    def echo_request_id(self, request_id: str) -> str:
        return request_id[:8]


class SlowExpressQuote(GrpcPolicy):
    def get_quote_delay_seconds(self, method: DeliveryMethod) -> float:
        return 3 if method is DeliveryMethod.EXPRESS else super().get_quote_delay_seconds(method)


class LastProductUnsent(GrpcPolicy):
    def select_streamed_products(self, products: Sequence[Product]) -> list[Product]:
        return list(products[:-1])


class RepeatedProductOverwritten(GrpcPolicy):
    def select_received_lines(self, lines: Sequence[BasketLine]) -> list[BasketLine]:
        return list({line.product_id: line for line in lines}.values())


class DeprecatedPriceUnset(GrpcPolicy):
    def get_deprecated_price(self, price_cents: int) -> float:
        return 0


DEFECTS = (
    Defect("grpc-not-found-is-unknown", NotFoundAsUnknown, MissingOrderAsUnknown),
    Defect("grpc-declined-card-is-unavailable", DeclinedCardAsUnavailable),
    Defect("grpc-false-treated-as-unset", FalseTreatedAsUnset),
    Defect("grpc-request-id-truncated", RequestIdTruncated),
    Defect("grpc-express-quote-slow", SlowExpressQuote),
    Defect("grpc-stream-omits-last-product", LastProductUnsent),
    Defect("grpc-repeated-item-overwritten", RepeatedProductOverwritten),
    Defect("grpc-deprecated-price-unset", DeprecatedPriceUnset),
)
