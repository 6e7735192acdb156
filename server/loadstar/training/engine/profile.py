"""What the engine knows about a user, and which exercises that allows."""

from dataclasses import dataclass

from loadstar.exercises.types import BodyRegion, Equipment, Exercise, Experience
from loadstar.training.engine.loads import LoadSettings

HIGH_BMI = 30
VERY_HIGH_BMI = 35
OLDER_AGE = 60
_EXPERIENCE_RANKS = {experience: rank for rank, experience in enumerate(Experience)}


@dataclass(frozen=True)
class TrainingProfile:
    experience: Experience
    age: int
    height_cm: float
    bodyweight_kg: float
    # Sorted; 0 is Monday.
    weekdays: tuple[int, ...]
    session_minutes: int
    equipment: frozenset[Equipment]
    load_settings: LoadSettings
    is_glp1_mode: bool = False
    is_running_enabled: bool = True
    # From memory. These guide changes to the plan, and never change a planned set by themselves.
    disliked_exercise_ids: frozenset[str] = frozenset()
    liked_exercise_ids: frozenset[str] = frozenset()
    injured_regions: frozenset[BodyRegion] = frozenset()
    blocked_weekdays: frozenset[int] = frozenset()

    @property
    def bmi(self) -> float:
        return self.bodyweight_kg / (self.height_cm / 100) ** 2

    @property
    def is_older_novice(self) -> bool:
        return self.experience == Experience.NEW and self.age >= OLDER_AGE

    @property
    def needs_gentle_start(self) -> bool:
        is_heavy_novice = self.experience == Experience.NEW and self.bmi >= VERY_HIGH_BMI
        return is_heavy_novice or self.is_older_novice


def is_eligible(exercise: Exercise, profile: TrainingProfile) -> bool:
    """Whether `exercise` may appear in the user's plan."""
    return (
        profile.equipment.issuperset(exercise.required_equipment)
        and exercise.id not in profile.disliked_exercise_ids
    )


def is_paused(exercise: Exercise, profile: TrainingProfile) -> bool:
    return not profile.injured_regions.isdisjoint(exercise.body_regions)


def is_above_experience(exercise: Exercise, profile: TrainingProfile) -> bool:
    return _EXPERIENCE_RANKS[exercise.min_experience] > _EXPERIENCE_RANKS[profile.experience]


def is_too_hard(exercise: Exercise, profile: TrainingProfile) -> bool:
    is_heavy_novice = profile.experience == Experience.NEW and profile.bmi >= HIGH_BMI
    if exercise.is_hard_at_high_bmi and (is_heavy_novice or profile.is_older_novice):
        return True
    return is_above_experience(exercise, profile)


def suits_ability(exercise: Exercise, profile: TrainingProfile) -> bool:
    """Whether `exercise` is neither too hard nor too easy to offer unprompted."""
    is_too_easy = _EXPERIENCE_RANKS[profile.experience] > _EXPERIENCE_RANKS[exercise.max_experience]
    return not is_too_easy and not is_too_hard(exercise, profile)
