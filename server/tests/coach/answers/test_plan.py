import datetime as dt

from loadstar.coach.interpretation.types import DateRange, Intent
from tests.training.helpers import get_exercise, list_weights

MONDAY = dt.date(2027, 1, 11)
TUESDAY = dt.date(2027, 1, 12)
SUNDAY = dt.date(2027, 1, 17)


def test_next_session_lists_the_planned_sets(first_session, ask):
    weights = list_weights(get_exercise(first_session))

    assert f"• Back squat: {len(weights)} × 5 at {weights[0]:g} kg" in ask(Intent.ASK_PLAN).text


def test_rest_day_names_the_following_session(phone, ask):
    reply = ask(Intent.ASK_PLAN, session_date=TUESDAY)

    assert reply.text == (
        "You have a rest day tomorrow. After that comes Full body B on Wednesday 13 January."
    )


def test_finished_day_is_not_called_a_rest_day(phone, ask):
    phone.perform_squats({})

    assert ask(Intent.ASK_PLAN, session_date=MONDAY).text.startswith("You’ve already done")


def test_week_lists_each_session(phone, ask):
    reply = ask(Intent.ASK_PLAN, date_range=DateRange(MONDAY, SUNDAY))

    dates = [line.split(":")[0] for line in reply.text.splitlines()[1:]]
    assert dates == ["• Mon 11 Jan", "• Wed 13 Jan", "• Fri 15 Jan"]


def test_date_beyond_the_horizon_is_not_called_a_rest_day(phone, ask):
    reply = ask(Intent.ASK_PLAN, session_date=dt.date(2027, 6, 7))

    assert reply.text.startswith("I only plan 3 weeks ahead.")


def test_exercise_has_its_next_date(phone, ask):
    reply = ask(Intent.ASK_PLAN, exercise_id="back_squat")

    assert reply.text.startswith("Your next back squat is today")


def test_unplanned_exercise_offers_to_add_it(phone, ask):
    (choice,) = ask(Intent.ASK_PLAN, exercise_id="power_clean").quick_replies

    assert choice.request.intent == Intent.ADD_EXERCISE


def test_missed_session_points_to_the_next_one(first_session, clock, ask):
    clock.advance(days=1)

    assert f"Next is {first_session['name']} tomorrow" in ask(Intent.REPORT_MISSED_SESSION).text


def test_week_with_nothing_left_is_followed_by_the_next(phone, clock, ask):
    phone.perform_squats({})
    clock.advance(days=6)

    assert "• Mon 18 Jan" in ask(Intent.ASK_PLAN, date_range=DateRange(MONDAY, SUNDAY)).text


def test_week_of_the_block_is_stated(phone, ask):
    assert ask(Intent.ASK_PLAN, "what week am I on?").text.startswith("You’re in week 1 of 4")


def test_general_question_about_the_running_deload_gets_its_end(phone, ask):
    phone.change_plan({"kind": "start_deload"})

    assert "on Monday 18 January" in ask(Intent.ASK_CONCEPT, "when does my deload end?").text


def test_empty_week_is_followed_by_the_next(phone, clock, ask):
    clock.advance(days=6)

    assert "• Mon 18 Jan" in ask(Intent.ASK_PLAN, date_range=DateRange(MONDAY, SUNDAY)).text


def test_unfinished_session_gets_credit_for_its_sets(phone, clock, ask):
    phone.perform_squats({})
    clock.advance(days=1)

    reply = ask(Intent.REPORT_MISSED_SESSION, "didn't finish last night, can I do the rest?")

    assert reply.text.startswith("Every set you logged counts")


def test_question_about_the_next_deload_says_that_none_is_planned(phone, ask):
    assert ask(Intent.ASK_PLAN, "when is my next deload").text.startswith("You have no deload")
