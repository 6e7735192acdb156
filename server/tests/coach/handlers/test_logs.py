"""`chat.phone` is onboarded at 80 kg."""

import pytest

from loadstar.coach.interpretation.types import Intent
from loadstar.training.engine.units import KG_PER_LB
from tests.coach.helpers import create_command
from tests.nutrition.meals.helpers import list_meals
from tests.weigh_ins.helpers import list_weights


def answer_card(chat, entity, record, **fields):
    data = {name: value for name, value in record.items() if name not in ("id", "revision")}
    item = {"entity": entity, "id": record["id"], "data": data | {"is_deleted": False}}
    chat.phone.sync(chat.phone.create_edit(item, record["revision"], **fields))


def get_newest_card(chat, name):
    return chat.list_messages()[0][name]


def test_stated_meal_is_stored_as_a_draft(chat):
    card = chat.send("just ate a banana")["meal_card"]

    assert (card["status"], card["meal"]["entries"][0]["name"]) == ("pending", "Banana")
    assert [meal["status"] for meal in list_meals(chat.phone)] == ["draft"]


@pytest.mark.parametrize(
    ("fields", "expected"), [({"status": "saved"}, "saved"), ({"is_deleted": True}, "discarded")]
)
def test_meal_card_shows_its_answer(chat, fields, expected):
    meal = chat.send("just ate a banana")["meal_card"]["meal"]

    answer_card(chat, "meal", meal, **fields)

    assert get_newest_card(chat, "meal_card")["status"] == expected


def test_meal_of_yesterday_has_that_date(chat):
    reply = chat.request(Intent.LOG_MEAL, text="I had a banana yesterday")

    assert reply["meal_card"]["meal"]["date"] == "2027-01-10"


def test_unknown_item_is_named_in_the_reply(chat):
    assert "“zzqxv”" in chat.request(Intent.LOG_MEAL, text="a banana, zzqxv")["body"].lower()


@pytest.mark.parametrize("text", ["Log a meal", "log my lunch", "zzqxv"])
def test_message_without_a_known_food_stores_nothing(chat, text):
    reply = chat.request(Intent.LOG_MEAL, text=text)

    assert (reply["meal_card"], list_meals(chat.phone)) == (None, [])


def test_list_of_disliked_foods_is_not_a_meal(chat):
    reply = chat.send("I hate legumes, seeds, rice, potatoes, quinoa, bananas and apples")

    assert (reply["meal_card"], list_meals(chat.phone)) == (None, [])


@pytest.mark.parametrize(
    ("answer", "expected"), [("yes", ["saved"]), ("log it", ["saved"]), ("no", [])]
)
def test_typed_answer_settles_the_meal(chat, answer, expected):
    chat.send("just ate a banana")

    chat.send(answer)

    assert [meal["status"] for meal in list_meals(chat.phone)] == expected


def test_typed_yes_reports_a_meal_that_cannot_be_saved(chat):
    chat.request(Intent.LOG_MEAL, text="900 g butter")

    assert "Check the amount" in chat.send("yes")["body"]


def test_queued_tap_after_a_typed_yes_is_no_conflict(chat):
    meal = chat.send("just ate a banana")["meal_card"]["meal"]
    chat.send("yes")

    answer_card(chat, "meal", meal, is_deleted=True)

    assert list_meals(chat.phone) == []


@pytest.mark.parametrize(("answer", "expected_kg"), [("yes", 79.6), ("no", 80)])
def test_typed_answer_settles_the_weigh_in(chat, answer, expected_kg):
    chat.send("weighed 79.6 today")

    chat.send(answer)

    assert chat.phone.get("/profile")["bodyweight_kg"] == expected_kg


def test_typed_yes_saves_every_card_of_a_message(chat):
    chat.send_interpreted(
        create_command(Intent.LOG_MEAL, text="a banana"),
        create_command(Intent.LOG_WEIGHT, weight=79.6),
    )

    chat.send("yes")

    assert (list_meals(chat.phone)[0]["status"], len(list_weights(chat.phone))) == ("saved", 1)


def test_typed_yes_ignores_the_card_of_an_earlier_message(chat):
    chat.send("weighed 79.6 today")
    chat.send("what's my next session?")

    chat.send("ok")

    assert list_weights(chat.phone) == []


@pytest.mark.parametrize(("text", "expected"), [("log 79.6", "saved"), ("log 110", "pending")])
def test_instruction_saves_a_plausible_weight_at_once(chat, text, expected):
    reply = chat.request(Intent.LOG_WEIGHT, text=text, weight=float(text.split()[1]))

    assert reply["weigh_in_card"]["status"] == expected


def test_undo_discards_a_weight_saved_at_once(chat):
    chat.request(Intent.LOG_WEIGHT, text="log 79.6", weight=79.6)

    chat.send("undo")

    assert list_weights(chat.phone) == []


def test_stated_weight_is_not_stored_until_it_is_confirmed(chat):
    card = chat.send("weighed 79.6 today")["weigh_in_card"]

    assert (card["status"], card["weigh_in"]["kg"]) == ("pending", 79.6)
    assert list_weights(chat.phone) == []


@pytest.mark.parametrize(("is_deleted", "expected"), [(False, "saved"), (True, "discarded")])
def test_weigh_in_card_shows_its_answer(chat, is_deleted, expected):
    weigh_in = chat.send("weighed 79.6 today")["weigh_in_card"]["weigh_in"]

    answer_card(chat, "weigh_in", weigh_in, is_deleted=is_deleted)

    assert get_newest_card(chat, "weigh_in_card")["status"] == expected


@pytest.mark.parametrize(
    ("text", "expected_kg"),
    [
        ("I weigh 176 pounds", 176 * KG_PER_LB),
        ("weighed 176 this morning", 176 * KG_PER_LB),
        ("12 stone 8 this morning", 176 * KG_PER_LB),
        ("scale says 176 kg", 176),
        ("weighed 110 this morning", 110),
    ],
)
def test_unit_is_the_stated_or_the_only_plausible_one(chat, text, expected_kg):
    assert chat.send(text)["weigh_in_card"]["weigh_in"]["kg"] == pytest.approx(expected_kg)


def test_unusual_weight_is_compared_with_the_last(chat):
    assert "80 kg" in chat.send("weighed 110 this morning")["body"]


def test_missing_weight_is_asked_for(chat):
    chat.request(Intent.LOG_WEIGHT, text="Log my weight")

    assert chat.send("79.5")["weigh_in_card"]["weigh_in"]["kg"] == 79.5


def test_weight_out_of_range_gets_the_limits_and_no_card(chat):
    reply = chat.request(Intent.LOG_WEIGHT, weight=800)

    assert reply["weigh_in_card"] is None
    assert "30 to 300 kg" in reply["body"]


def test_weight_beside_an_exercise_is_not_logged_unconfirmed(chat):
    reply = chat.request(Intent.LOG_WEIGHT, text="log 80 kg for bench", weight=80)

    assert reply["weigh_in_card"]["status"] == "pending"


def test_food_over_the_limit_asks_for_an_edit(chat):
    assert "Tap Edit" in chat.request(Intent.LOG_MEAL, text="I ate 9 kg of rice")["body"]
