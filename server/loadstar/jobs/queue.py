"""Adds, claims and reschedules job runs. It knows no particular job, so any package can use it."""

import datetime as dt
from collections.abc import Callable
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.jobs.models import JobRun


@dataclass(frozen=True)
class Job:
    """Work that recurs for every user at a local time."""

    # Stored in `job_runs`, so a new name needs a migration that schedules the existing users.
    name: str
    local_time: dt.time
    # Called with the locked user, the period and the current time. It must not commit.
    run: Callable[[Session, User, dt.date, dt.datetime], None]
    # 0 is Monday. None runs the job every day.
    weekday: int | None = None

    @property
    def interval(self) -> dt.timedelta:
        return dt.timedelta(days=1 if self.weekday is None else 7)

    def get_latest_period(self, user: User, now: dt.datetime) -> dt.date:
        """The local date of the last occurrence at or before `now`."""
        date = now.astimezone(ZoneInfo(user.time_zone)).date()
        if self.weekday is not None:
            date -= dt.timedelta(days=(date.weekday() - self.weekday) % 7)
        is_due = _get_due_time(user, date, self.local_time) <= now
        return date if is_due else date - self.interval


def schedule_run(db: Session, user: User, job: Job, period: dt.date) -> None:
    """Does nothing if `period` already has a run."""
    db.execute(
        insert(JobRun)
        .values(
            user_id=user.id,
            job_name=job.name,
            period=period,
            local_time=job.local_time,
            due_at=_get_due_time(user, period, job.local_time),
        )
        .on_conflict_do_nothing()
    )


def claim_due_run(
    db: Session, job_names: list[str], now: dt.datetime
) -> tuple[JobRun, User] | None:
    """Lock the run that is longest overdue, and its user as `lock_user` does.

    A locked user is skipped like a locked run, so a claim neither waits nor deadlocks.
    """
    row = db.execute(
        select(JobRun, User)
        .join(User)
        .where(JobRun.finished_at.is_(None), JobRun.due_at <= now, JobRun.job_name.in_(job_names))
        .order_by(JobRun.due_at)
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    ).one_or_none()
    return None if row is None else (row.JobRun, row.User)


def reschedule_runs(db: Session, user: User) -> None:
    """Move the user's pending runs to the same local times in `user.time_zone`."""
    for run in db.scalars(select(JobRun).filter_by(user_id=user.id, finished_at=None)):
        run.due_at = _get_due_time(user, run.period, run.local_time)


def _get_due_time(user: User, period: dt.date, local_time: dt.time) -> dt.datetime:
    return dt.datetime.combine(period, local_time, ZoneInfo(user.time_zone)).astimezone(dt.UTC)
