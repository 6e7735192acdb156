"""Finds the days and periods that a message names."""

import calendar
import datetime as dt
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass

import dateparser

WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
MONTH_NAMES = (
    *("january", "february", "march", "april", "may", "june", "july"),
    *("august", "september", "october", "november", "december"),
)

_WEEKDAY = "|".join(WEEKDAY_NAMES)
_MONTH = "|".join(MONTH_NAMES)
_ORDINAL = r"\d{1,2}(?:st|nd|rd|th)"
_DAY = rf"(?:{_ORDINAL}|\d{{1,2}})"
_LENGTH = (
    r"(?:(?P<count>\d{1,3}|a couple(?: of)?|couple(?: of)?|a few|few|a|another(?! day)"
    r"|(?:next|coming)(?= fortnight)|(?<=for the )next) )(?:more )?"
    r"(?P<unit>day|night|week|fortnight|month|year)s?"
)
_DAYS_BY_UNIT = {"day": 1, "night": 1, "week": 7, "fortnight": 14, "month": 30, "year": 365}
_OFFSETS_BY_PHRASE = {
    "day after tomorrow": 2,
    "day before yesterday": -2,
    "tomorrow": 1,
    "tomorrows": 1,
    "yesterday": -1,
    "yesterdays": -1,
    "last night": -1,
    "today": 0,
    "todays": 0,
    "tonight": 0,
    "tonights": 0,
    "this morning": 0,
    "this afternoon": 0,
    "this evening": 0,
}
# "sat" and "sun" are weekdays only after one of these.
_WORDS_BEFORE_WEEKDAY = frozenset(
    {"on", "to", "until", "for", "this", "next", "do", "and", "or", "is", "of", "it", "skip"}
    | {"train", "about", ",", *WEEKDAY_NAMES}
)


@dataclass(frozen=True)
class DateSpan:
    # Word indices. `end` is exclusive.
    start: int
    end: int
    first_date: dt.date
    last_date: dt.date
    # A length such as "for 10 days", which is measured from today.
    is_length: bool


@dataclass(frozen=True)
class _Reference:
    today: dt.date
    is_past: bool


_Period = tuple[dt.date, dt.date]


def find_date_spans(words: Sequence[str], today: dt.date, *, is_past: bool) -> list[DateSpan]:
    """Return the spans in order. `is_past` resolves "monday" or "the 5th" backwards."""
    text = " ".join(_expand_weekdays(words))
    spans: list[DateSpan] = []
    for pattern, resolve_match in _RULES:
        for match in re.finditer(rf"(?<!\S)(?:{pattern})(?!\S)", text):
            start = text.count(" ", 0, match.start())
            end = start + len(match.group().split())
            if any(span.start < end and start < span.end for span in spans):
                continue
            period = resolve_match(match, _Reference(today, is_past))
            if period is not None:
                spans.append(DateSpan(start, end, *period, resolve_match is _resolve_length))
    return sorted(spans, key=lambda span: span.start)


def find_weekdays(words: Sequence[str]) -> dict[int, int]:
    """Return the word index of each named weekday, by weekday number (Monday is 0)."""
    indices: dict[int, int] = {}
    for index, word in enumerate(_expand_weekdays(words)):
        name = word.removesuffix("s")
        if name in WEEKDAY_NAMES:
            indices.setdefault(WEEKDAY_NAMES.index(name), index)
        elif name == "weekend":
            indices |= {calendar.SATURDAY: index, calendar.SUNDAY: index}
    return {int(weekday): index for weekday, index in indices.items()}


def _expand_weekdays(words: Sequence[str]) -> list[str]:
    names = {"sat": "saturday", "sun": "sunday"}
    return [
        names.get(word, word) if index == 0 or words[index - 1] in _WORDS_BEFORE_WEEKDAY else word
        for index, word in enumerate(words)
    ]


def _resolve_calendar_date(match: re.Match[str], reference: _Reference) -> _Period | None:
    # Parsing from the adjacent day makes today's own date resolve to today, not to another year.
    base_date = reference.today + dt.timedelta(days=1 if reference.is_past else -1)
    parsed = dateparser.parse(
        match["date"],
        languages=["en"],
        settings={
            "RELATIVE_BASE": dt.datetime.combine(base_date, dt.time.min),
            "PREFER_DATES_FROM": "past" if reference.is_past else "future",
            "PARSERS": ["absolute-time"],
            "REQUIRE_PARTS": ["day", "month"],
        },
    )
    return None if parsed is None else (parsed.date(), parsed.date())


def _resolve_day_of_month(match: re.Match[str], reference: _Reference) -> _Period | None:
    step = -1 if reference.is_past else 1
    dates = (reference.today + dt.timedelta(days=step * offset) for offset in range(62))
    return next(((date, date) for date in dates if date.day == int(match["day"][:-2])), None)


def _resolve_named_day(match: re.Match[str], reference: _Reference) -> _Period:
    date = reference.today + dt.timedelta(days=_OFFSETS_BY_PHRASE[match.group()])
    return date, date


