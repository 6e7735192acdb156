"""Estimates the weight of a new exercise from the user's results on a similar one."""

from collections.abc import Mapping

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, Experience
from loadstar.training.engine.history import MAX_RECORD_REPS, ExerciseHistory, estimate_one_rep_max
from loadstar.training.engine.loads import get_load_scale
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.targets import RelatedEstimate, Target

# The first set's calibration closes a smaller gap by itself.
MIN_INCREASE_FRACTION = 0.15
# Machines differ, and a dumbbell may have been logged as the pair, so the suggestion is bounded.
MAX_MULTIPLE = 2


def estimate_from_related(
    exercise: Exercise,
    first_target: Target,
    histories: Mapping[str, ExerciseHistory],
    profile: TrainingProfile,
) -> RelatedEstimate | None:
    """None unless the closest performed exercise suggests clearly more than `first_target`."""
    catalogue = load_catalogue()
    candidates = [
        catalogue[exercise_id]
        for exercise_id, history in histories.items()
        if history.recent and is_related(exercise, catalogue[exercise_id])
    ]
    if not candidates:
        return None
    related = max(
        candidates,
        key=lambda other: (
            other.movement_pattern == exercise.movement_pattern,
            other.load_type == exercise.load_type,
            histories[other.id].recent[0].date,
            other.id,
        ),
    )
    e1rm_kg = max(
        estimate_one_rep_max(item.kg, min(item.reps, MAX_RECORD_REPS)) if item.reps else 0
        for item in histories[related.id].recent[0].sets
    )
    ratio = calculate_strength_ratio(exercise, related, profile.experience)
    kg = get_load_scale(exercise, profile.load_settings).round_down(
        min(
            e1rm_kg * ratio / estimate_one_rep_max(1, first_target.reps),
            first_target.kg * MAX_MULTIPLE,
        )
    )
    if kg < first_target.kg * (1 + MIN_INCREASE_FRACTION):
        return None
    return RelatedEstimate(related.id, kg)


def calculate_strength_ratio(exercise: Exercise, other: Exercise, experience: Experience) -> float:
    """The typical e1RM of `exercise` over that of `other`."""
    return _get_e1rm_ratio(exercise, experience) / _get_e1rm_ratio(other, experience)


def is_related(exercise: Exercise, other: Exercise) -> bool:
    return (
        other.primary_muscle == exercise.primary_muscle
        and other.is_compound == exercise.is_compound
        and other.id != exercise.id
        and all(_has_total_load(item) for item in (exercise, other))
    )


def _has_total_load(exercise: Exercise) -> bool:
    """Whether the logged weight is the whole load, and so is proportional to strength."""
    return exercise.has_external_load and not exercise.is_added_to_bodyweight


def _get_e1rm_ratio(exercise: Exercise, experience: Experience) -> float:
    """A typical e1RM over bodyweight."""
    ratio = exercise.bodyweight_ratios[experience] if exercise.bodyweight_ratios else 0
    return estimate_one_rep_max(ratio, exercise.starting_reps[experience])
