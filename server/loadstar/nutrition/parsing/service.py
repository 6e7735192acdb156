"""Parses a meal for one user."""

import uuid

from sqlalchemy.orm import Session

from loadstar.nutrition.meals.entries import MealEntry


def parse_entries(_db: Session, _user_id: uuid.UUID, text: str) -> list[MealEntry]:
    return [MealEntry(name=text, source_text=text)]
