import datetime as dt

import pytest
from sqlalchemy import select

from loadstar.training.plans.models import PlanDecision
from tests.accounts.helpers import run_concurrently
from tests.training.helpers import create_swap, get_exercise, list_weights


def load_decision_reasons(db):
    """Keyed by exercise id, oldest first."""
    reasons = {}
    for decision in db.scalars(select(PlanDecision).order_by(PlanDecision.id)):
        reasons.setdefault(decision.exercise_id, []).append(decision.reason)
    return reasons


def test_missed_session_is_offered_next(phone, first_session, clock):
    clock.advance(days=1)

    assert phone.get_next_session() == first_session | {"date": "2027-01-13"}


def test_finished_session_advances_the_rotation(phone):
    second_session = phone.list_sessions()[1]

    phone.perform_squats({})

    next_session = phone.get_next_session()
    assert (next_session["id"], next_session["date"]) == (second_session["id"], "2027-01-13")


def test_session_started_on_a_rest_day_replaces_the_next_training_day(phone, clock):
    phone.perform_squats({})
    clock.advance(days=1)

    phone.sync(phone.create_start(phone.get_next_session()))

    assert [item["date"] for item in phone.list_sessions("in_progress")] == ["2027-01-12"]
    assert phone.get_next_session()["date"] == "2027-01-15"


def test_session_keeps_its_start_date_across_midnight(phone, first_session, clock):
    clock.advance(hours=14, minutes=50)
    start = phone.create_start(first_session)
    phone.sync(start)
    clock.advance(minutes=30)

    phone.sync(phone.create_set(first_session), phone.create_finish(start))

    assert phone.get_session(first_session)["date"] == "2027-01-11"


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("Asia/Tokyo", ("2027-01-12", "2027-01-13")), ("America/Los_Angeles", ("2027-01-11",) * 2)],
)
def test_today_follows_the_time_zone(phone, clock, time_zone, expected):
    clock.advance(hours=11)

    phone.client.patch("/me", json={"time_zone": time_zone})

    assert (phone.get("/plan")["today"], phone.get_next_session()["date"]) == expected


def test_session_keeps_its_date_after_a_change_of_time_zone(phone, first_session, clock):
    # 23:30 on Monday in Los Angeles, and Tuesday in Tokyo.
    clock.set_time(dt.datetime(2027, 1, 12, 7, 30, tzinfo=dt.UTC))
    start = phone.create_start(first_session, date="2027-01-11")
    phone.client.patch("/me", json={"time_zone": "Asia/Tokyo"})

    phone.sync(phone.create_finish(start))

    assert phone.get("/history")["sessions"][0]["date"] == "2027-01-11"


def test_plan_resumes_lighter_after_months_away(phone, clock, user, create_phone):
    phone.perform_squats({"kg": 100, "rir": 2})
    next_session = phone.get_next_session()
    clock.advance(weeks=26)

    returning_phone = create_phone(user)

    resumed = returning_phone.get_next_session()
    assert (resumed["id"], resumed["date"]) == (next_session["id"], "2027-07-12")
    assert returning_phone.get_next_weight() == 90


def test_concurrent_reads_on_a_new_day_agree(phone, clock):
    clock.advance(days=9)

    first, *others = run_concurrently(lambda: phone.get("/plan"), 3)

    assert others == [first, first]


def test_every_target_has_a_decision_with_its_reason(phone, db):
    phone.perform_squats({"kg": 100, "rir": 2})

    sessions = phone.list_sessions()

    reasons = load_decision_reasons(db)
    for exercise in (item for session in sessions for item in session["exercises"]):
        assert reasons[exercise["exercise_id"]][-1] == exercise["reason"]["text"]


def test_unchanged_plan_writes_no_decision(phone, db, clock):
    reasons = load_decision_reasons(db)
    clock.advance(days=3)

    phone.get("/plan")

    assert load_decision_reasons(db) == reasons


def test_first_working_set_ends_the_calibration(phone, first_session):
    assert get_exercise(first_session)["is_calibration"]

    phone.sync(phone.create_set(first_session, kg=60, reps=20))

    squat = get_exercise(phone.get_session(first_session))
    assert not squat["is_calibration"]
    assert set(list_weights(squat)[1:]) == {75}


def test_confirmed_first_set_keeps_its_load_for_the_session(phone, first_session):
    phone.sync(phone.create_set(first_session, kg=100, reps=5, rir=2))

    assert set(list_weights(get_exercise(phone.get_session(first_session)))[1:]) == {100}


def test_warmup_changes_no_target(phone, first_session):
    phone.sync(phone.create_set(first_session, kind="warmup", kg=100))

    assert phone.get_session(first_session)["exercises"] == first_session["exercises"]


def test_targets_of_a_session_in_progress_do_not_progress(phone, clock):
    phone.perform_squats({"kg": 100, "rir": 2})
    clock.advance(days=7)
    session = phone.get_next_session_with("back_squat")

    phone.sync(phone.create_set(session, rir=2))

    assert set(list_weights(get_exercise(phone.get_session(session)))) == {102.5}


def test_last_time_leaves_out_the_session_in_progress(phone, clock):
    phone.perform_squats({"kg": 100, "rir": 2})
    clock.advance(days=7)

    phone.sync(phone.create_set(phone.get_next_session_with("back_squat"), kg=120))

    results = phone.get("/plan")["results_by_exercise"]["back_squat"]
    assert ([item["kg"] for item in results["last_sets"]], results["best_kg"]) == ([100], 100)


def test_last_time_leaves_out_a_lightened_session(phone, clock):
    phone.perform_squats({"kg": 100, "rir": 2})
    clock.advance(days=7)
    phone.change_plan({"kind": "start_deload"})

    phone.perform_squats({"kg": 90, "rir": 3})

    results = phone.get("/plan")["results_by_exercise"]["back_squat"]
    assert [item["kg"] for item in results["last_sets"]] == [100]


def test_best_e1rm_ignores_sets_above_12_reps(phone):
    phone.perform_squats({"kg": 90, "reps": 30}, {"kg": 100, "reps": 6})

    results = phone.get("/plan")["results_by_exercise"]["back_squat"]

    assert results["best_e1rm_kg"] == pytest.approx(120)


def test_target_swapped_in_mid_session_has_a_decision(phone, first_session, db):
    phone.sync(phone.create_start(first_session))

    phone.change_plan(
        create_swap("bench_press", "band_chest_press"), scope="session", session=first_session
    )

    exercise = get_exercise(phone.get_session(first_session), "band_chest_press")
    assert load_decision_reasons(db).get("band_chest_press") == [exercise["reason"]["text"]]


def test_starting_a_session_keeps_the_following_target(phone, clock):
    phone.perform_squats({"kg": 100, "reps": 5, "rir": 2})
    clock.advance(days=7)

    phone.sync(phone.create_start(phone.get_next_session_with()))

    assert phone.get_next_weight() == 102.5
