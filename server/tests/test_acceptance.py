"""Acceptance checks 5, 8, 10 and 12 are in tests/coach, tests/phases and e2e/flows."""

from loadstar.exercises.catalogue import load_catalogue
from tests.coach.proactive.helpers import create_result, list_prompts
from tests.memory.helpers import list_items, report_injury, request_check
from tests.nutrition.meals.helpers import create_text_meal, list_entry_names
from tests.training.helpers import (
    create_schedule_change,
    get_exercise,
    list_exercise_ids,
    list_sets,
    list_weights,
)
from tests.upkeep.helpers import count_next_week_sets, list_reports, perform_next_session


def count_working_sets(session, *, is_compound):
    return sum(
        len(list_sets(exercise))
        for exercise in session["exercises"]
        if load_catalogue()[exercise["exercise_id"]].is_compound == is_compound
    )


def test_acceptance_check_1_barbell_and_rack_plan_needs_no_bench(new_phone):
    new_phone.onboard(equipment=["barbell", "rack"])

    exercise_ids = list_exercise_ids(*new_phone.list_sessions())

    required = {code for item in exercise_ids for code in load_catalogue()[item].required_equipment}
    assert required == {"barbell", "rack"}


def test_acceptance_check_2_squat_progresses_with_history(phone, clock):
    phone.perform_squats({"kg": 97.5, "rir": 2}, {"kg": 97.5, "rir": 2})
    clock.advance(days=7)

    phone.perform_squats({"kg": 100, "reps": 5, "rir": 2})

    squat = phone.get_next_exercise("back_squat")
    assert set(list_weights(squat)) == {102.5}
    assert list_weights(squat, "warmup") == [40, 62.5, 82.5]


def test_acceptance_check_2_squat_progresses_on_a_new_account(phone):
    phone.perform_squats({"kg": 100, "reps": 5, "rir": 2})

    squat = phone.get_next_exercise("back_squat")
    assert set(list_weights(squat)) == {102.5}
    assert list_weights(squat, "warmup") == [40, 62.5, 82.5]


def test_acceptance_check_3_first_set_calibrates_the_remaining_sets(phone, first_session):
    phone.sync(phone.create_set(first_session, "bench_press", kg=60, reps=10))

    bench_press = get_exercise(phone.get_session(first_session), "bench_press")
    assert set(list_weights(bench_press)[1:]) == {60}


def test_acceptance_check_3_first_set_calibrates_the_next_session(phone):
    phone.perform_squats({"kg": 60, "reps": 10, "rir": 2})

    assert phone.get_next_weight("back_squat") == 60


def test_acceptance_check_4_injury_awaits_check_after_14_days_and_no_removes_it(phone, clock):
    report_injury(phone, "knee")
    clock.advance(days=14)
    (item,) = list_items(phone)
    assert item["status"] == "awaiting_check"

    request_check(phone, item, is_still_hurting=False)

    assert list_items(phone) == []


def test_acceptance_check_6_upkeep_adds_two_chest_sets(phone, clock, run_jobs):
    planned_count = count_next_week_sets(phone, "chest")
    for _ in range(3):
        perform_next_session(phone, skipped_exercise_ids={"cable_fly"})
        clock.advance(days=2)
    clock.advance(hours=11)

    run_jobs()

    (report,) = list_reports(phone)
    (change,) = (item for item in report["changes"] if item["muscle"] == "chest")
    assert (change["kind"], change["set_count_change"]) == ("sets_added", 2)
    assert change["reason"].startswith("6 sets last week")
    assert count_next_week_sets(phone, "chest") == planned_count + 2


def test_acceptance_check_7_queued_set_and_text_meal_reach_the_server(phone, first_session, clock):
    queued_items = [phone.create_set(first_session), create_text_meal(phone, "a banana")]
    clock.advance(hours=2)

    phone.sync(*queued_items)

    assert len(phone.get_logged_sets(first_session)) == 1
    assert list_entry_names(phone) == ["Banana"]


def test_acceptance_check_9_accessory_sets_are_removed_to_meet_the_time_limit(phone):
    phone.change_plan(create_schedule_change(session_minutes=45))
    before = phone.get_next_session()
    # Ten sets of ten or more reps, with their rest, take over ten minutes.
    addition = {"kind": "add_exercise", "exercise_id": "barbell_shrug", "set_count": 10}

    phone.change_plan(addition, scope="session", session=before)

    after = phone.get_session(before)
    requested_set_count = count_working_sets(before, is_compound=False) + 10
    assert after["estimated_minutes"] <= 45
    assert after["trimmed_set_count"] > 0
    assert count_working_sets(after, is_compound=False) < requested_set_count
    assert count_working_sets(after, is_compound=True) == count_working_sets(
        before, is_compound=True
    )


def test_acceptance_check_11_deadlift_record_raises_proactive_message(phone, clock):
    addition = {"kind": "add_exercise", "exercise_id": "deadlift", "set_count": 2}
    for kg in (140, 145):
        session = phone.get_next_session()
        if "deadlift" not in list_exercise_ids(session):
            phone.change_plan(addition, scope="session", session=session)
        start = phone.create_start(session)
        logged_set = phone.create_set(phone.get_session(session), "deadlift", **create_result(kg))
        phone.sync(start, logged_set, phone.create_finish(start))
        clock.advance(days=2)

    (prompt,) = list_prompts(phone)
    assert "Deadlift" in prompt["body"]
    assert "145 kg × 5" in prompt["body"]
