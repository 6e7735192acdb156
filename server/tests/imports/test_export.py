import csv

import pytest

from loadstar.imports.export import export_workouts_csv
from loadstar.training.engine.units import KG_PER_LB
from tests.imports.helpers import (
    create_file,
    create_row,
    import_file,
    preview_file,
    read_sample,
)


@pytest.fixture
def exported_file(phone, db, user):
    """Logged and imported sets of every kind."""
    phone.perform_squats(
        {"kg": 233 * KG_PER_LB, "rir": 2, "source": "watch", "heart_rate_bpm": 141},
        {"reps": 0, "is_failed_attempt": True},
    )
    import_file(phone, read_sample("strong_german"), {"Deadlift (Barbell)": None})
    import_file(phone, read_sample("hevy_french_dates"))
    import_file(phone, create_file(create_row("'=1+1", workout="5/3/1")))
    return export_workouts_csv(db, user)


def test_import_reads_the_export_back_exactly(exported_file, db, create_user, create_phone):
    other_user = create_user(time_zone="America/New_York")

    import_file(create_phone(other_user), exported_file)

    assert export_workouts_csv(db, other_user) == exported_file


def test_export_adds_nothing_to_its_own_account(exported_file, phone):
    preview = preview_file(phone, exported_file)

    assert (preview["source"], preview["set_count"], preview["duplicate_count"]) == (
        "loadstar",
        0,
        9,
    )


def test_export_adds_nothing_after_a_change_of_time_zone(phone, db, user):
    phone.perform_squats({"kg": 100})
    content = export_workouts_csv(db, user)

    phone.client.patch("/me", json={"time_zone": "Asia/Tokyo"}).raise_for_status()

    assert preview_file(phone, content)["set_count"] == 0


@pytest.mark.parametrize("name", ["=SUM(A1)", "+1", "-1", "@home", "5/3/1", "May 5", "TRUE"])
def test_name_stays_text_in_a_spreadsheet(phone, db, user, name):
    import_file(phone, create_file(create_row(name, workout=name)))

    [row] = csv.DictReader(export_workouts_csv(db, user).decode("utf-8-sig").splitlines())

    assert (row["Workout Name"], row["Exercise Name"]) == (f"'{name}", f"'{name}")
