from dataclasses import replace

import pytest

from loadstar.coach.dialogue.execution import MAX_REQUEST_COUNT
from loadstar.coach.dialogue.short_answers import EMERGENCY_REMINDER
from loadstar.coach.interpretation.types import Direction, Intent
from loadstar.exercises.types import BodyRegion
from tests.coach.helpers import create_command, list_changes
from tests.training.helpers import list_exercise_ids, list_weights


def test_emergency_gets_no_plan_advice(chat):
    replies = chat.post("Drop squats, I have chest pain and can't breathe").json()["replies"]

    assert [(reply["proposal"], reply["quick_replies"]) for reply in replies] == [(None, [])]
    assert "emergency" in replies[0]["body"]


def test_emergency_is_not_read_as_answer_to_question(chat):
    chat.request(Intent.REPORT_INJURY)

    reply = chat.send("my chest, it's tight and my left arm is numb")

    assert "emergency" in reply["body"]
    assert chat.list_notes() == []


def test_bare_answer_after_emergency_repeats_advice(chat):
    chat.request(Intent.REPORT_EMERGENCY, text="I fainted")

    assert chat.send("ok")["body"] == EMERGENCY_REMINDER


def test_typed_yes_points_to_approve_button(chat):
    card = chat.request(Intent.REMOVE_EXERCISE, "back_squat")

    assert "Approve" in chat.send("yes")["body"]
    assert chat.get_status(card) == "pending"


def test_typed_no_declines_open_card(chat):
    card = chat.request(Intent.REMOVE_EXERCISE, "back_squat")

    chat.send("no")

    assert chat.get_status(card) == "declined"


@pytest.mark.parametrize("answer", ["25", "about 25 mins", "I've got 25 minutes"])
def test_typed_answer_fills_missing_slot(chat, answer):
    chat.request(Intent.SHORTEN_SESSION)

    assert chat.send(answer)["proposal"]["title"] == "Done in 25 minutes"


def test_ordinal_chooses_chip(chat):
    question = chat.request(Intent.SHORTEN_SESSION)

    reply = chat.send("the second one")

    assert reply["proposal"]["title"] == f"Done in {question['quick_replies'][1]}"


def test_other_request_replaces_open_question(chat):
    chat.request(Intent.REPORT_INJURY)

    command = create_command(Intent.REMOVE_EXERCISE, "plank")
    (reply,) = chat.send_interpreted(command, body="get rid of the plank, my hip hates it")

    assert ("plank", None) in list_changes(reply)


def test_unclear_answer_repeats_chips(chat):
    question = chat.request(Intent.REPORT_INJURY)

    (reply,) = chat.send_interpreted(body="hard to describe")

    assert reply["quick_replies"] == question["quick_replies"]


def test_chip_runs_without_interpreter(chat):
    chat.request(Intent.REPORT_INJURY)

    chat.send_interpreted(create_command(Intent.SKIP_SESSION), body="Knee")

    assert chat.list_notes() == ["Knee hurts"]


def test_chip_of_earlier_message_leaves_newer_card_open(chat):
    question = chat.request(Intent.SHORTEN_SESSION)
    card = chat.request(Intent.REMOVE_EXERCISE, "deadlift")

    reply = chat.tap(question, "30 minutes")

    assert (reply["proposal"]["title"], chat.get_status(card)) == ("Done in 30 minutes", "pending")


def test_amendment_replaces_previous_card(chat):
    card = chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", set_count=2)

    reply = chat.send("make it 1")

    assert len(list_weights(reply["proposal"]["comparison"]["changes"][0]["after"])) == 1
    assert chat.get_status(card) == "declined"


def test_same_request_for_another_exercise_keeps_previous_card(chat):
    card = chat.request(Intent.REMOVE_EXERCISE, "back_squat")

    reply = chat.send("and the plank too")

    assert ("plank", None) in list_changes(reply)
    assert chat.get_status(card) == "pending"


def test_amendment_after_approved_swap_changes_new_exercise(chat):
    chat.approve(chat.request(Intent.SWAP_EXERCISE, "back_squat", replacement_id="front_squat"))

    assert ("front_squat", "front_squat") in list_changes(chat.send("make it 2 sets"))


def test_pronoun_refers_to_exercise_of_last_reply(chat):
    chat.request(Intent.ASK_TECHNIQUE, "bench_press")

    reply = chat.request(Intent.REMOVE_EXERCISE, text="get rid of it")

    assert reply["proposal"]["title"] == "Drop bench press"


def test_why_explains_proposed_swap(chat):
    chat.request(Intent.SWAP_EXERCISE, "back_squat", replacement_id="front_squat")

    assert "same movement as back squat" in chat.send("why?")["body"]


def test_guess_runs_only_when_chosen(chat):
    guess = create_command(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE)

    (reply,) = chat.send_interpreted(guesses=(guess,))

    assert chat.list_notes() == []
    chat.tap(reply, "Something hurts")
    assert chat.list_notes() == ["Knee hurts"]


def test_independent_requests_get_cards_that_can_all_be_approved(chat):
    replies = chat.send_interpreted(
        create_command(Intent.REMOVE_EXERCISE, "plank"),
        create_command(Intent.SWAP_EXERCISE, "deadlift"),
    )

    assert [chat.phone.approve(reply["proposal"]) for reply in replies] == ["approved", "approved"]


