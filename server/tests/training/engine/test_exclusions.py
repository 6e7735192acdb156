from loadstar.exercises.types import Equipment
from loadstar.training.engine.comparison import compare_plans
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.operations import Diff, DiffScope, ExcludeExercises
from tests.training.factories import create_profile, create_state


def compare_exclusion(equipment, *exercise_ids):
    state = create_state(create_profile(equipment=frozenset(equipment)))
    operation = ExcludeExercises("exclude_exercises", list(exercise_ids), should_replace=True)
    diff = Diff(DiffScope.TEMPLATE, None, (operation,))
    return compare_plans(state, apply_diff(state, diff), diff)


def list_replacement_ids(comparison):
    return [item.after.exercise_id for item in comparison.changes if item.kind == "replaced"]


def test_accessory_with_no_equivalent_becomes_a_compound_for_its_muscle():
    comparison = compare_exclusion([Equipment.DUMBBELLS], "dumbbell_leg_curl", "hamstring_walkout")

    assert list_replacement_ids(comparison) == ["single_leg_romanian_deadlift"]


def test_accessory_never_becomes_a_barbell_lift():
    comparison = compare_exclusion([Equipment.BARBELL], "hamstring_walkout")

    assert list_replacement_ids(comparison) == ["bodyweight_single_leg_deadlift"]


def test_exercise_with_no_equivalent_becomes_its_easier_version():
    comparison = compare_exclusion([], "pike_push_up", "elevated_pike_push_up")

    assert list_replacement_ids(comparison) == ["incline_pike_push_up"]


def test_card_names_a_muscle_that_has_no_exercise_left():
    comparison = compare_exclusion([], "single_leg_calf_raise", "bodyweight_calf_raise")

    assert comparison.notices == (
        "With your equipment, that leaves no direct exercise for your calves.",
    )
