"""Resolves a plan and writes its sessions, targets and decisions."""

import datetime as dt
from collections.abc import Collection

from sqlalchemy.orm import Session

from loadstar.profiles.service import update_plan_settings
from loadstar.training.engine.history import EMPTY_HISTORY
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.resolution import calculate_targets, resolve_session
from loadstar.training.engine.schedule import ScheduledSession, schedule_sessions
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import Target
from loadstar.training.plans.decisions import DecisionLog
from loadstar.training.plans.loading import StoredPlan
from loadstar.training.plans.models import (
    ExerciseState,
    PlannedSession,
    PlanOverride,
    SessionStatus,
)


def save_plan(
    db: Session,
    stored: StoredPlan,
    state: PlanState,
    now: dt.datetime,
    *,
    only_exercise_ids: Collection[str] | None = None,
) -> None:
    """The one write path for a plan. `state` is `stored.state`, or a diff applied to it.

    The caller must have taken the lock on the user before it loaded `stored`. If nothing but the
    history of `only_exercise_ids` has changed, the sessions without them are left as they are.
    """
    scheduled = schedule_sessions(state)
    targets = calculate_targets(state, scheduled)
    decisions = DecisionLog(db, stored.program.user_id, state, now)
    is_partial = only_exercise_ids is not None and stored.program.resolved_date == state.today
    for session in scheduled:
        if not is_partial or _depends_on_exercises(session, only_exercise_ids or ()):
            _save_session(db, stored, resolve_session(state, session, targets), decisions)
    _save_targets(db, stored, targets, decisions)

    scheduled_ids = {session.id for session in scheduled}
    for row in stored.sessions.values():
        if row.status == SessionStatus.PLANNED and row.id not in scheduled_ids:
            row.is_deleted = True
    db.add_all(
        PlanOverride(session_id=override.session_id, operation=override.operation, created_at=now)
        for override in state.overrides[len(stored.state.overrides) :]
    )
    update_plan_settings(stored.profile, state.profile)
    stored.program.template = state.template
    stored.program.resolved_date = state.today


def _depends_on_exercises(session: ScheduledSession, exercise_ids: Collection[str]) -> bool:
    return session.is_started or any(slot.exercise_id in exercise_ids for slot in session.day.slots)


def _save_session(
    db: Session, stored: StoredPlan, session: ResolvedSession, decisions: DecisionLog
) -> None:
    row = stored.sessions.get(session.id)
    if row is None:
        row = PlannedSession(
            id=session.id,
            user_id=stored.program.user_id,
            sequence=session.sequence,
            status=SessionStatus.PLANNED,
        )
        db.add(row)
    elif row.trimmed_set_count != session.trimmed_set_count:
        decisions.record_trim(session, row.trimmed_set_count)
    row.date = session.date
    row.name = session.name
    row.estimated_minutes = session.estimated_minutes
    row.trimmed_set_count = session.trimmed_set_count
    row.exercises = session.exercises
    row.is_deleted = False


def _save_targets(
    db: Session, stored: StoredPlan, targets: dict[str, Target], decisions: DecisionLog
) -> None:
    for exercise_id, target in targets.items():
        row = stored.exercise_states.get(exercise_id)
        if row is None:
            row = ExerciseState(
                user_id=stored.program.user_id, exercise_id=exercise_id, history=EMPTY_HISTORY
            )
            db.add(row)
        if row.target != target:
            decisions.record_target(exercise_id, row.target, target)
            row.target = target
