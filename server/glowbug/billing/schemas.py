"""Requests of the billing endpoint."""

from pydantic import Field

from glowbug.core.schemas import Schema

MAX_RECEIPT_LENGTH = 20_000


class SubmitReceiptRequest(Schema):
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)
