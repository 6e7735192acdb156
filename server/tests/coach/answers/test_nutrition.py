import pytest

from loadstar.coach.answers.meal_ideas import Course, select_meal_ideas
from loadstar.coach.interpretation.types import Intent
from loadstar.profiles.models import Allergen, CoachPersona, DietType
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


def test_ideas_follow_the_profile(phone, ask_nutrition):
    profile = {"diet_type": "vegan", "allergies": ["soy"]}
    phone.client.patch("/profile", json=profile).raise_for_status()

    lines = ask_nutrition("what should I eat for dinner").splitlines()

    assert [line.split(":")[0] for line in lines if line.startswith("•")] == [
        "• Lentils with quinoa and spinach",
        "• A chickpea and avocado salad",
    ]


@pytest.mark.parametrize("course", Course)
def test_vegan_with_every_allergy_gets_an_idea(course):
    ideas = select_meal_ideas(course, DietType.VEGAN, frozenset(Allergen), max_kcal=2000)

    assert {idea.course for idea in ideas} == {course}


def test_snacks_replace_meals_that_do_not_fit():
    ideas = select_meal_ideas(Course.MAIN, DietType.OMNIVORE, frozenset(), max_kcal=200)

    assert {idea.course for idea in ideas} == {Course.SNACK}
