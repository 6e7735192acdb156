"""The best sets of each exercise, and one exercise's weekly bests."""

import uuid
from collections import defaultdict
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LoadType
from loadstar.progress.conditions import (
    E1RM_KG,
    HAS_RECORD_REPS,
    IS_LIGHTENED,
    REPS_OR_SECONDS,
    is_started_session,
    is_working_set,
)
from loadstar.progress.schemas import (
    ExerciseProgressResponse,
    ExerciseRecords,
    RecordSet,
    TrendMetric,
)
from loadstar.progress.series import build_weekly_series
from loadstar.training.engine.history import MAX_RECORD_REPS, estimate_one_rep_max
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession

_DAILY_BESTS: dict[TrendMetric, ColumnElement[Any]] = {
    TrendMetric.E1RM: func.max(E1RM_KG).filter(HAS_RECORD_REPS),
    TrendMetric.WEIGHT: func.max(LoggedSet.kg),
    TrendMetric.ASSISTANCE: func.min(LoggedSet.kg),
    TrendMetric.REPS: func.max(LoggedSet.reps),
    TrendMetric.SECONDS: func.max(LoggedSet.duration_seconds),
}


def list_records(
    db: Session, user_id: uuid.UUID, exercise_id: str | None = None
) -> list[ExerciseRecords]:
    """The most recently performed exercise first. Without `exercise_id`, covers all of them."""
    is_completed = _is_completed_set(user_id, exercise_id)
    top_sets = _list_top_sets(db, is_completed)
    # Grouping twice avoids COUNT(DISTINCT), which sorts the whole log.
    sessions = (
        select(LoggedSet.exercise_id, PlannedSession.date)
        .join(PlannedSession)
        .where(is_completed)
        .group_by(LoggedSet.exercise_id, PlannedSession.id)
        .subquery()
    )
    last_date = func.max(sessions.c.date)
    rows = db.execute(
        select(sessions.c.exercise_id, last_date, func.count())
        .where(sessions.c.exercise_id.in_(top_sets))
        .group_by(sessions.c.exercise_id)
        .order_by(last_date.desc(), sessions.c.exercise_id)
    )
    return [
        ExerciseRecords(
            exercise_id=id_,
            last_date=date,
            session_count=session_count,
            hardest_set=_select_hardest_set(id_, top_sets[id_]),
            e1rm_set=(e1rm_set := _select_e1rm_set(id_, top_sets[id_])),
            e1rm_kg=estimate_one_rep_max(e1rm_set.kg, e1rm_set.reps) if e1rm_set else None,
        )
        for id_, date, session_count in rows
    ]


def get_exercise_progress(
    db: Session, user_id: uuid.UUID, exercise_id: str
) -> ExerciseProgressResponse:
    """Lightened sessions are left out of the series, as they are for the main lifts."""
    records = next(iter(list_records(db, user_id, exercise_id)), None)
    metric = _choose_metric(records) if records else TrendMetric.REPS
    rows = db.execute(
        select(PlannedSession.date, _DAILY_BESTS[metric])
        .join_from(LoggedSet, PlannedSession)
        .where(_is_completed_set(user_id, exercise_id), ~IS_LIGHTENED)
        .group_by(PlannedSession.date)
    )
    points = build_weekly_series(
        ((date, value) for date, value in rows if value is not None),
        min if metric == TrendMetric.ASSISTANCE else max,
    )
    return ExerciseProgressResponse.model_validate(
        {"records": records, "metric": metric, "points": points}
    )


def _choose_metric(records: ExerciseRecords) -> TrendMetric:
    if records.hardest_set.duration_seconds:
        return TrendMetric.SECONDS
    exercise = load_catalogue().get(records.exercise_id)
    if exercise and exercise.load_type == LoadType.ASSISTED:
        return TrendMetric.ASSISTANCE
    if not records.hardest_set.kg or (exercise and not exercise.has_external_load):
        return TrendMetric.REPS
    # Isolation work is often above the rep counts that have an e1RM.
    is_isolation = exercise is not None and not exercise.is_compound
    return TrendMetric.WEIGHT if is_isolation or not records.e1rm_set else TrendMetric.E1RM


def _is_completed_set(user_id: uuid.UUID, exercise_id: str | None) -> ColumnElement[bool]:
    return and_(
        is_started_session(user_id), is_working_set(user_id, exercise_id), REPS_OR_SECONDS > 0
    )


def _list_top_sets(db: Session, is_counted: ColumnElement[bool]) -> dict[str, list[RecordSet]]:
    """The hardest set at each rep count or duration, oldest first, by exercise id.

    They include the hardest set and the best e1RM. Equal sets are grouped before the sort.
    """
    result = (LoggedSet.exercise_id, LoggedSet.reps, LoggedSet.duration_seconds)
    load = case(
        (LoggedSet.exercise_id.in_(_list_assisted_ids()), -LoggedSet.kg), else_=LoggedSet.kg
    )
    rows = db.execute(
        select(*result, LoggedSet.kg, func.min(PlannedSession.date).label("date"))
        .join_from(LoggedSet, PlannedSession)
        .where(is_counted)
        .group_by(*result, LoggedSet.kg)
        .ext(distinct_on(*result))
        .order_by(*result, load.desc())
    )
    top_sets = defaultdict(list)
    for row in sorted(rows, key=lambda row: row.date):
        top_sets[row.exercise_id].append(RecordSet.model_validate(row))
    return top_sets


@cache
def _list_assisted_ids() -> list[str]:
    return [item.id for item in load_catalogue().values() if item.load_type == LoadType.ASSISTED]


def _select_hardest_set(exercise_id: str, sets: list[RecordSet]) -> RecordSet:
    """The heaviest or least assisted, then the longest."""
    sign = -1 if exercise_id in _list_assisted_ids() else 1
    return max(sets, key=lambda item: (sign * item.kg, item.duration_seconds or item.reps))


def _select_e1rm_set(exercise_id: str, sets: list[RecordSet]) -> RecordSet | None:
    """A tie goes to the first of `sets`."""
    exercise = load_catalogue().get(exercise_id)
    if exercise and not exercise.has_external_load:
        return None
    candidates = (item for item in sets if item.kg > 0 and 1 <= item.reps <= MAX_RECORD_REPS)
    # Rounding keeps a floating-point error from breaking a tie.
    return max(
        candidates,
        key=lambda item: round(estimate_one_rep_max(item.kg, item.reps), 6),
        default=None,
    )
