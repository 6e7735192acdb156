import pytest

from loadstar.coach.answers.cautions import ILLNESS_CAUTION
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.interpretation.types import Intent
from tests.memory.helpers import report_injury
from tests.training.helpers import create_life_mode


@pytest.fixture
def covered_knee_injury(phone):
    """The approved replacements have taken back squat out of the plan."""
    phone.approve(report_injury(phone, "knee")["proposal"])


def test_cues_of_a_paused_exercise_open_with_the_injury(covered_knee_injury, ask):
    reply = ask(Intent.ASK_TECHNIQUE, "how deep should I squat?", "back_squat")

    assert reply.text.startswith("Back squat loads your knee, so save these")


@pytest.mark.parametrize("intent", [Intent.ASK_PLAN, Intent.ASK_REASON])
def test_replaced_exercise_is_explained_by_the_injury(covered_knee_injury, ask, intent):
    assert "to protect your knee" in ask(intent, "where did my squats go?", "back_squat").text


def test_article_that_encourages_activity_names_the_injury(covered_knee_injury, ask):
    assert ask(Intent.ASK_CONCEPT, "how many steps a day?").text.endswith("hurts your knee.")


def test_other_article_has_no_caution(covered_knee_injury, ask):
    assert ask(Intent.ASK_CONCEPT, "what is RPE?").text == load_articles()["rpe"].answer


def test_healing_question_is_about_the_injury(covered_knee_injury, ask):
    reply = ask(Intent.ASK_CONCEPT, "how long until it's better?")

    assert reply.text == load_articles()["healing_time"].answer


@pytest.mark.parametrize("intent", [Intent.SMALL_TALK, Intent.REPORT_MISSED_SESSION])
def test_ill_user_is_not_urged_to_train(phone, ask, intent):
    phone.change_plan(create_life_mode("illness"))

    assert ask(intent, "too tired today").text.endswith(ILLNESS_CAUTION)


def test_question_that_names_the_injured_region_gets_injury_care(covered_knee_injury, ask):
    reply = ask(Intent.ASK_CONCEPT, "what should I do about my knee?")

    assert reply.text == load_articles()["injury_care"].answer
