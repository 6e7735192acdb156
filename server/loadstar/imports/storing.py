"""Writes an import's sessions and sets in bulk."""

import datetime as dt
import uuid
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from typing import cast
from zoneinfo import ZoneInfo

import psycopg
from sqlalchemy import func, insert, select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LoadType
from loadstar.imports.types import MatchedSet, Workout
from loadstar.training.logs.models import SetSource
from loadstar.training.logs.schemas import MAX_SETS_PER_EXERCISE
from loadstar.training.plans.models import PlannedSession, SessionStatus

# Files stamp every set with the workout's start. This interval keeps the sets in order.
SET_INTERVAL = dt.timedelta(milliseconds=1)
# SQLAlchemy holds several copies of a statement's parameters.
SESSION_BATCH_SIZE = 1000
COPY_SETS_STATEMENT = """
    COPY logged_sets (
        id, user_id, session_id, exercise_id, kind, "order", kg, reps, duration_seconds, rir,
        is_failed_attempt, target_kg, target_reps, target_duration_seconds, logged_at, source,
        heart_rate_bpm, is_deleted, revision, device_sequences
    ) FROM STDIN
"""


def store_sets(db: Session, user: User, import_id: uuid.UUID, sets: Iterable[MatchedSet]) -> None:
    """Requires the lock on `user`."""
    sets_by_workout = defaultdict(list)
    for item in sets:
        sets_by_workout[item.parsed.workout].append(item)
    session_ids = {workout: uuid.uuid4() for workout in sets_by_workout}
    _insert_sessions(db, user, import_id, session_ids)

    connection = cast(psycopg.Connection, db.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(COPY_SETS_STATEMENT) as copy:
        for workout, items in sets_by_workout.items():
            started_at = _get_started_at(user, workout)
            for row in _generate_set_rows(user.id, session_ids[workout], started_at, items):
                copy.write_row(row)


def _get_started_at(user: User, workout: Workout) -> dt.datetime:
    return workout.start_time.replace(tzinfo=ZoneInfo(user.time_zone)).astimezone(dt.UTC)


def _insert_sessions(
    db: Session, user: User, import_id: uuid.UUID, session_ids: dict[Workout, uuid.UUID]
) -> None:
    lowest_sequence = db.scalar(
        select(func.least(func.min(PlannedSession.sequence), 0)).filter_by(user_id=user.id)
    )
    rows: list[dict[str, object]] = [
        {
            "id": session_id,
            "user_id": user.id,
            "import_id": import_id,
            "sequence": (lowest_sequence or 0) - number,
            "date": workout.start_time.date(),
            "name": workout.name,
            "status": SessionStatus.DONE,
            "adjustments": [],
            "estimated_minutes": 0,
            "trimmed_set_count": 0,
            "exercises": (),
            "local_start_time": workout.start_time,
            "started_at": _get_started_at(user, workout),
            "finished_at": _get_started_at(user, workout) + workout.duration,
        }
        for number, (workout, session_id) in enumerate(session_ids.items(), start=1)
    ]
    for index in range(0, len(rows), SESSION_BATCH_SIZE):
        db.execute(insert(PlannedSession), rows[index : index + SESSION_BATCH_SIZE])


def _generate_set_rows(
    user_id: uuid.UUID, session_id: uuid.UUID, started_at: dt.datetime, sets: Sequence[MatchedSet]
) -> Iterator[tuple[object, ...]]:
    """The values for `COPY_SETS_STATEMENT`. A set's target is its own result."""
    set_counts: Counter[tuple[str, str]] = Counter()
    for index, item in enumerate(sets):
        parsed = item.parsed
        order = min(set_counts[item.exercise_id, parsed.kind], MAX_SETS_PER_EXERCISE - 1)
        set_counts[item.exercise_id, parsed.kind] += 1
        is_timed = _is_timed(item)
        yield (
            uuid.uuid4(),
            user_id,
            session_id,
            item.exercise_id,
            parsed.kind.value,
            order,
            parsed.kg,
            0 if is_timed else parsed.reps,
            (parsed.seconds or None) if is_timed else None,
            parsed.rir,
            parsed.is_failed_attempt,
            parsed.kg,
            # A failed attempt has no result, and a target is at least 1.
            0 if is_timed else parsed.reps or 1,
            (parsed.seconds or 1) if is_timed else None,
            started_at + index * SET_INTERVAL,
            SetSource.IMPORT.value,
            parsed.heart_rate_bpm,
            False,
            0,
            "{}",
        )


def _is_timed(item: MatchedSet) -> bool:
    if exercise := load_catalogue().get(item.exercise_id):
        return exercise.load_type == LoadType.HOLD
    return item.parsed.seconds > 0 and not item.parsed.reps
