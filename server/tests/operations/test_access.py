"""Every operation, called anonymously, by another account and on each plan."""

import json

import pytest
from sqlalchemy import delete, update

from glowbug.accounts.models import User
from glowbug.accounts.plans import Plan
from glowbug.billing.models import Entitlement
from tests.support.accounts import delete_user
from tests.support.database_rows import read_rows
from tests.support.operation_cases import (
    API,
    CASES,
    PRIVATE_CASES,
    PUBLIC_CASES,
    SUCCESS,
    get_outcome,
)
from tests.support.owner import PRIVATE_TEXT

PLAN_BELOW = {Plan.PLUS: Plan.FREE, Plan.PRO: Plan.PLUS}
PAID_CASES = [case for case in PRIVATE_CASES if case.plan in PLAN_BELOW]
READ_CASES = [case for case in PRIVATE_CASES if case.operation.startswith("GET")]
CLOCK_FIELDS = {"exportedAt": None, "serverTime": None}


@pytest.fixture
def send_case(owner):
    """Return an async function that sends a case's request, with the owner's IDs in it."""
    return lambda client, case: API.send_request(client, case.operation, case.resolve_values(owner))


@pytest.fixture
def set_owner_plan(owner, database):
    async def set_plan(plan):
        async with database.begin_session() as session:
            # An account that has ever had an entitlement may push work on paid lessons.
            await session.execute(delete(Entitlement))
            await session.execute(update(User).where(User.id == owner.id).values(plan=plan))

    return set_plan


@pytest.fixture
async def other_client(owner, create_user, create_user_client):
    """A client of another account, whose plan opens everything."""
    return await create_user_client(await create_user(plan=Plan.PRO))


def remove_clock_fields(response):
    body = response.json()
    return body | CLOCK_FIELDS if isinstance(body, dict) else body


def test_every_operation_has_a_case():
    assert {case.operation for case in CASES} == API.operations.keys()


@pytest.mark.parametrize("case", PUBLIC_CASES, ids=str)
async def test_public_operation_needs_no_account(anonymous_client, send_case, case):
    assert get_outcome(await send_case(anonymous_client, case)) == SUCCESS


@pytest.mark.parametrize("case", PRIVATE_CASES, ids=str)
async def test_anonymous_caller_is_refused(anonymous_client, send_case, case):
    assert get_outcome(await send_case(anonymous_client, case)) == "unauthorized"


@pytest.mark.parametrize("case", PRIVATE_CASES, ids=str)
async def test_required_plan_is_enough(owner, set_owner_plan, send_case, case):
    await set_owner_plan(case.plan)

    assert get_outcome(await send_case(owner.client, case)) == SUCCESS


@pytest.mark.parametrize("case", PAID_CASES, ids=str)
async def test_lower_plan_is_refused(owner, set_owner_plan, send_case, case):
    await set_owner_plan(PLAN_BELOW[case.plan])

    assert get_outcome(await send_case(owner.client, case)) == "plan_required"


@pytest.mark.parametrize("case", PRIVATE_CASES, ids=str)
async def test_other_account_gets_nothing_of_the_owner(owner, other_client, send_case, case):
    sent_text = json.dumps(case.resolve_values(owner))
    private_values = [PRIVATE_TEXT, str(owner.id), owner.values["sandbox_token"]]
    private_values += [value for name, value in owner.values.items() if name.endswith("_id")]

    response = await send_case(other_client, case)

    assert get_outcome(response) == case.other_account_outcome
    assert [
        text for text in private_values if text in response.text and text not in sent_text
    ] == []


@pytest.mark.parametrize("case", READ_CASES, ids=str)
async def test_other_account_reads_the_same_without_the_owner(
    owner, other_client, database, send_case, case
):
    response = await send_case(other_client, case)
    await delete_user(database, owner)

    assert remove_clock_fields(await send_case(other_client, case)) == remove_clock_fields(response)


@pytest.mark.parametrize("case", PRIVATE_CASES, ids=str)
async def test_other_account_changes_no_row_of_the_owner(
    owner, create_user, create_user_client, database, send_case, case
):
    owner_rows = await read_rows(database)

    await send_case(await create_user_client(await create_user(plan=Plan.PRO)), case)

    rows = await read_rows(database)
    assert owner_rows - rows == set()
    assert [row for row in rows - owner_rows if str(owner.id) in row] == []
