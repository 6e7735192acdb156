"""Which recipes a user may have, and in which order they are considered."""

import random
import re
from collections.abc import Iterable
from dataclasses import dataclass

from loadstar.foods.terms import list_terms
from loadstar.nutrition.plans.ingredients import Ingredient, load_ingredients
from loadstar.nutrition.plans.recipes import Course, Recipe, load_recipes
from loadstar.profiles.models import Allergen, DietType

# The sampling weight that a recipe gains for a familiar main ingredient, and for all ingredients.
FAMILIAR_MAIN_WEIGHT = 3
FAMILIAR_FRACTION_WEIGHT = 3

_DISLIKE_PATTERN = re.compile(
    r"\b(?:hate|dislike|detest|loathe|despise|avoid|allergic|intolerant|gross|disgusting|sick of"
    r"|no|never|not|cannot|(?:do|does|ca|wo)n['’]?t)\b(?! (?:mind|get enough|live without))"
)
# A comma ends a clause only before a new subject or verb, so that a list of foods stays whole.
_CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"[.;!?]|\b(?:but|except|though|although)\b|(?:,|\band)\s+(?=(?:i|love|like|prefer|hate)\b)"
)


@dataclass(frozen=True)
class Preferences:
    diet: DietType = DietType.OMNIVORE
    allergies: frozenset[Allergen] = frozenset()
    disliked: frozenset[Ingredient] = frozenset()
    familiar: frozenset[Ingredient] = frozenset()

    def is_permitted(self, recipe: Recipe) -> bool:
        return all(
            ingredient.food.is_permitted(self.diet, self.allergies)
            and ingredient not in self.disliked
            for ingredient in recipe.amounts
        )


def rank_recipes(course: Course, preferences: Preferences, rng: random.Random) -> list[Recipe]:
    """Return the permitted recipes in a random order that favours familiar ingredients."""
    recipes = [
        recipe
        for recipe in load_recipes()
        if recipe.course == course and preferences.is_permitted(recipe)
    ]
    # Sorting by exponential variates samples without replacement in proportion to the weights.
    return sorted(recipes, key=lambda recipe: rng.expovariate(_get_weight(recipe, preferences)))


def find_ingredients(texts: Iterable[str]) -> frozenset[Ingredient]:
    """Return the ingredients that any of `texts` names, directly or by category."""
    all_keywords = {keyword for item in load_ingredients().values() for keyword in item.keywords}
    keywords: set[frozenset[str]] = set()
    for text in texts:
        terms = set(list_terms(text))
        matches = [keyword for keyword in all_keywords if keyword <= terms]
        # The longest match applies: "cottage cheese" does not name every cheese.
        keywords.update(match for match in matches if not any(match < other for other in matches))
    return frozenset(item for item in load_ingredients().values() if keywords & set(item.keywords))


def find_disliked_ingredients(notes: Iterable[str]) -> frozenset[Ingredient]:
    """Return the ingredients in the negative clauses of `notes`, which are in the user's words."""
    return find_ingredients(
        phrase
        for note in notes
        for clause in _CLAUSE_BOUNDARY_PATTERN.split(note.casefold())
        if _DISLIKE_PATTERN.search(clause)
        for phrase in re.split(r",|\b(?:and|or)\b", clause)
    )


def _get_weight(recipe: Recipe, preferences: Preferences) -> float:
    familiar_fraction = len(preferences.familiar.intersection(recipe.amounts)) / len(recipe.amounts)
    is_main_familiar = recipe.main_ingredient in preferences.familiar
    return (
        1 + FAMILIAR_MAIN_WEIGHT * is_main_familiar + FAMILIAR_FRACTION_WEIGHT * familiar_fraction
    )
