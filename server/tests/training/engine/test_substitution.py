from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion, Equipment
from loadstar.training.engine.operations import CoverInjury
from loadstar.training.engine.resolution import resolve_plan
from tests.training.engine.changes import (
    change_template,
    list_exercise_ids,
    start_travel,
    update_profile,
)
from tests.training.factories import create_profile, create_state


def cover_injury(state, region):
    injured = update_profile(state, injured_regions=frozenset({region}))
    return change_template(injured, CoverInjury("cover_injury", region))


def list_daily_ids(state):
    return set.intersection(*(set(list_exercise_ids(state, index)) for index in range(3)))


def test_knee_cover_puts_no_exercise_in_every_session():
    assert list_daily_ids(cover_injury(create_state(), BodyRegion.KNEE)) == set()


def test_shoulder_cover_puts_no_exercise_in_every_session():
    assert list_daily_ids(cover_injury(create_state(), BodyRegion.SHOULDER)) == set()


def test_knee_cover_gives_a_leg_day_one_hip_thrust():
    state = cover_injury(create_state(create_profile(weekdays=(0, 1, 3, 4))), BodyRegion.KNEE)

    patterns = [load_catalogue()[item].movement_pattern for item in list_exercise_ids(state, 1)]

    assert patterns.count("hip_thrust") == 1


def test_shoulder_cover_replaces_the_deadlift_with_a_hip_thrust():
    state = cover_injury(create_state(), BodyRegion.SHOULDER)

    assert load_catalogue()[list_exercise_ids(state, 1)[0]].movement_pattern == "hip_thrust"


def test_paused_sets_do_not_count_as_trimmed():
    state = update_profile(create_state(), session_minutes=50)

    session = resolve_plan(cover_injury(state, BodyRegion.SHOULDER)).sessions[0]

    assert (session.trimmed_set_count, session.dropped_paused_set_count) == (0, 6)


def test_travel_with_dumbbells_adds_a_row_for_a_user_with_nothing_to_pull():
    state = create_state(create_profile(equipment=frozenset()))

    assert "dumbbell_row" in list_exercise_ids(start_travel(state, [Equipment.DUMBBELLS]))


def test_travel_with_more_equipment_keeps_a_plan_that_has_a_pull():
    state = create_state(create_profile(equipment=frozenset({Equipment.BANDS})))

    travel_ids = list_exercise_ids(start_travel(state, list(Equipment)))

    assert set(travel_ids) <= set(list_exercise_ids(state))
