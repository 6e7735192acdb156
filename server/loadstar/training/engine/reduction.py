"""The 10% reduction that stalls, breaks, injuries and lightened sessions share."""

import math
from dataclasses import replace

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.history import estimate_reps
from loadstar.training.engine.loads import TOLERANCE, LoadScale, is_heavier
from loadstar.training.engine.progression import (
    COMPOUND_REP_LIMIT,
    EXTENDED_REP_LIMIT,
    HOLD_INCREMENT_SECONDS,
)
from loadstar.training.engine.targets import Target, TargetRule

REDUCTION_FRACTION = 0.1
# A dumbbell or kettlebell step of this fraction or more is partly returned as reps.
COARSE_STEP_FRACTION = 0.15


def reduce_target(exercise: Exercise, target: Target, scale: LoadScale) -> Target:
    """Make `target` 10% easier, by at least one step. With no easier weight, reduce the reps."""
    kg = target.kg
    if exercise.load_type == LoadType.ASSISTED:
        more_assistance_kg = scale.round_to_nearest(kg * (1 + REDUCTION_FRACTION))
        return replace(target, kg=max(more_assistance_kg, scale.get_next_heavier(kg)))
    if exercise.has_external_load and is_heavier(kg, scale.min_kg):
        lighter_kg = scale.round_to_nearest(kg * (1 - REDUCTION_FRACTION))
        return _reduce_weight(exercise, target, min(lighter_kg, scale.get_next_lighter(kg)))
    return replace(target, kg=scale.min_kg, reps=_reduce_reps(exercise, target.reps))


def _reduce_reps(exercise: Exercise, reps: int) -> int:
    """Rounds as weights do. A hold counts in the seconds by which it progresses."""
    step = HOLD_INCREMENT_SECONDS if exercise.load_type == LoadType.HOLD else 1
    nearest = step * math.ceil(reps * (1 - REDUCTION_FRACTION) / step - 0.5 - TOLERANCE)
    next_lower = step * (math.ceil(reps / step) - 1)
    return max(1, min(nearest, next_lower))


def _reduce_weight(exercise: Exercise, target: Target, lighter_kg: float) -> Target:
    """Return the excess of a coarse step as reps, since regaining it takes a session a rep."""
    if (
        exercise.load_type not in (LoadType.DUMBBELL, LoadType.KETTLEBELL)
        # A lightened session moves no target, so it has nothing to regain.
        or target.rule == TargetRule.LIGHTENED
        or lighter_kg > target.kg * (1 - COARSE_STEP_FRACTION)
    ):
        return replace(target, kg=lighter_kg)
    reps = estimate_reps(lighter_kg, target.kg * (1 - REDUCTION_FRACTION), target.reps)
    # After a miss or an injury the target must be easier, and a long set at a light weight is not.
    is_after_break = target.rule == TargetRule.REDUCTION_AFTER_BREAK
    max_reps = EXTENDED_REP_LIMIT if is_after_break else COMPOUND_REP_LIMIT
    return replace(target, kg=lighter_kg, reps=max(target.reps, min(reps, max_reps)))
