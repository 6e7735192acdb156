"""SQL expressions over the logged sets and their sessions."""

import uuid

from sqlalchemy import BindParameter, ColumnElement, and_, func, literal

from loadstar.training.engine.adjustments import LIFE_MODE_ADJUSTMENTS, LIGHTENING_ADJUSTMENTS
from loadstar.training.engine.history import MAX_RECORD_REPS
from loadstar.training.engine.plan import SetKind
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession, SessionStatus

REPS_OR_SECONDS = func.coalesce(LoggedSet.duration_seconds, LoggedSet.reps)
# The SQL form of `estimate_one_rep_max`.
E1RM_KG = LoggedSet.kg * (30 + LoggedSet.reps) / 30.0
HAS_RECORD_REPS = LoggedSet.reps.between(1, MAX_RECORD_REPS)
IS_LIGHTENED = PlannedSession.adjustments.overlap(sorted(LIGHTENING_ADJUSTMENTS))
# Lightened, or shortened by a life mode.
IS_SCALED_DOWN = PlannedSession.adjustments.overlap(
    sorted({*LIFE_MODE_ADJUSTMENTS, *LIGHTENING_ADJUSTMENTS})
)
IS_WORKING_SET = and_(
    # Rendered inline, so that a prepared statement can still use the partial index.
    LoggedSet.kind == literal(SetKind.WORKING.value, literal_execute=True),
    ~LoggedSet.is_deleted,
)


def is_working_set(user_id: uuid.UUID, exercise_id: str | None = None) -> ColumnElement[bool]:
    condition = and_(LoggedSet.user_id == user_id, IS_WORKING_SET)
    return and_(condition, LoggedSet.exercise_id == exercise_id) if exercise_id else condition


def is_started_session(user_id: uuid.UUID | BindParameter[uuid.UUID]) -> ColumnElement[bool]:
    return and_(
        PlannedSession.user_id == user_id,
        PlannedSession.status.in_((SessionStatus.IN_PROGRESS, SessionStatus.DONE)),
    )
