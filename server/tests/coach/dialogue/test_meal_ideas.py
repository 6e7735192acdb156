import pytest

from loadstar.coach.interpretation.types import Intent
from loadstar.nutrition.plans.preferences import find_ingredients
from loadstar.nutrition.plans.recipes import Course, load_recipes
from tests.coach.helpers import create_command


@pytest.fixture
def answer_ideas(chat):
    """Return the reply to `text`, sent after a list of ideas and read as `intent`."""

    def answer(text, intent=Intent.STATE_CONSTRAINT):
        chat.request(Intent.ASK_NUTRITION, text="snack ideas")
        return chat.send_interpreted(create_command(intent, text=text), body=text)[-1]

    return answer


def list_suggested_recipes(reply):
    return [recipe for recipe in load_recipes() if f"• {recipe.name}:" in reply["body"]]


def test_refused_food_is_left_out_of_new_ideas(answer_ideas):
    dairy = find_ingredients(["dairy"])

    recipes = list_suggested_recipes(answer_ideas("nothing with dairy"))

    assert [dairy.isdisjoint(recipe.amounts) for recipe in recipes] == [True] * 3


def test_refused_food_is_not_remembered(chat, answer_ideas):
    answer_ideas("nothing with dairy")

    assert chat.list_notes() == []


def test_chip_remembers_the_refused_food(chat, answer_ideas):
    chat.tap(answer_ideas("nothing with dairy"), "Always leave that out")

    assert chat.list_notes() == ["Nothing with dairy"]


def test_allergy_is_remembered(chat, answer_ideas):
    answer_ideas("no eggs, I'm allergic")

    assert len(chat.list_notes()) == 1


@pytest.mark.parametrize("text", ["something quicker", "anything else"])
def test_request_for_others_gets_ideas_again(answer_ideas, text):
    assert len(list_suggested_recipes(answer_ideas(text, Intent.SHORTEN_SESSION))) == 3


def test_question_about_dinner_gets_ideas(chat):
    reply = chat.request(Intent.ASK_NUTRITION, text="what's for dinner")

    assert len(list_suggested_recipes(reply)) == 3


def test_further_food_is_refused_along_with_the_first(chat, answer_ideas):
    answer_ideas("no eggs")

    recipes = list_suggested_recipes(chat.send_interpreted(body="or dairy")[-1])

    refused = find_ingredients(["eggs", "dairy"])
    assert [refused.isdisjoint(recipe.amounts) for recipe in recipes] == [True] * 3


def test_request_for_something_smaller_gets_snacks(chat):
    chat.request(Intent.ASK_NUTRITION, text="breakfast ideas")

    recipes = list_suggested_recipes(chat.send("something smaller"))

    assert [recipe.course for recipe in recipes] == [Course.SNACK] * 3


def test_request_for_the_recipe_points_to_the_meal_plan(answer_ideas):
    reply = answer_ideas("how do I make the first one", Intent.ASK_CONCEPT)

    assert [link["kind"] for link in reply["links"]] == ["meal_plan"]


def test_question_about_a_good_breakfast_gets_ideas(chat):
    reply = chat.request(Intent.ASK_NUTRITION, text="what's a good breakfast")

    assert len(list_suggested_recipes(reply)) == 3
