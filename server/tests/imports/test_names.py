import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.imports.matching import match_names, match_sets
from loadstar.imports.names import AMBIGUOUS_NAMES, find_exercise_id
from tests.imports.helpers import create_file, create_row, parse


def list_matched_ids(*rows):
    sets = parse(create_file(*rows)).sets
    return [item.exercise_id for item in match_sets(sets, match_names(sets, {}))]


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("Bench Press (Barbell)", "bench_press"),
        ("BARBELL bench-press", "bench_press"),
        ("DB Bench Press", "dumbbell_bench_press"),
        ("Incline Bench Press (Barbell)", "incline_bench_press"),
        ("Pull Up (Assisted)", "assisted_pull_up"),
        ("Pullups", "pull_up"),
        ("Push Up (Weighted)", "push_up"),
        ("Goblet Squat (Dumbbell)", "goblet_squat"),
        ("Military Press (Barbell)", "overhead_press"),
        ("1-Arm Lat Pull-down (Cable)", "single_arm_pulldown"),
        ("Incline Bicep Curl (Dumbbell)", "incline_curl"),
        ("Smith Incline Bench Press", "smith_incline_press"),
        ("Single Leg RDL with Dumbbells", "single_leg_romanian_deadlift"),
    ],
)
def test_certain_name_matches(name, expected_id):
    assert find_exercise_id(name) == expected_id


@pytest.mark.parametrize(
    "name",
    [
        "Decline Bench Press (Dumbbell)",
        "Upright Row (Dumbbell)",
        "Paused Bench Press",
        "Shoulder Press",
        "Leg Curl (Machine)",
        "Iso-Lateral High Row (Machine)",
        "Bench Press (1)",
        "Meine Übung",
        "???",
    ],
)
def test_uncertain_name_does_not_match(name):
    assert find_exercise_id(name) is None


def test_every_catalogue_name_matches_its_exercise_unless_ambiguous():
    ambiguous_names = {name.casefold() for name in (*AMBIGUOUS_NAMES, "Biceps curl")}

    unmatched_names = {
        name.casefold()
        for exercise in load_catalogue().values()
        for name in (exercise.name, *exercise.aliases)
        if find_exercise_id(name) != exercise.id
    }

    assert unmatched_names == ambiguous_names


def test_spellings_of_an_unknown_name_share_one_own_exercise():
    assert list_matched_ids(create_row("Sled"), create_row("SLED")) == ["own:Sled", "own:Sled"]


def test_hold_counted_in_reps_becomes_an_own_exercise():
    rows = create_row("Plank", 0, 0, seconds=60), create_row("Plank", 0, 10)

    assert list_matched_ids(*rows) == ["plank", "own:Plank"]
