from dataclasses import replace

import pytest

from tests.training.factories import (
    KG_SETTINGS,
    LB,
    LB_SETTINGS,
    calculate_target,
    create_calibrated_history,
    create_history,
    create_working_set,
)


def calculate_after_set(exercise_id, last_set, settings=KG_SETTINGS):
    target = calculate_target(exercise_id, create_calibrated_history(last_set), settings)
    return target.kg, target.reps


@pytest.mark.parametrize(
    ("kg", "reps", "rir", "expected_kg"),
    [
        pytest.param(100, 5, 2, 102.5, id="RIR 2"),
        pytest.param(100, 5, 1, 102.5, id="RIR 1"),
        pytest.param(100, 5, None, 102.5, id="blank RIR"),
        pytest.param(100, 8, 1, 102.5, id="extra reps"),
        pytest.param(100, 5, 0, 100, id="RIR 0"),
        pytest.param(100, 4, 2, 100, id="miss"),
        pytest.param(100, 0, None, 100, id="failed attempt"),
        pytest.param(95, 5, 2, 97.5, id="success below the target"),
        pytest.param(110, 5, 2, 112.5, id="success above the target"),
        pytest.param(110, 3, 0, 100, id="miss above the target"),
        pytest.param(101, 5, 2, 102.5, id="weight between steps"),
    ],
)
def test_outcome_against_100_kg_for_5_sets_the_next_weight(kg, reps, rir, expected_kg):
    last_set = create_working_set(kg, reps, rir, target_kg=100, target_reps=5)

    assert calculate_after_set("back_squat", last_set) == (expected_kg, 5)


@pytest.mark.parametrize(("reps", "expected_kg"), [((3, 5), 102.5), ((5, 3), 100)])
def test_outcome_comes_from_the_last_working_set(reps, expected_kg):
    sets = [create_working_set(100, count, target_reps=5) for count in reps]

    assert calculate_target("back_squat", create_history(sets, sets)).kg == expected_kg


@pytest.mark.parametrize(
    ("exercise_id", "performed", "expected"),
    [
        ("lat_pulldown", (50, 10), (52.5, 10)),
        ("machine_row", (50, 10), (52.5, 10)),
        ("triceps_pushdown", (20, 12), (21, 12)),
        ("pec_deck", (30, 12), (31, 12)),
        ("dumbbell_bench_press", (20, 8), (20, 9)),
        ("dumbbell_bench_press", (20, 11), (20, 12)),
        ("dumbbell_bench_press", (20, 12), (22, 8)),
        ("dumbbell_curl", (12, 12), (12, 13)),
        ("dumbbell_curl", (12, 15), (14, 8)),
        pytest.param("dumbbell_curl", (10, 15), (12, 8), id="jump of exactly 20%"),
        pytest.param("dumbbell_curl", (8, 15), (8, 16), id="jump of 25%"),
        pytest.param("dumbbell_curl", (8, 20), (10, 8), id="jump of 25% at 20 reps"),
        ("barbell_curl", (30, 10), (30, 11)),
        ("barbell_curl", (30, 15), (32.5, 8)),
        ("kettlebell_goblet_squat", (24, 12), (28, 8)),
        ("kettlebell_goblet_squat", (16, 12), (16, 13)),
        ("glute_bridge", (0, 12), (0, 13)),
        ("glute_bridge", (0, 20), (0, 20)),
        ("band_row", (0, 19), (0, 20)),
        ("plank", (0, 30), (0, 35)),
        ("assisted_pull_up", (30, 8), (27.5, 8)),
        ("assisted_pull_up", (0, 8), (0, 9)),
    ],
)
def test_success_progresses_by_load_type_in_kg(exercise_id, performed, expected):
    assert calculate_after_set(exercise_id, create_working_set(*performed)) == expected


@pytest.mark.parametrize(
    ("exercise_id", "lb", "reps", "expected"),
    [
        ("back_squat", 405, 5, (410, 5)),
        ("back_squat", 233, 5, (235, 5)),
        ("lat_pulldown", 100, 10, (105, 10)),
        ("triceps_pushdown", 40, 12, (42.5, 12)),
        ("dumbbell_bench_press", 50, 11, (50, 12)),
        ("dumbbell_bench_press", 50, 12, (55, 8)),
        ("dumbbell_curl", 25, 15, (30, 8)),
        ("dumbbell_curl", 20, 15, (20, 16)),
        ("assisted_pull_up", 60, 8, (55, 8)),
        ("kettlebell_goblet_squat", 24 / LB, 12, (28 / LB, 8)),
    ],
)
def test_success_progresses_by_load_type_in_lb(exercise_id, lb, reps, expected):
    last_set = create_working_set(lb * LB, reps)

    kg, next_reps = calculate_after_set(exercise_id, last_set, LB_SETTINGS)

    assert (kg / LB, next_reps) == pytest.approx(expected)


@pytest.mark.parametrize(
    ("reps", "expected"), [(12, (20, 13, "rep_progression")), (20, (20, 20, "progression_limit"))]
)
def test_heaviest_dumbbell_builds_to_20_reps(reps, expected):
    history = create_calibrated_history(create_working_set(20, reps))

    target = calculate_target("dumbbell_row", history, replace(KG_SETTINGS, max_dumbbell_kg=20))

    assert (target.kg, target.reps, target.rule) == expected


@pytest.mark.parametrize(
    ("step_kg", "reps", "expected"), [(5, 10, (50, 11)), (5, 12, (55, 8)), (1.25, 10, (52.5, 10))]
)
def test_custom_step_adds_reps_first_only_when_above_the_increment(step_kg, reps, expected):
    settings = replace(KG_SETTINGS, step_kg_by_exercise={"lat_pulldown": step_kg})

    assert calculate_after_set("lat_pulldown", create_working_set(50, reps), settings) == expected


def test_weight_never_exceeds_500_kg():
    assert calculate_after_set("back_squat", create_working_set(500, 5)) == (500, 5)
