"""The heading of a proposal card."""

import datetime as dt

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.operations import Diff
from loadstar.training.engine.overrides import get_life_mode_on
from loadstar.training.engine.state import PlanState

_LIFE_MODE_TITLES = {
    LifeModeKind.TRAVEL: "Travel plan",
    LifeModeKind.ILLNESS: "Recovery plan",
    LifeModeKind.BUSY: "Busy plan",
}
_FIXED_TITLES: dict[type, str] = {
    ops.ExcludeExercises: "Rule these out",
    ops.ChangeEquipment: "New equipment",
    ops.LightenSession: "A lighter session",
    ops.LimitEquipment: "Different equipment",
    ops.ExchangeSessions: "Swap two days",
    ops.SkipSession: "Skip a session",
    ops.StartDeload: "A lighter week",
    ops.ChangeEmphasis: "Training for your phase",
    ops.RefreshSubstitutes: "Closer substitutes",
}
_EXERCISE_VERBS: dict[type, str] = {
    ops.AddExercise: "Add",
    ops.RemoveExercise: "Drop",
    ops.ReplaceExercise: "Swap",
    ops.ModifyExercise: "Change",
    ops.ChangeLoadStep: "Weight step for",
}


def write_title(diff: Diff, after: PlanState) -> str:
    """`after` is the plan with `diff` applied."""
    titles = {_write_operation_title(operation, after) for operation in diff.operations}
    return titles.pop() if len(titles) == 1 else "Plan changes"


def _write_operation_title(operation: ops.Operation, after: PlanState) -> str:
    if isinstance(operation, ops.ExerciseOperation | ops.ChangeLoadStep):
        return f"{_EXERCISE_VERBS[type(operation)]} {_get_name(operation.exercise_id)}"
    if isinstance(operation, ops.CoverInjury | ops.EndInjuryCover):
        region = operation.body_region.replace("_", " ")
        is_start = isinstance(operation, ops.CoverInjury)
        return f"Work around your {region}" if is_start else f"Ease your {region} back in"
    match operation:
        case ops.ExcludeExercises(exercise_ids=[exercise_id]):
            return f"Drop {_get_name(exercise_id)}"
        case ops.ChangeSchedule():
            return f"{len(operation.weekdays)} days · {operation.session_minutes} min"
        case ops.ChangeUnits():
            return f"Switch to {operation.weight_unit}"
        case ops.ChangeGlp1Mode():
            return f"GLP-1 mode {'on' if operation.is_enabled else 'off'}"
        case ops.ShortenSession():
            return f"Done in {operation.minutes} minutes"
        case ops.MoveSession():
            return f"Move to {_format_date(operation.date, after.today)}"
        case ops.StartLifeMode() | ops.EndLifeMode():
            return _write_life_mode_title(operation, after)
    return _FIXED_TITLES[type(operation)]


def _write_life_mode_title(operation: ops.StartLifeMode | ops.EndLifeMode, after: PlanState) -> str:
    if isinstance(operation, ops.StartLifeMode):
        name = "Full rest" if operation.is_full_rest else _LIFE_MODE_TITLES[operation.mode]
        return f"{name} · until {_format_date(operation.end_date, after.today)}"
    resumed = get_life_mode_on(after.overrides, after.today)
    return f"Back to your {_LIFE_MODE_TITLES[resumed.mode].lower() if resumed else 'usual plan'}"


def _get_name(exercise_id: str) -> str:
    return format_name(load_catalogue()[exercise_id])


def _format_date(date: dt.date, today: dt.date) -> str:
    return f"{date:%a}" if (date - today).days < 7 else f"{date.day} {date:%b}"
