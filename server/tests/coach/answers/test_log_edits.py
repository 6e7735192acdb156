import pytest

from loadstar.coach.answers.log_edits import ENTRY_TEXT, MEAL_TEXT, WEIGH_IN_TEXT, answer_log_edit
from loadstar.coach.interpretation.types import Intent


@pytest.mark.parametrize(
    ("intent", "text", "expected"),
    [
        (Intent.ASK_HISTORY, "delete my last weigh-in", WEIGH_IN_TEXT),
        (Intent.LOG_WEIGHT, "fix yesterday’s weigh in", WEIGH_IN_TEXT),
        (Intent.LOG_MEAL, "remove the soup from my log", ENTRY_TEXT),
        (Intent.DELETE_MEMORY, "delete my lunch", MEAL_TEXT),
        (Intent.ASK_NUTRITION, "can I edit my breakfast", MEAL_TEXT),
        (Intent.ASK_CONCEPT, "how do I delete a meal", MEAL_TEXT),
    ],
)
def test_request_to_edit_an_entry_says_where(chat, intent, text, expected):
    assert chat.request(intent, text=text)["body"] == expected


def test_unclear_request_to_edit_an_entry_says_where(chat):
    assert chat.send_interpreted(body="delete my lunch")[-1]["body"] == MEAL_TEXT


@pytest.mark.parametrize(
    "text",
    [
        "does creatine change my weigh-ins",
        "can I remove carbs from dinner",
        "should I remove my snack",
        "edit my meal plan",
    ],
)
def test_question_about_diet_is_not_an_edit(text):
    assert answer_log_edit(text) is None
