"""Measures the weekly change in bodyweight, and judges it against a phase's target."""

import datetime as dt
import statistics
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from loadstar.phases.rules.goals import PhaseGoal
from loadstar.training.engine.dates import ONE_DAY, ONE_WEEK, get_week_start

TOLERANCE_PERCENT = 0.25
# Fewer weigh-ins in either week make the rate an early estimate.
MIN_WEEKLY_WEIGH_IN_COUNT = 3
# Until then the earlier week mostly predates the phase, and a user who follows it reads as behind.
MIN_PHASE_AGE = dt.timedelta(days=10)
GLP1_MAX_LOSS_PERCENT = 1.0


class Pace(StrEnum):
    AHEAD = "ahead"
    ON_PACE = "on_pace"
    BEHIND = "behind"
    # Maintenance has no direction to be ahead or behind in.
    DRIFTING = "drifting"
    TOO_EARLY = "too_early"
    NO_WEIGH_INS = "no_weigh_ins"
    PAUSED = "paused"


# The other members say why there is no verdict.
VERDICTS = frozenset({Pace.AHEAD, Pace.ON_PACE, Pace.BEHIND, Pace.DRIFTING})


@dataclass(frozen=True)
class WeeklyRate:
    # The change from the previous 7-day mean, in percent of it.
    percent: float
    is_early_estimate: bool


def list_week_weights(kg_by_date: Mapping[dt.date, float], last_date: dt.date) -> list[float]:
    return [kg for date, kg in kg_by_date.items() if last_date - ONE_WEEK < date <= last_date]


def calculate_week_average(kg_by_date: Mapping[dt.date, float], last_date: dt.date) -> float | None:
    weights = list_week_weights(kg_by_date, last_date)
    return statistics.fmean(weights) if weights else None


def calculate_rate(kg_by_date: Mapping[dt.date, float], last_date: dt.date) -> WeeklyRate | None:
    """Compare the 7 days that end on `last_date` with the 7 before. None if either is empty."""
    current = list_week_weights(kg_by_date, last_date)
    previous = list_week_weights(kg_by_date, last_date - ONE_WEEK)
    if not current or not previous:
        return None
    return WeeklyRate(
        percent=round((statistics.fmean(current) / statistics.fmean(previous) - 1) * 100, 2),
        is_early_estimate=min(len(current), len(previous)) < MIN_WEEKLY_WEIGH_IN_COUNT,
    )


def find_first_report_date(start_date: dt.date) -> dt.date:
    return _get_week_end(start_date + ONE_DAY)


def find_first_verdict_date(start_date: dt.date) -> dt.date:
    return _get_week_end(start_date + MIN_PHASE_AGE)


def _get_week_end(date: dt.date) -> dt.date:
    return get_week_start(date) + ONE_WEEK - ONE_DAY


def judge_pace(
    goal: PhaseGoal,
    target_rate_percent: float,
    rate: WeeklyRate | None,
    *,
    phase_age: dt.timedelta,
    was_ill: bool,
) -> Pace:
    if was_ill:
        return Pace.PAUSED
    if phase_age < MIN_PHASE_AGE:
        return Pace.TOO_EARLY
    if rate is None:
        return Pace.NO_WEIGH_INS
    difference = round(rate.percent - target_rate_percent, 2)
    if abs(difference) <= TOLERANCE_PERCENT:
        return Pace.ON_PACE
    if goal == PhaseGoal.MAINTAIN:
        return Pace.DRIFTING
    is_ahead = difference < 0 if goal == PhaseGoal.CUT else difference > 0
    return Pace.AHEAD if is_ahead else Pace.BEHIND


def is_losing_too_fast(kg_by_date: Mapping[dt.date, float], last_date: dt.date) -> bool:
    """Whether each of the last two weeks exceeded the loss that GLP-1 mode allows."""
    return all(_check_fast_loss_weeks(kg_by_date, last_date))


def has_recent_fast_loss(kg_by_date: Mapping[dt.date, float], last_date: dt.date) -> bool:
    """Whether either of the last two weeks exceeded the loss that GLP-1 mode allows."""
    return any(_check_fast_loss_weeks(kg_by_date, last_date))


def _check_fast_loss_weeks(kg_by_date: Mapping[dt.date, float], last_date: dt.date) -> list[bool]:
    rates = (calculate_rate(kg_by_date, date) for date in (last_date, last_date - ONE_WEEK))
    return [rate is not None and rate.percent < -GLP1_MAX_LOSS_PERCENT for rate in rates]
