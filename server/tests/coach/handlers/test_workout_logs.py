import pytest

from loadstar.coach.handlers.workout_logs import CORRECTION_TEXT, LATE_LOG_TEXT
from loadstar.coach.interpretation.types import Intent
from tests.training.helpers import list_weights


def test_reported_set_points_to_today_and_raises_no_card(chat):
    reply = chat.request(Intent.LOG_SETS, "back_squat", weight=60, rep_count=5)

    assert "Start your session on Today" in reply["body"]
    assert reply["proposal"] is None


def test_set_reported_during_a_session_points_to_that_session(chat, first_session):
    chat.phone.sync(chat.phone.create_start(first_session))

    reply = chat.request(Intent.LOG_SETS, "back_squat", weight=60, rep_count=5)

    assert f"Open {first_session['name']}" in reply["body"]


def test_reported_set_can_become_the_target(chat):
    reply = chat.request(Intent.LOG_SETS, "back_squat", weight=60, rep_count=5)

    card = chat.tap(reply, "Make it my target")["proposal"]

    assert list_weights(card["comparison"]["changes"][0]["after"])[0] == 60


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I trained yesterday but forgot to log it", LATE_LOG_TEXT),
        ("I logged the wrong weight", CORRECTION_TEXT),
    ],
)
def test_earlier_session_gets_the_way_to_record_it(chat, text, expected):
    assert chat.request(Intent.LOG_SETS, text=text)["body"] == expected
