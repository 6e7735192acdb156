"""The recovery score: a heuristic from 0 to 100, described in docs/progress.md."""

import datetime as dt
import statistics
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from loadstar.progress.series import WeeklyPoint, build_weekly_series
from loadstar.training.engine.dates import ONE_DAY, get_week_start

# How much fatigue one working set adds, by its RIR.
EFFORT_BY_RIR = {0: 1.5, 1: 1.2, 2: 1.0}
EASY_SET_EFFORT = 0.7
UNRATED_SET_EFFORT = 1.0
FATIGUE_DAY_COUNT = 7
FATIGUE_HALF_LIFE_DAYS = 1.5
# The fatigue at which the score is 50.
HALF_SCORE_FATIGUE = 50

SLEEP_DAY_COUNT = 3
NEUTRAL_SLEEP_MINUTES = 7 * 60
POINTS_PER_SLEEP_HOUR = 8
HEART_RATE_BASELINE_DAY_COUNT = 28
MIN_HEART_RATE_BASELINE_COUNT = 7
POINTS_PER_BPM = 2
MIN_ADJUSTMENT_POINTS = -20
MAX_ADJUSTMENT_POINTS = 5

MIN_RECOVERED_SCORE = 75
MIN_RECOVERING_SCORE = 50

_AGES = [day_count * ONE_DAY for day_count in range(HEART_RATE_BASELINE_DAY_COUNT)]
_FATIGUE_WEIGHTS = [
    (age, 0.5 ** (age.days / FATIGUE_HALF_LIFE_DAYS)) for age in _AGES[:FATIGUE_DAY_COUNT]
]


class RecoveryLevel(StrEnum):
    RECOVERED = "recovered"
    RECOVERING = "recovering"
    FATIGUED = "fatigued"


@dataclass(frozen=True)
class RecoveryInputs:
    """Each mapping holds only the dates that have a value."""

    effort: Mapping[dt.date, float]
    sleep_minutes: Mapping[dt.date, int]
    resting_heart_rate_bpm: Mapping[dt.date, int]


@dataclass(frozen=True)
class Recovery:
    """Each field is added to 100. None means that the input is missing."""

    training_points: int
    sleep_points: int | None
    heart_rate_points: int | None

    @property
    def score(self) -> int:
        points = self.training_points + (self.sleep_points or 0) + (self.heart_rate_points or 0)
        return min(100, max(0, 100 + points))

    @property
    def level(self) -> RecoveryLevel:
        if self.score >= MIN_RECOVERED_SCORE:
            return RecoveryLevel.RECOVERED
        if self.score >= MIN_RECOVERING_SCORE:
            return RecoveryLevel.RECOVERING
        return RecoveryLevel.FATIGUED


def calculate_recovery(inputs: RecoveryInputs, date: dt.date) -> Recovery | None:
    """None when no input has a recent value at `date`."""
    fatigue = sum(inputs.effort.get(date - age, 0) * weight for age, weight in _FATIGUE_WEIGHTS)
    sleep_points = _calculate_sleep_points(inputs.sleep_minutes, date)
    heart_rate_points = _calculate_heart_rate_points(inputs.resting_heart_rate_bpm, date)
    if not fatigue and sleep_points is None and heart_rate_points is None:
        return None
    training_points = round(100 * 0.5 ** (fatigue / HALF_SCORE_FATIGUE)) - 100
    return Recovery(training_points, sleep_points, heart_rate_points)


def build_recovery_series(
    inputs: RecoveryInputs, start_date: dt.date, today: dt.date
) -> list[WeeklyPoint]:
    """The mean score of each week. The current week's point covers the last seven days.

    A mean of the days so far would jump every Monday, after the weekend's rest.
    """
    scores = _list_daily_scores(inputs, start_date, today)
    week_start = get_week_start(today)
    finished = [(date, score) for date, score in scores if date < week_start]
    current = [(today, score) for date, score in scores if (today - date).days < 7]
    return build_weekly_series(finished + current, statistics.fmean)


def _list_daily_scores(
    inputs: RecoveryInputs, start_date: dt.date, end_date: dt.date
) -> list[tuple[dt.date, int]]:
    """The dates from `start_date` to `end_date`, inclusive, that have a score."""
    input_dates = (*inputs.effort, *inputs.sleep_minutes, *inputs.resting_heart_rate_bpm)
    first_date = max(start_date, min(input_dates, default=end_date))
    dates = (first_date + offset * ONE_DAY for offset in range((end_date - first_date).days + 1))
    return [(date, item.score) for date in dates if (item := calculate_recovery(inputs, date))]


def _calculate_sleep_points(minutes: Mapping[dt.date, int], date: dt.date) -> int | None:
    nights = _list_recent_values(minutes, date, SLEEP_DAY_COUNT)
    if not nights:
        return None
    extra_hours = (statistics.fmean(nights) - NEUTRAL_SLEEP_MINUTES) / 60
    return _clamp_adjustment(extra_hours * POINTS_PER_SLEEP_HOUR)


def _calculate_heart_rate_points(bpm: Mapping[dt.date, int], date: dt.date) -> int | None:
    # Health stores often publish a day's resting heart rate only once the day has ended.
    reading_date = date if date in bpm else date - ONE_DAY
    if reading_date not in bpm:
        return None
    baseline = _list_recent_values(bpm, reading_date - ONE_DAY, HEART_RATE_BASELINE_DAY_COUNT)
    if len(baseline) < MIN_HEART_RATE_BASELINE_COUNT:
        return None
    return _clamp_adjustment((statistics.median(baseline) - bpm[reading_date]) * POINTS_PER_BPM)


def _list_recent_values(
    values: Mapping[dt.date, int], end_date: dt.date, day_count: int
) -> list[int]:
    dates = (end_date - age for age in _AGES[:day_count])
    return [values[date] for date in dates if date in values]


def _clamp_adjustment(points: float) -> int:
    return round(min(MAX_ADJUSTMENT_POINTS, max(MIN_ADJUSTMENT_POINTS, points)))
