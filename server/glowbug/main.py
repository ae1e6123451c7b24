"""The production entry: `uvicorn glowbug.main:app`."""

from glowbug.app import create_app
from glowbug.billing.verifier import RejectingPurchaseVerifier
from glowbug.core.logs import configure_logging
from glowbug.core.settings import Settings
from glowbug.identities.providers import create_identity_verifiers
from glowbug.services import Services

settings = Settings()
configure_logging()
services = Services(
    purchase_verifier=RejectingPurchaseVerifier(),
    identity_verifiers=create_identity_verifiers(settings),
)
app = create_app(settings, services)
