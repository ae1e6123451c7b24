import datetime

from google.protobuf import timestamp_pb2 as _timestamp_pb2
from google.protobuf.internal import containers as _containers
from google.protobuf.internal import enum_type_wrapper as _enum_type_wrapper
from google.protobuf import descriptor as _descriptor
from google.protobuf import message as _message
from collections.abc import Iterable as _Iterable, Mapping as _Mapping
from typing import ClassVar as _ClassVar, Optional as _Optional, Union as _Union

DESCRIPTOR: _descriptor.FileDescriptor

class DeliveryMethod(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
    __slots__ = ()
    DELIVERY_METHOD_UNSPECIFIED: _ClassVar[DeliveryMethod]
    STANDARD: _ClassVar[DeliveryMethod]
    EXPRESS: _ClassVar[DeliveryMethod]

class OrderStatus(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
    __slots__ = ()
    ORDER_STATUS_UNSPECIFIED: _ClassVar[OrderStatus]
    PLACED: _ClassVar[OrderStatus]
    PAID: _ClassVar[OrderStatus]
    PACKED: _ClassVar[OrderStatus]
    SHIPPED: _ClassVar[OrderStatus]
    DELIVERED: _ClassVar[OrderStatus]
    CANCELLED: _ClassVar[OrderStatus]
    RETURNED: _ClassVar[OrderStatus]
DELIVERY_METHOD_UNSPECIFIED: DeliveryMethod
STANDARD: DeliveryMethod
EXPRESS: DeliveryMethod
ORDER_STATUS_UNSPECIFIED: OrderStatus
PLACED: OrderStatus
PAID: OrderStatus
PACKED: OrderStatus
SHIPPED: OrderStatus
DELIVERED: OrderStatus
CANCELLED: OrderStatus
RETURNED: OrderStatus

class Product(_message.Message):
    __slots__ = ("id", "name", "price", "stock", "category_id", "price_cents", "rating")
    ID_FIELD_NUMBER: _ClassVar[int]
    NAME_FIELD_NUMBER: _ClassVar[int]
    PRICE_FIELD_NUMBER: _ClassVar[int]
    STOCK_FIELD_NUMBER: _ClassVar[int]
    CATEGORY_ID_FIELD_NUMBER: _ClassVar[int]
    PRICE_CENTS_FIELD_NUMBER: _ClassVar[int]
    RATING_FIELD_NUMBER: _ClassVar[int]
    id: int
    name: str
    price: float
    stock: int
    category_id: int
    price_cents: int
    rating: float
    def __init__(self, id: _Optional[int] = ..., name: _Optional[str] = ..., price: _Optional[float] = ..., stock: _Optional[int] = ..., category_id: _Optional[int] = ..., price_cents: _Optional[int] = ..., rating: _Optional[float] = ...) -> None: ...

class GetProductRequest(_message.Message):
    __slots__ = ("id",)
    ID_FIELD_NUMBER: _ClassVar[int]
    id: int
    def __init__(self, id: _Optional[int] = ...) -> None: ...

class ListProductsRequest(_message.Message):
    __slots__ = ("search", "category_id", "in_stock_only")
    SEARCH_FIELD_NUMBER: _ClassVar[int]
    CATEGORY_ID_FIELD_NUMBER: _ClassVar[int]
    IN_STOCK_ONLY_FIELD_NUMBER: _ClassVar[int]
    search: str
    category_id: int
    in_stock_only: bool
    def __init__(self, search: _Optional[str] = ..., category_id: _Optional[int] = ..., in_stock_only: _Optional[bool] = ...) -> None: ...

class Profile(_message.Message):
    __slots__ = ("name", "email", "phone", "is_member")
    NAME_FIELD_NUMBER: _ClassVar[int]
    EMAIL_FIELD_NUMBER: _ClassVar[int]
    PHONE_FIELD_NUMBER: _ClassVar[int]
    IS_MEMBER_FIELD_NUMBER: _ClassVar[int]
    name: str
    email: str
    phone: str
    is_member: bool
    def __init__(self, name: _Optional[str] = ..., email: _Optional[str] = ..., phone: _Optional[str] = ..., is_member: _Optional[bool] = ...) -> None: ...

class GetProfileRequest(_message.Message):
    __slots__ = ()
    def __init__(self) -> None: ...

class UpdateProfileRequest(_message.Message):
    __slots__ = ("name", "phone", "is_member")
    NAME_FIELD_NUMBER: _ClassVar[int]
    PHONE_FIELD_NUMBER: _ClassVar[int]
    IS_MEMBER_FIELD_NUMBER: _ClassVar[int]
    name: str
    phone: str
    is_member: bool
    def __init__(self, name: _Optional[str] = ..., phone: _Optional[str] = ..., is_member: _Optional[bool] = ...) -> None: ...

class QuoteDeliveryRequest(_message.Message):
    __slots__ = ("method", "subtotal_cents")
    METHOD_FIELD_NUMBER: _ClassVar[int]
    SUBTOTAL_CENTS_FIELD_NUMBER: _ClassVar[int]
    method: DeliveryMethod
    subtotal_cents: int
    def __init__(self, method: _Optional[_Union[DeliveryMethod, str]] = ..., subtotal_cents: _Optional[int] = ...) -> None: ...

class DeliveryQuote(_message.Message):
    __slots__ = ("carrier", "fee_cents")
    CARRIER_FIELD_NUMBER: _ClassVar[int]
    FEE_CENTS_FIELD_NUMBER: _ClassVar[int]
    carrier: str
    fee_cents: int
    def __init__(self, carrier: _Optional[str] = ..., fee_cents: _Optional[int] = ...) -> None: ...

class Item(_message.Message):
    __slots__ = ("product_id", "quantity")
    PRODUCT_ID_FIELD_NUMBER: _ClassVar[int]
    QUANTITY_FIELD_NUMBER: _ClassVar[int]
    product_id: int
    quantity: int
    def __init__(self, product_id: _Optional[int] = ..., quantity: _Optional[int] = ...) -> None: ...

class Basket(_message.Message):
    __slots__ = ("items", "subtotal_cents")
    ITEMS_FIELD_NUMBER: _ClassVar[int]
    SUBTOTAL_CENTS_FIELD_NUMBER: _ClassVar[int]
    items: _containers.RepeatedCompositeFieldContainer[Item]
    subtotal_cents: int
    def __init__(self, items: _Optional[_Iterable[_Union[Item, _Mapping]]] = ..., subtotal_cents: _Optional[int] = ...) -> None: ...

class StockAnswer(_message.Message):
    __slots__ = ("product_id", "available", "stock")
    PRODUCT_ID_FIELD_NUMBER: _ClassVar[int]
    AVAILABLE_FIELD_NUMBER: _ClassVar[int]
    STOCK_FIELD_NUMBER: _ClassVar[int]
    product_id: int
    available: bool
    stock: int
    def __init__(self, product_id: _Optional[int] = ..., available: _Optional[bool] = ..., stock: _Optional[int] = ...) -> None: ...

class Order(_message.Message):
    __slots__ = ("id", "status", "items", "delivery_method", "discount_cents", "delivery_cents", "total_cents", "created_at")
    ID_FIELD_NUMBER: _ClassVar[int]
    STATUS_FIELD_NUMBER: _ClassVar[int]
    ITEMS_FIELD_NUMBER: _ClassVar[int]
    DELIVERY_METHOD_FIELD_NUMBER: _ClassVar[int]
    DISCOUNT_CENTS_FIELD_NUMBER: _ClassVar[int]
    DELIVERY_CENTS_FIELD_NUMBER: _ClassVar[int]
    TOTAL_CENTS_FIELD_NUMBER: _ClassVar[int]
    CREATED_AT_FIELD_NUMBER: _ClassVar[int]
    id: int
    status: OrderStatus
    items: _containers.RepeatedCompositeFieldContainer[Item]
    delivery_method: DeliveryMethod
    discount_cents: int
    delivery_cents: int
    total_cents: int
    created_at: _timestamp_pb2.Timestamp
    def __init__(self, id: _Optional[int] = ..., status: _Optional[_Union[OrderStatus, str]] = ..., items: _Optional[_Iterable[_Union[Item, _Mapping]]] = ..., delivery_method: _Optional[_Union[DeliveryMethod, str]] = ..., discount_cents: _Optional[int] = ..., delivery_cents: _Optional[int] = ..., total_cents: _Optional[int] = ..., created_at: _Optional[_Union[datetime.datetime, _timestamp_pb2.Timestamp, _Mapping]] = ...) -> None: ...

class PlaceOrderRequest(_message.Message):
    __slots__ = ("items", "delivery_method", "coupon_code")
    ITEMS_FIELD_NUMBER: _ClassVar[int]
    DELIVERY_METHOD_FIELD_NUMBER: _ClassVar[int]
    COUPON_CODE_FIELD_NUMBER: _ClassVar[int]
    items: _containers.RepeatedCompositeFieldContainer[Item]
    delivery_method: DeliveryMethod
    coupon_code: str
    def __init__(self, items: _Optional[_Iterable[_Union[Item, _Mapping]]] = ..., delivery_method: _Optional[_Union[DeliveryMethod, str]] = ..., coupon_code: _Optional[str] = ...) -> None: ...

class GetOrderRequest(_message.Message):
    __slots__ = ("id",)
    ID_FIELD_NUMBER: _ClassVar[int]
    id: int
    def __init__(self, id: _Optional[int] = ...) -> None: ...

class PayOrderRequest(_message.Message):
    __slots__ = ("id", "card")
    ID_FIELD_NUMBER: _ClassVar[int]
    CARD_FIELD_NUMBER: _ClassVar[int]
    id: int
    card: str
    def __init__(self, id: _Optional[int] = ..., card: _Optional[str] = ...) -> None: ...

class CancelOrderRequest(_message.Message):
    __slots__ = ("id",)
    ID_FIELD_NUMBER: _ClassVar[int]
    id: int
    def __init__(self, id: _Optional[int] = ...) -> None: ...

class WatchEventsRequest(_message.Message):
    __slots__ = ("after",)
    AFTER_FIELD_NUMBER: _ClassVar[int]
    after: int
    def __init__(self, after: _Optional[int] = ...) -> None: ...

class Event(_message.Message):
    __slots__ = ("sequence", "order", "stock")
    SEQUENCE_FIELD_NUMBER: _ClassVar[int]
    ORDER_FIELD_NUMBER: _ClassVar[int]
    STOCK_FIELD_NUMBER: _ClassVar[int]
    sequence: int
    order: OrderChange
    stock: StockChange
    def __init__(self, sequence: _Optional[int] = ..., order: _Optional[_Union[OrderChange, _Mapping]] = ..., stock: _Optional[_Union[StockChange, _Mapping]] = ...) -> None: ...

class OrderChange(_message.Message):
    __slots__ = ("order_id", "status")
    ORDER_ID_FIELD_NUMBER: _ClassVar[int]
    STATUS_FIELD_NUMBER: _ClassVar[int]
    order_id: int
    status: OrderStatus
    def __init__(self, order_id: _Optional[int] = ..., status: _Optional[_Union[OrderStatus, str]] = ...) -> None: ...

class StockChange(_message.Message):
    __slots__ = ("product_id", "stock")
    PRODUCT_ID_FIELD_NUMBER: _ClassVar[int]
    STOCK_FIELD_NUMBER: _ClassVar[int]
    product_id: int
    stock: int
    def __init__(self, product_id: _Optional[int] = ..., stock: _Optional[int] = ...) -> None: ...
