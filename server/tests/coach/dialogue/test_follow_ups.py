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
