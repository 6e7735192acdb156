from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Equipment, Muscle
from loadstar.training.engine.history import ExerciseHistory, Performance
from loadstar.training.engine.operations import (
    ChangeEquipment,
    ChangeSchedule,
    ReplaceExercise,
)
from tests.training.engine.changes import update_profile
from tests.training.factories import (
    MONDAY,
    PROGRAM_ID,
    create_profile,
    create_state,
    create_working_set,
)
from tests.upkeep.engine_helpers import apply_operation, count_sets, list_ids, run_upkeep

BLOCK_END_WEEK = 4


def list_rotations(result):
    return [change.exercise_id for change in result.report.changes if change.kind == "rotated"]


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


def test_accessory_never_rotates_to_a_much_lighter_one():
    state = create_state(create_profile(weekdays=(0, 1, 3, 4), session_minutes=90))

    result = run_upkeep(state, week_number=BLOCK_END_WEEK)

    assert {"seated_leg_curl", "lying_leg_curl"} <= set(list_ids(result.state))


def test_accessory_that_the_time_limit_trims_away_does_not_rotate():
    state = update_profile(create_state(), session_minutes=45)

    rotations = run_upkeep(state, week_number=BLOCK_END_WEEK).state.template.upkeep.rotations

    assert "standing_calf_raise" not in rotations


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
