"""Invariants of the catalogue's TOML files."""

import re
from collections import Counter
from graphlib import TopologicalSorter

import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import (
    UNWEIGHTED_LOAD_TYPES,
    Equipment,
    Experience,
    LoadType,
    MovementPattern,
    Muscle,
)

CATALOGUE = load_catalogue()
EXERCISES = list(CATALOGUE.values())
EXPERIENCE_LEVELS = list(Experience)
EQUIPMENT_BY_LOAD_TYPE = {
    LoadType.BARBELL: Equipment.BARBELL,
    LoadType.DUMBBELL: Equipment.DUMBBELLS,
    LoadType.KETTLEBELL: Equipment.KETTLEBELL,
    LoadType.CABLE: Equipment.CABLE,
    LoadType.MACHINE: Equipment.MACHINE,
    LoadType.ASSISTED: Equipment.MACHINE,
    LoadType.BAND: Equipment.BANDS,
}
IMPLEMENTS = sorted(set(EQUIPMENT_BY_LOAD_TYPE.values()))


def get_experience_range(exercise):
    min_index = EXPERIENCE_LEVELS.index(exercise.min_experience)
    max_index = EXPERIENCE_LEVELS.index(exercise.max_experience)
    return EXPERIENCE_LEVELS[min_index : max_index + 1]


def list_by_experience(values):
    return [values[experience] for experience in Experience]


def list_eligible(equipment, experience):
    return [
        exercise
        for exercise in EXERCISES
        if set(exercise.required_equipment) <= equipment
        and experience in get_experience_range(exercise)
    ]


def test_every_movement_pattern_has_an_exercise():
    assert {exercise.movement_pattern for exercise in EXERCISES} == set(MovementPattern)


def test_ids_are_snake_case():
    for exercise in EXERCISES:
        assert re.fullmatch(r"[a-z]+(_[a-z]+)*", exercise.id), exercise.id


def test_names_and_aliases_are_unique_ignoring_case():
    counts = Counter(
        name.casefold() for exercise in EXERCISES for name in (exercise.name, *exercise.aliases)
    )

    assert [name for name, count in counts.items() if count > 1] == []


@pytest.mark.parametrize(
    ("alias", "exercise_id"),
    [
        ("Squat (Barbell)", "back_squat"),
        ("Bench Press (Barbell)", "bench_press"),
        ("Bench Press (Dumbbell)", "dumbbell_bench_press"),
        ("Incline Bench Press (Barbell)", "incline_bench_press"),
        ("Pull Up (Assisted)", "assisted_pull_up"),
        ("RDL", "romanian_deadlift"),
        ("OHP", "overhead_press"),
    ],
)
def test_alias_belongs_to_exact_variant(alias, exercise_id):
    assert alias in CATALOGUE[exercise_id].aliases


def test_cues_are_at_most_60_characters():
    assert [cue for exercise in EXERCISES for cue in exercise.cues if len(cue) > 60] == []


def test_primary_muscle_is_not_also_secondary():
    for exercise in EXERCISES:
        assert exercise.primary_muscle not in exercise.secondary_muscles, exercise.id


def test_every_exercise_has_a_body_region():
    for exercise in EXERCISES:
        assert exercise.body_regions, exercise.id


@pytest.mark.parametrize(("load_type", "equipment"), EQUIPMENT_BY_LOAD_TYPE.items())
def test_load_type_requires_its_implement(load_type, equipment):
    for exercise in EXERCISES:
        if exercise.load_type == load_type:
            assert equipment in exercise.required_equipment, exercise.id


@pytest.mark.parametrize(
    ("exercise_id", "expected"),
    [
        ("bench_press", {Equipment.BARBELL, Equipment.BENCH, Equipment.RACK}),
        ("back_squat", {Equipment.BARBELL, Equipment.RACK}),
        ("overhead_press", {Equipment.BARBELL, Equipment.RACK}),
        ("hip_thrust", {Equipment.BARBELL, Equipment.BENCH}),
        ("bulgarian_split_squat", {Equipment.DUMBBELLS, Equipment.BENCH}),
        ("chest_supported_row", {Equipment.DUMBBELLS, Equipment.BENCH}),
        ("trap_bar_deadlift", {Equipment.BARBELL, Equipment.MACHINE}),
        ("decline_crunch", {Equipment.BENCH, Equipment.MACHINE}),
    ],
)
def test_required_equipment_includes_supports(exercise_id, expected):
    assert set(CATALOGUE[exercise_id].required_equipment) == expected


def test_only_dumbbells_and_kettlebells_are_paired():
    for exercise in EXERCISES:
        if exercise.implement_count != 1:
            assert exercise.load_type in {LoadType.DUMBBELL, LoadType.KETTLEBELL}, exercise.id


