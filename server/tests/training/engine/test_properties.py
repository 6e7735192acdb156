import datetime as dt
from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.coverage import describe_equipment_gaps
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.operations import DiffScope
from loadstar.training.engine.resolution import resolve_plan
from tests.training.engine.strategies import (
    PROFILES,
    draw_exercise_diff,
    draw_new_state,
    draw_used_state,
    is_loadable,
    seeded,
)
from tests.training.factories import create_state

LEG_PATTERNS = {"squat", "lunge", "deadlift", "hinge", "hip_thrust"}
PUSH_PATTERNS = {"horizontal_push", "incline_push", "vertical_push", "dip"}
PULL_PATTERNS = {"horizontal_pull", "vertical_pull"}


def list_planned_exercises(state):
    """(catalogue exercise, planned exercise) pairs."""
    return [
        (load_catalogue()[planned.exercise_id], planned)
        for session in resolve_plan(state).sessions
        for planned in session.exercises
    ]


@seeded
@given(draw_used_state())
def test_plan_has_no_ineligible_exercise(state):
    for exercise, _ in list_planned_exercises(state):
        assert set(exercise.required_equipment) <= state.profile.equipment
        assert exercise.id not in state.profile.disliked_exercise_ids


@seeded
@given(draw_used_state())
def test_plan_has_no_unloadable_weight(state):
    for exercise, planned in list_planned_exercises(state):
        for planned_set in planned.sets:
            assert is_loadable(planned_set.target_kg, exercise, state.profile.load_settings)


@seeded
@given(draw_used_state())
def test_no_session_exceeds_its_minutes(state):
    for session in resolve_plan(state).sessions:
        assert session.estimated_minutes <= state.profile.session_minutes


@seeded
@given(draw_used_state())
def test_no_session_is_empty(state):
    for session in resolve_plan(state).sessions:
        assert session.exercises
        assert all(exercise.working_set_count > 0 for exercise in session.exercises)


@seeded
@given(draw_used_state())
def test_set_ids_are_unique(state):
    set_ids = [item.id for _, planned in list_planned_exercises(state) for item in planned.sets]

    assert len(set_ids) == len(set(set_ids))


@seeded
@given(draw_new_state())
def test_ids_and_sets_are_stable_when_sessions_move_to_later_dates(state):
    later_state = replace(state, today=state.today + dt.timedelta(days=7))

    sessions, later_sessions = resolve_plan(state).sessions, resolve_plan(later_state).sessions

    assert [(item.id, item.exercises) for item in later_sessions] == [
        (item.id, item.exercises) for item in sessions
    ]


@seeded
@given(draw_used_state(), st.data())
def test_removing_an_override_restores_the_plan(state, data):
    edited = apply_diff(state, data.draw(draw_exercise_diff(state, DiffScope.SESSION)))

    restored = replace(edited, overrides=edited.overrides[:-1])

    assert resolve_plan(restored) == resolve_plan(state)


@seeded
@given(draw_new_state())
def test_every_training_day_of_the_next_21_has_a_session(state):
    horizon = [state.today + dt.timedelta(days=offset) for offset in range(22)]

    dates = [session.date for session in resolve_plan(state).sessions]

    assert dates == [date for date in horizon if date.weekday() in state.profile.weekdays]


@settings(seeded, max_examples=150)
@given(PROFILES)
def test_week_trains_legs_pushing_and_pulling_or_says_why_not(profile):
    state = create_state(profile)

    patterns = {exercise.movement_pattern for exercise, _ in list_planned_exercises(state)}

    assert patterns & LEG_PATTERNS
    assert patterns & PUSH_PATTERNS
    assert patterns & PULL_PATTERNS or "pull" in " ".join(describe_equipment_gaps(profile))
