import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.imports.suggestions import VARIANT_EXERCISE_IDS, suggest_exercise_ids


def suggest_weighted_ids(name):
    return suggest_exercise_ids(name, is_timed=False, has_weight=True)


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("Paused Bench Press", "bench_press"),
        ("Spider Curl (Dumbbell)", "dumbbell_curl"),
        ("Wide Pull Up", "pull_up"),
        ("Bottom-Half Seated Cable Flye", "cable_fly"),
        ("Cable 1-Arm Face Pull", "face_pull"),
        ("Triceps Kickback (Cable)", "single_arm_pushdown"),
        ("Larsen Press", "bench_press"),
        ("JM Press (Barbell)", "close_grip_bench_press"),
        ("Kroc Rows", "dumbbell_row"),
    ],
)
def test_first_suggestion(name, expected_id):
    assert suggest_weighted_ids(name)[0] == expected_id


def test_timed_name_suggests_a_hold():
    assert suggest_exercise_ids("Plank Hold", is_timed=True, has_weight=False)[0] == "plank"


@pytest.mark.parametrize(("has_weight", "is_expected"), [(False, True), (True, False)])
def test_bodyweight_squat_is_suggested_only_without_weight(has_weight, is_expected):
    exercise_ids = suggest_exercise_ids("SSB Pause Squat", is_timed=False, has_weight=has_weight)

    assert ("pause_squat" in exercise_ids) == is_expected


@pytest.mark.parametrize("name", ["Meine Übung", "Svend Press", "Seated Wrist Curl"])
def test_unrelated_name_has_no_suggestion(name):
    assert suggest_weighted_ids(name) == []


def test_variants_name_catalogue_exercises():
    assert set().union(*VARIANT_EXERCISE_IDS.values()) <= load_catalogue().keys()
