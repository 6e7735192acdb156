import pytest

from loadstar.coach.interpretation.types import Intent
from loadstar.coach.wording.templates import load_templates
from loadstar.profiles.models import CoachPersona


@pytest.mark.parametrize(
    ("text", "template_name"),
    [
        ("hey coach", "greeting"),
        ("thanks!", "thanks"),
        ("hi, rough day", "low_mood"),
        ("feeling kinda down today", "low_mood"),
        ("I'm so bad at this", "self_doubt"),
        ("not feeling great", "low_energy"),
        ("feeling great", "eagerness"),
        ("are you a real person?", "identity"),
        ("ok", "acknowledgement"),
    ],
)
def test_line_fits_the_message(phone, ask, text, template_name):
    variants = load_templates()[f"small_talk.{template_name}"][CoachPersona.LOUD]

    assert ask(Intent.SMALL_TALK, text, persona=CoachPersona.LOUD).text in variants
