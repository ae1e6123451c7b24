"""Defects in the WebSocket adapter."""

from collections.abc import Sequence
from dataclasses import replace

from practice_shop.defects.definition import Defect
from practice_shop.domain.entities import OrderStatus
from practice_shop.domain.events import OrderEvent, ShopEvent
from practice_shop.sandbox.websocket.messages import Channel
from practice_shop.sandbox.websocket.policy import CloseCode, Subscription, WebSocketPolicy


class SubscriptionsAccumulate(WebSocketPolicy):
    def add_subscription(
        self, subscriptions: Sequence[Subscription], added: Subscription
    ) -> list[Subscription]:
        return [*subscriptions, added]


class UnsubscribeIgnored(WebSocketPolicy):
    def remove_subscription(
        self, subscriptions: Sequence[Subscription], channel: Channel
    ) -> list[Subscription]:
        return list(subscriptions)


class UnsubscribeRemovesAll(WebSocketPolicy):
    def remove_subscription(
        self, subscriptions: Sequence[Subscription], channel: Channel
    ) -> list[Subscription]:
        return []


class ProductFilterIgnored(WebSocketPolicy):
    def should_deliver(self, subscription: Subscription, event: ShopEvent) -> bool:
        return super().should_deliver(replace(subscription, product_id=None), event)


class CancellationUndelivered(WebSocketPolicy):
    def should_deliver(self, subscription: Subscription, event: ShopEvent) -> bool:
        if isinstance(event, OrderEvent) and event.status is OrderStatus.CANCELLED:
            return False
        return super().should_deliver(subscription, event)


class InclusiveReplay(WebSocketPolicy):
    def select_missed_events(self, events: Sequence[ShopEvent], after: int) -> list[ShopEvent]:
        return super().select_missed_events(events, after - 1)


class ReversedReplay(WebSocketPolicy):
    def sort_replay(self, events: Sequence[ShopEvent]) -> list[ShopEvent]:
        return list(reversed(events))


class PongWithoutId(WebSocketPolicy):
    def get_reply_id(self, reply_type: str, message_id: int | str) -> int | str | None:
        return None if reply_type == "pong" else message_id


class RestartAsNormalClosure(WebSocketPolicy):
    def get_restart_close_code(self) -> CloseCode:
        return CloseCode.NORMAL


DEFECTS = (
    Defect("websocket-second-subscription-duplicates", SubscriptionsAccumulate),
    Defect("websocket-unsubscribe-ignored", UnsubscribeIgnored, UnsubscribeRemovesAll),
    Defect("websocket-product-filter-ignored", ProductFilterIgnored),
    Defect("websocket-cancellation-not-sent", CancellationUndelivered),
    Defect("websocket-replay-repeats-event", InclusiveReplay),
    Defect("websocket-replay-reversed", ReversedReplay),
    Defect("websocket-pong-loses-id", PongWithoutId),
    Defect("websocket-restart-closes-normally", RestartAsNormalClosure),
)
