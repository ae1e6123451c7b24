import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from httpx import AsyncClient

from glowbug.core.rate_limits import get_client_network
from tests.support.accounts import create_account, sign_in
from tests.support.http import get_error

STRANGER_ADDRESS = "203.0.113.7"


async def fail_sign_in(client, count):
    return await asyncio.gather(*(sign_in(client, password="wrong") for _ in range(count)))


async def test_concurrent_guesses_stop_at_the_limit(anonymous_client, user):
    responses = await fail_sign_in(anonymous_client, 12)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_refusal_gives_the_delay(anonymous_client, user, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)
    await fail_sign_in(anonymous_client, 10)
    time_machine.shift(timedelta(minutes=5))

    response = await sign_in(anonymous_client)

    assert response.headers["Retry-After"] == "600"


async def test_limit_resets_after_its_window(anonymous_client, user, time_machine):
    await fail_sign_in(anonymous_client, 11)

    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    assert (await sign_in(anonymous_client)).status_code == 201


async def test_successful_sign_in_resets_the_failure_count(anonymous_client, user):
    await fail_sign_in(anonymous_client, 9)
    await sign_in(anonymous_client)

    assert (await sign_in(anonymous_client)).status_code == 201


async def test_stranger_cannot_lock_the_account(anonymous_client, create_client, user):
    await fail_sign_in(await create_client(address=STRANGER_ADDRESS), 20)

    assert (await sign_in(anonymous_client)).status_code == 201


async def test_workers_share_the_limit(anonymous_client, live_server_address, user):
    await fail_sign_in(anonymous_client, 10)

    async with AsyncClient(base_url=f"http://{live_server_address}", trust_env=False) as client:
        assert get_error(await sign_in(client)) == (429, "rate_limited")


async def test_classroom_behind_one_address_signs_up_and_in(anonymous_client):
    async def enroll(email):
        await create_account(anonymous_client, email=email)
        await sign_in(anonymous_client, email=email, password="mistyped")
        return (await sign_in(anonymous_client, email=email)).status_code

    statuses = await asyncio.gather(*(enroll(f"s{index}@example.com") for index in range(40)))

    assert statuses == [201] * 40


async def test_sign_in_is_limited_per_address_across_emails(anonymous_client, settings):
    settings.sign_in_limit_per_address = 1
    await sign_in(anonymous_client, email="first@example.com")

    response = await sign_in(anonymous_client, email="second@example.com")

    assert get_error(response) == (429, "rate_limited")


async def test_sign_up_is_limited_per_address(anonymous_client, settings):
    settings.sign_up_limit_per_address = 1
    await create_account(anonymous_client, email="first@example.com")

    response = await create_account(anonymous_client, email="second@example.com")

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_client_network_is_the_address_or_its_ipv6_prefix(host, expected):
    assert get_client_network(host) == expected
