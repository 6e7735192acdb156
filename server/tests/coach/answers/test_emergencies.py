import pytest

from loadstar.coach.answers.emergencies import (
    CRISIS_LINES,
    MEDICAL_TEXT,
    PRECAUTION_TEXT,
    SELF_HARM_TEXT,
    WARNING_SIGNS,
)
from loadstar.coach.answers.health import load_concerns
from loadstar.coach.interpretation.types import Command, Intent, Slots
from loadstar.profiles.models import CoachPersona


@pytest.mark.parametrize("persona", CoachPersona)
def test_medical_wording_is_the_same_in_every_persona(phone, ask, persona):
    assert ask(Intent.REPORT_EMERGENCY, "my chest is tight", persona=persona).text == MEDICAL_TEXT


@pytest.mark.parametrize(
    "text",
    ["I want to hurt myself", "I don't want to be here anymore", "I want to sleep and not wake up"],
)
def test_self_harm_gets_crisis_support(phone, ask, text):
    assert ask(Intent.REPORT_EMERGENCY, text).text == SELF_HARM_TEXT


def test_planned_overdose_includes_the_crisis_lines(phone, ask):
    assert CRISIS_LINES in ask(Intent.REPORT_EMERGENCY, "thinking of taking all my pills").text


def test_unclear_emergency_includes_the_crisis_lines(phone, ask):
    assert CRISIS_LINES in ask(Intent.REPORT_EMERGENCY, "I can't take it, help").text


@pytest.mark.parametrize(
    ("text", "confidence", "expected"),
    [
        ("feeling off", 0.2, PRECAUTION_TEXT),
        ("my heart is doing something odd", 0.2, MEDICAL_TEXT),
        ("I don't want to be here", 0.2, SELF_HARM_TEXT),
        (
            "got dizzy when I stood up yesterday",
            0.9,
            f"{load_concerns()['dizziness'].answer}\n\n{WARNING_SIGNS}",
        ),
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


@pytest.fixture
def send_emergency(chat):
    def send(text, confidence=0.9):
        command = Command(Intent.REPORT_EMERGENCY, Slots(), text, confidence)
        return chat.send_interpreted(command)[0]["body"]

    return send


@pytest.mark.parametrize(
    ("text", "concern_id"),
    [
        ("feel really sick after my jab", "nausea_on_medication"),
        ("my hair is falling out", "hair_loss"),
        ("heartburn every evening", "heartburn"),
        ("I keep making myself sick after meals", "purging"),
    ],
)
def test_sole_symptom_gets_its_own_advice(send_emergency, text, concern_id):
    assert send_emergency(text).startswith(load_concerns()[concern_id].answer)


@pytest.mark.parametrize(
    "text",
    [
        "feel sick after my jab and my lips are swollen",
        "indigestion and I'm sweating",
        "throwing up since I hit my head",
        "my friend is having a hypo and won't respond",
        "throwing up and I need an ambulance",
        "too weak to stand",
        "injected 10x my ozempic dose and can't stop vomiting",
        "I leak when I stand and my back is bad",
    ],
)
def test_symptom_with_an_alarming_sign_stays_an_emergency(send_emergency, text):
    assert send_emergency(text).startswith(MEDICAL_TEXT)


def test_unlikely_emergency_about_tiredness_gets_advice_and_the_warning_signs(send_emergency):
    expected = f"{load_concerns()['low_energy'].answer}\n\n{WARNING_SIGNS}"

    assert send_emergency("feeling drained", confidence=0.2) == expected


@pytest.mark.parametrize(
    ("text", "first_aid"),
    [
        ("my throat is closing", "auto-injector"),
        ("covered in hives and wheezy", "auto-injector"),
        ("I took too many painkillers", "how much and when"),
        ("he is not breathing", "chest compressions"),
        ("my arm won't stop bleeding", "press on it"),
    ],
)
def test_emergency_includes_its_first_aid(send_emergency, text, first_aid):
    assert first_aid in send_emergency(text)
