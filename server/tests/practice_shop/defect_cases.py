"""For each defect: a probe, its arguments, the faulty result and the correct result."""

from tests.practice_shop import probes as p

COUPON = {"coupon": "NIGHT10"}
EXPRESS = {"method": "express"}
MEMBER = {"is_member": True}
FOUR_LINES = {105: 1, 109: 1, 111: 1, 133: 1}

# fmt: off
DEFECT_CASES = {
    "banner-wrong-amount": (
        p.get_page_setting, ["catalog", "banner"],
        "Free delivery from $57.00", "Free delivery from $75.00",
    ),
    "lantern-wrong-image": (
        p.get_image_field, [104, "url"], "images/products/112.svg", "images/products/104.svg",
    ),
    "price-sort-reversed": (p.get_first_product_id, [{"sort": "price_asc"}], 125, 129),
    "line-total-ignores-quantity": (p.get_basket_field, ["subtotalCents", {106: 2}], 2500, 5000),
    "badge-counts-lines": (p.get_basket_field, ["itemCount", {106: 3}], 1, 3),
    "remove-deletes-wrong-line": (p.get_lines_after_removal, [102], [102, 103], [101, 103]),

    "email-format-unchecked": (p.get_profile_status, ["email", "robin.example"], 200, 422),
    "name-rejects-punctuation": (p.get_profile_status, ["name", "Pat O\u2019Brien"], 422, 200),
    "phone-accepts-letters": (p.get_profile_status, ["phone", "call me"], 200, 422),
    "password-rejects-spaces": (p.get_password_status, ["full moon rising"], 422, 204),
    "password-confirmation-ignored": (p.get_password_status, ["moonlight", "sunlight"], 204, 422),
    "zip-code-rejects-leading-zero": (p.get_checkout_status, ["zipCode", "02116"], 422, 201),

    "search-case-sensitive": (p.get_search_field, ["totalCount", {"search": "Lantern"}], 0, 3),
    "search-keeps-outer-spaces": (p.get_search_field, ["totalCount", {"search": "lantern "}], 0, 3),
    "in-stock-filter-hides-last-unit": (
        p.get_search_field, ["totalCount", {"search": "honey", "inStock": True}], 0, 1,
    ),
    "price-sorted-as-text": (p.get_first_product_id, [{"sort": "price_asc"}], 133, 129),
    "page-repeats-product": (p.get_first_product_id, [{"page": 2}], 112, 113),
    "last-page-missing": (p.get_search_field, ["pageCount", {}], 3, 4),

    "coupon-refused-at-minimum": (p.get_coupon_status, ["NIGHT10", {106: 2}], 422, 200),
    "delivery-charged-at-threshold": (p.get_delivery_fee, [{106: 3}], 500, 0),
    "quantity-eleven-accepted": (p.get_add_status, [104, 11], 201, 422),
    "last-unit-refused": (p.get_add_status, [107, 3], 409, 201),
    "password-length-off-by-one": (p.get_password_status, ["x" * 7], 204, 422),
    "return-refused-on-last-day": (p.get_return_status, [5773], 409, 200),

    "express-free-for-members": (p.get_delivery_fee, [{104: 1}, MEMBER | EXPRESS], 0, 1200),
    "express-free-over-threshold": (p.get_delivery_fee, [{106: 4}, EXPRESS], 0, 1200),
    "threshold-ignores-discount": (p.get_delivery_fee, [{106: 3}, COUPON], 0, 500),
    "coupon-cancels-member-delivery": (p.get_delivery_fee, [{106: 2}, MEMBER | COUPON], 500, 0),
    "coupon-reusable": (p.get_coupon_reuse_status, [], 200, 409),
    "expired-coupon-accepted": (p.get_coupon_status, ["SPRING5", {106: 2}], 200, 422),

    "shipped-order-cancellable": (p.get_action_status, ["pay", "pack", "ship", "cancel"], 200, 409),
    "unpaid-order-packable": (p.get_action_status, ["pack"], 200, 409),
    "packed-order-not-cancellable": (p.get_action_status, ["pay", "pack", "cancel"], 409, 200),
    "paid-order-charged-again": (p.get_action_status, ["pay", "pay"], 201, 409),
    "cancel-does-not-restock": (p.get_stock_after_cancel, [], 24, 25),
    "return-not-refunded": (p.get_payment_after_return, [], "captured", "refunded"),

    "product-names-clipped": (p.get_page_setting, ["catalog", "name-wrap"], "nowrap", "normal"),
    "checkout-overflows": (p.get_page_setting, ["checkout", "address-width"], "560px", "0px"),
    "price-low-contrast": (p.get_page_setting, ["product", "price-color"], "#e6dcc6", "#14303a"),
    "stepper-too-small": (p.get_page_setting, ["basket", "stepper-size"], "18px", "44px"),
    "account-labels-hidden": (p.get_page_setting, ["account", "label-display"], "none", "block"),
    "image-description-is-filename": (
        p.get_image_field, [104, "alt"], "IMG_0104_final.png", "Camp lantern",
    ),

    "subtotal-omits-fourth-line": (p.get_basket_field, ["subtotalCents", FOUR_LINES], 2650, 3650),
    "apartment-loses-letter": (p.get_saved_apartment, ["4B"], "4", "4B"),
    "charge-ignores-discount": (p.get_charge_with_coupon, [], 5500, 4500),
    "declined-card-accepted": (p.get_payment_status, ["0002"], 201, 402),
    "basket-kept-after-express": (p.get_count_after_express_order, [], 1, 0),
    "history-oldest-first": (p.get_order_ids, [], [5768, 5773, 5908], [5908, 5773, 5768]),

    "review-apostrophe-fails": (p.get_review_status, ["It's very bright"], 500, 201),
    "unknown-coupon-silent": (p.get_coupon_status, ["NIGHT99", {106: 2}], 200, 422),
    "star-wheel-image-missing": (p.get_image_status, [124], 404, 200),
    "bank-timeout-shows-exception": (p.get_payment_status, ["0119"], 500, 503),
    "orders-page-script-error": (p.get_page_setting, ["orders", "locale"], "en_US", "en-US"),
    "phone-not-saved": (p.get_saved_phone, ["503 555 0142"], None, "5035550142"),

    "discount-kept-below-minimum": (p.get_discount_after_reducing_basket, [], 1000, 0),
    "add-again-replaces-quantity": (p.get_count_after_adding_twice, [], 3, 5),
    "blank-review-accepted": (p.get_review_status, [" " * 12], 201, 422),
    "second-review-accepted": (p.get_review_status, ["Very bright", "Still bright"], 201, 409),
    "review-characters-corrupted": (
        p.get_saved_comment, ["Lit our café"], "Lit our caf?", "Lit our café",
    ),
    "average-rating-rounded-down": (p.get_product_field, [104, "averageRating"], 3.0, 3.9),
}

