import pytest

from loadstar.coach.interpretation.types import Intent, Scope
from tests.coach.helpers import list_changes


@pytest.fixture
def training_chat(chat, first_session):
    """The user has logged the first set of today's back squats."""
    phone = chat.phone
    phone.sync(phone.create_start(first_session), phone.create_set(first_session))
    return chat


def test_lighter_during_a_session_lightens_that_session(training_chat, first_session):
    proposal = training_chat.request(Intent.REQUEST_DELOAD, text="lighter")["proposal"]

    assert (proposal["scope"], proposal["session_id"]) == ("session", first_session["id"])


def test_lighter_during_a_session_offers_the_exercise_in_progress(training_chat):
    reply = training_chat.request(Intent.REQUEST_DELOAD, text="lighter")

    step = training_chat.tap(reply, "Just back squat")

    assert list_changes(step) == [("back_squat", "back_squat")]


def test_lighter_during_a_session_offers_a_lighter_week(training_chat):
    reply = training_chat.request(Intent.REQUEST_DELOAD, text="lighter")

    assert training_chat.tap(reply, "A lighter week")["proposal"]["scope"] == "template"


def test_deload_during_a_session_is_a_lighter_week(training_chat):
    reply = training_chat.request(Intent.REQUEST_DELOAD, text="I need a deload")

    assert reply["proposal"]["title"] == "A lighter week"


def test_deload_for_next_week_asks_before_starting_this_week(chat):
    reply = chat.request(Intent.REQUEST_DELOAD, text="deload next week")

    assert reply["proposal"] is None
    assert chat.tap(reply, "Start it now")["proposal"]["title"] == "A lighter week"


def test_deload_for_next_week_is_proposed_after_the_last_session_of_the_week(chat, clock):
    clock.advance(days=5)

    reply = chat.request(Intent.REQUEST_DELOAD, text="deload next week")

    assert reply["proposal"]["title"] == "A lighter week"


def test_lighter_session_does_not_compare_equal_set_counts(create_chat):
    chat = create_chat(session_minutes=45)
    chat.send("my shoulder hurts")

    reply = chat.request(Intent.REQUEST_DELOAD, scope=Scope.TODAY_ONLY)

    assert "10% lighter" in reply["body"]
    assert "instead of" not in reply["body"]
