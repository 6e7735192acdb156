import re

import pytest

from loadstar.nutrition.plans.ingredients import load_ingredients
from loadstar.nutrition.plans.preferences import Preferences
from loadstar.nutrition.plans.recipes import Course, load_recipes
from loadstar.profiles.models import Allergen, DietType

# Written apart from the food table, so that a tag removed there fails here.
KEYS_BY_ALLERGEN = {
    Allergen.MILK: "yogurt yogurt_sauce cottage paneer whey milk cheddar feta mozzarella"
    " cream_cheese bread",
    Allergen.EGGS: "egg egg_white",
    Allergen.FISH: "salmon smoked_salmon cod tuna sardines",
    Allergen.SHELLFISH: "prawns",
    Allergen.TREE_NUTS: "almonds walnuts cashews",
    Allergen.PEANUTS: "peanut_butter",
    Allergen.GLUTEN: "seitan pasta couscous oats bread rye bagel pita wrap soy_sauce",
    Allergen.SOY: "soy_protein tofu tempeh soy_mince edamame soy_yogurt soy_milk soy_sauce whey"
    " tuna",
    Allergen.SESAME: "hummus tahini sesame_oil",
}
PATTERNS_BY_ALLERGEN = {
    Allergen.MILK: r"(?<!peanut )butter|cheese|(?<!soy )(?<!coconut )milk,",
    Allergen.EGGS: r"\beggs?\b|mayonnaise",
    Allergen.GLUTEN: r"bread|\bstock\b|soy sauce|pasta",
    Allergen.SESAME: r"sesame|tahini",
}


@pytest.mark.parametrize("allergen", Allergen)
def test_ingredients_carry_their_known_allergen(allergen):
    foods = [load_ingredients()[key].food for key in KEYS_BY_ALLERGEN[allergen].split()]

    assert [food.name for food in foods if allergen not in food.allergens] == []


@pytest.mark.parametrize(("allergen", "pattern"), PATTERNS_BY_ALLERGEN.items())
def test_method_adds_no_allergen_to_the_ingredients(allergen, pattern):
    preferences = Preferences(allergies=frozenset({allergen}))
    methods = [recipe.method for recipe in load_recipes() if preferences.is_permitted(recipe)]

    assert [method for method in methods if re.search(pattern, method)] == []


def test_every_ingredient_has_known_tags():
    assert all(Preferences().is_permitted(recipe) for recipe in load_recipes())


def test_recipe_names_are_unique():
    assert len({recipe.name for recipe in load_recipes()}) == len(load_recipes())


def test_every_recipe_has_a_serving():
    assert all(len(recipe.servings.amounts) > 0 for recipe in load_recipes())


def test_eggs_are_whole():
    egg = load_ingredients()["egg"]

    assert [egg.round_amount(amount) for amount in (0.3, 2.4, 9)] == [1, 2, 4]


@pytest.mark.parametrize("course", Course)
def test_vegan_with_every_allergy_has_a_choice(course):
    preferences = Preferences(DietType.VEGAN, frozenset(Allergen))
    recipes = [recipe for recipe in load_recipes() if recipe.course == course]

    assert sum(map(preferences.is_permitted, recipes)) >= 4
