"""Targets for an exercise that the user has never done."""

from loadstar.exercises.types import Exercise
from loadstar.training.engine.history import PerformedSet, estimate_one_rep_max, estimate_reps
from loadstar.training.engine.loads import LoadScale, get_load_scale
from loadstar.training.engine.profile import HIGH_BMI, TrainingProfile
from loadstar.training.engine.targets import Target, TargetRule

FIRST_ESTIMATE_FACTOR = 0.8
CALIBRATION_FRACTION = 0.75
MAX_CALIBRATION_REPS = 20
# If the nearest weight differs by more than this fraction, the reps make up the difference.
MAX_ROUNDING_FRACTION = 0.1
# At this rep count, CALIBRATION_FRACTION of the Epley estimate equals the weight lifted.
BREAK_EVEN_REPS = 10


def estimate_unrounded_kg(exercise: Exercise, profile: TrainingProfile) -> float:
    if exercise.bodyweight_ratios is None:
        return 0
    ratio = exercise.bodyweight_ratios[profile.experience]
    # The cap and the factor make a load easier, but would make an assisted exercise harder.
    if not exercise.has_external_load:
        return profile.bodyweight_kg * ratio
    bodyweight_kg = min(profile.bodyweight_kg, HIGH_BMI * (profile.height_cm / 100) ** 2)
    return bodyweight_kg * ratio * FIRST_ESTIMATE_FACTOR


def estimate_first_target(exercise: Exercise, reps: int, profile: TrainingProfile) -> Target:
    scale = get_load_scale(exercise, profile.load_settings)
    kg = scale.round_down(estimate_unrounded_kg(exercise, profile))
    return Target(kg, reps, TargetRule.FIRST_ESTIMATE)


def is_load_confirmed(first_set: PerformedSet) -> bool:
    """Whether `first_set` shows a suitable load, which calibration would only lower."""
    return not first_set.is_miss and first_set.reps < BREAK_EVEN_REPS and bool(first_set.rir)


def calibrate_target(first_set: PerformedSet, reps: int, scale: LoadScale) -> Target:
    """The target for the sets that follow an exercise's first ever working set."""
    if is_load_confirmed(first_set):
        kg = first_set.kg
    else:
        counted_reps = min(first_set.reps, MAX_CALIBRATION_REPS)
        kg = CALIBRATION_FRACTION * estimate_one_rep_max(first_set.kg, counted_reps)
    loadable_kg = scale.round_to_nearest(kg)
    equal_effort_reps = estimate_reps(loadable_kg, kg, reps)
    if loadable_kg < kg * (1 - MAX_ROUNDING_FRACTION):
        reps = max(reps, min(equal_effort_reps, first_set.reps, MAX_CALIBRATION_REPS))
    elif first_set.is_miss and loadable_kg > kg * (1 + MAX_ROUNDING_FRACTION):
        reps = max(1, equal_effort_reps)
    return Target(loadable_kg, reps, TargetRule.CALIBRATION, first_set)
