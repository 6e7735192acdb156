"""Resolves a plan and writes its sessions, targets and decisions."""

import datetime as dt
from collections.abc import Collection

from sqlalchemy.orm import Session

from loadstar.profiles.service import update_plan_settings
from loadstar.training.engine.cardio import calculate_allowance
from loadstar.training.engine.coverage import describe_equipment_gaps
from loadstar.training.engine.history import EMPTY_HISTORY
from loadstar.training.engine.overrides import DateChange, prune_overrides, select_overrides
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.prescribing import calculate_targets
from loadstar.training.engine.resolution import resolve_session
from loadstar.training.engine.schedule import ScheduledSession, schedule_sessions
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import Target
from loadstar.training.plans.decisions import DecisionLog
from loadstar.training.plans.loading import OPEN_STATUSES, StoredPlan
from loadstar.training.plans.missed_sessions import record_missed_sessions
from loadstar.training.plans.models import (
    ExerciseState,
    PlannedSession,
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
    record_missed_sessions(db, stored)
    scheduled = schedule_sessions(state)
    targets = calculate_targets(state, scheduled)
    decisions = DecisionLog(db, stored.program.user_id, state, now)
    is_partial = (
        only_exercise_ids is not None
        and stored.program.resolved_date == state.today
        # Scaled sessions share a weekly total, so one exercise can affect them all.
        and not any(session.adjustments for session in scheduled)
    )
    for session in scheduled:
        if not is_partial or _depends_on_exercises(session, only_exercise_ids or ()):
            _save_session(db, stored, resolve_session(state, session, targets), decisions)
    _save_targets(db, stored, targets, decisions)
    if not is_partial:
        _retire_unscheduled_sessions(stored, state, scheduled)
        _save_choices(stored, state)


def _retire_unscheduled_sessions(
    stored: StoredPlan, state: PlanState, scheduled: list[ScheduledSession]
) -> None:
    scheduled_ids = {session.id for session in scheduled}
    # A skip can be undone until its date has passed.
    skipped_sequences = {
        change.sequence
        for change in select_overrides(state.overrides, DateChange)
        if change.new_date is None and change.freed_date and change.freed_date < state.today
    }
    for row in stored.sessions.values():
        if row.status == SessionStatus.PLANNED and row.id not in scheduled_ids:
            row.is_deleted = True
            if row.sequence in skipped_sequences:
                row.status = SessionStatus.SKIPPED


def _save_choices(stored: StoredPlan, state: PlanState) -> None:
    open_ids = {row.id for row in stored.sessions.values() if row.status in OPEN_STATUSES}
    update_plan_settings(stored.profile, state.profile)
    stored.program.template = state.template
    stored.program.overrides = prune_overrides(state.overrides, state.today, open_ids)
    stored.program.notices = describe_equipment_gaps(state.profile)
    stored.program.cardio_allowance = calculate_allowance(state)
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
        stored.sessions[row.id] = row
    elif row.trimmed_set_count != session.trimmed_set_count:
        decisions.record_trim(session, row.trimmed_set_count)
    row.date = session.date
    row.name = session.name
    row.adjustments = list(session.adjustments)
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
