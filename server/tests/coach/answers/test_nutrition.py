import pytest

from loadstar.coach.interpretation.types import Intent
from loadstar.coach.replies import MEAL_PLAN_LINK
from loadstar.nutrition.plans.recipes import Course, load_recipes
from loadstar.profiles.models import CoachPersona, DietType
from tests.nutrition.meals.helpers import create_meal, create_quick_add


@pytest.fixture
def target_kcal(phone):
    return phone.get("/nutrition/targets")["maintenance"]["kcal"]


@pytest.fixture
def ask_nutrition(phone, ask):
    return lambda text, **options: ask(Intent.ASK_NUTRITION, text, **options).text


def test_targets_are_stated(ask_nutrition, target_kcal):
    assert f"{target_kcal:,} kcal, 160 g protein" in ask_nutrition("what are my macros")


@pytest.mark.parametrize("persona", CoachPersona)
def test_remainder_subtracts_saved_meals(phone, ask_nutrition, target_kcal, persona):
    phone.sync(create_meal(phone), create_meal(phone, status="draft"))

    text = ask_nutrition("how many calories do I have left", persona=persona)

    assert f"{target_kcal - 200:,} kcal" in text
    assert "Protein: 20 of 160 g, 140 g to go" in text


def test_excess_is_stated_as_a_positive_number(phone, ask_nutrition, target_kcal):
    phone.sync(create_meal(phone, entries=[create_quick_add(target_kcal + 120)]))

    assert ask_nutrition("am I over on calories").startswith("You’re 120 kcal past")


def test_question_about_yesterday_reads_that_day(phone, ask_nutrition):
    phone.sync(create_meal(phone, date="2027-01-10"))

    assert "Calories: 200 of" in ask_nutrition("did I hit my protein yesterday")


def test_named_food_is_compared_with_the_remainder(phone, ask_nutrition, target_kcal):
    phone.sync(create_meal(phone, entries=[create_quick_add(target_kcal)]))

    text = ask_nutrition("can I fit a banana in today?")

    assert text.startswith("Banana")
    assert "past today’s target" in text


def test_named_food_with_an_allergen_gets_a_warning(phone, ask_nutrition):
    phone.client.patch("/profile", json={"allergies": ["peanuts"]}).raise_for_status()

    assert "diet or allergies" in ask_nutrition("can I have peanut butter?")


def test_ideas_are_recipes_of_the_course_and_the_diet(phone, ask_nutrition):
    phone.client.patch("/profile", json={"diet_type": "vegan"}).raise_for_status()

    text = ask_nutrition("what should I eat for dinner")

    recipes = [recipe for recipe in load_recipes() if f"• {recipe.name}:" in text]
    assert [recipe.course for recipe in recipes] == [Course.DINNER] * 3
    assert {item.food.diet for recipe in recipes for item in recipe.amounts} == {DietType.VEGAN}


def test_ideas_link_to_the_meal_plan(phone, ask):
    assert ask(Intent.ASK_NUTRITION, "make me a meal plan").links == (MEAL_PLAN_LINK,)


@pytest.mark.parametrize("text", ["my protein is too high", "160g protein?? I can barely eat"])
def test_concern_about_protein_names_the_setting(ask_nutrition, text):
    assert "set a lower one in Settings" in ask_nutrition(text)


def test_protein_sources_follow_the_diet(phone, ask_nutrition):
    phone.client.patch("/profile", json={"diet_type": "vegan"}).raise_for_status()

    assert "are tofu, tempeh" in ask_nutrition("how am I meant to eat that much protein")


def test_stated_intake_far_below_the_target_is_called_low(ask_nutrition):
    assert "staying well under it" in ask_nutrition("is 1,200 calories ok?")


def test_stated_intake_near_the_target_is_close_enough(ask_nutrition, target_kcal):
    assert "close enough" in ask_nutrition(f"is {target_kcal - 100} calories ok?")


def test_exercise_calories_are_not_added_back(ask_nutrition):
    assert "already allows for your training" in ask_nutrition("do I eat back my exercise calories")


def test_request_for_a_lower_protein_target_lists_no_foods(phone, ask):
    reply = ask(Intent.ASK_NUTRITION, "can you lower my protein to 120")

    assert reply.text.endswith("under Body and protein.")


def test_request_for_protein_with_no_appetite_names_foods(phone, ask):
    reply = ask(Intent.ASK_NUTRITION, "no appetite, what can I eat that's high protein")

    assert reply.text.startswith("The easiest sources are")


def test_question_about_what_was_eaten_lists_the_saved_foods(phone, ask_nutrition):
    entry = create_quick_add(300) | {"name": "Porridge"}
    phone.sync(create_meal(phone, entries=[entry]), create_meal(phone, status="draft"))

    assert ask_nutrition("what have I eaten today").endswith("Your meals:\n• Porridge")


def test_question_about_that_meal_states_the_latest_one(phone, ask_nutrition):
    phone.sync(create_meal(phone))

    assert "about 200 kcal, 20 g protein" in ask_nutrition("how many calories was that")


def test_mild_loss_of_appetite_gets_advice(ask_nutrition):
    assert "Small, frequent meals" in ask_nutrition("I'm not very hungry today")
