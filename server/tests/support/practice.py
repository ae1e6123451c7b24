"""A bug report and a test case for the shop-limits scenario."""

LAST_UNIT_REPORT = {
    "scenarioId": "shop-limits",
    "title": "The last 3 headlamps can't be added to the basket",
    "steps": "1. Open Red-light headlamp\n2. Add 3 to the basket",
    "expected": "All 3 are added",
    "actual": "The shop refuses and adds nothing",
    "severity": "high",
    "environment": "iOS 19",
}
COUPON_TEST_CASE = {
    "scenarioId": "shop-limits",
    "requirementId": "shop-limits.coupon",
    "title": "Coupon at the minimum",
    "preconditions": "The subtotal is $50",
    "steps": "Apply NIGHT10",
    "expected": "$10.00 off, unlike at $49.99",
    "status": "not_run",
}
