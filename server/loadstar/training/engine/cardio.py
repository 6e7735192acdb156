"""Places walks and runs around the lifting sessions."""

import datetime as dt
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LEG_MUSCLES, BodyRegion, Experience
from loadstar.training.engine.adjustments import SET_FRACTIONS, Adjustment, LifeModeKind
from loadstar.training.engine.dates import ONE_DAY, get_week_start
from loadstar.training.engine.overrides import (
    InjuryCover,
    Override,
    get_life_mode_on,
    select_overrides,
)
from loadstar.training.engine.profile import HIGH_BMI, OLDER_AGE, VERY_HIGH_BMI
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import TemplateDay

MAX_WEEKLY_RUN_COUNT = 2
MAX_WEEKLY_CARDIO_COUNT = 3
# From this many lifting days, the week has one run and one walk.
HIGH_LIFTING_DAY_COUNT = 5
MIN_MINUTES = 10
MINUTE_STEP = 5

LEG_REGIONS = frozenset(
    {BodyRegion.HIP, BodyRegion.THIGH, BodyRegion.KNEE, BodyRegion.CALF, BodyRegion.ANKLE}
)
# Every step loads these, so an injury to one pauses walks as well as runs.
WALKING_REGIONS = frozenset({BodyRegion.KNEE, BodyRegion.CALF, BodyRegion.ANKLE})
_WALK_MINUTES = {Experience.NEW: 20, Experience.INTERMEDIATE: 30, Experience.ADVANCED: 30}
_RUN_MINUTES = {Experience.NEW: 15, Experience.INTERMEDIATE: 20, Experience.ADVANCED: 25}


class CardioType(StrEnum):
    WALK = "walk"
    RUN = "run"


# Metabolic equivalents of a moderate walk and an easy run.
_METS = {CardioType.WALK: 3.5, CardioType.RUN: 8.0}


@dataclass(frozen=True)
class CardioAllowance:
    """A user's weekly cardio. A run that finds no date becomes a walk."""

    weekly_count: int = 0
    run_count: int = 0
    walk_minutes: int = 0
    run_minutes: int = 0
    blocked_weekdays: frozenset[int] = frozenset()


@dataclass(frozen=True)
class PlannedCardio:
    date: dt.date
    type: CardioType
    minutes: int


@dataclass(frozen=True)
class LiftingDay:
    date: dt.date
    is_lower_body: bool


def estimate_kcal(cardio_type: CardioType, minutes: int, bodyweight_kg: float) -> int:
    return round(_METS[cardio_type] * bodyweight_kg * minutes / 60)


def create_lifting_day(
    date: dt.date, exercise_ids: Iterable[str], usual_day: TemplateDay
) -> LiftingDay:
    """A paused or substituted leg compound counts, since it can return before `date`."""
    catalogue = load_catalogue()
    usual_ids = (slot.exercise_id for slot in usual_day.slots)
    entries = (catalogue[exercise_id] for exercise_id in (*usual_ids, *exercise_ids))
    return LiftingDay(
        date, any(item.is_compound and item.primary_muscle in LEG_MUSCLES for item in entries)
    )


def calculate_allowance(state: PlanState) -> CardioAllowance:
    profile = state.profile
    if not WALKING_REGIONS.isdisjoint(profile.injured_regions):
        return CardioAllowance()
    is_new = profile.experience == Experience.NEW
    lifts_often = len(profile.weekdays) >= HIGH_LIFTING_DAY_COUNT
    covered_regions = {item.body_region for item in select_overrides(state.overrides, InjuryCover)}
    is_in_first_block = state.template.upkeep.block_number == 1
    # The app knows no running history, so it starts only those for whom the risk is low.
    can_run = (
        profile.is_running_enabled
        and profile.bmi < (HIGH_BMI if is_new else VERY_HIGH_BMI)
        and profile.age < OLDER_AGE
        and not (is_new and is_in_first_block)
        and LEG_REGIONS.isdisjoint(profile.injured_regions | covered_regions)
    )
    run_count = 1 if is_new or lifts_often else MAX_WEEKLY_RUN_COUNT
    return CardioAllowance(
        weekly_count=MAX_WEEKLY_CARDIO_COUNT - 1 if lifts_often else MAX_WEEKLY_CARDIO_COUNT,
        run_count=run_count if can_run else 0,
        walk_minutes=_WALK_MINUTES[profile.experience],
        run_minutes=_RUN_MINUTES[profile.experience],
        blocked_weekdays=profile.blocked_weekdays,
    )