def _resolve_weekday(match: re.Match[str], reference: _Reference) -> _Period:
    today = reference.today
    offset = WEEKDAY_NAMES.index(match["weekday"]) - today.weekday()
    qualifiers = match.group().split()
    if "after" in qualifiers:
        offset += 14
    elif "next" in qualifiers or "from" in qualifiers:
        offset += 7
    elif "last" in qualifiers:
        offset = offset - 7 if "week" in qualifiers or offset >= 0 else offset
    else:
        offset = -(-offset % 7) if reference.is_past else offset % 7
    date = today + dt.timedelta(days=offset)
    return date, date


def _resolve_offset(match: re.Match[str], reference: _Reference) -> _Period:
    if not match.group().endswith("ago"):
        date = reference.today + _measure_length(match)
        return date, date
    date = reference.today - _measure_length(match)
    return _get_calendar_period(match["unit"], date, 0)


def _resolve_length(match: re.Match[str], reference: _Reference) -> _Period:
    if reference.is_past:
        return reference.today - _measure_length(match), reference.today
    return reference.today, reference.today + _measure_length(match)


def _resolve_calendar_period(match: re.Match[str], reference: _Reference) -> _Period:
    if match["qualifier"] == "past":
        length = dt.timedelta(days=_DAYS_BY_UNIT.get(match["unit"], 7))
        return reference.today - length, reference.today
    shift = {"last": -1, "next": 1}.get(match["qualifier"], 0)
    if match["unit"] == "weekend" and reference.is_past and reference.today.weekday() < 5:
        shift = -1
    first_date, last_date = _get_calendar_period(match["unit"], reference.today, shift)
    return (last_date if match["end"] else first_date), last_date


def _resolve_month(match: re.Match[str], reference: _Reference) -> _Period:
    month = MONTH_NAMES.index(match["month"]) + 1
    shift = month - reference.today.month
    if match["year"]:
        shift += 12 * (int(match["year"]) - reference.today.year)
    else:
        shift = -(-shift % 12) if reference.is_past else shift % 12
    first_date, last_date = _get_calendar_period("month", reference.today, shift)
    return (last_date if match["end"] else first_date), last_date


def _measure_length(match: re.Match[str]) -> dt.timedelta:
    text = match["count"]
    count = int(text) if text.isdigit() else 2 if "couple" in text else 3 if "few" in text else 1
    return dt.timedelta(days=count * _DAYS_BY_UNIT[match["unit"]])


def _get_calendar_period(unit: str, date: dt.date, shift: int) -> _Period:
    """Return the `unit` that contains `date`, moved by `shift` units."""
    if unit == "year":
        return dt.date(date.year + shift, 1, 1), dt.date(date.year + shift, 12, 31)
    if unit == "month":
        year, month_index = divmod(date.year * 12 + date.month - 1 + shift, 12)
        _, day_count = calendar.monthrange(year, month_index + 1)
        return dt.date(year, month_index + 1, 1), dt.date(year, month_index + 1, day_count)
    if unit in {"week", "weekend"}:
        sunday = date + dt.timedelta(days=6 - date.weekday() + 7 * shift)
        return sunday - dt.timedelta(days=6 if unit == "week" else 1), sunday
    return date, date


# In order of precedence.
_RULES: tuple[tuple[str, Callable[[re.Match[str], _Reference], _Period | None]], ...] = (
    (
        rf"(?:(?:{_WEEKDAY}) (?:the )?)?(?P<date>20\d\d-\d\d-\d\d|\d+/\d+(?:/(?:20)?\d\d)?"
        rf"|{_DAY} (?:of )?(?:{_MONTH})|(?:{_MONTH}) (?:the )?{_DAY})",
        _resolve_calendar_date,
    ),
    (rf"(?:(?:{_WEEKDAY}) (?:the )?)?(?P<day>{_ORDINAL})", _resolve_day_of_month),
    ("|".join(_OFFSETS_BY_PHRASE), _resolve_named_day),
    (
        rf"(?:(?:next|last)(?: week(?: on)?)? |this |a week from )?(?P<weekday>{_WEEKDAY})s?"
        r"(?: (?:of )?(?:next|last) week| after next)?",
        _resolve_weekday,
    ),
    (rf"{_LENGTH} ago", _resolve_offset),
    (rf"(?<!last )in {_LENGTH}", _resolve_offset),
    (rf"{_LENGTH}(?! (?:a|per|each) week)", _resolve_length),
    (
        r"(?P<end>end of (?:the )?)?(?P<qualifier>this|next|last|past|the|all|of) "
        r"(?P<unit>weekend|week|month|year)",
        _resolve_calendar_period,
    ),
    (
        r"(?P<end>end of )?(?!may (?:i|be|have|need|not))"
        rf"(?P<month>{_MONTH})(?: (?P<year>20\d\d))?",
        _resolve_month,
    ),
)
