"""The TDEE formula, and the split of a calorie target into macronutrients."""

from dataclasses import dataclass

from loadstar.profiles.body import Body
from loadstar.profiles.models import Sex
from loadstar.training.engine.profile import HIGH_BMI

KCAL_PER_KG = 7700
KCAL_STEP = 10
PROTEIN_G_PER_KG = 2.0
GLP1_PROTEIN_G_PER_KG = 2.2
MAX_PROTEIN_G = 250
# Body fat needs little protein, so at a high BMI a target by bodyweight overstates the need.
REFERENCE_BMI = 25
FAT_KCAL_FRACTION = 0.28
KCAL_PER_PROTEIN_G = 4
KCAL_PER_CARBS_G = 4
KCAL_PER_FAT_G = 9

# The constant of the Mifflin-St Jeor equation. OTHER takes the mean of the published two.
_SEX_OFFSETS_KCAL = {Sex.MALE: 5, Sex.FEMALE: -161, Sex.OTHER: -78}
# Keyed by training days a week. They include the training, so it is never added back.
_ACTIVITY_FACTORS = {2: 1.375, 3: 1.45, 4: 1.55, 5: 1.625, 6: 1.725}


@dataclass(frozen=True)
class DailyTargets:
    kcal: int
    protein_g: int
    carbs_g: int
    fat_g: int


def round_kcal(kcal: float) -> int:
    return round(kcal / KCAL_STEP) * KCAL_STEP


def calculate_formula_tdee(body: Body, training_day_count: int) -> int:
    resting_kcal = (
        10 * body.weight_kg + 6.25 * body.height_cm - 5 * body.age + _SEX_OFFSETS_KCAL[body.sex]
    )
    return round_kcal(resting_kcal * _ACTIVITY_FACTORS[training_day_count])


def calculate_protein_g(weight_kg: float, *, is_glp1_mode: bool, max_protein_g: int | None) -> int:
    """`max_protein_g` is the user's own lower target, if they set one."""
    g_per_kg = GLP1_PROTEIN_G_PER_KG if is_glp1_mode else PROTEIN_G_PER_KG
    return min(round(weight_kg * g_per_kg), MAX_PROTEIN_G, max_protein_g or MAX_PROTEIN_G)


def suggest_max_protein_g(body: Body, *, is_glp1_mode: bool) -> int | None:
    """The target at the weight of REFERENCE_BMI. None unless the BMI is above HIGH_BMI."""
    if body.bmi <= HIGH_BMI:
        return None
    reference_kg = body.weight_kg * REFERENCE_BMI / body.bmi
    return calculate_protein_g(reference_kg, is_glp1_mode=is_glp1_mode, max_protein_g=None)


def split_calories(kcal: int, protein_g: int) -> DailyTargets:
    """Fat takes a fixed fraction of `kcal`, and carbohydrate the remainder."""
    remaining_kcal = max(0, kcal - protein_g * KCAL_PER_PROTEIN_G)
    fat_kcal = min(remaining_kcal, kcal * FAT_KCAL_FRACTION)
    return DailyTargets(
        kcal=kcal,
        protein_g=protein_g,
        carbs_g=round((remaining_kcal - fat_kcal) / KCAL_PER_CARBS_G),
        fat_g=round(fat_kcal / KCAL_PER_FAT_G),
    )