def test_only_unweighted_exercises_omit_ratios():
    for exercise in EXERCISES:
        is_unweighted = exercise.load_type in UNWEIGHTED_LOAD_TYPES
        assert (exercise.bodyweight_ratios is None) == is_unweighted, exercise.id


def test_load_ratio_increases_with_experience():
    for exercise in EXERCISES:
        if exercise.has_external_load:
            new, intermediate, advanced = list_by_experience(exercise.bodyweight_ratios)
            assert 0 < new < intermediate < advanced, exercise.id


def test_assistance_ratio_decreases_with_experience():
    for exercise in EXERCISES:
        if exercise.load_type == LoadType.ASSISTED:
            new, intermediate, advanced = list_by_experience(exercise.bodyweight_ratios)
            assert 1 > new > intermediate > advanced > 0, exercise.id


def test_loaded_exercises_start_at_no_more_than_10_reps():
    for exercise in EXERCISES:
        if exercise.has_external_load:
            assert max(list_by_experience(exercise.starting_reps)) <= 10, exercise.id


def test_starting_reps_are_between_1_and_15():
    for exercise in EXERCISES:
        if exercise.load_type != LoadType.HOLD:
            for reps in list_by_experience(exercise.starting_reps):
                assert 1 <= reps <= 15, exercise.id


def test_holds_start_between_15_and_45_seconds():
    for exercise in EXERCISES:
        if exercise.load_type == LoadType.HOLD:
            for seconds in list_by_experience(exercise.starting_reps):
                assert 15 <= seconds <= 45, exercise.id


@pytest.mark.parametrize("exercise_id", ["back_squat", "deadlift"])
def test_squat_and_deadlift_start_at_5_reps(exercise_id):
    assert list_by_experience(CATALOGUE[exercise_id].starting_reps) == [5, 5, 5]


def test_experience_range_is_not_empty():
    for exercise in EXERCISES:
        assert get_experience_range(exercise), exercise.id


@pytest.mark.parametrize(
    "exercise_id",
    [
        "pull_up",
        "chin_up",
        "chest_dip",
        "triceps_dip",
        "pike_push_up",
        "pistol_squat",
        "nordic_curl",
        "hanging_leg_raise",
    ],
)
def test_difficult_bodyweight_exercise_excludes_novices(exercise_id):
    assert Experience.NEW not in get_experience_range(CATALOGUE[exercise_id])


@pytest.mark.parametrize("exercise_id", ["knee_push_up", "incline_push_up", "chair_squat"])
def test_easy_bodyweight_exercise_excludes_advanced_lifters(exercise_id):
    assert Experience.ADVANCED not in get_experience_range(CATALOGUE[exercise_id])


def test_harder_variant_has_same_primary_muscle():
    for exercise in EXERCISES:
        if exercise.harder_variant_id:
            variant = CATALOGUE[exercise.harder_variant_id]
            assert variant.primary_muscle == exercise.primary_muscle, exercise.id


def test_harder_variants_have_no_cycle():
    graph = {
        exercise.id: [exercise.harder_variant_id]
        for exercise in EXERCISES
        if exercise.harder_variant_id
    }

    TopologicalSorter(graph).prepare()  # Raises CycleError.


@pytest.mark.parametrize("experience", Experience)
def test_bodyweight_alone_trains_every_muscle_except_biceps(experience):
    muscles = {exercise.primary_muscle for exercise in list_eligible(set(), experience)}

    assert set(Muscle) - muscles == {Muscle.BICEPS}


@pytest.mark.parametrize("experience", Experience)
@pytest.mark.parametrize("implement", IMPLEMENTS)
def test_single_implement_trains_every_muscle(implement, experience):
    muscles = {exercise.primary_muscle for exercise in list_eligible({implement}, experience)}

    assert muscles == set(Muscle)


@pytest.mark.parametrize("experience", Experience)
@pytest.mark.parametrize("implement", IMPLEMENTS)
def test_single_implement_loads_every_main_pattern(implement, experience):
    patterns = {
        exercise.movement_pattern
        for exercise in list_eligible({implement}, experience)
        if implement in exercise.required_equipment
    }

    assert patterns >= {
        MovementPattern.SQUAT,
        MovementPattern.HINGE,
        MovementPattern.HORIZONTAL_PUSH,
        MovementPattern.VERTICAL_PUSH,
        MovementPattern.HORIZONTAL_PULL,
    }


@pytest.mark.parametrize("experience", Experience)
def test_pullup_bar_alone_provides_a_vertical_pull(experience):
    exercises = list_eligible({Equipment.PULLUP_BAR}, experience)

    assert MovementPattern.VERTICAL_PULL in {exercise.movement_pattern for exercise in exercises}
