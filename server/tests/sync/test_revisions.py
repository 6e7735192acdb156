import pytest

from tests.accounts.helpers import run_concurrently
from tests.training.helpers import list_statuses


@pytest.fixture
def second_phone(create_phone, user):
    return create_phone(user)


@pytest.fixture
def synced_set(phone, first_session):
    item = phone.create_set(first_session, kg=100)
    phone.sync(item)
    return item


def list_logged_weights(phone, session):
    return [item["kg"] for item in phone.get_logged_sets(session)]


def test_batch_sent_twice_is_stored_once(phone, first_session):
    items = phone.create_workout(first_session, {}, {})
    phone.sync(*items)
    plan = phone.get("/plan")

    phone.sync(*items)

    assert phone.get("/plan") == plan


def test_concurrent_batches_are_stored_once(phone, first_session):
    item = phone.create_set(first_session, planned_set_id=None)

    run_concurrently(lambda: phone.sync(item), 4)

    assert [each["revision"] for each in phone.get_logged_sets(first_session)] == [1]


def test_older_write_arriving_late_is_ignored(phone, first_session):
    original = phone.create_set(first_session, kg=100)
    phone.sync(phone.create_edit(original, kg=90))

    phone.sync(original)

    assert list_logged_weights(phone, first_session) == [90]


def test_reversed_batch_gives_the_same_target(phone, first_session):
    items = phone.create_workout(first_session, {"kg": 90, "rir": 2}, {"kg": 100, "rir": 2})

    phone.sync(*reversed(items))

    assert phone.get_session(first_session)["status"] == "done"
    assert phone.get_next_weight() == 102.5


def test_edit_after_a_lost_response_is_not_a_conflict(phone, first_session, synced_set):
    phone.sync(phone.create_edit(synced_set, base_revision=0, kg=90))

    assert list_logged_weights(phone, first_session) == [90]


def test_edit_of_an_older_revision_is_a_conflict(phone, second_phone, first_session, synced_set):
    second_phone.sync(second_phone.create_edit(synced_set, base_revision=1, kg=95))

    results = phone.send(phone.create_edit(synced_set, base_revision=1, kg=90))

    assert list_statuses(results) == ["conflict"]
    assert list_logged_weights(phone, first_session) == [95]


def test_conflict_is_overwritten_with_its_revision(phone, second_phone, first_session, synced_set):
    second_phone.sync(second_phone.create_edit(synced_set, base_revision=1, kg=95))
    edit = phone.create_edit(synced_set, base_revision=1, kg=90)
    [conflict] = phone.send(edit)

    phone.sync(edit | {"base_revision": conflict["revision"]})

    assert list_logged_weights(phone, first_session) == [90]


def test_retry_after_another_devices_edit_is_not_a_conflict(
    phone, second_phone, first_session, synced_set
):
    second_phone.sync(second_phone.create_edit(synced_set, base_revision=1, kg=95))

    phone.sync(synced_set)

    assert list_logged_weights(phone, first_session) == [95]


def test_tombstone_survives_a_late_creation(phone, first_session):
    item = phone.create_set(first_session)
    phone.sync(phone.create_edit(item, is_deleted=True))

    phone.sync(item)

    assert phone.get_logged_sets(first_session) == []


@pytest.mark.parametrize("sources", [("phone", "watch"), ("watch", "phone")])
def test_planned_set_logged_twice_keeps_the_watch_data(phone, first_session, clock, sources):
    for source in sources:
        clock.advance(seconds=5)
        heart_rate_bpm = 140 if source == "watch" else None
        phone.sync(phone.create_set(first_session, source=source, heart_rate_bpm=heart_rate_bpm))

    [logged_set] = phone.get_logged_sets(first_session)

    assert (logged_set["source"], logged_set["heart_rate_bpm"]) == ("watch", 140)


def test_edit_on_the_phone_keeps_merged_watch_data(phone, first_session, clock):
    phone.sync(phone.create_set(first_session, source="watch", heart_rate_bpm=140))
    clock.advance(seconds=5)
    item = phone.create_set(first_session)
    phone.sync(item)

    phone.sync(phone.create_edit(item, base_revision=1, rir=2))

    [stored] = phone.get_logged_sets(first_session)
    assert (stored["rir"], stored["source"], stored["heart_rate_bpm"]) == (2, "watch", 140)


def test_added_sets_are_not_merged(phone, first_session):
    phone.sync(*(phone.create_set(first_session, planned_set_id=None, order=n) for n in (8, 9)))

    assert len(phone.get_logged_sets(first_session)) == 2
