import pytest

from loadstar.coach.interpretation.types import Intent


def get_grams(reply):
    return {entry["name"]: entry["grams"] for entry in reply["meal_card"]["meal"]["entries"]}


@pytest.fixture
def lunch(chat):
    return chat.request(Intent.LOG_MEAL, text="lentil soup and two slices of bread")


def test_amount_corrects_the_food_with_that_unit(chat, lunch):
    reply = chat.request(Intent.LOG_MEAL, text="actually it was four slices")

    assert get_grams(reply) == get_grams(lunch) | {"Bread": 2 * get_grams(lunch)["Bread"]}


def test_grams_under_a_meal_card_are_not_a_weigh_in(chat):
    chat.request(Intent.LOG_MEAL, text="100g of rice")

    reply = chat.request(Intent.LOG_WEIGHT, text="actually it was 200g", weight=200)

    assert get_grams(reply) == {"Rice": 200}


def test_ambiguous_amount_leaves_the_foods_unchanged(chat, lunch):
    reply = chat.request(Intent.LOG_MEAL, text="actually it was 200g")

    assert get_grams(reply) == get_grams(lunch)


@pytest.mark.usefixtures("lunch")
def test_meal_can_be_confirmed_after_an_unclear_correction(chat):
    chat.send_interpreted(body="no it was more than that")

    chat.send("yes")

    statuses = [item["meal_card"]["status"] for item in chat.list_messages() if item["meal_card"]]
    assert statuses == ["saved", "discarded"]


@pytest.mark.usefixtures("lunch")
def test_request_to_log_an_earlier_card_says_that_nothing_was_logged(chat):
    chat.request(Intent.ASK_PLAN)

    assert chat.send("log it")["body"].startswith("I haven’t logged anything")
