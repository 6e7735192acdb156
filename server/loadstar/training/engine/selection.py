"""Chooses the exercise for a role in the split."""

from collections.abc import Collection, Sequence

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, Experience, LoadType, MovementPattern
from loadstar.training.engine.calibration import estimate_unrounded_kg
from loadstar.training.engine.loads import get_increment_kg, is_heavier
from loadstar.training.engine.profile import TrainingProfile, is_eligible, suits_ability
from loadstar.training.engine.splits import Role

# A barbell exercise estimated below this fraction of the empty bar is never generated.
MIN_FRACTION_OF_BAR = 0.7
# A weight stack is coarse if its increment exceeds this fraction of the first estimate.
MAX_COMPOUND_INCREMENT_FRACTION = 0.1
MAX_ISOLATION_INCREMENT_FRACTION = 0.15
# The days a week on which a novice performs one dumbbell, kettlebell, cable or machine compound.
MAX_NOVICE_REPEAT_COUNT = 2


def list_candidates(pattern: MovementPattern, profile: TrainingProfile) -> list[Exercise]:
    """The exercises that the generator may use for `pattern`, best first."""
    candidates = [
        exercise
        for exercise in load_catalogue().values()
        if exercise.movement_pattern == pattern
        and is_eligible(exercise, profile)
        and suits_ability(exercise, profile)
        and not is_below_bar(exercise, profile, MIN_FRACTION_OF_BAR)
    ]
    if any(
        item.has_external_load
        and not _has_coarse_steps(item, profile)
        and not is_below_bar(item, profile)
        for item in candidates
    ):
        candidates = [
            item
            for item in candidates
            if item.id in profile.liked_exercise_ids or not _has_coarse_steps(item, profile)
        ]
    return sorted(
        candidates,
        key=lambda item: (
            is_below_bar(item, profile),
            item.id not in profile.liked_exercise_ids,
            profile.is_older_novice and item.load_type == LoadType.BARBELL,
            item.priority,
        ),
    )


def select_exercise(
    role: Role,
    profile: TrainingProfile,
    day_exercise_ids: Collection[str],
    week_exercise_ids: Sequence[str],
) -> Exercise | None:
    """`week_exercise_ids` has an id once for each day that uses it."""
    candidates = [
        exercise
        for pattern in role.patterns
        for exercise in list_candidates(pattern, profile)
        if exercise.id not in day_exercise_ids
    ]
    if not candidates:
        return None
    best = candidates[0]
    if not role.is_variation:
        return best
    planned = [exercise for exercise in candidates if exercise.id in week_exercise_ids]
    for exercise in (*planned, best):
        if _is_worth_repeating(exercise, profile, week_exercise_ids):
            return exercise
    variations = (
        exercise
        for exercise in candidates
        if exercise.id not in week_exercise_ids
        and exercise.movement_pattern == best.movement_pattern
        and (
            exercise.has_external_load
            or exercise.load_type == best.load_type
            or exercise.id in profile.liked_exercise_ids
        )
    )
    return next(variations, best)


def _is_worth_repeating(
    exercise: Exercise, profile: TrainingProfile, week_exercise_ids: Sequence[str]
) -> bool:
    """A novice learns a compound, and progresses on it, faster by repeating it."""
    if profile.experience != Experience.NEW:
        return False
    if exercise.load_type == LoadType.BARBELL:
        return True
    return exercise.is_compound and (
        not exercise.has_external_load
        or week_exercise_ids.count(exercise.id) < MAX_NOVICE_REPEAT_COUNT
    )


def _has_coarse_steps(exercise: Exercise, profile: TrainingProfile) -> bool:
    """Whether each success on a weight stack would add more than the user can gain."""
    if exercise.load_type not in (LoadType.CABLE, LoadType.MACHINE):
        return False
    increment_kg = get_increment_kg(exercise, profile.load_settings.weight_unit)
    max_fraction = (
        MAX_COMPOUND_INCREMENT_FRACTION
        if exercise.is_compound
        else MAX_ISOLATION_INCREMENT_FRACTION
    )
    return increment_kg > estimate_unrounded_kg(exercise, profile) * max_fraction


def is_below_bar(exercise: Exercise, profile: TrainingProfile, fraction: float = 1) -> bool:
    return exercise.load_type == LoadType.BARBELL and is_heavier(
        profile.load_settings.bar_kg * fraction, estimate_unrounded_kg(exercise, profile)
    )
