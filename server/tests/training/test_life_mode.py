"""Life mode and deloads. The plan is Monday, Wednesday and Friday from 11 January."""

import pytest

from tests.training.helpers import (
    count_working_sets,
    create_life_mode,
    create_set_count_change,
    create_swap,
    get_exercise,
    list_exercise_ids,
    list_sets,
    list_weights,
)

SQUAT = {"kg": 100, "reps": 5, "rir": 2}


def test_weekly_sets_fall_by_40_percent_each_week(phone):
    usual_set_count = count_working_sets(*phone.list_sessions()[:3])

    phone.change_plan(create_life_mode(end_date="2027-02-01"))

    sessions = phone.list_sessions()
    weekly_set_counts = [count_working_sets(*sessions[index : index + 3]) for index in (0, 3, 6)]
    assert weekly_set_counts == [round(usual_set_count * 0.6)] * 3


def test_sessions_from_the_end_date_are_unchanged(phone):
    usual_sessions = phone.list_sessions()

    phone.change_plan(create_life_mode("travel", equipment=[]))

    assert phone.list_sessions()[3:] == usual_sessions[3:]


def test_sessions_before_a_later_start_are_unchanged(phone):
    usual_sessions = phone.list_sessions()

    phone.change_plan(create_life_mode(start_date="2027-01-15"))

    sessions = phone.list_sessions()
    assert (sessions[:2], sessions[2]["adjustments"]) == (usual_sessions[:2], ["busy"])


def test_loads_are_kept(phone, first_session):
    phone.change_plan(create_life_mode())

    assert phone.get_next_weight() == list_weights(get_exercise(first_session))[0]


def test_misses_do_not_stall(phone, clock):
    phone.perform_squats(SQUAT)
    phone.change_plan(create_life_mode(end_date="2027-02-01"))

    for _ in range(2):
        clock.advance(days=7)
        phone.perform_squats({"reps": 3})

    assert phone.get_next_weight() == 102.5


def test_plan_reaches_past_a_long_life_mode(phone):
    phone.change_plan(create_life_mode(end_date="2027-03-01"))

    assert phone.list_sessions()[-1]["adjustments"] == []


def test_ending_early_restores_the_plan(phone):
    usual_sessions = phone.list_sessions()
    phone.change_plan(create_life_mode("travel", equipment=["bands"]))

    phone.change_plan({"kind": "end_life_mode"})

    assert phone.list_sessions() == usual_sessions


def test_extending_replaces_the_life_mode(phone, clock):
    phone.change_plan(create_life_mode())
    scaled_session = phone.list_sessions()[0]
    clock.advance(days=2)

    phone.change_plan(create_life_mode(end_date="2027-01-25"))

    assert phone.get("/plan")["life_modes"][0]["end_date"] == "2027-01-25"
    assert phone.get_session(scaled_session)["exercises"] == scaled_session["exercises"]


def test_card_shows_the_scaled_week_beside_the_usual_one(phone):
    usual_set_count = count_working_sets(*phone.list_sessions()[:3])

    comparison = phone.propose(create_life_mode(end_date="2027-01-18"))["comparison"]

    assert comparison["before"]["working_set_count"] == usual_set_count
    assert comparison["after"]["working_set_count"] == round(usual_set_count * 0.6)


def test_swap_is_checked_against_the_travel_equipment(phone, first_session):
    phone.change_plan(create_life_mode("travel", equipment=["dumbbells"]))
    exercise_id = list_exercise_ids(phone.get_session(first_session))[0]

    response = phone.request_proposal(
        create_swap(exercise_id, "leg_press"), scope="session", session=first_session
    )

    assert response.status_code == 422


@pytest.mark.parametrize("period", [create_life_mode(), {"kind": "start_deload"}])
def test_set_count_for_one_scaled_session_changes_only_that_exercise(phone, period):
    phone.change_plan(period)
    session = phone.get_next_session()

    phone.change_plan(create_set_count_change("back_squat", 4), scope="session", session=session)

    squat, *others = phone.get_session(session)["exercises"]
    assert (len(list_sets(squat)), others) == (4, session["exercises"][1:])


def test_removal_from_a_scaled_session_keeps_the_other_sets(phone):
    phone.change_plan(create_life_mode())
    session = phone.get_next_session()
    removal = {"kind": "remove_exercise", "exercise_id": "back_squat"}

    phone.change_plan(removal, scope="session", session=session)

    assert phone.get_session(session)["exercises"] == session["exercises"][1:]


def test_card_for_a_session_after_the_life_mode_shows_the_usual_week(phone):
    usual_set_count = count_working_sets(*phone.list_sessions()[:3])
    phone.change_plan(create_life_mode())
    change = create_set_count_change("back_squat", 2)

    comparison = phone.propose(change, session=phone.list_sessions()[3])["comparison"]

    assert comparison["before"]["working_set_count"] == usual_set_count


def test_full_rest_clears_its_days(phone):
    phone.change_plan(create_life_mode("illness", is_full_rest=True))

    assert phone.get_next_session()["date"] == "2027-01-18"


def test_only_the_first_session_after_illness_is_lighter(phone, clock):
    phone.change_plan(create_life_mode("illness", is_full_rest=True))
    clock.advance(days=7)
    assert phone.get_next_session()["adjustments"] == ["return_from_illness"]

    phone.perform_squats({})

    assert all(session["adjustments"] == [] for session in phone.list_sessions())


@pytest.mark.parametrize("end_date", ["2027-01-04", "2027-01-11", "9999-12-31", None])
def test_unusable_end_date_gets_a_field_error(phone, end_date):
    response = phone.request_proposal(create_life_mode(end_date=end_date))

    assert [field.split(".")[-1] for field in response.json()["field_errors"]] == ["end_date"]


def test_deload_covers_one_week(phone):
    phone.change_plan({"kind": "start_deload"})

    adjustments = [session["adjustments"] for session in phone.list_sessions()[:4]]
    assert adjustments == [["deload"]] * 3 + [[]]


def test_progression_resumes_after_a_deload(phone, clock):
    phone.perform_squats(SQUAT)
    clock.advance(days=7)
    phone.change_plan({"kind": "start_deload"})

    phone.perform_squats({"rir": 3})

    assert phone.get_next_weight() == 102.5


def test_deload_session_started_early_stays_lighter(phone, clock):
    clock.advance(days=1)
    phone.change_plan({"kind": "start_deload"})
    session = phone.get_next_session()

    phone.sync(phone.create_start(session))

    assert phone.get_session(session)["exercises"] == session["exercises"]


def test_deload_session_that_syncs_after_the_deload_moves_no_target(phone, clock):
    phone.perform_squats(SQUAT)
    clock.advance(days=7)
    phone.change_plan({"kind": "start_deload"})
    offline_items = phone.create_workout(phone.get_next_session_with("back_squat"), {"rir": 3})
    clock.advance(days=7)
    phone.get("/plan")

    phone.sync(*offline_items)

    # The next squats are over 14 days later, so they repeat the last full session's weight.
    assert phone.get_next_weight() == SQUAT["kg"]
