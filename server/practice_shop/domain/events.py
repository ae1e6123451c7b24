"""The recent changes to orders and stock, which the streaming protocols deliver."""

from dataclasses import dataclass, field

from practice_shop.domain.entities import Order, OrderStatus, Product

MAX_EVENT_COUNT = 100


@dataclass(frozen=True)
class OrderEvent:
    sequence: int
    order_id: int
    status: OrderStatus


@dataclass(frozen=True)
class StockEvent:
    sequence: int
    product_id: int
    stock: int


ShopEvent = OrderEvent | StockEvent


@dataclass
class EventLog:
    entries: list[ShopEvent] = field(default_factory=list)

    @property
    def last_sequence(self) -> int:
        return self.entries[-1].sequence if self.entries else 0

    def record_order(self, order: Order) -> None:
        self._append_event(OrderEvent(self.last_sequence + 1, order.id, order.status))

    def record_stock(self, product: Product) -> None:
        self._append_event(StockEvent(self.last_sequence + 1, product.id, product.stock))

    def list_after(self, sequence: int) -> list[ShopEvent]:
        """A `sequence` past the last one dates from before a reset, so it selects every event."""
        if sequence > self.last_sequence:
            return list(self.entries)
        return [event for event in self.entries if event.sequence > sequence]

    def _append_event(self, event: ShopEvent) -> None:
        self.entries = [*self.entries, event][-MAX_EVENT_COUNT:]
