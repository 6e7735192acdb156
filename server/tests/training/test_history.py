import pytest

from loadstar.training.logs import queries
from tests.training.helpers import get_exercise


@pytest.mark.parametrize(
    ("fields", "expected_kg"),
    [
        ({"kg": 95}, 97.5),
        ({"rir": 0}, 100),
        ({"reps": 0, "is_failed_attempt": True}, 100),
        ({"is_deleted": True}, 92.5),
    ],
)
def test_editing_a_past_set_recomputes_the_target(phone, clock, fields, expected_kg):
    phone.perform_squats({"kg": 97.5, "rir": 2})
    clock.advance(days=7)
    _, last_set = phone.perform_squats({"kg": 90, "rir": 2}, {"kg": 100, "rir": 2})

    phone.sync(phone.create_edit(last_set, base_revision=1, **fields))

    assert phone.get_next_weight() == expected_kg


def test_deleting_the_only_set_restores_the_first_estimate(phone, first_session):
    [only_set] = phone.perform_squats({"kg": 100, "rir": 2})

    phone.sync(phone.create_edit(only_set, base_revision=1, is_deleted=True))

    assert phone.get_next_exercise()["reason"] == get_exercise(first_session)["reason"]


def test_editing_an_older_session_keeps_the_target(phone, clock):
    [older_set] = phone.perform_squats({"kg": 90, "rir": 2})
    clock.advance(days=7)
    phone.perform_squats({"kg": 100, "rir": 2})

    phone.sync(phone.create_edit(older_set, base_revision=1, kg=50))

    assert phone.get_next_weight() == 102.5


def test_history_lists_only_finished_sessions(phone, first_session):
    phone.sync(phone.create_start(first_session))

    assert phone.get("/history") == {"sessions": [], "cardio_sessions": [], "next_cursor": None}


def test_history_pages_cover_every_session_newest_first(phone, clock):
    session_ids = []
    for _ in range(3):
        for session in phone.list_sessions()[:7]:
            session_ids.append(session["id"])
            clock.advance(days=1)
            phone.sync(phone.create_finish(phone.create_start(session)))

    first_page = phone.get("/history")
    last_page = phone.get("/history", cursor=first_page["next_cursor"])

    sessions = first_page["sessions"] + last_page["sessions"]
    assert [session["id"] for session in sessions] == session_ids[::-1]
    assert last_page["next_cursor"] is None


def list_record_set_ids(phone):
    """The first page's, newest session first."""
    return [session["record_set_ids"] for session in phone.get("/history")["sessions"]]


def test_history_marks_the_best_set_that_beat_a_record(phone, clock):
    phone.perform_squats({"kg": 100})
    clock.advance(days=7)

    _, best_set, _ = phone.perform_squats({"kg": 102.5}, {"kg": 105}, {"kg": 105})

    assert list_record_set_ids(phone) == [[best_set["id"]], []]


@pytest.mark.parametrize("fields", [{"kg": 100}, {"kg": 90, "reps": 20}])
def test_history_marks_no_equal_result_or_set_above_12_reps(phone, clock, fields):
    phone.perform_squats({"kg": 100})
    clock.advance(days=7)

    phone.perform_squats(fields)

    assert list_record_set_ids(phone) == [[], []]


def test_history_compares_a_record_with_older_pages(phone, clock, monkeypatch):
    monkeypatch.setattr(queries, "HISTORY_PAGE_SIZE", 2)
    sets = []
    for kg in (100, 110, 105, 112.5):
        sets += phone.perform_squats({"kg": kg})
        clock.advance(days=7)

    assert list_record_set_ids(phone) == [[sets[-1]["id"]], []]
