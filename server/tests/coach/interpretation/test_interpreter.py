import datetime as dt

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from loadstar.coach.interpretation.interpreter import interpret_message
from loadstar.coach.interpretation.slots import extract_all_slots, extract_slots
from loadstar.coach.interpretation.types import Intent, Interpretation

TODAY = dt.date(2027, 1, 13)
SLOT_TEXT = (
    "0 1 3 31 45 999 999999 82.5 x kg sets reps of to from for until ago next last the 31st 2/30 "
    "0001-01-01 9999-12-31 days years week february friday squats instead back hour not , ."
)


def list_intents(text):
    return [command.intent for command in interpret_message(text, TODAY).commands]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("remove lunges and what's on friday?", ["remove_exercise", "ask_plan"]),
        ("My knee hurts. Also, how much protein is left?", ["report_injury", "ask_nutrition"]),
        (
            "remove the flyes, add dips and move today to thursday",
            ["remove_exercise", "add_exercise", "move_session"],
        ),
    ],
)
def test_each_request_becomes_a_command(text, expected):
    assert list_intents(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I had eggs, toast and a banana", "log_meal"),
        ("I only have dumbbells and a bench", "change_equipment"),
        ("running late, only have 20 minutes", "shorten_session"),
        ("hey coach, remove the leg curls. thanks a lot", "remove_exercise"),
    ],
)
def test_one_request_with_several_clauses_is_not_split(text, expected):
    assert list_intents(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("my lifts are stalling and I'm tired, let's deload", "request_deload"),
        ("what's my calorie target again, i forgot", "ask_nutrition"),
        ("is creatine worth it, my brother takes it", "ask_concept"),
    ],
)
def test_remark_is_not_a_second_command(text, expected):
    assert list_intents(text) == [expected]


def test_command_keeps_its_typed_text():
    commands = interpret_message("Remove Lunges, and what's on Friday?", TODAY).commands

    assert [command.text for command in commands] == ["Remove Lunges", "what's on Friday?"]


def test_pronoun_refers_to_exercise_of_previous_request():
    commands = interpret_message("add dips to my plan. how do I do them?", TODAY).commands

    assert commands[1].slots.exercise.text == "dips"


def test_unclear_message_has_guesses_and_no_commands():
    interpretation = interpret_message("the thing with the other one", TODAY)

    assert (len(interpretation.commands), len(interpretation.guesses)) == (0, 3)


def test_unclear_request_keeps_the_clear_one():
    interpretation = interpret_message("remove lunges. also the thing with the other one", TODAY)

    assert [command.intent for command in interpretation.commands] == ["remove_exercise"]
    assert {guess.text for guess in interpretation.guesses} == {"the thing with the other one"}


@pytest.mark.parametrize("text", ["", "   ", "💪🔥", "?!...", "xqzjv kwpfh", "\n\n"])
def test_message_without_known_words_has_no_reading(text):
    assert interpret_message(text, TODAY) == Interpretation(commands=(), guesses=())


def test_emoji_do_not_change_the_intent():
    assert list_intents("remove lunges 😤😤") == ["remove_exercise"]


@pytest.mark.parametrize("text", ["a" * 2000, "9" * 2000, "skip today, " * 166])
def test_longest_message_has_at_most_four_commands(text):
    assert len(list_intents(text)) <= 4


@settings(max_examples=50, deadline=None)
@given(st.text(max_size=200))
def test_arbitrary_text_has_at_most_three_guesses(text):
    assert len(interpret_message(text, TODAY).guesses) <= 3


@settings(max_examples=200, deadline=None)
@given(st.lists(st.sampled_from(SLOT_TEXT.split()), max_size=8).map(" ".join))
def test_any_order_of_slot_words_is_read_without_error(text):
    extract_all_slots(text, TODAY)
    for intent in Intent:
        extract_slots(intent, text, TODAY)


@pytest.mark.parametrize("text", ["Add 5 kg to my deadlift", "add 2.5kg to bench"])
def test_weight_added_to_an_exercise_changes_its_prescription(text):
    assert list_intents(text) == [Intent.CHANGE_PRESCRIPTION]


@pytest.mark.parametrize(
    "text", ["add 10 kg hammer curls to my plan", "add dumbbell curls at 10 kg"]
)
def test_exercise_added_at_a_weight_is_an_addition(text):
    assert list_intents(text) == [Intent.ADD_EXERCISE]


def test_rescheduling_is_a_move():
    assert list_intents("rescheduling today's workout") == [Intent.MOVE_SESSION]


@pytest.mark.parametrize("text", ["benched 80 for 8 today", "new PR on bench 100kg!"])
def test_finished_set_is_a_log(text):
    assert list_intents(text) == [Intent.LOG_SETS]


def test_terse_requests_of_one_intent_are_all_commands():
    assert list_intents("squat 60 and bench 45") == [Intent.CHANGE_PRESCRIPTION] * 2
