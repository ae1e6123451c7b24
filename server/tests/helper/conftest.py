import pytest


@pytest.fixture
async def consenting_client(client, chat_server):
    await client.put("/v1/language-model/consent", json={"isGranted": True})
    return client
