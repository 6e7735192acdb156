import datetime as dt

import pytest

from loadstar.training.engine.units import KG_PER_LB, WeightUnit
from tests.imports.helpers import create_file, create_row, parse, read_sample

HEVY_HEADER = (
    "title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,"
    "set_type,{},reps,{},duration_seconds,rpe"
)
HEVY_ROW = 'A,"2 Mar 2026, 18:00","2 Mar 2026, 19:00",,Squat,,,0,normal,100,5,,,'
STRONG_ROW = "2026-03-02 18:00:00,A,1h,Squat,1,100,5,0,0,,,"


def test_rest_rows_are_not_sets():
    file = parse(read_sample("strong_rest_rows"))

    assert [(item.kind, item.kg, item.reps, item.rir) for item in file.sets] == [
        ("warmup", 40, 8, None),
        ("working", 82.5, 5, 2),
        ("working", 82.5, 5, None),
        ("working", 82.5, 5, None),
    ]
    assert (file.rejected_rows, file.empty_row_count) == ([], 0)


def test_each_row_has_its_own_unit():
    file = parse(read_sample("strong_mixed_units"))

    assert [(item.kg, item.reps) for item in file.sets] == [(135 * KG_PER_LB, 10), (60, 8), (30, 8)]


def test_out_of_range_row_is_listed_with_its_line():
    [row] = parse(read_sample("strong_mixed_units")).rejected_rows

    assert (row.line, row.reason) == (5, "Rep count “8888” is out of range (0 to 100).")


def test_german_export_has_a_lift_and_a_hold():
    file = parse(read_sample("strong_german"))

    assert [(item.exercise_name, item.reps, item.seconds) for item in file.sets] == [
        ("Deadlift (Barbell)", 5, 0),
        ("Plank", 0, 60),
        ("Meine Übung", 12, 0),
    ]


def test_french_hevy_export_has_three_months():
    file = parse(read_sample("hevy_french_dates"))

    assert [
        (item.workout.start_time.month, item.kind, item.kg, item.rir) for item in file.sets
    ] == [
        (7, "working", 90, 0),
        (6, "warmup", 50, None),
        (2, "working", 0, None),
    ]


@pytest.mark.parametrize(
    ("header", "row", "expected_kg", "is_unit_assumed"),
    [
        (HEVY_HEADER.format("weight_kg", "distance_km"), HEVY_ROW, 100, False),
        (HEVY_HEADER.format("weight_lbs", "distance_miles"), HEVY_ROW, 100 * KG_PER_LB, False),
        (
            "Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes",
            "2026-03-02 18:00:00,A,Squat,0,100,5,0,0,",
            100,
            False,
        ),
        (
            "Date,Workout Name,Exercise Name,Set Order,Weight (lbs),Reps",
            "2026-03-02 6:00:00\u202fPM,A,Squat,1,100,5",
            100 * KG_PER_LB,
            False,
        ),
        (
            "Date,Workout Name,Exercise Name,Set Order,Weight,Weight Unit,Reps",
            "2026-03-02 18:00:00,A,Squat,1,100,,5",
            100,
            True,
        ),
        (
            "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,"
            "Distance,Secondes,Notes,Notes d'entraînement,RPE",
            STRONG_ROW,
            100,
            True,
        ),
        (
            "日期,锻炼名称,时长,运动名称,设置顺序,重量,次,距离,秒,备注,锻炼备注,RPE",
            STRONG_ROW,
            100,
            True,
        ),
    ],
)
def test_header_variant_gives_the_set(header, row, expected_kg, is_unit_assumed):
    [item] = parse(f"{header}\n{row}".encode()).sets

    assert (item.workout.start_time, item.workout.name) == (
        dt.datetime.fromisoformat("2026-03-02 18:00"),
        "A",
    )
    assert (item.kg, item.reps, item.is_unit_assumed) == (expected_kg, 5, is_unit_assumed)


def test_answered_unit_applies_to_a_file_without_one():
    [item] = parse(create_file(create_row(weight=225)), WeightUnit.LB).sets

    assert item.kg == 225 * KG_PER_LB


@pytest.mark.parametrize(
    ("order", "rpe", "expected"),
    [
        ("W", "", ("warmup", None)),
        ("É", "", ("warmup", None)),
        ("D", "", ("working", None)),
        ("F", "", ("working", 0)),
        ("", "", ("working", None)),
        ("1", "8.5", ("working", 1)),
        ("1", "85", ("working", None)),
    ],
)
def test_set_order_and_rpe_give_kind_and_rir(order, rpe, expected):
    [item] = parse(create_file(create_row(order=order, rpe=rpe))).sets

    assert (item.kind, item.rir) == expected


@pytest.mark.parametrize(
    ("duration", "expected_seconds"),
    [
        ("55s", 55),
        ("1h 12m", 4320),
        ("2h 23min", 8580),
        ("1小时13分钟", 4380),
        ("3000", 3000),
        ("3.000", 3000),
        ("3000.0", 3000),
        ("601h 5m", 0),
    ],
)
def test_workout_duration(duration, expected_seconds):
    [item] = parse(create_file(create_row(duration=duration))).sets

    assert item.workout.duration.total_seconds() == expected_seconds


def test_distance_and_unperformed_rows_are_counted_apart():
    run = create_row("Running", 0, 0, distance=5, seconds=1500)

    file = parse(create_file(create_row(), run, create_row(reps=0), create_row(reps="")))

    assert (len(file.sets), file.distance_row_count, file.empty_row_count) == (1, 1, 2)


def test_full_width_digits_are_read():
    row = create_row(weight="６２．５", reps="８", rpe="９．０")  # noqa: RUF001 (full-width on purpose)

    [item] = parse(create_file(row)).sets

    assert (item.kg, item.reps, item.rir) == (62.5, 8, 1)
