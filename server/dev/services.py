"""The fakes that the development entry and the tests pass to `create_app`."""

from glowbug.services import Services


def create_fake_services() -> Services:
    return Services()
