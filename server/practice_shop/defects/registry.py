"""Every scenario's defects, by scenario ID."""

from practice_shop.defects.definition import Defect
from practice_shop.defects.scenarios import (
    account_forms,
    checkout_complaints,
    delivery_rules,
    hidden_errors,
    opening_night,
    order_states,
    search_and_browse,
    shop_limits,
    small_screens,
    unscripted_shopping,
)

SCENARIO_DEFECTS: dict[str, tuple[Defect, ...]] = {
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

DEFECTS_BY_ID = {defect.id: defect for defects in SCENARIO_DEFECTS.values() for defect in defects}
