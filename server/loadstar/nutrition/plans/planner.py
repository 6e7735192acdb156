"""Plans meals for what remains of a day's targets. Pure, and deterministic for a seed."""

import math
import random
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from loadstar.nutrition.meals.entries import MealEntry, Nutrients
from loadstar.nutrition.plans.preferences import Preferences, rank_recipes
from loadstar.nutrition.plans.recipes import Recipe, convert_to_vector
from loadstar.nutrition.plans.slots import SLOT_RULES, MealSlot
from loadstar.nutrition.plans.solver import Candidates, Choice, Vector, solve_meals

# Fractions of the daily targets.
KCAL_TOLERANCE = 0.05
PROTEIN_TOLERANCE = 0.1
# The search widens until the plan is within tolerance. A short list keeps plans varied.
SHORTLIST_LENGTHS = (6, 12, None)


class Shortfall(StrEnum):
    NO_RECIPES = "no_recipes"
    KCAL_UNDER = "kcal_under"
    KCAL_OVER = "kcal_over"
    PROTEIN_UNDER = "protein_under"
    PROTEIN_OVER = "protein_over"


@dataclass(frozen=True)
class PlannedMeal:
    slot: MealSlot
    recipe: Recipe
    entries: list[MealEntry]


@dataclass(frozen=True)
class MealPlan:
    meals: list[PlannedMeal]
    # None if the day ends within both tolerances, or nothing is left to plan.
    shortfall: Shortfall | None


def plan_meals(
    slots: Sequence[MealSlot],
    targets: Nutrients,
    eaten: Nutrients,
    preferences: Preferences,
    *,
    seed: int,
    excluded_names: Collection[str] = (),
) -> MealPlan:
    """Fill `slots` so that `eaten` plus the meals approaches `targets`."""
    if not slots:
        return MealPlan([], None)
    rankings = _rank_by_slot(slots, preferences, seed, excluded_names)
    if not rankings:
        return MealPlan([], Shortfall.NO_RECIPES)

    target_vector = convert_to_vector(targets)
    remainder = target_vector - convert_to_vector(eaten)
    unit_share = np.maximum(remainder, 0) / sum(SLOT_RULES[slot].weight for slot in rankings)
    searches = [(length, preferences.appetite.comfortable_grams) for length in SHORTLIST_LENGTHS]
    # The targets have priority over the weight of a meal.
    for length, comfortable_grams in [*searches, (None, math.inf)]:
        candidates = [
            Candidates(recipes[:length], unit_share * SLOT_RULES[slot].weight, comfortable_grams)
            for slot, recipes in rankings.items()
        ]
        choices = solve_meals(candidates, target_vector)
        shortfall = _find_shortfall(choices, remainder, targets)
        if shortfall is None:
            break

    meals = [
        PlannedMeal(slot, choice.recipe, choice.recipe.create_entries(choice.serving_index))
        for slot, choice in zip(rankings, choices, strict=True)
    ]
    is_slot_missing = len(meals) < len(slots)
    return MealPlan(meals, Shortfall.NO_RECIPES if shortfall and is_slot_missing else shortfall)


def _rank_by_slot(
    slots: Sequence[MealSlot], preferences: Preferences, seed: int, excluded_names: Collection[str]
) -> dict[MealSlot, list[Recipe]]:
    """Omits a slot if its course has no recipe left for it."""
    rng = random.Random(seed)  # noqa: S311 (not used for security)
    rankings: dict[MealSlot, list[Recipe]] = {}
    for slot in slots:
        course = SLOT_RULES[slot].course
        ranking = rank_recipes(course, preferences, rng)
        recipes = [recipe for recipe in ranking if recipe.name not in excluded_names]
        if len(recipes) > sum(SLOT_RULES[other].course == course for other in rankings):
            rankings[slot] = recipes
    return rankings


def _find_shortfall(
    choices: Sequence[Choice], remainder: Vector, targets: Nutrients
) -> Shortfall | None:
    kcal_error, protein_error, *_ = sum(choice.nutrients for choice in choices) - remainder
    is_kcal_off = abs(kcal_error) > KCAL_TOLERANCE * targets.kcal
    if is_kcal_off and kcal_error < 0:
        return Shortfall.KCAL_UNDER
    if protein_error < -PROTEIN_TOLERANCE * targets.protein_g:
        return Shortfall.PROTEIN_UNDER
    if is_kcal_off:
        return Shortfall.KCAL_OVER
    if protein_error > PROTEIN_TOLERANCE * targets.protein_g:
        return Shortfall.PROTEIN_OVER
    return None
