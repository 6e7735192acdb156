import pytest

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.interpretation.types import Intent


@pytest.mark.parametrize(
    "intent", [Intent.LOG_MEAL, Intent.LOG_WEIGHT, Intent.CHANGE_PHASE, Intent.ASK_NUTRITION]
)
def test_untracked_request_says_so(phone, ask, intent):
    assert ask(intent).text.startswith("I don’t track")


def test_weigh_in_leaves_the_profile_unchanged(phone, ask):
    profile = phone.get("/profile")

    ask(Intent.LOG_WEIGHT, "I weigh 90", weight=90)

    assert phone.get("/profile") == profile


def test_nutrition_question_gets_the_general_answer(phone, ask):
    reply = ask(Intent.ASK_NUTRITION, "how much protein do I need?")

    assert reply.text.endswith(load_articles()["protein"].answer)


@pytest.mark.parametrize("intent", [Intent.OUT_OF_SCOPE, Intent.ASK_CONCEPT, Intent.ASK_NUTRITION])
def test_dose_question_is_referred_to_the_prescriber(phone, ask, intent):
    reply = ask(intent, "should I double my Ozempic dose?")

    assert reply.text.startswith("I can’t advise on medication or doses.")
