"""Judges the trend of the main lifts."""

import datetime as dt
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum

RECENT_PERIOD = dt.timedelta(days=14)
# The recent period, and the earlier one that it is compared with.
WINDOW = dt.timedelta(weeks=10)
# Higher than a record's, since a light dumbbell lift progresses by reps up to this many.
MAX_REPS = 20
MIN_LIFT_COUNT = 2
FALLING_FRACTION = 0.95
RISING_FRACTION = 1.01


class StrengthTrend(StrEnum):
    RISING = "rising"
    STALLING = "stalling"
    FALLING = "falling"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class LiftResult:
    """One lift's best working set in one session."""

    date: dt.date
    e1rm_kg: float
    # Whether any working set of the session fell short of its target.
    is_below_target: bool


def assess_strength(lifts: Iterable[Sequence[LiftResult]], today: dt.date) -> StrengthTrend:
    """`lifts` holds each main lift's results, without the sessions that were scaled on purpose."""
    ratios = [ratio for results in lifts if (ratio := _compare_bests(results, today)) is not None]
    if len(ratios) < MIN_LIFT_COUNT:
        return StrengthTrend.UNKNOWN
    if sum(ratio <= FALLING_FRACTION for ratio in ratios) >= MIN_LIFT_COUNT:
        return StrengthTrend.FALLING
    rising_count = sum(ratio >= RISING_FRACTION for ratio in ratios)
    return StrengthTrend.RISING if rising_count * 2 > len(ratios) else StrengthTrend.STALLING


def _compare_bests(results: Sequence[LiftResult], today: dt.date) -> float | None:
    """The recent best e1RM over the earlier best, or None if either period has no result."""
    recent = [item for item in results if item.date > today - RECENT_PERIOD]
    earlier = [item for item in results if item.date <= today - RECENT_PERIOD]
    if not recent or not earlier:
        return None
    ratio = round(max(item.e1rm_kg for item in recent) / max(item.e1rm_kg for item in earlier), 6)
    # Meeting every target at a lower weight is a planned reduction, not a loss of strength.
    return ratio if any(item.is_below_target for item in recent) else max(ratio, 1)
