import pytest

from tests.training.factories import (
    LB,
    LB_SETTINGS,
    calculate_target,
    create_calibrated_history,
    create_history,
    create_working_set,
)


def create_miss(kg):
    return create_working_set(kg, reps=3, target_reps=5)


@pytest.mark.parametrize(
    ("exercise_id", "kg", "expected_kg"),
    [
        ("back_squat", 100, 90),
        ("back_squat", 102.5, 92.5),
        pytest.param("back_squat", 62.5, 55, id="tie rounds down"),
        pytest.param("triceps_pushdown", 4, 3, id="at least one step"),
        pytest.param("assisted_pull_up", 25, 27.5, id="assistance rises"),
    ],
)
def test_two_misses_at_one_weight_drop_10_percent(exercise_id, kg, expected_kg):
    history = create_calibrated_history(create_miss(kg), create_miss(kg))

    target = calculate_target(exercise_id, history)

    assert (target.kg, target.reps, target.rule) == (expected_kg, 5, "stall")


@pytest.mark.parametrize(("lb", "expected_lb"), [(405, 365), (225, 200), (50, 45)])
def test_stall_rounds_in_lb(lb, expected_lb):
    history = create_calibrated_history(create_miss(lb * LB), create_miss(lb * LB))

    target = calculate_target("back_squat", history, LB_SETTINGS)

    assert target.kg / LB == pytest.approx(expected_lb)


@pytest.mark.parametrize(
    ("last_sets", "expected_kg"),
    [
        pytest.param([create_miss(95), create_miss(100)], 100, id="different weights"),
        pytest.param([create_miss(100), create_miss(100), create_miss(90)], 90, id="after a drop"),
        pytest.param(
            [create_miss(100), create_working_set(100, 5, rir=0), create_miss(100)],
            100,
            id="not consecutive",
        ),
    ],
)
def test_other_misses_repeat_the_weight(last_sets, expected_kg):
    target = calculate_target("back_squat", create_calibrated_history(*last_sets))

    assert (target.kg, target.rule) == (expected_kg, "repeat_after_miss")


def test_calibration_day_never_counts_towards_a_stall():
    sets = [create_miss(100)] * 3

    assert calculate_target("back_squat", create_history(sets, sets)).kg == 100


def test_stall_at_the_empty_bar_reduces_reps():
    history = create_calibrated_history(create_miss(20), create_miss(20))

    target = calculate_target("back_squat", history)

    assert (target.kg, target.reps) == (20, 3)


@pytest.mark.parametrize(("reps", "expected"), [(3, (20, 4)), (4, (20, 5)), (5, (22.5, 5))])
def test_reduced_reps_are_restored_before_the_weight_rises(reps, expected):
    history = create_calibrated_history(create_working_set(20, reps, rir=2, target_reps=3))

    target = calculate_target("back_squat", history, starting_reps=5)

    assert (target.kg, target.reps) == expected


@pytest.mark.parametrize(
    ("days_ago", "expected_kg"), [(13, 102.5), (14, 100), (27, 100), (28, 90), (400, 90)]
)
def test_time_away_repeats_then_lowers_the_weight(days_ago, expected_kg):
    history = create_calibrated_history(create_working_set(100, 5, rir=2), days_ago=days_ago)

    assert calculate_target("back_squat", history).kg == expected_kg


def test_return_after_28_days_is_not_a_stall():
    history = create_calibrated_history(create_miss(100), create_miss(100), days_ago=28)

    target = calculate_target("back_squat", history)

    assert (target.kg, target.rule) == (90, "reduction_after_break")


@pytest.mark.parametrize(
    ("exercise_id", "reps", "expected"),
    [("band_row", 20, 18), ("band_row", 12, 11), ("plank", 60, 55), ("plank", 20, 15)],
)
def test_unweighted_exercise_returns_10_percent_easier(exercise_id, reps, expected):
    history = create_calibrated_history(create_working_set(0, reps), days_ago=28)

    assert calculate_target(exercise_id, history).reps == expected


@pytest.mark.parametrize(("days_ago", "expected_kg"), [(35, 46), (97, 46), (98, 41)])
def test_accessory_below_its_best_is_lowered_again_only_after_a_long_break(days_ago, expected_kg):
    sets = (create_working_set(51, 5, rir=2), create_working_set(46, 5, rir=2))
    history = create_calibrated_history(*sets, days_ago=days_ago)

    assert calculate_target("leg_extension", history).kg == expected_kg
