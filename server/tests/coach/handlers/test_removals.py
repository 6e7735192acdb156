import pytest

from loadstar.coach.interpretation.types import Intent, Scope
from tests.coach.helpers import list_changes
from tests.training.helpers import list_exercise_ids


def test_removal_for_today_stores_no_dislike(chat):
    chat.approve(chat.request(Intent.REMOVE_EXERCISE, "plank", scope=Scope.TODAY_ONLY))

    assert "plank" not in list_exercise_ids(chat.phone.get_next_session())
    assert chat.list_notes() == []


def test_listed_exercises_share_one_removal(chat):
    reply = chat.request(Intent.REMOVE_EXERCISE, "plank", "deadlift")

    assert {("plank", None), ("deadlift", None)} <= set(list_changes(reply))


def test_unplanned_exercise_offers_similar_planned_one(chat):
    reply = chat.request(Intent.REMOVE_EXERCISE, "front_squat")

    assert (reply["proposal"], reply["quick_replies"][0]) == (None, "Back squat")


@pytest.fixture
def split_chat(create_chat):
    """A five-day split with the barbell row added to Legs."""
    chat = create_chat(weekdays=[0, 1, 2, 3, 4], session_minutes=90)
    legs = next(item for item in chat.phone.list_sessions() if item["name"] == "Legs")
    addition = {"kind": "add_exercise", "exercise_id": "barbell_row", "set_count": 2}
    chat.phone.change_plan(addition, session=legs, scope="template")
    return chat


def request_removal_from_legs(chat, **slots):
    text = "barbell row off leg day"
    return chat.request(Intent.REMOVE_EXERCISE, "barbell_row", text=text, **slots)


def test_removal_from_a_named_session_keeps_the_others(split_chat):
    reply = request_removal_from_legs(split_chat)

    assert reply["proposal"]["comparison"]["changes"][0]["session_names"] == ["Legs"]


def test_removal_from_a_named_session_lasts(split_chat):
    split_chat.approve(request_removal_from_legs(split_chat))

    legs = [item for item in split_chat.phone.list_sessions() if item["name"] == "Legs"]
    assert len(legs) > 1
    assert not any("barbell_row" in list_exercise_ids(session) for session in legs)


def test_removal_from_a_named_session_stores_no_dislike(split_chat):
    split_chat.approve(request_removal_from_legs(split_chat))

    assert split_chat.list_notes() == []


def test_removal_from_a_named_session_can_apply_once(split_chat):
    reply = request_removal_from_legs(split_chat, scope=Scope.TODAY_ONLY)

    assert reply["proposal"]["scope"] == "session"


def test_dropped_family_can_be_ruled_out_whole(create_chat):
    chat = create_chat(equipment=["dumbbells"])

    chat.tap(chat.send("drop lunges"), "No lunges of any kind")

    assert chat.list_notes() == ["Would rather not do: lunges"]


def test_dropping_push_ups_does_not_drop_a_dumbbell_press(create_chat):
    chat = create_chat(equipment=["dumbbells"], experience="new", session_minutes=40)

    assert chat.send("drop the push ups")["proposal"] is None
