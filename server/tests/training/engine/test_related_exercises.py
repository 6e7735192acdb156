import pytest

from loadstar.training.engine.resolution import resolve_plan
from tests.training.factories import create_history, create_state, create_working_set


def resolve_bench_press(exercise_id, kg):
    state = create_state(histories={exercise_id: create_history([create_working_set(kg, 6)])})
    return resolve_plan(state).sessions[0].exercises[1]


def test_first_estimate_names_the_weight_that_a_related_lift_suggests():
    assert resolve_bench_press("floor_press", 60).reason.text == (
        "First time: a cautious estimate. Your floor press suggests up to 70 kg"
    )


def test_lift_with_the_same_load_type_is_preferred_to_a_more_recent_one():
    histories = {
        "floor_press": create_history([create_working_set(60, 6)], days_ago=5),
        "machine_chest_press": create_history([create_working_set(20, 6)], days_ago=1),
    }

    bench_press = resolve_plan(create_state(histories=histories)).sessions[0].exercises[1]

    assert "floor press suggests" in bench_press.reason.text


def test_suggestion_is_at_most_twice_the_estimate():
    bench_press = resolve_bench_press("floor_press", 300)

    assert bench_press.reason.text.endswith(f"{2 * bench_press.sets[-1].target_kg:g} kg")


def test_related_lift_changes_no_planned_set():
    assert resolve_bench_press("floor_press", 60).sets == resolve_bench_press("leg_press", 60).sets


@pytest.mark.parametrize(
    ("exercise_id", "kg"),
    [
        pytest.param("floor_press", 40, id="close to the estimate"),
        pytest.param("leg_press", 300, id="another muscle"),
        pytest.param("pec_deck", 100, id="isolation"),
        pytest.param("weighted_dip", 40, id="added weight"),
    ],
)
def test_other_results_suggest_nothing(exercise_id, kg):
    assert "suggests" not in resolve_bench_press(exercise_id, kg).reason.text
