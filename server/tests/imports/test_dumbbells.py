import pytest

from loadstar.imports.export import export_workouts_csv
from tests.imports.helpers import (
    create_file,
    create_row,
    list_history_sets,
    post_file,
    preview_file,
)

PRESS = "Bench Press (Dumbbell)"
PRESS_FILE = create_file(create_row(PRESS, 60), create_row(PRESS, 30))


def import_combined(phone, content=PRESS_FILE):
    return post_file(phone, content, dumbbell_weight="combined").raise_for_status().json()


def list_weights(phone):
    return sorted(item["kg"] for item in list_history_sets(phone))


@pytest.mark.parametrize(
    ("name", "expected_kg"), [(PRESS, 20), ("Goblet Squat", 40), ("Squat (Barbell)", 40)]
)
def test_combined_weight_is_halved_only_for_two_dumbbells(phone, name, expected_kg):
    import_combined(phone, create_file(create_row(name, 40)))

    assert list_weights(phone) == [expected_kg]


def test_per_hand_weight_is_kept(phone):
    post_file(phone, PRESS_FILE, dumbbell_weight="per_hand").raise_for_status()

    assert list_weights(phone) == [30, 60]


@pytest.mark.parametrize("answer", ["combined", "per_hand"])
def test_second_import_adds_nothing_with_either_answer(phone, answer):
    import_combined(phone)

    response = post_file(phone, PRESS_FILE, dumbbell_weight=answer)

    assert response.status_code == 409


def test_own_export_adds_nothing_after_a_combined_import(phone, db, user):
    import_combined(phone)

    assert preview_file(phone, export_workouts_csv(db, user))["set_count"] == 0


def test_preview_has_no_answer_at_first(phone):
    assert preview_file(phone, PRESS_FILE)["dumbbell_weight"] is None


def test_preview_remembers_the_answer(phone):
    import_combined(phone)

    assert preview_file(phone, PRESS_FILE)["dumbbell_weight"] == "combined"
