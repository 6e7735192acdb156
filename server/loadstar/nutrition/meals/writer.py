"""Stores a meal. Requires the lock on the user. A function that raises has changed nothing."""

import datetime as dt
import uuid
from collections.abc import Sequence

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.core.errors import InvalidInputError
from loadstar.core.log_dates import correct_log_date, correct_log_time
from loadstar.core.ownership import find_own_row
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.media.service import release_file, validate_storage_key
from loadstar.nutrition.meals.entries import (
    MAX_ENTRY_KCAL,
    MealEntry,
    compute_entry_nutrients,
    sum_entry_nutrients,
)
from loadstar.nutrition.meals.models import Meal, MealMethod, MealStatus
from loadstar.nutrition.meals.schemas import MAX_ENTRY_COUNT, MealData
from loadstar.nutrition.parsing.service import parse_entries


def write_meal(
    db: Session, user_id: uuid.UUID, meal_id: uuid.UUID, data: MealData, now: dt.datetime
) -> Meal:
    meal = find_own_row(db, Meal, meal_id, user_id) or Meal(
        id=meal_id, user_id=user_id, revision=0, device_sequences={}
    )
    entries: list[MealEntry] = []
    date = data.date
    if not data.is_deleted:
        fallback_date = meal.date or get_local_date(db.get_one(User, user_id), now)
        date = correct_log_date(data.date, data.logged_at, fallback_date, now)
        if data.photo_storage_key:
            validate_storage_key(db, user_id, data.photo_storage_key)
        entries = _build_entries(db, user_id, data)
        # A draft is checked when the user confirms it, and can be corrected until then.
        if data.status == MealStatus.SAVED:
            _validate_entries(entries)

    meal.date = date
    meal.logged_at = correct_log_time(data.logged_at, now)
    meal.method = data.method
    meal.status = data.status
    meal.text = None if data.is_deleted else data.text
    meal.recipe_name = None if data.is_deleted else data.recipe_name
    _set_photo(db, meal, None if data.is_deleted else data.photo_storage_key, now)
    meal.is_deleted = data.is_deleted
    _set_entries(meal, entries)
    db.add(meal)
    return meal


def create_draft(
    db: Session,
    user_id: uuid.UUID,
    entries: list[MealEntry],
    *,
    method: MealMethod,
    text: str | None,
    date: dt.date,
    now: dt.datetime,
) -> Meal:
    """Store a meal that the server has worked out, for the user to confirm on the phone."""
    meal = Meal(
        id=uuid.uuid4(),
        user_id=user_id,
        date=date,
        logged_at=now,
        method=method,
        status=MealStatus.DRAFT,
        text=text,
        is_deleted=False,
    )
    _set_entries(meal, entries)
    db.add(meal)
    publish_event(db, user_id, EventTopic.MEALS)
    return meal


def _build_entries(db: Session, user_id: uuid.UUID, data: MealData) -> list[MealEntry]:
    """While a parse is pending, `data.text` holds only foods that `data.entries` lacks."""
    entries = [MealEntry.model_validate(entry) for entry in data.entries]
    if data.is_parse_pending and data.text:
        entries += parse_entries(db, user_id, data.text)
    return entries


def _validate_entries(entries: Sequence[MealEntry]) -> None:
    if not entries:
        raise InvalidInputError("Add a food to this meal.")
    if len(entries) > MAX_ENTRY_COUNT:
        raise InvalidInputError(f"A meal holds up to {MAX_ENTRY_COUNT} foods. Split it in two.")
    for entry in entries:
        nutrients = compute_entry_nutrients(entry)
        if nutrients and nutrients.kcal > MAX_ENTRY_KCAL:
            raise InvalidInputError(
                f"{entry.name} is over the {MAX_ENTRY_KCAL:,} kcal limit for one item."
                " Check the amount."
            )


def _set_photo(db: Session, meal: Meal, storage_key: uuid.UUID | None, now: dt.datetime) -> None:
    new_key = str(storage_key) if storage_key else None
    if meal.photo_storage_key and meal.photo_storage_key != new_key:
        release_file(db, meal.user_id, uuid.UUID(meal.photo_storage_key), now)
    meal.photo_storage_key = new_key


def _set_entries(meal: Meal, entries: list[MealEntry]) -> None:
    total = sum_entry_nutrients(entries)
    meal.entries = entries
    meal.kcal = total.kcal
    meal.protein_g = total.protein_g
    meal.carbs_g = total.carbs_g
    meal.fat_g = total.fat_g
    meal.has_unmatched_entry = any(compute_entry_nutrients(entry) is None for entry in entries)
    meal.has_correction = any(entry.is_corrected for entry in entries)
