from dataclasses import replace

from hypothesis import given
from hypothesis import strategies as st

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.resolution import resolve_plan
from tests.training.engine.changes import start_travel
from tests.training.engine.strategies import EQUIPMENT, draw_new_state, seeded


def resolve_week(state):
    return resolve_plan(state).sessions[: len(state.profile.weekdays)]


def count_sets(sessions):
    return sum(item.working_set_count for session in sessions for item in session.exercises)


def list_compound_ids(sessions):
    exercise_ids = [item.exercise_id for session in sessions for item in session.exercises]
    return [item for item in exercise_ids if load_catalogue()[item].is_compound]


@seeded
@given(draw_new_state())
def test_weekly_sets_fall_by_40_percent_to_the_nearest_set(state):
    scaled = resolve_week(start_travel(state))

    assert count_sets(scaled) == round(0.6 * count_sets(resolve_week(state)))


@seeded
@given(draw_new_state(), st.none() | EQUIPMENT.map(sorted))
def test_every_session_is_shorter(state, equipment):
    scaled = resolve_week(start_travel(state, equipment))

    for usual_session, session in zip(resolve_week(state), scaled, strict=True):
        assert 0 < session.estimated_minutes < usual_session.estimated_minutes


@seeded
@given(draw_new_state(), EQUIPMENT)
def test_travel_uses_only_the_equipment_there(state, equipment):
    for session in resolve_week(start_travel(state, sorted(equipment))):
        for item in session.exercises:
            assert equipment.issuperset(load_catalogue()[item.exercise_id].required_equipment)


@seeded
@given(draw_new_state())
def test_glp1_mode_keeps_every_compound(state):
    state = replace(state, profile=replace(state.profile, is_glp1_mode=True))

    scaled = resolve_week(start_travel(state))

    assert list_compound_ids(scaled) == list_compound_ids(resolve_week(state))
