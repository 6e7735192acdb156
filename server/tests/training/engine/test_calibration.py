from dataclasses import replace

import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Experience
from loadstar.training.engine.calibration import estimate_first_target
from loadstar.training.engine.resolution import resolve_plan
from tests.training.factories import (
    LB,
    LB_SETTINGS,
    calculate_target,
    create_history,
    create_profile,
    create_state,
    create_working_set,
)


def estimate_kg(exercise_id, ratio, **profile_fields):
    ratios = dict.fromkeys(Experience, ratio)
    exercise = replace(load_catalogue()[exercise_id], bodyweight_ratios=ratios)
    return estimate_first_target(exercise, 5, create_profile(**profile_fields)).kg


@pytest.mark.parametrize(
    ("exercise_id", "ratio", "bodyweight_kg", "expected_kg"),
    [
        ("back_squat", 1, 75, 60),
        pytest.param("back_squat", 1, 81, 62.5, id="64.8 rounds down"),
        pytest.param("back_squat", 1, 150, 77.5, id="capped at BMI 30, which is 97.2 kg"),
        pytest.param("back_squat", 0.2, 50, 20, id="never below the bar"),
        ("dumbbell_bench_press", 0.3, 80, 18),
        ("kettlebell_row", 0.3, 80, 16),
        pytest.param("assisted_pull_up", 0.5, 150, 75, id="assistance has no cap or factor"),
    ],
)
def test_first_estimate_follows_bodyweight(exercise_id, ratio, bodyweight_kg, expected_kg):
    assert estimate_kg(exercise_id, ratio, bodyweight_kg=bodyweight_kg) == expected_kg


def test_first_estimate_rounds_down_in_lb():
    assert estimate_kg("back_squat", 1, load_settings=LB_SETTINGS) / LB == pytest.approx(140)


def test_user_estimated_below_the_bar_gets_no_barbell_press():
    profile = create_profile(experience=Experience.NEW, bodyweight_kg=42, height_cm=150)

    assert {"bench_press", "overhead_press"}.isdisjoint(resolve_plan(create_state(profile)).targets)


@pytest.mark.parametrize(
    ("kg", "reps", "rir", "expected_kg"),
    [
        (60, 10, None, 60),
        pytest.param(60, 10, 3, 60, id="does not also progress"),
        (60, 20, 2, 75),
        pytest.param(60, 35, 2, 75, id="counts at most 20 reps"),
        pytest.param(100, 5, None, 87.5, id="no RIR"),
        pytest.param(100, 5, 0, 87.5, id="RIR 0"),
        pytest.param(100, 4, 2, 85, id="below the target"),
        pytest.param(100, 0, None, 75, id="failed attempt"),
    ],
)
def test_first_set_calibrates_to_75_percent_of_epley(kg, reps, rir, expected_kg):
    history = create_history([create_working_set(kg, reps, rir, target_reps=5)])

    target = calculate_target("back_squat", history)

    assert (target.kg, target.reps, target.rule) == (expected_kg, 5, "calibration")


def test_calibration_rounds_in_lb():
    history = create_history([create_working_set(135 * LB, 15, target_reps=5)])

    assert calculate_target("back_squat", history, LB_SETTINGS).kg / LB == pytest.approx(150)


@pytest.mark.parametrize(("reps", "rir"), [(5, 1), (9, 2)])
def test_first_set_under_10_reps_with_reps_in_reserve_progresses(reps, rir):
    history = create_history([create_working_set(100, reps, rir, target_reps=5)])

    assert calculate_target("back_squat", history).kg == 102.5


@pytest.mark.parametrize(("first_set_rir", "expected_kg"), [(2, 100), (0, 87.5)])
def test_short_set_in_an_offline_first_session_keeps_the_calibration(first_set_rir, expected_kg):
    # Offline, every set carries the first estimate as its target.
    sets = [
        create_working_set(100, 5, first_set_rir, target_kg=57.5, target_reps=5),
        create_working_set(100, 4, target_kg=57.5, target_reps=5),
    ]

    assert calculate_target("back_squat", create_history(sets)).kg == expected_kg


def test_later_set_of_the_first_session_decides_the_next_target():
    sets = [create_working_set(60, 20, target_reps=5), create_working_set(75, 5, rir=2)]

    assert calculate_target("back_squat", create_history(sets)).kg == 77.5


@pytest.mark.parametrize(
    ("exercise_id", "kg", "expected"),
    [
        ("glute_bridge", 0, (0, 13)),
        ("band_row", 0, (0, 13)),
        ("plank", 0, (0, 17)),
        ("assisted_pull_up", 30, (27.5, 12)),
    ],
)
def test_exercise_without_external_load_has_no_calibration(exercise_id, kg, expected):
    target = calculate_target(exercise_id, create_history([create_working_set(kg, 12)]))

    assert (target.kg, target.reps) == expected
