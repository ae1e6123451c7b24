"""Products, stock, search, sorting and paging."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum

from practice_shop.domain.entities import Product
from practice_shop.domain.errors import ErrorKind, InvalidFieldError, ShopError
from practice_shop.domain.state import ShopState

DEFAULT_PAGE_SIZE = 12
MAX_PAGE_SIZE = 50
MAX_SEARCH_LENGTH = 50
LOW_STOCK_THRESHOLD = 5


class ProductSort(StrEnum):
    FEATURED = "featured"
    PRICE_ASCENDING = "price_asc"
    PRICE_DESCENDING = "price_desc"
    NAME = "name"


class Availability(StrEnum):
    IN_STOCK = "in_stock"
    LOW_STOCK = "low_stock"
    SOLD_OUT = "sold_out"


@dataclass(frozen=True)
class ProductQuery:
    search: str = ""
    category_id: int | None = None
    in_stock_only: bool = False
    sort: ProductSort = ProductSort.FEATURED
    page: int = 1
    page_size: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class ProductPage:
    products: list[Product]
    page: int
    page_count: int
    total_count: int


def get_availability(product: Product) -> Availability:
    if product.stock <= 0:
        return Availability.SOLD_OUT
    if product.stock <= LOW_STOCK_THRESHOLD:
        return Availability.LOW_STOCK
    return Availability.IN_STOCK


def normalize_search_text(text: str) -> str:
    # Phone keyboards type U+2019 for an apostrophe.
    return " ".join(text.replace("\u2019", "'").casefold().split())


class CatalogPolicy:
    def filter_by_search(self, products: Sequence[Product], search: str) -> list[Product]:
        term = normalize_search_text(search)
        return [product for product in products if term in product.name.casefold()]

    def filter_in_stock(self, products: Sequence[Product]) -> list[Product]:
        return [product for product in products if product.stock > 0]

    def sort_products(self, products: Sequence[Product], sort: ProductSort) -> list[Product]:
        match sort:
            case ProductSort.FEATURED:
                return list(products)
            case ProductSort.PRICE_ASCENDING:
                return sorted(products, key=lambda product: product.price_cents)
            case ProductSort.PRICE_DESCENDING:
                return sorted(products, key=lambda product: -product.price_cents)
            case ProductSort.NAME:
                return sorted(products, key=lambda product: product.name.casefold())

    def count_pages(self, total_count: int, page_size: int) -> int:
        return max(1, math.ceil(total_count / page_size))

    def slice_page(self, products: Sequence[Product], page: int, page_size: int) -> list[Product]:
        return list(products[(page - 1) * page_size : page * page_size])


@dataclass
class CatalogService:
    state: ShopState
    initial_products: Sequence[Product]
    policy: CatalogPolicy

    def get_product(self, product_id: int) -> Product:
        for product in self.initial_products:
            if product.id == product_id:
                return self._apply_stock_change(product)
        raise ShopError(ErrorKind.NOT_FOUND, "product_not_found", "We can't find that product.")

    def search_products(self, query: ProductQuery) -> ProductPage:
        if len(query.search.strip()) > MAX_SEARCH_LENGTH:
            raise InvalidFieldError("search", f"Search for up to {MAX_SEARCH_LENGTH} characters.")
        if query.page < 1:
            raise InvalidFieldError("page", "Pages start at 1.")
        if not 1 <= query.page_size <= MAX_PAGE_SIZE:
            raise InvalidFieldError("page_size", f"A page holds 1 to {MAX_PAGE_SIZE} products.")

        products = [
            self._apply_stock_change(product)
            for product in self.initial_products
            if query.category_id in (None, product.category_id)
        ]
        products = self.policy.filter_by_search(products, query.search)
        if query.in_stock_only:
            products = self.policy.filter_in_stock(products)
        products = self.policy.sort_products(products, query.sort)
        return ProductPage(
            products=self.policy.slice_page(products, query.page, query.page_size),
            page=query.page,
            page_count=self.policy.count_pages(len(products), query.page_size),
            total_count=len(products),
        )

    def change_stock(self, product_id: int, unit_count: int) -> None:
        changes = self.state.stock_changes
        changes[product_id] = changes.get(product_id, 0) + unit_count
        self.state.events.record_stock(self.get_product(product_id))

    def _apply_stock_change(self, product: Product) -> Product:
        return replace(product, stock=product.stock + self.state.stock_changes.get(product.id, 0))
