"""Resolves a plan and writes what differs from the stored rows."""

import datetime as dt

from sqlalchemy.orm import Session

from loadstar.profiles.service import update_plan_settings
from loadstar.training.engine.history import EMPTY_HISTORY
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.resolution import resolve_plan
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


def save_plan(db: Session, stored: StoredPlan, state: PlanState, now: dt.datetime) -> None:
    """The one write path for a plan. `state` is `stored.state`, or a diff applied to it.

    The caller must have taken the lock on the user before it loaded `stored`.
    """
    update_plan_settings(stored.profile, state.profile)
    stored.program.template = state.template
    stored.program.resolved_date = state.today

    plan = resolve_plan(state)
    decisions = DecisionLog(db, stored.program.user_id, state, now)
    _save_sessions(db, stored, plan.sessions, decisions)
    _save_targets(db, stored, plan.targets, decisions)
    db.add_all(
        PlanOverride(session_id=override.session_id, operation=override.operation, created_at=now)
        for override in state.overrides[len(stored.state.overrides) :]
    )


def _save_sessions(
    db: Session, stored: StoredPlan, sessions: tuple[ResolvedSession, ...], decisions: DecisionLog
) -> None:
    for session in sessions:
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

    scheduled_ids = {session.id for session in sessions}
    for row in stored.sessions.values():
        if row.status == SessionStatus.PLANNED and row.id not in scheduled_ids:
            row.is_deleted = True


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
