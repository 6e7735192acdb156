"""Finds the sets of a file that the user already has."""

import datetime as dt
from collections import Counter
from collections.abc import Iterable

from sqlalchemy import ColumnElement, case, func, or_, select, update
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.imports.types import MatchedSet
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession, SessionStatus

DuplicateKey = tuple[str, dt.datetime, float]


def select_start_time(user: User) -> ColumnElement[dt.datetime]:
    """A session's start on the user's clock at that time."""
    local_time = func.timezone(user.time_zone, PlannedSession.started_at)
    return func.coalesce(PlannedSession.local_start_time, local_time)


def record_local_start_times(db: Session, user: User) -> None:
    """Call before `user.time_zone` changes, so that finished sessions keep their duplicate keys."""
    db.execute(
        update(PlannedSession)
        .filter_by(user_id=user.id, status=SessionStatus.DONE, local_start_time=None)
        .values(local_start_time=select_start_time(user))
    )


def count_stored_sets(db: Session, user: User) -> Counter[DuplicateKey]:
    """An imported set counts as its file had it, so a correction or a deletion is not undone."""
    is_imported = PlannedSession.import_id.is_not(None)
    rows = db.execute(
        select(
            LoggedSet.exercise_id,
            select_start_time(user),
            case((is_imported, LoggedSet.target_kg), else_=LoggedSet.kg).label("original_kg"),
            func.count(),
        )
        .join(PlannedSession)
        .where(LoggedSet.user_id == user.id, or_(is_imported, ~LoggedSet.is_deleted))
        .group_by(LoggedSet.exercise_id, PlannedSession.id, "original_kg")
    )
    counts: Counter[DuplicateKey] = Counter()
    for exercise_id, start_time, kg, count in rows:
        counts[_create_key(exercise_id, start_time, kg)] += count
    return counts


def split_duplicates(
    sets: Iterable[MatchedSet], stored_counts: Counter[DuplicateKey]
) -> tuple[list[MatchedSet], list[MatchedSet]]:
    """Return (new sets, duplicates). Equal rows are separate sets, so each stored set skips one."""
    remaining_counts = stored_counts.copy()
    new_sets, duplicates = [], []
    for item in sets:
        key = _create_key(item.exercise_id, item.parsed.workout.start_time, item.parsed.kg)
        if remaining_counts[key] > 0:
            remaining_counts[key] -= 1
            duplicates.append(item)
        else:
            new_sets.append(item)
    return new_sets, duplicates


def _create_key(exercise_id: str, start_time: dt.datetime, kg: float) -> DuplicateKey:
    """Ignores what a spreadsheet changes: letter case, seconds and conversion residue."""
    return exercise_id.casefold(), start_time.replace(second=0, microsecond=0), round(kg, 2)
