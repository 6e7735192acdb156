import pytest
from pydantic import ValidationError

from loadstar.core.settings import DatabaseSettings, Settings

DATABASE_URL = "postgresql:///loadstar"


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://user:p%40ss@localhost/loadstar")

    assert settings.database_url == "postgresql+psycopg://user:p%40ss@localhost/loadstar"


def test_other_database_is_rejected():
    with pytest.raises(ValidationError, match="must start with postgresql://"):
        DatabaseSettings(database_url="sqlite:///loadstar.db")


def test_validation_error_omits_password():
    with pytest.raises(ValidationError) as error:
        DatabaseSettings(database_url="mysql://user:hunter2@localhost/loadstar")

    assert "hunter2" not in str(error.value)


def test_secret_key_is_required(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(_env_file=None, database_url=DATABASE_URL)


def test_short_secret_key_is_rejected():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url=DATABASE_URL, secret_key="x" * 31)
