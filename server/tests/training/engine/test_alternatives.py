from loadstar.exercises.types import Experience
from loadstar.training.engine.alternatives import list_alternatives
from loadstar.training.engine.schedule import schedule_sessions
from tests.training.factories import create_profile, create_state


def list_incline_push_up_alternatives():
    """For a novice with no equipment, whose every alternative is harder."""
    profile = create_profile(experience=Experience.NEW, bodyweight_kg=110, equipment=frozenset())
    state = create_state(profile)
    return list_alternatives(state, schedule_sessions(state)[0].id, "incline_push_up")


def test_least_hard_variant_comes_first():
    exercise_ids = [item.exercise.exercise_id for item in list_incline_push_up_alternatives()]

    assert exercise_ids[:2] == ["knee_push_up", "push_up"]


def test_every_harder_alternative_is_labelled():
    assert {item.note for item in list_incline_push_up_alternatives()} == {"Harder version"}
