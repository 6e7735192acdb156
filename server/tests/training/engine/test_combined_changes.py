"""Changes that meet other changes. The plan is Monday, Wednesday and Friday from 11 January."""

import datetime as dt
import uuid
from dataclasses import replace

import pytest

from loadstar.exercises.types import BodyRegion, Equipment
from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.comparison import compare_plans
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.history import ExerciseHistory, Performance
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.state import StartedSession
from tests.training.engine.changes import (
    advance_days,
    change_session,
    change_template,
    list_exercise_ids,
    start_travel,
    undo_step,
    update_profile,
)
from tests.training.factories import (
    MONDAY,
    create_calibrated_history,
    create_state,
    create_working_set,
)


def test_undo_of_a_repeated_change_restores_the_change_between():
    state = change_session(create_state(), ops.ShortenSession("shorten_session", 20))
    before = change_session(state, ops.ShortenSession("shorten_session", 45))
    after = change_session(before, ops.ShortenSession("shorten_session", 20))

    assert resolve_plan(undo_step(after, before, after)) == resolve_plan(before)


def test_ending_a_life_mode_cannot_be_undone_once_another_has_started():
    travelling = start_travel(create_state())
    ended = change_template(travelling, ops.EndLifeMode("end_life_mode"))

    with pytest.raises(PlanError):
        undo_step(start_travel(ended, day_count=5), travelling, ended)


def test_skip_cannot_be_undone_after_its_date():
    before = create_state()
    after = change_session(before, ops.SkipSession("skip_session"))

    with pytest.raises(PlanError):
        undo_step(advance_days(after, 1), before, after)


def test_life_mode_cannot_be_undone_after_its_end():
    before = create_state()
    after = start_travel(before, day_count=5)

    with pytest.raises(PlanError):
        undo_step(advance_days(after, 5), before, after)


def test_latest_move_takes_a_date_that_another_session_was_moved_to():
    tuesday, thursday = dt.date(2027, 1, 12), dt.date(2027, 1, 14)
    state = change_session(create_state(), ops.MoveSession("move_session", tuesday))
    state = change_session(state, ops.MoveSession("move_session", thursday), index=1)

    first = schedule_sessions(change_session(state, ops.MoveSession("move_session", thursday)))[0]

    assert (first.sequence, first.date) == (0, thursday)


def test_reps_for_one_session_leave_later_sessions_alone():
    history = create_calibrated_history(create_working_set(100, 5))
    state = create_state(histories={"back_squat": history})

    changed = change_session(state, ops.ModifyExercise("modify_exercise", "back_squat", reps=12))

    assert resolve_plan(changed).sessions[1:] == resolve_plan(state).sessions[1:]


def test_requested_weight_outlasts_a_lightened_session():
    history = create_calibrated_history(create_working_set(100, 5))
    state = create_state(histories={"back_squat": history})
    state = change_template(state, ops.ModifyExercise("modify_exercise", "back_squat", kg=80))
    lightened = Performance(uuid.uuid4(), MONDAY, (create_working_set(72.5, 5),), is_lightened=True)

    state = replace(state, histories={"back_squat": ExerciseHistory((lightened, *history.recent))})

    assert resolve_plan(state).targets["back_squat"].kg == 80


def test_lasting_edit_of_a_substitute_keeps_the_usual_exercise():
    state = start_travel(create_state(), [Equipment.DUMBBELLS])
    removal = ops.RemoveExercise("remove_exercise", list_exercise_ids(state)[0])

    assert "back_squat" in list_exercise_ids(advance_days(change_template(state, removal), 14))


def test_lasting_edit_of_a_substitute_applies_to_its_later_sessions():
    state = start_travel(create_state(), [Equipment.DUMBBELLS])
    removal = ops.RemoveExercise("remove_exercise", list_exercise_ids(state)[0])

    assert removal.exercise_id not in list_exercise_ids(change_template(state, removal), index=3)


def test_exercise_can_be_added_in_travel_after_its_dislike_is_deleted():
    state = update_profile(create_state(), disliked_exercise_ids=frozenset({"push_up"}))
    state = update_profile(start_travel(state, list(Equipment)), disliked_exercise_ids=frozenset())

    state = change_session(state, ops.AddExercise("add_exercise", "push_up", 2))

    assert "push_up" in list_exercise_ids(state)


