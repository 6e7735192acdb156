import pytest

from loadstar.imports.errors import FileError
from loadstar.imports.times import parse_times
from tests.imports.helpers import TODAY


def parse_first(*texts):
    return parse_times(texts, TODAY)[texts[0]].isoformat(" ", "minutes")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2026-05-07 18:13:00", "2026-05-07 18:13"),
        ("2026/5/7", "2026-05-07 00:00"),
        ("5 Dec 2025, 11:37", "2025-12-05 11:37"),
        ("May 7, 2026, 6:13 PM", "2026-05-07 18:13"),
        ("May 7, 2026, 12:13\u202fAM", "2026-05-07 00:13"),
        ("7 ene 2026, 6:13 p. m.", "2026-01-07 18:13"),
        ("7 de out. de 2026, 18:13", "2026-10-07 18:13"),
        ("7 Ağu 2026, 18:13", "2026-08-07 18:13"),
        ("7 fe\u0301vr. 2026, 18:13", "2026-02-07 18:13"),
        ("07-May-26 18:13", "2026-05-07 18:13"),
        ("07.05.2026 18:13", "2026-05-07 18:13"),
        ("05/05/2026 18:13", "2026-05-05 18:13"),
    ],
)
def test_unambiguous_time(text, expected):
    assert parse_first(text) == expected


@pytest.mark.parametrize(
    ("other_text", "expected"),
    [("25/02/2026 18:00", "2026-02-03 18:00"), ("02/25/2026 18:00", "2026-03-02 18:00")],
)
def test_another_row_decides_the_order_of_day_and_month(other_text, expected):
    assert parse_first("03/02/2026 18:00", other_text) == expected


@pytest.mark.parametrize("text", ["03/02/2026 18:00", "25/02/26 18:00"])
def test_undecidable_order_is_refused(text):
    with pytest.raises(FileError, match="which number is the day or the month"):
        parse_first(text)


def test_mixed_orders_are_refused():
    with pytest.raises(FileError, match="another order"):
        parse_first("25/02/2026 18:00", "02/25/2026 18:00")


@pytest.mark.parametrize("text", ["2026-02-30 18:00", "2026-03-02 25:00", "7 Foo 2026, 18:00", ""])
def test_invalid_time_is_left_out(text):
    assert parse_times([text], TODAY) == {}