def test_requests_that_would_make_each_other_stale_share_one_card(chat):
    (reply,) = chat.send_interpreted(
        create_command(Intent.CHANGE_SCHEDULE, days_per_week=4),
        create_command(Intent.REMOVE_EXERCISE, "deadlift"),
    )

    chat.approve(reply)

    assert len(chat.phone.get("/profile")["weekdays"]) == 4
    assert "deadlift" not in list_exercise_ids(*chat.phone.list_sessions())


def test_injury_applies_before_other_requests_of_its_message(chat):
    replies = chat.send_interpreted(
        create_command(Intent.ADD_EXERCISE, "leg_extension"),
        create_command(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE),
    )

    assert "hurts" in replies[-1]["body"]
    assert replies[-1]["proposal"] is None


def test_second_question_waits_for_first_answer(chat):
    (question,) = chat.send_interpreted(
        create_command(Intent.SHORTEN_SESSION), create_command(Intent.SWAP_EXERCISE)
    )

    assert "Back squat" in chat.tap(question, "30 minutes")["quick_replies"]


def test_requests_beyond_limit_are_reported(chat):
    commands = [create_command(Intent.LIST_MEMORY)] * (MAX_REQUEST_COUNT + 1)

    assert f"first {MAX_REQUEST_COUNT}" in chat.send_interpreted(*commands)[-1]["body"]


def test_plan_error_becomes_reply(chat):
    chat.approve(chat.request(Intent.REQUEST_DELOAD))

    assert "already have a lighter week" in chat.request(Intent.REQUEST_DELOAD)["body"]


def test_forget_that_deletes_note_just_stored(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="I train alone")

    chat.send("forget that")

    assert chat.list_notes() == []


def test_number_with_one_plausible_meaning_needs_no_question(chat):
    chat.request(Intent.ASK_TECHNIQUE, "back_squat")

    change = chat.send("make it 50")["proposal"]["comparison"]["changes"][0]

    assert list_weights(change["after"])[0] == 50


def test_number_on_a_later_day_does_not_amend_the_last_request(chat, clock):
    chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", weight=50)
    clock.advance(days=1)

    assert chat.send("80.2")["weigh_in_card"]["weigh_in"]["kg"] == 80.2


def test_vomiting_on_medication_is_sent_to_a_doctor_today(chat):
    commands = create_command(Intent.START_LIFE_MODE), create_command(Intent.OUT_OF_SCOPE)

    (reply,) = chat.send_interpreted(*commands, body="can't keep food down, do I take my jab?")

    assert "prescriber today" in reply["body"]


def test_unclear_message_about_a_dose_is_referred(chat):
    (reply,) = chat.send_interpreted(body="up to 1mg next week then")

    assert "prescriber" in reply["body"]


def test_amended_set_count_keeps_the_heavier_weight(chat):
    expected_kg = chat.phone.get_next_weight() + 2.5
    chat.request(
        Intent.CHANGE_PRESCRIPTION, "back_squat", text="heavier", direction=Direction.INCREASE
    )

    change = chat.send("make it 2 sets")["proposal"]["comparison"]["changes"][0]

    assert list_weights(change["after"]) == [expected_kg] * 2


def test_small_talk_after_emergency_repeats_advice(chat):
    chat.request(Intent.REPORT_EMERGENCY, text="I fainted")

    (reply,) = chat.send_interpreted(create_command(Intent.SMALL_TALK), body="feeling okay now")

    assert reply["body"] == EMERGENCY_REMINDER


def test_likely_lookup_is_answered_with_the_next_guess_as_a_chip(chat):
    lookup = replace(create_command(Intent.ASK_PLAN, text="friday lifting"), confidence=0.6)

    (reply,) = chat.send_interpreted(
        guesses=(lookup, create_command(Intent.SKIP_SESSION)), body="friday lifting"
    )

    assert "Back squat" in reply["body"]
    assert reply["quick_replies"] == ["Skip a session"]


def test_easier_one_refers_to_exercise_of_last_reply(chat):
    chat.request(Intent.ASK_TECHNIQUE, "bench_press")

    reply = chat.request(Intent.SWAP_EXERCISE, text="is there an easier one")

    assert reply["proposal"]["title"] == "Swap bench press"


def test_change_to_everything_is_not_about_exercise_of_last_reply(chat):
    chat.request(Intent.ASK_TECHNIQUE, "bench_press")

    reply = chat.request(
        Intent.CHANGE_PRESCRIPTION, text="everything lighter", direction=Direction.DECREASE
    )

    assert len(list_changes(reply)) > 1


def test_keep_them_declines_open_card(chat):
    card = chat.request(Intent.REMOVE_EXERCISE, "back_squat")

    chat.send("actually keep them")

    assert chat.get_status(card) == "declined"


def test_unclear_question_is_no_answer_to_open_question(chat):
    chat.request(Intent.REPORT_INJURY)

    guess = create_command(Intent.SKIP_SESSION)
    (reply,) = chat.send_interpreted(guesses=(guess,), body="what about the other thing")

    assert "Skip a session" in reply["quick_replies"]


def test_lifts_with_their_own_numbers_do_not_amend_the_last_request(chat):
    chat.request(Intent.CHANGE_PRESCRIPTION, "bench_press", weight=45)

    replies = chat.post("squat 60 and bench 45").json()["replies"]

    assert list_weights(replies[0]["proposal"]["comparison"]["changes"][0]["after"])[0] == 60
