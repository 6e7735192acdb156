"""python -m evals.tdee --seed N --output PATH

Simulates lifters whose true TDEE is hidden, and measures the adaptive estimate at day 28.
"""

import argparse
import datetime as dt
import json
import random
import statistics
from dataclasses import dataclass
from pathlib import Path

from loadstar.nutrition.targets.rules import KCAL_PER_KG, calculate_formula_tdee
from loadstar.nutrition.targets.tdee import estimate_tdee, smooth_tdee, step_tdee
from loadstar.phases.rules.goals import PhaseGoal, calculate_target_kcal, find_limit, plan_energy
from loadstar.profiles.body import Body
from loadstar.profiles.models import Sex

LIFTER_COUNT = 1000
DAY_COUNT = 28
START_DATE = dt.date(2027, 1, 3)
# Standard deviations: of the true TDEE around the formula, of a weigh-in around the true weight,
# and of a day's intake around the target.
TDEE_DEVIATION = 0.12
WEIGHT_DEVIATION = 0.005
INTAKE_DEVIATION = 0.1
# Such a day has neither meals nor a weigh-in.
UNLOGGED_DAY_PROBABILITY = 0.15


@dataclass(frozen=True)
class Errors:
    """Absolute differences from the true TDEE."""

    estimate_kcal: float
    formula_kcal: float
    # Of the TDEE behind the target, which moves by at most 150 kcal a week.
    applied_kcal: float


def create_body(rng: random.Random) -> Body:
    sex = rng.choice((Sex.FEMALE, Sex.MALE))
    height_cm = rng.gauss(164 if sex == Sex.FEMALE else 177, 7)
    return Body(sex, rng.randint(18, 65), height_cm, rng.uniform(20, 34) * (height_cm / 100) ** 2)


def simulate_lifter(rng: random.Random) -> Errors:
    body = create_body(rng)
    formula_kcal = calculate_formula_tdee(body, rng.randint(2, 6))
    true_kcal = formula_kcal * rng.gauss(1, TDEE_DEVIATION)
    goals = [
        item for item in PhaseGoal if not find_limit(item, body, formula_kcal, is_glp1_mode=False)
    ]
    offset_kcal = plan_energy(rng.choice(goals), body, formula_kcal).offset_kcal

    true_kg, applied_kcal, estimate_kcal = body.weight_kg, formula_kcal, formula_kcal
    kcal_by_date: dict[dt.date, float] = {}
    kg_by_date: dict[dt.date, float] = {}
    for day_number in range(1, DAY_COUNT + 1):
        date = START_DATE + dt.timedelta(days=day_number)
        target_kcal = calculate_target_kcal(applied_kcal, offset_kcal, body.sex)
        intake_kcal = target_kcal * rng.gauss(1, INTAKE_DEVIATION)
        if rng.random() >= UNLOGGED_DAY_PROBABILITY:
            kg_by_date[date] = true_kg * rng.gauss(1, WEIGHT_DEVIATION)
            kcal_by_date[date] = intake_kcal
        true_kg += (intake_kcal - true_kcal) / KCAL_PER_KG
        if day_number % 7 == 0:
            estimate_kcal = (
                estimate_tdee(formula_kcal, kcal_by_date, kg_by_date, date) or applied_kcal
            )
            applied_kcal = step_tdee(applied_kcal, smooth_tdee(applied_kcal, estimate_kcal))
    return Errors(*(abs(kcal - true_kcal) for kcal in (estimate_kcal, formula_kcal, applied_kcal)))


def evaluate_tdee(seed: int) -> dict[str, float]:
    rng = random.Random(seed)
    errors = [simulate_lifter(rng) for _ in range(LIFTER_COUNT)]
    estimate_errors = [item.estimate_kcal for item in errors]
    results = {
        "median_error_kcal": statistics.median(estimate_errors),
        "formula_error_kcal": statistics.median(item.formula_kcal for item in errors),
        "p90_error_kcal": statistics.quantiles(estimate_errors, n=10)[-1],
        "applied_error_kcal": statistics.median(item.applied_kcal for item in errors),
    }
    return {name: round(value, 1) for name, value in results.items()}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evals.tdee")
    parser.add_argument("--seed", type=int, required=True)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()

    summary = json.dumps(evaluate_tdee(arguments.seed))
    arguments.output.write_text(summary + "\n", "utf-8")
    print(summary)


if __name__ == "__main__":
    main()
