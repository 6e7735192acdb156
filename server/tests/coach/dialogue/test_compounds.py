import datetime as dt

import pytest

from loadstar.coach.interpretation.types import Direction, Intent
from loadstar.exercises.types import BodyRegion
from tests.coach.helpers import create_command, list_changes
from tests.training.helpers import list_weights

FEWER_SETS = create_command(Intent.CHANGE_PRESCRIPTION, "bench_press", text="2 sets", set_count=2)
LESS_WEIGHT = create_command(
    Intent.CHANGE_PRESCRIPTION, "bench_press", text="drop the weight", direction=Direction.DECREASE
)


@pytest.mark.parametrize("commands", [(FEWER_SETS, LESS_WEIGHT), (LESS_WEIGHT, FEWER_SETS)])
def test_two_changes_to_one_lift_share_a_card(chat, commands):
    expected_kg = chat.phone.get_next_weight("bench_press") - 2.5

    (reply,) = chat.send_interpreted(*commands)

    assert list_weights(reply["proposal"]["comparison"]["changes"][0]["after"]) == [expected_kg] * 2


def test_amendment_keeps_the_other_change_to_the_lift(chat):
    expected_kg = chat.phone.get_next_weight("bench_press") - 2.5
    chat.send_interpreted(FEWER_SETS, LESS_WEIGHT)

    reply = chat.send("make it 1 set")

    assert list_weights(reply["proposal"]["comparison"]["changes"][0]["after"]) == [expected_kg]


def test_change_applies_to_every_listed_lift(chat):
    command = create_command(
        Intent.CHANGE_PRESCRIPTION,
        "bench_press",
        "barbell_row",
        text="2 sets of bench press and barbell row",
        set_count=2,
    )

    replies = chat.send_interpreted(command)

    changed_ids = {before for reply in replies for before, _ in list_changes(reply)}
    assert {"bench_press", "barbell_row"} <= changed_ids


def test_lift_named_for_its_position_is_not_added(chat):
    command = create_command(
        Intent.ADD_EXERCISE, "pull_up", "bench_press", text="add pull up after bench press"
    )

    assert len(chat.send_interpreted(command)) == 1


def test_every_listed_day_is_skipped(chat):
    command = create_command(
        Intent.SKIP_SESSION, text="skip wednesday and friday", session_date=dt.date(2027, 1, 13)
    )

    for reply in chat.send_interpreted(command):
        chat.approve(reply)

    dates = [session["date"] for session in chat.phone.list_sessions()]
    assert dates[:2] == ["2027-01-11", "2027-01-18"]


def test_denial_of_pain_belongs_to_the_symptom_before_it(chat):
    chat.send_interpreted(
        create_command(Intent.REPORT_INJURY, text="it clicks", body_region=BodyRegion.SHOULDER),
        create_command(Intent.REPORT_RECOVERY, text="no pain"),
    )

    assert chat.list_notes() == []
