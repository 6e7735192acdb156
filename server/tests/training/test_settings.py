import json

import pytest

from loadstar.exercises.catalogue import load_catalogue
from tests.training.factories import LB
from tests.training.helpers import (
    create_equipment_change,
    create_schedule_change,
    list_exercise_ids,
    list_weights,
)


def create_unit_change(weight_unit):
    return {"kind": "change_units", "weight_unit": weight_unit}


def create_step_change(step_kg, exercise_id="back_squat"):
    return {"kind": "change_load_step", "exercise_id": exercise_id, "step_kg": step_kg}


def test_schedule_change_sets_days_and_minutes(phone):
    phone.change_plan(create_schedule_change(weekdays=[5, 1], session_minutes=30))

    sessions = phone.list_sessions()
    assert [item["date"] for item in sessions[:2]] == ["2027-01-12", "2027-01-16"]
    assert max(item["estimated_minutes"] for item in sessions) <= 30


def test_schedule_change_keeps_the_exercises_of_a_session_in_progress(phone, first_session):
    phone.sync(phone.create_start(first_session))

    phone.change_plan(create_schedule_change(weekdays=[0, 1, 3, 4]))

    assert phone.get_session(first_session)["exercises"] == first_session["exercises"]


def test_equipment_change_replaces_ineligible_exercises(phone):
    phone.change_plan(create_equipment_change(equipment=["dumbbells"]))

    exercises = [load_catalogue()[item] for item in list_exercise_ids(*phone.list_sessions())]
    assert {code for item in exercises for code in item.required_equipment} == {"dumbbells"}


def test_card_warns_of_what_the_new_equipment_cannot_train(phone):
    proposal = phone.propose(create_equipment_change(equipment=[]))

    assert "back" in " ".join(proposal["comparison"]["notices"])


def test_bar_change_moves_targets_to_loadable_weights(phone):
    phone.perform_squats({"kg": 100, "rir": 0}, {"kg": 100, "rir": 0})

    phone.change_plan(create_equipment_change(bar_kg=7))

    assert phone.get_next_weight() == 99.5


def test_unit_change_moves_targets_to_lb_plates(phone):
    phone.perform_squats({"kg": 100, "rir": 2})

    phone.change_plan(create_unit_change("lb"))

    assert phone.get_next_weight() / LB == pytest.approx(225)


def test_changing_the_unit_back_restores_the_plan(phone):
    phone.perform_squats({"kg": 100, "rir": 2})
    plan = phone.get("/plan")

    phone.change_plan(create_unit_change("lb"))
    phone.change_plan(create_unit_change("kg"))

    assert phone.get("/plan") == plan


def test_step_change_applies_to_warmups(phone):
    phone.perform_squats({"kg": 100, "rir": 2})

    phone.change_plan(create_step_change(20))

    assert list_weights(phone.get_next_exercise(), "warmup") == [40, 60, 80]


def test_clearing_the_step_restores_the_default(phone, first_session):
    phone.change_plan(create_step_change(20))

    phone.change_plan(create_step_change(None))

    assert phone.get_next_session() == first_session


@pytest.mark.parametrize(
    "operation",
    [
        create_schedule_change(weekdays=[0]),
        create_schedule_change(session_minutes=121),
        create_equipment_change(bar_kg=float("nan")),
        create_equipment_change(max_dumbbell_kg=float("inf")),
        create_step_change(0),
        create_step_change(float("nan")),
        create_step_change(5, exercise_id="plank"),
        create_step_change(5, exercise_id="\0"),
    ],
)
def test_invalid_setting_is_refused(phone, operation):
    body = json.dumps({"scope": "template", "session_id": None, "operations": [operation]})

    response = phone.client.post(
        "/proposals", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422


def test_glp1_mode_is_refused_under_18(new_phone):
    new_phone.onboard(birth_year=2011)

    response = new_phone.request_proposal({"kind": "change_glp1_mode", "is_enabled": True})

    assert response.json()["message"] == "GLP-1 mode is for ages 18 and up."
