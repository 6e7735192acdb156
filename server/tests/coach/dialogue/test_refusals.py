import pytest

from loadstar.coach.dialogue.refusals import is_refusal
from loadstar.coach.interpretation.types import Intent
from tests.coach.helpers import create_command, list_changes


@pytest.mark.parametrize(
    ("intent", "text"),
    [
        (Intent.SKIP_SESSION, "dont skip friday, i can make it after all"),
        (Intent.REQUEST_DELOAD, "I don't think I need a deload"),
        (Intent.REMOVE_EXERCISE, "never take out my squats"),
        (Intent.CHANGE_VOLUME, "do not add any more back volume"),
        (Intent.MOVE_SESSION, "no need to move anything"),
        (Intent.DELETE_MEMORY, "don't forget about my knee"),
    ],
)
def test_negated_action_is_a_refusal(intent, text):
    assert is_refusal(create_command(intent, text=text))


@pytest.mark.parametrize(
    ("intent", "text"),
    [
        (Intent.SKIP_SESSION, "no skip it"),
        (Intent.SKIP_SESSION, "not feeling it, skip today"),
        (Intent.SKIP_SESSION, "I'm not going to make it"),
        (Intent.REQUEST_DELOAD, "why not deload"),
        (Intent.REMOVE_EXERCISE, "I can't take any more lunges"),
        (Intent.REMOVE_EXERCISE, "lunges are awful, don't keep them in"),
        (Intent.MOVE_SESSION, "I don't want to skip, move it to tomorrow"),
    ],
)
def test_negation_of_something_else_is_no_refusal(intent, text):
    assert not is_refusal(create_command(intent, text=text))


def test_refusal_proposes_nothing(chat):
    assert chat.send("i dont need a deload, feeling great")["proposal"] is None


def test_refusal_withdraws_the_open_card(chat):
    reply = chat.send("skip today")

    chat.send("actually dont skip it")

    assert chat.get_status(reply) == "declined"


def test_refusal_for_another_day_keeps_the_open_card(chat):
    reply = chat.send("skip today")

    chat.send("dont skip friday")

    assert chat.get_status(reply) == "pending"


def test_second_thoughts_decline_the_open_card(chat):
    reply = chat.send("skip today")

    chat.send("no wait dont")

    assert chat.get_status(reply) == "declined"


def test_chip_runs_the_refused_request(chat):
    reply = chat.send("dont skip friday")

    assert chat.tap(reply, "Skip a session anyway")["proposal"]["title"] == "Skip a session"


def test_disliked_exercise_that_is_kept_stores_no_note(chat):
    chat.send("not a fan of front squats but keep them in")

    assert chat.list_notes() == []


def test_refused_clause_supplies_no_exercise(chat):
    reply = chat.send("dont swap the bench press, swap the squats")

    assert {before for before, _ in list_changes(reply)} == {"back_squat"}


def test_exercise_to_leave_alone_is_not_changed(chat):
    reply = chat.send("leave bench alone, add 5 kg to squats")

    assert {before for before, _ in list_changes(reply)} == {"back_squat"}
