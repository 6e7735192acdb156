"""The 10% reduction that stalls, breaks, injuries and lightened sessions share."""

import math
from dataclasses import replace

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.loads import LoadScale, is_heavier
from loadstar.training.engine.targets import Target

REDUCTION_FRACTION = 0.1


def reduce_target(exercise: Exercise, target: Target, scale: LoadScale) -> Target:
    """Make `target` 10% easier, by at least one step. With no easier weight, reduce the reps."""
    kg = target.kg
    if exercise.load_type == LoadType.ASSISTED:
        more_assistance_kg = scale.round_to_nearest(kg * (1 + REDUCTION_FRACTION))
        return replace(target, kg=max(more_assistance_kg, scale.get_next_heavier(kg)))
    if exercise.has_external_load and is_heavier(kg, scale.min_kg):
        lighter_kg = scale.round_to_nearest(kg * (1 - REDUCTION_FRACTION))
        return replace(target, kg=min(lighter_kg, scale.get_next_lighter(kg)))
    reps = math.floor(target.reps * (1 - REDUCTION_FRACTION))
    return replace(target, kg=scale.min_kg, reps=max(1, reps))
