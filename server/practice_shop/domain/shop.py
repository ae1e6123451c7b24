"""The entry point that protocol adapters use."""

from datetime import timedelta

from practice_shop.dataset.customers import LEARNER_CUSTOMER
from practice_shop.dataset.orders import SNAPSHOT_TIME
from practice_shop.dataset.tables import load_dataset
from practice_shop.domain.account import AccountPolicy, AccountService
from practice_shop.domain.basket import BasketPolicy, BasketService
from practice_shop.domain.catalog import CatalogPolicy, CatalogService
from practice_shop.domain.errors import InvalidFieldError
from practice_shop.domain.order_policy import OrderPolicy
from practice_shop.domain.orders import OrderService
from practice_shop.domain.policies import PolicyFactory, create_correct_policy
from practice_shop.domain.pricing import PricingPolicy
from practice_shop.domain.reviews import ReviewPolicy, ReviewService
from practice_shop.domain.state import OrderDetails, ShopState, build_saved_address

MAX_CLOCK_OFFSET = timedelta(days=3650)


def create_initial_state() -> ShopState:
    dataset = load_dataset()
    customer = LEARNER_CUSTOMER
    address = build_saved_address(customer)
    orders = [
        OrderDetails(
            order=order,
            items=[item for item in dataset.order_items if item.order_id == order.id],
            address=address,
            payments=[payment for payment in dataset.payments if payment.order_id == order.id],
            shipment=next(row for row in dataset.shipments if row.order_id == order.id),
        )
        for order in dataset.orders
        if order.customer_id == customer.id
    ]
    return ShopState(now=SNAPSHOT_TIME, customer=customer, orders=orders)


class Shop:
    """One learner's shop. Its services change `state` in place and raise ShopError to refuse."""

    def __init__(
        self, state: ShopState, create_policy: PolicyFactory = create_correct_policy
    ) -> None:
        dataset = load_dataset()
        self.state = state
        self.create_policy = create_policy
        self.categories = dataset.categories
        self.catalog = CatalogService(state, dataset.products, create_policy(CatalogPolicy))
        self.account = AccountService(state, dataset.customers, create_policy(AccountPolicy))
        self.basket = BasketService(
            state,
            dataset.coupons,
            self.catalog,
            create_policy(BasketPolicy),
            create_policy(PricingPolicy),
        )
        self.orders = OrderService(
            state, dataset, self.catalog, self.basket, self.account, create_policy(OrderPolicy)
        )
        self.reviews = ReviewService(
            state, dataset, self.catalog, self.account, create_policy(ReviewPolicy)
        )

    def reset(self) -> None:
        # The services hold a reference to `state`, so its fields are replaced in place.
        vars(self.state).update(vars(create_initial_state()))

    def advance_clock(self, day_count: int) -> None:
        """Move the shop's date forward, so that a learner can reach a rule's deadline."""
        remaining_days = (SNAPSHOT_TIME + MAX_CLOCK_OFFSET - self.state.now).days
        if not 1 <= day_count <= remaining_days:
            message = "The date moves forward only, by up to ten years in all."
            raise InvalidFieldError("days", message)
        self.state.now += timedelta(days=day_count)
