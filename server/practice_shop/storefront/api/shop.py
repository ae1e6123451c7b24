"""Page settings, and the test tools: the clock and the reset."""

from datetime import date

from fastapi import APIRouter

from glowbug.core.schemas import Schema
from practice_shop.storefront.api.dependencies import CurrentShop
from practice_shop.storefront.presentation import PageName, PageSettings, PresentationPolicy

router = APIRouter()


class ClockView(Schema):
    today: date


class ClockInput(Schema):
    days: int


@router.get("/pages/{page}")
async def get_page_settings(shop: CurrentShop, page: PageName) -> PageSettings:
    return shop.create_policy(PresentationPolicy).get_page_settings(page)


@router.get("/clock")
async def get_clock(shop: CurrentShop) -> ClockView:
    return ClockView(today=shop.state.now.date())


@router.post("/clock/advance")
async def advance_clock(shop: CurrentShop, body: ClockInput) -> ClockView:
    shop.advance_clock(body.days)
    return await get_clock(shop)


@router.post("/reset", status_code=204)
async def reset_shop(shop: CurrentShop) -> None:
    shop.reset()
