"""Alternatives for one meal, which the coach lists."""

from collections.abc import Collection

from loadstar.nutrition.meals.entries import Nutrients
from loadstar.nutrition.plans.planner import PlannedMeal, plan_meals
from loadstar.nutrition.plans.preferences import Preferences
from loadstar.nutrition.plans.recipes import Course, convert_to_vector
from loadstar.nutrition.plans.slots import (
    MAIN_SLOTS,
    MIN_MAIN_KCAL,
    MIN_SNACK_KCAL,
    SLOT_RULES,
    SMALL_APPETITE,
    Appetite,
    MealSlot,
    get_slot,
    select_slots,
)

IDEA_COUNT = 3
# One idea is a normal meal, however much of the day is left to eat.
MAX_DAY_FRACTION_PER_WEIGHT = 0.12


def suggest_meals(
    course: Course | None,
    open_slots: Collection[MealSlot],
    targets: Nutrients,
    eaten: Nutrients,
    preferences: Preferences,
    *,
    seed: int,
) -> list[PlannedMeal]:
    """Without a `course`, suggest the next main meal. Snacks replace one that does not fit."""
    remaining_kcal = targets.kcal - eaten.kcal
    if remaining_kcal < MIN_SNACK_KCAL:
        return []
    next_main = next((slot for slot in MAIN_SLOTS if slot in open_slots), None)
    slot = get_slot(course) if course else next_main
    if slot is None or remaining_kcal < MIN_MAIN_KCAL:
        slot = get_slot(Course.SNACK)

    day_slots = {slot, *select_slots(open_slots, remaining_kcal, preferences.appetite)}
    fraction_per_weight = min(
        1 / sum(SLOT_RULES[other].weight for other in day_slots),
        _get_max_kcal_per_weight(targets.kcal, preferences.appetite) / remaining_kcal,
    )
    remainder = convert_to_vector(targets) - convert_to_vector(eaten)
    share = remainder * fraction_per_weight * SLOT_RULES[slot].weight
    kcal, protein_g, carbs_g, fat_g = convert_to_vector(targets) - share
    rest_of_day = Nutrients(kcal=kcal, protein_g=protein_g, carbs_g=carbs_g, fat_g=fat_g)

    ideas: list[PlannedMeal] = []
    for _ in range(IDEA_COUNT):
        names = [idea.recipe.name for idea in ideas]
        plan = plan_meals(
            [slot], targets, rest_of_day, preferences, seed=seed, excluded_names=names
        )
        ideas += plan.meals
    return ideas


def _get_max_kcal_per_weight(target_kcal: float, appetite: Appetite) -> float:
    """With a small appetite, an idea is no larger than that meal in a whole day's plan."""
    if appetite != SMALL_APPETITE:
        return MAX_DAY_FRACTION_PER_WEIGHT * target_kcal
    slots = select_slots(list(MealSlot), target_kcal, appetite)
    return target_kcal / sum(SLOT_RULES[slot].weight for slot in slots)
