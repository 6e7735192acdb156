"""Finds the sets of a file that the user already has."""

import datetime as dt
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from itertools import compress, groupby
from operator import itemgetter

from sqlalchemy import ColumnElement, case, func, or_, select, update
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.imports.dumbbells import get_implement_count
from loadstar.imports.types import MatchedSet
from loadstar.training.logs.models import DumbbellWeight, ImportSource, LoggedSet, WorkoutImport
from loadstar.training.plans.models import PlannedSession, SessionStatus

DuplicateKey = tuple[str, float]

BATCH_SIZE = 2000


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


def split_duplicates(
    db: Session, user: User, sets: Sequence[MatchedSet], source: ImportSource
) -> tuple[list[MatchedSet], list[MatchedSet]]:
    """Return (new sets, duplicates). Equal rows are separate sets, so each stored set skips one."""
    indexes_by_minute = defaultdict(list)
    for index, item in enumerate(sets):
        minute = item.parsed.workout.start_time.replace(second=0, microsecond=0)
        indexes_by_minute[minute].append(index)

    is_duplicate = [False] * len(sets)
    for minute, remaining_counts in _count_stored_sets(db, user, source):
        for index in indexes_by_minute.get(minute, ()):
            key = _create_key(sets[index].exercise_id, sets[index].parsed.kg)
            if remaining_counts[key] > 0:
                remaining_counts[key] -= 1
                is_duplicate[index] = True
    new_sets = [item for index, item in enumerate(sets) if not is_duplicate[index]]
    return new_sets, list(compress(sets, is_duplicate))


def _count_stored_sets(
    db: Session, user: User, source: ImportSource
) -> Iterator[tuple[dt.datetime, Counter[DuplicateKey]]]:
    """Yield the counts of one start minute at a time, so that the log is never all in memory.

    An imported set counts as its file had it, so a correction or a deletion is not undone.
    A Loadstar export is the exception for dumbbells: it always has the weight per hand.
    """
    is_imported = PlannedSession.import_id.is_not(None)
    rows = db.execute(
        select(
            # A spreadsheet may drop the seconds.
            func.date_trunc("minute", select_start_time(user)).label("start_minute"),
            LoggedSet.exercise_id,
            case((is_imported, LoggedSet.target_kg), else_=LoggedSet.kg).label("original_kg"),
            WorkoutImport.dumbbell_weight,
            func.count(),
        )
        .join_from(LoggedSet, PlannedSession)
        .outerjoin(WorkoutImport, WorkoutImport.id == PlannedSession.import_id)
        .where(LoggedSet.user_id == user.id, or_(is_imported, ~LoggedSet.is_deleted))
        .group_by(LoggedSet.exercise_id, PlannedSession.id, WorkoutImport.id, "original_kg")
        .order_by("start_minute")
        .execution_options(yield_per=BATCH_SIZE)
    )
    for minute, group in groupby(rows, key=itemgetter(0)):
        counts: Counter[DuplicateKey] = Counter()
        for _, exercise_id, kg, dumbbell_weight, count in group:
            is_combined = (
                dumbbell_weight == DumbbellWeight.COMBINED and source != ImportSource.LOADSTAR
            )
            file_kg = kg * get_implement_count(exercise_id) if is_combined else kg
            counts[_create_key(exercise_id, file_kg)] += count
        yield minute, counts


def _create_key(exercise_id: str, kg: float) -> DuplicateKey:
    """Ignores what a spreadsheet changes: letter case and conversion residue."""
    return exercise_id.casefold(), round(kg, 2)
