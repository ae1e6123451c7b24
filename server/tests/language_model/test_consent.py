async def get_status(client):
    return (await client.get("/v1/language-model")).json()


async def set_consent(client, is_granted):
    return await client.put("/v1/language-model/consent", json={"isGranted": is_granted})


async def test_anonymous_caller_is_refused(anonymous_client):
    assert (await set_consent(anonymous_client, True)).status_code == 401


async def test_server_has_no_model_by_default(client):
    assert await get_status(client) == {"isAvailable": False, "consent": "undecided"}


async def test_configured_model_is_reported(client, chat_server):
    assert (await get_status(client))["isAvailable"] is True


async def test_consent_can_be_withdrawn(client):
    await set_consent(client, True)

    await set_consent(client, False)

    assert (await get_status(client))["consent"] == "declined"


async def test_consent_belongs_to_one_account(client, other_client):
    await set_consent(client, True)

    assert (await get_status(other_client))["consent"] == "undecided"
