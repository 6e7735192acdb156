"""Messages that correct the one before."""

from loadstar.coach.interpretation.types import Intent
from loadstar.exercises.types import BodyRegion


def list_card_statuses(chat, card_name):
    """Newest first."""
    return [item[card_name]["status"] for item in chat.list_messages() if item[card_name]]


def test_corrected_weight_discards_the_first_card(chat):
    chat.request(Intent.LOG_WEIGHT, text="weighed 80.4", weight=80.4)

    chat.request(Intent.LOG_WEIGHT, text="no, 80.9", weight=80.9)

    assert list_card_statuses(chat, "weigh_in_card") == ["pending", "discarded"]


def test_corrected_weight_keeps_its_date(chat):
    chat.request(Intent.LOG_WEIGHT, text="weighed 80.4 yesterday", weight=80.4)

    reply = chat.request(Intent.LOG_WEIGHT, text="no, 80.9", weight=80.9)

    assert reply["weigh_in_card"]["weigh_in"]["date"] == "2027-01-10"


def test_corrected_amount_keeps_the_other_foods(chat):
    chat.request(Intent.LOG_MEAL, text="a banana and an apple")

    reply = chat.request(Intent.LOG_MEAL, text="actually it was two apples")

    assert [entry["quantity"] for entry in reply["meal_card"]["meal"]["entries"]] == [1, 2]
    assert list_card_statuses(chat, "meal_card") == ["pending", "discarded"]


def test_added_food_joins_the_open_meal(chat):
    chat.request(Intent.LOG_MEAL, text="a banana")

    reply = chat.request(Intent.LOG_MEAL, text="and an apple")

    assert len(reply["meal_card"]["meal"]["entries"]) == 2


def test_other_meal_leaves_the_first_meal_open(chat):
    chat.request(Intent.LOG_MEAL, text="a banana")

    chat.request(Intent.LOG_MEAL, text="and an apple for lunch")

    assert list_card_statuses(chat, "meal_card") == ["pending", "pending"]


def test_corrected_injury_offers_to_clear_the_other(chat):
    chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE)
    chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.HIP)

    reply = chat.request(Intent.REPORT_INJURY, text="sorry, the hip", body_region=BodyRegion.HIP)

    assert reply["quick_replies"] == ["My knee is fine"]


def test_deleted_injury_is_not_offered_for_correction(chat):
    chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE)
    (item,) = chat.phone.get("/memory")["items"]
    chat.phone.client.delete(f"/memory/{item['id']}").raise_for_status()

    reply = chat.request(Intent.REPORT_INJURY, text="sorry, the hip", body_region=BodyRegion.HIP)

    assert reply["quick_replies"] == []
