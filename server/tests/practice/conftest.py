from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from httpx import AsyncClient

from tests.support.practice import COUPON_TEST_CASE, LAST_UNIT_REPORT
from tests.support.shop import ShopClient


@dataclass
class Learner:
    """An account that has opened the shop-limits scenario."""

    client: AsyncClient
    shop: ShopClient

    async def get_json(self, path):
        return (await self.client.get(f"/v1/practice{path}")).raise_for_status().json()

    async def put_report(self, report_id=None, **fields):
        path = f"/v1/practice/reports/{report_id or uuid4()}"
        return await self.client.put(path, json=LAST_UNIT_REPORT | fields)

    async def submit_report(self, report_id=None, **fields):
        return (await self.put_report(report_id, **fields)).raise_for_status().json()

    async def confirm_last_unit_defect(self, **fields):
        await self.shop.add_item(107, 3)
        return await self.submit_report(**fields)

    async def post_retest(self, report, decision):
        path = f"/v1/practice/reports/{report['id']}/retests"
        return await self.client.post(path, json={"decision": decision})

    async def put_test_case(self, test_case_id=None, **fields):
        path = f"/v1/practice/test-cases/{test_case_id or uuid4()}"
        return await self.client.put(path, json=COUPON_TEST_CASE | fields)


@pytest.fixture
async def create_learner(content, publish_content, create_client):
    content.add_repository_files("scenarios/shop-limits.yaml")
    await publish_content()

    async def create(client):
        response = await client.post("/v1/practice/scenarios/shop-limits/shop")
        path = response.raise_for_status().json()["path"]
        token = path.partition("#token=")[2]
        shop_id = UUID(token.partition(".")[0])
        return Learner(client, ShopClient(shop_id, path, await create_client(token)))

    return create


@pytest.fixture
async def learner(create_learner, client):
    return await create_learner(client)


@pytest.fixture
async def other_learner(create_learner, other_client):
    return await create_learner(other_client)
