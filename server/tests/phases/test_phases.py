import uuid

import pytest

from loadstar.phases.queries import load_strength_trend
from loadstar.phases.rules.strength import StrengthTrend
from tests.training.helpers import count_working_sets, create_life_mode

ENABLE_GLP1_MODE = {"kind": "change_glp1_mode", "is_enabled": True}


def count_week_sets(lifter):
    return count_working_sets(*lifter.phone.list_sessions()[:3])


def get_option(setup, goal):
    return next(item for item in setup["recommendation"]["options"] if item["goal"] == goal)


def test_targets_before_the_first_phase_are_maintenance(lifter):
    assert lifter.get_targets() == {"kcal": 2530, "protein_g": 160, "carbs_g": 295, "fat_g": 79}


def test_lower_protein_target_applies_to_a_running_phase(lifter):
    lifter.start("cut")

    lifter.phone.client.patch("/profile", json={"max_protein_g": 100})

    assert lifter.get_targets()["protein_g"] == 100


def test_clearing_the_lower_protein_target_restores_the_usual_one(lifter):
    lifter.start("cut")
    lifter.phone.client.patch("/profile", json={"max_protein_g": 100})

    lifter.phone.client.patch("/profile", json={"max_protein_g": None})

    assert lifter.get_targets()["protein_g"] == 160


def test_glp1_mode_raises_the_protein_of_a_running_phase(lifter):
    lifter.start("cut")

    lifter.phone.change_plan(ENABLE_GLP1_MODE)

    assert lifter.get_targets()["protein_g"] == 176


def test_two_weigh_ins_on_one_day_count_once(lifter):
    lifter.log_weights(80)
    lifter.log_weights(81)

    assert lifter.preview()["missing_weigh_in_count"] == 2


def test_phase_needs_three_weigh_ins(lifter):
    lifter.log_weights(80, 80)

    assert lifter.request_start("cut").json()["code"] == "weigh_ins_missing"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({}, "cut"),
        ({"waist_cm": 80}, "maintain"),
        ({"waist_cm": 80, "body_fat_band": "high"}, "cut"),
    ],
)
def test_recommendation_follows_the_waist_and_the_correction(lifter, body, expected):
    lifter.log_weights(90, 90, 90)

    assert lifter.preview(**body)["recommendation"]["goal"] == expected


@pytest.mark.parametrize("waist_cm", [0, 39, 251, "NaN"])
def test_waist_out_of_range_is_refused(lifter, waist_cm):
    response = lifter.phone.client.post("/phases/preview", json={"waist_cm": waist_cm})

    assert response.status_code == 422


@pytest.mark.parametrize("goal", ["cut", "bulk"])
def test_accepting_applies_what_the_preview_showed(lifter, goal):
    lifter.log_weights(80, 80, 80)
    plan = get_option(lifter.preview(), goal)["plan"]

    lifter.request_start(goal).raise_for_status()

    assert lifter.get_targets() == plan["targets"]
    assert count_week_sets(lifter) == plan["comparison"]["after"]["working_set_count"]


def test_preview_during_life_mode_shows_the_usual_week(lifter):
    lifter.log_weights(80, 80, 80)
    expected = get_option(lifter.preview(), "cut")["plan"]["comparison"]["after"]

    lifter.phone.change_plan(create_life_mode())

    assert get_option(lifter.preview(), "cut")["plan"]["comparison"]["after"] == expected


def test_ending_restores_maintenance_and_the_plan(lifter):
    targets, set_count = lifter.get_targets(), count_week_sets(lifter)
    lifter.start("cut")

    lifter.end()

    assert (lifter.get_targets(), count_week_sets(lifter)) == (targets, set_count)


def test_earlier_days_keep_their_targets(lifter, clock):
    lifter.start("cut")
    clock.advance(days=3)

    lifter.end()

    periods = lifter.phone.get("/nutrition/targets")["periods"]
    assert [(item["start_date"], item["targets"]["kcal"]) for item in periods] == [
        ("2027-01-11", 2030),
        ("2027-01-14", 2530),
    ]


def test_new_phase_replaces_the_running_one(lifter):
    lifter.start("cut")

    phases = lifter.request_start("bulk").json()

    assert (phases["active"]["summary"]["goal"], phases["past"][0]["goal"]) == ("bulk", "cut")


