import pytest

from loadstar.coach.answers.emergencies import CRISIS_LINES, MEDICAL_TEXT, SELF_HARM_TEXT
from loadstar.coach.interpretation.types import Intent
from loadstar.profiles.models import CoachPersona


@pytest.mark.parametrize("persona", CoachPersona)
def test_medical_wording_is_the_same_in_every_persona(phone, ask, persona):
    assert ask(Intent.REPORT_EMERGENCY, "my chest is tight", persona=persona).text == MEDICAL_TEXT


@pytest.mark.parametrize("text", ["I want to hurt myself", "I don't want to be here anymore"])
def test_self_harm_gets_crisis_support(phone, ask, text):
    assert ask(Intent.REPORT_EMERGENCY, text).text == SELF_HARM_TEXT


def test_unclear_emergency_includes_the_crisis_lines(phone, ask):
    assert CRISIS_LINES in ask(Intent.REPORT_EMERGENCY, "I can't take it, help").text
