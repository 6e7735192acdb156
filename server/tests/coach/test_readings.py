"""Messages whose details decide the reply, sent through the real interpreter."""

import pytest

from loadstar.coach.answers.emergencies import WARNING_SIGNS
from loadstar.coach.answers.medication import MEDICATION_TEXT
from loadstar.coach.answers.progress import MUSCLE_LOSS_NOTE
from loadstar.nutrition.plans.preferences import find_ingredients
from loadstar.nutrition.plans.recipes import load_recipes
from tests.coach.helpers import list_changes


@pytest.mark.parametrize("text", ["chest is wrecked from benching", "hammy is tight, not injured"])
def test_muscle_soreness_records_no_injury(chat, text):
    chat.send(text)

    assert chat.list_notes() == []


def test_sore_chest_gets_the_warning_signs(chat):
    assert WARNING_SIGNS in chat.send("chest is wrecked from benching yesterday lol")["body"]


@pytest.mark.parametrize("text", ["pulled my hamstring, it's sore", "my knee is sore"])
def test_strain_or_sore_joint_is_recorded(chat, text):
    chat.send(text)

    assert len(chat.list_notes()) == 1


def test_only_the_refused_weekday_is_blocked(chat):
    chat.send("mondays are fine but never fridays")

    assert chat.list_notes() == ["Never on Fridays"]


def test_listed_weekdays_outrank_the_current_day_count(chat):
    assert "Monday and Thursday" in chat.send("3 days is too much, mon and thurs only")["body"]


def test_exercise_after_switch_to_is_the_replacement(chat):
    assert {after for _, after in list_changes(chat.send("switch to front squats"))} == {
        "front_squat"
    }


def test_plan_question_describes_the_named_session(create_chat):
    chat = create_chat(weekdays=[0, 1, 2, 3, 4])

    heading = chat.send("whats on pull day")["body"].splitlines()[0]

    assert "Pull" in heading


def test_weight_question_gets_the_next_target(chat):
    expected = chat.phone.get_next_session_with("back_squat")["name"]

    assert expected in chat.send("what weight should i use for squats")["body"]


def test_muscle_loss_question_gets_the_strength_trend(chat):
    assert MUSCLE_LOSS_NOTE in chat.send("am i losing muscle")["body"]


def test_stated_low_intake_is_compared_with_the_target(chat):
    reply = chat.send("only ate about 600 calories yesterday is that bad")

    assert "staying well under it" in reply["body"]


def test_ideas_leave_out_a_food_that_the_message_refuses(chat):
    dairy = find_ingredients(["dairy"])

    body = chat.send("snack ideas without dairy")["body"]

    recipes = [recipe for recipe in load_recipes() if f"• {recipe.name}:" in body]
    assert [dairy.isdisjoint(recipe.amounts) for recipe in recipes] == [True] * 3


def test_length_of_a_named_session_asks_for_its_scope(create_chat):
    chat = create_chat(weekdays=[0, 1, 3, 4], session_minutes=60)

    assert "Every session" in chat.send("cut lower day to 40 mins")["quick_replies"]


def test_question_about_the_timing_of_a_dose_gets_the_referral(chat):
    assert chat.send("can i take my shot a day early")["body"] == MEDICATION_TEXT


def test_session_under_way_lists_the_sets_to_go(chat, first_session):
    phone = chat.phone
    phone.sync(phone.create_start(first_session), phone.create_set(first_session))

    lines = chat.send("what's my next session?")["body"].splitlines()

    assert [line.endswith("sets to go") for line in lines[1:3]] == [True, False]
