import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from loadstar.imports.errors import FileError
from loadstar.training.engine.units import KG_PER_LB, WeightUnit
from tests.imports.helpers import HEADER, create_file, create_row, parse

ORIGINAL = create_file(create_row(weight=82.5, order="W"), create_row(weight=100, rpe=8)).decode()


def describe_sets(text):
    return [
        (item.workout.start_time, item.exercise_name.lower(), item.kind, item.kg, item.rir)
        for item in parse(text.encode()).sets
    ]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(ORIGINAL.replace(",", ";"), id="semicolons"),
        pytest.param(ORIGINAL.replace(",", "\t"), id="tabs"),
        pytest.param(ORIGINAL.replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param("\ufeff" + ORIGINAL, id="byte-order mark"),
        pytest.param(ORIGINAL.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(ORIGINAL.replace("\n", "\n,,,,,,,,,,\n\n"), id="empty rows"),
        pytest.param("My workouts, 2027\n\n" + ORIGINAL, id="title line"),
        pytest.param(ORIGINAL.upper(), id="upper case"),
        pytest.param(ORIGINAL.lower(), id="lower case"),
        pytest.param(f"{ORIGINAL}\n{HEADER}", id="repeated header"),
    ],
)
def test_spreadsheet_copy_gives_the_same_sets(text):
    assert describe_sets(text) == describe_sets(ORIGINAL)


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (create_row(weight=2956), "Weight “2956” is out of range (0 to 500 kg)."),
        (create_row(weight=-5), "Weight “-5” is out of range"),
        (create_row(weight="NaN"), "Weight “NaN” isn’t a number."),
        (create_row(weight="82,5"), "more cells than the header"),
        (create_row(reps=0, seconds='"1,200"'), "“1,200” could be a decimal or thousands."),
        (create_row(reps=7.5), "Rep count “7.5” isn’t a whole number."),
        (create_row(name=" "), "The exercise has no name."),
        (create_row(date=""), "The date is missing."),
        (create_row(date="46083.75"), "Date “46083.75” isn’t a date"),
        (create_row(date="9999-12-31 23:59:59"), "is in the future."),
        ("2027-01-08 18:00:00,Legs,1h,Squat,1,10", "The row ends before its reps."),
    ],
)
def test_bad_row_is_rejected_with_its_reason(row, expected_reason):
    [rejected_row] = parse(create_file(create_row(), row)).rejected_rows

    assert expected_reason in rejected_row.reason


@pytest.mark.parametrize(
    ("other_weight", "expected_lb"), [("82.5", 1050), ('"82,5"', 1.05), ('"61,235"', 1.05)]
)
def test_other_weights_decide_what_a_comma_means(other_weight, expected_lb):
    content = create_file(create_row(weight='"1,050"'), create_row(weight=other_weight))

    assert parse(content, WeightUnit.LB).sets[0].kg == expected_lb * KG_PER_LB


def test_line_number_counts_the_lines_of_notes():
    content = create_file(create_row(notes='"Slow\nand deep"'), "", create_row(reps=877777))

    assert [row.line for row in parse(content).rejected_rows] == [5]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "empty"),
        (ORIGINAL.encode("utf-16"), "UTF-8"),
        (b"\x89PNG\r\n", "UTF-8"),
        (b"Date,Calories\n2027-01-08,2100", "isn’t a workout export"),
        (ORIGINAL.replace("Reps", "Count").encode(), "no “Reps” column"),
        (ORIGINAL.replace("RPE", "Reps").encode(), "more than one “Reps” column"),
        (create_file(), "no completed sets"),
        (create_file(create_row(reps="five")), "Line 2: Rep count “five” isn’t a number."),
        (create_file(create_row(notes='"Deep'), create_row()), "Line 2 has a quotation mark"),
    ],
)
def test_wrong_file_gets_a_message_with_the_cause(content, expected_message):
    with pytest.raises(FileError, match=expected_message):
        parse(content)


@settings(deadline=None)
@given(st.sampled_from(["name", "weight", "reps", "date", "duration", "seconds", "rpe"]), st.text())
def test_any_cell_gives_a_set_or_a_listed_row(field, text):
    quoted_text = '"' + text.replace('"', '""') + '"'

    file = parse(create_file(create_row(), create_row(**{field: quoted_text})))

    assert len(file.sets) + len(file.rejected_rows) + file.empty_row_count == 2
