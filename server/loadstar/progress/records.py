"""The best sets of each exercise, and one exercise's weekly bests."""

import uuid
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
from loadstar.training.engine.history import estimate_one_rep_max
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
    exercises = load_catalogue().values()
    assisted_ids = [item.id for item in exercises if item.load_type == LoadType.ASSISTED]
    ids_without_e1rm = [item.id for item in exercises if not item.has_external_load]

    is_completed = _is_completed_set(user_id, exercise_id)
    load = case((LoggedSet.exercise_id.in_(assisted_ids), -LoggedSet.kg), else_=LoggedSet.kg)
    hardest_sets = _find_top_sets(db, is_completed, load.desc(), REPS_OR_SECONDS.desc())
    has_e1rm = HAS_RECORD_REPS & (LoggedSet.kg > 0) & LoggedSet.exercise_id.not_in(ids_without_e1rm)
    e1rm_sets = _find_top_sets(db, is_completed & has_e1rm, E1RM_KG.desc())

    last_date = func.max(PlannedSession.date)
    rows = db.execute(
        select(LoggedSet.exercise_id, last_date, func.count(LoggedSet.session_id.distinct()))
        .join(PlannedSession)
        .where(is_completed, LoggedSet.exercise_id.in_(hardest_sets))
        .group_by(LoggedSet.exercise_id)
        .order_by(last_date.desc(), LoggedSet.exercise_id)
    )
    return [
        ExerciseRecords(
            exercise_id=id_,
            last_date=date,
            session_count=session_count,
            hardest_set=hardest_sets[id_],
            e1rm_set=(e1rm_set := e1rm_sets.get(id_)),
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


def _find_top_sets(
    db: Session,
    is_counted: ColumnElement[bool],
    *ordering: ColumnElement[float] | ColumnElement[int] | ColumnElement[int | None],
) -> dict[str, RecordSet]:
    """The first set in `ordering` by exercise id. A tie goes to the earliest set."""
    rows = db.execute(
        select(
            LoggedSet.exercise_id,
            PlannedSession.date,
            LoggedSet.kg,
            LoggedSet.reps,
            LoggedSet.duration_seconds,
        )
        .join_from(LoggedSet, PlannedSession)
        .where(is_counted)
        .ext(distinct_on(LoggedSet.exercise_id))
        .order_by(LoggedSet.exercise_id, *ordering, LoggedSet.logged_at)
    )
    return {row.exercise_id: RecordSet.model_validate(row) for row in rows}
