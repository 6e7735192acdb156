import pytest

from tests.imports.helpers import create_file, create_row, import_file

E1RM_KG = pytest.approx(120)


@pytest.fixture(autouse=True)
def imported_squat(phone):
    import_file(phone, create_file(create_row(weight=90, reps=10, date="2027-01-08 18:00:15")))


def test_imported_set_counts_for_its_muscle(phone):
    muscles = phone.get("/progress")["volume_weeks"][1]["muscles"]

    assert {item["muscle"]: item["set_count"] for item in muscles}["quads"] == 1


def test_imported_set_is_in_the_strength_trend(phone):
    [lift] = phone.get("/progress")["trends"]["lifts"]

    assert lift["points"] == [{"week_start": "2027-01-04", "value": E1RM_KG}]


def test_imported_set_is_a_main_lifts_best(phone):
    assert phone.get("/progress")["lift_bests"][0]["e1rm_kg"] == E1RM_KG


def test_imported_set_is_a_record(phone):
    assert phone.get("/progress/records")[0]["e1rm_kg"] == E1RM_KG


def test_imported_set_is_in_the_exercises_history(phone):
    page = phone.get("/progress/exercise/sessions", exercise_id="back_squat")

    assert [session["session_name"] for session in page["sessions"]] == ["Legs"]
