import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from glowbug.email_codes.delivery import send_pending_codes
from practice_shop.service import get_or_create_shop_id, open_shop
from tests.support.accounts import sign_in
from tests.support.http import get_error
from tests.support.schema_rows import find_tables_containing
from tests.support.sockets import receive_close_frame, receive_message

NEW_PASSWORD = "a new password"
INVALID_CODE = (403, "invalid_code")


async def request_reset(client, email="ada@example.com"):
    return await client.post("/v1/password-resets", json={"email": email})


async def complete_reset(client, code_id, code):
    body = {"codeId": code_id, "code": code, "newPassword": NEW_PASSWORD, "timezone": "UTC"}
    return await client.post("/v1/password-resets/completion", json=body)


@pytest.fixture
async def code_id(anonymous_client, user, inbox):
    return (await request_reset(anonymous_client)).json()["codeId"]


@pytest.fixture
async def code(code_id, receive_code):
    return await receive_code()


async def test_new_password_signs_in(anonymous_client, code_id, code):
    await complete_reset(anonymous_client, code_id, code)

    assert (await sign_in(anonymous_client, password=NEW_PASSWORD)).status_code == 201


async def test_old_password_stops_working(anonymous_client, code_id, code):
    await complete_reset(anonymous_client, code_id, code)

    assert get_error(await sign_in(anonymous_client)) == (401, "invalid_credentials")


async def test_reset_begins_a_session(anonymous_client, create_client, code_id, code):
    token = (await complete_reset(anonymous_client, code_id, code)).json()["token"]

    assert (await (await create_client(token)).get("/v1/sync/pull")).status_code == 200


async def test_reset_ends_earlier_sessions(anonymous_client, client, code_id, code):
    await complete_reset(anonymous_client, code_id, code)

    assert get_error(await client.get("/v1/sync/pull")) == (401, "unauthorized")


async def test_reset_closes_sockets(
    anonymous_client, open_socket, create_token, user, code_id, code
):
    socket = await open_socket(await create_token(user))
    await receive_message(socket)

    await complete_reset(anonymous_client, code_id, code)

    assert await receive_close_frame(socket) == (4401, "unauthorized")


async def test_reset_revokes_shop_link(create_client, database, settings, user, code_id, code):
    async with database.begin_session() as session:
        shop_id = await get_or_create_shop_id(session, user.id)
        path = await open_shop(session, settings, shop_id, None)
    shop_client = await create_client(path.partition("#token=")[2])

    await complete_reset(await create_client(), code_id, code)

    assert get_error(await shop_client.get("/shop/api/basket")) == (401, "invalid_token")


async def test_code_is_accepted_with_spaces_and_dashes(anonymous_client, code_id, code):
    response = await complete_reset(anonymous_client, code_id, f" {code[:4]}-{code[4:]}\n")

    assert response.status_code == 201


async def test_code_works_once(anonymous_client, code_id, code):
    responses = await asyncio.gather(
        *(complete_reset(anonymous_client, code_id, code) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [201, 403]


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 201), (5, 403)])
async def test_code_allows_five_attempts(
    anonymous_client, code_id, code, wrong_count, expected_status
):
    await asyncio.gather(
        *(complete_reset(anonymous_client, code_id, "1") for _ in range(wrong_count))
    )

    assert (await complete_reset(anonymous_client, code_id, code)).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 201), (15, 403)])
async def test_code_lasts_15_minutes(
    anonymous_client, code_id, code, time_machine, age_minutes, expected_status
):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=age_minutes))

    assert (await complete_reset(anonymous_client, code_id, code)).status_code == expected_status


async def test_unsent_code_accepts_nothing(anonymous_client, code_id):
    assert get_error(await complete_reset(anonymous_client, code_id, "")) == INVALID_CODE


async def test_verification_code_resets_no_password(client, receive_code):
    code_id = (await client.post("/v1/email-verifications")).json()["codeId"]

    assert get_error(await complete_reset(client, code_id, await receive_code())) == INVALID_CODE


async def test_code_is_not_stored(database, code):
    assert await find_tables_containing(database, code) == set()


async def test_unknown_email_gets_the_response_of_a_known_one(anonymous_client, inbox):
    response = await request_reset(anonymous_client, "nobody@example.com")

    assert (response.status_code, list(response.json())) == (202, ["codeId"])


async def test_unknown_email_fails_like_a_wrong_code(anonymous_client, code_id, code):
    unknown_id = (await request_reset(anonymous_client, "nobody@example.com")).json()["codeId"]

    unknown_response = await complete_reset(anonymous_client, unknown_id, "1")

    assert unknown_response.text == (await complete_reset(anonymous_client, code_id, "1")).text


async def test_unknown_email_gets_no_mail(anonymous_client, inbox, settings):
    await request_reset(anonymous_client, "nobody@example.com")

    await send_pending_codes(settings)

    assert inbox.mails.empty()


async def test_one_stranger_cannot_block_a_reset(anonymous_client, create_client, user, inbox):
    stranger = await create_client(address="203.0.113.7")
    for _ in range(25):
        await request_reset(stranger)

    assert (await request_reset(anonymous_client)).status_code == 202


async def test_codes_are_limited_across_addresses(anonymous_client, create_client, user, inbox):
    for index in range(20):
        await request_reset(await create_client(address=f"203.0.113.{index}"))

    assert get_error(await request_reset(anonymous_client)) == (429, "rate_limited")


async def test_request_is_refused_without_a_mail_server(anonymous_client):
    assert get_error(await request_reset(anonymous_client)) == (503, "email_unavailable")
