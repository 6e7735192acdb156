"""Checks on the bundled CSV files."""

import re
from collections import Counter

import pytest

from loadstar.foods.barcodes import parse_barcode
from loadstar.foods.catalogue import get_food_by_name, load_catalogue, load_products
from loadstar.foods.types import MAX_KCAL_PER_100_G, MAX_MACROS_PER_100_G, MAX_SERVING_GRAMS
from loadstar.profiles.models import Allergen, DietType

FOODS = list(load_catalogue().values())
PRODUCTS = list(load_products().values())
TAGGED_FOODS = [food for food in FOODS if food.allergens is not None]


def test_table_has_at_least_2000_foods():
    assert len(FOODS) >= 2000


def test_table_has_at_least_500_distinct_products():
    assert len({(product.brand, product.name) for product in PRODUCTS}) >= 500


def test_every_row_cites_a_usda_id():
    pattern = re.compile(r"fndds-\d{8}|sr-\d{5}|fdc-\d+")

    assert [food.name for food in FOODS + PRODUCTS if not pattern.fullmatch(food.usda_id)] == []


def test_every_barcode_is_a_valid_gtin():
    assert all(parse_barcode(product.barcode) == [product.barcode] for product in PRODUCTS)


def test_each_name_and_alias_belongs_to_one_food():
    counts = Counter(name.casefold() for food in FOODS for name in (food.name, *food.aliases))

    assert [name for name, count in counts.items() if count > 1] == []


def test_nutrients_are_physically_possible():
    for food in FOODS + PRODUCTS:
        assert 0 <= food.kcal <= MAX_KCAL_PER_100_G, food.name
        assert 0 <= food.protein_g + food.carbs_g + food.fat_g <= MAX_MACROS_PER_100_G, food.name


def test_portions_have_distinct_labels():
    for food in FOODS:
        assert len({portion.label for portion in food.portions}) == len(food.portions), food.name


def test_every_food_has_a_usual_portion():
    assert all(0 < food.usual_portion.grams <= MAX_SERVING_GRAMS for food in FOODS + PRODUCTS)


@pytest.mark.parametrize(
    ("diet", "excluded_allergens"),
    [
        (DietType.VEGAN, {Allergen.MILK, Allergen.EGGS, Allergen.FISH, Allergen.SHELLFISH}),
        (DietType.VEGETARIAN, {Allergen.FISH, Allergen.SHELLFISH}),
    ],
)
def test_diet_agrees_with_allergens(diet, excluded_allergens):
    foods = [food for food in TAGGED_FOODS if food.diet == diet]

    assert [food.name for food in foods if food.allergens & excluded_allergens] == []


@pytest.mark.parametrize(
    ("allergen", "pattern"),
    [
        (Allergen.MILK, r"\b(cheese|whey)\b|(made|fried) with (butter|milk)|^(milk|cream)\b"),
        (Allergen.EGGS, r"\beggs?\b|mayonnaise"),
        (Allergen.FISH, r"^fish\b"),
        (Allergen.SHELLFISH, r"\b(shrimp|crab|lobster|clams|mussels|scallops|oysters)\b"),
        (Allergen.TREE_NUTS, r"\b(almond|cashew|walnut|pecan|hazelnut|pistachio)s?\b"),
        (Allergen.PEANUTS, r"\bpeanut"),
        (Allergen.GLUTEN, r"\b(wheat|barley|rye|bread|pasta|oats?)\b"),
        (Allergen.SOY, r"\b(soy|tofu)"),
        (Allergen.SESAME, r"sesame|tahini|hummus"),
    ],
)
def test_allergen_named_in_the_usda_description_is_tagged(allergen, pattern):
    foods = [food for food in TAGGED_FOODS if re.search(pattern, food.usda_description.lower())]

    assert [food.name for food in foods if allergen not in food.allergens] == []


@pytest.mark.parametrize(
    ("british_name", "american_name"),
    [("courgette", "zucchini"), ("crisps", "potato chips"), ("beef mince", "ground beef")],
)
def test_british_and_american_names_give_one_food(british_name, american_name):
    assert get_food_by_name(british_name).id == get_food_by_name(american_name).id


@pytest.mark.parametrize(
    ("name", "diet", "allergies", "expected"),
    [
        ("salmon", DietType.PESCATARIAN, set(), True),
        ("salmon", DietType.VEGETARIAN, set(), False),
        ("honey", DietType.VEGAN, set(), False),
        ("tofu", DietType.OMNIVORE, {Allergen.SOY}, False),
        ("lasagna", DietType.OMNIVORE, set(), False),
    ],
)
def test_food_is_permitted_only_by_known_tags(name, diet, allergies, expected):
    assert get_food_by_name(name).is_permitted(diet, frozenset(allergies)) is expected


@pytest.mark.parametrize("name", ["paneer", "halloumi"])
def test_pressed_cheese_is_low_in_carbohydrate(name):
    assert get_food_by_name(name).carbs_g < 5
