from dataclasses import replace

import pytest

from dev.sample_estimator import SampleEstimator
from loadstar.vision.estimator import Silhouette
from tests.media.helpers import (
    add_progress_photo,
    create_image_bytes,
    request_progress_photo,
    upload_photo,
)

LANDSCAPE = create_image_bytes((80, 60))
NARROW_WAIST = Silhouette(waist_breadth_ratio=0.13)


@pytest.fixture
def estimator(phone, shared_app):
    estimator = SampleEstimator()
    shared_app.state.services = replace(shared_app.state.services, photo_estimator=estimator)
    return estimator


def preview_phase(phone):
    return phone.client.post("/phases/preview", json={}).raise_for_status().json()


def test_photos_are_listed_newest_first(phone):
    for date in ("2027-01-04", "2027-01-11", "2026-12-01"):
        add_progress_photo(phone.client, date=date)

    dates = [photo["date"] for photo in phone.get("/progress-photos")]

    assert dates == ["2027-01-11", "2027-01-04", "2026-12-01"]


def test_repeated_request_adds_one_photo(phone):
    photo = add_progress_photo(phone.client)

    request_progress_photo(phone.client, photo["id"]).raise_for_status()

    assert phone.get("/progress-photos") == [photo]


def test_photo_has_no_check_without_models(phone):
    assert add_progress_photo(phone.client)["check"] is None


@pytest.mark.usefixtures("estimator")
def test_good_pose_gets_a_band_marked_as_a_sample(phone):
    check = add_progress_photo(phone.client)["check"]

    assert check == {"advice": None, "body_fat_band": "moderate", "is_sample": True}


@pytest.mark.usefixtures("estimator")
def test_wrong_pose_gets_advice_and_no_band(phone):
    check = add_progress_photo(phone.client, LANDSCAPE)["check"]

    assert "feet are cut off" in check["advice"]
    assert check["body_fat_band"] is None


def test_user_under_18_is_refused(new_phone):
    new_phone.onboard(birth_year=2010)

    response = request_progress_photo(new_phone.client, upload_photo(new_phone.client))

    assert (response.status_code, response.json()["code"]) == (403, "under_18")


def test_future_date_is_refused(phone):
    response = request_progress_photo(phone.client, upload_photo(phone.client), "9999-12-31")

    assert response.status_code == 422


def test_photo_from_a_wrong_clock_is_dated_today(phone):
    body = {"date": "1970-01-01", "taken_at": "1970-01-01T00:05:00Z"}

    response = phone.client.post(
        "/progress-photos", json={"storage_key": upload_photo(phone.client), **body}
    )

    assert response.json()["date"] == "2027-01-11"


def test_storage_key_of_another_account_is_refused(phone, create_phone):
    other_key = upload_photo(create_phone().client)

    assert request_progress_photo(phone.client, other_key).status_code == 404


def test_deleting_a_photo_deletes_its_file(phone, list_stored_keys):
    photo = add_progress_photo(phone.client)

    phone.client.delete(f"/progress-photos/{photo['id']}").raise_for_status()

    assert phone.get("/progress-photos") == []
    assert list_stored_keys() == []


def test_another_account_cannot_delete_a_photo(phone, create_phone):
    photo = add_progress_photo(phone.client)

    create_phone().client.delete(f"/progress-photos/{photo['id']}")

    assert phone.get("/progress-photos") == [photo]


def test_photo_changes_the_estimated_band(phone, estimator):
    estimator.measure_body = lambda _image: NARROW_WAIST
    assert preview_phase(phone)["estimated_band"] == "moderate"

    photo = add_progress_photo(phone.client)

    setup = preview_phase(phone)
    assert (setup["estimated_band"], setup["band_photo_id"]) == ("lean", photo["id"])


@pytest.mark.usefixtures("estimator")
@pytest.mark.parametrize(
    "fields",
    [{"content": LANDSCAPE}, {"date": "2026-12-28"}],
    ids=["wrong pose", "14 days old"],
)
def test_unusable_photo_is_left_out_of_the_estimate(phone, fields):
    add_progress_photo(phone.client, **fields)

    assert preview_phase(phone)["band_photo_id"] is None
