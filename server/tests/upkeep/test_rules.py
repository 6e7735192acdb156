import datetime as dt
from dataclasses import replace

from hypothesis import given

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion, Equipment, Experience, Muscle
from loadstar.training.engine.adjustments import EmphasisKind, LifeModeKind
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.history import ExerciseHistory, Performance
from loadstar.training.engine.operations import (
    ChangeEmphasis,
    ChangeEquipment,
    ChangeSchedule,
    Diff,
    DiffScope,
    ModifyExercise,
    ReplaceExercise,
)
from loadstar.training.engine.overrides import LifeMode
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.template import Slot, Template, TemplateDay
from loadstar.training.engine.upkeep.record import UpkeepRecord
from loadstar.training.engine.upkeep.weekly import apply_upkeep
from loadstar.training.engine.volume import count_sets_by_muscle
from tests.training.engine.strategies import PROFILES, seeded
from tests.training.factories import (
    MONDAY,
    PROGRAM_ID,
    create_calibrated_history,
    create_profile,
    create_state,
    create_working_set,
)

BLOCK_END_WEEK = 4


def list_set_counts(state):
    return [(slot.exercise_id, slot.set_count) for day in state.template.days for slot in day.slots]


def list_ids(state):
    return [exercise_id for exercise_id, _ in list_set_counts(state)]


def count_sets(state):
    return count_sets_by_muscle(list_set_counts(state))


def run_upkeep(state, logged=None, week_number=1):
    """After week `week_number`, which was performed as planned unless `logged` is given."""
    logged = list_set_counts(state) if logged is None else logged
    week_start = MONDAY + dt.timedelta(weeks=week_number)
    sunday = week_start - dt.timedelta(days=1)
    histories = dict(state.histories)
    for exercise_id, _ in logged:
        reps = load_catalogue()[exercise_id].starting_reps[state.profile.experience]
        sets = (create_working_set(30, reps, rir=0),) * 2
        histories[exercise_id] = ExerciseHistory((Performance(state.program_id, sunday, sets),))
    state = replace(state, today=sunday, histories=histories)
    return apply_upkeep(state, logged, week_start=week_start, program_start=MONDAY)


def apply_operation(state, operation):
    exercise_id = getattr(operation, "exercise_id", None)
    session_ids = (item.id for item in schedule_sessions(state) if item.day.get_slot(exercise_id))
    return apply_diff(state, Diff(DiffScope.TEMPLATE, next(session_ids, None), (operation,)))


def get_changes(result, kind):
    changes = result.report.changes
    return {change.title: change.set_count_change for change in changes if change.kind == kind}


def list_rotations(result):
    return [change.exercise_id for change in result.report.changes if change.kind == "rotated"]


def test_only_muscles_below_10_gain_two_sets():
    result = run_upkeep(create_state(create_profile(session_minutes=69)))

    assert get_changes(result, "sets_added") == {"Calves": 2, "Core": 2}


def test_spare_time_is_used_before_any_set_is_displaced():
    result = run_upkeep(create_state(create_profile(session_minutes=69)))

    assert get_changes(result, "sets_removed") == {}


def test_muscle_above_10_gives_up_sets_and_stays_at_10():
    result = run_upkeep(create_state())

    donors = [Muscle(title.lower()) for title in get_changes(result, "sets_removed")]
    assert min(count_sets(result.state)[muscle] for muscle in donors) >= 10


def test_major_muscles_displace_minor_ones_when_time_is_short():
    result = run_upkeep(create_state(create_profile(weekdays=(0, 3), session_minutes=45)))

    assert {"Chest", "Back"} <= get_changes(result, "sets_added").keys()
    assert get_changes(result, "sets_removed") == {"Biceps": -2}


def test_report_says_when_nothing_fits():
    result = run_upkeep(create_state(create_profile(session_minutes=20)))

    assert "no room" in result.report.notes[0]


def test_report_names_a_muscle_above_20():
    result = run_upkeep(create_state(), logged=[("calf_press", 21)])

    assert "calves had more than 20 sets" in result.report.notes[-1]


def test_report_says_when_no_exercise_can_take_more_sets():
    state = create_state(create_profile(weekdays=(0, 1, 3, 4), session_minutes=120))
    for week_number in (1, 2):
        state = run_upkeep(state, week_number=week_number).state

    notes = run_upkeep(state, week_number=3).report.notes

    assert "can’t usefully take more sets" in " ".join(notes)


