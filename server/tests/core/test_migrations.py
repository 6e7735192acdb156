import datetime as dt
import uuid

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect, text

from dev.databases import create_alembic_config, create_temporary_database
from dev.seed import seed_user_with_history
from loadstar.accounts.models import User
from loadstar.core.database import Database
from loadstar.core.settings import DatabaseSettings
from loadstar.training.plans.service import get_plan

UPKEEP_TIME = dt.datetime(2027, 1, 17, 20, tzinfo=dt.UTC)


@pytest.fixture
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


def test_schema_matches_the_models_after_a_full_downgrade_and_upgrade(database_url):
    config = create_alembic_config(database_url)
    command.downgrade(config, "base")

    command.upgrade(config, "head")

    # Raises if the schema and the models differ.
    command.check(config)


def test_full_downgrade_removes_every_table(database_url):
    command.downgrade(create_alembic_config(database_url), "base")

    table_names = inspect(create_engine(database_url, poolclass=NullPool)).get_table_names()

    assert table_names == ["alembic_version"]


def test_upgrade_from_0002_schedules_the_phase_check_before_the_pending_upkeep(database_url):
    config = create_alembic_config(database_url)
    engine = create_engine(database_url, poolclass=NullPool)
    command.downgrade(config, "0002")
    values = {"id": uuid.uuid4(), "due_at": UPKEEP_TIME}
    with engine.begin() as connection:
        connection.execute(
            text(
                "INSERT INTO users (id, email, time_zone, created_at) "
                "VALUES (:id, 'user@example.com', 'UTC', '2027-01-04')"
            ),
            values,
        )
        connection.execute(
            text(
                "INSERT INTO job_runs "
                "(user_id, job_name, period, local_time, due_at, failure_count, finished_at) "
                "VALUES "
                "(:id, 'weekly_upkeep', '2027-01-10', '20:00', '2027-01-10', 0, '2027-01-10'), "
                "(:id, 'weekly_upkeep', '2027-01-17', '20:00', :due_at, 0, NULL)"
            ),
            values,
        )

    command.upgrade(config, "head")

    with engine.connect() as connection:
        query = text("SELECT period, due_at FROM job_runs WHERE job_name = 'phase_check'")
        runs = connection.execute(query).all()
    assert runs == [(UPKEEP_TIME.date(), UPKEEP_TIME - dt.timedelta(minutes=15))]


def test_downgrade_to_0002_and_upgrade_keep_an_onboarded_user(database_url):
    database = Database(DatabaseSettings(_env_file=None, database_url=database_url))
    with database.session_factory.begin() as db:
        user = seed_user_with_history(db, "user@example.com", UPKEEP_TIME, day_count=7)
        expected_plan = get_plan(db, user, UPKEEP_TIME)
    database.engine.dispose()

    command.downgrade(create_alembic_config(database_url), "0002")
    command.upgrade(create_alembic_config(database_url), "head")

    with database.session_factory.begin() as db:
        plan = get_plan(db, db.get_one(User, user.id), UPKEEP_TIME)
    database.engine.dispose()
    assert plan == expected_plan
