"""Maps the classifiers' labels to foods in the table."""

from collections.abc import Mapping
from functools import cache

from loadstar.foods.catalogue import get_food_by_name, load_catalogue
from loadstar.foods.terms import list_terms
from loadstar.foods.types import Food

# The object labeler's foods. They are listed, since its "Goldfish" and "Rocket" are not food.
PRODUCE_LABELS = (
    "Apple", "Artichoke", "Asparagus", "Banana", "Bell pepper", "Broccoli", "Cabbage",
    "Cantaloupe", "Carrot", "Coconut", "Common fig", "Cucumber", "Grape", "Grapefruit", "Lemon",
    "Mango", "Mushroom", "Orange", "Peach", "Pear", "Pineapple", "Pomegranate", "Potato", "Pumpkin",
    "Radish", "Squash", "Strawberry", "Tomato", "Watermelon", "Zucchini",
)  # fmt: skip
PREPARED_FOOD_LABELS = (
    "Bagel", "Bread", "Burrito", "Cake", "Candy", "Cheese", "Cookie", "Croissant", "Doughnut",
    "Egg", "French fries", "Guacamole", "Hamburger", "Hot dog", "Ice cream", "Muffin", "Pancake",
    "Pasta", "Pizza", "Popcorn", "Pretzel", "Salad", "Sandwich", "Sushi", "Taco", "Tart", "Waffle",
)  # fmt: skip

# Labels that mean another food in a photo than they do in text. None drops the label.
FOOD_NAME_OVERRIDES = {
    "Common fig": "Fig",
    "Fusi": "Pasta with sauce",
    "Garganelli": "Pasta with sauce",
    "Malloreddus": "Pasta with sauce",
    "Pasta": "Pasta with sauce",
    "Patty": "Beef patty",
    "Pretzel": "Soft pretzel",
    "Spaghetti": "Pasta with tomato sauce",
    "Submarine sandwich": "Cold cut sub",
    "Udon": "Noodle soup",
    # Plates of two foods, which text lists separately. The user adds the second as a side.
    "Chicken and waffles": "Fried chicken",
    "Moules-frites": "Mussels",
    "Pie à la Mode": "Apple pie",
    "Shrimp and grits": "Cheese grits",
    # Two sandwiches whose labels were cut at their first comma.
    '"Bacon': "Bacon and egg sandwich",
    '"Peanut butter': "Peanut butter sandwich",
    # Their aliases name one ingredient of the dish.
    "Eton mess": None,
    "Poke": None,
}


@cache
def find_food(label: str) -> Food | None:
    """Match a whole name or alias, ignoring case, accents and plurals. Never match a part."""
    name = FOOD_NAME_OVERRIDES.get(label, label)
    if name is None:
        return None
    return get_food_by_name(name) or _index_foods_by_terms().get(tuple(list_terms(name)))


@cache
def _index_foods_by_terms() -> Mapping[tuple[str, ...], Food]:
    foods = load_catalogue().values()
    return {tuple(list_terms(name)): food for food in foods for name in (food.name, *food.aliases)}
