"""Messages about cardio, GLP-1 mode, life modes and food, sent through the real interpreter."""

import pytest

from loadstar.coach.interpretation.types import Intent
from tests.coach.helpers import create_command
from tests.training.helpers import create_life_mode


@pytest.mark.parametrize("text", ["I went for a 30 minute walk", "I ran 5k this morning"])
def test_reported_cardio_proposes_no_change(chat, text):
    reply = chat.send(text)

    assert reply["proposal"] is None
    assert "Log yours from Today" in reply["body"]


def test_cardio_question_names_the_next_planned_one(chat):
    cardio = chat.phone.get("/plan")["planned_cardio"][0]

    reply = chat.send("should I do cardio today?")

    assert f"{cardio['minutes']}-minute {cardio['type']}" in reply["body"]


def test_cardio_question_mentions_a_leg_injury(chat):
    chat.send("I twisted my knee")

    assert "paused for your knee" in chat.send("can I still run?")["body"]


def test_runs_are_switched_off_after_a_yes(chat):
    chat.send("please stop planning runs for me")

    chat.send("yes")

    assert {item["type"] for item in chat.phone.get("/plan")["planned_cardio"]} == {"walk"}


def test_runs_stay_on_until_the_user_agrees(chat):
    chat.send("please stop planning runs for me")

    assert chat.phone.get("/profile")["is_running_enabled"]


def test_injury_on_a_run_is_still_recorded(chat):
    chat.send("I went for a run and now my knee hurts")

    assert len(chat.list_notes()) == 1


def test_general_cardio_question_keeps_its_article(chat):
    assert "planned" not in chat.send("should I do cardio before or after lifting?")["body"]


@pytest.mark.parametrize("text", ["turn on GLP-1 mode", "I started Ozempic last month"])
def test_glp1_mode_is_turned_on_by_approval(chat, text):
    chat.approve(chat.send(text))

    assert chat.phone.get("/profile")["is_glp1_mode"]


def test_glp1_mode_is_turned_off_by_approval(chat):
    chat.phone.change_plan({"kind": "change_glp1_mode", "is_enabled": True})

    chat.approve(chat.send("I stopped taking wegovy"))

    assert not chat.phone.get("/profile")["is_glp1_mode"]


@pytest.mark.parametrize("text", ["what does glp-1 mode do?", "is glp-1 mode on?"])
def test_question_about_glp1_mode_gets_its_status(chat, text):
    assert chat.send(text)["body"].startswith("GLP-1 mode is off.")


def test_another_persons_medication_proposes_no_change(chat):
    assert chat.send("my wife started ozempic")["proposal"] is None


def test_day_without_runs_keeps_its_lifting(chat):
    assert chat.send("I cant run on fridays")["proposal"] is None


def test_dose_question_is_still_referred(chat):
    assert "prescriber" in chat.send("I'm on ozempic, should I double my dose?")["body"]


def test_return_date_question_is_answered(chat):
    chat.phone.change_plan(create_life_mode())

    assert "Monday 18 January" in chat.send("when does my normal plan come back?")["body"]


def test_one_week_longer_extends_the_life_mode(chat):
    chat.phone.change_plan(create_life_mode())

    chat.approve(chat.send("make it one week longer"))

    assert chat.get_life_mode()["end_date"] == "2027-01-25"


def test_feeling_better_ends_an_illness(chat):
    chat.phone.change_plan(create_life_mode("illness"))

    chat.approve(chat.send("feeling better now"))

    assert chat.get_life_mode() is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("actually the hotel has no gym at all", []),
        ("there's no bench", ["dumbbells"]),
        ("they also have a kettlebell", ["bench", "dumbbells", "kettlebell"]),
    ],
)
def test_equipment_on_a_trip_changes_the_trip(chat, text, expected):
    chat.phone.change_plan(create_life_mode("travel", equipment=["bench", "dumbbells"]))

    chat.approve(chat.send(text))

    assert chat.get_life_mode()["equipment"] == expected


@pytest.mark.parametrize(
    "text", ["remember that I hate tuna", "no more eggs please", "stop giving me salmon"]
)
def test_refused_food_is_remembered(chat, text):
    chat.send(text)

    assert [item["kind"] for item in chat.phone.get("/memory")["items"]] == ["preference"]


@pytest.mark.parametrize("text", ["when does my cut end", "how did my cut go", "what do I weigh"])
def test_question_about_weight_is_answered_from_weigh_ins(chat, text):
    assert "I have no weigh-in" in chat.send(text)["body"]


def test_request_to_plan_meals_links_to_the_meal_plan(chat):
    reply = chat.send("plan my meals for tomorrow")

    assert "meal_plan" in [link["kind"] for link in reply["links"]]


def test_equipment_that_a_trip_has_is_confirmed(chat):
    chat.phone.change_plan(create_life_mode("travel", equipment=["dumbbells"]))

    assert "already allows dumbbells" in chat.send("can i use the dumbbells here")["body"]


def test_equipment_beside_a_trip_belongs_to_the_trip(chat):
    commands = create_command(Intent.START_LIFE_MODE), create_command(Intent.CHANGE_EQUIPMENT)

    (reply,) = chat.send_interpreted(*commands, body="away until Friday. the hotel has dumbbells")
    chat.approve(reply)

    assert chat.get_life_mode()["equipment"] == ["dumbbells"]


def test_amount_to_take_off_changes_no_lift(chat):
    assert chat.send("Take 10 pounds off")["proposal"] is None


def test_goal_weight_gives_no_weigh_in_card(chat):
    assert chat.send("I want to get to 80kg")["weigh_in_card"] is None
