import pytest

from dev.databases import DatabaseUnreachableError, create_database_if_missing


@pytest.fixture
def error_message(tmp_path):
    with pytest.raises(DatabaseUnreachableError) as error:
        create_database_if_missing(f"postgresql+psycopg://user:hunter2@/loadstar?host={tmp_path}")
    return str(error.value)


def test_unreachable_server_error_explains_next_step(error_message):
    assert "Start PostgreSQL, or set DATABASE_URL" in error_message


def test_unreachable_server_error_omits_password(error_message):
    assert "hunter2" not in error_message
