import pytest
from sqlalchemy import make_url
from typer.testing import CliRunner

from glowbug.cli import cli

# One command connects with psycopg and the other with asyncpg.
COMMANDS = ["db migrate", "problems list"]


def run_command(command, database_url):
    return CliRunner(env={"DATABASE_URL": database_url}).invoke(cli, command)


def replace_database_name(database_url, name):
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@pytest.mark.parametrize("command", COMMANDS)
def test_missing_database_address_is_named(command):
    result = run_command(command, None)

    assert result.stderr == "Set DATABASE_URL. database_url: Field required\n"


@pytest.mark.parametrize("command", COMMANDS)
def test_missing_database_is_named(command, database_url):
    result = run_command(command, replace_database_name(database_url, "glowbug_missing"))

    assert result.exit_code == 1
    assert result.stderr.startswith("Cannot use the database at DATABASE_URL: ")
    assert "glowbug_missing" in result.stderr


def test_database_without_tables_asks_for_a_migration(database_url):
    result = run_command("problems list", replace_database_name(database_url, "postgres"))

    assert result.stderr.startswith("Run `glowbug db migrate` first: ")


def test_unwritable_file_is_not_reported_as_a_database_failure(tmp_path):
    result = run_command(["openapi", "--output", str(tmp_path)], None)

    assert result.stderr == f"[Errno 21] Is a directory: '{tmp_path}'\n"
