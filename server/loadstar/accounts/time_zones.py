"""Changes a user's time zone, with the stored times that depend on it."""

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import lock_user
from loadstar.imports.duplicates import record_local_start_times
from loadstar.jobs.queue import reschedule_runs


def set_time_zone(db: Session, user: User, time_zone: str) -> None:
    if time_zone != user.time_zone:
        lock_user(db, user.id)
        record_local_start_times(db, user)
        user.time_zone = time_zone
        reschedule_runs(db, user)
