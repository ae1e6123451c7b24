"""Errors of receipt submission."""

from glowbug.core.errors import ApiError


class ReceiptInUseError(ApiError):
    status_code = 409
    code = "receipt_in_use"
    message = "The subscription of this receipt belongs to another account."


class InvalidReceiptError(ApiError):
    status_code = 422
    code = "invalid_receipt"
    message = "The store did not confirm this receipt."
