"""Layout and accessibility defects."""

from practice_shop.defects.definition import Defect
from practice_shop.domain.entities import Product
from practice_shop.storefront.presentation import PageName, PageSettings, PresentationPolicy


def override_page_style(
    page: PageName, faulty_page: PageName, style: dict[str, str]
) -> PageSettings:
    settings = PresentationPolicy().get_page_settings(page)
    return settings.override_style(style) if page is faulty_page else settings


class ProductNamesClipped(PresentationPolicy):
    def get_page_settings(self, page: PageName) -> PageSettings:
        style = {"name-width": "9ch", "name-wrap": "nowrap"}
        return override_page_style(page, PageName.CATALOG, style)


class CheckoutOverflows(PresentationPolicy):
    def get_page_settings(self, page: PageName) -> PageSettings:
        style = {"address-width": "560px", "summary-width": "560px"}
        return override_page_style(page, PageName.CHECKOUT, style)


class CheckoutSummaryOverflows(PresentationPolicy):
    def get_page_settings(self, page: PageName) -> PageSettings:
        return override_page_style(page, PageName.CHECKOUT, {"summary-width": "560px"})


class PriceLowContrast(PresentationPolicy):
    def get_page_settings(self, page: PageName) -> PageSettings:
        return override_page_style(page, PageName.PRODUCT, {"price-color": "#e6dcc6"})


class StepperTooSmall(PresentationPolicy):
    def get_page_settings(self, page: PageName) -> PageSettings:
        return override_page_style(page, PageName.BASKET, {"stepper-size": "18px"})


class AccountLabelsHidden(PresentationPolicy):
    def get_page_settings(self, page: PageName) -> PageSettings:
        return override_page_style(page, PageName.ACCOUNT, {"label-display": "none"})


class ImageDescriptionIsFilename(PresentationPolicy):
    def get_image_description(self, product: Product) -> str:
        return f"IMG_{product.id:04}_final.png"


DEFECTS = (
    Defect("product-names-clipped", ProductNamesClipped),
    Defect("checkout-overflows", CheckoutOverflows, CheckoutSummaryOverflows),
    Defect("price-low-contrast", PriceLowContrast),
    Defect("stepper-too-small", StepperTooSmall),
    Defect("account-labels-hidden", AccountLabelsHidden),
    Defect("image-description-is-filename", ImageDescriptionIsFilename),
)
