import datetime as dt

import pytest

from loadstar.coach.interpretation.interpreter import interpret_message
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
        "chest press hurts my wrist",
        "leg day killed me lol",
        "how do I breathe during squats",
    ],
)
def test_training_talk_is_not_an_emergency(text):
    assert Intent.REPORT_EMERGENCY not in list_intents(text)
