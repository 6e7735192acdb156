"""Parses a meal for one user, with their own foods and the operator-loaded tables."""

import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.foods.own_foods import load_own_foods
from loadstar.foods.queries import search_loaded_foods
from loadstar.foods.terms import list_terms
from loadstar.nutrition.meals.entries import MealEntry
from loadstar.nutrition.meals.queries import list_corrections
from loadstar.nutrition.parsing.parser import FoodSources, Item, create_correction_key, parse_text
from loadstar.profiles.models import DietType, Profile

LOADED_FOOD_COUNT = 10


def parse_items(db: Session, user_id: uuid.UUID, text: str) -> list[Item]:
    return parse_text(text, _load_sources(db, user_id))


def parse_entries(db: Session, user_id: uuid.UUID, text: str) -> list[MealEntry]:
    return [item.entry for item in parse_items(db, user_id, text)]


def _load_sources(db: Session, user_id: uuid.UUID) -> FoodSources:
    foods = load_own_foods(db, user_id)
    # Oldest first, so that the latest correction of a text replaces the others.
    corrections = {
        key: foods[entry.food_id]
        for entry in reversed(list_corrections(db, user_id))
        if entry.food_id in foods and (key := create_correction_key(entry.source_text or ""))
    }
    diet = db.scalar(select(Profile.diet_type).filter_by(user_id=user_id))
    return FoodSources(
        own_foods=list(foods.values()),
        corrections=corrections,
        search_foods=lambda text: search_loaded_foods(db, list_terms(text), LOADED_FOOD_COUNT),
        is_vegetarian=diet in (DietType.VEGETARIAN, DietType.VEGAN),
    )
