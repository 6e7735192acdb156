import datetime as dt

import pytest

from loadstar.coach.interpretation.types import DateRange, Intent
from loadstar.exercises.types import Muscle
from tests.upkeep.helpers import create_cardio

DECEMBER = DateRange(dt.date(2026, 12, 1), dt.date(2026, 12, 31))
JANUARY = DateRange(dt.date(2027, 1, 1), dt.date(2027, 1, 31))


def test_period_lists_only_its_own_sets(log_squats, ask):
    for kg in (100, 102.5, 105, 107.5):
        log_squats(kg, 5, 5)

    reply = ask(Intent.ASK_HISTORY, exercise_id="back_squat", date_range=JANUARY)

    assert reply.text.splitlines() == [
        "You did back squat in 3 sessions in January.",
        "• Mon 11 Jan: 100 kg × 5, 5",
        "• Mon 18 Jan: 102.5 kg × 5, 5",
        "• Mon 25 Jan: 105 kg × 5, 5",
    ]


def test_empty_period_says_so(log_squats, ask):
    log_squats(100, 5)

    reply = ask(Intent.ASK_HISTORY, exercise_id="back_squat", date_range=DECEMBER)

    assert reply.text.startswith("I have no back squat sets logged in December.")


def test_exercise_without_sets_says_so(phone, ask):
    reply = ask(Intent.ASK_HISTORY, exercise_id="back_squat")

    assert reply.text == "I don’t have any back squat sets logged yet."


def test_last_performance_has_its_date_and_sets(log_squats, ask):
    log_squats(100, 5, 5, 4)

    reply = ask(Intent.ASK_HISTORY, exercise_id="back_squat")

    assert reply.text == "Your last back squat was on Monday 11 January: 100 kg × 5, 5, 4."


def test_weights_are_in_the_users_unit(phone, log_squats, ask):
    log_squats(100, 5)
    phone.change_plan({"kind": "change_units", "weight_unit": "lb"})

    assert "220.5 lb × 5" in ask(Intent.ASK_HISTORY, exercise_id="back_squat").text


def test_record_ignores_sets_of_over_12_reps(log_squats, ask):
    log_squats(100, 5)
    log_squats(60, 30)

    reply = ask(Intent.ASK_HISTORY, "what's my squat PR?", "back_squat")

    assert "is 100 kg × 5 on Monday 11 January" in reply.text


def test_record_ignores_deleted_sets(phone, log_squats, ask):
    log_squats(100, 5)
    (item,) = log_squats(120, 5)
    phone.sync(phone.create_edit(item, is_deleted=True))

    assert "120" not in ask(Intent.ASK_HISTORY, "best squat?", "back_squat").text


def test_record_ignores_other_users(log_squats, create_phone, ask):
    log_squats(100, 5)
    other_phone = create_phone()
    other_phone.onboard()
    other_phone.perform_squats({"kg": 120})

    assert "120" not in ask(Intent.ASK_HISTORY, "best squat?", "back_squat").text


def test_volume_counts_half_a_set_for_a_secondary_muscle(log_squats, ask):
    log_squats(100, 5, 5, 5)

    reply = ask(Intent.ASK_HISTORY, muscles=(Muscle.GLUTES,))

    assert "Glutes: 0 sets this week, 1.5 sets last week" in reply.text


def test_attendance_counts_only_the_sessions_that_took_place(log_squats, ask):
    log_squats(100, 5)
    log_squats(100, 5)

    reply = ask(Intent.ASK_HISTORY, "how many sessions did I miss?", date_range=JANUARY)

    assert reply.text.startswith("You’ve logged 2 sessions in January.")


def test_total_names_the_missing_lift(log_squats, ask):
    log_squats(100, 5)

    assert ask(Intent.ASK_HISTORY, "what's my SBD?").text.startswith("I need a logged bench press")


@pytest.mark.parametrize("text", ["my best triple?", "what's my 3RM", "heaviest for 3"])
def test_rep_record_is_the_heaviest_set_of_that_many_reps(log_squats, ask, text):
    log_squats(100, 8)
    log_squats(110, 3)
    log_squats(120, 1)

    assert "110 kg × 3" in ask(Intent.ASK_HISTORY, text, "back_squat").text


def test_list_of_records_includes_a_heavier_single(log_squats, ask):
    log_squats(100, 8)
    log_squats(120, 1)

    assert "(heaviest 120 kg × 1)" in ask(Intent.ASK_HISTORY, "what are my PRs?").text


def test_runs_are_counted(phone, clock, ask):
    phone.sync(create_cardio(phone, clock))

    assert "1 run (30 min)" in ask(Intent.ASK_HISTORY, "how many runs did I do?").text


def test_streak_is_stated(phone, ask):
    phone.perform_squats({})

    assert ask(Intent.ASK_HISTORY, "what's my streak?").text.startswith("Your streak is at 1 day.")


def test_weigh_in_in_pounds_keeps_its_decimal(create_chat):
    chat = create_chat(weight_unit="lb")
    chat.request(Intent.LOG_WEIGHT, text="log 175.4", weight=175.4)

    reply = chat.request(Intent.ASK_HISTORY, text="what do I weigh")

    assert reply["body"].startswith("You weighed 175.4 lb today")


def test_question_about_the_starting_weight_names_the_first_weigh_in(chat, clock):
    chat.request(Intent.LOG_WEIGHT, text="log 81.5", weight=81.5)
    clock.advance(days=10)
    chat.request(Intent.LOG_WEIGHT, text="log 80.2", weight=80.2)

    reply = chat.request(Intent.ASK_HISTORY, text="what did I weigh when I started")

    assert "from 81.5 kg" in reply["body"]
