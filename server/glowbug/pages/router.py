from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from glowbug.pages.rendering import render_page

ICON_PATH = Path(__file__).parent / "static" / "icon.png"

router = APIRouter(include_in_schema=False)


@router.get("/terms")
async def get_terms_page() -> HTMLResponse:
    return render_page("terms.html")


@router.get("/privacy")
async def get_privacy_page() -> HTMLResponse:
    return render_page("privacy.html")


@router.get("/icon.png")
async def get_icon() -> FileResponse:
    """The image of link previews."""
    return FileResponse(ICON_PATH)
