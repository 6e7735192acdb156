import datetime as dt

import pytest

from loadstar.coach.handlers.schedule import choose_weekdays
from loadstar.coach.interpretation.types import EquipmentChange, Intent, Scope
from loadstar.exercises.types import Equipment

TUESDAY = dt.date(2027, 1, 12)
RACK_LOST = {
    "equipment": (Equipment.RACK,),
    "missing_equipment": (Equipment.RACK,),
    "equipment_change": EquipmentChange.LOST,
}


def test_shortened_session_fits_requested_minutes(chat):
    chat.approve(chat.request(Intent.SHORTEN_SESSION, duration_minutes=25))

    assert chat.phone.get_next_session()["estimated_minutes"] <= 25


def test_session_that_already_fits_gives_no_card(chat):
    assert chat.request(Intent.SHORTEN_SESSION, duration_minutes=90)["proposal"] is None


def test_moved_session_takes_new_date(chat, first_session):
    chat.approve(chat.request(Intent.MOVE_SESSION, session_date=TUESDAY))

    assert chat.phone.get_session(first_session)["date"] == "2027-01-12"


def list_session_ids(chat):
    return [session["id"] for session in chat.phone.list_sessions()]


def test_swap_of_two_days_moves_no_other_session(chat):
    monday, wednesday, friday, *later = list_session_ids(chat)

    chat.approve(chat.send("swap today with Friday"))

    assert list_session_ids(chat) == [friday, wednesday, monday, *later]


def test_swapped_days_hold_after_the_first_is_performed(chat, clock):
    monday, wednesday, _, *later = list_session_ids(chat)
    chat.approve(chat.send("swap today with Friday"))

    chat.phone.sync(*chat.phone.create_workout(chat.phone.get_next_session()))
    clock.advance(days=1)

    assert list_session_ids(chat)[:3] == [wednesday, monday, later[0]]


def test_swap_of_two_named_sessions_exchanges_the_next_of_each(create_chat):
    chat = create_chat(weekdays=[0, 1, 3, 4])
    upper, lower, *later = list_session_ids(chat)

    chat.approve(chat.request(Intent.MOVE_SESSION, text="swap leg day and upper day"))

    assert list_session_ids(chat) == [lower, upper, *later]


def test_swap_with_a_rest_day_is_a_move(chat):
    reply = chat.request(Intent.MOVE_SESSION, text="swap today with Tuesday", session_date=TUESDAY)

    assert reply["proposal"]["title"] == "Move to Tue"


def test_move_to_a_training_day_offers_the_swap(chat):
    move = chat.request(Intent.MOVE_SESSION, session_date=dt.date(2027, 1, 15))

    assert chat.tap(move, "Swap the two days instead")["proposal"]["title"] == "Swap two days"


def test_move_to_past_date_offers_free_days(chat):
    reply = chat.request(Intent.MOVE_SESSION, session_date=dt.date(2027, 1, 10))

    assert (reply["proposal"], reply["quick_replies"][0]) == (None, "Tomorrow")


def test_skip_removes_next_session(chat):
    chat.approve(chat.request(Intent.SKIP_SESSION))

    assert chat.phone.get_next_session()["date"] == "2027-01-13"


def test_skip_on_rest_day_asks_about_following_session(chat):
    reply = chat.request(Intent.SKIP_SESSION, session_date=TUESDAY)

    assert reply["proposal"] is None
    assert "Wednesday 13 January" in reply["body"]


@pytest.mark.parametrize(
    ("scope", "expected"), [(None, "deload"), (Scope.TODAY_ONLY, "low_energy")]
)
def test_deload_covers_week_unless_limited_to_today(chat, scope, expected):
    chat.approve(chat.request(Intent.REQUEST_DELOAD, scope=scope))

    assert chat.phone.get_next_session()["adjustments"] == [expected]


@pytest.mark.parametrize(
    ("text", "weekdays", "expected"),
    [
        ("Tuesdays and Thursdays", (1, 3), [1, 3]),
        ("add Saturdays", (5,), [0, 2, 4, 5]),
        ("Saturdays instead of Fridays", (4, 5), [0, 2, 5]),
    ],
)
def test_named_weekdays_replace_or_edit_schedule(chat, text, weekdays, expected):
    chat.approve(chat.request(Intent.CHANGE_SCHEDULE, text=text, weekdays=weekdays))

    assert chat.phone.get("/profile")["weekdays"] == expected


@pytest.mark.parametrize(
    "slots", [{"days_per_week": 7}, {"days_per_week": 1}, {"duration_minutes": 5}]
)
def test_schedule_out_of_range_gives_no_card(chat, slots):
    assert chat.request(Intent.CHANGE_SCHEDULE, **slots)["proposal"] is None


def test_chosen_weekdays_are_spaced_and_keep_current_ones():
    assert choose_weekdays(3, allowed={0, 1, 2, 3, 5, 6}, current={0, 2, 4}) == {0, 2, 5}


def test_lost_equipment_leaves_profile(chat):
    chat.approve(chat.request(Intent.CHANGE_EQUIPMENT, **RACK_LOST))

    assert set(Equipment) - set(chat.phone.get("/profile")["equipment"]) == {"rack"}


def test_occupied_equipment_limits_one_session(chat):
    reply = chat.request(Intent.CHANGE_EQUIPMENT, text="the rack is taken", **RACK_LOST)

    assert reply["proposal"]["scope"] == "session"


def test_split_is_chosen_through_its_day_count(chat):
    question = chat.request(Intent.CHANGE_SCHEDULE, text="I want an upper lower split")

    chat.approve(chat.tap(question, "Upper and lower, 4 days"))

    assert chat.phone.get_next_session()["name"].startswith(("Upper", "Lower"))
