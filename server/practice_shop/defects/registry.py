"""Every scenario's defects, by scenario ID."""

from practice_shop.defects.definition import Defect
from practice_shop.defects.scenarios import (
    account_forms,
    checkout_complaints,
    data_audit,
    delivery_rules,
    graphql_api,
    grpc_api,
    hidden_errors,
    opening_night,
    order_states,
    rest_api,
    search_and_browse,
    shop_limits,
    small_screens,
    soap_api,
    unscripted_shopping,
    websocket_api,
)

STOREFRONT_SCENARIO_DEFECTS: dict[str, tuple[Defect, ...]] = {
    "opening-night": opening_night.DEFECTS,
    "account-forms": account_forms.DEFECTS,
    "search-and-browse": search_and_browse.DEFECTS,
    "shop-limits": shop_limits.DEFECTS,
    "delivery-rules": delivery_rules.DEFECTS,
    "order-states": order_states.DEFECTS,
    "small-screens": small_screens.DEFECTS,
    "checkout-complaints": checkout_complaints.DEFECTS,
    "hidden-errors": hidden_errors.DEFECTS,
    "unscripted-shopping": unscripted_shopping.DEFECTS,
}
SANDBOX_SCENARIO_DEFECTS: dict[str, tuple[Defect, ...]] = {
    "rest-api": rest_api.DEFECTS,
    "graphql-api": graphql_api.DEFECTS,
    "grpc-api": grpc_api.DEFECTS,
    "websocket-api": websocket_api.DEFECTS,
    "soap-api": soap_api.DEFECTS,
}
DATA_SCENARIO_DEFECTS: dict[str, tuple[Defect, ...]] = {"data-audit": data_audit.DEFECTS}
SCENARIO_DEFECTS = STOREFRONT_SCENARIO_DEFECTS | SANDBOX_SCENARIO_DEFECTS | DATA_SCENARIO_DEFECTS

DEFECTS_BY_ID = {defect.id: defect for defects in SCENARIO_DEFECTS.values() for defect in defects}
