from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from glowbug.pages.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/terms")
async def get_terms_page() -> HTMLResponse:
    return render_page("terms.html")


@router.get("/privacy")
async def get_privacy_page() -> HTMLResponse:
    return render_page("privacy.html")
