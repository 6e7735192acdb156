"""Builds the meal lists that the phone shows and caches."""

import datetime as dt
from collections import Counter
from collections.abc import Sequence

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.core.errors import InvalidInputError
from loadstar.nutrition.meals.models import Meal
from loadstar.nutrition.meals.queries import list_drafts, list_meals, list_past_meals
from loadstar.nutrition.meals.schemas import (
    MealResponse,
    RecentMealsResponse,
    RepeatableMealResponse,
)

RECENT_DAY_COUNT = 14
MAX_RANGE_DAY_COUNT = 92
# For each of the two orders: by recency and by frequency.
REPEATABLE_MEAL_COUNT = 12


def list_meals_in_range(
    db: Session, user: User, start_date: dt.date, end_date: dt.date
) -> list[MealResponse]:
    if not 0 <= (end_date - start_date).days < MAX_RANGE_DAY_COUNT:
        raise InvalidInputError(f"Choose a range of 1 to {MAX_RANGE_DAY_COUNT} days.")
    meals = list_meals(db, user.id, start_date, end_date)
    return [MealResponse.model_validate(meal) for meal in meals]


def get_recent_meals(db: Session, user: User, now: dt.datetime) -> RecentMealsResponse:
    start_date = get_local_date(user, now) - dt.timedelta(days=RECENT_DAY_COUNT - 1)
    older_drafts = [draft for draft in list_drafts(db, user.id) if draft.date < start_date]
    meals = [*reversed(older_drafts), *list_meals(db, user.id, start_date, dt.date.max)]
    return RecentMealsResponse(
        start_date=start_date,
        meals=[MealResponse.model_validate(meal) for meal in meals],
        repeatable_meals=_select_repeatable_meals(list_past_meals(db, user.id)),
    )


def _select_repeatable_meals(meals: Sequence[Meal]) -> list[RepeatableMealResponse]:
    """`meals` is newest first. Two meals of the same foods are one, whatever their amounts."""
    latest_meals: dict[frozenset[str], Meal] = {}
    log_counts: Counter[frozenset[str]] = Counter()
    for meal in meals:
        if not meal.has_unmatched_entry:
            names = frozenset(entry.name.casefold() for entry in meal.entries)
            latest_meals.setdefault(names, meal)
            log_counts[names] += 1
    frequent = dict(log_counts.most_common(REPEATABLE_MEAL_COUNT))
    return [
        RepeatableMealResponse(meal=MealResponse.model_validate(meal), log_count=log_counts[names])
        for index, (names, meal) in enumerate(latest_meals.items())
        if index < REPEATABLE_MEAL_COUNT or names in frequent
    ]
