"""The user trains on Monday, Wednesday and Friday unless a test says otherwise."""

import pytest

from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Command, Intent


def change_weekdays(chat, clock, text):
    """Approve the schedule change in `text`, with its extracted slots, and return the weekdays."""
    slots = extract_slots(Intent.CHANGE_SCHEDULE, text, clock.now().date())
    (reply,) = chat.send_interpreted(Command(Intent.CHANGE_SCHEDULE, slots, text, confidence=1))
    chat.approve(reply)
    return chat.phone.get("/profile")["weekdays"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("train Saturdays instead of Fridays", [0, 2, 5]),
        ("change my Friday workouts to Saturday", [0, 2, 5]),
        ("change my last day from Friday to Saturday", [0, 2, 5]),
        ("can I train on Tuesdays and Saturdays too", [0, 1, 2, 4, 5]),
    ],
)
def test_edit_keeps_the_other_weekdays(chat, clock, text, expected):
    assert change_weekdays(chat, clock, text) == expected


def test_removal_keeps_the_other_weekdays(create_chat, clock):
    chat = create_chat(weekdays=[0, 1, 3, 4])

    assert change_weekdays(chat, clock, "no more Tuesdays and Fridays") == [0, 3]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("swap my days to Monday and Thursday", [0, 3]),
        ("Monday and Thursday instead of what I have", [0, 3]),
        ("drop to Monday and Friday", [0, 4]),
        ("cut back to Monday and Friday", [0, 4]),
        ("Tuesday and Saturday, this is too much", [1, 5]),
    ],
)
def test_list_replaces_the_weekdays(chat, clock, text, expected):
    assert change_weekdays(chat, clock, text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("change my training days to Monday to Thursday", [0, 1, 2, 3]),
        ("mon-fri works for me", [0, 1, 2, 3, 4]),
        ("3 days, Saturday through Monday", [0, 5, 6]),
        ("change Mondays to Thursdays from now on", [2, 3, 4]),
    ],
)
def test_range_includes_the_days_between_unless_it_is_an_exchange(chat, clock, text, expected):
    assert change_weekdays(chat, clock, text) == expected


def test_day_named_after_a_constraint_replaces_the_blocked_one(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="never on Fridays")

    chat.approve(chat.send("Sunday would be better"))

    assert chat.phone.get("/profile")["weekdays"] == [0, 2, 6]


def test_move_after_a_constraint_stays_a_move(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="never on Fridays")

    assert chat.send("move today to Tuesday")["proposal"]["scope"] == "session"
