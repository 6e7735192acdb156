"""Which recipes a user may have, and in which order they are considered."""

import random
import re
from collections.abc import Iterable
from dataclasses import dataclass

from loadstar.foods.terms import list_terms
from loadstar.nutrition.plans.ingredients import Ingredient, load_ingredients
from loadstar.nutrition.plans.recipes import Course, Recipe, load_recipes
from loadstar.nutrition.plans.slots import NORMAL_APPETITE, Appetite
from loadstar.profiles.models import Allergen, DietType

# The sampling weight that a recipe gains for a familiar main ingredient, and for all ingredients.
FAMILIAR_MAIN_WEIGHT = 3
FAMILIAR_FRACTION_WEIGHT = 3
# Someone who eats meat or fish rarely has tempeh or seitan at home, unless their log says so.
PLANT_PROTEIN_WEIGHT = 0.15

_DISLIKE_PATTERN = re.compile(
    r"\b(?:hate|dislike|detest|loathe|despise|avoid|gross|disgusting|sick of"
    r"|stop (?:giving|suggesting)|nothing with"
    r"|no|never|not|cannot|(?:do|does|ca|wo)n['’]?t)\b(?! (?:mind|get enough|live without))"
)
_ALLERGY_PATTERN = re.compile(r"\b(?:allerg|intoleran)")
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
    appetite: Appetite = NORMAL_APPETITE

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
    clauses = (part for note in notes for part in _CLAUSE_BOUNDARY_PATTERN.split(note.casefold()))
    disliked: set[Ingredient] = set()
    for clause in clauses:
        is_allergy = _ALLERGY_PATTERN.search(clause)
        if is_allergy or _DISLIKE_PATTERN.search(clause):
            named = find_ingredients(re.split(r",|\b(?:and|or)\b", clause))
            disliked |= named | _find_allergen_carriers(clause, named) if is_allergy else named
    return frozenset(disliked)


def _find_allergen_carriers(clause: str, named: Iterable[Ingredient]) -> set[Ingredient]:
    """Return the ingredients with an allergen that `clause` names or that `named` contain."""
    allergens = {allergen for allergen in Allergen if allergen in clause}
    allergens.update(allergen for item in named for allergen in item.food.allergens or ())
    return {
        item
        for item in load_ingredients().values()
        if allergens.intersection(item.food.allergens or ())
    }


def _get_weight(recipe: Recipe, preferences: Preferences) -> float:
    familiar_fraction = len(preferences.familiar.intersection(recipe.amounts)) / len(recipe.amounts)
    weight = 1 + FAMILIAR_FRACTION_WEIGHT * familiar_fraction
    if recipe.main_ingredient in preferences.familiar:
        return weight + FAMILIAR_MAIN_WEIGHT
    eats_animals = preferences.diet in (DietType.OMNIVORE, DietType.PESCATARIAN)
    source_diets = {source.food.diet for source in recipe.protein_sources}
    is_plant_protein = source_diets == {DietType.VEGAN}
    return weight * PLANT_PROTEIN_WEIGHT if eats_animals and is_plant_protein else weight
