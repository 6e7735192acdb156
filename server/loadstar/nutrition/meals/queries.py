"""Reads meals. Only saved meals count towards intake and past foods."""

import datetime as dt
import uuid
from collections import Counter
from dataclasses import dataclass

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from loadstar.nutrition.meals.entries import MealEntry, Nutrients
from loadstar.nutrition.meals.models import IS_COUNTED_MEAL, Meal, MealStatus

MAX_DRAFT_COUNT = 50
# About two months of logging.
PAST_MEAL_COUNT = 200


@dataclass(frozen=True)
class DailyIntake:
    date: dt.date
    nutrients: Nutrients
    meal_count: int
    # If true, `nutrients` understates the day.
    has_unmatched_entry: bool


@dataclass(frozen=True)
class PastFood:
    # The latest entry of the food, with the amount that the user had then.
    entry: MealEntry
    log_count: int


def list_meals(
    db: Session, user_id: uuid.UUID, start_date: dt.date, end_date: dt.date
) -> list[Meal]:
    """Return the saved meals and drafts from `start_date` to `end_date` inclusive, oldest first."""
    return list(
        db.scalars(
            select(Meal)
            .filter_by(user_id=user_id, is_deleted=False)
            .where(Meal.date.between(start_date, end_date))
            .order_by(Meal.date, Meal.logged_at, Meal.id)
        )
    )


def list_drafts(db: Session, user_id: uuid.UUID) -> list[Meal]:
    """Return the latest open drafts, newest first."""
    query = _select_newest_first(user_id).filter_by(status=MealStatus.DRAFT, is_deleted=False)
    return list(db.scalars(query.limit(MAX_DRAFT_COUNT)))


def list_past_meals(db: Session, user_id: uuid.UUID) -> list[Meal]:
    """Return the latest saved meals, newest first."""
    return list(db.scalars(_select_past_meals(user_id)))


def list_daily_intake(
    db: Session, user_id: uuid.UUID, start_date: dt.date, end_date: dt.date
) -> list[DailyIntake]:
    """Return the days from `start_date` to `end_date` inclusive that have a meal, oldest first."""
    rows = db.execute(
        select(
            Meal.date,
            func.sum(Meal.kcal).label("kcal"),
            func.sum(Meal.protein_g).label("protein_g"),
            func.sum(Meal.carbs_g).label("carbs_g"),
            func.sum(Meal.fat_g).label("fat_g"),
            func.count().label("meal_count"),
            func.bool_or(Meal.has_unmatched_entry).label("has_unmatched_entry"),
        )
        .where(Meal.user_id == user_id, IS_COUNTED_MEAL, Meal.date.between(start_date, end_date))
        .group_by(Meal.date)
        .order_by(Meal.date)
    )
    return [
        DailyIntake(
            row.date, Nutrients.model_validate(row), row.meal_count, row.has_unmatched_entry
        )
        for row in rows
    ]


def list_past_foods(db: Session, user_id: uuid.UUID) -> list[PastFood]:
    """Return the foods and products of the latest meals, most frequent first."""
    latest_entries: dict[str, MealEntry] = {}
    log_counts: Counter[str] = Counter()
    for entry in _list_entries(db, _select_past_meals(user_id)):
        if key := entry.food_id or entry.barcode:
            latest_entries.setdefault(key, entry)
            log_counts[key] += 1
    return [PastFood(latest_entries[key], count) for key, count in log_counts.most_common()]


def list_corrections(db: Session, user_id: uuid.UUID) -> list[MealEntry]:
    """Return the entries whose `source_text` the user matched to another food, newest first."""
    entries = _list_entries(db, _select_past_meals(user_id).where(Meal.has_correction))
    return [entry for entry in entries if entry.is_corrected and entry.source_text]


def _select_newest_first(user_id: uuid.UUID) -> Select[Meal]:
    return select(Meal).filter_by(user_id=user_id).order_by(Meal.date.desc(), Meal.logged_at.desc())


def _select_past_meals(user_id: uuid.UUID) -> Select[Meal]:
    return _select_newest_first(user_id).where(IS_COUNTED_MEAL).limit(PAST_MEAL_COUNT)


def _list_entries(db: Session, meal_query: Select[Meal]) -> list[MealEntry]:
    entry_lists = db.scalars(meal_query.with_only_columns(Meal.entries))
    return [entry for entries in entry_lists for entry in entries]