def test_stalled_exercise_gains_no_set():
    miss = create_working_set(60, reps=3, target_reps=6)
    histories = {"bench_press": create_calibrated_history(miss, miss)}
    profile = create_profile(
        session_minutes=120,
        equipment=frozenset({Equipment.BARBELL, Equipment.BENCH, Equipment.RACK}),
        weekdays=(0, 3),
    )
    state = create_state(profile, histories=histories)

    result = run_upkeep(state, logged=[("back_squat", 3)])

    assert (
        dict(list_set_counts(result.state))["bench_press"]
        == dict(list_set_counts(state))["bench_press"]
    )


def test_novice_exercise_grows_to_at_most_four_sets():
    state = create_state(create_profile(experience=Experience.NEW, equipment=frozenset()))

    for week_number in range(1, 4):
        state = run_upkeep(state, week_number=week_number).state

    assert max(set_count for _, set_count in list_set_counts(state)) == 4


def test_core_keeps_its_last_exercise():
    profile = create_profile(
        experience=Experience.NEW, bodyweight_kg=120, equipment=frozenset(), session_minutes=30
    )

    assert {"plank", "crunch"} & set(list_ids(run_upkeep(create_state(profile)).state))


def test_report_in_a_cut_gives_the_set_counts_of_the_sessions():
    cut = ChangeEmphasis("change_emphasis", EmphasisKind.KEEP_STRENGTH)
    state = apply_operation(create_state(), cut)

    (chest,) = (item for item in run_upkeep(state).report.changes if item.title == "Chest")

    assert "Cable fly in Full body B: 2 → 3 sets" in chest.details


def test_added_set_is_taken_back_to_keep_the_only_back_exercise():
    slots = (Slot("bodyweight_good_morning", 5, 20), Slot("prone_y_raise", 2, 20))
    record = UpkeepRecord(added_set_counts={Muscle.HAMSTRINGS: 2})
    template = Template((TemplateDay("Full body A", slots),), upkeep=record)
    state = replace(create_state(create_profile(session_minutes=15)), template=template)

    result = run_upkeep(state, logged=[("chair_squat", 3)])

    assert list_set_counts(result.state) == [("bodyweight_good_morning", 4), ("prone_y_raise", 2)]


def test_partial_week_removes_no_exercise():
    state = create_state(create_profile(weekdays=(0, 3), session_minutes=45))

    result = run_upkeep(state, logged=[("back_squat", 3)])

    assert set(list_ids(state)) <= set(list_ids(result.state))


def test_unperformed_additions_do_not_stack():
    logged = [("bench_press", 3)]
    state = run_upkeep(create_state(create_profile(session_minutes=90)), logged).state

    assert "Chest" not in get_changes(run_upkeep(state, logged, week_number=2), "sets_added")


def test_performed_additions_are_built_on():
    state = run_upkeep(create_state(create_profile(session_minutes=69))).state

    assert "Calves" in get_changes(run_upkeep(state, week_number=2), "sets_added")


def test_life_mode_week_adds_nothing():
    life_mode = LifeMode(LifeModeKind.BUSY, MONDAY, MONDAY + dt.timedelta(days=2), False, None)

    assert run_upkeep(create_state(overrides=(life_mode,))).report.changes == ()


def test_injured_muscle_gains_nothing():
    state = create_state(create_profile(injured_regions=frozenset({BodyRegion.CHEST})))

    assert "Chest" not in get_changes(run_upkeep(state), "sets_added")


def test_set_count_that_the_user_chose_is_kept():
    state = apply_operation(create_state(), ModifyExercise("modify_exercise", "cable_fly", 2))

    assert ("cable_fly", 2) in list_set_counts(run_upkeep(state).state)


def test_trim_is_reported_once():
    state = create_state()
    state = replace(state, profile=replace(state.profile, session_minutes=50))

    first = run_upkeep(state)
    second = run_upkeep(first.state, week_number=2)

    assert get_changes(first, "trimmed")
    assert get_changes(second, "trimmed") == {}


def test_accessories_rotate_only_at_block_end():
    weeks = range(1, 6)
    state, rotated_weeks = create_state(), []
    for week_number in weeks:
        result = run_upkeep(state, week_number=week_number)
        state = result.state
        rotated_weeks += [week_number] if list_rotations(result) else []

    assert rotated_weeks == [BLOCK_END_WEEK]


def test_rotation_keeps_compounds_muscles_and_patterns():
    state = create_state()

    rotations = run_upkeep(state, week_number=BLOCK_END_WEEK).state.template.upkeep.rotations

    assert rotations
    for old, new in (map(load_catalogue().get, pair) for pair in rotations.items()):
        assert not old.is_compound
        assert (old.primary_muscle, old.movement_pattern) == (
            new.primary_muscle,
            new.movement_pattern,
        )


