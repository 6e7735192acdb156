import uuid

import pytest

from loadstar.progress.sessions import PAGE_SIZE


def get_exercise(phone, exercise_id="back_squat"):
    return phone.get("/progress/exercise", exercise_id=exercise_id)


def get_page(phone, **params):
    return phone.get("/progress/exercise/sessions", exercise_id="back_squat", **params)


def test_set_above_12_reps_does_not_beat_a_record(phone, store_session):
    store_session({"kg": 100, "reps": 5}, {"kg": 60, "reps": 30})

    [records] = phone.get("/progress/records")

    assert records["e1rm_kg"] == pytest.approx(116.67, abs=0.01)


def test_equalled_record_keeps_its_first_date(phone, store_session):
    store_session({}, days_ago=7)
    store_session({})

    assert get_exercise(phone)["records"]["e1rm_set"]["date"] == "2027-01-04"


def test_failed_attempt_is_not_the_heaviest_set(phone, store_session):
    store_session({"kg": 100}, {"kg": 140, "reps": 0, "is_failed_attempt": True})

    assert get_exercise(phone)["records"]["hardest_set"]["kg"] == 100


def test_least_assistance_is_the_hardest_set(phone, store_session):
    store_session({"kg": 30}, {"kg": 20}, exercise_id="assisted_pull_up")

    [records] = phone.get("/progress/records")

    assert (records["hardest_set"]["kg"], records["e1rm_set"]) == (20, None)


def test_records_list_the_most_recent_exercise_first(phone, store_session):
    store_session({}, days_ago=3)
    store_session({}, exercise_id="own:Sled push/pull")

    ids = [item["exercise_id"] for item in phone.get("/progress/records")]

    assert ids == ["own:Sled push/pull", "back_squat"]


@pytest.mark.parametrize(
    ("exercise_id", "fields", "expected"),
    [
        ("back_squat", {"kg": 90, "reps": 10}, ("e1rm", 120)),
        ("back_squat", {"kg": 40, "reps": 20}, ("weight", 40)),
        ("lateral_raise", {"kg": 8, "reps": 12}, ("weight", 8)),
        ("assisted_pull_up", {"kg": 20}, ("assistance", 20)),
        ("push_up", {"kg": 0, "reps": 18}, ("reps", 18)),
        ("plank", {"kg": 0, "reps": 0, "duration_seconds": 45}, ("seconds", 45)),
        ("own:Sled push/pull", {"kg": 90, "reps": 10}, ("e1rm", 120)),
        ("own:Burpee", {"kg": 0, "reps": 10}, ("reps", 10)),
    ],
)
def test_chart_metric_suits_the_exercise(phone, store_session, exercise_id, fields, expected):
    store_session(fields, exercise_id=exercise_id)

    progress = get_exercise(phone, exercise_id)

    assert (progress["metric"], progress["points"][0]["value"]) == expected


def test_exercise_without_sets_has_no_records(phone):
    assert get_exercise(phone)["records"] is None


def test_pages_hold_each_session_once_newest_first(phone, store_session):
    expected = [str(store_session({}, days_ago=age).id) for age in range(PAGE_SIZE + 1)]

    first_page = get_page(phone)
    last_page = get_page(phone, cursor=first_page["next_cursor"])

    sessions = first_page["sessions"] + last_page["sessions"]
    assert [session["session_id"] for session in sessions] == expected
    assert last_page["next_cursor"] is None


def test_unknown_cursor_is_not_found(phone):
    params = {"exercise_id": "back_squat", "cursor": str(uuid.uuid4())}

    assert phone.client.get("/progress/exercise/sessions", params=params).status_code == 404
