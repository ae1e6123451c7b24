"""Defects in the stored data, which a learner finds with the SQL console."""

from practice_shop.defects.definition import Defect
from practice_shop.sql.data_faults import DataFault

REPEAT_PAYMENT = """
    INSERT INTO payments
    SELECT id + 1000, order_id, amount_cents, status, card_last4, datetime(created_at, '+2 seconds')
    FROM payments
"""


class TwoOrdersPaidTwice(DataFault):
    script = f"{REPEAT_PAYMENT} WHERE order_id IN (5608, 5618)"
    identifying_values = (5608, 5618, 10624, 10635)


class OneOrderPaidTwice(DataFault):
    script = f"{REPEAT_PAYMENT} WHERE order_id = 5618"
    identifying_values = (5618, 10635)


class PaymentWithoutOrder(DataFault):
    script = """
        INSERT INTO payments VALUES (10016, 6044, 4300, 'captured', '7310', '2026-09-30 18:02:11')
    """
    identifying_values = (10016, 6044)


class SubtotalOmitsUnit(DataFault):
    script = "UPDATE order_items SET quantity = 3 WHERE order_id = 5622 AND product_id = 102"
    identifying_values = (5622,)


class TotalIgnoresDiscount(DataFault):
    script = """
        UPDATE orders SET total_cents = 13850 WHERE id = 5620;
        UPDATE payments SET amount_cents = 13850 WHERE order_id = 5620
    """
    identifying_values = (5620, 13850)


class TwoReturnsNotRefunded(DataFault):
    script = "UPDATE payments SET status = 'captured' WHERE order_id IN (5732, 5750)"
    identifying_values = (5732, 5750, 9751, 9772)


class OneReturnNotRefunded(DataFault):
    script = "UPDATE payments SET status = 'captured' WHERE order_id = 5750"
    identifying_values = (5750, 9772)


class DeliveredBeforeShipped(DataFault):
    script = "UPDATE shipments SET delivered_at = '2026-07-28 00:25:42' WHERE order_id = 5611"
    identifying_values = (5611, "MB044433509", "2026-07-28 00:25:42")


class DeliveredWithoutShipment(DataFault):
    script = "DELETE FROM shipments WHERE order_id = 5615"
    identifying_values = (5615,)


class CouponUsedTwice(DataFault):
    script = """
        UPDATE orders SET coupon_code = 'NIGHT10', discount_cents = 1000, total_cents = 5300
        WHERE id = 5886;
        UPDATE payments SET amount_cents = 5300 WHERE order_id = 5886
    """
    identifying_values = (5886, 83)


class NegativeStock(DataFault):
    script = "UPDATE products SET stock = -3 WHERE id = 127"
    identifying_values = (127, "Moon globe", -3)


class RatingAboveMaximum(DataFault):
    script = "UPDATE reviews SET rating = 6 WHERE id = 120"
    identifying_values = (120, 6)


DEFECTS = (
    Defect("data-order-paid-twice", TwoOrdersPaidTwice, OneOrderPaidTwice),
    Defect("data-payment-without-order", PaymentWithoutOrder),
    Defect("data-subtotal-differs-from-items", SubtotalOmitsUnit),
    Defect("data-total-ignores-discount", TotalIgnoresDiscount),
    Defect("data-return-not-refunded", TwoReturnsNotRefunded, OneReturnNotRefunded),
    Defect("data-delivered-before-shipped", DeliveredBeforeShipped),
    Defect("data-delivered-without-shipment", DeliveredWithoutShipment),
    Defect("data-coupon-used-twice", CouponUsedTwice),
    Defect("data-negative-stock", NegativeStock),
    Defect("data-rating-above-maximum", RatingAboveMaximum),
)
