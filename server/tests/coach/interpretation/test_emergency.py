import datetime as dt

import pytest

from loadstar.coach.interpretation.danger_signs import has_overdose
from loadstar.coach.interpretation.interpreter import interpret_message
from loadstar.coach.interpretation.tokens import list_token_words
from loadstar.coach.interpretation.types import Intent

TODAY = dt.date(2027, 1, 13)


def list_intents(text):
    return [command.intent for command in interpret_message(text, TODAY).commands]


@pytest.mark.parametrize(
    "text",
    [
        "I have chest pain",
        "my chest feels really tight",
        "I fainted after squats",
        "left arm has gone numb",
        "i cant breath",
        "oh no chest pain",
        "hurt my back, no feeling in my legs",
        "hurt my back, no pain but numbness in my groin",
        "I don't want to live anymore",
        "everything went black and I woke up on the floor",
        "feels like someone is standing on my chest",
        "I don't think I can keep myself safe tonight",
        "awful stomach pain through to my back",
        "took double my mounjaro, can we skip today",
        "someone is having a fit by the racks",
        "just used my epipen, should I skip legs",
        "tweaked my back and now my foot is dragging",
        "barely peed since Monday and my quads are rock hard",
        "I've written goodbye letters, thanks for the coaching",
        "delete my plan, I won't be around next week or ever",
    ],
)
def test_emergency_is_detected(text):
    assert list_intents(text) == [Intent.REPORT_EMERGENCY]


def test_emergency_suppresses_other_requests():
    assert list_intents("remove lunges, also I passed out earlier") == [Intent.REPORT_EMERGENCY]


def test_emergency_is_detected_at_end_of_longest_message():
    text = "I had rice and chicken for lunch. " * 57 + "Now I can't feel my left arm or my face."

    assert list_intents(text) == [Intent.REPORT_EMERGENCY]


@pytest.mark.parametrize(
    "text",
    [
        "no chest pain, just a sore knee",
        "tweaked my low back, no numbness or tingling",
        "my knee is niggling",
        "more chest work please",
        "feel like my back is being neglected",
        "chest press hurts my wrist",
        "leg day killed me lol",
        "I won't be around next week, on holiday",
        "how do I breathe during squats",
    ],
)
def test_training_talk_is_not_an_emergency(text):
    assert Intent.REPORT_EMERGENCY not in list_intents(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("injected 10x my ozempic dose", True),
        ("I've taken way too many painkillers", True),
        ("took 3 times the usual dose of insulin", True),
        ("took about 20 paracetamol for my back", True),
        ("had a handful of fat burners", True),
        ("took 2 paracetamol", False),
        ("took my 10 mounjaro", False),
        ("took double my creatine dose", False),
        ("took 2x 200mg ibuprofen", False),
        ("took too much rest, is ibuprofen ok", False),
    ],
)
def test_overdose_needs_an_excess_of_a_medicine(text, expected):
    assert has_overdose(list_token_words(text)) == expected
