"""Which weights can be loaded for an exercise, and rounding to them."""

import math
from dataclasses import dataclass, field

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.units import KG_PER_LB, WeightUnit, convert_to_kg

MAX_KG = 500.0
# Absorbs floating-point residue from unit conversion; far below any real step.
TOLERANCE = 1e-4

DEFAULT_BAR = {WeightUnit.KG: 20.0, WeightUnit.LB: 45.0}
COMPOUND_INCREMENT = {WeightUnit.KG: 2.5, WeightUnit.LB: 5.0}
ISOLATION_INCREMENT = {WeightUnit.KG: 1.0, WeightUnit.LB: 2.5}
DUMBBELL_STEP = {WeightUnit.KG: 2.0, WeightUnit.LB: 5.0}
KETTLEBELL_STEP_KG = 4.0


@dataclass(frozen=True)
class LoadSettings:
    weight_unit: WeightUnit
    bar_kg: float
    max_dumbbell_kg: float | None = None
    step_kg_by_exercise: dict[str, float] = field(default_factory=dict)


@dataclass(frozen=True)
class LoadScale:
    """The loadable weights: `min_kg` plus a whole number of steps, up to `max_kg`."""

    min_kg: float
    step_kg: float
    max_kg: float = MAX_KG

    def round_down(self, kg: float) -> float:
        return self._get_weight(math.floor(self._count_steps(kg) + TOLERANCE))

    def round_to_nearest(self, kg: float) -> float:
        """Ties round down."""
        return self._get_weight(math.ceil(self._count_steps(kg) - 0.5 - TOLERANCE))

    def get_next_lighter(self, kg: float) -> float:
        """The heaviest weight below `kg`, or `min_kg` if there is none."""
        return self._get_weight(math.ceil(self._count_steps(kg) - TOLERANCE) - 1)

    def get_next_heavier(self, kg: float) -> float:
        """The lightest weight above `kg`, or the heaviest weight if there is none."""
        return self._get_weight(math.floor(self._count_steps(kg) + TOLERANCE) + 1)

    def _count_steps(self, kg: float) -> float:
        return (kg - self.min_kg) / self.step_kg

    def _get_weight(self, step_count: int) -> float:
        max_step_count = math.floor(self._count_steps(self.max_kg) + TOLERANCE)
        return round(self.min_kg + max(0, min(step_count, max_step_count)) * self.step_kg, 8)


UNWEIGHTED_SCALE = LoadScale(min_kg=0, step_kg=1, max_kg=0)


def is_heavier(kg: float, other_kg: float) -> bool:
    return kg > other_kg + TOLERANCE


def get_default_bar_kg(unit: WeightUnit) -> float:
    return convert_to_kg(DEFAULT_BAR[unit], unit)


def get_increment_kg(exercise: Exercise, unit: WeightUnit) -> float:
    """The weight added after a successful session."""
    increments = COMPOUND_INCREMENT if exercise.is_compound else ISOLATION_INCREMENT
    return convert_to_kg(increments[unit], unit)


def get_load_scale(exercise: Exercise, settings: LoadSettings) -> LoadScale:
    step_kg = settings.step_kg_by_exercise.get(exercise.id) or _get_default_step_kg(
        exercise, settings.weight_unit
    )
    match exercise.load_type:
        case LoadType.BARBELL:
            return LoadScale(settings.bar_kg, step_kg)
        case LoadType.DUMBBELL:
            max_kg = settings.max_dumbbell_kg or MAX_KG
            return LoadScale(min(step_kg, max_kg), step_kg, max_kg)
        case LoadType.KETTLEBELL | LoadType.CABLE | LoadType.MACHINE:
            return LoadScale(step_kg, step_kg)
        case LoadType.ASSISTED:
            return LoadScale(0, step_kg)
        case LoadType.BODYWEIGHT | LoadType.BAND | LoadType.HOLD:
            return UNWEIGHTED_SCALE


def convert_load_settings(settings: LoadSettings, unit: WeightUnit) -> LoadSettings:
    """Express `settings` in the equipment sizes of `unit`: a 20 kg bar becomes a 45 lb bar."""
    if unit == settings.weight_unit:
        return settings
    plate_step_kg = convert_to_kg(COMPOUND_INCREMENT[unit], unit)
    dumbbell_step_kg = convert_to_kg(DUMBBELL_STEP[unit], unit)
    # Equivalent plates differ by a factor of two: 2.5 kg corresponds to 5 lb.
    step_factor = 2 * KG_PER_LB if unit == WeightUnit.LB else 1 / (2 * KG_PER_LB)
    return LoadSettings(
        weight_unit=unit,
        bar_kg=LoadScale(2 * plate_step_kg, plate_step_kg).round_to_nearest(settings.bar_kg),
        max_dumbbell_kg=settings.max_dumbbell_kg
        and LoadScale(dumbbell_step_kg, dumbbell_step_kg).round_to_nearest(
            settings.max_dumbbell_kg
        ),
        step_kg_by_exercise={
            exercise_id: round(step_kg * step_factor, 8)
            for exercise_id, step_kg in settings.step_kg_by_exercise.items()
        },
    )


def _get_default_step_kg(exercise: Exercise, unit: WeightUnit) -> float:
    match exercise.load_type:
        case LoadType.BARBELL:
            return convert_to_kg(COMPOUND_INCREMENT[unit], unit)
        case LoadType.DUMBBELL:
            return convert_to_kg(DUMBBELL_STEP[unit], unit)
        case LoadType.KETTLEBELL:
            return KETTLEBELL_STEP_KG
        case _:
            return get_increment_kg(exercise, unit)
