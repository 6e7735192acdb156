import datetime as dt

import pytest

from loadstar.coach.interpretation.types import Direction, EquipmentChange, Intent, Scope
from loadstar.exercises.types import Muscle
from loadstar.training.engine.adjustments import LifeModeKind
from tests.training.helpers import list_sets

NEXT_MONDAY = dt.date(2027, 1, 18)
FEBRUARY = {"start_date": dt.date(2027, 2, 1), "end_date": dt.date(2027, 2, 8)}


@pytest.fixture
def busy_chat(chat):
    """A chat whose user is in busy mode until `NEXT_MONDAY`."""
    chat.approve(chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY, end_date=NEXT_MONDAY))
    return chat


def test_missing_end_date_is_taken_from_answer(chat):
    chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY)

    chat.approve(chat.send("until friday"))

    assert chat.get_life_mode()["end_date"] == "2027-01-15"


@pytest.mark.parametrize("end_date", [dt.date(2027, 1, 2), dt.date(2028, 1, 2)])
def test_past_end_date_is_reported(chat, end_date):
    reply = chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY, end_date=end_date)

    assert "2 January has already passed" in reply["body"]


def test_travel_uses_equipment_from_answer(chat):
    chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.TRAVEL, end_date=NEXT_MONDAY)

    chat.approve(chat.send("a kettlebell and some bands"))

    assert sorted(chat.get_life_mode()["equipment"]) == ["bands", "kettlebell"]


def test_illness_offers_full_rest_first(chat):
    reply = chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS)

    assert reply["quick_replies"][0] == "Full rest"


@pytest.mark.parametrize(("answer", "expected"), [("yes", True), ("rest", True), ("no", False)])
def test_answer_decides_full_rest(chat, answer, expected):
    chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, end_date=NEXT_MONDAY)

    chat.approve(chat.send(answer))

    assert chat.get_life_mode()["is_full_rest"] == expected


def test_extension_counts_from_current_end_date(busy_chat):
    in_three_days = dt.date(2027, 1, 14)

    reply = busy_chat.request(Intent.START_LIFE_MODE, text="3 more days", end_date=in_three_days)
    busy_chat.approve(reply)

    assert busy_chat.get_life_mode()["end_date"] == "2027-01-21"


def test_repeating_running_mode_gives_no_card(busy_chat):
    assert busy_chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY)["proposal"] is None


def test_approved_end_restores_usual_plan(busy_chat):
    busy_chat.approve(busy_chat.request(Intent.END_LIFE_MODE))

    assert busy_chat.get_life_mode() is None


def test_end_with_later_date_moves_end_date(busy_chat):
    busy_chat.approve(busy_chat.request(Intent.END_LIFE_MODE, text="I'm back on Thursday"))

    assert busy_chat.get_life_mode()["end_date"] == "2027-01-14"


def test_end_without_life_mode_gives_no_card(chat):
    assert chat.request(Intent.END_LIFE_MODE)["proposal"] is None


def test_set_change_for_a_scaled_session_is_exact(busy_chat):
    reply = busy_chat.request(
        Intent.CHANGE_PRESCRIPTION, "back_squat", set_count=3, scope=Scope.TODAY_ONLY
    )

    busy_chat.approve(reply)

    assert len(list_sets(busy_chat.phone.get_next_exercise())) == 3


def test_lasting_set_change_starts_with_the_usual_plan(busy_chat):
    reply = busy_chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", set_count=2)

    assert len(list_sets(reply["proposal"]["comparison"]["changes"][0]["after"])) == 2
    assert "once your usual plan is back" in reply["body"]


def test_volume_change_starts_with_the_usual_plan(busy_chat):
    reply = busy_chat.request(
        Intent.CHANGE_VOLUME, muscle=Muscle.CHEST, direction=Direction.DECREASE
    )

    before, after = (reply["proposal"]["comparison"][side] for side in ("before", "after"))
    assert after["working_set_count"] - before["working_set_count"] == -2
    assert "once your usual plan is back" in reply["body"]


def test_this_week_on_a_sunday_is_the_coming_week(chat, clock):
    clock.advance(days=6)

    chat.approve(chat.send("super busy this week"))

    assert chat.get_life_mode()["end_date"] == "2027-01-25"


def test_later_period_does_not_end_the_running_one(busy_chat):
    busy_chat.approve(busy_chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY, **FEBRUARY))

    assert busy_chat.get_life_mode()["end_date"] == "2027-01-18"


def test_named_later_period_is_cancelled(busy_chat):
    trip = {"mode": LifeModeKind.TRAVEL, "equipment_change": EquipmentChange.ONLY, **FEBRUARY}
    busy_chat.approve(busy_chat.request(Intent.START_LIFE_MODE, **trip))

    reply = busy_chat.request(Intent.END_LIFE_MODE, text="my trip is cancelled")

    assert "cancels the travel plan that was to start on Monday 1 February" in reply["body"]


def test_postponed_period_leaves_its_old_dates(chat, clock):
    dates = {"start_date": NEXT_MONDAY, "end_date": dt.date(2027, 1, 22)}
    chat.approve(chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.BUSY, **dates))

    chat.approve(chat.request(Intent.START_LIFE_MODE, text="it got postponed", **FEBRUARY))

    assert chat.get_life_mode()["start_date"] == "2027-02-01"


def test_card_says_which_period_resumes(busy_chat):
    dates = {"end_date": dt.date(2027, 1, 14)}
    busy_chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, **dates)

    assert "Your busy plan takes over on Thursday 14 January" in busy_chat.send("yes")["body"]


def test_card_says_which_period_it_replaces(busy_chat):
    busy_chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, end_date=NEXT_MONDAY)

    assert "replaces your busy plan" in busy_chat.send("yes")["body"]


def test_equipment_after_a_travel_card_amends_the_trip(chat):
    chat.send("in Lisbon till Saturday, only dumbbells")

    chat.approve(chat.send("no equipment"))

    assert chat.get_life_mode()["equipment"] == []


def test_illness_on_a_trip_keeps_its_equipment(chat):
    chat.approve(chat.send("in Lisbon till Saturday, only dumbbells"))
    chat.request(Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, end_date=NEXT_MONDAY)

    chat.approve(chat.send("Keep training lightly"))

    assert chat.get_life_mode()["equipment"] == ["dumbbells"]


def test_ending_an_interruption_names_the_period_that_resumes(busy_chat):
    busy_chat.request(
        Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, end_date=dt.date(2027, 1, 14)
    )
    busy_chat.approve(busy_chat.send("yes"))

    assert "your busy plan carries on" in busy_chat.request(Intent.END_LIFE_MODE)["body"]


def test_card_that_ends_an_interruption_is_titled_after_the_period_that_resumes(busy_chat):
    busy_chat.request(
        Intent.START_LIFE_MODE, mode=LifeModeKind.ILLNESS, end_date=dt.date(2027, 1, 14)
    )
    busy_chat.approve(busy_chat.send("yes"))

    reply = busy_chat.request(Intent.END_LIFE_MODE)

    assert reply["proposal"]["title"] == "Back to your busy plan"


def test_trip_says_that_its_dumbbells_are_not_capped(chat):
    reply = chat.send("I'm away until next Monday, the hotel has dumbbells up to 20")

    assert "can’t cap the dumbbells" in reply["body"]
