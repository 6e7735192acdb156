"""Rebuilds the per-exercise history that the engine reads from the logged sets."""

import uuid
from collections.abc import Collection, Mapping
from dataclasses import replace

from sqlalchemy import and_, bindparam, func, literal, select, update
from sqlalchemy.orm import Session

from loadstar.training.engine.adjustments import LIFE_MODE_ADJUSTMENTS, is_lightened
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

# These run for every logged set, and building a statement costs more than executing it.
_IS_WORKING_SET = and_(
    LoggedSet.user_id == bindparam("user_id"),
    LoggedSet.exercise_id == bindparam("exercise_id"),
    # Rendered inline, so that a prepared statement can still use the partial index.
    LoggedSet.kind == literal(SetKind.WORKING.value, literal_execute=True),
    ~LoggedSet.is_deleted,
)
_RECENT_SETS_QUERY = (
    select(
        LoggedSet.session_id,
        PlannedSession.date,
        PlannedSession.adjustments,
        PlannedSession.import_id,
        LoggedSet.order,
        LoggedSet.kg,
        func.coalesce(LoggedSet.duration_seconds, LoggedSet.reps),
        LoggedSet.rir,
        LoggedSet.target_kg,
        func.coalesce(LoggedSet.target_duration_seconds, LoggedSet.target_reps),
    )
    .join(PlannedSession)
    .where(_IS_WORKING_SET)
    .order_by(LoggedSet.logged_at.desc(), LoggedSet.order.desc())
    .limit(RECENT_SESSION_COUNT * MAX_SETS_PER_EXERCISE)
)
# The heaviest set at each rep count includes both the best weight and the best e1RM.
_OLDER_BESTS_QUERY = (
    select(func.max(LoggedSet.kg), LoggedSet.reps)
    .where(_IS_WORKING_SET, LoggedSet.session_id.not_in(bindparam("recent_ids", expanding=True)))
    .group_by(LoggedSet.reps)
)


def rebuild_history(db: Session, user_id: uuid.UUID, exercise_id: str) -> None:
    """Requires the lock on the user."""
    key = {"user_id": user_id, "exercise_id": exercise_id}
    recent = _load_recent_performances(db, key)
    recent_ids = [performance.session_id for performance in recent]
    rows = db.execute(_OLDER_BESTS_QUERY, {**key, "recent_ids": recent_ids})
    history = ExerciseHistory(recent, Bests().include_sets((kg, reps) for kg, reps in rows))

    statement = update(ExerciseState).filter_by(**key).values(history=history)
    if db.scalar(statement.returning(ExerciseState.exercise_id)) is None:
        db.add(ExerciseState(**key, history=history))


def _load_recent_performances(db: Session, key: Mapping[str, object]) -> tuple[Performance, ...]:
    # The connection skips the ORM's buffering, so only the rows that are read get converted.
    db.flush()
    rows = db.connection().execute(_RECENT_SETS_QUERY, key)
    performances: dict[uuid.UUID, Performance] = {}
    for row in rows:
        session_id, date, adjustments, import_id, order, kg, reps, rir, target_kg, target_reps = row
        if session_id not in performances:
            if _is_complete(performances.values()):
                break
            performances[session_id] = Performance(
                session_id,
                date,
                sets=(),
                is_lightened=is_lightened(adjustments),
                is_life_mode=not LIFE_MODE_ADJUSTMENTS.isdisjoint(adjustments),
                is_imported=import_id is not None,
            )
        performance = performances[session_id]
        performed_set = PerformedSet(order, kg, reps or 0, rir, target_kg, target_reps or 0)
        performances[session_id] = replace(performance, sets=(performed_set, *performance.sets))
    rows.close()
    return tuple(performances.values())


def _is_complete(performances: Collection[Performance]) -> bool:
    """An imported session had no targets, so no rule reads past it."""
    unlightened_count = sum(not item.is_lightened for item in performances)
    return unlightened_count == RECENT_SESSION_COUNT or any(
        item.is_imported for item in performances
    )
