"""Puts the rule behind a target into the user's words."""

from dataclasses import dataclass
from enum import StrEnum

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.history import OPEN_ENDED_RIR, PerformedSet
from loadstar.training.engine.loads import is_heavier
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.engine.units import WeightUnit, format_weight

_FIXED_CAUSES = {
    TargetRule.PROGRESSION_LIMIT: "you've outgrown this one, so try a harder swap",
    TargetRule.REPEAT_AT_ZERO_RIR: "last time took everything you had",
    TargetRule.BACK_OFF: "lighter for the rest, so you finish with good reps",
    TargetRule.STALL: "a reset to build back up after two tough sessions",
    TargetRule.REPEAT_AFTER_BREAK: "easing back in after a break from this one",
    TargetRule.REDUCTION_AFTER_BREAK: "easing back in after a break from this one",
    TargetRule.REDUCTION_AFTER_INJURY: "easing back in after your injury",
    TargetRule.USER_REQUEST: "the target you asked for",
}


class Trend(StrEnum):
    NEW = "new"
    UP = "up"
    DOWN = "down"
    SAME = "same"


@dataclass(frozen=True)
class Reason:
    rule: TargetRule
    text: str
    # Whether the target is harder (UP) or easier (DOWN) than the last set performed.
    trend: Trend
    # The size of that change for a badge, such as "2.5 kg" or "1 rep".
    change_label: str | None


@dataclass(frozen=True)
class _Change:
    trend: Trend
    label: str | None
    phrase: str


def explain_target(exercise: Exercise, target: Target, unit: WeightUnit) -> Reason:
    if target.rule == TargetRule.LIGHTENED:
        return Reason(
            target.rule, "Lighter on purpose: your usual target will be waiting", Trend.SAME, None
        )
    if target.source_set is None and target.predecessor_id:
        name = format_name(load_catalogue()[target.predecessor_id])
        return Reason(target.rule, f"First time: carried over from your {name}", Trend.NEW, None)
    if target.source_set is None and target.rule == TargetRule.USER_REQUEST:
        return Reason(target.rule, "First time: the target you asked for", Trend.NEW, None)
    if target.source_set is None:
        return Reason(
            target.rule, _describe_first_estimate(exercise, target, unit), Trend.NEW, None
        )
    if target.rule == TargetRule.REP_RANGE_CHANGE:
        text = f"Same effort: the weight is adjusted for sets of {target.reps}"
        return Reason(target.rule, text, Trend.SAME, None)
    change = _describe_change(exercise, target, target.source_set, unit)
    cause = _describe_cause(exercise, target, target.source_set, unit)
    return Reason(target.rule, f"{change.phrase}: {cause}", change.trend, change.label)


def _describe_first_estimate(exercise: Exercise, target: Target, unit: WeightUnit) -> str:
    if estimate := target.related_estimate:
        name = format_name(load_catalogue()[estimate.exercise_id])
        weight = format_weight(estimate.kg, unit)
        return f"First time: a cautious estimate. Your {name} suggests up to {weight}"
    if exercise.has_external_load:
        return "First time: a cautious estimate from your size and experience"
    return "First time: a starting point for your experience"


def _describe_change(
    exercise: Exercise, target: Target, source_set: PerformedSet, unit: WeightUnit
) -> _Change:
    difference_kg = abs(target.kg - source_set.kg)
    if exercise.bodyweight_ratios is not None and is_heavier(difference_kg, 0):
        weight = format_weight(difference_kg, unit)
        is_more = target.kg > source_set.kg
        if exercise.load_type == LoadType.ASSISTED:
            if is_more:
                return _Change(Trend.DOWN, weight, f"{weight} more assistance")
            return _Change(Trend.UP, weight, f"{weight} less assistance")
        if is_more:
            return _Change(Trend.UP, weight, f"Up {weight}")
        return _Change(Trend.DOWN, weight, f"Down {weight}")

    has_more_reps = target.reps > max(source_set.reps, source_set.target_reps)
    if target.rule == TargetRule.REP_PROGRESSION or has_more_reps:
        label = _format_reps(exercise, target.reps - source_set.reps)
        return _Change(Trend.UP, label, f"Up {label}")
    if target.reps < source_set.target_reps:
        label = _format_reps(exercise, source_set.target_reps - target.reps)
        return _Change(Trend.DOWN, label, f"Down {label}")
    return _Change(Trend.SAME, None, "Same weight" if exercise.has_external_load else "Same again")


def _describe_cause(
    exercise: Exercise, target: Target, source_set: PerformedSet, unit: WeightUnit
) -> str:
    match target.rule:
        case TargetRule.CALIBRATION:
            first_set = f"{format_weight(source_set.kg, unit)} × {source_set.reps}"
            return f"based on your first set, {first_set}"
        case TargetRule.REP_PROGRESSION if exercise.has_external_load and source_set.is_easy:
            return f"{_describe_success(exercise, source_set)}. Extra reps move you up sooner"
        case TargetRule.WEIGHT_PROGRESSION | TargetRule.REP_PROGRESSION:
            return _describe_success(exercise, source_set)
        case TargetRule.REPEAT_AFTER_MISS:
            return f"another go at {_format_reps(exercise, target.reps)}"
    return _FIXED_CAUSES[target.rule]


def _describe_success(exercise: Exercise, source_set: PerformedSet) -> str:
    if exercise.load_type == LoadType.HOLD:
        return f"you held it for {_format_reps(exercise, source_set.reps)}"
    if source_set.rir is None:
        return f"you got {_format_reps(exercise, source_set.reps)}"
    if source_set.rir >= OPEN_ENDED_RIR:
        return f"you had {OPEN_ENDED_RIR}+ reps to spare"
    return f"you had {_format_reps(exercise, source_set.rir)} to spare"


def _format_reps(exercise: Exercise, count: int) -> str:
    if exercise.load_type == LoadType.HOLD:
        return f"{count} s"
    return "1 rep" if count == 1 else f"{count} reps"
