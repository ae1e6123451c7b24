"""Everything in one learner's shop that can differ from the data set."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from practice_shop.domain.entities import (
    Customer,
    DeliveryMethod,
    Order,
    OrderItem,
    Payment,
    Review,
    Shipment,
)
from practice_shop.domain.events import EventLog


@dataclass(frozen=True)
class Address:
    name: str
    street: str
    apartment: str
    city: str
    zip_code: str


def build_saved_address(customer: Customer) -> Address:
    return Address(customer.name, customer.street, "", customer.city, customer.zip_code)


@dataclass(frozen=True)
class BasketLine:
    product_id: int
    quantity: int


@dataclass
class BasketState:
    lines: list[BasketLine] = field(default_factory=list)
    coupon_code: str | None = None
    delivery_method: DeliveryMethod = DeliveryMethod.STANDARD


@dataclass
class OrderDetails:
    order: Order
    items: list[OrderItem]
    address: Address
    payments: list[Payment] = field(default_factory=list)
    shipment: Shipment | None = None


@dataclass(frozen=True)
class IdempotencyRecord:
    """The response that a request with `key` got."""

    key: str
    fingerprint: str
    status_code: int
    headers: dict[str, str]
    body: str


@dataclass
class ShopState:
    now: datetime
    customer: Customer
    orders: list[OrderDetails]
    basket: BasketState = field(default_factory=BasketState)
    reviews: list[Review] = field(default_factory=list)
    stock_changes: dict[int, int] = field(default_factory=dict)
    """Units added to the data set's stock, by product ID. Negative after a sale."""

    events: EventLog = field(default_factory=EventLog)
    idempotency_records: list[IdempotencyRecord] = field(default_factory=list)

    def create_timestamp(self) -> datetime:
        """Advance the clock by a minute, so that consecutive events have distinct times."""
        self.now += timedelta(minutes=1)
        return self.now
