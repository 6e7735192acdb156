"""The working sets of a date range, reduced to one row per session and exercise."""

import datetime as dt
import uuid
from typing import NamedTuple

from sqlalchemy import Float, Uuid, bindparam, case, cast, func, select, true
from sqlalchemy.orm import Session

from loadstar.progress.conditions import (
    E1RM_KG,
    HAS_RECORD_REPS,
    IS_LIGHTENED,
    IS_SCALED_DOWN,
    IS_WORKING_SET,
    is_started_session,
)
from loadstar.progress.recovery import EASY_SET_EFFORT, EFFORT_BY_RIR, UNRATED_SET_EFFORT
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession


class ExerciseDay(NamedTuple):
    date: dt.date
    exercise_id: str
    # Without failed attempts, which add effort but no volume.
    set_count: int
    effort: float
    # None when no set has a rep count that records use.
    e1rm_kg: float | None
    max_kg: float
    max_reps: int
    is_lightened: bool
    is_scaled_down: bool


_USER_ID = bindparam("user_id", type_=Uuid)
_EFFORT = case(
    (LoggedSet.is_failed_attempt, EFFORT_BY_RIR[0]),
    (LoggedSet.rir.is_(None), UNRATED_SET_EFFORT),
    *((LoggedSet.rir == rir, effort) for rir, effort in EFFORT_BY_RIR.items()),
    else_=EASY_SET_EFFORT,
)
# A lateral subquery reads each session's sets through their index. With a plain join,
# PostgreSQL may scan the user's whole log.
_SESSION_TOTALS = (
    select(
        LoggedSet.exercise_id,
        func.count().filter(~LoggedSet.is_failed_attempt).label("set_count"),
        func.sum(cast(_EFFORT, Float)).label("effort"),
        func.max(E1RM_KG).filter(HAS_RECORD_REPS).label("e1rm_kg"),
        func.max(case((LoggedSet.reps > 0, LoggedSet.kg), else_=0)).label("max_kg"),
        func.max(LoggedSet.reps).label("max_reps"),
    )
    .where(LoggedSet.session_id == PlannedSession.id, IS_WORKING_SET)
    .group_by(LoggedSet.exercise_id)
    .correlate(PlannedSession)
    .lateral()
)
_EXERCISE_DAYS_QUERY = (
    select(
        PlannedSession.date,
        _SESSION_TOTALS.c.exercise_id,
        _SESSION_TOTALS.c.set_count,
        _SESSION_TOTALS.c.effort,
        _SESSION_TOTALS.c.e1rm_kg,
        _SESSION_TOTALS.c.max_kg,
        _SESSION_TOTALS.c.max_reps,
        IS_LIGHTENED,
        IS_SCALED_DOWN,
    )
    .join_from(PlannedSession, _SESSION_TOTALS, true())
    .where(
        is_started_session(_USER_ID),
        PlannedSession.date.between(bindparam("start_date"), bindparam("end_date")),
    )
)


def list_exercise_days(
    db: Session, user_id: uuid.UUID, start_date: dt.date, end_date: dt.date
) -> list[ExerciseDay]:
    """Both dates are inclusive. The rows are in no particular order."""
    parameters = {"user_id": user_id, "start_date": start_date, "end_date": end_date}
    return [ExerciseDay(*row) for row in db.execute(_EXERCISE_DAYS_QUERY, parameters).all()]
