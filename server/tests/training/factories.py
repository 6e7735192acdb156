"""Factories for the engine's inputs."""

import datetime as dt
import uuid

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Equipment, Experience
from loadstar.training.engine.generation import generate_template
from loadstar.training.engine.history import ExerciseHistory, Performance, PerformedSet
from loadstar.training.engine.loads import LoadSettings
from loadstar.training.engine.next_target import calculate_next_target
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.units import WeightUnit

LB = 0.45359237
MONDAY = dt.date(2027, 1, 11)
PROGRAM_ID = uuid.UUID(int=1)
KG_SETTINGS = LoadSettings(WeightUnit.KG, bar_kg=20)
LB_SETTINGS = LoadSettings(WeightUnit.LB, bar_kg=45 * LB)


def create_profile(**fields):
    defaults = {
        "experience": Experience.INTERMEDIATE,
        "age": 30,
        "height_cm": 180,
        "bodyweight_kg": 80,
        "weekdays": (0, 2, 4),
        "session_minutes": 60,
        "equipment": frozenset(Equipment),
        "load_settings": KG_SETTINGS,
    }
    return TrainingProfile(**defaults | fields)


def create_state(profile=None, today=MONDAY, **fields):
    profile = profile or create_profile()
    return PlanState(PROGRAM_ID, today, profile, generate_template(profile), **fields)


def create_working_set(kg, reps, rir=None, target_kg=None, target_reps=None):
    """The target defaults to what was performed."""
    target_kg = kg if target_kg is None else target_kg
    return PerformedSet(0, kg, reps, rir, target_kg, target_reps or reps)


def create_history(*sessions, days_ago=2):
    """Each of `sessions` is a list of sets, oldest session first."""
    last_date = MONDAY - dt.timedelta(days=days_ago)
    return ExerciseHistory(
        tuple(
            Performance(uuid.UUID(int=index), last_date - dt.timedelta(days=2 * index), tuple(sets))
            for index, sets in enumerate(reversed(sessions))
        )
    )


def create_calibrated_history(*last_sets, days_ago=2):
    """An uneventful first session, then one session for each of `last_sets`."""
    first_session = [create_working_set(last_sets[0].kg, 5)] * 3
    return create_history(first_session, *([item] for item in last_sets), days_ago=days_ago)


def calculate_target(exercise_id, history, settings=KG_SETTINGS, starting_reps=5):
    profile = create_profile(load_settings=settings)
    exercise = load_catalogue()[exercise_id]
    return calculate_next_target(exercise, starting_reps, history, profile, MONDAY)
