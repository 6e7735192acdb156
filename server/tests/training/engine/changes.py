"""Applies single operations to a plan state."""

import datetime as dt
from dataclasses import replace

from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.choices import AppliedChange, capture_choices, undo_change
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.operations import Diff, DiffScope, StartLifeMode
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.schedule import schedule_sessions


def change_session(state, operation, index=0):
    session_id = schedule_sessions(state)[index].id
    return apply_diff(state, Diff(DiffScope.SESSION, session_id, (operation,)))


def change_template(state, operation):
    """Requested from the next session."""
    session_id = schedule_sessions(state)[0].id
    return apply_diff(state, Diff(DiffScope.TEMPLATE, session_id, (operation,)))


def start_travel(state, equipment=None, day_count=14):
    end_date = state.today + dt.timedelta(days=day_count)
    operation = StartLifeMode(
        "start_life_mode", LifeModeKind.TRAVEL, state.today, end_date, equipment, False
    )
    return change_template(state, operation)


def undo_step(state, before, after):
    """Undo in `state` the change that led from `before` to `after`."""
    return undo_change(state, AppliedChange(capture_choices(before), capture_choices(after)))


def advance_days(state, day_count):
    return replace(state, today=state.today + dt.timedelta(days=day_count))


def update_profile(state, **fields):
    return replace(state, profile=replace(state.profile, **fields))


def list_exercise_ids(state, index=0):
    return [item.exercise_id for item in resolve_plan(state).sessions[index].exercises]