def test_liked_and_chosen_accessories_do_not_rotate():
    state = create_state(create_profile(liked_exercise_ids=frozenset({"cable_fly"})))
    state = apply_operation(state, ReplaceExercise("replace_exercise", "plank", "dead_bug"))

    result = run_upkeep(state, week_number=BLOCK_END_WEEK)

    assert {"cable_fly", "dead_bug"} <= set(list_ids(result.state))


def test_machine_accessory_never_rotates_to_a_free_weight():
    state = create_state(create_profile(weekdays=(0, 1, 3, 4), session_minutes=90))

    result = run_upkeep(state, week_number=BLOCK_END_WEEK)

    assert {"dumbbell_leg_curl", "dumbbell_calf_raise"}.isdisjoint(list_rotations(result))


def test_rotation_prefers_an_exercise_with_an_imported_history():
    imported = Performance(PROGRAM_ID, MONDAY, (create_working_set(20, 10),), is_imported=True)
    state = create_state(histories={"machine_curl": ExerciseHistory((imported,))})

    assert "machine_curl" in list_rotations(run_upkeep(state, week_number=BLOCK_END_WEEK))


def test_rotation_names_its_days_in_one_line():
    changes = run_upkeep(create_state(), week_number=BLOCK_END_WEEK).report.changes

    details = [change.details for change in changes]

    assert ("Replaces Seated leg curl in Full body B and Full body C",) in details


def test_report_explains_a_block_with_no_rotation():
    state = create_state(create_profile(session_minutes=20))

    notes = run_upkeep(state, week_number=BLOCK_END_WEEK).report.notes

    assert notes[0].startswith("A new block starts with the same exercises")


def test_accessory_with_no_equivalent_stays():
    state = create_state(create_profile(equipment=frozenset({Equipment.BANDS})))

    assert "band_curl" in list_ids(run_upkeep(state, week_number=BLOCK_END_WEEK).state)


def test_block_with_no_training_rotates_nothing():
    assert run_upkeep(create_state(), logged=[], week_number=BLOCK_END_WEEK).report is None


def test_rotations_and_added_sets_survive_new_weekdays():
    state = run_upkeep(create_state(), week_number=BLOCK_END_WEEK).state

    changed = apply_operation(state, ChangeSchedule("change_schedule", {1, 3, 5}, 60))

    assert set(list_ids(changed)) == set(list_ids(state))
    assert count_sets(changed)[Muscle.CHEST] >= 10


def test_rotation_needing_lost_equipment_does_not_survive():
    state = run_upkeep(create_state(), week_number=BLOCK_END_WEEK).state

    changed = apply_operation(
        state, ChangeEquipment("change_equipment", [Equipment.DUMBBELLS], 20, None)
    )

    required = {
        code for item in list_ids(changed) for code in load_catalogue()[item].required_equipment
    }
    assert required == {Equipment.DUMBBELLS}


def test_stored_record_does_not_grow_with_blocks():
    state = create_state()
    generated_ids = set(list_ids(state))

    for block_number in range(1, 13):
        state = run_upkeep(state, week_number=BLOCK_END_WEEK * block_number).state

    assert state.template.edits == state.overrides == ()
    assert len(state.template.upkeep.rotations) <= len(generated_ids)


def run_five_upkeeps(profile):
    state = create_state(profile)
    for week_number in range(1, 6):
        state = run_upkeep(state, week_number=week_number).state
    return state


@seeded
@given(PROFILES)
def test_upkeep_keeps_the_time_limit(profile):
    sessions = resolve_plan(run_five_upkeeps(profile)).sessions

    assert max(session.estimated_minutes for session in sessions) <= profile.session_minutes


@seeded
@given(PROFILES)
def test_upkeep_keeps_every_muscle_at_20_sets_or_fewer(profile):
    assert max(count_sets(run_five_upkeeps(profile)).values()) <= 20


@seeded
@given(PROFILES)
def test_upkeep_repeats_no_exercise_within_a_day(profile):
    for day in run_five_upkeeps(profile).template.days:
        assert len(day.slots) == len({slot.exercise_id for slot in day.slots})


def test_sets_added_after_a_missed_session_are_not_traded_back():
    state = create_state(create_profile(weekdays=(0, 1, 3, 4, 5), session_minutes=45))
    without_last_day = list_set_counts(state)[: -len(state.template.days[-1].slots)]
    first = run_upkeep(state, without_last_day)

    second = run_upkeep(first.state, week_number=2)

    assert "Hamstrings" in get_changes(first, "sets_added")
    assert "Hamstrings" not in get_changes(second, "sets_removed")
