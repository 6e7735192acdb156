"""The table of logged meals."""

import datetime as dt
from enum import StrEnum

from pydantic import TypeAdapter
from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import (
    SyncedMixin,
    TypedJson,
    UserId,
    UuidPrimaryKey,
    create_enum_type,
)
from loadstar.core.database import Base
from loadstar.nutrition.meals.entries import MealEntry


class MealMethod(StrEnum):
    PHOTO = "photo"
    BARCODE = "barcode"
    VOICE = "voice"
    TEXT = "text"
    WATCH_VOICE = "watch_voice"
    SEARCH = "search"
    REPEAT = "repeat"
    PLAN = "plan"
    QUICK_ADD = "quick_add"
    COACH = "coach"


class MealStatus(StrEnum):
    # Counts for nothing until the user confirms it.
    DRAFT = "draft"
    SAVED = "saved"


class Meal(SyncedMixin, Base):
    __tablename__ = "meals"
    __table_args__ = (Index(None, "user_id", "date"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    date: Mapped[dt.date]
    logged_at: Mapped[dt.datetime]
    method: Mapped[MealMethod] = mapped_column(create_enum_type(MealMethod))
    status: Mapped[MealStatus] = mapped_column(create_enum_type(MealStatus))
    text: Mapped[str | None]
    # Only for a meal that was logged from a meal plan.
    recipe_name: Mapped[str | None]
    photo_storage_key: Mapped[str | None]
    entries: Mapped[list[MealEntry]] = mapped_column(TypedJson(TypeAdapter(list[MealEntry])))

    # Derived from `entries` on every write, so that queries need not load them.
    kcal: Mapped[float]
    protein_g: Mapped[float]
    carbs_g: Mapped[float]
    fat_g: Mapped[float]
    has_unmatched_entry: Mapped[bool]
    has_correction: Mapped[bool]


IS_COUNTED_MEAL = (Meal.status == MealStatus.SAVED) & ~Meal.is_deleted
