"""Bounded reads of a user's working sets and sessions."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import Session

from loadstar.coach.interpretation.types import DateRange
from loadstar.exercises.types import Exercise, LoadType
from loadstar.progress.conditions import (
    E1RM_KG,
    HAS_RECORD_REPS,
    IS_LIGHTENED,
    REPS_OR_SECONDS,
    is_started_session,
    is_working_set,
)
from loadstar.training.engine.history import PerformedSet, estimate_one_rep_max
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession


@dataclass(frozen=True)
class DatedSet:
    date: dt.date
    kg: float
    reps: int

    @property
    def e1rm_kg(self) -> float:
        return estimate_one_rep_max(self.kg, self.reps)


@dataclass(frozen=True)
class LoggedSession:
    id: uuid.UUID
    date: dt.date
    name: str
    is_lightened: bool


def list_sessions(
    db: Session,
    user_id: uuid.UUID,
    period: DateRange | None,
    *,
    exercise_id: str | None = None,
    limit: int,
) -> tuple[list[LoggedSession], int]:
    """Return the latest `limit` sessions with a working set, newest first, and the total count."""
    has_sets = exists().where(
        LoggedSet.session_id == PlannedSession.id, is_working_set(user_id, exercise_id)
    )
    rows = db.execute(
        select(
            PlannedSession.id,
            PlannedSession.date,
            PlannedSession.name,
            IS_LIGHTENED,
            func.count().over(),
        )
        .where(_is_started_in(user_id, period), has_sets)
        .order_by(PlannedSession.date.desc(), PlannedSession.started_at.desc())
        .limit(limit)
    ).all()
    return [LoggedSession(*row[:-1]) for row in rows], rows[0][-1] if rows else 0


def load_session_sets(
    db: Session, user_id: uuid.UUID, session_id: uuid.UUID
) -> dict[str, list[PerformedSet]]:
    """Return the session's working sets by exercise id, in the order performed."""
    rows = db.execute(
        select(
            LoggedSet.exercise_id,
            LoggedSet.order,
            LoggedSet.kg,
            REPS_OR_SECONDS,
            LoggedSet.rir,
            LoggedSet.target_kg,
            func.coalesce(LoggedSet.target_duration_seconds, LoggedSet.target_reps),
        )
        .where(LoggedSet.session_id == session_id, is_working_set(user_id))
        .order_by(LoggedSet.logged_at, LoggedSet.order)
    )
    sets: dict[str, list[PerformedSet]] = {}
    for exercise_id, order, kg, reps, rir, target_kg, target_reps in rows:
        performed_set = PerformedSet(order, kg, reps or 0, rir, target_kg, target_reps or 0)
        sets.setdefault(exercise_id, []).append(performed_set)
    return sets


def count_sets_by_exercise(
    db: Session, user_id: uuid.UUID, period: DateRange
) -> list[tuple[str, int]]:
    rows = db.execute(
        select(LoggedSet.exercise_id, func.count())
        .join(PlannedSession)
        .where(_is_started_in(user_id, period), is_working_set(user_id))
        .group_by(LoggedSet.exercise_id)
    )
    return [(exercise_id, count) for exercise_id, count in rows]


def find_heaviest_set(
    db: Session,
    user_id: uuid.UUID,
    exercise: Exercise,
    period: DateRange | None = None,
    min_reps: int = 1,
) -> DatedSet | None:
    """The hardest load, then the most reps. For an assisted exercise, the least assistance."""
    load = _get_load(exercise)
    return _find_top_set(
        db,
        user_id,
        exercise,
        period,
        min_reps <= REPS_OR_SECONDS,
        load.desc(),
        REPS_OR_SECONDS.desc(),
    )


def find_record_set(
    db: Session, user_id: uuid.UUID, exercise: Exercise, period: DateRange | None = None
) -> DatedSet | None:
    """The set with the highest e1RM. None for an exercise that has no e1RM."""
    if not exercise.has_external_load:
        return None
    return _find_top_set(db, user_id, exercise, period, HAS_RECORD_REPS, E1RM_KG.desc())


def list_daily_top_sets(
    db: Session, user_id: uuid.UUID, exercise: Exercise, period: DateRange
) -> list[DatedSet]:
    """The best set of each date in `period`, oldest first, without the lightened sessions.

    A calibration set is an all-out effort, unlike later sets, so it counts only if it is alone.
    """
    first_set_id = (
        select(LoggedSet.id)
        .where(is_working_set(user_id, exercise.id))
        .order_by(LoggedSet.logged_at, LoggedSet.order)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    is_calibration = and_(LoggedSet.id == first_set_id, LoggedSet.reps > LoggedSet.target_reps)
    is_counted = and_(REPS_OR_SECONDS > 0, ~IS_LIGHTENED)
    difficulty = E1RM_KG if exercise.has_external_load else _get_load(exercise)
    rows = db.execute(
        select(PlannedSession.date, LoggedSet.kg, REPS_OR_SECONDS)
        .select_from(LoggedSet)
        .join(PlannedSession)
        .where(_is_started_in(user_id, period), is_working_set(user_id, exercise.id), is_counted)
        .order_by(
            PlannedSession.date, is_calibration.is_(True), difficulty.desc(), REPS_OR_SECONDS.desc()
        )
    )
    top_sets: dict[dt.date, DatedSet] = {}
    for date, kg, reps in rows:
        top_sets.setdefault(date, DatedSet(date, kg, reps or 0))
    return list(top_sets.values())


def _find_top_set(
    db: Session,
    user_id: uuid.UUID,
    exercise: Exercise,
    period: DateRange | None,
    is_counted: ColumnElement[bool],
    *ordering: ColumnElement[float] | ColumnElement[int] | ColumnElement[int | None],
) -> DatedSet | None:
    """A tie goes to the earliest set."""
    row = db.execute(
        select(PlannedSession.date, LoggedSet.kg, REPS_OR_SECONDS)
        .select_from(LoggedSet)
        .join(PlannedSession)
        .where(_is_started_in(user_id, period), is_working_set(user_id, exercise.id), is_counted)
        .order_by(*ordering, LoggedSet.logged_at)
        .limit(1)
    ).first()
    return DatedSet(*row) if row else None


def _get_load(exercise: Exercise) -> ColumnElement[float]:
    """Higher is harder."""
    return LoggedSet.kg * (-1 if exercise.load_type == LoadType.ASSISTED else 1)


def _is_started_in(user_id: uuid.UUID, period: DateRange | None) -> ColumnElement[bool]:
    condition = is_started_session(user_id)
    if period is None:
        return condition
    return and_(condition, PlannedSession.date.between(period.start_date, period.end_date))
