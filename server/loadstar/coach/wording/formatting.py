"""Formats dates, counts and lists for a sentence."""

import calendar
import datetime as dt
from collections.abc import Iterable

from loadstar.exercises.types import BodyRegion, Equipment
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.formatting import format_list

PLAN_NAMES = {
    LifeModeKind.TRAVEL: "travel plan",
    LifeModeKind.ILLNESS: "recovery plan",
    LifeModeKind.BUSY: "busy plan",
}
_RELATIVE_DAYS = {-1: "yesterday", 0: "today", 1: "tomorrow"}
_EQUIPMENT_NAMES = {
    Equipment.BARBELL: "a barbell",
    Equipment.BENCH: "a bench",
    Equipment.RACK: "a rack",
    Equipment.DUMBBELLS: "dumbbells",
    Equipment.CABLE: "cables",
    Equipment.MACHINE: "machines",
    Equipment.PULLUP_BAR: "a pull-up bar",
    Equipment.BANDS: "bands",
    Equipment.KETTLEBELL: "a kettlebell",
}


def format_date(date: dt.date, today: dt.date) -> str:
    """For example "Friday 15 January", with the year when it is over six months from `today`."""
    year = f" {date.year}" if abs((date - today).days) > 182 else ""
    return f"{date:%A} {date.day} {date:%B}{year}"


def format_day(date: dt.date, today: dt.date) -> str:
    """An adverbial: "today", "tomorrow", "yesterday" or "on Friday 15 January"."""
    return _RELATIVE_DAYS.get((date - today).days) or f"on {format_date(date, today)}"


def format_bare_day(date: dt.date, today: dt.date) -> str:
    """`format_day` for use after a preposition: "tomorrow" or "Friday 15 January"."""
    return format_day(date, today).removeprefix("on ")


def format_count(count: float, noun: str) -> str:
    """For example "1 set" or "3 sets"."""
    return f"{count:g} {noun}" if count == 1 else f"{count:g} {noun}s"


def format_weekdays(weekdays: Iterable[int]) -> str:
    return format_list(calendar.day_name[weekday] for weekday in sorted(weekdays))


def format_equipment(equipment: Iterable[Equipment]) -> str:
    codes = set(equipment)
    names = [name for code, name in _EQUIPMENT_NAMES.items() if code in codes]
    return format_list(names) if names else "bodyweight only"


def format_body_region(region: BodyRegion) -> str:
    return region.replace("_", " ")
