from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LEG_MUSCLES, BodyRegion
from loadstar.training.engine.comparison import compare_plans
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.operations import CoverInjury, Diff, DiffScope, EndInjuryCover
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.substitution import restrict_day
from loadstar.training.engine.template import Slot, TemplateDay
from tests.training.factories import (
    create_calibrated_history,
    create_profile,
    create_state,
    create_working_set,
)

COVER = Diff(DiffScope.TEMPLATE, None, (CoverInjury("cover_injury", BodyRegion.KNEE),))
RETURN = Diff(DiffScope.TEMPLATE, None, (EndInjuryCover("end_injury_cover", BodyRegion.KNEE),))


def set_injuries(state, *regions):
    return replace(state, profile=replace(state.profile, injured_regions=frozenset(regions)))


def list_exercises(state):
    return [item for session in resolve_plan(state).sessions for item in session.exercises]


def test_injury_pauses_exactly_the_exercises_that_load_its_region():
    state = set_injuries(create_state(), BodyRegion.KNEE)

    for item in list_exercises(state):
        assert item.is_paused == ("knee" in load_catalogue()[item.exercise_id].body_regions)


def test_injury_changes_no_planned_set():
    state = create_state()

    injured = set_injuries(state, BodyRegion.KNEE)

    assert [item.sets for item in list_exercises(injured)] == [
        item.sets for item in list_exercises(state)
    ]


def test_cover_replaces_paused_exercises_with_unpaused_ones():
    injured = set_injuries(create_state(), BodyRegion.KNEE)
    original_ids = {item.exercise_id for item in list_exercises(injured)}

    covered = list_exercises(apply_diff(injured, COVER))

    substitutes = [item for item in covered if item.exercise_id not in original_ids]
    assert substitutes
    assert not any(item.is_paused for item in substitutes)


def test_cover_card_compares_with_the_week_before_the_injury():
    state = create_state()
    injured = set_injuries(state, BodyRegion.KNEE)

    comparison = compare_plans(injured, apply_diff(injured, COVER), COVER)

    assert comparison.before.working_set_count == sum(day.set_count for day in state.template.days)


def test_substitutes_stay_until_the_return_is_approved():
    covered = apply_diff(set_injuries(create_state(), BodyRegion.KNEE), COVER)

    recovered = set_injuries(covered)

    assert [item.sets for item in list_exercises(recovered)] == [
        item.sets for item in list_exercises(covered)
    ]


def test_return_starts_10_percent_below_the_last_weight():
    history = create_calibrated_history(create_working_set(100, 5, rir=2))
    injured = set_injuries(create_state(histories={"back_squat": history}), BodyRegion.KNEE)
    recovered = set_injuries(apply_diff(injured, COVER))

    returned = apply_diff(recovered, RETURN)

    assert resolve_plan(returned).targets["back_squat"].kg == 90


def test_knee_cover_replaces_squats_with_a_hip_exercise():
    covered = apply_diff(set_injuries(create_state(), BodyRegion.KNEE), COVER)

    assert list_exercises(covered)[0].exercise_id == "hip_thrust"


def test_upper_day_with_nothing_left_does_not_become_a_leg_day():
    profile = create_profile(equipment=frozenset(), injured_regions=frozenset({BodyRegion.ELBOW}))
    day = TemplateDay("Push", (Slot("bench_press", 3, 5),))

    (slot,) = restrict_day(day, profile).slots

    assert load_catalogue()[slot.exercise_id].primary_muscle not in LEG_MUSCLES


def test_cover_adds_no_accessory_movement_twice_to_a_session():
    state = set_injuries(create_state(create_profile(weekdays=(0, 1, 3, 4))), BodyRegion.SHOULDER)
    cover = Diff(DiffScope.TEMPLATE, None, (CoverInjury("cover_injury", BodyRegion.SHOULDER),))

    exercises = resolve_plan(apply_diff(state, cover)).sessions[0].exercises

    patterns = [load_catalogue()[item.exercise_id].movement_pattern for item in exercises]
    assert patterns.count("back_extension") == 1
