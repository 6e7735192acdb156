"""Detects whether what a diff touches has changed since it was proposed."""

import hashlib
import json
from dataclasses import asdict

from loadstar.training.engine.operations import (
    ChangeEquipment,
    ChangeLoadStep,
    ChangeSchedule,
    ChangeUnits,
    Diff,
    DiffScope,
    Operation,
    ReplaceExercise,
)
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.state import PlanState


def calculate_fingerprint(state: PlanState, diff: Diff) -> str:
    """A hash of the slots and settings that `diff` touches. Targets are no part of it."""
    touched = [_get_touched_state(state, diff, operation) for operation in diff.operations]
    return hashlib.sha256(json.dumps(touched, sort_keys=True).encode()).hexdigest()


def _get_touched_state(state: PlanState, diff: Diff, operation: Operation) -> object:
    profile = state.profile
    match operation:
        case ChangeUnits() | ChangeLoadStep():
            return asdict(profile.load_settings)
        case ChangeSchedule() | ChangeEquipment():
            return [
                profile.weekdays,
                profile.session_minutes,
                sorted(profile.equipment),
                asdict(profile.load_settings),
                [asdict(day) for day in state.template.days],
            ]

    exercise_ids = {operation.exercise_id}
    if isinstance(operation, ReplaceExercise):
        exercise_ids.add(operation.replacement_id)
    days = [session.day for session in schedule_sessions(state) if session.id == diff.session_id]
    if diff.scope == DiffScope.TEMPLATE:
        days += state.template.days
    return [
        [day.name, asdict(slot)]
        for day in days
        for slot in day.slots
        if slot.exercise_id in exercise_ids
    ]
