import datetime as dt

import pytest

from loadstar.coach.interpretation.types import Intent
from loadstar.training.engine.adjustments import LifeModeKind

NEXT_MONDAY = dt.date(2027, 1, 18)


@pytest.fixture
def busy_chat(chat):
    """A chat whose user is in busy mode until `NEXT_MONDAY`."""
    chat.approve(chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY, end_date=NEXT_MONDAY))
    return chat


def get_life_mode(chat):
    return chat.phone.get("/plan")["life_mode"]


def test_missing_end_date_is_taken_from_answer(chat):
    chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY)

    chat.approve(chat.send("until friday"))

    assert get_life_mode(chat)["end_date"] == "2027-01-15"


@pytest.mark.parametrize("end_date", [dt.date(2027, 1, 2), dt.date(2028, 1, 2)])
def test_past_end_date_is_reported(chat, end_date):
    reply = chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY, end_date=end_date)

    assert "2 January has already passed" in reply["body"]


def test_travel_uses_equipment_from_answer(chat):
    chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.TRAVEL, end_date=NEXT_MONDAY)

    chat.approve(chat.send("a kettlebell and some bands"))

    assert sorted(get_life_mode(chat)["equipment"]) == ["bands", "kettlebell"]


def test_illness_offers_full_rest_first(chat):
    reply = chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS)

    assert reply["quick_replies"][0] == "Full rest"


@pytest.mark.parametrize(("answer", "expected"), [("yes", True), ("rest", True), ("no", False)])
def test_answer_decides_full_rest(chat, answer, expected):
    chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, end_date=NEXT_MONDAY)

    chat.approve(chat.send(answer))

    assert get_life_mode(chat)["is_full_rest"] == expected


def test_extension_counts_from_current_end_date(busy_chat):
    in_three_days = dt.date(2027, 1, 14)

    reply = busy_chat.request(Intent.START_LIFE_MODE, text="3 more days", end_date=in_three_days)
    busy_chat.approve(reply)

    assert get_life_mode(busy_chat)["end_date"] == "2027-01-21"


def test_repeating_running_mode_gives_no_card(busy_chat):
    assert busy_chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY)["proposal"] is None


def test_approved_end_restores_usual_plan(busy_chat):
    busy_chat.approve(busy_chat.request(Intent.END_LIFE_MODE))

    assert get_life_mode(busy_chat) is None


def test_end_with_later_date_moves_end_date(busy_chat):
    busy_chat.approve(busy_chat.request(Intent.END_LIFE_MODE, text="I'm back on Thursday"))

    assert get_life_mode(busy_chat)["end_date"] == "2027-01-14"


def test_end_without_life_mode_gives_no_card(chat):
    assert chat.request(Intent.END_LIFE_MODE)["proposal"] is None


def test_set_change_waits_until_usual_plan_is_back(busy_chat):
    reply = busy_chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", set_count=5)

    assert reply["proposal"] is None
    assert "scaled down" in reply["body"]


def test_this_week_on_a_sunday_is_the_coming_week(chat, clock):
    clock.advance(days=6)

    chat.approve(chat.send("super busy this week"))

    assert get_life_mode(chat)["end_date"] == "2027-01-25"


def test_later_period_does_not_end_the_running_one(busy_chat):
    dates = {"start_date": dt.date(2027, 2, 1), "end_date": dt.date(2027, 2, 8)}

    reply = busy_chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY, **dates)

    assert reply["proposal"] is None
    assert "ends on Monday 18 January" in reply["body"]


def test_card_says_which_period_it_replaces(busy_chat):
    busy_chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, end_date=NEXT_MONDAY)

    assert "replaces your busy plan" in busy_chat.send("yes")["body"]


def test_equipment_after_a_travel_card_amends_the_trip(chat):
    chat.send("in Lisbon till Saturday, only dumbbells")

    chat.approve(chat.send("no equipment"))

    assert get_life_mode(chat)["equipment"] == []


def test_illness_on_a_trip_keeps_its_equipment(chat):
    chat.approve(chat.send("in Lisbon till Saturday, only dumbbells"))
    chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, end_date=NEXT_MONDAY)

    chat.approve(chat.send("Keep training lightly"))

    assert get_life_mode(chat)["equipment"] == ["dumbbells"]
