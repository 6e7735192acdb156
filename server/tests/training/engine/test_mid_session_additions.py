from dataclasses import replace

from loadstar.training.engine.operations import AddExercise, ReplaceExercise, ShortenSession
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.state import StartedSession
from tests.training.engine.changes import change_session
from tests.training.factories import MONDAY, create_state

ADDITION = AddExercise("add_exercise", "dumbbell_bench_press", 5)


def start_session(state):
    started = StartedSession(0, MONDAY, state.template.days[0])
    return replace(state, started_sessions=(started,), first_unstarted_sequence=1)


def count_sets_by_exercise(state):
    exercises = resolve_plan(state).sessions[0].exercises
    return {item.exercise_id: item.working_set_count for item in exercises}


def test_addition_takes_no_set_from_another_exercise():
    state = start_session(create_state())

    counts = count_sets_by_exercise(change_session(state, ADDITION))

    assert counts == count_sets_by_exercise(state) | {"dumbbell_bench_press": 5}


def test_replacement_of_an_addition_is_outside_the_time_limit():
    state = change_session(start_session(create_state()), ADDITION)
    swap = ReplaceExercise("replace_exercise", "dumbbell_bench_press", "machine_chest_press")

    assert resolve_plan(change_session(state, swap)).sessions[0].trimmed_set_count == 0


def test_addition_from_before_the_start_stays_within_the_time_limit():
    state = start_session(change_session(create_state(), ADDITION))

    assert resolve_plan(state).sessions[0].estimated_minutes <= state.profile.session_minutes


def test_later_time_limit_includes_the_addition():
    state = change_session(start_session(create_state()), ADDITION)

    shortened = change_session(state, ShortenSession("shorten_session", 30))

    assert resolve_plan(shortened).sessions[0].estimated_minutes <= 30


def test_addition_is_outside_an_earlier_time_limit():
    state = change_session(start_session(create_state()), ShortenSession("shorten_session", 30))

    assert count_sets_by_exercise(change_session(state, ADDITION))["dumbbell_bench_press"] == 5