# The nearby case that still fails after each incomplete fix.
REMAINING_CASES = {
    "remove-deletes-wrong-line": (p.get_lines_after_removal, [103], [101, 103], [101, 102]),
    "email-format-unchecked": (p.get_profile_status, ["email", "robin@"], 200, 422),
    "name-rejects-punctuation": (p.get_profile_status, ["name", "Ana Smith-Jones"], 422, 200),
    "search-case-sensitive": (p.get_search_field, ["totalCount", {"search": "LANTERN"}], 0, 3),
    "delivery-charged-at-threshold": (p.get_delivery_fee, [{122: 1, 133: 1}, COUPON], 500, 0),
    "quantity-eleven-accepted": (p.get_add_status, [104, 10], 422, 201),
    "password-length-off-by-one": (p.get_password_status, ["x" * 65], 204, 422),
    "express-free-over-threshold": (p.get_delivery_fee, [{106: 4}, EXPRESS | COUPON], 0, 1200),
    "shipped-order-cancellable": (
        p.get_action_status, ["pay", "pack", "ship", "deliver", "cancel"], 200, 409,
    ),
    "checkout-overflows": (p.get_page_setting, ["checkout", "summary-width"], "560px", "0px"),
    "subtotal-omits-fourth-line": (
        p.get_basket_field, ["subtotalCents", FOUR_LINES | {113: 1}], 3650, 5150,
    ),
    "review-characters-corrupted": (
        p.get_saved_comment, ["Very bright 🌙"], "Very bright ?", "Very bright 🌙",
    ),
}
# fmt: on
