import subprocess
import sys
from contextlib import ExitStack

import pytest
from sqlalchemy import select

from loadstar.accounts.models import User
from loadstar.coach.proactive import upkeep
from loadstar.training.plans.models import PlanDecision
from tests.training.helpers import create_schedule_change, create_swap
from tests.upkeep.helpers import (
    count_next_week_sets,
    list_reports,
    perform_next_session,
    set_time,
)

SUNDAY_EVENING = "2027-01-17T20:00"
TIMEOUT_SECONDS = 60


@pytest.fixture
def create_trained_phone(create_phone, create_user):
    def create(time_zone="UTC"):
        phone = create_phone(create_user(time_zone=time_zone))
        phone.onboard()
        perform_next_session(phone)
        return phone

    return create


@pytest.fixture
def run_jobs_at(clock, run_jobs):
    def run(utc_time=SUNDAY_EVENING):
        set_time(clock, utc_time)
        run_jobs()

    return run


@pytest.fixture
def start_process(settings):
    """Starts `job_process` on Sunday evening, and kills it when the test ends."""
    with ExitStack() as exit_stack:

        def start(*options):
            arguments = [settings.database_url, f"{SUNDAY_EVENING}Z", *options]
            command = [sys.executable, "-m", "tests.upkeep.job_process", *arguments]
            process = exit_stack.enter_context(
                subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE, text=True)
            )
            exit_stack.callback(process.kill)
            return process

        yield start


def start_ticks(*processes):
    for process in processes:
        assert process.stdout.readline() == "ready\n"
    for process in processes:
        process.stdin.close()


def wait_for_unlocked_users(db):
    db.execute(select(User).with_for_update())
    db.rollback()


def fail_next_report(monkeypatch):
    """Raise once, after the plan has been written and before the report is posted."""
    post_message = upkeep.post_coach_message

    def raise_once(context, *_arguments):
        monkeypatch.setattr(upkeep, "post_coach_message", post_message)
        context.db.flush()
        raise RuntimeError

    monkeypatch.setattr(upkeep, "post_coach_message", raise_once)


def test_upkeep_waits_until_sunday_at_20(create_trained_phone, run_jobs_at):
    phone = create_trained_phone()

    run_jobs_at("2027-01-17T19:59")

    assert list_reports(phone) == []


def test_two_processes_run_each_upkeep_once(create_trained_phone, clock, start_process):
    phones = [create_trained_phone() for _ in range(4)]
    set_time(clock, SUNDAY_EVENING)
    processes = [start_process(), start_process()]

    start_ticks(*processes)

    assert [process.wait(TIMEOUT_SECONDS) for process in processes] == [0, 0]
    assert [len(list_reports(phone)) for phone in phones] == [1] * 4


def test_killed_run_is_repeated_without_doubling_sets(
    create_trained_phone, db, start_process, run_jobs_at
):
    phone = create_trained_phone()
    set_count = count_next_week_sets(phone, "chest")
    process = start_process("--block")
    start_ticks(process)
    assert process.stdout.readline() == "blocked\n"

    process.kill()
    wait_for_unlocked_users(db)
    run_jobs_at()

    assert len(list_reports(phone)) == 1
    assert count_next_week_sets(phone, "chest") == set_count + 2


def test_upkeep_catches_up_after_two_days_of_downtime(create_trained_phone, run_jobs_at):
    phone = create_trained_phone()

    run_jobs_at("2027-01-19T20:00")
    run_jobs_at("2027-01-20T20:00")

    assert [report["week_start"] for report in list_reports(phone)] == ["2027-01-18"]


def test_upkeep_keeps_local_time_across_daylight_saving(create_trained_phone, clock, run_jobs_at):
    set_time(clock, "2027-03-08T15:00")
    phone = create_trained_phone("America/New_York")

    run_jobs_at("2027-03-14T23:59")
    assert list_reports(phone) == []
    run_jobs_at("2027-03-15T00:00")
    run_jobs_at("2027-03-15T01:00")

    assert len(list_reports(phone)) == 1


def test_flight_west_does_not_repeat_upkeep(create_trained_phone, run_jobs_at):
    phone = create_trained_phone("Asia/Tokyo")
    run_jobs_at("2027-01-17T11:00")

    phone.client.patch("/me", json={"time_zone": "America/Los_Angeles"}).raise_for_status()
    run_jobs_at("2027-01-18T04:00")

    assert len(list_reports(phone)) == 1


def test_flight_east_does_not_skip_upkeep(create_trained_phone, clock, run_jobs_at):
    phone = create_trained_phone("America/Los_Angeles")
    run_jobs_at("2027-01-17T22:00")

    phone.client.patch("/me", json={"time_zone": "Asia/Tokyo"}).raise_for_status()
    run_jobs_at("2027-01-17T22:01")

    assert len(list_reports(phone)) == 1


def test_one_failure_stops_no_other_upkeep(create_trained_phone, run_jobs_at, monkeypatch):
    phones = [create_trained_phone() for _ in range(2)]
    fail_next_report(monkeypatch)

    run_jobs_at()

    assert sorted(len(list_reports(phone)) for phone in phones) == [0, 1]


def test_started_session_is_unchanged(create_trained_phone, clock, run_jobs_at):
    phone = create_trained_phone()
    set_time(clock, "2027-01-17T19:45")
    session = phone.get_next_session()
    phone.sync(phone.create_start(session))
    exercises = phone.get_session(session)["exercises"]

    run_jobs_at()

    assert session["name"] in str(list_reports(phone))
    assert phone.get_session(session)["exercises"] == exercises


def test_each_change_has_a_decision(create_trained_phone, run_jobs_at, db):
    phone = create_trained_phone()

    run_jobs_at()

    query = select(PlanDecision.reason).filter_by(rule="weekly_upkeep").order_by(PlanDecision.id)
    assert db.scalars(query).all() == [item["reason"] for item in list_reports(phone)[0]["changes"]]


def test_touched_proposal_becomes_stale(create_trained_phone, run_jobs_at):
    phone = create_trained_phone()
    proposal = phone.propose(create_schedule_change(session_minutes=45))

    run_jobs_at()

    assert phone.client.post(f"/proposals/{proposal['id']}/decline").json()["status"] == "stale"


def test_untouched_proposal_stays_pending(create_trained_phone, run_jobs_at):
    phone = create_trained_phone()
    swap = create_swap("deadlift", "sumo_deadlift")
    proposal = phone.propose(swap, session=phone.get_next_session())

    run_jobs_at()

    assert phone.approve(proposal) == "approved"


def test_empty_week_posts_no_report(phone, run_jobs_at):
    run_jobs_at()

    assert list_reports(phone) == []
