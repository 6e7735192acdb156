"""How a target rises after a successful session."""

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.history import PerformedSet
from loadstar.training.engine.loads import (
    LoadSettings,
    get_increment_kg,
    get_load_scale,
    is_heavier,
)
from loadstar.training.engine.targets import Target, TargetRule

COMPOUND_REP_LIMIT = 12
ISOLATION_REP_LIMIT = 15
EXTENDED_REP_LIMIT = 20
REPS_AFTER_WEIGHT_INCREASE = 8
MAX_RELATIVE_INCREASE = 0.2
HOLD_INCREMENT_SECONDS = 5
HOLD_LIMIT_SECONDS = 90


def progress_target(
    exercise: Exercise, last_set: PerformedSet, starting_reps: int, settings: LoadSettings
) -> Target:
    if exercise.load_type == LoadType.HOLD:
        return _add_reps(last_set, 0, HOLD_INCREMENT_SECONDS, HOLD_LIMIT_SECONDS)
    if exercise.load_type == LoadType.ASSISTED:
        return _reduce_assistance(exercise, last_set, settings)
    if not exercise.has_external_load:
        return _add_reps(last_set, 0, 1, EXTENDED_REP_LIMIT)
    if progresses_reps_first(exercise, settings):
        return _add_reps_then_weight(exercise, last_set, settings)
    min_kg = get_load_scale(exercise, settings).min_kg
    if is_heavier(last_set.kg, min_kg):
        return _add_weight(exercise, last_set, last_set.target_reps, settings)
    # A reduction at the lightest weight removes reps, which return before the weight rises.
    if last_set.reps < starting_reps:
        return _add_reps(last_set, min_kg, 1, starting_reps)
    return _add_weight(exercise, last_set, max(last_set.target_reps, starting_reps), settings)


def progresses_reps_first(exercise: Exercise, settings: LoadSettings) -> bool:
    step_kg = get_load_scale(exercise, settings).step_kg
    return exercise.load_type == LoadType.DUMBBELL or is_heavier(
        step_kg, get_increment_kg(exercise, settings.weight_unit)
    )


def _add_weight(
    exercise: Exercise, last_set: PerformedSet, reps: int, settings: LoadSettings
) -> Target:
    increment_kg = get_increment_kg(exercise, settings.weight_unit)
    kg = get_load_scale(exercise, settings).round_down(last_set.kg + increment_kg)
    has_increased = is_heavier(kg, last_set.kg)
    rule = TargetRule.WEIGHT_PROGRESSION if has_increased else TargetRule.PROGRESSION_LIMIT
    return Target(kg, reps, rule, last_set)


def _add_reps(last_set: PerformedSet, kg: float, increment: int, limit: int) -> Target:
    rule = TargetRule.REP_PROGRESSION if last_set.reps < limit else TargetRule.PROGRESSION_LIMIT
    return Target(kg, min(last_set.reps + increment, limit), rule, last_set)


def _add_reps_then_weight(
    exercise: Exercise, last_set: PerformedSet, settings: LoadSettings
) -> Target:
    scale = get_load_scale(exercise, settings)
    next_kg = scale.get_next_heavier(last_set.kg)
    has_next_weight = is_heavier(next_kg, last_set.kg)
    if not has_next_weight or is_heavier(next_kg, last_set.kg * (1 + MAX_RELATIVE_INCREASE)):
        rep_limit = EXTENDED_REP_LIMIT
    else:
        rep_limit = COMPOUND_REP_LIMIT if exercise.is_compound else ISOLATION_REP_LIMIT

    if has_next_weight and last_set.reps >= rep_limit:
        return Target(next_kg, REPS_AFTER_WEIGHT_INCREASE, TargetRule.WEIGHT_PROGRESSION, last_set)
    return _add_reps(last_set, scale.round_to_nearest(last_set.kg), 1, rep_limit)


def _reduce_assistance(
    exercise: Exercise, last_set: PerformedSet, settings: LoadSettings
) -> Target:
    kg = get_load_scale(exercise, settings).get_next_lighter(last_set.kg)
    if is_heavier(last_set.kg, kg):
        return Target(kg, last_set.target_reps, TargetRule.WEIGHT_PROGRESSION, last_set)
    return _add_reps(last_set, 0, 1, EXTENDED_REP_LIMIT)
