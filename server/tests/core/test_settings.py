import runpy

import pytest
from pydantic import ValidationError

from glowbug.core.settings import Settings


@pytest.fixture(autouse=True)
def _set_valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://glowbug@127.0.0.1/glowbug")
    monkeypatch.setenv("SECRET_KEY", "s" * 32)


@pytest.mark.parametrize("variable", ["DATABASE_URL", "SECRET_KEY"])
def test_production_entry_refuses_to_start_without_variable(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match=variable.lower()):
        runpy.run_module("glowbug.main")


def test_short_secret_is_refused(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "s" * 31)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_invalid_database_url_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://u:hunter2@127.0.0.1/db")

    with pytest.raises(ValidationError, match="database_url") as error:
        Settings()

    assert "hunter2" not in str(error.value)
