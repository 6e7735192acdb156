from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.seed import TEST_LOGINS
from loadstar.jobs.registry import JOBS
from tests.accounts.helpers import EMAIL, request_code, submit_code

FUTURE_TIME = datetime(2040, 6, 1, 12, tzinfo=UTC)


@pytest.fixture
def dev_client(db, settings):
    with TestClient(create_dev_app(settings, should_run_jobs=False)) as client:
        yield client


def get_server_time(client):
    return datetime.fromisoformat(client.get("/dev/clock").json()["now"])


def test_production_app_has_no_dev_sign_in(client):
    assert client.post("/dev/sign-in", json={"email": EMAIL}).status_code == 404


def test_logins_lists_seeded_accounts(dev_client):
    expected = [{"email": login.email, "label": login.label} for login in TEST_LOGINS]

    assert dev_client.get("/dev/logins").json() == expected


def test_sign_in_creates_account_with_working_token(dev_client):
    token = dev_client.post("/dev/sign-in", json={"email": EMAIL}).json()["token"]

    response = dev_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_sign_in_rejects_other_domains(dev_client):
    assert dev_client.post("/dev/sign-in", json={"email": "ada@example.org"}).status_code == 422


def test_latest_code_signs_in(dev_client):
    request_code(dev_client)

    code = dev_client.get("/dev/codes/latest", params={"email": EMAIL.upper()}).json()["code"]

    assert submit_code(dev_client, code).status_code == 200


def test_latest_code_is_not_found_before_request(dev_client):
    assert dev_client.get("/dev/codes/latest", params={"email": EMAIL}).status_code == 404


def test_clock_keeps_running_from_set_time(dev_client):
    dev_client.put("/dev/clock", json={"now": FUTURE_TIME.isoformat()})

    first_time, second_time = get_server_time(dev_client), get_server_time(dev_client)

    assert FUTURE_TIME < first_time < second_time < FUTURE_TIME + timedelta(minutes=1)


def test_null_resets_clock_to_system_time(dev_client):
    dev_client.put("/dev/clock", json={"now": FUTURE_TIME.isoformat()})

    dev_client.put("/dev/clock", json={"now": None})

    assert abs(get_server_time(dev_client) - datetime.now(UTC)) < timedelta(minutes=1)


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8082", True),
        ("http://127.0.0.1:9000", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_loopback_origins(dev_client, origin, is_allowed):
    response = dev_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_production_app_has_no_cors(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_jobs_route_runs_jobs_due_on_dev_clock(dev_client, phone):
    dev_client.put("/dev/clock", json={"now": FUTURE_TIME.isoformat()})

    assert dev_client.post("/dev/jobs/run").json()["run_count"] == len(JOBS)
