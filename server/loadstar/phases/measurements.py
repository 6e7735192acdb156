"""Feeds a user's weigh-ins and meals to the rules."""

import datetime as dt
import uuid

from sqlalchemy.orm import Session

from loadstar.nutrition.meals.queries import list_daily_intake
from loadstar.nutrition.targets import tdee
from loadstar.nutrition.targets.service import calculate_formula_kcal
from loadstar.phases.queries import find_illness_end_date
from loadstar.phases.rules.pace import calculate_week_average
from loadstar.profiles.models import Profile
from loadstar.weigh_ins.queries import list_latest_weights, load_plausible_weights


def load_weights(db: Session, user_id: uuid.UUID, last_date: dt.date) -> dict[dt.date, float]:
    """Bodyweight by date, for the longest period that any rule reads."""
    return load_plausible_weights(db, user_id, last_date - tdee.WINDOW, last_date)


def load_confirmed_kg(db: Session, profile: Profile) -> float:
    """The higher of the last two days' weights, so that one low reading decides nothing."""
    weights = list_latest_weights(db, profile.user_id)[:2]
    return max([profile.bodyweight_kg, *(weight.kg for weight in weights)])


def load_average_kg(db: Session, profile: Profile, today: dt.date) -> float:
    """The 7-day mean, or the latest weight after a week with no weigh-in."""
    weights = load_weights(db, profile.user_id, today)
    return calculate_week_average(weights, today) or profile.bodyweight_kg


def load_tdee_estimate(db: Session, profile: Profile, today: dt.date) -> int | None:
    """Returns None with too little data.

    Reads only the days after an illness, whose lost weight would count as expenditure.
    """
    start_date = max(today - tdee.WINDOW, find_illness_end_date(db, profile.user_id, today))
    intakes = list_daily_intake(db, profile.user_id, start_date, today)
    return tdee.estimate_tdee(
        calculate_formula_kcal(profile, today),
        {day.date: day.nutrients.kcal for day in intakes if not day.has_unmatched_entry},
        load_plausible_weights(db, profile.user_id, start_date, today),
        today,
    )
