import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.back_off import calculate_back_off_target
from loadstar.training.engine.loads import get_load_scale
from loadstar.training.engine.targets import Target, TargetRule
from tests.training.factories import (
    KG_SETTINGS,
    calculate_target,
    create_history,
    create_working_set,
)

FIRST_SESSION = [create_working_set(100, 5)] * 3
MISS = create_working_set(100, reps=3, target_reps=5)
BACK_OFF_SET = create_working_set(90, 5, rir=2)


def calculate_back_off(performed_sets, exercise_id="back_squat", target_kg=100):
    exercise = load_catalogue()[exercise_id]
    target = Target(target_kg, 5, TargetRule.WEIGHT_PROGRESSION)
    scale = get_load_scale(exercise, KG_SETTINGS)
    return calculate_back_off_target(exercise, target, performed_sets, scale)


def test_miss_lowers_remaining_sets_by_10_percent():
    target = calculate_back_off([MISS])

    assert (target.kg, target.reps) == (90, 5)


def test_back_off_lasts_after_a_completed_back_off_set():
    assert calculate_back_off([MISS, BACK_OFF_SET]).kg == 90


def test_missed_back_off_set_lowers_the_weight_again():
    assert calculate_back_off([MISS, create_working_set(90, reps=4, target_reps=5)]).kg == 80


def test_completed_set_has_no_back_off():
    assert calculate_back_off([create_working_set(100, 5, rir=0)]) is None


def test_miss_above_the_target_weight_has_no_back_off():
    miss = create_working_set(110, reps=3, target_kg=100, target_reps=5)

    assert calculate_back_off([miss]) is None


@pytest.mark.parametrize(("exercise_id", "kg"), [("back_squat", 20), ("push_up", 0)])
def test_lightest_load_has_no_back_off(exercise_id, kg):
    miss = create_working_set(kg, reps=3, target_reps=5)

    assert calculate_back_off([miss], exercise_id, target_kg=kg) is None


def test_missed_weight_repeats_after_back_off_sets():
    history = create_history(FIRST_SESSION, [MISS, BACK_OFF_SET, BACK_OFF_SET])

    target = calculate_target("back_squat", history)

    assert (target.kg, target.rule) == (100, "repeat_after_miss")


def test_two_sessions_with_back_off_sets_are_a_stall():
    history = create_history(FIRST_SESSION, [MISS, BACK_OFF_SET], [MISS, BACK_OFF_SET])

    target = calculate_target("back_squat", history)

    assert (target.kg, target.rule) == (90, "stall")


@pytest.mark.parametrize(("reps", "expected_kg"), [(5, 102.5), (3, 100)])
def test_set_above_its_back_off_target_decides_the_next_target(reps, expected_kg):
    last_set = create_working_set(100, reps, rir=1, target_kg=90, target_reps=5)

    target = calculate_target("back_squat", create_history(FIRST_SESSION, [MISS, last_set]))

    assert target.kg == expected_kg


def test_coarse_dumbbell_step_is_returned_as_reps():
    miss = create_working_set(8, reps=4, target_reps=5)

    target = calculate_back_off([miss], "dumbbell_row", target_kg=8)

    assert (target.kg, target.reps) == (6, 12)


def test_set_above_its_back_off_target_is_judged_by_the_missed_reps():
    miss = create_working_set(8, reps=9, target_reps=10)
    last_set = create_working_set(8, reps=10, rir=1, target_kg=6, target_reps=18)
    history = create_history([create_working_set(8, 9)] * 3, [miss, last_set])

    target = calculate_target("dumbbell_row", history)

    assert (target.kg, target.reps) == (8, 11)


@pytest.mark.parametrize(
    "shown_kg", [pytest.param(90, id="online"), pytest.param(100, id="offline")]
)
@pytest.mark.parametrize(
    ("kg", "reps", "expected_kg"),
    [(90, 5, 100), (80, 5, 100), (90, 3, 100), (95, 5, 97.5), (100, 5, 102.5)],
)
def test_set_after_a_miss_is_judged_by_what_was_lifted(shown_kg, kg, reps, expected_kg):
    last_set = create_working_set(kg, reps, rir=2, target_kg=shown_kg, target_reps=5)

    target = calculate_target("back_squat", create_history(FIRST_SESSION, [MISS, last_set]))

    assert target.kg == expected_kg


def test_back_off_from_a_light_dumbbell_has_at_most_12_reps():
    miss = create_working_set(4, reps=4, target_reps=5)

    target = calculate_back_off([miss], "dumbbell_shoulder_press", target_kg=4)

    assert (target.kg, target.reps) == (2, 12)
