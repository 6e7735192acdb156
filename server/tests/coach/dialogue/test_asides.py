from dataclasses import replace

from loadstar.coach.interpretation.types import Intent
from tests.coach.helpers import create_command

REMOVAL = create_command(Intent.REMOVE_EXERCISE, "plank")


def send_with_aside(chat, confidence):
    aside = replace(create_command(Intent.SKIP_SESSION), confidence=confidence)
    (reply,) = chat.send_interpreted(REMOVAL, guesses=(aside,))
    return reply


def test_likely_aside_is_offered_under_the_clear_request(chat):
    reply = send_with_aside(chat, confidence=0.6)

    assert reply["proposal"]["title"] == "Drop plank"
    assert "Skip a session" in reply["quick_replies"]


def test_unlikely_aside_is_ignored(chat):
    assert "Skip a session" not in send_with_aside(chat, confidence=0.2)["quick_replies"]


def test_chosen_aside_leaves_the_card_open(chat):
    card = send_with_aside(chat, confidence=0.6)

    chat.tap(card, "Skip a session")

    assert chat.get_status(card) == "pending"


def test_lighter_weight_reassures_a_user_who_feels_weak(chat):
    reply = chat.send("squats are too heavy, am i just weak")

    assert "Finding it hard is normal" in reply["body"]
