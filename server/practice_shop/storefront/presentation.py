"""Texts, image addresses and style values that the storefront takes from the server."""

from dataclasses import dataclass, field, replace
from enum import StrEnum

from practice_shop.domain.entities import Product
from practice_shop.domain.pricing import FREE_DELIVERY_THRESHOLD_CENTS, format_money


class PageName(StrEnum):
    CATALOG = "catalog"
    PRODUCT = "product"
    BASKET = "basket"
    CHECKOUT = "checkout"
    ORDERS = "orders"
    ACCOUNT = "account"


@dataclass(frozen=True)
class PageSettings:
    text: dict[str, str] = field(default_factory=dict)
    style: dict[str, str] = field(default_factory=dict)
    """CSS custom properties, named without the leading dashes."""

    def override_text(self, values: dict[str, str]) -> "PageSettings":
        return replace(self, text=self.text | values)

    def override_style(self, values: dict[str, str]) -> "PageSettings":
        return replace(self, style=self.style | values)


PAGE_SETTINGS = {
    PageName.CATALOG: PageSettings(
        text={
            "heading": "Good things for the night",
            "banner": f"Free delivery from {format_money(FREE_DELIVERY_THRESHOLD_CENTS)}",
        },
        style={"card-gap": "12px", "name-width": "100%", "name-wrap": "normal"},
    ),
    PageName.PRODUCT: PageSettings(
        text={"returns": "Free returns for 30 days after delivery."},
        style={"price-color": "#14303a", "price-size": "1.5rem"},
    ),
    PageName.BASKET: PageSettings(
        text={"heading": "Your basket"},
        style={"thumbnail-size": "72px", "stepper-size": "44px"},
    ),
    PageName.CHECKOUT: PageSettings(
        text={"heading": "Checkout"},
        style={"address-width": "0px", "summary-width": "0px"},
    ),
    PageName.ORDERS: PageSettings(
        text={"heading": "Your orders", "locale": "en-US"},
        style={"thumbnail-size": "48px"},
    ),
    PageName.ACCOUNT: PageSettings(
        text={"heading": "Your account"},
        style={"label-display": "block"},
    ),
}


class PresentationPolicy:
    def get_page_settings(self, page: PageName) -> PageSettings:
        return PAGE_SETTINGS[page]

    def get_image_filename(self, product: Product) -> str:
        return f"{product.id}.svg"

    def get_image_description(self, product: Product) -> str:
        return product.name
