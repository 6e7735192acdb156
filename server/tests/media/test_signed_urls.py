import pytest

from tests.media.helpers import get_signed_path, upload_photo


@pytest.fixture
def storage_key(new_phone):
    return upload_photo(new_phone.client)


@pytest.fixture
def signed_path(new_phone, storage_key):
    return get_signed_path(new_phone.client, storage_key)


def test_signed_url_needs_no_token(client, clock, signed_path):
    clock.advance(minutes=9, seconds=59)

    response = client.get(signed_path)

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


def test_expired_url_is_refused(client, clock, signed_path):
    clock.advance(minutes=10)

    response = client.get(signed_path)

    assert (response.status_code, response.json()["code"]) == (403, "expired_url")


@pytest.mark.parametrize(
    "alter_path",
    [
        pytest.param(lambda path: path.replace("expires=1", "expires=2"), id="later expiry"),
        pytest.param(lambda path: path[:-1] + ("B" if path[-1] == "A" else "A"), id="signature"),
        pytest.param(lambda path: path[:-4], id="truncated signature"),
    ],
)
def test_altered_url_is_refused(client, signed_path, alter_path):
    response = client.get(alter_path(signed_path))

    assert (response.status_code, response.json()["code"]) == (403, "invalid_signature")


def test_signature_is_valid_for_one_photo(client, new_phone, signed_path, storage_key):
    other_key = upload_photo(new_phone.client)

    assert client.get(signed_path.replace(storage_key, other_key)).status_code == 403


def test_unsigned_url_is_refused(new_phone, storage_key):
    assert new_phone.client.get(f"/media/{storage_key}").status_code == 422


def test_another_account_gets_no_url(create_phone, storage_key):
    assert create_phone().client.get(f"/media/{storage_key}/url").status_code == 404