def cover_knee(state):
    state = update_profile(state, injured_regions=frozenset({BodyRegion.KNEE}))
    return change_template(state, ops.CoverInjury("cover_injury", BodyRegion.KNEE))


def test_excluded_substitute_does_not_return_in_later_weeks():
    state = cover_knee(create_state())
    substitute_id = list_exercise_ids(state)[0]

    state = change_template(state, ops.ExcludeExercises("exclude_exercises", [substitute_id], True))

    later_state = replace(advance_days(state, 28), first_unstarted_sequence=12)
    assert substitute_id not in list_exercise_ids(later_state)


def test_recovery_in_travel_brings_back_exercises_for_that_region():
    state = start_travel(cover_knee(create_state()), [Equipment.DUMBBELLS])
    state = update_profile(state, injured_regions=frozenset())

    state = change_template(state, ops.EndInjuryCover("end_injury_cover", BodyRegion.KNEE))

    assert list_exercise_ids(state) == list_exercise_ids(
        start_travel(create_state(), [Equipment.DUMBBELLS])
    )


def test_set_longer_than_the_time_limit_stays_in_its_session():
    history = create_calibrated_history(create_working_set(0, 900, rir=0))
    state = create_state(histories={"side_plank": history})
    state = change_session(state, ops.AddExercise("add_exercise", "side_plank", 1))
    for slot in schedule_sessions(state)[0].day.slots[:-1]:
        state = change_session(state, ops.RemoveExercise("remove_exercise", slot.exercise_id))

    state = change_session(state, ops.ShortenSession("shorten_session", 10))

    assert list_exercise_ids(state) == ["side_plank"]


def test_move_to_the_recovery_day_after_an_early_session_is_refused():
    tuesday = dt.date(2027, 1, 12)
    started_sessions = (StartedSession(0, MONDAY, None), StartedSession(1, tuesday, None))
    state = create_state(today=tuesday, started_sessions=started_sessions)

    with pytest.raises(PlanError):
        change_session(state, ops.MoveSession("move_session", dt.date(2027, 1, 13)))


def test_lasting_reps_for_a_swapped_in_exercise_leave_the_original_alone():
    state = change_session(
        create_state(), ops.ReplaceExercise("replace_exercise", "back_squat", "side_plank")
    )

    changed = change_template(state, ops.ModifyExercise("modify_exercise", "side_plank", reps=60))

    assert changed.template.days == state.template.days


def test_shortened_session_drops_paused_exercises_first():
    state = update_profile(create_state(), injured_regions=frozenset({BodyRegion.KNEE}))

    state = change_session(state, ops.ShortenSession("shorten_session", 10))

    assert not any(item.is_paused for item in resolve_plan(state).sessions[0].exercises)


def test_exercise_on_two_days_is_planned_at_the_reps_of_each():
    state = change_template(
        create_state(), ops.ModifyExercise("modify_exercise", "back_squat", reps=10)
    )
    state = change_session(state, ops.AddExercise("add_exercise", "back_squat", 2), index=1)
    history = create_calibrated_history(create_working_set(100, 10))

    sessions = resolve_plan(replace(state, histories={"back_squat": history})).sessions[:2]

    exercises = [item for session in sessions for item in session.exercises]
    reps = [item.sets[-1].target_reps for item in exercises if item.exercise_id == "back_squat"]
    assert reps == [10, 5]


def test_deload_requested_during_full_rest_shows_its_sessions():
    rest = ops.StartLifeMode(
        "start_life_mode", LifeModeKind.ILLNESS, MONDAY, dt.date(2027, 1, 14), None, True
    )
    state = change_template(create_state(), rest)
    diff = ops.Diff(ops.DiffScope.TEMPLATE, None, (ops.StartDeload("start_deload"),))

    assert compare_plans(state, apply_diff(state, diff), diff).changes


def test_only_remaining_session_cannot_be_skipped():
    state = create_state()
    for _ in schedule_sessions(state)[1:]:
        state = change_session(state, ops.SkipSession("skip_session"))

    with pytest.raises(PlanError):
        change_session(state, ops.SkipSession("skip_session"))
