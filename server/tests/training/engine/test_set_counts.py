"""Set counts where a cut, a life mode or a return from illness meets edits and the time limit."""

from dataclasses import replace

import pytest

from loadstar.exercises.types import Equipment
from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import EmphasisKind, LifeModeKind
from loadstar.training.engine.dates import ONE_WEEK
from loadstar.training.engine.overrides import LifeMode
from loadstar.training.engine.resolution import resolve_plan
from tests.training.engine.changes import (
    change_session,
    change_template,
    start_travel,
    update_profile,
)
from tests.training.factories import MONDAY, create_profile, create_state

PAST_ILLNESS = LifeMode(LifeModeKind.ILLNESS, MONDAY - ONE_WEEK, MONDAY, True, None)


def start_cut(state):
    return change_template(state, ops.ChangeEmphasis("change_emphasis", EmphasisKind.KEEP_STRENGTH))


def count_sets_by_exercise(state, index=0):
    exercises = resolve_plan(state).sessions[index].exercises
    return {item.exercise_id: item.working_set_count for item in exercises}


def test_return_from_illness_keeps_the_set_counts_of_a_cut():
    state = start_cut(create_state())

    assert count_sets_by_exercise(state.add_overrides(PAST_ILLNESS)) == count_sets_by_exercise(
        state
    )


def test_return_from_illness_restores_no_trimmed_set():
    state = update_profile(create_state(create_profile(equipment=frozenset())), session_minutes=35)

    returning = replace(state, overrides=(PAST_ILLNESS,))

    assert count_sets_by_exercise(returning) == count_sets_by_exercise(state)


def test_cut_leaves_no_exercise_at_one_set_while_another_has_three():
    equipment = frozenset({Equipment.BARBELL, Equipment.RACK})
    state = start_cut(create_state(create_profile(equipment=equipment, session_minutes=45)))

    assert min(count_sets_by_exercise(state, index=2).values()) == 2


def test_dropping_an_exercise_in_a_cut_keeps_the_other_set_counts():
    state = start_cut(create_state())
    expected = count_sets_by_exercise(state)
    del expected["bench_press"]

    changed = change_template(state, ops.RemoveExercise("remove_exercise", "bench_press"))

    assert count_sets_by_exercise(changed) == expected


@pytest.mark.parametrize(
    "operation",
    [
        ops.RemoveExercise("remove_exercise", "standing_calf_raise"),
        ops.ModifyExercise("modify_exercise", "standing_calf_raise", set_count=2),
        ops.ReplaceExercise("replace_exercise", "standing_calf_raise", "dumbbell_curl"),
    ],
    ids=lambda operation: operation.kind,
)
def test_editing_an_exercise_that_the_cut_reduced_keeps_the_other_set_counts(operation):
    state = start_cut(create_state())
    expected = count_sets_by_exercise(state)
    del expected["standing_calf_raise"]

    counts = count_sets_by_exercise(change_template(state, operation))

    assert {exercise_id: counts[exercise_id] for exercise_id in expected} == expected


def test_replacement_for_the_same_muscle_keeps_the_reduction_of_the_cut():
    swap = ops.ReplaceExercise("replace_exercise", "standing_calf_raise", "seated_calf_raise")

    changed = change_template(start_cut(create_state()), swap)

    assert count_sets_by_exercise(changed)["seated_calf_raise"] == 2


def test_cut_applies_to_a_new_schedule():
    operation = ops.ChangeSchedule("change_schedule", {0, 2, 4}, 30)
    expected = count_sets_by_exercise(start_cut(change_template(create_state(), operation)))

    changed = change_template(start_cut(create_state()), operation)

    assert count_sets_by_exercise(changed) == expected


def test_session_that_fits_after_the_cut_is_not_trimmed():
    state = start_cut(create_state())
    minutes = resolve_plan(state).sessions[0].estimated_minutes

    shortened = change_session(state, ops.ShortenSession("shorten_session", minutes))

    assert count_sets_by_exercise(shortened) == count_sets_by_exercise(state)


def test_travel_leaves_no_accessory_at_one_set():
    assert min(count_sets_by_exercise(start_travel(create_state())).values()) == 2


def test_travel_restores_no_trimmed_exercise():
    state = create_state()
    for exercise_id in ("back_squat", "bench_press", "barbell_row"):
        state = change_template(state, ops.ModifyExercise("modify_exercise", exercise_id, 7))

    travel_counts = count_sets_by_exercise(start_travel(state))

    assert travel_counts.keys() <= count_sets_by_exercise(state).keys()
