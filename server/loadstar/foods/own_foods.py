"""The foods that a user has logged or typed, which search and the parser rank first."""

import uuid

from sqlalchemy.orm import Session

from loadstar.foods.catalogue import load_catalogue
from loadstar.foods.queries import get_foods_by_id, list_labels
from loadstar.foods.types import Food
from loadstar.nutrition.meals.queries import list_past_foods


def load_own_foods(db: Session, user_id: uuid.UUID) -> dict[str, Food]:
    """Return the logged foods by id, most frequent first, then the labels not among them."""
    past_ids = [past.entry.food_id for past in list_past_foods(db, user_id) if past.entry.food_id]
    # The catalogue's values have the aliases, which the database's rows lack.
    catalogue = load_catalogue()
    other_ids = [food_id for food_id in past_ids if food_id not in catalogue]
    stored_foods = get_foods_by_id(db, user_id, other_ids) if other_ids else {}
    past_foods = (catalogue.get(food_id) or stored_foods.get(food_id) for food_id in past_ids)
    return {food.id: food for food in (*filter(None, past_foods), *list_labels(db, user_id))}
