"""The goals of a phase, their calories and their limits."""

from dataclasses import dataclass
from enum import StrEnum

from loadstar.nutrition.targets.rules import KCAL_PER_KG, round_kcal
from loadstar.profiles.body import Body
from loadstar.profiles.models import Sex

MIN_OFFSET_KCAL = 300
MAX_OFFSET_KCAL = 500
MIN_CUT_BMI = 18.5
MIN_CUT_KCAL = {Sex.FEMALE: 1200, Sex.MALE: 1500, Sex.OTHER: 1500}


class PhaseGoal(StrEnum):
    CUT = "cut"
    MAINTAIN = "maintain"
    BULK = "bulk"


class Limit(StrEnum):
    """Why a goal is unavailable."""

    UNDER_18 = "under_18"
    LOW_BMI = "low_bmi"
    CALORIE_FLOOR = "calorie_floor"
    GLP1_MODE = "glp1_mode"


# The slowest and the fastest rate, in percent of bodyweight a week.
_RATE_BANDS = {PhaseGoal.CUT: (0.5, 1.0), PhaseGoal.BULK: (0.25, 0.5)}


@dataclass(frozen=True)
class EnergyPlan:
    # Added to the TDEE. Negative for a cut.
    offset_kcal: int
    # Percent of bodyweight a week. Negative for a cut.
    target_rate_percent: float


def find_limit(goal: PhaseGoal, body: Body, tdee_kcal: int, *, is_glp1_mode: bool) -> Limit | None:
    if goal == PhaseGoal.MAINTAIN:
        return None
    if not body.is_adult:
        return Limit.UNDER_18
    if goal == PhaseGoal.BULK:
        return Limit.GLP1_MODE if is_glp1_mode else None
    if body.bmi < MIN_CUT_BMI:
        return Limit.LOW_BMI
    return Limit.CALORIE_FLOOR if tdee_kcal - MIN_CUT_KCAL[body.sex] < MIN_OFFSET_KCAL else None


def plan_energy(goal: PhaseGoal, body: Body, tdee_kcal: int) -> EnergyPlan:
    """Aim for the middle of the goal's rate band. `goal` must have no limit."""
    if goal == PhaseGoal.MAINTAIN:
        return EnergyPlan(0, 0)
    min_rate, max_rate = _RATE_BANDS[goal]
    # The daily kcal that change bodyweight by 1% a week.
    kcal_per_percent = body.weight_kg / 100 * KCAL_PER_KG / 7
    needed_kcal = (min_rate + max_rate) / 2 * kcal_per_percent
    offset_kcal = min(max(needed_kcal, MIN_OFFSET_KCAL), MAX_OFFSET_KCAL)
    if goal == PhaseGoal.CUT:
        offset_kcal = min(offset_kcal, tdee_kcal - MIN_CUT_KCAL[body.sex])
    rate = round(min(max(offset_kcal / kcal_per_percent, min_rate), max_rate), 2)
    sign = -1 if goal == PhaseGoal.CUT else 1
    return EnergyPlan(sign * round_kcal(offset_kcal), sign * rate)


def calculate_target_kcal(tdee_kcal: int, offset_kcal: int, sex: Sex) -> int:
    """A deficit never takes the target below the floor."""
    kcal = tdee_kcal + offset_kcal
    return max(kcal, MIN_CUT_KCAL[sex]) if offset_kcal < 0 else kcal
