"""The billing endpoint."""

from fastapi import APIRouter

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.accounts.schemas import AccountRecord
from glowbug.billing import service
from glowbug.billing.errors import InvalidReceiptError, ReceiptInUseError
from glowbug.billing.schemas import SubmitReceiptRequest
from glowbug.core.dependencies import DatabaseSession
from glowbug.core.errors import InvalidRequestError, describe_errors
from glowbug.services import AppServices

router = APIRouter(tags=["billing"])


@router.post(
    "/receipts",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, ReceiptInUseError, InvalidReceiptError, InvalidRequestError
    ),
)
async def submit_receipt(
    body: SubmitReceiptRequest, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> AccountRecord:
    """Store the current state of the receipt's subscription and return the resulting account."""
    subscription = await services.purchase_verifier.verify_receipt(body.receipt)
    if subscription is None:
        raise InvalidReceiptError
    await service.store_subscription(session, user.id, subscription)
    return await service.read_account_record(session, user.id)
