import time

from fastapi.testclient import TestClient
from sqlalchemy import select

from loadstar.app import Services, create_app
from loadstar.jobs import scheduler
from loadstar.jobs.models import JobRun

TIMEOUT_SECONDS = 10


def wait_for_finished_run(db):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    query = select(JobRun).where(JobRun.finished_at.is_not(None))
    while (run := db.scalar(query)) is None:
        assert time.monotonic() < deadline, f"No job run finished in {TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)
    return run


def test_scheduler_runs_due_jobs_on_injected_clock(phone, db, settings, clock, mailer, monkeypatch):
    monkeypatch.setattr(scheduler, "TICK_INTERVAL_SECONDS", 0.05)
    clock.advance(days=1)

    with TestClient(create_app(settings, Services(clock, mailer), should_run_jobs=True)):
        run = wait_for_finished_run(db)

    assert run.finished_at == clock.now()
