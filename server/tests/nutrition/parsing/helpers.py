from loadstar.foods.catalogue import get_food_by_name
from loadstar.nutrition.parsing.parser import parse_text


def parse_foods(text):
    return [item.food for item in parse_text(text)]


def get_foods(*names):
    foods = [get_food_by_name(name) for name in names]
    assert None not in foods
    return foods
