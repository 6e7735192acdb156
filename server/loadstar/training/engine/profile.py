"""What the engine knows about a user, and which exercises that allows."""

from dataclasses import dataclass

from loadstar.exercises.types import Equipment, Exercise, Experience
from loadstar.training.engine.loads import LoadSettings


@dataclass(frozen=True)
class TrainingProfile:
    experience: Experience
    height_cm: float
    bodyweight_kg: float
    # Sorted; 0 is Monday.
    weekdays: tuple[int, ...]
    session_minutes: int
    equipment: frozenset[Equipment]
    load_settings: LoadSettings
    disliked_exercise_ids: frozenset[str] = frozenset()


def is_eligible(exercise: Exercise, profile: TrainingProfile) -> bool:
    """Whether `exercise` may appear in the user's plan."""
    return (
        profile.equipment.issuperset(exercise.required_equipment)
        and exercise.id not in profile.disliked_exercise_ids
    )


def suits_experience(exercise: Exercise, experience: Experience) -> bool:
    levels = list(Experience)
    return (
        levels.index(exercise.min_experience)
        <= levels.index(experience)
        <= levels.index(exercise.max_experience)
    )
