import pytest

from loadstar.core.body_limit import BYTES_PER_MEGABYTE
from tests.imports.helpers import (
    create_file,
    create_row,
    import_file,
    list_history_sets,
    post_file,
    preview_file,
    read_sample,
)

SQUAT_FILE = create_file(create_row(), create_row(), create_row())
SLED_FILE = create_file(create_row("Sled"))
LATER_SLED_ROW = create_row("Sled", date="2027-01-09 18:00:00")


def list_exercise_ids(phone):
    return [item["exercise_id"] for item in list_history_sets(phone)]


def undo_import(phone, result):
    phone.client.delete(f"/imports/{result['workout_import']['id']}").raise_for_status()


def test_preview_describes_the_file(phone):
    preview = preview_file(phone, read_sample("hevy_french_dates"))

    assert (preview["source"], preview["workout_count"], preview["set_count"]) == ("hevy", 3, 3)
    assert (preview["first_date"], preview["last_date"]) == ("2026-02-03", "2026-07-03")


def test_preview_stores_nothing(phone):
    preview_file(phone, SQUAT_FILE)

    assert (list_history_sets(phone), phone.get("/imports")) == ([], [])


def test_file_without_a_unit_asks_for_it(phone):
    example = preview_file(phone, read_sample("strong_german"), unit="lb")["unit_example"]

    assert example == {"exercise_name": "Deadlift (Barbell)", "weight": 120, "reps": 5}


def test_file_with_units_does_not_ask(phone):
    assert preview_file(phone, read_sample("strong_mixed_units"))["unit_example"] is None


def test_names_are_listed_commonest_first(phone):
    content = create_file(create_row(), create_row("Sled"), create_row("Sled"))

    names = preview_file(phone, content)["names"]

    assert [(item["name"], item["set_count"], item["exercise_id"]) for item in names] == [
        ("Sled", 2, None),
        ("Squat (Barbell)", 1, "back_squat"),
    ]


def test_equal_rows_import_as_separate_sets(phone):
    import_file(phone, SQUAT_FILE)

    sets = list_history_sets(phone)
    assert [(item["order"], item["source"]) for item in sets] == [(i, "import") for i in range(3)]


@pytest.mark.parametrize(
    "name", ["strong_rest_rows", "strong_mixed_units", "strong_german", "hevy_french_dates"]
)
def test_second_import_adds_nothing(phone, name):
    import_file(phone, read_sample(name))
    sets = list_history_sets(phone)

    response = post_file(phone, read_sample(name))

    assert (response.json()["code"], list_history_sets(phone)) == ("no_new_sets", sets)


def test_longer_export_adds_only_its_new_sets(phone):
    import_file(phone, SQUAT_FILE)

    result = import_file(phone, create_file(*[create_row()] * 4))

    assert (result["workout_import"]["set_count"], result["duplicate_count"]) == (1, 3)


def test_change_of_time_zone_duplicates_nothing(phone, db, user):
    import_file(phone, SQUAT_FILE)
    user.time_zone = "Asia/Tokyo"
    db.commit()

    assert preview_file(phone, SQUAT_FILE)["set_count"] == 0


def test_copy_without_seconds_duplicates_nothing(phone):
    import_file(phone, SQUAT_FILE)

    assert preview_file(phone, SQUAT_FILE.replace(b"18:00:15", b"18:00"))["set_count"] == 0


def test_another_users_sets_are_not_duplicates(phone, create_phone):
    import_file(phone, SQUAT_FILE)

    assert preview_file(create_phone(), SQUAT_FILE)["set_count"] == 3


def test_unmatched_name_becomes_an_own_exercise(phone):
    import_file(phone, SLED_FILE)

    assert list_exercise_ids(phone) == ["own:Sled"]


def test_choice_overrides_an_automatic_match(phone):
    import_file(phone, create_file(create_row()), {"Squat (Barbell)": None})

    assert list_exercise_ids(phone) == ["own:Squat (Barbell)"]


@pytest.mark.parametrize(
    ("choice", "expected_id"), [("leg_press", "leg_press"), (None, "own:Sled")]
)
def test_choice_is_remembered(phone, choice, expected_id):
    import_file(phone, SLED_FILE, {"Sled": choice})

    [name] = preview_file(phone, create_file(LATER_SLED_ROW.upper()))["names"]

    assert name["exercise_id"] == expected_id


def test_name_with_stored_sets_keeps_its_exercise(phone):
    import_file(phone, SLED_FILE)

    import_file(phone, create_file(create_row("Sled"), LATER_SLED_ROW), {"Sled": "leg_press"})

    assert list_exercise_ids(phone) == ["own:Sled", "own:Sled"]


@pytest.mark.parametrize("choices", ['{"Sled": "sled_push"}', "[]", "{"])
def test_invalid_choices_are_refused(phone, choices):
    assert post_file(phone, SLED_FILE, choices=choices).status_code == 422


def test_nul_in_a_name_is_dropped(phone):
    import_file(phone, create_file(create_row("Sled\0", workout="Legs\0")))

    assert list_exercise_ids(phone) == ["own:Sled"]


def test_file_over_the_default_body_limit_is_read(phone):
    content = create_file(*[create_row(notes="x" * 100_000)] * 20)

    assert preview_file(phone, content)["set_count"] == 20


def test_oversized_file_is_refused(phone):
    response = post_file(phone, b"x" * (25 * BYTES_PER_MEGABYTE + 1))

    assert (response.status_code, "25 MB" in response.json()["message"]) == (413, True)


def test_failed_import_stores_nothing(phone, monkeypatch):
    def raise_runtime_error(*_arguments):
        raise RuntimeError("refresh_plan failed")

    monkeypatch.setattr("loadstar.imports.service.refresh_plan", raise_runtime_error)

    with pytest.raises(RuntimeError):
        post_file(phone, SLED_FILE, choices='{"Sled": "leg_press"}')

    assert (list_history_sets(phone), phone.get("/imports")) == ([], [])
    assert preview_file(phone, SLED_FILE)["names"][0]["exercise_id"] is None


def test_undo_removes_only_that_import(phone):
    result = import_file(phone, SQUAT_FILE)
    import_file(phone, SLED_FILE)

    undo_import(phone, result)

    assert (list_exercise_ids(phone), len(phone.get("/imports"))) == (["own:Sled"], 1)


def test_undo_restores_the_targets(phone):
    weight = phone.get_next_weight()

    undo_import(phone, import_file(phone, SQUAT_FILE))

    assert phone.get_next_weight() == weight


def test_another_user_cannot_undo(phone, create_phone):
    undo_import(create_phone(), import_file(phone, SLED_FILE))

    assert list_exercise_ids(phone) == ["own:Sled"]


def test_best_sets_are_the_heaviest_main_lifts(phone):
    content = create_file(
        *[create_row("Pendlay Row (Barbell)", 90)] * 3,
        create_row("Leg Press", 300),
        create_row("Bench Press (Barbell)", 100),
        create_row("Squat (Barbell)", 140),
        create_row("Deadlift (Barbell)", 180),
    )

    best_sets = import_file(phone, content)["best_sets"]

    assert [item["exercise_id"] for item in best_sets] == ["deadlift", "back_squat", "bench_press"]
