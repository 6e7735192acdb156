import pytest

from loadstar.exercises.types import Equipment
from loadstar.training.engine.operations import ChangeEquipment
from loadstar.training.engine.resolution import resolve_plan
from tests.training.engine.changes import change_template
from tests.training.factories import (
    create_calibrated_history,
    create_profile,
    create_state,
    create_working_set,
)

WITHOUT_BENCH = [Equipment.BARBELL, Equipment.RACK]
WITH_BENCH = [*WITHOUT_BENCH, Equipment.BENCH]
BENCH_PRESS_ESTIMATE_KG = 42.5


def resolve_press(equipment, new_equipment, exercise_id, kg, reps=6, days_ago=2):
    """The first session's chest press, after `exercise_id` at `kg` and a change of equipment."""
    last_set = create_working_set(kg, reps, target_reps=6)
    history = create_calibrated_history(last_set, days_ago=days_ago)
    profile = create_profile(equipment=frozenset(equipment))
    state = create_state(profile, histories={exercise_id: history})
    changed = change_template(state, ChangeEquipment("change_equipment", new_equipment, 20, None))
    return resolve_plan(changed).sessions[0].exercises[1]


def test_bench_press_starts_at_the_weight_of_the_floor_press():
    press = resolve_press(WITHOUT_BENCH, WITH_BENCH, "floor_press", 80)

    assert (press.exercise_id, press.sets[-1].target_kg) == ("bench_press", 80)


def test_reason_names_the_predecessor():
    press = resolve_press(WITHOUT_BENCH, WITH_BENCH, "floor_press", 80)

    assert press.reason.text == "First time: carried over from your floor press"


def test_first_set_still_calibrates():
    assert resolve_press(WITHOUT_BENCH, WITH_BENCH, "floor_press", 80).is_calibration


def test_weaker_lift_starts_proportionally_lighter():
    press = resolve_press(WITH_BENCH, WITHOUT_BENCH, "bench_press", 70)

    assert (press.exercise_id, press.sets[-1].target_kg) == ("floor_press", 60)


def test_missed_weight_does_not_carry_over():
    press = resolve_press(WITHOUT_BENCH, WITH_BENCH, "floor_press", 80, reps=3)

    assert press.sets[-1].target_kg == 72.5


def test_reduction_after_a_break_carries_over():
    press = resolve_press(WITHOUT_BENCH, WITH_BENCH, "floor_press", 100, days_ago=40)

    assert press.sets[-1].target_kg == 90


@pytest.mark.parametrize(
    ("equipment", "exercise_id", "kg"),
    [
        pytest.param(WITHOUT_BENCH, "floor_press", 30, id="lighter than the estimate"),
        pytest.param([Equipment.MACHINE], "machine_chest_press", 100, id="another load type"),
    ],
)
def test_other_predecessors_leave_the_first_estimate(equipment, exercise_id, kg):
    press = resolve_press(equipment, WITH_BENCH, exercise_id, kg)

    assert press.sets[-1].target_kg == BENCH_PRESS_ESTIMATE_KG
