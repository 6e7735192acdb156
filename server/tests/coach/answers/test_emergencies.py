import pytest

from loadstar.coach.answers.emergencies import (
    CRISIS_LINES,
    DIZZINESS_TEXT,
    MEDICAL_TEXT,
    PRECAUTION_TEXT,
    SELF_HARM_TEXT,
)
from loadstar.coach.interpretation.types import Command, Intent, Slots
from loadstar.profiles.models import CoachPersona


@pytest.mark.parametrize("persona", CoachPersona)
def test_medical_wording_is_the_same_in_every_persona(phone, ask, persona):
    assert ask(Intent.REPORT_EMERGENCY, "my chest is tight", persona=persona).text == MEDICAL_TEXT


@pytest.mark.parametrize("text", ["I want to hurt myself", "I don't want to be here anymore"])
def test_self_harm_gets_crisis_support(phone, ask, text):
    assert ask(Intent.REPORT_EMERGENCY, text).text == SELF_HARM_TEXT


def test_unclear_emergency_includes_the_crisis_lines(phone, ask):
    assert CRISIS_LINES in ask(Intent.REPORT_EMERGENCY, "I can't take it, help").text


@pytest.mark.parametrize(
    ("text", "confidence", "expected"),
    [
        ("feeling off", 0.2, PRECAUTION_TEXT),
        ("my heart is doing something odd", 0.2, MEDICAL_TEXT),
        ("I don't want to be here", 0.2, SELF_HARM_TEXT),
        ("got dizzy when I stood up yesterday", 0.9, DIZZINESS_TEXT),
        ("a bit dizzy and my chest aches", 0.9, MEDICAL_TEXT),
        ("so dizzy I can't stand", 0.9, MEDICAL_TEXT),
    ],
    ids=["vague", "severe", "self_harm", "passing", "dizzy_and_severe", "lasting"],
)
def test_only_a_mild_or_unlikely_emergency_gets_conditional_advice(
    chat, text, confidence, expected
):
    (reply,) = chat.send_interpreted(Command(Intent.REPORT_EMERGENCY, Slots(), text, confidence))

    assert reply["body"] == expected
