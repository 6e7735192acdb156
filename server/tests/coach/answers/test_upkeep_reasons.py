import pytest

from loadstar.coach.interpretation.types import Intent
from loadstar.exercises.types import Muscle
from tests.memory.helpers import report_injury
from tests.upkeep.helpers import list_messages, perform_next_session, set_time


@pytest.fixture(autouse=True)
def block_end(phone, clock, run_jobs):
    """The upkeep after a last week of the block in which only the first session was performed."""
    set_time(clock, "2027-02-01T09:00")
    perform_next_session(phone)
    set_time(clock, "2027-02-07T20:00")
    run_jobs()


def test_rotated_out_exercise_is_explained(ask):
    reply = ask(Intent.ASK_REASON, "why is the plank gone?", "plank")

    assert " replaces Plank in Full body A" in reply.text


def test_added_set_is_explained(ask):
    reply = ask(Intent.ASK_REASON, "why more sets of cable fly?", "cable_fly")

    assert "3 sets last week" in reply.text


def test_set_count_in_a_question_is_about_the_sets(ask):
    reply = ask(Intent.ASK_REASON, "why am I doing 5 sets of cable fly?", "cable_fly")

    assert "3 sets last week" in reply.text


def test_question_about_a_muscle_gets_only_its_change(ask):
    reply = ask(Intent.ASK_REASON, "why did you add chest sets?", muscles=(Muscle.CHEST,))

    assert reply.text.count("•") == 1
    assert "3 sets last week" in reply.text


def test_question_about_the_plan_gets_the_upkeep(ask):
    assert "weekly review" in ask(Intent.ASK_REASON, "why did you change my plan?").text


def test_report_opens_with_the_logged_week(chat):
    report = next(item for item in chat.list_messages() if item["upkeep_report"])

    assert report["body"].startswith("You put in 1 session and ")


def test_report_says_that_the_block_has_ended(chat):
    report = next(item for item in chat.list_messages() if item["upkeep_report"])

    assert "That completes a block of 4 weeks, with 1 session." in report["body"]


def test_report_names_an_injury(chat, clock, run_jobs):
    report_injury(chat.phone, "knee")
    clock.advance(days=1)
    perform_next_session(chat.phone)
    clock.advance(days=6)

    run_jobs()

    assert list_messages(chat.phone, "upkeep_report")[0]["body"].endswith("around your knee.")
