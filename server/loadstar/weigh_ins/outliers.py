"""Finds the weigh-ins that are probably mistyped, or someone else's."""

import datetime as dt
from collections.abc import Mapping

COMPARED_PERIOD = dt.timedelta(days=14)
MAX_DEVIATION_FRACTION = 0.05
# With one other weight, either of the two could be the wrong one.
MIN_NEIGHBOR_COUNT = 2


def remove_outliers(kg_by_date: Mapping[dt.date, float]) -> dict[dt.date, float]:
    """An outlier is far from every other weight within COMPARED_PERIOD of it."""
    return {date: kg for date, kg in kg_by_date.items() if not _is_outlier(kg_by_date, date)}


def _is_outlier(kg_by_date: Mapping[dt.date, float], date: dt.date) -> bool:
    deviations = [
        abs(kg_by_date[date] / other_kg - 1)
        for other_date, other_kg in kg_by_date.items()
        if other_date != date and abs(other_date - date) <= COMPARED_PERIOD
    ]
    return len(deviations) >= MIN_NEIGHBOR_COUNT and min(deviations) > MAX_DEVIATION_FRACTION
