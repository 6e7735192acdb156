import pytest

from loadstar.foods.catalogue import get_food_by_name
from loadstar.vision.estimator import MealScores
from loadstar.vision.labels import (
    FOOD_NAME_OVERRIDES,
    PREPARED_FOOD_LABELS,
    PRODUCE_LABELS,
    find_food,
)
from loadstar.vision.ranking import estimate_meal


def estimate_photo(dishes, objects=None, log_counts=None):
    scores = MealScores(dishes, {"Food": 0.9} | (objects or {}))
    foods = {get_food_by_name(name): count for name, count in (log_counts or {}).items()}
    return estimate_meal(scores, foods)


def list_names(estimate):
    return [food.name for food in estimate.candidates]


def test_non_food_has_no_candidates_whatever_the_dish_score():
    estimate = estimate_photo({"Samosa": 0.9}, {"Food": 0.05})

    assert (estimate.is_food, estimate.candidates) == (False, ())


def test_five_best_dishes_are_listed_in_order():
    dishes = {"Pho": 0.02, "Ramen": 0.4, "Sushi": 0.2, "Taco": 0.1, "Paella": 0.15, "Flan": 0.05}

    assert list_names(estimate_photo(dishes)) == ["Ramen", "Sushi", "Paella", "Taco", "Flan"]


def test_labels_of_one_food_add_up():
    estimate = estimate_photo({"Samosa": 0.3, "Jiaozi": 0.2, "Shumai": 0.2})

    assert list_names(estimate) == ["Dumplings", "Samosa"]


def test_dish_without_a_food_is_left_out():
    estimate = estimate_photo({"Umeboshi": 0.9})

    assert (estimate.is_food, estimate.candidates, estimate.is_confident) == (True, (), False)


def test_produce_outranks_dishes_in_a_photo_of_produce():
    estimate = estimate_photo({"Gazpacho": 0.7}, {"Vegetable": 0.9, "Tomato": 0.4})

    assert list_names(estimate) == ["Tomato", "Gazpacho"]


def test_unidentified_fruit_offers_everyday_fruit():
    assert list_names(estimate_photo({}, {"Fruit": 0.9})) == ["Apple", "Banana", "Orange", "Pear"]


def test_object_that_shares_a_name_with_a_food_is_ignored():
    assert list_names(estimate_photo({}, {"Screwdriver": 0.9, "Goldfish": 0.9})) == []


@pytest.mark.parametrize(
    ("dishes", "objects", "expected"),
    [
        ({"Samosa": 0.7}, {}, True),
        ({"Samosa": 0.5}, {}, False),
        ({"Prosciutto": 0.66}, {"Pizza": 0.9}, False),
    ],
)
def test_confidence_needs_a_high_score_and_a_clear_lead(dishes, objects, expected):
    assert estimate_photo(dishes, objects).is_confident is expected


def test_frequent_food_ranks_higher():
    estimate = estimate_photo({"Ramen": 0.4, "Pho": 0.2}, log_counts={"Pho": 8})

    assert list_names(estimate) == ["Pho", "Ramen"]


def test_frequent_food_does_not_make_an_estimate_confident():
    assert not estimate_photo({"Pho": 0.4}, log_counts={"Pho": 8}).is_confident


def test_frequent_variant_of_a_candidate_is_offered():
    estimate = estimate_photo({"Pizza": 0.5}, log_counts={"Pepperoni pizza": 8})

    assert list_names(estimate) == ["Pepperoni pizza", "Cheese pizza"]


def test_frequent_food_that_is_unlike_the_photo_is_not_offered():
    assert list_names(estimate_photo({"Ramen": 0.4}, log_counts={"Oatmeal": 100})) == ["Ramen"]


def test_every_listed_label_has_a_food():
    overridden_labels = [label for label, name in FOOD_NAME_OVERRIDES.items() if name]
    labels = [*PRODUCE_LABELS, *PREPARED_FOOD_LABELS, *overridden_labels]

    assert [label for label in labels if find_food(label) is None] == []


@pytest.mark.parametrize(
    ("label", "expected_name"),
    [
        ("Crème brûlée", "Creme brulee"),
        ("Buffalo wing", "Buffalo wings"),
        ("Spaghetti", "Pasta with tomato sauce"),
        ("Udon", "Noodle soup"),
        ("Wonton noodles", "Noodle soup"),
        ("Cong you bing", "Paratha"),
        ("Moules-frites", "Mussels"),
    ],
)
def test_label_maps_to_its_food(label, expected_name):
    assert find_food(label).name == expected_name


def test_label_never_matches_a_part_of_a_name():
    assert find_food("Sea cucumber") is None
