"""The development entry: `uvicorn dev.main:app`, run from server/."""

from fastapi.middleware.cors import CORSMiddleware

from dev.fake_store import FakeStore
from dev.fake_store_app import create_fake_store_app
from dev.services import create_fake_services
from dev.settings import DevSettings
from glowbug.app import create_app

store = FakeStore()
app = create_app(DevSettings(), create_fake_services(store))
app.mount("/dev/store", create_fake_store_app(store))
# The browser preview is served from another origin. Tokens travel in a header, not a cookie.
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
