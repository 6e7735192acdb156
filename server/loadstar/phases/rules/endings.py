"""Decides when a phase should end."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from loadstar.phases.rules.goals import Limit, PhaseGoal
from loadstar.phases.rules.pace import Pace
from loadstar.training.engine.dates import ONE_WEEK

MAX_CUT_WEEK_COUNT = 12
BEHIND_WEEK_COUNT = 2
FAST_GAIN_WEEK_COUNT = 3
FAST_GAIN_FACTOR = 2


class EndReason(StrEnum):
    TWELVE_WEEKS = "twelve_weeks"
    BEHIND_AND_WEAKER = "behind_and_weaker"
    GAINING_TOO_FAST = "gaining_too_fast"
    # The members of Limit.
    UNDER_18 = "under_18"
    LOW_BMI = "low_bmi"
    CALORIE_FLOOR = "calorie_floor"
    GLP1_MODE = "glp1_mode"
    # Never recommended.
    USER_CHOICE = "user_choice"


# These end a phase without the user's approval.
ENFORCED_REASONS = frozenset({EndReason.UNDER_18, EndReason.LOW_BMI})


@dataclass(frozen=True)
class WeekResult:
    date: dt.date
    pace: Pace
    rate_percent: float | None
    is_strength_falling: bool


def find_end_reason(
    goal: PhaseGoal,
    target_rate_percent: float,
    weeks: Sequence[WeekResult],
    *,
    phase_age: dt.timedelta,
    limit: Limit | None,
) -> EndReason | None:
    """`weeks` is newest first. Returns None while the phase should go on."""
    if limit:
        return EndReason(limit)
    if goal == PhaseGoal.CUT and phase_age >= MAX_CUT_WEEK_COUNT * ONE_WEEK:
        return EndReason.TWELVE_WEEKS
    if goal == PhaseGoal.CUT and _is_behind_and_weaker(weeks):
        return EndReason.BEHIND_AND_WEAKER
    if goal == PhaseGoal.BULK and _is_gaining_too_fast(weeks, target_rate_percent):
        return EndReason.GAINING_TOO_FAST
    return None


def _is_behind_and_weaker(weeks: Sequence[WeekResult]) -> bool:
    latest = _get_consecutive_weeks(weeks, BEHIND_WEEK_COUNT)
    return (
        bool(latest)
        and all(week.pace == Pace.BEHIND for week in latest)
        and latest[0].is_strength_falling
    )


def _is_gaining_too_fast(weeks: Sequence[WeekResult], target_rate_percent: float) -> bool:
    latest = _get_consecutive_weeks(weeks, FAST_GAIN_WEEK_COUNT)
    return bool(latest) and all(
        week.rate_percent is not None
        and week.rate_percent >= FAST_GAIN_FACTOR * target_rate_percent
        for week in latest
    )


def _get_consecutive_weeks(weeks: Sequence[WeekResult], count: int) -> Sequence[WeekResult]:
    """The latest `count` weeks, or none if there are fewer or a check between them was missed."""
    latest = weeks[:count]
    if len(latest) < count or latest[0].date - latest[-1].date != (count - 1) * ONE_WEEK:
        return ()
    return latest
