import pytest

from tests.accounts.helpers import run_concurrently
from tests.training.helpers import create_answers, list_exercise_ids, list_weights


def summarize_sessions(sessions):
    return [
        (item["date"], list_exercise_ids(item), [list_weights(each) for each in item["exercises"]])
        for item in sessions
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("weekdays", [0]),
        ("weekdays", [0, 0]),
        ("weekdays", [0, 1, 2, 3, 4, 5, 6]),
        ("weekdays", [0, 7]),
        ("session_minutes", 19),
        ("session_minutes", 121),
        ("bodyweight_kg", 29.9),
        ("bodyweight_kg", 300.1),
        ("height_cm", 0),
        ("birth_year", 2020),
        ("birth_year", 10**30),
        ("max_dumbbell_kg", 0),
        ("equipment", ["sled"]),
        ("disliked_exercise_ids", ["unknown\0"]),
    ],
)
def test_invalid_answer_gets_a_field_error(new_phone, field, value):
    response = new_phone.client.post("/onboarding", json=create_answers(**{field: value}))

    assert response.status_code == 422
    assert [path.split(".")[0] for path in response.json()["field_errors"]] == [field]


@pytest.mark.parametrize(
    "answers",
    [
        {"weekdays": [5, 6], "session_minutes": 20, "bodyweight_kg": 30, "equipment": []},
        {"weekdays": [0, 1, 2, 3, 4, 5], "session_minutes": 120, "bodyweight_kg": 300},
    ],
)
def test_answers_at_the_bounds_build_a_plan(new_phone, answers):
    new_phone.onboard(**answers)

    assert len(new_phone.list_sessions()) >= 3 * len(answers["weekdays"])


def test_preview_stores_nothing(new_phone):
    new_phone.client.post("/onboarding/preview", json=create_answers()).raise_for_status()

    assert new_phone.get("/profile") is None
    assert new_phone.client.get("/plan").json()["code"] == "not_onboarded"


def test_preview_matches_the_first_week(new_phone):
    preview = new_phone.client.post("/onboarding/preview", json=create_answers()).json()

    new_phone.onboard()

    first_week = new_phone.list_sessions()[:3]
    assert summarize_sessions(preview["sessions"]) == summarize_sessions(first_week)


def test_preview_says_what_the_equipment_cannot_train(new_phone):
    preview = new_phone.client.post("/onboarding/preview", json=create_answers(equipment=[])).json()

    assert "back" in " ".join(preview["notices"])


def test_disliked_exercise_is_left_out(new_phone):
    new_phone.onboard(disliked_exercise_ids=["back_squat", "back_squat"])

    assert "back_squat" not in list_exercise_ids(*new_phone.list_sessions())


def test_second_onboarding_changes_nothing(phone):
    plan = phone.get("/plan")

    response = phone.client.post("/onboarding", json=create_answers(equipment=[]))

    assert (response.status_code, response.json()["code"]) == (409, "already_onboarded")
    assert phone.get("/plan") == plan


def test_concurrent_onboarding_succeeds_once(new_phone):
    responses = run_concurrently(
        lambda: new_phone.client.post("/onboarding", json=create_answers()), 3
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
