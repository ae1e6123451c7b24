import pytest
from sqlalchemy import delete, update

from glowbug.accounts.models import User
from glowbug.certificates.models import Certificate

INTERNATIONAL_NAMES = ["ليلى العطار", "山田 太郎", "Siân Ŵyn Llŷr"]


async def test_page_shows_valid_to_anonymous_caller(anonymous_client, code):
    assert "<strong>Valid.</strong>" in (await anonymous_client.get(f"/certificates/{code}")).text


async def test_page_has_link_preview(anonymous_client, code):
    page = (await anonymous_client.get(f"/certificates/{code}")).text

    assert '<meta property="og:title" content="Ada Lovelace: Basics" />' in page


async def test_link_preview_image_is_served(anonymous_client):
    assert (await anonymous_client.get("/icon.png")).headers["content-type"] == "image/png"


@pytest.mark.parametrize("separator", ["", " ", "-", "\N{EN DASH}", "\N{NO-BREAK SPACE}"])
async def test_form_accepts_any_case_and_separator(anonymous_client, code, separator):
    params = {"code": f" {code.lower().replace('-', separator)} "}

    response = await anonymous_client.get("/certificates", params=params, follow_redirects=True)

    assert "Ada Lovelace" in response.text


async def test_unknown_code_keeps_the_input(anonymous_client):
    response = await anonymous_client.get("/certificates/ABCDE23456")

    assert response.status_code == 404
    assert 'value="ABCDE23456"' in response.text


@pytest.mark.parametrize("prefix", ["", "/v1"])
async def test_nul_in_code_is_not_found(anonymous_client, prefix):
    assert (await anonymous_client.get(f"{prefix}/certificates/A%00")).status_code == 404


@pytest.mark.parametrize("prefix", ["", "/v1"])
async def test_lookups_are_rate_limited(anonymous_client, settings, prefix):
    settings.certificate_lookup_limit_per_address = 1
    await anonymous_client.get(f"{prefix}/certificates/AAAAA22222")

    assert (await anonymous_client.get(f"{prefix}/certificates/AAAAA33333")).status_code == 429


async def test_page_shows_revoked(anonymous_client, code, database):
    async with database.begin_session() as session:
        await session.execute(update(Certificate).values(revoked=True))

    assert "<strong>Revoked.</strong>" in (await anonymous_client.get(f"/certificates/{code}")).text


async def test_deleted_holder_is_removed_from_page(anonymous_client, code, database):
    async with database.begin_session() as session:
        await session.execute(delete(User))

    page = (await anonymous_client.get(f"/certificates/{code}")).text

    assert "<strong>Holder removed.</strong>" in page
    assert "Ada" not in page


@pytest.mark.parametrize("name", INTERNATIONAL_NAMES)
async def test_name_is_intact_on_page(anonymous_client, issue_certificate, name):
    code = await issue_certificate(name)

    assert f'dir="auto">{name}</p>' in (await anonymous_client.get(f"/certificates/{code}")).text


@pytest.mark.parametrize("name", INTERNATIONAL_NAMES)
async def test_name_is_intact_in_document(client, issue_certificate, name):
    code = await issue_certificate(name)

    assert name in (await client.get(f"/v1/certificates/{code}/document")).json()["html"]


async def test_markup_in_name_stays_text(anonymous_client, issue_certificate):
    code = await issue_certificate('"><script>alert(1)</script>')

    page = (await anonymous_client.get(f"/certificates/{code}")).text

    assert "&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;" in page
    assert "<script>" not in page


async def test_document_is_refused_to_another_account(other_client, code):
    assert (await other_client.get(f"/v1/certificates/{code}/document")).status_code == 404


async def test_document_is_refused_to_anonymous_caller(anonymous_client, code):
    assert (await anonymous_client.get(f"/v1/certificates/{code}/document")).status_code == 401
