"""What a user's equipment cannot train."""

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import MovementPattern, Muscle
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.selection import list_candidates

PULL_PATTERNS = (MovementPattern.HORIZONTAL_PULL, MovementPattern.VERTICAL_PULL)


def can_pull(profile: TrainingProfile) -> bool:
    return any(list_candidates(pattern, profile) for pattern in PULL_PATTERNS)


def describe_equipment_gaps(profile: TrainingProfile) -> list[str]:
    trainable_muscles = {
        exercise.primary_muscle
        for exercise in load_catalogue().values()
        if profile.equipment.issuperset(exercise.required_equipment)
    }
    untrainable_muscles = [muscle for muscle in Muscle if muscle not in trainable_muscles]

    notices = []
    if not can_pull(profile):
        notices.append(
            "With nothing to row or pull, your back gets only light work. "
            "A resistance band or a pair of dumbbells would fix that."
        )
    if untrainable_muscles:
        names = " or ".join(untrainable_muscles)
        notices.append(f"Your equipment has no direct exercise for your {names}.")
    return notices
