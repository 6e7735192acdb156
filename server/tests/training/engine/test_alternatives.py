from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Equipment, Experience
from loadstar.training.engine.alternatives import list_alternatives, rank_swaps
from loadstar.training.engine.schedule import schedule_sessions
from tests.training.factories import (
    create_history,
    create_profile,
    create_state,
    create_working_set,
)


def list_incline_push_up_alternatives():
    """For a novice with no equipment, who has one easier alternative."""
    profile = create_profile(experience=Experience.NEW, bodyweight_kg=110, equipment=frozenset())
    state = create_state(profile)
    return list_alternatives(state, schedule_sessions(state)[0].id, "incline_push_up")


def test_least_hard_variant_comes_first():
    exercise_ids = [item.exercise.exercise_id for item in list_incline_push_up_alternatives()]

    assert exercise_ids[:3] == ["wall_push_up", "knee_push_up", "push_up"]


def test_every_harder_alternative_is_labelled():
    _, *harder = list_incline_push_up_alternatives()

    assert {item.note for item in harder} == {"Harder version"}


def list_swap_ids(state, exercise_id):
    return [item.id for item in rank_swaps(state, load_catalogue()[exercise_id], state.profile)]


def create_dumbbell_novice_state():
    equipment = frozenset({Equipment.DUMBBELLS})
    return create_state(create_profile(experience=Experience.NEW, equipment=equipment))


def test_easier_variant_comes_first_after_a_miss():
    history = create_history([create_working_set(0, reps=2, target_reps=8)])
    state = create_state(histories={"push_up": history})

    assert list_swap_ids(state, "push_up")[0] == "band_chest_press"


def test_novice_is_offered_no_advanced_exercise():
    assert "archer_push_up" not in list_swap_ids(create_dumbbell_novice_state(), "incline_push_up")


def test_same_movement_precedes_a_weighted_exercise_of_another():
    first_id = list_swap_ids(create_dumbbell_novice_state(), "dumbbell_lunge")[0]

    assert load_catalogue()[first_id].movement_pattern == "lunge"


def test_exercise_of_another_day_follows_the_unplanned_ones():
    exercise_ids = list_swap_ids(create_state(), "leg_press")

    assert exercise_ids.index("hack_squat") < exercise_ids.index("back_squat")


def test_much_lighter_exercise_follows_those_with_a_similar_load():
    exercise_ids = list_swap_ids(create_state(), "leg_press")

    assert exercise_ids.index("hack_squat") < exercise_ids.index("goblet_squat")


def test_weighted_squat_is_not_an_easier_version_of_a_lunge():
    state = create_dumbbell_novice_state()

    alternatives = list_alternatives(state, schedule_sessions(state)[1].id, "dumbbell_lunge")

    notes = {item.exercise.exercise_id: item.note for item in alternatives}
    assert notes["dumbbell_squat"] == "Same muscle"
