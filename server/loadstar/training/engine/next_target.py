"""Selects the rule that sets an exercise's next target from its history."""

import datetime as dt
import math
from dataclasses import replace

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.calibration import (
    calibrate_target,
    estimate_first_target,
    is_load_confirmed,
)
from loadstar.training.engine.history import ExerciseHistory, Performance, PerformedSet
from loadstar.training.engine.loads import LoadScale, get_load_scale, is_heavier
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.progression import progress_target
from loadstar.training.engine.targets import Target, TargetRule

REPEAT_AFTER_DAYS = 14
REDUCE_AFTER_DAYS = 28
REDUCTION_FRACTION = 0.1
STALL_MISS_COUNT = 2


def calculate_next_target(
    exercise: Exercise,
    starting_reps: int,
    history: ExerciseHistory,
    profile: TrainingProfile,
    session_date: dt.date,
) -> Target:
    if not history.recent:
        return estimate_first_target(exercise, starting_reps, profile)

    scale = get_load_scale(exercise, profile.load_settings)
    last_set = _get_last_set(exercise, history.recent, scale)
    days_since_last_set = (session_date - history.recent[0].date).days
    needs_calibration = _needs_calibration(exercise, history.recent)

    if days_since_last_set >= REDUCE_AFTER_DAYS:
        kg = _get_repeat_kg(exercise, last_set)
        if needs_calibration:
            kg = min(kg, calibrate_target(last_set, starting_reps, scale).kg)
        return _reduce_target(exercise, kg, last_set, scale, TargetRule.REDUCTION_AFTER_BREAK)
    if needs_calibration:
        return calibrate_target(last_set, starting_reps, scale)
    if _is_stalled(exercise, history.recent):
        kg = _get_repeat_kg(exercise, last_set)
        return _reduce_target(exercise, kg, last_set, scale, TargetRule.STALL)

    if last_set.is_miss:
        rule = TargetRule.REPEAT_AFTER_MISS
    elif last_set.rir == 0:
        rule = TargetRule.REPEAT_AT_ZERO_RIR
    elif days_since_last_set >= REPEAT_AFTER_DAYS:
        rule = TargetRule.REPEAT_AFTER_BREAK
    else:
        return progress_target(exercise, last_set, starting_reps, profile.load_settings)
    kg = scale.round_to_nearest(_get_repeat_kg(exercise, last_set))
    return Target(kg, last_set.target_reps, rule, last_set)


def _get_last_set(
    exercise: Exercise, recent: tuple[Performance, ...], scale: LoadScale
) -> PerformedSet:
    """A first session's later sets count against the calibrated weight, also when offline."""
    first_set, *later_sets = recent[0].sets
    if not later_sets:
        return first_set
    if len(recent) > 1 or not exercise.has_external_load:
        return later_sets[-1]
    calibrated = calibrate_target(first_set, first_set.target_reps, scale)
    return replace(later_sets[-1], target_kg=calibrated.kg)


def _needs_calibration(exercise: Exercise, recent: tuple[Performance, ...]) -> bool:
    is_only_set = len(recent) == 1 and len(recent[0].sets) == 1
    return exercise.has_external_load and is_only_set and not is_load_confirmed(recent[0].sets[0])


def _get_repeat_kg(exercise: Exercise, last_set: PerformedSet) -> float:
    """The weight lifted, unless the user missed with a harder weight than the target."""
    if not last_set.is_miss:
        return last_set.kg
    select_easier = max if exercise.load_type == LoadType.ASSISTED else min
    return select_easier(last_set.kg, last_set.target_kg)


def _is_stalled(exercise: Exercise, recent: tuple[Performance, ...]) -> bool:
    """Whether the last two sessions missed the same weight."""
    # The oldest session is either the calibration, which is never a miss, or too old to matter.
    counted = recent[:-1] if exercise.has_external_load else recent
    if len(counted) < STALL_MISS_COUNT:
        return False
    last_set, previous_set = counted[0].sets[-1], counted[1].sets[-1]
    is_same_weight = math.isclose(
        _get_repeat_kg(exercise, last_set), _get_repeat_kg(exercise, previous_set), abs_tol=0.01
    )
    # A reduction in reps resets the miss count, as a reduction in weight does.
    was_reduced = last_set.target_reps < previous_set.target_reps
    return last_set.is_miss and previous_set.is_miss and is_same_weight and not was_reduced


def _reduce_target(
    exercise: Exercise, kg: float, last_set: PerformedSet, scale: LoadScale, rule: TargetRule
) -> Target:
    """Make `kg` 10% easier, by at least one step. With no easier weight, reduce the reps."""
    if exercise.load_type == LoadType.ASSISTED:
        more_assistance_kg = scale.round_to_nearest(kg * (1 + REDUCTION_FRACTION))
        assistance_kg = max(more_assistance_kg, scale.get_next_heavier(kg))
        return Target(assistance_kg, last_set.target_reps, rule, last_set)
    if exercise.has_external_load and is_heavier(kg, scale.min_kg):
        lighter_kg = scale.round_to_nearest(kg * (1 - REDUCTION_FRACTION))
        reduced_kg = min(lighter_kg, scale.get_next_lighter(kg))
        return Target(reduced_kg, last_set.target_reps, rule, last_set)
    reps = min(last_set.reps, math.floor(last_set.target_reps * (1 - REDUCTION_FRACTION)))
    return Target(scale.min_kg, max(1, reps), rule, last_set)
