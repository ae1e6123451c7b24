"""The console's tables. Comments are shown to learners in the schema browser."""

from sqlalchemy import Boolean, Column, Date, DateTime, ForeignKey, Integer, MetaData, Table, Text

metadata = MetaData()

Table(
    "customers",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("name", Text, nullable=False),
    Column("email", Text, nullable=False),
    Column("phone", Text, comment="Ten digits, if the customer gave a number"),
    Column("street", Text, nullable=False),
    Column("city", Text, nullable=False),
    Column("zip_code", Text, nullable=False, comment="Five digits"),
    Column("is_member", Boolean, nullable=False, comment="1 for a member, otherwise 0"),
    Column("created_at", DateTime, nullable=False, comment="When the account was opened, in UTC"),
    comment="One row for each account",
)
Table(
    "categories",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("name", Text, nullable=False),
    comment="The shop's departments",
)
Table(
    "products",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("category_id", Integer, ForeignKey("categories.id"), nullable=False),
    Column("name", Text, nullable=False),
    Column("price_cents", Integer, nullable=False, comment="2499 means $24.99"),
    Column("stock", Integer, nullable=False, comment="Units left to sell"),
    Column("description", Text, nullable=False),
    comment="Everything that the shop sells",
)
Table(
    "orders",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("customer_id", Integer, ForeignKey("customers.id"), nullable=False),
    Column(
        "status",
        Text,
        nullable=False,
        comment="placed, paid, packed, shipped, delivered, cancelled or returned",
    ),
    Column("delivery_method", Text, nullable=False, comment="standard or express"),
    Column("coupon_code", Text, ForeignKey("coupons.code"), comment="NULL without a coupon"),
    Column("subtotal_cents", Integer, nullable=False, comment="The price of the items"),
    Column("discount_cents", Integer, nullable=False, comment="What the coupon took off"),
    Column("delivery_cents", Integer, nullable=False, comment="The delivery fee"),
    Column("total_cents", Integer, nullable=False, comment="Subtotal - discount + delivery"),
    Column("created_at", DateTime, nullable=False, comment="When the order was placed, in UTC"),
    comment="One row for each order",
)
Table(
    "order_items",
    metadata,
    Column("order_id", Integer, ForeignKey("orders.id"), primary_key=True),
    Column("product_id", Integer, ForeignKey("products.id"), primary_key=True),
    Column("quantity", Integer, nullable=False),
    Column("unit_price_cents", Integer, nullable=False, comment="The price of one, when ordered"),
    comment="One row for each product in an order",
)
Table(
    "payments",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("order_id", Integer, ForeignKey("orders.id"), nullable=False, index=True),
    Column("amount_cents", Integer, nullable=False),
    Column("status", Text, nullable=False, comment="captured (money taken), declined or refunded"),
    Column("card_last4", Text, nullable=False, comment="The card's last four digits"),
    Column("created_at", DateTime, nullable=False, comment="When the card was tried, in UTC"),
    comment="One row for each attempt to pay",
)
Table(
    "shipments",
    metadata,
    Column("order_id", Integer, ForeignKey("orders.id"), primary_key=True),
    Column("carrier", Text, nullable=False, comment="Owl Post or Comet Express"),
    Column("tracking_number", Text, nullable=False),
    Column("shipped_at", DateTime, nullable=False, comment="When the parcel left, in UTC"),
    Column("delivered_at", DateTime, comment="NULL while the parcel is on its way"),
    comment="One row for each order that has left the warehouse",
)
Table(
    "coupons",
    metadata,
    Column("code", Text, primary_key=True),
    Column("discount_cents", Integer, nullable=False),
    Column("min_subtotal_cents", Integer, nullable=False, comment="The smallest subtotal allowed"),
    Column("expires_on", Date, comment="The last valid day, or NULL if there is none"),
    comment="Discount codes",
)
Table(
    "reviews",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("product_id", Integer, ForeignKey("products.id"), nullable=False),
    Column("customer_id", Integer, ForeignKey("customers.id"), nullable=False),
    Column("rating", Integer, nullable=False, comment="1 to 5 stars"),
    Column("comment", Text, comment="NULL if the customer gave only stars"),
    Column("created_at", DateTime, nullable=False, comment="When it was written, in UTC"),
    comment="Customers' ratings of products",
)
Table(
    "addresses",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("customer_id", Integer, ForeignKey("customers.id"), nullable=False),
    Column("street", Text, nullable=False),
    Column("city", Text, nullable=False),
    Column("zip_code", Text, nullable=False, comment="Five digits"),
    comment="A new table, copied from customers and not in use yet",
)
