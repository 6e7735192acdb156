from dataclasses import replace

import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Experience, MovementPattern
from loadstar.training.engine.selection import list_candidates
from loadstar.training.engine.slot_targets import lighten_target
from loadstar.training.engine.targets import Target, TargetRule
from tests.training.factories import (
    KG_SETTINGS,
    calculate_target,
    create_calibrated_history,
    create_history,
    create_profile,
    create_working_set,
)


def test_break_returns_a_large_dumbbell_step_as_reps():
    history = create_calibrated_history(create_working_set(8, 10, rir=2), days_ago=35)

    target = calculate_target("dumbbell_curl", history, starting_reps=10)

    assert (target.kg, target.reps) == (6, 18)


def test_calibration_adds_reps_at_the_heaviest_dumbbell():
    history = create_history([create_working_set(12, 20, rir=3, target_reps=8)])
    settings = replace(KG_SETTINGS, max_dumbbell_kg=12)

    target = calculate_target("goblet_squat", history, settings, starting_reps=8)

    assert (target.kg, target.reps) == (12, 17)


def test_weight_stack_with_coarse_steps_is_not_generated():
    profile = create_profile(experience=Experience.NEW, bodyweight_kg=55)

    candidates = list_candidates(MovementPattern.INCLINE_PUSH, profile)

    assert "cable_incline_press" not in [exercise.id for exercise in candidates]


@pytest.mark.parametrize("days_ago", [35, 63, 91])
def test_second_break_does_not_compound_for_an_accessory(days_ago):
    sets = (create_working_set(kg, 10, rir=2) for kg in (100, 90, 91))
    history = create_calibrated_history(*sets, days_ago=days_ago)

    assert calculate_target("calf_press", history, starting_reps=10).kg == 90


@pytest.mark.parametrize(
    ("kg", "reps", "rir", "expected"),
    [
        pytest.param(8, 15, 3, (8, 12), id="9 kg rounds down"),
        pytest.param(8, 10, 2, (8, 8), id="8 kg is loadable"),
        pytest.param(4, 6, 0, (4, 4), id="3.6 kg rounds up"),
    ],
)
def test_calibration_makes_up_for_rounding_with_reps(kg, reps, rir, expected):
    history = create_history([create_working_set(kg, reps, rir, target_reps=8)])

    target = calculate_target("goblet_squat", history, starting_reps=8)

    assert (target.kg, target.reps) == expected


def test_stall_returns_a_large_dumbbell_step_as_at_most_12_reps():
    miss = create_working_set(6, reps=3, target_reps=5)

    target = calculate_target("dumbbell_curl", create_calibrated_history(miss, miss))

    assert (target.kg, target.reps, target.rule) == (4, 12, "stall")


@pytest.mark.parametrize(
    ("rule", "expected"),
    [(TargetRule.LIGHTENED, (8, 10)), (TargetRule.REDUCTION_AFTER_INJURY, (8, 12))],
)
def test_deload_adds_no_reps_and_an_injury_at_most_up_to_12(rule, expected):
    target = Target(10, 10, TargetRule.REPEAT_AT_ZERO_RIR)

    lightened = lighten_target(load_catalogue()["goblet_squat"], target, KG_SETTINGS, rule)

    assert (lightened.kg, lightened.reps) == expected


def test_return_from_injury_is_below_the_reps_of_a_missed_bodyweight_set():
    target = Target(0, 6, TargetRule.REPEAT_AFTER_MISS, create_working_set(0, 4, target_reps=6))

    lightened = lighten_target(
        load_catalogue()["split_squat"], target, KG_SETTINGS, TargetRule.REDUCTION_AFTER_INJURY
    )

    assert lightened.reps == 3


@pytest.mark.parametrize(
    ("kg", "reps", "expected"),
    [
        pytest.param(12, 10, (12, 10), id="more work"),
        pytest.param(10, 6, (8, 19), id="less work"),
        pytest.param(14, 3, (8, 19), id="too few reps"),
    ],
)
def test_heavier_dumbbell_at_fewer_reps_is_repeated_if_it_was_as_much_work(kg, reps, expected):
    last_set = create_working_set(kg, reps, rir=2, target_kg=8, target_reps=19)

    target = calculate_target("goblet_squat", create_calibrated_history(last_set))

    assert (target.kg, target.reps) == expected
