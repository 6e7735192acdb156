import uuid

import pytest

from loadstar.media import sweeping
from loadstar.media.files import get_file_path, list_user_files, write_file
from loadstar.media.sweeping import sweep_untracked_files, sweep_unused_files
from tests.media.helpers import add_progress_photo, upload_photo
from tests.nutrition.meals.helpers import create_meal
from tests.training.helpers import list_statuses


@pytest.fixture
def sweep_after(database, settings, clock):
    def sweep(**duration):
        clock.advance(**duration)
        sweep_unused_files(database.session_factory, settings.media_directory, clock)

    return sweep


@pytest.fixture
def photo_meal(phone):
    item = create_meal(phone, photo_storage_key=upload_photo(phone.client))
    phone.sync(item)
    return item


@pytest.mark.parametrize(("days", "expected_count"), [(6, 1), (7, 0)])
def test_unused_upload_lasts_a_week(phone, sweep_after, list_stored_keys, days, expected_count):
    upload_photo(phone.client)

    sweep_after(days=days)

    assert len(list_stored_keys()) == expected_count


def test_progress_photo_is_kept(phone, sweep_after, list_stored_keys):
    photo = add_progress_photo(phone.client)

    sweep_after(days=8)

    assert list_stored_keys() == [photo["id"]]


def test_photo_uploaded_after_its_meal_is_kept(phone, sweep_after, list_stored_keys):
    storage_key = str(uuid.uuid4())
    phone.sync(create_meal(phone, photo_storage_key=storage_key))
    upload_photo(phone.client, storage_key=storage_key)

    sweep_after(days=8)

    assert list_stored_keys() == [storage_key]


@pytest.mark.parametrize("changes", [{"is_deleted": True}, {"photo_storage_key": None}])
def test_photo_that_leaves_its_meal_is_deleted(
    phone, photo_meal, sweep_after, list_stored_keys, changes
):
    phone.sync(phone.create_edit(photo_meal, **changes))

    sweep_after(minutes=1)

    assert list_stored_keys() == []


def test_undoing_a_meal_deletion_keeps_the_photo(phone, photo_meal, sweep_after, list_stored_keys):
    phone.sync(phone.create_edit(photo_meal, is_deleted=True))
    sweep_after(seconds=30)

    phone.sync(phone.create_edit(photo_meal))
    sweep_after(minutes=1)

    assert list_stored_keys() == [photo_meal["data"]["photo_storage_key"]]


def test_meal_with_storage_key_of_another_account_is_refused(phone, create_phone):
    item = create_meal(phone, photo_storage_key=upload_photo(create_phone().client))

    assert list_statuses(phone.send(item)) == ["rejected"]


def test_file_without_a_row_is_deleted(phone, database, settings, user, list_stored_keys):
    storage_key = upload_photo(phone.client)
    write_file(get_file_path(settings.media_directory, user.id, uuid.uuid4()), b"partial")

    sweep_untracked_files(database.session_factory, settings.media_directory)

    assert list_stored_keys() == [storage_key]


def test_account_deleted_during_the_sweep_does_not_abort_it(
    create_user, create_user_client, database, settings, monkeypatch
):
    users = [create_user(), create_user()]
    clients = {user.id: create_user_client(user) for user in users}
    for client in clients.values():
        upload_photo(client)

    def list_files_and_delete_account(media_directory, user_id):
        paths = list_user_files(media_directory, user_id)
        clients.pop(user_id).delete("/me").raise_for_status()
        return paths

    monkeypatch.setattr(sweeping, "list_user_files", list_files_and_delete_account)

    sweep_untracked_files(database.session_factory, settings.media_directory)

    assert clients == {}
