"""Hypothesis strategies for plan states."""

import datetime as dt
from dataclasses import replace

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Equipment, Experience
from loadstar.training.engine import operations
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.history import PerformedSet
from loadstar.training.engine.loads import LoadSettings
from loadstar.training.engine.operations import Diff, DiffScope
from loadstar.training.engine.profile import TrainingProfile, is_eligible
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.units import WeightUnit
from tests.training.factories import LB, MONDAY, create_history, create_state

seeded = settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)

WEEKDAYS = st.sets(st.integers(0, 6), min_size=2, max_size=6)
MINUTES = st.integers(20, 120)
EQUIPMENT = st.frozensets(st.sampled_from(Equipment)) | st.just(frozenset(Equipment))
BAR_KG = st.sampled_from([7, 15, 20, 45 * LB, 35])
MAX_DUMBBELL_KG = st.sampled_from([None, 1, 5, 12.5, 24, 50 * LB])
STEP_KG = st.sampled_from([0.25, 1.25, 5, 10 * LB, 20])

PROFILES = st.builds(
    TrainingProfile,
    experience=st.sampled_from(Experience),
    age=st.integers(16, 90),
    height_cm=st.integers(100, 250),
    bodyweight_kg=st.integers(30, 300),
    weekdays=WEEKDAYS.map(lambda weekdays: tuple(sorted(weekdays))),
    session_minutes=MINUTES,
    equipment=EQUIPMENT,
    load_settings=st.builds(LoadSettings, st.sampled_from(WeightUnit), BAR_KG, MAX_DUMBBELL_KG),
)
PERFORMED_SETS = st.builds(
    PerformedSet,
    order=st.just(0),
    kg=st.floats(0, 500),
    reps=st.integers(0, 100),
    rir=st.none() | st.integers(0, 3),
    target_kg=st.floats(0, 500),
    target_reps=st.integers(1, 20),
)
SETTINGS_OPERATIONS = st.one_of(
    st.builds(operations.ChangeSchedule, weekdays=WEEKDAYS, session_minutes=MINUTES),
    st.builds(
        operations.ChangeEquipment,
        equipment=EQUIPMENT.map(sorted),
        bar_kg=BAR_KG,
        max_dumbbell_kg=MAX_DUMBBELL_KG,
    ),
    st.builds(operations.ChangeUnits),
)


def get_expected_step_kg(exercise, load_settings):
    if exercise.id in load_settings.step_kg_by_exercise:
        return load_settings.step_kg_by_exercise[exercise.id]
    if exercise.load_type == "kettlebell":
        return 4
    if exercise.load_type == "dumbbell":
        kg, lb = 2, 5
    elif exercise.load_type == "barbell" or exercise.is_compound:
        kg, lb = 2.5, 5
    else:
        kg, lb = 1, 2.5
    return kg if load_settings.weight_unit == "kg" else lb * LB


def is_loadable(kg, exercise, load_settings):
    if exercise.load_type in {"bodyweight", "band", "hold"}:
        return kg == 0
    if exercise.load_type == "dumbbell" and load_settings.max_dumbbell_kg:
        if kg == pytest.approx(load_settings.max_dumbbell_kg):
            return True
        if kg > load_settings.max_dumbbell_kg:
            return False
    base_kg = load_settings.bar_kg if exercise.load_type == "barbell" else 0
    step_count = (kg - base_kg) / get_expected_step_kg(exercise, load_settings)
    min_step_count = 0 if exercise.load_type in {"barbell", "assisted"} else 1
    is_whole = abs(step_count - round(step_count)) < 1e-4
    return is_whole and round(step_count) >= min_step_count and kg <= 500


def list_template_exercise_ids(state):
    return sorted({slot.exercise_id for day in state.template.days for slot in day.slots})


@st.composite
def draw_new_state(draw):
    """Dislikes and steps are drawn from the exercises that the profile would otherwise get."""
    profile = draw(PROFILES)
    exercise_ids = st.sampled_from(list_template_exercise_ids(create_state(profile)))
    steps = draw(st.dictionaries(exercise_ids, STEP_KG, max_size=3))
    profile = replace(
        profile,
        disliked_exercise_ids=draw(st.frozensets(exercise_ids, max_size=4)),
        load_settings=replace(profile.load_settings, step_kg_by_exercise=steps),
    )
    return create_state(profile, MONDAY + dt.timedelta(days=draw(st.integers(0, 6))))


@st.composite
def draw_history(draw):
    sessions = draw(st.lists(st.lists(PERFORMED_SETS, min_size=1, max_size=2), max_size=4))
    return create_history(*sessions, days_ago=draw(st.integers(1, 40)))


@st.composite
def draw_exercise_diff(draw, state, scope):
    session = draw(st.sampled_from(schedule_sessions(state)[:2]))
    present_ids = [slot.exercise_id for slot in session.day.slots]
    absent_ids = [
        exercise.id
        for exercise in load_catalogue().values()
        if is_eligible(exercise, state.profile) and exercise.id not in present_ids
    ]
    present, absent = st.sampled_from(present_ids), st.sampled_from(absent_ids)
    set_count = st.integers(1, 10)
    choices = [
        st.builds(operations.ReplaceExercise, exercise_id=present, replacement_id=absent),
        st.builds(operations.AddExercise, exercise_id=absent, set_count=set_count),
        st.builds(operations.ModifyExercise, exercise_id=present, set_count=set_count),
    ]
    if len(present_ids) > 1:
        choices.append(st.builds(operations.RemoveExercise, exercise_id=present))
    return Diff(scope, session.id, (draw(st.one_of(choices)),))


@st.composite
def draw_used_state(draw):
    """A state with logged history and approved diffs."""
    state = draw(draw_new_state())
    exercise_ids = st.sampled_from(list_template_exercise_ids(state))
    state = replace(
        state, histories=draw(st.dictionaries(exercise_ids, draw_history(), max_size=6))
    )
    for _ in range(draw(st.integers(0, 4))):
        diff = draw(
            draw_exercise_diff(state, DiffScope.SESSION)
            | draw_exercise_diff(state, DiffScope.TEMPLATE)
            | SETTINGS_OPERATIONS.map(lambda item: Diff(DiffScope.TEMPLATE, None, (item,)))
        )
        state = apply_diff(state, diff)
    return state
