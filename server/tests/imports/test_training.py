"""What imported history does to the plan, the coach and the log."""

import uuid

import pytest

from loadstar.training.logs.schemas import LoggedSetData
from tests.imports.helpers import (
    create_file,
    create_row,
    import_file,
    list_history_sets,
    preview_file,
)
from tests.training.helpers import create_answers, get_exercise, list_statuses, list_weights

TODAY_TIME = "2027-01-11 07:00:00"


def ask_coach(phone, text):
    response = phone.client.post("/coach/messages", json={"id": str(uuid.uuid4()), "body": text})
    return response.raise_for_status().json()["replies"][0]["body"]


def create_correction(phone, **fields):
    [logged_set] = list_history_sets(phone)
    data = {name: logged_set.get(name, False) for name in LoggedSetData.model_fields}
    return phone.create_edit(
        {"entity": "logged_set", "id": logged_set["id"], "data": data}, **fields
    )


@pytest.mark.parametrize(
    ("rows", "expected_kg"),
    [
        pytest.param([create_row(weight=100)], 102.5, id="one set is no calibration"),
        pytest.param([create_row(), create_row(weight=60, reps=20)], 102.5, id="back-off set"),
        pytest.param([create_row(), create_row(rpe=10)], 100, id="last equal set at RIR 0"),
        pytest.param([create_row(weight=100, reps=10)], 115, id="other reps"),
        pytest.param([create_row(weight=60, reps=30)], 75, id="at most 12 reps count"),
        pytest.param([create_row(date="2026-06-01 18:00:00")], 90, id="after a break"),
    ],
)
def test_import_sets_the_first_target(phone, rows, expected_kg):
    import_file(phone, create_file(*rows))

    assert phone.get_next_weight() == expected_kg


def test_import_sets_the_best_weight(phone):
    import_file(
        phone, create_file(create_row(weight=140, date="2020-01-06 18:00:00"), create_row())
    )

    assert phone.get("/plan")["results_by_exercise"]["back_squat"]["best_kg"] == 140


def test_imported_exercises_have_records(phone):
    import_file(phone, create_file(create_row(), create_row("Sled")))

    records = phone.get("/progress/records")

    assert {item["exercise_id"] for item in records} == {"back_squat", "own:Sled"}


def test_import_before_onboarding_shows_in_the_week_preview(new_phone):
    import_file(new_phone, create_file(create_row()))

    preview = new_phone.client.post("/onboarding/preview", json=create_answers()).json()

    assert list_weights(get_exercise(preview["sessions"][0]))[0] == 102.5


def test_import_before_onboarding_sets_the_first_target(new_phone):
    import_file(new_phone, create_file(create_row()))

    new_phone.onboard()

    assert new_phone.get_next_weight() == 102.5


def test_older_import_leaves_the_target_of_a_logged_lift(phone):
    phone.perform_squats(*[{"kg": 80, "target_kg": 80, "rir": 2}] * 2)
    weight = phone.get_next_weight()

    import_file(phone, create_file(create_row(weight=140)))

    assert phone.get_next_weight() == weight


def test_workout_imported_today_leaves_the_schedule(phone):
    def list_schedule():
        return [(item["id"], item["date"]) for item in phone.get("/plan")["sessions"]]

    schedule = list_schedule()

    import_file(phone, create_file(create_row(date=TODAY_TIME)))

    assert list_schedule() == schedule


def test_imported_week_counts_as_empty_for_upkeep(phone, clock, run_jobs):
    import_file(phone, create_file(create_row(date=TODAY_TIME)))
    clock.advance(days=7)

    run_jobs()

    assert phone.get("/coach/messages")["messages"] == []


def test_import_is_no_streak_activity(phone):
    import_file(phone, create_file(create_row(date=TODAY_TIME)))

    assert phone.get("/streak")["day_count"] == 0


def test_imported_record_raises_no_prompt(phone):
    import_file(phone, create_file(create_row(), create_row(weight=120, date=TODAY_TIME)))

    assert phone.get("/coach/messages")["messages"] == []


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("What's my squat PR?", "100 kg × 5"),
        ("What did I do in my last workout?", "Sled: 1 set"),
        ("How many sets did I do last week?", "Quads: 1 set"),
        ("Why is my squat 102.5?", "100 kg × 5"),
    ],
)
def test_coach_answers_from_imported_sets(phone, question, expected_text):
    import_file(phone, create_file(create_row(), create_row("Sled")))

    assert expected_text in ask_coach(phone, question)


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("What's my spider curl PR?", "12 kg × 8"),
        ("How are my spider curls going?", "12 kg × 8"),
        ("What's my best snatch?", "70 kg × 2"),
        ("What's my curl PR?", "20 kg each × 10"),
    ],
)
def test_coach_tells_an_own_exercise_from_a_catalogue_one(phone, question, expected_text):
    rows = (
        create_row("Bicep Curl (Dumbbell)", 20, 10),
        create_row("Spider Curl (Dumbbell)", 12, 8),
        create_row("Snatch (Barbell)", 70, 2),
    )
    import_file(phone, create_file(*rows))

    assert expected_text in ask_coach(phone, question)


@pytest.mark.parametrize("name", ["Squat (Barbell)", "Sled"])
def test_imported_set_can_be_corrected(phone, name):
    import_file(phone, create_file(create_row(name, weight=295)))
    [original] = list_history_sets(phone)

    phone.sync(create_correction(phone, kg=95))

    assert list_history_sets(phone) == [original | {"kg": 95, "revision": 1}]


@pytest.mark.parametrize("fields", [{"kg": 95}, {"is_deleted": True}])
def test_changed_set_is_not_imported_again(phone, fields):
    content = create_file(create_row(weight=295))
    import_file(phone, content)

    phone.sync(create_correction(phone, **fields))

    assert preview_file(phone, content)["set_count"] == 0


def test_phone_cannot_log_an_own_exercise(phone, first_session):
    item = phone.create_edit(phone.create_set(first_session), exercise_id="own:Sled")

    assert list_statuses(phone.send(item)) == ["rejected"]
