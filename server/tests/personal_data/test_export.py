import pytest

from tests.support.http import get_error
from tests.support.schema_rows import USERS_TABLE, fill_owned_tables, list_owned_tables

EXPORT_PATH = "/v1/accounts/current/export"


@pytest.fixture
async def export(client, user, create_user, database):
    await fill_owned_tables(database, user, "own")
    await fill_owned_tables(database, await create_user(), "foreign")
    return await client.get(EXPORT_PATH)


def test_every_table_that_references_users_is_exported(export):
    expected_names = {"users", "certificates"} | {
        table.name
        for table in list_owned_tables()
        if any(key.column.table is USERS_TABLE for key in table.foreign_keys)
    }

    assert {name for name, rows in export.json()["tables"].items() if rows} == expected_names


def test_account_details_are_exported(export):
    assert [row["email"] for row in export.json()["tables"]["users"]] == ["ada@example.com"]


def test_rows_of_another_account_are_left_out(export):
    assert "foreign-" not in export.text


@pytest.mark.parametrize("secret_text", ["$bcrypt", "own-code_hash", "own-refresh_token"])
def test_hashes_and_tokens_are_left_out(export, secret_text):
    assert secret_text not in export.text


def test_exam_answer_keys_are_left_out(export):
    assert "exam_answer_keys" not in export.json()["tables"]


async def test_anonymous_caller_is_refused(anonymous_client):
    assert get_error(await anonymous_client.get(EXPORT_PATH)) == (401, "unauthorized")