def place_cardio(
    allowance: CardioAllowance,
    lifting_days: Collection[LiftingDay],
    logged: Collection[tuple[dt.date, CardioType]],
    overrides: Sequence[Override],
    *,
    today: dt.date,
    start_date: dt.date,
) -> list[PlannedCardio]:
    """The walks and runs from `today`, in date order.

    `lifting_days` and `logged` cover the current week, and `start_date` is the program's. Each
    week is placed whole and its past dates are then dropped, so cardio that was not done is not
    added to the remaining days.
    """
    lifting_dates = {day.date for day in lifting_days}
    leg_dates = {day.date for day in lifting_days if day.is_lower_body}
    types = dict(logged)
    run_dates = [date for date, cardio_type in logged if cardio_type == CardioType.RUN]
    # What follows the last session is unknown, so no later date is known to be allowed.
    end_date = max(lifting_dates, default=today)

    def is_available(date: dt.date) -> bool:
        life_mode = get_life_mode_on(overrides, date)
        return (
            min(start_date, today) <= date < end_date
            and date not in types
            and date + ONE_DAY not in leg_dates
            # If that day's leg session were missed, it would move to the next day.
            and not (date in leg_dates and date + ONE_DAY in lifting_dates)
            and date.weekday() not in allowance.blocked_weekdays
            and not (life_mode and life_mode.is_full_rest)
        )

    def can_run_on(date: dt.date, week: list[dt.date]) -> bool:
        life_mode = get_life_mode_on(overrides, date)
        return (
            date not in leg_dates
            and sum(other in week for other in run_dates) < allowance.run_count
            and all(abs(date - other) > ONE_DAY for other in run_dates)
            and not (life_mode and life_mode.mode == LifeModeKind.ILLNESS)
        )

    planned = []
    for day_offset in range(0, (end_date - get_week_start(today)).days, 7):
        week = [get_week_start(today) + (day_offset + index) * ONE_DAY for index in range(7)]
        # Rest days, then upper-body days, then leg days; the later of two equals first.
        dates = sorted(
            week, key=lambda date: (date in lifting_dates, date in leg_dates, -date.weekday())
        )
        for cardio_type in (CardioType.RUN, CardioType.WALK):
            for date in dates:
                if sum(other in types for other in week) >= allowance.weekly_count:
                    break
                is_run = cardio_type == CardioType.RUN
                if is_available(date) and (not is_run or can_run_on(date, week)):
                    types[date] = cardio_type
                    run_dates += [date] if is_run else []
                    planned.append(_build_cardio(allowance, date, cardio_type, overrides))
    return sorted((item for item in planned if item.date >= today), key=lambda item: item.date)


def _build_cardio(
    allowance: CardioAllowance,
    date: dt.date,
    cardio_type: CardioType,
    overrides: Sequence[Override],
) -> PlannedCardio:
    minutes = allowance.run_minutes if cardio_type == CardioType.RUN else allowance.walk_minutes
    if life_mode := get_life_mode_on(overrides, date):
        scaled_minutes = minutes * SET_FRACTIONS[Adjustment(life_mode.mode)]
        minutes = max(MIN_MINUTES, round(scaled_minutes / MINUTE_STEP) * MINUTE_STEP)
    return PlannedCardio(date, cardio_type, minutes)
