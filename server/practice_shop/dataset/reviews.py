"""Generates the reviews table from delivered orders."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from operator import itemgetter
from random import Random

from practice_shop.dataset.customers import LEARNER_CUSTOMER
from practice_shop.dataset.orders import SNAPSHOT_TIME
from practice_shop.domain.entities import Order, OrderItem, Review, Shipment

UNREVIEWED_PRODUCT_IDS = {135, 140}
RATING_WEIGHTS = {1: 3, 2: 5, 3: 12, 4: 32, 5: 48}
COMMENTS = {
    1: ("Arrived damaged, and the box was soaked.", "Nothing like the picture. Disappointed."),
    2: ("Smaller than I expected for the price.", "Fine at first, but I soon went off it."),
    3: (
        "Does the job. Nothing special.",
        "Good, though delivery took a while.",
        "Decent, but I'd wait for a coupon.",
    ),
    4: (
        "Very nice. The packaging was a little much.",
        "Good value, and it came a day early.",
        "Bought it as a gift and nearly kept it.",
        "Just as described. Would buy again.",
        "Took it camping and everyone asked about it.",
    ),
    5: (
        "Part of my evening routine now.",
        "Even better than the picture.",
        "My second one. My sister took the first!",
        "Makes night shifts a lot nicer.",
        "Lovely quality, and beautifully wrapped.",
        "Exactly what I was looking for.",
        "The best thing I've bought this year.",
    ),
}


def generate_reviews(
    random: Random,
    orders: Sequence[Order],
    items: Sequence[OrderItem],
    shipments: Sequence[Shipment],
) -> tuple[Review, ...]:
    customer_ids = {order.id: order.customer_id for order in orders}
    delivery_times = {shipment.order_id: shipment.delivered_at for shipment in shipments}
    review_times: dict[tuple[int, int], datetime] = {}
    for item in items:
        customer_id = customer_ids[item.order_id]
        delivered_at = delivery_times.get(item.order_id)
        is_excluded = (
            customer_id == LEARNER_CUSTOMER.id or item.product_id in UNREVIEWED_PRODUCT_IDS
        )
        if delivered_at is None or is_excluded or random.random() > 0.16:
            continue
        created_at = delivered_at + timedelta(minutes=random.randint(120, 14_000))
        if created_at < SNAPSHOT_TIME:
            review_times[item.product_id, customer_id] = created_at

    reviews: list[Review] = []
    used_comments: set[tuple[int, str]] = set()
    for (product_id, customer_id), created_at in sorted(review_times.items(), key=itemgetter(1)):
        rating = random.choices(list(RATING_WEIGHTS), list(RATING_WEIGHTS.values()))[0]
        text = random.choice(COMMENTS[rating])
        # A text that the product already has becomes a rating without a comment.
        comment = None if (product_id, text) in used_comments else text
        used_comments.add((product_id, text))
        reviews.append(
            Review(len(reviews) + 1, product_id, customer_id, rating, comment, created_at)
        )
    return tuple(reviews)
