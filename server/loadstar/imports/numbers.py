"""Parses numbers and durations."""

import datetime as dt
import re

from loadstar.imports.errors import RowError, quote_value

_DECIMAL = re.compile(r"[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:[eE][+-]?\d{1,3})?")
_GROUPED_THOUSANDS = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
# "55s", "1h 12m", "2h 23min", "1 Std. 5 Min." and "1小时13分钟".
_DURATION_PART = re.compile(r"(\d{1,6})\s*(h|std|小时|m|分|s|秒)", re.IGNORECASE)
_SECONDS_BY_UNIT = {"h": 3600, "std": 3600, "小时": 3600, "m": 60, "分": 60, "s": 1, "秒": 1}
_PLAIN_SECONDS = re.compile(r"(\d{1,9})(?:[.,]0+)?")


def parse_number(text: str, label: str, maximum: float) -> float:
    """A number from 0 to `maximum`, with a decimal point or comma. An empty `text` is 0."""
    if not text:
        return 0
    if not _DECIMAL.fullmatch(text):
        raise RowError(f"{label} {quote_value(text)} isn’t a number.")
    if _GROUPED_THOUSANDS.fullmatch(text) and int(re.sub("[.,]", "", text)) <= maximum:
        raise RowError(f"{label} {quote_value(text)} could be a decimal or thousands.")
    number = float(text.replace(",", "."))
    if not 0 <= number <= maximum:
        raise RowError(f"{label} {quote_value(text)} is out of range (0 to {maximum:,.0f}).")
    return number


def parse_optional_number(text: str, maximum: float) -> float | None:
    """For a detail, such as RPE, whose absence or invalid value does not reject the set."""
    try:
        return parse_number(text, "Value", maximum) if text else None
    except RowError:
        return None


def parse_duration(text: str) -> dt.timedelta:
    """A workout's length. Zero if `text` is not a duration."""
    if match := _PLAIN_SECONDS.fullmatch(text):
        return dt.timedelta(seconds=int(match[1]))
    parts = _DURATION_PART.findall(text)
    return dt.timedelta(
        seconds=sum(int(count) * _SECONDS_BY_UNIT[unit.casefold()] for count, unit in parts)
    )
