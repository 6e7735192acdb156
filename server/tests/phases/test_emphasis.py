from dataclasses import replace

import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Equipment
from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import EmphasisKind, LifeModeKind
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.state import StartedSession
from tests.training.engine.changes import update_profile
from tests.training.factories import MONDAY, create_profile, create_state

KEEP_STRENGTH, BUILD_MUSCLE = EmphasisKind


def apply_operation(state, operation):
    session_id = resolve_plan(state).sessions[0].id
    return apply_diff(state, ops.Diff(ops.DiffScope.TEMPLATE, session_id, (operation,)))


def change_emphasis(state, emphasis):
    return apply_operation(state, ops.ChangeEmphasis("change_emphasis", emphasis))


def list_exercises(state):
    sessions = resolve_plan(state).sessions[: len(state.template.days)]
    return [exercise for session in sessions for exercise in session.exercises]


def count_sets(state):
    return sum(exercise.working_set_count for exercise in list_exercises(state))


@pytest.fixture(params=[20, 30, 45, 60, 120])
def session_minutes(request):
    return request.param


@pytest.fixture(params=[frozenset(Equipment), frozenset()], ids=["gym", "bodyweight"])
def state(request, session_minutes):
    return create_state(create_profile(session_minutes=session_minutes, equipment=request.param))


def create_trimmed_state(session_minutes):
    """A template for 60 minutes, which `session_minutes` trims."""
    return update_profile(create_state(), session_minutes=session_minutes)


def test_cut_removes_sets():
    state = create_state()

    assert count_sets(change_emphasis(state, KEEP_STRENGTH)) < count_sets(state)


def test_cut_leaves_every_exercise_two_sets(state):
    exercises = list_exercises(change_emphasis(state, KEEP_STRENGTH))

    assert min(exercise.working_set_count for exercise in exercises) >= 2


@pytest.mark.parametrize("minutes", [40, 45, 50])
def test_cut_brings_back_no_trimmed_set(minutes):
    state = create_trimmed_state(minutes)

    pairs = zip(
        list_exercises(state), list_exercises(change_emphasis(state, KEEP_STRENGTH)), strict=True
    )

    assert all(cut.working_set_count <= usual.working_set_count for usual, cut in pairs)


@pytest.mark.parametrize("minutes", [40, 45, 50])
def test_bulk_adds_at_most_two_sets_to_a_trimmed_session(minutes):
    def count_session_sets(state):
        sessions = resolve_plan(state).sessions
        return [sum(item.working_set_count for item in session.exercises) for session in sessions]

    state = create_trimmed_state(minutes)

    pairs = zip(
        count_session_sets(state),
        count_session_sets(change_emphasis(state, BUILD_MUSCLE)),
        strict=True,
    )

    assert all(0 <= bulk - usual <= 2 for usual, bulk in pairs)


def test_bulk_adds_sets(state):
    assert count_sets(change_emphasis(state, BUILD_MUSCLE)) > count_sets(state)


def test_bulk_keeps_the_time_limit(state, session_minutes):
    sessions = resolve_plan(change_emphasis(state, BUILD_MUSCLE)).sessions

    assert max(session.estimated_minutes for session in sessions) <= session_minutes


@pytest.mark.parametrize("emphasis", EmphasisKind)
def test_exercises_and_targets_are_unchanged(emphasis):
    def list_targets(state):
        return [(item.exercise_id, item.sets[-1].target_kg) for item in list_exercises(state)]

    state = create_state()

    assert list_targets(change_emphasis(state, emphasis)) == list_targets(state)


@pytest.mark.parametrize("emphasis", EmphasisKind)
def test_ending_restores_the_plan(emphasis):
    later = MONDAY + 14 * ONE_DAY
    state = replace(change_emphasis(create_state(), emphasis), today=later)

    assert resolve_plan(change_emphasis(state, None)) == resolve_plan(create_state(today=later))


@pytest.mark.parametrize("emphasis", EmphasisKind)
def test_life_mode_does_not_compound_with_an_emphasis(emphasis):
    end_date = MONDAY + 7 * ONE_DAY
    life_mode = ops.StartLifeMode(
        "start_life_mode", LifeModeKind.BUSY, MONDAY, end_date, None, False
    )
    state = apply_operation(create_state(), life_mode)

    assert list_exercises(change_emphasis(state, emphasis)) == list_exercises(state)


def test_cut_in_glp1_mode_keeps_every_compound_set():
    def list_compounds(state):
        return [
            item for item in list_exercises(state) if load_catalogue()[item.exercise_id].is_compound
        ]

    state = create_state(create_profile(is_glp1_mode=True))

    assert list_compounds(change_emphasis(state, KEEP_STRENGTH)) == list_compounds(state)


def test_cut_in_glp1_mode_takes_a_set_from_a_session_of_only_compounds():
    state = create_state(create_profile(is_glp1_mode=True, session_minutes=25))

    assert count_sets(change_emphasis(state, KEEP_STRENGTH)) < count_sets(state)


@pytest.mark.parametrize("emphasis", EmphasisKind)
def test_set_count_that_the_user_chose_is_kept(emphasis):
    state = create_state(create_profile(session_minutes=120))
    for slot in state.template.days[0].slots:
        state = apply_operation(state, ops.ModifyExercise("modify_exercise", slot.exercise_id, 5))

    session = resolve_plan(change_emphasis(state, emphasis)).sessions[0]

    assert session == resolve_plan(state).sessions[0]


def test_session_in_progress_keeps_its_sets():
    state = create_state()
    started = StartedSession(0, MONDAY, state.template.days[0])
    state = replace(state, started_sessions=(started,), first_unstarted_sequence=1)

    changed = change_emphasis(state, KEEP_STRENGTH)

    assert resolve_plan(changed).sessions[0] == resolve_plan(state).sessions[0]
