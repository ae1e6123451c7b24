"""Obvious defects on the main path from the catalog to the basket."""

from collections.abc import Sequence

from practice_shop.defects.definition import Defect
from practice_shop.domain.basket import BasketPolicy
from practice_shop.domain.catalog import CatalogPolicy, ProductSort
from practice_shop.domain.entities import Product
from practice_shop.domain.pricing import PricingPolicy
from practice_shop.domain.state import BasketLine
from practice_shop.storefront.presentation import PageName, PageSettings, PresentationPolicy

CAMP_LANTERN_ID = 104
TEAPOT_IMAGE_FILENAME = "112.svg"


class BannerWrongAmount(PresentationPolicy):
    def get_page_settings(self, page: PageName) -> PageSettings:
        settings = super().get_page_settings(page)
        if page is PageName.CATALOG:
            return settings.override_text({"banner": "Free delivery from $57.00"})
        return settings


class LanternWrongImage(PresentationPolicy):
    def get_image_filename(self, product: Product) -> str:
        if product.id == CAMP_LANTERN_ID:
            return TEAPOT_IMAGE_FILENAME
        return super().get_image_filename(product)


class PriceSortReversed(CatalogPolicy):
    def sort_products(self, products: Sequence[Product], sort: ProductSort) -> list[Product]:
        if sort is ProductSort.PRICE_ASCENDING:
            return super().sort_products(products, ProductSort.PRICE_DESCENDING)
        return super().sort_products(products, sort)


class LineTotalIgnoresQuantity(PricingPolicy):
    def calculate_line_total(self, unit_price_cents: int, quantity: int) -> int:
        return unit_price_cents


class BadgeCountsLines(BasketPolicy):
    def count_items(self, lines: Sequence[BasketLine]) -> int:
        return len(lines)


class RemovesFirstLine(BasketPolicy):
    def remove_line(self, lines: Sequence[BasketLine], index: int) -> list[BasketLine]:
        return super().remove_line(lines, 0)


class RemovesAtMostSecondLine(BasketPolicy):
    def remove_line(self, lines: Sequence[BasketLine], index: int) -> list[BasketLine]:
        return super().remove_line(lines, min(index, 1))


DEFECTS = (
    Defect("banner-wrong-amount", BannerWrongAmount),
    Defect("lantern-wrong-image", LanternWrongImage),
    Defect("price-sort-reversed", PriceSortReversed),
    Defect("line-total-ignores-quantity", LineTotalIgnoresQuantity),
    Defect("badge-counts-lines", BadgeCountsLines),
    Defect("remove-deletes-wrong-line", RemovesFirstLine, RemovesAtMostSecondLine),
)
