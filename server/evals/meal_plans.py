"""Measures how often meal plans miss their targets: `python -m evals.meal_plans`."""

import random
import statistics
import time
from collections import Counter, defaultdict
from dataclasses import dataclass, replace

from loadstar.nutrition.meals.entries import MealEntry, Nutrients, sum_entry_nutrients
from loadstar.nutrition.plans.planner import MealPlan, plan_meals
from loadstar.nutrition.plans.preferences import Preferences
from loadstar.nutrition.plans.slots import list_open_slots, select_slots
from loadstar.nutrition.targets.rules import split_calories
from loadstar.profiles.models import Allergen, DietType

# The tests use lower seeds.
SEEDS = range(100_000, 104_000)
# The fraction of the day's calories that is eaten by each hour of planning.
EATEN_FRACTIONS = {0: 0.0, 12: 0.25, 17: 0.6}
RESTRICTED_VEGAN = Preferences(
    DietType.VEGAN, frozenset({Allergen.SOY, Allergen.GLUTEN, Allergen.TREE_NUTS, Allergen.PEANUTS})
)


@dataclass(frozen=True)
class Case:
    seed: int
    hour: int
    targets: Nutrients
    eaten: Nutrients
    preferences: Preferences

    def create_plan(self) -> MealPlan:
        remaining_kcal = self.targets.kcal - self.eaten.kcal
        slots = select_slots(list_open_slots(self.hour), remaining_kcal, self.preferences.appetite)
        return plan_meals(slots, self.targets, self.eaten, self.preferences, seed=self.seed)

    def swap_meal(self, plan: MealPlan) -> MealPlan:
        """Return the replacement for one meal of `plan`."""
        meal = plan.meals[self.seed % len(plan.meals)]
        kept = [entry for other in plan.meals if other is not meal for entry in other.entries]
        eaten = MealEntry(name="Eaten", fixed_nutrients=self.eaten)
        return plan_meals(
            [meal.slot],
            self.targets,
            sum_entry_nutrients([eaten, *kept]),
            self.preferences,
            seed=self.seed,
            excluded_names=[other.recipe.name for other in plan.meals],
        )


def create_case(seed: int) -> Case:
    """Return a lifter of 50 to 110 kg on 25 to 40 kcal and 2 or 2.2 g of protein per kg."""
    rng = random.Random(seed)
    weight_kg = rng.uniform(50, 110)
    kcal, protein_g = weight_kg * rng.uniform(25, 40), weight_kg * rng.choice([2, 2.2])
    targets = Nutrients.model_validate(split_calories(round(kcal), round(protein_g)))
    hour = rng.choice(list(EATEN_FRACTIONS))
    eaten = targets.scale(EATEN_FRACTIONS[hour] * rng.uniform(0.8, 1.2))
    eaten = eaten.model_copy(update={"protein_g": eaten.protein_g * rng.uniform(0.7, 1.1)})
    allergies = frozenset(rng.sample(list(Allergen), rng.choice([0, 0, 0, 1, 2, 4])))
    return Case(seed, hour, targets, eaten, Preferences(rng.choice(list(DietType)), allergies))


def main() -> None:
    outcomes: dict[tuple[str, ...], Counter[str]] = defaultdict(Counter)
    durations_ms = []
    for case in map(create_case, SEEDS):
        start_time = time.process_time()
        plan = case.create_plan()
        durations_ms.append((time.process_time() - start_time) * 1000)
        span = "rest of day" if case.hour else "whole day"
        allergies = "allergies" if case.preferences.allergies else "no allergies"
        outcomes[span, case.preferences.diet, allergies][plan.shortfall or "on_target"] += 1
        if plan.shortfall is None:
            outcomes["swap",][case.swap_meal(plan).shortfall or "on_target"] += 1
        if case.hour == 0:
            restricted_plan = replace(case, preferences=RESTRICTED_VEGAN).create_plan()
            outcomes["whole day", "restricted vegan"][restricted_plan.shortfall or "on_target"] += 1
    for group, counts in sorted(outcomes.items()):
        shares = (f"{name} {count / counts.total():.1%}" for name, count in counts.most_common())
        print(f"{', '.join(group)} (n={counts.total()}): {', '.join(shares)}")
    percentiles = statistics.quantiles(durations_ms, n=100)
    print(f"CPU time: median {percentiles[49]:.1f} ms, p95 {percentiles[94]:.1f} ms")


if __name__ == "__main__":
    main()
