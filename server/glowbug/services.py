"""The outside services that an entry point hands to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from glowbug.billing.verifier import PurchaseVerifier
from glowbug.identities.models import Provider
from glowbug.identities.verifier import IdentityVerifier


@dataclass(frozen=True, kw_only=True)
class Services:
    """`glowbug.main` passes the real implementations and `dev.services` passes fakes."""

    purchase_verifier: PurchaseVerifier
    identity_verifiers: Mapping[Provider, IdentityVerifier]


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]
