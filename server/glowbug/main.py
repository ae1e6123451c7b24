"""The production entry: `uvicorn glowbug.main:app`."""

from glowbug.app import create_app
from glowbug.billing.verifier import RejectingPurchaseVerifier
from glowbug.core.logs import configure_logging
from glowbug.core.settings import Settings
from glowbug.services import Services

settings = Settings()
configure_logging()
app = create_app(settings, Services(purchase_verifier=RejectingPurchaseVerifier()))
