"""Rebuilds the per-exercise history that the engine reads from the logged sets."""

import uuid
from dataclasses import replace

from sqlalchemy import ColumnElement, and_, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.training.engine.adjustments import LIFE_MODE_ADJUSTMENTS, LIGHTENING_ADJUSTMENTS
from loadstar.training.engine.history import (
    RECENT_SESSION_COUNT,
    Bests,
    ExerciseHistory,
    Performance,
    PerformedSet,
)
from loadstar.training.engine.plan import SetKind
from loadstar.training.logs.models import LoggedSet
from loadstar.training.logs.schemas import MAX_SETS_PER_EXERCISE
from loadstar.training.plans.models import ExerciseState, PlannedSession


def rebuild_history(db: Session, user_id: uuid.UUID, exercise_id: str) -> None:
    is_working_set = and_(
        LoggedSet.user_id == user_id,
        LoggedSet.exercise_id == exercise_id,
        # Rendered inline, so that a prepared statement can still use the partial index.
        LoggedSet.kind == literal(SetKind.WORKING.value, literal_execute=True),
        ~LoggedSet.is_deleted,
    )
    recent = _load_recent_performances(db, is_working_set)
    is_older = LoggedSet.session_id.not_in([performance.session_id for performance in recent])
    history = ExerciseHistory(recent, _load_bests(db, and_(is_working_set, is_older)))

    statement = insert(ExerciseState).values(
        user_id=user_id, exercise_id=exercise_id, history=history
    )
    db.execute(
        statement.on_conflict_do_update(
            index_elements=[ExerciseState.user_id, ExerciseState.exercise_id],
            set_={"history": statement.excluded.history},
        )
    )


def _load_recent_performances(
    db: Session, condition: ColumnElement[bool]
) -> tuple[Performance, ...]:
    rows = db.execute(
        select(
            LoggedSet.session_id,
            PlannedSession.date,
            PlannedSession.adjustments,
            LoggedSet.order,
            LoggedSet.kg,
            func.coalesce(LoggedSet.duration_seconds, LoggedSet.reps),
            LoggedSet.rir,
            LoggedSet.target_kg,
            func.coalesce(LoggedSet.target_duration_seconds, LoggedSet.target_reps),
        )
        .join(PlannedSession)
        .where(condition)
        .order_by(LoggedSet.logged_at.desc(), LoggedSet.order.desc())
        .limit(RECENT_SESSION_COUNT * MAX_SETS_PER_EXERCISE)
    )
    performances: dict[uuid.UUID, Performance] = {}
    for session_id, date, adjustments, order, kg, reps, rir, target_kg, target_reps in rows:
        if session_id not in performances:
            if sum(not item.is_lightened for item in performances.values()) == RECENT_SESSION_COUNT:
                break
            performances[session_id] = Performance(
                session_id,
                date,
                sets=(),
                is_lightened=not LIGHTENING_ADJUSTMENTS.isdisjoint(adjustments),
                is_life_mode=not LIFE_MODE_ADJUSTMENTS.isdisjoint(adjustments),
            )
        performance = performances[session_id]
        performed_set = PerformedSet(order, kg, reps or 0, rir, target_kg, target_reps or 0)
        performances[session_id] = replace(performance, sets=(performed_set, *performance.sets))
    return tuple(performances.values())


def _load_bests(db: Session, condition: ColumnElement[bool]) -> Bests:
    # The heaviest set at each rep count includes both the best weight and the best e1RM.
    rows = db.execute(
        select(func.max(LoggedSet.kg), LoggedSet.reps).where(condition).group_by(LoggedSet.reps)
    )
    return Bests().include_sets((kg, reps) for kg, reps in rows)
