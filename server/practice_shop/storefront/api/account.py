"""The signed-in customer."""

from fastapi import APIRouter

from glowbug.core.schemas import Schema
from practice_shop.storefront.api.dependencies import CurrentShop, InputText

router = APIRouter(prefix="/account")


class AccountView(Schema):
    id: int
    name: str
    email: str
    phone: str | None
    street: str
    city: str
    zip_code: str
    is_member: bool


class ProfileInput(Schema):
    name: InputText
    email: InputText
    phone: InputText = ""


class MembershipInput(Schema):
    is_member: bool


class PasswordInput(Schema):
    password: InputText
    confirmation: InputText


@router.get("")
async def get_account(shop: CurrentShop) -> AccountView:
    return AccountView(**vars(shop.state.customer))


@router.put("")
async def update_profile(shop: CurrentShop, body: ProfileInput) -> AccountView:
    shop.account.update_profile(body.name, body.email, body.phone)
    return await get_account(shop)


@router.put("/membership")
async def set_membership(shop: CurrentShop, body: MembershipInput) -> AccountView:
    shop.account.set_membership(body.is_member)
    return await get_account(shop)


@router.put("/password", status_code=204)
async def change_password(shop: CurrentShop, body: PasswordInput) -> None:
    shop.account.change_password(body.password, body.confirmation)
