import pytest

from glowbug.accounts.plans import Plan
from tests.support.generated_requests import (
    OPERATIONS,
    build_example_input,
    replace_each_leaf,
    send_request,
)

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /v1/certificates/{code}",
    "GET /v1/content/images/{digest}.webp",
    "GET /v1/identity-providers",
    "POST /v1/accounts",
    "POST /v1/identity-sessions",
    "POST /v1/password-resets",
    "POST /v1/password-resets/completion",
    "POST /v1/sessions",
}


@pytest.mark.parametrize("name", sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS))
async def test_anonymous_caller_is_refused(anonymous_client, name):
    response = await send_request(anonymous_client, name, build_example_input(OPERATIONS[name]))

    assert response.status_code == 401


@pytest.mark.parametrize(
    "name", [name for name in OPERATIONS if build_example_input(OPERATIONS[name])]
)
@pytest.mark.usefixtures("lesson_versions")
async def test_bad_input_is_never_an_internal_error(create_user, create_user_client, name):
    client = await create_user_client(await create_user(plan=Plan.PRO))

    failures = [
        ascii(values)[:300]
        for values in replace_each_leaf(build_example_input(OPERATIONS[name]))
        if (await send_request(client, name, values)).status_code == 500
    ]

    assert failures == []
