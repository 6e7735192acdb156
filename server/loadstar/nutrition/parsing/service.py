"""Parses a meal for one user, with their own foods and the operator-loaded tables."""

import uuid
from collections.abc import Sequence

from sqlalchemy.orm import Session

from loadstar.foods.catalogue import load_catalogue
from loadstar.foods.queries import get_foods_by_id, list_labels, search_loaded_foods
from loadstar.foods.terms import list_terms
from loadstar.foods.types import Food
from loadstar.nutrition.meals.entries import MealEntry
from loadstar.nutrition.meals.queries import list_corrections, list_past_foods
from loadstar.nutrition.parsing.parser import FoodSources, Item, create_correction_key, parse_text

LOADED_FOOD_COUNT = 10


def parse_items(db: Session, user_id: uuid.UUID, text: str) -> list[Item]:
    return parse_text(text, _load_sources(db, user_id))


def parse_entries(db: Session, user_id: uuid.UUID, text: str) -> list[MealEntry]:
    return [item.entry for item in parse_items(db, user_id, text)]


def _load_sources(db: Session, user_id: uuid.UUID) -> FoodSources:
    past_ids = [past.entry.food_id for past in list_past_foods(db, user_id) if past.entry.food_id]
    foods = _get_foods(db, user_id, past_ids)
    # Oldest first, so that the latest correction of a text replaces the others.
    corrections = {
        key: foods[entry.food_id]
        for entry in reversed(list_corrections(db, user_id))
        if entry.food_id in foods and (key := create_correction_key(entry.source_text or ""))
    }
    labels = {label.id: label for label in list_labels(db, user_id)}
    return FoodSources(
        own_foods=list((foods | labels).values()),
        corrections=corrections,
        search_foods=lambda text: search_loaded_foods(db, list_terms(text), LOADED_FOOD_COUNT),
    )


def _get_foods(db: Session, user_id: uuid.UUID, ids: Sequence[str]) -> dict[str, Food]:
    """Return the foods of `ids`, in that order. Only the catalogue has aliases."""
    catalogue = load_catalogue()
    other_ids = [food_id for food_id in ids if food_id not in catalogue]
    other_foods = get_foods_by_id(db, user_id, other_ids) if other_ids else {}
    return {
        food_id: food
        for food_id in ids
        if (food := catalogue.get(food_id) or other_foods.get(food_id))
    }
