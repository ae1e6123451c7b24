"""The production entry: `uvicorn glowbug.main:app`."""

import gc

from glowbug.app import create_app
from glowbug.billing.verifier import RejectingPurchaseVerifier
from glowbug.core.logs import configure_logging
from glowbug.core.settings import Settings
from glowbug.identities.providers import create_identity_verifiers
from glowbug.services import Services

GC_ALLOCATION_THRESHOLD = 20_000

settings = Settings()
configure_logging()
services = Services(
    purchase_verifier=RejectingPurchaseVerifier(),
    identity_verifiers=create_identity_verifiers(settings),
)
app = create_app(settings, services)

# With the defaults, scanning imported modules and requests in flight takes a tenth of the CPU time.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
