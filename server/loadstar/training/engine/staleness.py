"""Detects whether what a diff touches has changed since it was proposed."""

import hashlib
import json
from collections.abc import Iterable
from dataclasses import is_dataclass

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion
from loadstar.training.engine import operations as ops
from loadstar.training.engine.choices import capture_choices
from loadstar.training.engine.operations import Diff
from loadstar.training.engine.overrides import (
    InjuryCover,
    InjuryReturn,
    RequestedTarget,
    list_unfinished_life_modes,
    select_overrides,
)
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import TemplateDay


def calculate_fingerprint(state: PlanState, diff: Diff) -> str:
    """A hash of the slots, settings and overrides that `diff` touches. Targets are no part."""
    touched = [_get_touched_state(state, diff, operation) for operation in diff.operations]
    text = json.dumps(touched, sort_keys=True, default=_encode_value)
    return hashlib.sha256(text.encode()).hexdigest()


def _get_touched_state(state: PlanState, diff: Diff, operation: ops.Operation) -> object:
    scheduled = schedule_sessions(state) if diff.session_id else []
    sessions = [session for session in scheduled if session.id == diff.session_id]
    match operation:
        case ops.ChangeUnits() | ops.ChangeLoadStep():
            return state.profile.load_settings
        case ops.ChangeSchedule() | ops.ChangeEquipment() | ops.ChangeGlp1Mode():
            return capture_choices(state).settings, state.template.days
        case ops.StartDeload() | ops.StartLifeMode() | ops.EndLifeMode() | ops.ChangeEmphasis():
            return list_unfinished_life_modes(state.overrides, state.today), state.template.days
        case ops.CoverInjury() | ops.EndInjuryCover():
            return _get_injury_state(state, operation.body_region)
        case ops.ExcludeExercises():
            return _list_slots(state.template.days, set(operation.exercise_ids))
        case ops.MoveSession() | ops.ExchangeSessions() | ops.SkipSession():
            other_date = operation.date if isinstance(operation, ops.ExchangeSessions) else None
            others = [session for session in scheduled if session.date == other_date]
            return [(session.day.name, session.date) for session in sessions + others]
        case (
            ops.ShortenSession()
            | ops.LightenSession()
            | ops.LimitEquipment()
            | ops.RefreshSubstitutes()
        ):
            return [
                (item.day, item.adjustments, item.profile.session_minutes, item.profile.equipment)
                for item in sessions
            ]

    exercise_ids = {operation.exercise_id}
    if isinstance(operation, ops.ReplaceExercise):
        exercise_ids.add(operation.replacement_id)
    days = [session.day for session in sessions]
    if diff.scope == ops.DiffScope.TEMPLATE:
        days += state.template.days
    requests = select_overrides(state.overrides, RequestedTarget)
    return (
        _list_slots(days, exercise_ids),
        [request for request in requests if request.exercise_id in exercise_ids],
    )


def _get_injury_state(state: PlanState, body_region: BodyRegion) -> object:
    exercise_ids = {
        exercise.id
        for exercise in load_catalogue().values()
        if body_region in exercise.body_regions
    }
    overrides = [
        override
        for override in state.overrides
        if isinstance(override, InjuryCover | InjuryReturn) and override.body_region == body_region
    ]
    return _list_slots(state.template.days, exercise_ids), overrides


def _list_slots(days: Iterable[TemplateDay], exercise_ids: set[str]) -> object:
    return [
        (day.name, slot) for day in days for slot in day.slots if slot.exercise_id in exercise_ids
    ]


def _encode_value(value: object) -> object:
    """Sets are sorted, because their order differs between processes."""
    if isinstance(value, frozenset):
        return sorted(value)
    return vars(value) if is_dataclass(value) else str(value)
