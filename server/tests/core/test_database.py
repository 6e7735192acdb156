from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, event, inspect, select

from dev.databases import create_alembic_config, create_temporary_database
from loadstar.accounts.models import User
from loadstar.accounts.service import get_or_create_user
from loadstar.app import Services, create_app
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


def test_readiness_succeeds_when_database_is_reachable(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_readiness_returns_503_when_database_is_unreachable(settings, clock, mailer, tmp_path):
    database_url = f"postgresql+psycopg:///loadstar?host={tmp_path}"
    unreachable_settings = settings.model_copy(update={"database_url": database_url})

    with TestClient(create_app(unreachable_settings, Services(clock, mailer))) as client:
        response = client.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_full_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        table_names = inspect(create_engine(database_url, poolclass=NullPool)).get_table_names()

    assert table_names == ["alembic_version"]


def test_health_needs_no_database(settings, clock, mailer, tmp_path):
    database_url = f"postgresql+psycopg:///loadstar?host={tmp_path}"
    unreachable_settings = settings.model_copy(update={"database_url": database_url})

    with TestClient(create_app(unreachable_settings, Services(clock, mailer))) as client:
        assert client.get("/health").json() == {"status": "ok"}
