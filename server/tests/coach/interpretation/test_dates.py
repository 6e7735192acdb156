import datetime as dt

import pytest

from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Intent

WEDNESDAY = dt.date(2027, 1, 13)


def format_dates(*dates):
    return tuple(date and date.isoformat() for date in dates)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("what's on tonight", "2027-01-13"),
        ("what's on tmrw", "2027-01-14"),
        ("what's on the day after tomorrow", "2027-01-15"),
        ("what's on sat", "2027-01-16"),
        ("what's on monday", "2027-01-18"),
        ("what's on next friday", "2027-01-22"),
        ("what's on in 3 days", "2027-01-16"),
        ("what's on the 5th", "2027-02-05"),
        ("what's on the twenty fifth", "2027-01-25"),
        ("what's on feb 3", "2027-02-03"),
        ("what's on the 20th of January", "2027-01-20"),
        ("what's on january 13", "2027-01-13"),
        ("what's on 2027-03-01", "2027-03-01"),
    ],
)
def test_session_date_is_resolved_forwards(text, expected):
    assert extract_slots(Intent.ASK_PLAN, text, WEDNESDAY).session_date.isoformat() == expected


@pytest.mark.parametrize("text", ["what's on february 31", "what's on the 45th", "what's on 99/99"])
def test_impossible_date_is_ignored(text):
    assert extract_slots(Intent.ASK_PLAN, text, WEDNESDAY).session_date is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("what did I squat in November", ("2026-11-01", "2026-11-30")),
        ("what did I squat last week", ("2027-01-04", "2027-01-10")),
        ("what did I squat last month", ("2026-12-01", "2026-12-31")),
        ("what did I squat on friday", ("2027-01-08", "2027-01-08")),
        ("what did I squat on dec 3rd", ("2026-12-03", "2026-12-03")),
        ("sets in the last 2 weeks", ("2026-12-30", "2027-01-13")),
        ("bench now vs 3 months ago", ("2026-10-01", "2027-01-13")),
        ("sessions since december", ("2026-12-01", "2027-01-13")),
    ],
)
def test_history_range_is_resolved_backwards(text, expected):
    date_range = extract_slots(Intent.ASK_HISTORY, text, WEDNESDAY).date_range

    assert format_dates(date_range.start_date, date_range.end_date) == expected


@pytest.mark.parametrize(
    "text",
    [
        "move thursday to saturday",
        "saturday instead of thursday",
        "can't do thursday, how about saturday",
        "can I do thursday's session on saturday",
    ],
)
def test_move_distinguishes_source_from_target(text):
    slots = extract_slots(Intent.MOVE_SESSION, text, WEDNESDAY)

    assert format_dates(slots.source_date, slots.session_date) == ("2027-01-14", "2027-01-16")


def test_move_with_only_a_source_has_no_target():
    slots = extract_slots(Intent.MOVE_SESSION, "can we move friday's workout", WEDNESDAY)

    assert format_dates(slots.source_date, slots.session_date) == ("2027-01-15", None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("away until the 22nd", (None, "2027-01-22")),
        ("away for 10 days", (None, "2027-01-23")),
        ("away from monday to friday", ("2027-01-18", "2027-01-22")),
        ("leaving friday for two weeks", ("2027-01-15", "2027-01-29")),
        ("flying tomorrow, back on the 20th", ("2027-01-14", "2027-01-20")),
        ("away for the next fortnight", (None, "2027-01-27")),
        ("away until wednesday", (None, "2027-01-20")),
        ("away next week", ("2027-01-18", "2027-01-25")),
        ("busy till the end of the month", (None, "2027-01-31")),
        ("been ill for 3 days", (None, None)),
        ("sick since monday", (None, None)),
    ],
)
def test_life_mode_period_is_resolved(text, expected):
    slots = extract_slots(Intent.START_LIFE_MODE, text, WEDNESDAY)

    assert format_dates(slots.start_date, slots.end_date) == expected
