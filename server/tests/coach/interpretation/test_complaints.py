import datetime as dt

import pytest

from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Intent

TODAY = dt.date(2027, 1, 13)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I couldn't get near the target reps on bench", "decrease"),
        ("I can barely finish the rows", "decrease"),
        ("let's not go so heavy on the RDLs", "decrease"),
        ("the curls are not hard enough", "increase"),
        ("I can't reach failure on curls, they're too light", "increase"),
    ],
)
def test_load_complaint_sets_direction(text, expected):
    assert extract_slots(Intent.CHANGE_PRESCRIPTION, text, TODAY).direction == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("my core is an afterthought", "increase"), ("pull the quad volume back", "decrease")],
)
def test_volume_complaint_sets_direction(text, expected):
    assert extract_slots(Intent.CHANGE_VOLUME, text, TODAY).direction == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("three days isn't enough for me", None),
        ("I can't do four days any more", None),
        ("I never make the fourth workout", None),
        ("I can't do more than 3 days", 3),
        ("drop one day from my routine", None),
        ("this routine has one day too many", None),
        ("make it 3, five days a week is too much", 3),
        ("more than 4 days is too much", 4),
    ],
)
def test_rejected_day_count_is_not_the_new_frequency(text, expected):
    assert extract_slots(Intent.CHANGE_SCHEDULE, text, TODAY).days_per_week == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("90 minutes is too long", None),
        ("I can't do 60 minutes any more", None),
        ("they take 80 minutes and I only have 60", 60),
        ("give me 45 minutes, 60 minutes is too long", 45),
    ],
)
def test_rejected_duration_is_not_the_new_duration(text, expected):
    assert extract_slots(Intent.CHANGE_SCHEDULE, text, TODAY).duration_minutes == expected


def test_refused_day_count_asks_for_fewer():
    slots = extract_slots(Intent.CHANGE_SCHEDULE, "I can't do four days any more", TODAY)

    assert slots.direction == "decrease"


@pytest.mark.parametrize(
    "text",
    [
        "15 reps on squats is too many",
        "I did 100 for 10 on bench, go up",
        "I had five in the tank on the press",
        "I keep failing the last set of bench",
        "leg curls are too easy at 25",
    ],
)
def test_described_set_is_not_the_new_prescription(text):
    slots = extract_slots(Intent.CHANGE_PRESCRIPTION, text, TODAY)

    assert (slots.set_count, slots.rep_count, slots.weight) == (None, None, None)
