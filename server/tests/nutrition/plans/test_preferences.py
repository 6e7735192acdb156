import pytest

from loadstar.nutrition.plans.preferences import find_disliked_ingredients


def list_disliked_keys(note):
    return {ingredient.key for ingredient in find_disliked_ingredients([note])}


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("I hate mushrooms", {"mushrooms"}),
        ("Not a fan of broccoli, kale or olives", {"broccoli", "kale", "olives"}),
        ("I don’t like fish", {"salmon", "smoked_salmon", "cod", "tuna", "sardines"}),
        ("I dont eat pork", {"pork", "bacon"}),
        ("Can't stand cottage cheese", {"cottage"}),
        ("I love salmon but hate tuna", {"tuna"}),
        ("I hate tofu and I love tempeh", {"tofu"}),
        ("I love salmon", set()),
        ("I don't mind eggs", set()),
        ("No overhead pressing", set()),
    ],
)
def test_negative_clause_names_the_disliked_ingredients(note, expected):
    assert list_disliked_keys(note) == expected


def test_stated_allergy_covers_ingredients_that_contain_the_allergen():
    assert {"tofu", "soy_sauce", "whey"} <= list_disliked_keys("I'm allergic to soy")
