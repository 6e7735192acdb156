import pytest

from loadstar.media import service
from tests.media.helpers import add_progress_photo, request_upload, upload_photo


@pytest.fixture
def storage_keys(phone, monkeypatch):
    """The keys of the progress photos that fill the quota of `phone`."""
    monkeypatch.setattr(service, "MAX_PHOTO_COUNT", 2)
    return [add_progress_photo(phone.client)["id"] for _ in range(2)]


@pytest.mark.usefixtures("storage_keys")
def test_upload_over_the_quota_names_the_limit(phone):
    response = request_upload(phone.client)

    assert (response.status_code, response.json()["code"]) == (409, "photo_quota_reached")
    assert "limit of 2 photos" in response.json()["message"]


def test_upload_over_the_quota_stores_no_file(phone, storage_keys, list_stored_keys):
    request_upload(phone.client)

    assert list_stored_keys() == sorted(storage_keys)


def test_retry_of_a_stored_upload_succeeds_at_the_quota(phone, storage_keys):
    assert upload_photo(phone.client, storage_key=storage_keys[-1]) == storage_keys[-1]


def test_deleting_a_photo_frees_quota(phone, storage_keys):
    phone.client.delete(f"/progress-photos/{storage_keys[0]}").raise_for_status()

    assert request_upload(phone.client).status_code == 201


@pytest.mark.usefixtures("storage_keys")
def test_quota_is_per_account(create_phone):
    assert request_upload(create_phone().client).status_code == 201
