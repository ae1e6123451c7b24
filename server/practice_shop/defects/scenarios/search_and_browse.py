"""Defects in search, filtering, sorting and paging."""

from collections.abc import Sequence

from practice_shop.defects.definition import Defect
from practice_shop.domain.catalog import CatalogPolicy, ProductSort
from practice_shop.domain.entities import Product


class SearchCaseSensitive(CatalogPolicy):
    def filter_by_search(self, products: Sequence[Product], search: str) -> list[Product]:
        return super().filter_by_search(products, search) if search == search.lower() else []


class SearchCaseSensitiveAfterFirstLetter(CatalogPolicy):
    def filter_by_search(self, products: Sequence[Product], search: str) -> list[Product]:
        remainder = search.strip()[1:]
        return super().filter_by_search(products, search) if remainder == remainder.lower() else []


class SearchKeepsOuterSpaces(CatalogPolicy):
    def filter_by_search(self, products: Sequence[Product], search: str) -> list[Product]:
        return super().filter_by_search(products, search) if search == search.strip() else []


class InStockFilterHidesLastUnit(CatalogPolicy):
    def filter_in_stock(self, products: Sequence[Product]) -> list[Product]:
        return [product for product in products if product.stock > 1]


class PriceSortedAsText(CatalogPolicy):
    def sort_products(self, products: Sequence[Product], sort: ProductSort) -> list[Product]:
        if sort in (ProductSort.PRICE_ASCENDING, ProductSort.PRICE_DESCENDING):
            is_descending = sort is ProductSort.PRICE_DESCENDING
            return sorted(
                products, key=lambda product: str(product.price_cents), reverse=is_descending
            )
        return super().sort_products(products, sort)


class PageRepeatsProduct(CatalogPolicy):
    def slice_page(self, products: Sequence[Product], page: int, page_size: int) -> list[Product]:
        return list(products[max(0, (page - 1) * page_size - 1) : page * page_size])


class LastPageMissing(CatalogPolicy):
    def count_pages(self, total_count: int, page_size: int) -> int:
        return max(1, total_count // page_size)


DEFECTS = (
    Defect("search-case-sensitive", SearchCaseSensitive, SearchCaseSensitiveAfterFirstLetter),
    Defect("search-keeps-outer-spaces", SearchKeepsOuterSpaces),
    Defect("in-stock-filter-hides-last-unit", InStockFilterHidesLastUnit),
    Defect("price-sorted-as-text", PriceSortedAsText),
    Defect("page-repeats-product", PageRepeatsProduct),
    Defect("last-page-missing", LastPageMissing),
)
