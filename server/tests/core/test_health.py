import pytest
from fastapi.testclient import TestClient

from loadstar.app import Services, create_app


@pytest.fixture
def client_without_database(settings, clock, mailer, tmp_path):
    database_url = f"postgresql+psycopg:///loadstar?host={tmp_path}"
    unreachable_settings = settings.model_copy(update={"database_url": database_url})
    with TestClient(create_app(unreachable_settings, Services(clock, mailer))) as client:
        yield client


def test_readiness_succeeds_when_database_is_reachable(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_readiness_returns_503_when_database_is_unreachable(client_without_database):
    response = client_without_database.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_health_needs_no_database(client_without_database):
    assert client_without_database.get("/health").json() == {"status": "ok"}
