"""The basket: its lines, coupon, delivery method and totals."""

from collections.abc import Sequence
from dataclasses import dataclass

from practice_shop.domain.catalog import CatalogService
from practice_shop.domain.entities import Coupon, DeliveryMethod, OrderStatus, Product
from practice_shop.domain.errors import ErrorKind, InvalidFieldError, ShopError
from practice_shop.domain.pricing import DeliveryConditions, PricingPolicy, format_money
from practice_shop.domain.state import BasketLine, BasketState, ShopState

MIN_QUANTITY = 1
MAX_QUANTITY = 10


@dataclass(frozen=True)
class PricedLine:
    product: Product
    quantity: int
    total_cents: int


@dataclass(frozen=True)
class PricedBasket:
    lines: list[PricedLine]
    coupon: Coupon | None
    delivery_method: DeliveryMethod
    subtotal_cents: int
    discount_cents: int
    delivery_cents: int

    @property
    def total_cents(self) -> int:
        return max(0, self.subtotal_cents - self.discount_cents) + self.delivery_cents


class QuantityError(InvalidFieldError):
    def __init__(self) -> None:
        message = f"You can buy {MIN_QUANTITY} to {MAX_QUANTITY} of each product."
        super().__init__("quantity", message)


class StockError(ShopError):
    def __init__(self, product: Product) -> None:
        message = (
            f"We have only {product.stock} of {product.name} in stock."
            if product.stock > 0
            else f"{product.name} is sold out."
        )
        super().__init__(ErrorKind.CONFLICT, "insufficient_stock", message, "quantity")


class BasketPolicy:
    def check_quantity(self, quantity: int) -> None:
        if not MIN_QUANTITY <= quantity <= MAX_QUANTITY:
            raise QuantityError

    def check_stock(self, product: Product, quantity: int) -> None:
        if quantity > product.stock:
            raise StockError(product)

    def merge_quantities(self, current_quantity: int, added_quantity: int) -> int:
        return current_quantity + added_quantity

    def remove_line(self, lines: Sequence[BasketLine], index: int) -> list[BasketLine]:
        return [*lines[:index], *lines[index + 1 :]]

    def count_items(self, lines: Sequence[BasketLine]) -> int:
        return sum(line.quantity for line in lines)

    def get_basket_after_checkout(self, basket: BasketState) -> BasketState:
        return BasketState()


@dataclass
class BasketService:
    state: ShopState
    coupons: Sequence[Coupon]
    catalog: CatalogService
    policy: BasketPolicy
    pricing: PricingPolicy

    def get_basket(self) -> PricedBasket:
        return self.price_basket(self.state.basket)

    def count_items(self) -> int:
        return self.policy.count_items(self.state.basket.lines)

    def price_basket(self, basket: BasketState) -> PricedBasket:
        """Calculate totals. A coupon whose minimum is no longer met stays, with no discount."""
        lines = self._price_lines(basket)
        if not lines:
            return PricedBasket([], None, basket.delivery_method, 0, 0, 0)

        subtotal_cents = self.pricing.calculate_subtotal([line.total_cents for line in lines])
        coupon = self.pricing.find_coupon(self.coupons, basket.coupon_code or "")
        discount_cents = 0
        if coupon:
            is_minimum_met = self.pricing.is_coupon_minimum_met(coupon, subtotal_cents)
            discount_cents = self.pricing.calculate_discount(coupon, is_minimum_met)
        conditions = DeliveryConditions(
            basket.delivery_method, self.state.customer.is_member, subtotal_cents, discount_cents
        )
        return PricedBasket(
            lines=lines,
            coupon=coupon,
            delivery_method=basket.delivery_method,
            subtotal_cents=subtotal_cents,
            discount_cents=discount_cents,
            delivery_cents=self.pricing.calculate_delivery_fee(conditions),
        )

    def add_product(self, product_id: int, quantity: int) -> None:
        product = self.catalog.get_product(product_id)
        self.policy.check_quantity(quantity)
        lines = self.state.basket.lines
        for line in lines:
            if line.product_id == product_id:
                self.set_quantity(product_id, self.policy.merge_quantities(line.quantity, quantity))
                return
        self.policy.check_stock(product, quantity)
        lines.append(BasketLine(product_id, quantity))

    def set_quantity(self, product_id: int, quantity: int) -> None:
        index = self.get_line_index(product_id)
        self.policy.check_quantity(quantity)
        self.policy.check_stock(self.catalog.get_product(product_id), quantity)
        self.state.basket.lines[index] = BasketLine(product_id, quantity)

    def remove_product(self, product_id: int) -> None:
        basket = self.state.basket
        basket.lines = self.policy.remove_line(basket.lines, self.get_line_index(product_id))
        if not basket.lines:
            basket.coupon_code = None

    def apply_coupon(self, code: str) -> None:
        if not code.strip():
            raise InvalidFieldError("code", "Enter a coupon code.")
        coupon = self.pricing.find_coupon(self.coupons, code)
        if coupon is None:
            return
        self._check_coupon(coupon)
        line_totals = [line.total_cents for line in self._price_lines(self.state.basket)]
        subtotal_cents = self.pricing.calculate_subtotal(line_totals)
        if not self.pricing.is_coupon_minimum_met(coupon, subtotal_cents):
            minimum = format_money(coupon.min_subtotal_cents)
            message = f"{coupon.code} needs a subtotal of {minimum} or more."
            raise ShopError(ErrorKind.INVALID_INPUT, "coupon_minimum_not_met", message, "code")
        self.state.basket.coupon_code = coupon.code

    def remove_coupon(self) -> None:
        self.state.basket.coupon_code = None

    def set_delivery_method(self, method: DeliveryMethod) -> None:
        self.state.basket.delivery_method = method

    def price_for_checkout(self) -> PricedBasket:
        """Price the basket after checking again what can change while it is open."""
        basket = self.get_basket()
        if not basket.lines:
            raise ShopError(ErrorKind.CONFLICT, "basket_empty", "Your basket is empty.")
        for line in basket.lines:
            self.policy.check_stock(line.product, line.quantity)
        if basket.coupon and basket.discount_cents:
            self._check_coupon(basket.coupon)
        return basket

    def clear_after_checkout(self) -> None:
        self.state.basket = self.policy.get_basket_after_checkout(self.state.basket)

    def _price_lines(self, basket: BasketState) -> list[PricedLine]:
        lines = []
        for line in basket.lines:
            product = self.catalog.get_product(line.product_id)
            total_cents = self.pricing.calculate_line_total(product.price_cents, line.quantity)
            lines.append(PricedLine(product, line.quantity, total_cents))
        return lines

    def _check_coupon(self, coupon: Coupon) -> None:
        used_codes = {
            details.order.coupon_code
            for details in self.state.orders
            if details.order.coupon_code and details.order.status is not OrderStatus.CANCELLED
        }
        self.pricing.check_coupon_expiry(coupon, self.state.now.date())
        self.pricing.check_coupon_unused(coupon, used_codes)

    def get_line_index(self, product_id: int) -> int:
        for index, line in enumerate(self.state.basket.lines):
            if line.product_id == product_id:
                return index
        raise ShopError(ErrorKind.NOT_FOUND, "line_not_found", "That isn't in your basket.")
