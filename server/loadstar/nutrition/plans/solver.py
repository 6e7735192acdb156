"""Chooses one recipe and serving for each meal by coordinate descent."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from loadstar.nutrition.plans.recipes import Recipe

MAX_PASS_COUNT = 6
# The error that costs 1, as a fraction of the daily target: kcal, protein, carbs, fat.
TOTAL_ERROR_SCALES = np.array([0.015, 0.025, 0.25, 0.2])
# The same for one meal's distance from its share of the budget.
SHARE_ERROR_SCALES = np.array([0.05, 0.08, 0.5, 0.5])
# The weight over `Candidates.comfortable_grams` that costs 1.
EXCESS_GRAMS_SCALE = 25
RANK_COST = 0.3
REPEATED_PROTEIN_COST = 3
REPEATED_RECIPE_COST = 1000

Vector = NDArray[np.float64]


@dataclass(frozen=True)
class Choice:
    recipe: Recipe
    serving_index: int

    @property
    def nutrients(self) -> Vector:
        return np.asarray(self.recipe.servings.nutrients[self.serving_index])


@dataclass(frozen=True)
class Candidates:
    # Not empty. The preferred recipe is first.
    recipes: Sequence[Recipe]
    # The meal's proportion of the budget.
    share: Vector
    comfortable_grams: float


def solve_meals(meals: Sequence[Candidates], targets: Vector) -> list[Choice]:
    """Return a choice for each of `meals`, with a total near the sum of their shares."""
    choices: dict[int, Choice] = {}
    for _ in range(MAX_PASS_COUNT):
        previous_choices = dict(choices)
        for index, candidates in enumerate(meals):
            others = {key: choice for key, choice in choices.items() if key != index}
            deficit = sum(meals[key].share - choice.nutrients for key, choice in others.items())
            other_recipes = [choice.recipe for choice in others.values()]
            choices[index] = _choose_serving(
                candidates, candidates.share + deficit, targets, other_recipes
            )
        if choices == previous_choices:
            break
    return list(choices.values())


def _choose_serving(
    candidates: Candidates, remainder: Vector, targets: Vector, other_recipes: Sequence[Recipe]
) -> Choice:
    options = []
    for rank, recipe in enumerate(candidates.recipes):
        nutrients = recipe.servings.nutrients
        costs = _compute_costs(nutrients - remainder, targets * TOTAL_ERROR_SCALES)
        costs += _compute_costs(nutrients - candidates.share, targets * SHARE_ERROR_SCALES)
        excess_grams = np.maximum(recipe.servings.grams - candidates.comfortable_grams, 0)
        costs += excess_grams / EXCESS_GRAMS_SCALE
        repeat_count = sum(
            len(recipe.protein_kinds & other.protein_kinds) for other in other_recipes
        )
        cost = (
            costs.min()
            + RANK_COST * rank
            + REPEATED_PROTEIN_COST * repeat_count
            + REPEATED_RECIPE_COST * (recipe in other_recipes)
        )
        options.append((cost, Choice(recipe, int(costs.argmin()))))
    return min(options, key=lambda option: option[0])[1]


def _compute_costs(errors: Vector, scales: Vector) -> Vector:
    # A target can be 0 g, and no error below one unit matters.
    squares = np.square(errors / np.maximum(scales, 1))
    # The pseudo-Huber loss grows linearly, so an unreachable macro target cannot inflate the kcal.
    macro_costs = 2 * (np.sqrt(1 + squares[:, 1:]) - 1)
    return np.asarray(squares[:, 0] + macro_costs.sum(axis=1))
