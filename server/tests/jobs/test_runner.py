import calendar
import datetime as dt
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import func, select

from loadstar.accounts.models import User
from loadstar.accounts.service import lock_user
from loadstar.jobs.models import JobRun
from loadstar.jobs.queue import Job
from loadstar.jobs.runner import run_due_jobs, schedule_jobs

MONDAY = dt.date(2027, 1, 11)


class FakeJob:
    """A job at 20:00 that records its runs."""

    def __init__(self, db, database, clock, weekday=None):
        self._db = db
        self._database = database
        self._clock = clock
        self._jobs = [Job("fake", dt.time(20), self._run, weekday)]
        self.runs = []
        self.side_effect = lambda db, user: None

    @property
    def periods(self):
        return [period for _, period in self.runs]

    def schedule(self, *users):
        for user in users:
            schedule_jobs(self._db, user, self._clock.now(), self._jobs)
        self._db.commit()

    def run_due_at(self, utc_time, stop_event=None):
        self._clock.set_time(dt.datetime.fromisoformat(f"{utc_time}Z"))
        return run_due_jobs(self._database.session_factory, self._clock, self._jobs, stop_event)

    def fail_for(self, failing_user, error_type=RuntimeError):
        def write_then_fail(db, user):
            if user.id == failing_user.id:
                user.email = "changed@example.com"
                db.flush()
                raise error_type

        self.side_effect = write_then_fail

    def stop_failing(self):
        self.side_effect = lambda db, user: None

    def _run(self, db, user, period, now):
        self.side_effect(db, user)
        self.runs.append((user.id, period))


@pytest.fixture
def job(db, database, clock):
    return FakeJob(db, database, clock)


def test_job_runs_at_local_time(job, create_user):
    job.schedule(create_user(time_zone="Asia/Tokyo"))

    assert [job.run_due_at("2027-01-11T10:59"), job.run_due_at("2027-01-11T11:00")] == [0, 1]


def test_job_runs_once_per_period(job, user):
    job.schedule(user)

    for time in ("2027-01-11T20:00", "2027-01-11T20:01", "2027-01-12T20:00"):
        job.run_due_at(time)

    assert job.periods == [MONDAY, dt.date(2027, 1, 12)]


def test_scheduling_twice_adds_no_run(job, user):
    job.schedule(user, user)

    assert job.run_due_at("2027-01-11T20:00") == 1


def test_weekly_job_catches_up_with_latest_period_after_downtime(db, database, clock, user):
    job = FakeJob(db, database, clock, weekday=calendar.SUNDAY)
    job.schedule(user)

    job.run_due_at("2027-02-02T09:00")

    assert job.periods == [dt.date(2027, 1, 31)]


def test_job_keeps_local_time_across_daylight_saving(job, create_user):
    job.schedule(create_user(time_zone="Europe/London"))
    job.run_due_at("2027-03-27T20:00")

    assert [job.run_due_at("2027-03-28T18:59"), job.run_due_at("2027-03-28T19:00")] == [0, 1]


def test_job_follows_new_time_zone(job, user, user_client):
    job.schedule(user)

    user_client.patch("/me", json={"time_zone": "America/New_York"})

    assert [job.run_due_at("2027-01-11T20:00"), job.run_due_at("2027-01-12T01:00")] == [0, 1]


def test_period_does_not_repeat_after_travel_west(job, user, user_client):
    job.schedule(user)
    job.run_due_at("2027-01-11T20:00")

    user_client.patch("/me", json={"time_zone": "America/Los_Angeles"})
    job.run_due_at("2027-01-12T04:00")

    assert job.periods == [MONDAY]


def test_concurrent_ticks_run_each_user_once(job, create_user):
    users = [create_user() for _ in range(20)]
    job.schedule(*users)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(job.run_due_at, ["2027-01-11T20:00"] * 2))

    assert sorted(job.runs) == sorted((user.id, MONDAY) for user in users)


def test_locked_user_is_skipped(job, db, user, create_user):
    other_user = create_user()
    job.schedule(user, other_user)
    lock_user(db, user.id)

    job.run_due_at("2027-01-11T20:00")

    assert job.runs == [(other_user.id, MONDAY)]


def test_run_of_locked_user_waits_for_next_tick(job, db, user):
    job.schedule(user)
    lock_user(db, user.id)
    job.run_due_at("2027-01-11T20:00")

    db.commit()

    assert job.run_due_at("2027-01-11T20:00:30") == 1


def test_failure_stops_no_other_user(job, user, create_user):
    other_user = create_user()
    job.schedule(user, other_user)
    job.fail_for(user)

    job.run_due_at("2027-01-11T20:00")

    assert job.runs == [(other_user.id, MONDAY)]


def test_failed_run_is_rolled_back(job, db, user):
    job.schedule(user)
    job.fail_for(user)

    job.run_due_at("2027-01-11T20:00")

    assert db.scalar(select(User.email)) == "user@example.com"


def test_failed_run_is_retried_after_delay(job, user):
    job.schedule(user)
    job.fail_for(user)
    job.run_due_at("2027-01-11T20:00")

    job.stop_failing()

    assert [job.run_due_at("2027-01-11T20:00:30"), job.run_due_at("2027-01-11T20:01")] == [0, 1]


def test_interrupted_run_stays_due(job, user):
    job.schedule(user)
    job.fail_for(user, SystemExit)
    with pytest.raises(SystemExit):
        job.run_due_at("2027-01-11T20:00")

    job.stop_failing()

    assert job.run_due_at("2027-01-11T20:00") == 1


def test_stop_event_ends_tick_after_current_run(job, create_user):
    job.schedule(create_user(), create_user())
    stop_event = Event()
    job.side_effect = lambda db, user: stop_event.set()

    assert job.run_due_at("2027-01-11T20:00", stop_event) == 1


def test_only_last_and_next_run_are_kept(job, db, user):
    job.schedule(user)

    for day in range(11, 16):
        job.run_due_at(f"2027-01-{day}T20:00")

    assert db.scalar(select(func.count()).select_from(JobRun)) == 2
