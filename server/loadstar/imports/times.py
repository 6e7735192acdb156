"""Parses wall-clock times. The order of day and month is decided once for the whole file."""

import datetime as dt
import re
from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from functools import lru_cache

import dateparser

from loadstar.imports.errors import FileError, quote_value
from loadstar.imports.text import clean_text

MONTH_LANGUAGES = ["en", "fr", "es", "pt", "de", "it", "tr", "nl", "pl", "ru"]
# Bounds the slow look-ups in a file whose date column holds other text.
MAX_MONTH_WORD_COUNT = 50
MAX_TEXT_LENGTH = 60

_TIME = re.compile(
    r"T?(?P<hour>\d{1,2}):(?P<minute>\d\d)(?::(?P<second>\d\d)(?:[.,]\d+)?)?"
    r"(?:\s*(?P<half>[ap])\.?\s?m\b\.?)?(?:Z|[+-]\d\d:?\d\d)?",
    re.IGNORECASE,
)
_WORD = re.compile(r"[^\W\d_]{3,}")


@dataclass(frozen=True)
class _Parts:
    numbers: list[str]
    words: list[str]
    # None if it is not a valid time of day.
    time: dt.time | None
    has_dots: bool


def parse_times(texts: Collection[str], today: dt.date) -> dict[str, dt.datetime]:
    """Map each readable text to its naive time. Raises FileError if the order is uncertain."""
    parts_by_text = {
        text: _split_text(clean_text(text)) for text in texts if len(text) <= MAX_TEXT_LENGTH
    }
    word_counts = Counter(word for parts in parts_by_text.values() for word in parts.words)
    months = {word: _find_month(word) for word, _ in word_counts.most_common(MAX_MONTH_WORD_COUNT)}

    dates: dict[str, dt.date | None] = {}
    readings_by_text = {}
    for text, parts in parts_by_text.items():
        month = next(filter(None, map(months.get, parts.words)), None)
        if month and len(parts.numbers) == 2:
            day, year = sorted(parts.numbers, key=len)
            dates[text] = _create_date(year, str(month), day)
        elif len(parts.numbers) == 3 and len(parts.numbers[0]) == 4:
            dates[text] = _create_date(*parts.numbers)
        elif len(parts.numbers) == 3 and (readings := _list_readings(parts, today)):
            readings_by_text[text] = readings
    dates |= _select_readings(readings_by_text)
    return {
        text: dt.datetime.combine(date, time)
        for text, date in dates.items()
        if date and (time := parts_by_text[text].time)
    }


def _split_text(text: str) -> _Parts:
    match = _TIME.search(text)
    date_text = _TIME.sub(" ", text, count=1)
    return _Parts(
        numbers=re.findall(r"\d+", date_text),
        words=_WORD.findall(date_text),
        time=_create_time(match) if match else dt.time(),
        has_dots="." in date_text,
    )


def _create_time(match: re.Match[str]) -> dt.time | None:
    hour = int(match["hour"])
    if match["half"]:
        hour = hour % 12 + (12 if match["half"].lower() == "p" else 0)
    try:
        return dt.time(hour, int(match["minute"]), int(match["second"] or 0))
    except ValueError:
        return None


@lru_cache(maxsize=500)
def _find_month(word: str) -> int | None:
    settings = {"STRICT_PARSING": True, "PARSERS": ["absolute-time"]}
    time = dateparser.parse(f"15 {word} 2020", languages=MONTH_LANGUAGES, settings=settings)
    return time.month if time else None


def _create_date(year: str, month: str, day: str) -> dt.date | None:
    try:
        return dt.date(int(year) + (2000 if len(year) == 2 else 0), int(month), int(day))
    except (ValueError, OverflowError):
        return None


def _list_readings(parts: _Parts, today: dt.date) -> dict[str, dt.date]:
    """The valid dates that three numbers can mean, keyed by their order."""
    first, second, third = parts.numbers
    readings = {"day first": _create_date(third, second, first)}
    # No locale writes the month first with dots.
    if not parts.has_dots:
        readings["month first"] = _create_date(third, first, second)
    year_first = _create_date(first, second, third) if len(first) == 2 else None
    if year_first and year_first.year <= today.year and not parts.has_dots:
        readings["year first"] = year_first
    return {order: date for order, date in readings.items() if date}


def _select_readings(readings_by_text: dict[str, dict[str, dt.date]]) -> dict[str, dt.date]:
    """Select the one order that fits every text."""
    orders = {"day first", "month first", "year first"}
    for text, readings in readings_by_text.items():
        orders &= readings.keys()
        if not orders:
            raise _create_order_error(text, "has its day and month in another order than the rest")
    dates = {}
    for text, readings in readings_by_text.items():
        dates[text], *alternatives = {readings[order] for order in orders}
        if alternatives:
            raise _create_order_error(text, "doesn’t show which number is the day or the month")
    return dates


def _create_order_error(text: str, problem: str) -> FileError:
    return FileError(
        f"The date {quote_value(text)} {problem}. "
        "Choose the original export, or save the dates as YYYY-MM-DD."
    )
