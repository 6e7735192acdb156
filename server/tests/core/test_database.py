from fastapi.testclient import TestClient
from sqlalchemy import event, select

from loadstar.accounts.models import User
from loadstar.accounts.service import get_or_create_user
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.core.errors import ConflictError
from tests.accounts.helpers import run_concurrently


def test_request_commits_once(app, user_client):
    commits = []
    event.listen(app.state.database.engine, "commit", commits.append)

    user_client.patch("/me", json={"time_zone": "Asia/Tokyo"})

    assert len(commits) == 1


def test_domain_error_rolls_back_writes(app, client, db):
    @app.post("/conflict")
    def write_then_raise(session: DatabaseSession, now: Now) -> None:
        get_or_create_user(session, "ada@example.com", "UTC", now)
        raise ConflictError("Conflict.")

    assert client.post("/conflict").status_code == 409
    assert db.scalars(select(User)).all() == []


def test_failed_commit_returns_error_status(app, user):
    @app.post("/duplicate")
    def add_duplicate_user(session: DatabaseSession, now: Now) -> None:
        # The unique violation occurs in the commit's flush, after the endpoint returns.
        session.add(User(email=user.email, time_zone="UTC", created_at=now))

    with TestClient(app, raise_server_exceptions=False) as client:
        assert client.post("/duplicate").status_code == 500


def test_more_requests_than_worker_threads_all_succeed(user_client):
    responses = run_concurrently(lambda: user_client.get("/me"), count=120)

    assert {response.status_code for response in responses} == {200}


def test_datetimes_load_with_time_zone(user, db, clock):
    assert db.scalar(select(User.created_at)) == clock.now()
