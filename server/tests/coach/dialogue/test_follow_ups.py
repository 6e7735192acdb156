import pytest

from loadstar.coach.interpretation.types import Direction, Intent
from tests.coach.helpers import list_changes


@pytest.fixture
def asked_chat(chat):
    """The coach has asked which exercise to make heavier."""
    chat.request(Intent.CHANGE_PRESCRIPTION, direction=Direction.INCREASE)
    return chat


def test_joint_complaint_does_not_choose_the_exercise_to_make_heavier(asked_chat):
    (reply,) = asked_chat.send_interpreted(body="my knee feels a bit funny on the back squat")

    assert reply["proposal"] is None


def test_body_region_in_an_exercise_name_is_no_complaint(asked_chat):
    (reply,) = asked_chat.send_interpreted(body="back squat seems best")

    assert list_changes(reply) == [("back_squat", "back_squat")]


def test_weekdays_after_a_day_count_are_the_whole_schedule(chat):
    chat.request(Intent.CHANGE_SCHEDULE, days_per_week=2, text="drop Monday, 3 days is too much")

    chat.approve(chat.send("monday and wednesday"))

    assert chat.phone.get("/profile")["weekdays"] == [0, 2]


def test_move_after_a_skip_moves_the_skipped_session(chat):
    friday_session = chat.phone.list_sessions()[2]
    chat.send("skip Friday")

    chat.approve(chat.send("can I do it on Saturday instead"))

    assert chat.phone.get_session(friday_session)["date"] == "2027-01-16"


def test_move_after_a_skip_withdraws_the_skip(chat):
    skip = chat.send("skip Friday")

    chat.send("can I move it to Saturday")

    assert chat.get_status(skip) == "declined"


def test_lighter_week_does_not_amend_a_prescription(chat):
    chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", direction=Direction.DECREASE)

    assert chat.send("a lighter week")["proposal"]["title"] == "A lighter week"
