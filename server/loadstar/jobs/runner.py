"""Runs the jobs that are due, each run in a transaction of its own."""

import datetime as dt
import logging
from collections.abc import Sequence
from threading import Event

from sqlalchemy import delete
from sqlalchemy.orm import Session, sessionmaker

from loadstar.accounts.models import User
from loadstar.core.clock import Clock
from loadstar.jobs.models import JobRun
from loadstar.jobs.queue import Job, claim_due_run, schedule_run
from loadstar.jobs.registry import JOBS

# The last delay repeats until the run succeeds or the next period replaces it.
RETRY_DELAYS = tuple(dt.timedelta(minutes=minutes) for minutes in (1, 5, 15, 60))

logger = logging.getLogger(__name__)


def schedule_jobs(db: Session, user: User, now: dt.datetime, jobs: Sequence[Job] = JOBS) -> None:
    """Schedule the first occurrence of each job after `now`. Each run schedules the next."""
    for job in jobs:
        schedule_run(db, user, job, job.get_latest_period(user, now) + job.interval)


def run_due_jobs(
    session_factory: sessionmaker[Session],
    clock: Clock,
    jobs: Sequence[Job] = JOBS,
    stop_event: Event | None = None,
) -> int:
    """Run until nothing is due or `stop_event` is set, and return the number of finished runs."""
    jobs_by_name = {job.name: job for job in jobs}
    run_count = 0
    while not (stop_event and stop_event.is_set()):
        with session_factory.begin() as db:
            now = clock.now()
            claim = claim_due_run(db, list(jobs_by_name), now)
            if claim is None:
                break
            run, user = claim
            _process_run(db, jobs_by_name[run.job_name], run, user, now)
            run_count += run.finished_at is not None
    return run_count


def _process_run(db: Session, job: Job, run: JobRun, user: User, now: dt.datetime) -> None:
    latest_period = job.get_latest_period(user, now)
    if run.period < latest_period:
        # After downtime, the latest period stands for all that were missed.
        db.delete(run)
        schedule_run(db, user, job, latest_period)
        return

    try:
        with db.begin_nested():
            job.run(db, user, run.period, now)
    except Exception:
        logger.exception("Job %s failed for user_id=%s period=%s", job.name, user.id, run.period)
        run.due_at = now + RETRY_DELAYS[min(run.failure_count, len(RETRY_DELAYS) - 1)]
        run.failure_count += 1
        return

    run.finished_at = now
    schedule_run(db, user, job, run.period + job.interval)
    db.execute(
        delete(JobRun)
        .filter_by(user_id=user.id, job_name=job.name)
        .where(JobRun.period < run.period)
    )
