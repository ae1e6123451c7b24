"""Assembles the nine tables. Lessons quote these rows, so the output must not change."""

from dataclasses import dataclass
from functools import cache
from random import Random

from practice_shop.dataset.catalog import CATEGORIES, COUPONS, PRODUCTS
from practice_shop.dataset.customers import generate_customers
from practice_shop.dataset.orders import OrderGenerator
from practice_shop.dataset.reviews import generate_reviews
from practice_shop.domain import entities

RANDOM_SEED = 2026


@dataclass(frozen=True)
class Dataset:
    """Each field is a table, and each field of its row type is a column."""

    customers: tuple[entities.Customer, ...]
    categories: tuple[entities.Category, ...]
    products: tuple[entities.Product, ...]
    orders: tuple[entities.Order, ...]
    order_items: tuple[entities.OrderItem, ...]
    payments: tuple[entities.Payment, ...]
    shipments: tuple[entities.Shipment, ...]
    coupons: tuple[entities.Coupon, ...]
    reviews: tuple[entities.Review, ...]


@cache
def load_dataset() -> Dataset:
    random = Random(RANDOM_SEED)
    customers = generate_customers(random)
    generator = OrderGenerator(random, customers)
    generator.generate_orders()
    return Dataset(
        customers=customers,
        categories=CATEGORIES,
        products=PRODUCTS,
        orders=tuple(generator.orders),
        order_items=tuple(generator.items),
        payments=tuple(generator.payments),
        shipments=tuple(generator.shipments),
        coupons=COUPONS,
        reviews=generate_reviews(random, generator.orders, generator.items, generator.shipments),
    )
