"""Which dates are training dates."""

import datetime as dt
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from loadstar.training.engine.overrides import (
    DateChange,
    Override,
    get_life_mode_on,
    list_unfinished_life_modes,
    select_overrides,
)

HORIZON_DAYS = 21
WEEKS_PER_BLOCK = 4
MAX_FULL_BODY_DAY_COUNT = 3
ONE_DAY = dt.timedelta(days=1)
ONE_WEEK = dt.timedelta(weeks=1)


@dataclass(frozen=True)
class BlockPosition:
    block_number: int
    week_in_block: int


def get_week_start(date: dt.date) -> dt.date:
    return date - dt.timedelta(days=date.weekday())


def get_block_position(program_start: dt.date, date: dt.date) -> BlockPosition:
    week_index = max(0, (date - get_week_start(program_start)).days // 7)
    block_index, week_index_in_block = divmod(week_index, WEEKS_PER_BLOCK)
    return BlockPosition(block_index + 1, week_index_in_block + 1)


def is_training_date(
    date: dt.date, weekdays: Collection[int], overrides: Sequence[Override]
) -> bool:
    life_mode = get_life_mode_on(overrides, date)
    if life_mode and life_mode.is_full_rest:
        return False
    for change in reversed(select_overrides(overrides, DateChange)):
        if date in (change.new_date, change.freed_date):
            return date == change.new_date
    return date.weekday() in weekdays


def list_training_dates(
    weekdays: Collection[int],
    today: dt.date,
    started_dates: Collection[dt.date],
    overrides: Sequence[Override] = (),
) -> list[dt.date]:
    """The dates from `today` to the horizon that still need a session."""
    week_start = get_week_start(today)
    day_count = (_get_horizon(today, overrides) - week_start).days + 1
    calendar = (week_start + offset * ONE_DAY for offset in range(day_count))
    planned_dates = [date for date in calendar if is_training_date(date, weekdays, overrides)]

    unavailable_dates = set(started_dates)
    if len(weekdays) <= MAX_FULL_BODY_DAY_COUNT:
        # A full-body session on a rest day replaces the next day's, to keep a day of recovery.
        unavailable_dates |= {
            date + ONE_DAY
            for date in started_dates
            if not is_training_date(date, weekdays, overrides)
        }
    dates = [date for date in planned_dates if date >= today and date not in unavailable_dates]

    def count_this_week(candidates: Collection[dt.date]) -> int:
        return sum(get_week_start(date) == week_start for date in candidates)

    # Sessions started ahead of schedule replace the week's earliest remaining dates.
    remaining_count = max(0, count_this_week(planned_dates) - count_this_week(started_dates))
    return dates[max(0, count_this_week(dates) - remaining_count) :]


def _get_horizon(today: dt.date, overrides: Sequence[Override]) -> dt.date:
    """The horizon reaches past a life mode, so that an offline phone holds the usual plan too."""
    horizon = today + HORIZON_DAYS * ONE_DAY
    for life_mode in list_unfinished_life_modes(overrides, today):
        if life_mode.start_date <= horizon:
            horizon = max(horizon, life_mode.end_date + ONE_WEEK)
    return horizon
