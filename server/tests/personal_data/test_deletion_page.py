import pytest
from lxml import html

from tests.support.http import get_error


async def request_code(client, email="ada@example.com"):
    return await client.post("/delete-account", data={"email": email})


async def submit_code(client, page, code):
    [form] = html.fromstring(page.text).forms
    return await client.post(form.action, data={**form.fields, "code": code})


async def test_page_warns_that_store_billing_continues(anonymous_client):
    assert "The store keeps billing you" in (await anonymous_client.get("/delete-account")).text


async def test_mailed_code_deletes_the_account(anonymous_client, client, receive_code):
    page = await request_code(anonymous_client, " Ada@example.com ")

    await submit_code(anonymous_client, page, await receive_code())

    assert get_error(await client.get("/v1/sync/pull")) == (401, "account_deleted")


async def test_wrong_code_can_be_corrected(anonymous_client, user, receive_code):
    page = await request_code(anonymous_client)
    code = await receive_code()
    error_page = await submit_code(anonymous_client, page, "1")

    response = await submit_code(anonymous_client, error_page, code)

    assert "<h1>Account deleted</h1>" in response.text


@pytest.mark.usefixtures("inbox")
async def test_unknown_email_gets_the_code_form_too(anonymous_client):
    response = await request_code(anonymous_client, "nobody@example.com")

    assert "a code is on its way" in response.text


@pytest.mark.usefixtures("inbox")
async def test_invalid_email_stays_in_the_field_as_text(anonymous_client):
    response = await request_code(anonymous_client, '"><b>ada')

    assert html.fromstring(response.text).forms[0].fields["email"] == '"><b>ada'


async def test_page_points_to_the_app_without_a_mail_server(anonymous_client):
    assert "still delete your account in the app" in (await request_code(anonymous_client)).text
