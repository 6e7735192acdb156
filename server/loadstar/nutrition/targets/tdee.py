"""Estimates total daily energy expenditure (TDEE) from logged intake and the weight trend."""

import datetime as dt
import statistics
from collections.abc import Mapping

from loadstar.nutrition.targets.rules import KCAL_PER_KG, round_kcal

WINDOW = dt.timedelta(days=42)
MIN_DAY_COUNT = 14
MIN_WEIGH_IN_COUNT = 4
MIN_FULL_DAY_COUNT = 10
# A day below either fraction is partly logged.
MIN_FRACTION_OF_FORMULA = 0.45
MIN_FRACTION_OF_MEDIAN = 0.7
# Standard deviations: of a true TDEE around the formula, and of one weigh-in.
FORMULA_ERROR_FRACTION = 0.12
WEIGHT_NOISE_FRACTION = 0.005
# Beyond this, systematic mislogging is likelier than the estimate.
MAX_DEVIATION_FRACTION = 0.35
MAX_WEEKLY_STEP_KCAL = 150
# A smaller difference is noise, and leaves the target alone.
MIN_WEEKLY_STEP_KCAL = 50


def estimate_tdee(
    formula_kcal: int,
    kcal_by_date: Mapping[dt.date, float],
    kg_by_date: Mapping[dt.date, float],
    today: dt.date,
) -> int | None:
    """Combine the energy balance of the last WINDOW with the formula, by inverse variance.

    Returns None with too little data.
    """
    weights = {date: kg for date, kg in kg_by_date.items() if today - WINDOW <= date <= today}
    if len(weights) < MIN_WEIGH_IN_COUNT:
        return None
    first_date, last_date = min(weights), max(weights)
    # A morning's weight reflects the intake of the days before it.
    intakes = remove_partial_days(
        [kcal for date, kcal in kcal_by_date.items() if first_date <= date < last_date],
        formula_kcal,
    )
    if (last_date - first_date).days + 1 < MIN_DAY_COUNT or len(intakes) < MIN_FULL_DAY_COUNT:
        return None

    days = [(date - first_date).days for date in weights]
    kg_per_day = statistics.linear_regression(days, list(weights.values())).slope
    observed_kcal = statistics.fmean(intakes) - kg_per_day * KCAL_PER_KG

    noise_kcal = WEIGHT_NOISE_FRACTION * statistics.fmean(weights.values()) * KCAL_PER_KG
    observed_variance = noise_kcal**2 / (len(days) * statistics.pvariance(days))
    formula_variance = (FORMULA_ERROR_FRACTION * formula_kcal) ** 2
    observed_share = formula_variance / (formula_variance + observed_variance)
    deviation_kcal = observed_share * (observed_kcal - formula_kcal)
    return round_kcal(formula_kcal + _clamp(deviation_kcal, MAX_DEVIATION_FRACTION * formula_kcal))


def remove_partial_days(intakes_kcal: list[float], formula_kcal: int) -> list[float]:
    plausible = [kcal for kcal in intakes_kcal if kcal >= MIN_FRACTION_OF_FORMULA * formula_kcal]
    if not plausible:
        return []
    min_kcal = MIN_FRACTION_OF_MEDIAN * statistics.median(plausible)
    return [kcal for kcal in plausible if kcal >= min_kcal]


def smooth_tdee(current_kcal: int, estimated_kcal: int) -> int:
    """Half way to the estimate, whose noise would otherwise move the target up and down."""
    return round_kcal((current_kcal + estimated_kcal) / 2)


def step_tdee(current_kcal: int, estimated_kcal: int) -> int:
    """The TDEE that next week's target uses."""
    difference_kcal = estimated_kcal - current_kcal
    if abs(difference_kcal) < MIN_WEEKLY_STEP_KCAL:
        return current_kcal
    return current_kcal + round(_clamp(difference_kcal, MAX_WEEKLY_STEP_KCAL))


def _clamp(value: float, max_magnitude: float) -> float:
    return max(-max_magnitude, min(max_magnitude, value))
