import pytest

from tests.training.helpers import (
    create_schedule_change,
    create_swap,
    list_exercise_ids,
    list_statuses,
)

WRONG_TIMES = [
    "0001-01-01T00:00:00+14:00",
    "1970-01-01T00:00:00Z",
    "9999-12-31T23:59:59-12:00",
]


def test_late_log_for_a_rewritten_session_is_accepted(phone, first_session):
    items = phone.create_workout(first_session, {"kg": 100})
    phone.change_plan(create_swap("back_squat", "band_squat"), session=first_session)

    phone.sync(*items)

    [logged_set] = phone.get("/history")["sessions"][0]["logged_sets"]
    assert (logged_set["exercise_id"], logged_set["kg"]) == ("back_squat", 100)


def test_late_log_for_an_unscheduled_session_is_accepted(phone):
    session = phone.list_sessions()[9]
    phone.change_plan(create_schedule_change(weekdays=[0, 3]))
    assert session["id"] not in [item["id"] for item in phone.list_sessions()]

    phone.sync(*phone.create_workout(session, {}))

    assert [item["id"] for item in phone.get("/history")["sessions"]] == [session["id"]]


def test_discard_restores_the_plan(phone, first_session):
    start = phone.create_start(first_session)
    phone.sync(start, phone.create_set(first_session, kg=100))

    phone.sync(phone.create_edit(start, status="planned"))

    assert phone.get_next_session() == first_session | {"revision": 2}


def test_restart_after_a_discard_keeps_only_the_new_sets(phone, first_session):
    start = phone.create_start(first_session)

    phone.sync(
        start,
        phone.create_set(first_session, index=1, kg=100),
        phone.create_edit(start, status="planned"),
        *phone.create_workout(first_session, {"kg": 60}),
    )

    assert [item["kg"] for item in phone.get_logged_sets(first_session)] == [60]


def test_restart_deletes_the_sets_of_the_discard_that_it_replaced(phone, first_session):
    start, logged_set = phone.create_start(first_session), phone.create_set(first_session)
    phone.sync(start, logged_set)

    phone.sync(phone.create_edit(start, discarded_set_ids=[logged_set["id"]]))

    assert phone.get_logged_sets(first_session) == []


def test_restart_deletes_no_set_of_a_session_that_another_device_finished(
    phone, create_phone, user, first_session
):
    start, logged_set = phone.create_start(first_session), phone.create_set(first_session)
    phone.sync(start, logged_set)
    other_phone = create_phone(user)
    other_phone.sync(other_phone.create_finish(start) | {"base_revision": 1})

    results = phone.send(phone.create_edit(start, 1, discarded_set_ids=[logged_set["id"]]))

    assert list_statuses(results) == ["conflict"]
    assert [item["id"] for item in phone.get_logged_sets(first_session)] == [logged_set["id"]]


def test_finish_that_overwrites_another_deletes_no_set(phone, first_session):
    start, logged_set, finish = phone.create_workout(first_session, {})
    phone.sync(start, logged_set, finish)

    phone.sync(phone.create_edit(finish, discarded_set_ids=[logged_set["id"]]))

    assert len(phone.get_logged_sets(first_session)) == 1


def test_restart_deletes_no_set_of_another_session(phone, first_session):
    [logged_set] = phone.perform_squats({})
    start = phone.create_start(phone.get_next_session(), discarded_set_ids=[logged_set["id"]])

    phone.sync(start, logged_set)

    assert len(phone.get_logged_sets(first_session)) == 1


def test_new_log_replaces_a_discarded_one_with_a_later_time(phone, first_session, clock):
    start, discarded_set = phone.create_start(first_session), phone.create_set(first_session, kg=80)
    phone.sync(start, discarded_set)
    clock.advance(hours=-1)

    phone.sync(
        phone.create_set(first_session, kg=60),
        phone.create_edit(start, discarded_set_ids=[discarded_set["id"]]),
    )

    assert [item["kg"] for item in phone.get_logged_sets(first_session)] == [60]


def test_deleting_a_set_of_a_discarded_session_is_not_a_conflict(phone, first_session):
    start, logged_set = phone.create_start(first_session), phone.create_set(first_session)
    phone.sync(start, logged_set, phone.create_edit(start, status="planned"))

    results = phone.send(phone.create_edit(logged_set, base_revision=1, is_deleted=True))

    assert list_statuses(results) == ["applied"]


def test_new_set_reopens_a_discarded_session(phone, first_session):
    start = phone.create_start(first_session)
    phone.sync(start, phone.create_edit(start, status="planned"))

    phone.sync(phone.create_set(first_session))

    assert phone.get_session(first_session)["status"] == "in_progress"


@pytest.mark.parametrize("status", ["planned", "in_progress"])
def test_finished_session_cannot_be_reopened(phone, first_session, status):
    phone.perform_squats({})

    results = phone.send(phone.create_start(first_session, status=status))

    assert list_statuses(results) == ["rejected"]
    assert len(phone.get_logged_sets(first_session)) == 1


def test_offline_batch_of_several_sessions_advances_plan_and_targets(phone, clock):
    sessions = phone.list_sessions()
    items = []
    for session, kg, rest_days in zip(sessions, (90, 95, 97.5, 100), (2, 2, 3, 2), strict=False):
        sets = [{"kg": kg, "rir": 2}] if "back_squat" in list_exercise_ids(session) else []
        items += phone.create_workout(session, *sets)
        clock.advance(days=rest_days)

    phone.sync(*items)

    dates = [item["date"] for item in phone.get("/history")["sessions"]]
    assert dates == ["2027-01-18", "2027-01-15", "2027-01-13", "2027-01-11"]
    assert phone.get_next_session()["id"] == sessions[4]["id"]
    assert phone.get_next_weight() == 102.5


@pytest.mark.parametrize("time", WRONG_TIMES)
def test_session_from_a_wrong_clock_is_dated_today(phone, first_session, time):
    phone.sync(
        phone.create_set(first_session, logged_at=time),
        phone.create_start(
            first_session, status="done", date=time[:10], started_at=time, finished_at=time
        ),
    )

    session = phone.get_session(first_session)
    assert session["date"] == "2027-01-11"
    assert session["logged_sets"][0]["logged_at"] == "2027-01-11T09:00:00Z"


def test_finish_from_a_wrong_clock_keeps_the_start(phone, first_session, clock):
    start = phone.create_start(first_session, date="1970-01-01", started_at="1970-01-01T00:00:00Z")
    phone.sync(start)
    clock.advance(hours=1)

    phone.sync(phone.create_edit(start, status="done", finished_at="1970-01-01T01:00:00Z"))

    session = phone.get_session(first_session)
    assert session["started_at"] == "2027-01-11T09:00:00Z"
    assert session["finished_at"] == "2027-01-11T10:00:00Z"


def test_edit_from_a_wrong_clock_does_not_make_a_set_the_latest(phone, clock):
    [older_set] = phone.perform_squats({"kg": 90, "logged_at": "1970-01-01T00:00:00Z"})
    clock.advance(days=7)
    phone.perform_squats({"kg": 100, "rir": 2})
    clock.advance(hours=1)

    phone.sync(phone.create_edit(older_set, kg=50))

    assert phone.get_next_weight() == 102.5
