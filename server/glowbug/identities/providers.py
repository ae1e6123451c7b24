"""The verifiers of the configured providers."""

from glowbug.core.settings import IdentitySettings
from glowbug.identities.apple import AppleVerifier
from glowbug.identities.google import GoogleVerifier
from glowbug.identities.models import Provider
from glowbug.identities.schemas import Platform
from glowbug.identities.verifier import IdentityVerifier


def create_identity_verifiers(settings: IdentitySettings) -> dict[Provider, IdentityVerifier]:
    google_client_ids: dict[Platform, str] = {}
    if settings.google_ios_client_id:
        google_client_ids["ios"] = settings.google_ios_client_id
    if settings.google_android_client_id:
        google_client_ids["android"] = settings.google_android_client_id

    verifiers: dict[Provider, IdentityVerifier] = {}
    if settings.apple_client_id:
        verifiers["apple"] = AppleVerifier(settings)
    if google_client_ids:
        verifiers["google"] = GoogleVerifier(google_client_ids)
    return verifiers
