import pytest

from loadstar.coach.interpretation.types import Intent


@pytest.mark.parametrize("intent", [Intent.OUT_OF_SCOPE, Intent.ASK_CONCEPT, Intent.ASK_NUTRITION])
def test_dose_question_is_referred_to_the_prescriber(phone, ask, intent):
    reply = ask(intent, "should I double my Ozempic dose?")

    assert reply.text.startswith("I can’t advise on medication or doses.")