def test_repeated_request_starts_one_phase(lifter):
    phase_id = lifter.start("cut")["summary"]["id"]

    assert lifter.request_start("cut", id=phase_id).json()["past"] == []


@pytest.mark.parametrize("goal", ["cut", "bulk"])
def test_user_under_18_cannot_start(create_lifter, goal):
    lifter = create_lifter(birth_year=2010)
    lifter.log_weights(80, 80, 80)

    assert lifter.request_start(goal).json()["code"] == "goal_unavailable"


def test_user_under_18_gets_no_body_fat_band(create_lifter):
    assert create_lifter(birth_year=2010).preview()["estimated_band"] is None


def test_correcting_the_age_to_under_18_ends_a_cut(lifter):
    lifter.start("cut")

    lifter.phone.client.patch("/profile", json={"birth_year": 2010}).raise_for_status()

    assert lifter.get_summary() is None


def test_correcting_the_sex_raises_a_cut_to_its_floor(create_lifter):
    lifter = create_lifter(sex="female", height_cm=155)
    assert lifter.start("cut", weight_kg=55)["targets"]["kcal"] < 1500

    lifter.phone.client.patch("/profile", json={"sex": "other"})

    assert lifter.get_targets()["kcal"] == 1500


def test_age_under_18_is_refused_in_glp1_mode(lifter):
    lifter.phone.change_plan(ENABLE_GLP1_MODE)

    response = lifter.phone.client.patch("/profile", json={"birth_year": 2010})

    assert "birth_year" in response.json()["field_errors"]


def test_profile_edit_changes_the_maintenance_target(lifter):
    lifter.phone.client.patch("/profile", json={"sex": "female", "height_cm": 170})

    assert lifter.get_targets()["kcal"] == 2200


def test_emphasis_cannot_be_proposed_directly(lifter):
    operation = {"kind": "change_emphasis", "emphasis": "build_muscle"}

    assert lifter.phone.request_proposal(operation).status_code == 422


def test_another_user_cannot_end_a_phase(lifter, create_phone):
    phase_id = lifter.start("cut")["summary"]["id"]

    assert create_phone().client.post(f"/phases/{phase_id}/end").status_code == 404


def test_unknown_phase_cannot_be_ended(lifter):
    assert lifter.phone.client.post(f"/phases/{uuid.uuid4()}/end").status_code == 404


def perform_lifts(phone, kg):
    session = phone.get_next_session()
    start = phone.create_start(session)
    fields = {"kg": kg, "reps": 5, "target_kg": 100, "target_reps": 5, "planned_set_id": None}
    sets = []
    for order, exercise_id in enumerate(("back_squat", "bench_press")):
        item = phone.create_set(session, session["exercises"][0]["exercise_id"])
        item["data"] |= fields | {"exercise_id": exercise_id, "order": order}
        sets.append(item)
    phone.sync(start, *sets, phone.create_finish(start))


def test_strength_trend_leaves_out_the_calibration_session(phone, db, user, clock):
    for kg, day_count in ((120, 2), (100, 19), (105, 0)):
        perform_lifts(phone, kg)
        clock.advance(days=day_count)

    assert load_strength_trend(db, user.id, clock.now().date()) == StrengthTrend.RISING


@pytest.mark.parametrize(
    ("is_deload", "expected"), [(False, StrengthTrend.FALLING), (True, StrengthTrend.UNKNOWN)]
)
def test_strength_trend_leaves_out_a_deload(phone, db, user, clock, is_deload, expected):
    perform_lifts(phone, 100)
    clock.advance(days=2)
    perform_lifts(phone, 100)
    for _ in range(2):
        clock.advance(days=7)
        phone.sync(*phone.create_workout(phone.get_next_session()))
    clock.advance(days=7)
    if is_deload:
        phone.change_plan({"kind": "start_deload"})
    perform_lifts(phone, 90)

    assert load_strength_trend(db, user.id, clock.now().date()) == expected


@pytest.mark.parametrize(("bodyweight_kg", "expected_protein_g"), [(104, 133), (70, None)])
def test_lower_protein_target_is_suggested_at_a_high_bmi(
    create_lifter, bodyweight_kg, expected_protein_g
):
    lifter = create_lifter(bodyweight_kg=bodyweight_kg, height_cm=163)

    assert lifter.phone.get("/nutrition/targets")["suggested_max_protein_g"] == expected_protein_g
