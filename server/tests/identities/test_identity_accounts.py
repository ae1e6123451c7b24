import asyncio

import pytest

from glowbug.identities.revocations import revoke_pending_tokens
from tests.support.accounts import delete_account, sign_in
from tests.support.http import get_error
from tests.support.identity_provider import sign_in_with_token, sign_token
from tests.support.schema_rows import find_tables_containing


async def open_account(client, provider="google", **claims):
    response = await sign_in_with_token(client, provider, sign_token(provider, **claims))
    return response.json()["account"]


@pytest.fixture
async def deleted_apple_account(anonymous_client, create_client):
    response = await sign_in_with_token(
        anonymous_client, "apple", sign_token("apple"), authorizationCode="code-1"
    )
    await delete_account(await create_client(response.json()["token"]), None)


@pytest.fixture
def run_revocation(database, services):
    async def run():
        async with database.begin_session() as session:
            await revoke_pending_tokens(session, services.identity_verifiers["apple"])

    return run


async def test_first_sign_in_creates_a_verified_account_without_a_password(anonymous_client):
    account = await open_account(anonymous_client, name="Grace Hopper")

    assert (
        account.items()
        >= {
            "displayName": "Grace Hopper",
            "email": "grace@example.com",
            "isEmailVerified": True,
            "hasPassword": False,
        }.items()
    )


async def test_subject_keeps_its_account_after_an_email_change(anonymous_client):
    account = await open_account(anonymous_client)

    assert (await open_account(anonymous_client, email="new@example.com"))["id"] == account["id"]


async def test_same_subject_at_another_provider_is_another_account(anonymous_client):
    account = await open_account(anonymous_client)

    apple_account = await open_account(anonymous_client, "apple", email="new@example.com")

    assert apple_account["id"] != account["id"]


async def test_concurrent_first_sign_ins_share_an_account(anonymous_client):
    accounts = await asyncio.gather(*(open_account(anonymous_client) for _ in range(3)))

    assert len({account["id"] for account in accounts}) == 1


async def test_matching_email_opens_no_existing_account(anonymous_client, user):
    token = sign_token("google", email=user.email)

    response = await sign_in_with_token(anonymous_client, "google", token)

    assert get_error(response) == (409, "identity_email_taken")


@pytest.mark.parametrize(
    ("email_verified", "expected_status"),
    [("true", 201), ("false", 403), (False, 403), (None, 403)],
)
async def test_new_account_needs_a_verified_email(
    anonymous_client, email_verified, expected_status
):
    token = sign_token("apple", email_verified=email_verified)

    assert (
        await sign_in_with_token(anonymous_client, "apple", token)
    ).status_code == expected_status


async def test_name_from_apples_first_sign_in_is_kept(anonymous_client):
    await sign_in_with_token(anonymous_client, "apple", sign_token("apple"), displayName="Grace")

    assert (await open_account(anonymous_client, "apple"))["displayName"] == "Grace"


async def test_no_password_opens_the_account(anonymous_client):
    await open_account(anonymous_client)

    response = await sign_in(anonymous_client, email="grace@example.com")

    assert get_error(response) == (401, "invalid_credentials")


async def test_failed_code_exchange_does_not_block_the_sign_in(anonymous_client, provider_server):
    provider_server.failing_endpoints.add("token")

    response = await sign_in_with_token(
        anonymous_client, "apple", sign_token("apple"), authorizationCode="code-1"
    )

    assert response.status_code == 201


@pytest.mark.usefixtures("deleted_apple_account")
async def test_deletion_revokes_apples_token(run_revocation, provider_server):
    await run_revocation()

    assert provider_server.revoked_tokens == ["refresh-code-1"]


@pytest.mark.usefixtures("deleted_apple_account")
async def test_revoked_token_is_removed(run_revocation, database):
    await run_revocation()

    assert await find_tables_containing(database, "refresh-code-1") == set()


@pytest.mark.usefixtures("deleted_apple_account")
async def test_failed_revocation_is_retried(run_revocation, provider_server):
    provider_server.failing_endpoints.add("revoke")
    await run_revocation()
    provider_server.failing_endpoints.clear()

    await run_revocation()

    assert provider_server.revoked_tokens == ["refresh-code-1"]


@pytest.mark.parametrize(("platform", "expected"), [("ios", ["apple"]), ("android", ["google"])])
async def test_only_configured_providers_are_listed(anonymous_client, platform, expected):
    response = await anonymous_client.get("/v1/identity-providers", params={"platform": platform})

    assert [entry["provider"] for entry in response.json()] == expected
