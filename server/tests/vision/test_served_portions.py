import pytest

from loadstar.foods.catalogue import get_food_by_name
from loadstar.foods.types import Portion
from loadstar.vision.portions import add_served_portion


@pytest.mark.parametrize(
    ("name", "expected_portion"),
    [
        ("Ramen", Portion("bowl", 500)),
        ("Pad thai", Portion("plate", 350)),
        ("Orange chicken", Portion("plate", 250)),
        ("Mochi", Portion("plate", 90)),
    ],
)
def test_dish_is_served_by_the_plate_or_bowl(name, expected_portion):
    assert add_served_portion(get_food_by_name(name)).usual_portion == expected_portion


@pytest.mark.parametrize("name", ["Apple", "Taco", "Hamburger", "Regular crust meat pizza"])
def test_whole_item_or_full_serving_keeps_its_portion(name):
    food = get_food_by_name(name)

    assert add_served_portion(food) == food
