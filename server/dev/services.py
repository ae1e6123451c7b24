"""The fakes that the development entry and the tests pass to `create_app`."""

from dev.fake_identity import FakeIdentityVerifier
from dev.fake_store import FakeStore
from glowbug.services import Services


def create_fake_services(store: FakeStore) -> Services:
    return Services(
        purchase_verifier=store,
        identity_verifiers={
            "apple": FakeIdentityVerifier("ios"),
            "google": FakeIdentityVerifier("ios", "android"),
        },
    )
