"""Assembles the Progress tab and its longer ranges."""

import datetime as dt
import statistics
import uuid
from collections.abc import Sequence

from sqlalchemy import Uuid, bindparam, exists, select
from sqlalchemy.orm import Session

from loadstar.progress.conditions import is_started_session
from loadstar.progress.exercise_days import ExerciseDay, list_exercise_days
from loadstar.progress.health_days import load_recovery_inputs
from loadstar.progress.recovery import (
    FATIGUE_DAY_COUNT,
    RecoveryInputs,
    build_recovery_series,
    calculate_recovery,
)
from loadstar.progress.schemas import LiftBests, ProgressResponse, RecoveryResponse, TrendsResponse
from loadstar.progress.series import build_weekly_series
from loadstar.progress.strength import build_strength_trends, load_template, select_main_lifts
from loadstar.progress.volume import build_volume_week
from loadstar.training.engine.dates import ONE_DAY, ONE_WEEK, get_week_start
from loadstar.training.engine.volume import MAX_WEEKLY_SETS, MIN_WEEKLY_SETS
from loadstar.training.plans.models import ExerciseState, PlannedSession
from loadstar.weigh_ins.models import WeighIn
from loadstar.weigh_ins.queries import list_daily_weights

RECENT_WEEK_COUNT = 13
MAX_WEEK_COUNT = 30 * 52

# Building a statement costs more than executing it.
_USER_ID = bindparam("user_id", type_=Uuid)
_HAS_EARLIER_DATA_QUERY = select(
    exists().where(is_started_session(_USER_ID), PlannedSession.date < bindparam("start_date"))
    | exists().where(
        WeighIn.user_id == _USER_ID, WeighIn.date < bindparam("start_date"), ~WeighIn.is_deleted
    )
)
_HISTORIES_QUERY = select(ExerciseState.exercise_id, ExerciseState.history).where(
    ExerciseState.user_id == _USER_ID,
    ExerciseState.exercise_id.in_(bindparam("exercise_ids", expanding=True)),
)


def get_progress(db: Session, user_id: uuid.UUID, today: dt.date) -> ProgressResponse:
    """Reads only the last RECENT_WEEK_COUNT weeks, so the size of the log does not slow it."""
    week_start = get_week_start(today)
    start_date = week_start - (RECENT_WEEK_COUNT - 1) * ONE_WEEK
    days = list_exercise_days(db, user_id, start_date - FATIGUE_DAY_COUNT * ONE_DAY, today)
    inputs = load_recovery_inputs(db, user_id, days, start_date)
    trends = _build_trends(db, user_id, days, inputs, start_date, today)
    recovery = calculate_recovery(inputs, today)
    lift_ids = [lift.exercise_id for lift in trends.lifts] or _list_past_main_lifts(db, user_id)
    return ProgressResponse(
        min_weekly_sets=MIN_WEEKLY_SETS,
        max_weekly_sets=MAX_WEEKLY_SETS,
        volume_weeks=[
            build_volume_week(days, week_start),
            build_volume_week(days, week_start - ONE_WEEK),
        ],
        trends=trends,
        has_earlier_data=db.execute(
            _HAS_EARLIER_DATA_QUERY, {"user_id": user_id, "start_date": start_date}
        ).scalar_one(),
        recovery=RecoveryResponse.model_validate(recovery) if recovery else None,
        lift_bests=_list_lift_bests(db, user_id, lift_ids),
    )


def get_all_trends(db: Session, user_id: uuid.UUID, today: dt.date) -> TrendsResponse:
    start_date = get_week_start(today) - (MAX_WEEK_COUNT - 1) * ONE_WEEK
    days = list_exercise_days(db, user_id, start_date, today)
    inputs = load_recovery_inputs(db, user_id, days, start_date)
    return _build_trends(db, user_id, days, inputs, start_date, today)


def _build_trends(
    db: Session,
    user_id: uuid.UUID,
    days: Sequence[ExerciseDay],
    inputs: RecoveryInputs,
    start_date: dt.date,
    end_date: dt.date,
) -> TrendsResponse:
    weights = list_daily_weights(db, user_id, start_date, end_date)
    return TrendsResponse.model_validate(
        {
            "bodyweight": build_weekly_series(
                ((item.date, item.kg) for item in weights), statistics.fmean
            ),
            "lifts": build_strength_trends(
                (day for day in days if day.date >= start_date), load_template(db, user_id)
            ),
            "recovery": build_recovery_series(inputs, start_date, end_date),
        }
    )


def _list_past_main_lifts(db: Session, user_id: uuid.UUID) -> list[str]:
    states = db.scalars(select(ExerciseState).filter_by(user_id=user_id))
    exercise_ids = [
        state.exercise_id for state in states if state.history.calculate_bests().e1rm_kg
    ]
    return select_main_lifts(sorted(exercise_ids), load_template(db, user_id))


def _list_lift_bests(db: Session, user_id: uuid.UUID, exercise_ids: list[str]) -> list[LiftBests]:
    rows = db.execute(_HISTORIES_QUERY, {"user_id": user_id, "exercise_ids": exercise_ids})
    bests = {exercise_id: history.calculate_bests() for exercise_id, history in rows}
    return [
        LiftBests(exercise_id=id_, kg=bests[id_].kg, e1rm_kg=bests[id_].e1rm_kg)
        for id_ in exercise_ids
        if id_ in bests
    ]
