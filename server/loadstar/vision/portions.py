"""The portion that a photo is assumed to show: a plateful, where USDA's usual one is a cup."""

from dataclasses import replace

from loadstar.foods.types import Food, Portion

SERVED_PORTIONS_BY_CATEGORY = {
    "asian": Portion("plate", 350),
    "grains": Portion("plate", 250),
    "latin_american": Portion("plate", 350),
    "mixed_dishes": Portion("plate", 350),
    "pizza_and_pasta": Portion("plate", 350),
    "poultry": Portion("plate", 170),
    "salads": Portion("bowl", 250),
    "seafood": Portion("plate", 170),
    "soups": Portion("bowl", 500),
}
# Any other label names one item, such as a taco, whose size the category does not decide.
MEASURE_LABELS = ("cup", "serving")
# These limit rich foods, and those that are eaten in small amounts.
MAX_SERVED_KCAL = 650
MAX_USUAL_PORTION_COUNT = 3


def add_served_portion(food: Food) -> Food:
    """Return `food` with a plate or bowl as its usual portion, if that is larger."""
    served, usual = SERVED_PORTIONS_BY_CATEGORY.get(food.category or ""), food.usual_portion
    if served is None or not usual.label.startswith(MEASURE_LABELS):
        return food
    kcal_limit_grams = 100 * MAX_SERVED_KCAL / max(food.kcal, 1)
    grams = round(min(served.grams, kcal_limit_grams, MAX_USUAL_PORTION_COUNT * usual.grams), -1)
    if grams <= usual.grams:
        return food
    other_portions = [portion for portion in food.portions if portion.label != served.label]
    return replace(food, portions=(Portion(served.label, grams), *other_portions))
