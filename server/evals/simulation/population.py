"""Draws simulated users."""

from dataclasses import dataclass
from random import Random

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Equipment, Experience
from loadstar.training.engine.loads import LoadSettings, get_default_bar_kg
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.units import WeightUnit, convert_to_kg

_SPACED_WEEKDAYS = {
    2: (0, 3),
    3: (0, 2, 4),
    4: (0, 1, 3, 4),
    5: (0, 1, 3, 4, 5),
    6: (0, 1, 2, 3, 4, 5),
}
_MAX_DUMBBELLS = {WeightUnit.KG: (12, 24, 40), WeightUnit.LB: (25, 50, 90)}


@dataclass(frozen=True)
class FakeUser:
    profile: TrainingProfile
    # The engine sees none of the remaining fields.
    is_female: bool
    miss_probability: float
    cardio_probability: float


def create_user(random: Random) -> FakeUser:
    is_female = random.random() < 0.5
    height_cm = round(random.gauss(164 if is_female else 177, 7))
    bmi = min(45, max(17.5, random.lognormvariate(3.24, 0.17)))
    day_count = random.choices(list(_SPACED_WEEKDAYS), (20, 40, 25, 10, 5))[0]
    has_own_days = random.random() < 0.3
    weekdays = random.sample(range(7), day_count) if has_own_days else _SPACED_WEEKDAYS[day_count]
    has_gym = random.random() < 0.5
    unit = random.choice(list(WeightUnit))
    max_dumbbell_kg = None if has_gym else convert_to_kg(random.choice(_MAX_DUMBBELLS[unit]), unit)
    profile = TrainingProfile(
        experience=random.choices(list(Experience), (45, 40, 15))[0],
        height_cm=height_cm,
        bodyweight_kg=round(bmi * (height_cm / 100) ** 2),
        weekdays=tuple(sorted(weekdays)),
        session_minutes=random.choices((20, 30, 45, 60, 75, 90, 120), (4, 14, 27, 35, 10, 8, 2))[0],
        equipment=frozenset(Equipment) if has_gym else draw_equipment(random, 0.4),
        load_settings=LoadSettings(unit, get_default_bar_kg(unit), max_dumbbell_kg),
        is_glp1_mode=random.random() < 0.1,
        disliked_exercise_ids=frozenset(
            random.sample(list(load_catalogue()), random.randint(0, 8))
        ),
        age=random.randint(18, 70),
    )
    return FakeUser(
        profile,
        is_female=is_female,
        miss_probability=random.uniform(0.03, 0.25),
        cardio_probability=random.uniform(0.2, 0.9),
    )


def draw_equipment(random: Random, probability: float) -> frozenset[Equipment]:
    return frozenset(item for item in Equipment if random.random() < probability)
