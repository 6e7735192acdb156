"""Changes to one session. The plan is Monday, Wednesday and Friday from 11 January."""

import pytest

from loadstar.exercises.catalogue import load_catalogue
from tests.training.helpers import (
    count_working_sets,
    get_exercise,
    list_exercise_ids,
    list_sets,
    list_weights,
)

SQUAT = {"kg": 100, "reps": 5, "rir": 2}


def change_session(phone, session, kind, **fields):
    phone.change_plan({"kind": kind, **fields}, scope="session", session=session)


def list_schedule(phone):
    return [(item["name"][-1], item["date"][-2:]) for item in phone.list_sessions()[:4]]


def test_shortened_session_fits_its_minutes(phone, first_session):
    change_session(phone, first_session, "shorten_session", minutes=20)

    assert phone.get_session(first_session)["estimated_minutes"] <= 20


def test_shortening_leaves_other_sessions_alone(phone, first_session):
    later_sessions = phone.list_sessions()[1:]

    change_session(phone, first_session, "shorten_session", minutes=20)

    assert phone.list_sessions()[1:] == later_sessions


def test_glp1_mode_keeps_every_compound_in_a_shortened_session(phone, first_session):
    phone.change_plan({"kind": "change_glp1_mode", "is_enabled": True})

    change_session(phone, first_session, "shorten_session", minutes=12)

    assert list_exercise_ids(phone.get_session(first_session)) == [
        item for item in list_exercise_ids(first_session) if load_catalogue()[item].is_compound
    ]


def test_limited_equipment_substitutes_exercises(phone, first_session):
    change_session(phone, first_session, "limit_equipment", equipment=["dumbbells"])

    exercise_ids = list_exercise_ids(phone.get_session(first_session))
    assert exercise_ids[0] == "goblet_squat"
    assert all(set(load_catalogue()[i].required_equipment) <= {"dumbbells"} for i in exercise_ids)


def test_low_energy_session_is_lighter_and_has_fewer_sets(phone):
    phone.perform_squats(SQUAT)
    session = phone.get_next_session_with()

    change_session(phone, session, "lighten_session")

    lightened = phone.get_session(session)
    assert list_weights(get_exercise(lightened))[0] == 92.5
    assert count_working_sets(lightened) < count_working_sets(session)


def test_lightened_session_does_not_move_the_target(phone, clock):
    phone.perform_squats(SQUAT)
    clock.advance(days=7)
    change_session(phone, phone.get_next_session_with(), "lighten_session")

    phone.perform_squats({"rir": 3})

    assert phone.get_next_weight() == 102.5


@pytest.mark.parametrize(
    ("index", "date", "expected"),
    [
        (0, "12", [("A", "12"), ("B", "13"), ("C", "15"), ("A", "18")]),
        (0, "16", [("B", "13"), ("C", "15"), ("A", "16"), ("A", "18")]),
        (0, "13", [("A", "13"), ("B", "15"), ("C", "18"), ("A", "20")]),
        (2, "11", [("C", "11"), ("A", "13"), ("B", "15"), ("A", "18")]),
    ],
)
def test_moved_session_takes_its_new_date(phone, index, date, expected):
    change_session(phone, phone.list_sessions()[index], "move_session", date=f"2027-01-{date}")

    assert list_schedule(phone) == expected


def test_performing_a_moved_session_keeps_the_next_day(phone, first_session, clock):
    change_session(phone, first_session, "move_session", date="2027-01-12")
    clock.advance(days=1)

    phone.perform_squats(SQUAT)

    assert list_schedule(phone)[0] == ("B", "13")


@pytest.mark.parametrize("date", ["2027-01-10", "2027-01-11", "9999-12-31"])
def test_move_to_an_unusable_date_is_refused(phone, first_session, date):
    operation = {"kind": "move_session", "date": date}

    response = phone.request_proposal(operation, scope="session", session=first_session)

    assert response.json()["code"] == "invalid_plan_change"


def test_card_shows_the_date_change(phone, first_session):
    operation = {"kind": "move_session", "date": "2027-01-12"}

    proposal = phone.propose(operation, scope="session", session=first_session)

    assert proposal["comparison"]["date_changes"] == [
        {"session_name": "Full body A", "before": "2027-01-11", "after": "2027-01-12"}
    ]


@pytest.mark.parametrize("day_count", [0, 2, 100])
def test_skipped_session_is_never_offered_again(phone, first_session, clock, day_count):
    change_session(phone, first_session, "skip_session")

    clock.advance(days=day_count)
    phone.get("/plan")
    clock.advance(days=1)

    assert phone.get_next_session()["name"] == "Full body B"


def test_skipped_session_accepts_a_late_log(phone, first_session, clock):
    items = phone.create_workout(first_session, SQUAT)
    change_session(phone, first_session, "skip_session")
    clock.advance(days=1)
    phone.get("/plan")

    phone.sync(*items)

    assert phone.get_next_weight() == 102.5


def test_requested_weight_lasts_until_it_is_lifted(phone, clock):
    phone.perform_squats(SQUAT)
    operation = {"kind": "modify_exercise", "exercise_id": "back_squat", "kg": 91}
    phone.change_plan(operation, session=phone.get_next_session_with())
    assert phone.get_next_weight() == 90
    clock.advance(days=7)

    phone.perform_squats({"rir": 2})

    assert phone.get_next_weight() == 92.5


def test_requested_reps_keep_the_effort(phone):
    phone.perform_squats(SQUAT)
    operation = {"kind": "modify_exercise", "exercise_id": "back_squat", "reps": 10}

    phone.change_plan(operation, session=phone.get_next_session_with())

    first_set = list_sets(phone.get_next_exercise())[0]
    assert (first_set["target_kg"], first_set["target_reps"]) == (87.5, 10)


def test_reps_requested_for_one_session_do_not_last(phone, clock):
    phone.perform_squats(SQUAT)
    clock.advance(days=7)
    session = phone.get_next_session_with()
    change_session(phone, session, "modify_exercise", exercise_id="back_squat", reps=10)

    phone.perform_squats({"rir": 2})

    first_set = list_sets(phone.get_next_exercise())[0]
    assert (first_set["target_kg"], first_set["target_reps"]) == (102.5, 5)
