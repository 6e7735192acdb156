"""Shared fixtures. Only a test that requests a database fixture connects to PostgreSQL."""

import uuid
from contextlib import ExitStack
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from loadstar.accounts.service import get_or_create_user
from loadstar.accounts.tokens import issue_token
from loadstar.app import Services, create_app
from loadstar.core.database import Base, Database
from loadstar.core.settings import Settings
from loadstar.jobs.runner import run_due_jobs
from tests.fakes import FakeClock, FakeMailer
from tests.training.helpers import FakePhone

START_TIME = datetime(2027, 1, 11, 9, tzinfo=UTC)  # A Monday.


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            _env_file=None,
            database_url=database_url,
            secret_key="test-secret-key-" + "0" * 32,
            media_directory=tmp_path_factory.mktemp("media"),
        )


@pytest.fixture(scope="session")
def database(settings):
    database = Database(settings)
    yield database
    database.engine.dispose()


@pytest.fixture
def db(database):
    """A session on empty tables, separate from the sessions that serve requests.

    Commit its writes before a request, and call `db.expire_all()` to reload objects after one.
    """
    with database.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    with database.session_factory() as session:
        yield session


@pytest.fixture
def app(db, settings, clock, mailer):
    return create_app(settings, Services(clock=clock, mailer=mailer))


@pytest.fixture
def client(app):
    """A client with no token."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_user(db, clock):
    def create(email=None, time_zone="UTC"):
        email = email or f"{uuid.uuid4().hex}@example.com"
        user = get_or_create_user(db, email, time_zone, clock.now())
        db.commit()
        return user

    return create


@pytest.fixture
def create_user_client(app, db, settings, clock, create_user):
    """A factory of clients signed in as `user`, or as a new user when it is omitted."""
    with ExitStack() as exit_stack:

        def create(user=None):
            token = issue_token(db, settings, user or create_user(), clock.now())
            db.commit()
            client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
            return exit_stack.enter_context(client)

        yield create


@pytest.fixture
def user(create_user):
    return create_user("user@example.com")


@pytest.fixture
def user_client(create_user_client, user):
    """A client signed in as `user`."""
    return create_user_client(user)


@pytest.fixture
def other_user_client(create_user_client):
    """A client signed in as a second user."""
    return create_user_client()


@pytest.fixture(scope="session")
def shared_app(settings):
    """Unlike `app`, keeps its routes, connections and compiled statements between tests."""
    app = create_app(settings, Services(clock=FakeClock(START_TIME), mailer=FakeMailer()))
    yield app
    app.state.database.engine.dispose()


@pytest.fixture
def create_phone(shared_app, db, settings, clock, mailer, create_user):
    """A factory of phones signed in as `user`, or as a new user when it is omitted."""
    shared_app.state.services = Services(clock=clock, mailer=mailer)

    def create(user=None):
        token = issue_token(db, settings, user or create_user(), clock.now())
        db.commit()
        client = TestClient(shared_app, headers={"Authorization": f"Bearer {token}"})
        return FakePhone(client, clock)

    return create


@pytest.fixture
def new_phone(create_phone, user):
    """The phone of `user`, before onboarding."""
    return create_phone(user)


@pytest.fixture
def phone(new_phone):
    """The phone of `user`, onboarded with a full gym for Monday, Wednesday and Friday."""
    new_phone.onboard()
    return new_phone


@pytest.fixture
def first_session(phone):
    """Today's session on `phone`, as it was planned at onboarding."""
    return phone.get_next_session()


@pytest.fixture
def run_jobs(database, clock):
    """Runs the jobs that are due on `clock`, as a tick of the scheduler does."""
    return lambda: run_due_jobs(database.session_factory, clock)
