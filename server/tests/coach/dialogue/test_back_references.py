import pytest

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.interpretation.types import Intent
from tests.coach.helpers import create_command
from tests.nutrition.meals.helpers import create_meal, create_quick_add


@pytest.fixture
def ask_concept(chat):
    def ask(text):
        command = create_command(Intent.ASK_CONCEPT, text=text)
        return chat.send_interpreted(command, body=text)[-1]["body"]

    return ask


def test_assessment_of_intake_states_the_shortfall(phone, chat, ask_concept):
    phone.sync(create_meal(phone))
    chat.request(Intent.ASK_NUTRITION, text="how much protein have I had so far")

    assert "140 g protein under the day’s targets" in ask_concept("is that enough?")


def test_assessment_omits_a_target_that_is_met(phone, chat, ask_concept):
    target_kcal = phone.get("/nutrition/targets")["maintenance"]["kcal"]
    phone.sync(create_meal(phone, entries=[create_quick_add(target_kcal)]))
    chat.request(Intent.ASK_NUTRITION, text="what have I had so far")

    assert "kcal" not in ask_concept("is that enough?")


def test_assessment_of_sets_is_the_volume_article(chat, ask_concept):
    chat.request(Intent.ASK_HISTORY, text="how many sets did I do")

    assert ask_concept("is that enough?") == load_articles()["volume"].answer


def test_question_about_duration_repeats_the_session(chat, ask_concept, first_session):
    chat.request(Intent.ASK_PLAN)

    assert f"{first_session['estimated_minutes']} minutes" in ask_concept("how long will that take")


def test_question_without_a_topic_takes_the_previous_one(chat, ask_concept):
    chat.request(Intent.REPORT_MISSED_SESSION, text="I missed my workout")

    assert ask_concept("should I make it up?") == load_articles()["missed_sessions"].answer


def test_question_with_a_topic_ignores_the_previous_one(ask_concept):
    ask_concept("what is RIR")

    assert ask_concept("should I take creatine") == load_articles()["creatine"].answer


def test_weigh_in_does_not_amend_a_question_about_history(chat):
    chat.send("what did I weigh last week")

    assert chat.send("80.6 today")["weigh_in_card"]["weigh_in"]["kg"] == 80.6


def test_question_about_yesterday_continues_one_about_food(phone, chat):
    phone.sync(create_meal(phone, date="2027-01-10"))
    chat.request(Intent.ASK_NUTRITION, text="how am I doing on protein today")

    reply = chat.send_interpreted(body="what about yesterday")[-1]

    assert "Calories: 200 of" in reply["body"]


def test_assessment_of_a_low_intake_warns_against_it(chat, ask_concept):
    chat.request(Intent.ASK_NUTRITION, text="I only ate 900 calories yesterday")

    assert "staying well under it" in ask_concept("is that bad?")
