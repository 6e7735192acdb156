"""Reduces dated values to one point per week."""

import datetime as dt
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass

from loadstar.training.engine.dates import get_week_start


@dataclass(frozen=True)
class WeeklyPoint:
    week_start: dt.date
    value: float


def build_weekly_series(
    values: Iterable[tuple[dt.date, float]], aggregate: Callable[[list[float]], float]
) -> list[WeeklyPoint]:
    """Oldest first. A week without a value has no point."""
    values_by_week = defaultdict(list)
    for date, value in values:
        values_by_week[get_week_start(date)].append(value)
    return [WeeklyPoint(week, aggregate(items)) for week, items in sorted(values_by_week.items())]
