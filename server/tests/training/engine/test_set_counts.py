"""Set counts where a cut or a return from illness meets the time limit."""

from dataclasses import replace

from loadstar.exercises.types import Equipment
from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import EmphasisKind, LifeModeKind
from loadstar.training.engine.dates import ONE_WEEK
from loadstar.training.engine.overrides import LifeMode
from loadstar.training.engine.resolution import resolve_plan
from tests.training.engine.changes import change_template, update_profile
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
