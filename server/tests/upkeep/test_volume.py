import datetime as dt
from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion, Equipment, Experience, Muscle
from loadstar.training.engine.adjustments import EmphasisKind, LifeModeKind
from loadstar.training.engine.operations import (
    ChangeEmphasis,
    CoverInjury,
    ModifyExercise,
)
from loadstar.training.engine.overrides import LifeMode
from loadstar.training.engine.template import Slot, Template, TemplateDay
from loadstar.training.engine.upkeep.record import UpkeepRecord
from tests.training.engine.changes import update_profile
from tests.training.factories import (
    MONDAY,
    create_calibrated_history,
    create_profile,
    create_state,
    create_working_set,
)
from tests.upkeep.engine_helpers import (
    apply_operation,
    count_sets,
    get_changes,
    list_ids,
    list_set_counts,
    run_upkeep,
)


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

    assert "no useful way to add sets" in " ".join(notes)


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


def test_sets_added_after_a_missed_session_are_not_traded_back():
    state = create_state(create_profile(weekdays=(0, 1, 3, 4, 5), session_minutes=45))
    without_last_day = list_set_counts(state)[: -len(state.template.days[-1].slots)]
    first = run_upkeep(state, without_last_day)

    second = run_upkeep(first.state, week_number=2)

    assert "Hamstrings" in get_changes(first, "sets_added")
    assert "Hamstrings" not in get_changes(second, "sets_removed")


def test_muscle_that_regains_trimmed_sets_is_not_reported_as_having_no_room():
    slots = (Slot("bodyweight_good_morning", 5, 20), Slot("prone_y_raise", 2, 20))
    record = UpkeepRecord(added_set_counts={Muscle.HAMSTRINGS: 2})
    template = Template((TemplateDay("Full body A", slots),), upkeep=record)
    state = replace(create_state(create_profile(session_minutes=15)), template=template)

    report = run_upkeep(state, logged=[("chair_squat", 3)]).report

    assert report.changes[0].title == "Back"
    assert "back" not in " ".join(report.notes)


def test_report_names_the_substitute_of_a_paused_exercise():
    profile = create_profile(injured_regions=frozenset({BodyRegion.KNEE}))
    state = apply_operation(create_state(profile), CoverInjury("cover_injury", BodyRegion.KNEE))

    changes = run_upkeep(update_profile(state, session_minutes=40)).report.changes

    details = [detail for change in changes for detail in change.details]
    assert "Machine crunch leaves Full body B" in details


def test_change_of_a_muscle_has_the_exercise_of_its_first_detail():
    chest = run_upkeep(create_state()).report.changes[0]

    assert chest.details[0].startswith(load_catalogue()[chest.exercise_id].name)
