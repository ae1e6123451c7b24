import pytest


@pytest.mark.parametrize(("path", "title"), [("/terms", "Terms of use"), ("/privacy", "Privacy")])
async def test_page_needs_no_account(anonymous_client, path, title):
    response = await anonymous_client.get(path)

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert f"<h1>{title}</h1>" in response.text


async def test_page_forbids_scripts(anonymous_client):
    response = await anonymous_client.get("/privacy")

    assert response.headers["content-security-policy"].startswith("default-src 'none';")
