import pytest

from loadstar.coach.interpretation.types import Intent
from loadstar.exercises.catalogue import load_catalogue
from tests.coach.helpers import list_changes


def test_swap_chip_proposes_named_alternative(chat):
    card = chat.request(Intent.SWAP_EXERCISE, "back_squat")
    label = card["quick_replies"][0]

    replacement_id = dict(list_changes(chat.tap(card, label)))["back_squat"]

    assert load_catalogue()[replacement_id].name == label


def test_swap_names_missing_equipment(create_chat):
    chat = create_chat(equipment=["dumbbells"])

    reply = chat.request(Intent.SWAP_EXERCISE, "goblet_squat", replacement_id="leg_press")

    assert "Leg press needs machines" in reply["body"]
    assert reply["proposal"] is None


def test_swap_during_session_applies_to_that_session(chat, first_session):
    chat.phone.sync(chat.phone.create_start(first_session))

    assert chat.request(Intent.SWAP_EXERCISE, "back_squat")["proposal"]["scope"] == "session"


def test_swap_spares_named_body_region(chat):
    reply = chat.request(Intent.SWAP_EXERCISE, "deadlift", text="something easier on my back")

    replacement = load_catalogue()[dict(list_changes(reply))["deadlift"]]
    assert "lower_back" not in replacement.body_regions


def test_easier_swap_is_an_easier_variant(create_chat):
    chat = create_chat(equipment=[])

    reply = chat.request(Intent.SWAP_EXERCISE, "push_up", text="is there an easier one")

    assert dict(list_changes(reply))["push_up"] in ("incline_push_up", "knee_push_up")


@pytest.mark.parametrize("names", [("hack squat", "back squat"), ("back squat", "hack squat")])
def test_substitution_replaces_the_planned_lift(chat, names):
    reply = chat.send(f"sub {names[0]} for {names[1]}")

    assert ("back_squat", "hack_squat") in list_changes(reply)


def test_easier_swap_with_no_easier_exercise_offers_a_lower_target(create_chat):
    chat = create_chat(
        experience="new", bodyweight_kg=120, equipment=[], weekdays=[0, 3], session_minutes=30
    )

    reply = chat.request(Intent.SWAP_EXERCISE, "incline_push_up", text="I can't do push-ups")

    assert list_changes(chat.tap(reply, "Lower the target")) == [("incline_push_up",) * 2]
