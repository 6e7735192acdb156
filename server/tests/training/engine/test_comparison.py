from dataclasses import replace

from loadstar.exercises.types import BodyRegion, Experience
from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.comparison import compare_plans
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.state import StartedSession
from tests.training.engine.changes import change_template, update_profile
from tests.training.factories import MONDAY, create_profile, create_state

KNEE_COVER = ops.CoverInjury("cover_injury", BodyRegion.KNEE)


def compare_template_change(state, operation):
    diff = ops.Diff(ops.DiffScope.TEMPLATE, None, (operation,))
    return compare_plans(state, apply_diff(state, diff), diff)


def injure_knee(state):
    return update_profile(state, injured_regions=frozenset({BodyRegion.KNEE}))


def test_paused_exercise_is_never_shown_as_a_replacement():
    profile = create_profile(experience=Experience.NEW, equipment=frozenset())
    state = change_template(injure_knee(create_state(profile)), KNEE_COVER)
    exclusion = ops.ExcludeExercises("exclude_exercises", ["glute_bridge"], should_replace=True)

    changes = compare_template_change(state, exclusion).changes

    assert changes
    assert not any(change.after.is_paused for change in changes if change.after)


def test_each_substitute_is_paired_with_the_exercise_that_it_replaces():
    changes = compare_template_change(injure_knee(create_state()), KNEE_COVER).changes

    assert {change.kind for change in changes} == {"replaced"}


def test_cover_lists_the_session_in_progress_first():
    state = injure_knee(create_state())
    started = StartedSession(2, MONDAY, state.template.days[2])
    state = replace(state, started_sessions=(started,), first_unstarted_sequence=3)

    changes = compare_template_change(state, KNEE_COVER).changes

    assert changes[0].before.exercise_id == "leg_press"


def test_session_after_a_short_trip_keeps_its_sets():
    friday = MONDAY + 4 * ONE_DAY
    trip = ops.StartLifeMode("start_life_mode", LifeModeKind.TRAVEL, MONDAY, friday, None, False)

    comparison = compare_template_change(create_state(), trip)

    pairs = zip(comparison.before.sessions, comparison.after.sessions, strict=True)
    assert [before == after for before, after in pairs] == [False, False, True]


def test_trip_beyond_the_schedule_shows_a_scaled_week():
    start_date, end_date = MONDAY + 40 * ONE_DAY, MONDAY + 47 * ONE_DAY
    trip = ops.StartLifeMode(
        "start_life_mode", LifeModeKind.TRAVEL, start_date, end_date, None, False
    )

    comparison = compare_template_change(create_state(), trip)

    assert comparison.after.working_set_count == round(0.6 * comparison.before.working_set_count)


def test_shorter_rests_are_announced():
    state = create_state(create_profile(session_minutes=75))
    operation = ops.ShortenSession("shorten_session", 45)
    diff = ops.Diff(ops.DiffScope.SESSION, schedule_sessions(state)[0].id, (operation,))

    (notice,) = compare_plans(state, apply_diff(state, diff), diff).notices

    assert notice.startswith("Rests between sets get shorter")
