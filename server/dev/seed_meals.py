"""Seeds a food log that follows the user's calorie targets."""

import datetime as dt
import random
import uuid
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.foods.catalogue import get_food_by_name
from loadstar.nutrition.meals.entries import MealEntry, Nutrients, sum_entry_nutrients
from loadstar.nutrition.meals.models import MealMethod, MealStatus
from loadstar.nutrition.meals.queries import list_past_meals
from loadstar.nutrition.meals.schemas import MealData, MealEntryData
from loadstar.nutrition.meals.writer import write_meal
from loadstar.nutrition.targets.service import get_daily_targets
from loadstar.profiles.service import require_profile

KCAL_NOISE = 0.08
GRAM_STEP = 5
METHODS = (MealMethod.TEXT, MealMethod.VOICE, MealMethod.SEARCH, MealMethod.REPEAT)


@dataclass(frozen=True)
class Mealtime:
    time: dt.time
    kcal_share: float
    # Grams by food name, before they are scaled to the day's target.
    menus: tuple[dict[str, float], ...]


MEALTIMES = (
    Mealtime(
        dt.time(7, 40),
        0.24,
        (
            {"oats": 60, "whey protein": 30, "banana": 120},
            {"egg": 150, "whole wheat toast": 66, "latte": 240},
        ),
    ),
    Mealtime(
        dt.time(12, 55),
        0.31,
        (
            {"chicken breast": 170, "rice": 220, "broccoli": 120},
            {"tuna": 140, "pasta": 240, "tomato sauce": 120},
            {"turkey": 140, "tortilla": 80, "avocado": 60},
        ),
    ),
    Mealtime(
        dt.time(15, 20),
        0.12,
        ({"greek yogurt": 200, "blueberries": 80}, {"cottage cheese": 170, "apple": 180}),
    ),
    Mealtime(
        dt.time(19, 15),
        0.33,
        (
            {"salmon": 150, "baked potato": 250, "green beans": 120},
            {"steak": 180, "sweet potato": 220, "salad": 100},
            {"ground beef": 140, "rice": 180, "black beans": 90},
        ),
    ),
)


def seed_meals(db: Session, user: User, now: dt.datetime) -> None:
    """Give `user` four meals a day from the account's creation until `now`."""
    if list_past_meals(db, user.id):
        return
    profile, rng = require_profile(db, user.id), random.Random(1)
    first_date = get_local_date(user, user.created_at)
    for day_index in range((get_local_date(user, now) - first_date).days + 1):
        date = first_date + dt.timedelta(days=day_index)
        target_kcal = get_daily_targets(db, profile, date).kcal
        for mealtime in MEALTIMES:
            logged_at = dt.datetime.combine(date, mealtime.time, ZoneInfo(user.time_zone))
            if logged_at > now:
                return
            kcal = target_kcal * mealtime.kcal_share * rng.gauss(1, KCAL_NOISE)
            data = MealData(
                date=date,
                logged_at=logged_at,
                method=rng.choice(METHODS),
                status=MealStatus.SAVED,
                entries=_create_entries(rng.choice(mealtime.menus), kcal),
                is_deleted=False,
            )
            write_meal(db, user.id, uuid.uuid4(), data, now)


def _create_entries(menu: dict[str, float], kcal: float) -> list[MealEntryData]:
    entries = [_create_entry(name, grams) for name, grams in menu.items()]
    factor = kcal / sum_entry_nutrients(entries).kcal
    return [
        MealEntryData.model_validate(
            entry.model_dump() | {"grams": GRAM_STEP * round(grams * factor / GRAM_STEP)}
        )
        for entry, grams in zip(entries, menu.values(), strict=True)
    ]


def _create_entry(name: str, grams: float) -> MealEntry:
    food = get_food_by_name(name)
    if food is None:
        raise ValueError(f"No bundled food is named {name!r}")
    per_100g = Nutrients.model_validate(food)
    return MealEntry(name=food.name, food_id=food.id, grams=grams, nutrients_per_100g=per_100g)
