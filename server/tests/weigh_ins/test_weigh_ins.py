"""`phone` is onboarded at 80 kg."""

import pytest

from loadstar.weigh_ins.queries import list_daily_weights
from tests.training.helpers import list_statuses
from tests.weigh_ins.helpers import create_sample, create_weigh_in, list_weights


def get_bodyweight(phone):
    return phone.get("/profile")["bodyweight_kg"]


def test_health_sample_read_three_times_is_one_weigh_in(phone, create_phone, user):
    tablet = create_phone(user)

    phone.sync(create_sample(phone, 81), create_sample(phone, 81))
    tablet.sync(create_sample(tablet, 81))

    assert list_weights(phone) == [81]


def test_deleted_sample_stays_deleted(phone):
    item = create_sample(phone, 81)
    phone.sync(item, phone.create_edit(item, is_deleted=True))

    phone.sync(create_sample(phone, 81))

    assert list_weights(phone) == []


def test_edited_sample_keeps_its_edit(phone):
    item = create_sample(phone, 81)
    phone.sync(item, phone.create_edit(item, kg=79, source="manual", health_sample_id=None))

    phone.sync(create_sample(phone, 81))

    assert list_weights(phone) == [79]


def test_sample_ids_are_separate_for_each_account(phone, create_phone):
    other_phone = create_phone()
    other_phone.onboard()
    phone.sync(create_sample(phone, 81))

    other_phone.sync(create_sample(other_phone, 60))

    assert list_weights(other_phone) == [60]


def test_id_of_another_account_is_rejected(phone, create_phone):
    item, other_phone = create_weigh_in(phone, 81), create_phone()
    other_phone.onboard()
    phone.sync(item)

    results = other_phone.send(other_phone.create_edit(item, 1, kg=60))

    assert list_statuses(results) == ["rejected"]


def test_latest_manual_weigh_in_counts_for_its_day(phone, db, user):
    phone.sync(
        create_weigh_in(phone, 82, time="06:00"),
        create_weigh_in(phone, 81, time="07:00"),
        create_sample(phone, 83, time="08:00"),
        create_sample(phone, 84, date="2027-01-10", health_sample_id="B2"),
    )

    assert [weight.kg for weight in list_daily_weights(db, user.id)] == [84, 81]


def test_latest_day_updates_the_profile(phone, clock):
    clock.advance(days=1)

    phone.sync(create_weigh_in(phone, 79, date="2027-01-12"), create_weigh_in(phone, 81))

    assert get_bodyweight(phone) == 79


def test_weigh_in_from_before_onboarding_leaves_the_profile_unchanged(phone):
    phone.sync(create_sample(phone, 95, date="2026-06-01"))

    assert get_bodyweight(phone) == 80


def test_deleting_the_only_weigh_in_restores_the_profile(phone):
    item = create_weigh_in(phone, 180)
    phone.sync(item)

    phone.sync(phone.create_edit(item, is_deleted=True))

    assert get_bodyweight(phone) == 80


def test_limits_are_inclusive(phone):
    results = phone.send(create_weigh_in(phone, 30), create_weigh_in(phone, 300))

    assert list_statuses(results) == ["applied", "applied"]


@pytest.mark.parametrize("kg", [29.9, 300.1])
def test_weight_out_of_range_is_rejected_with_the_limits(phone, kg):
    [result] = phone.send(create_weigh_in(phone, kg))

    assert result["message"] == "Enter a weight from 30 to 300 kg (67 to 661 lb)."


def test_weigh_in_with_a_rejected_edit_can_be_deleted(phone):
    item = create_weigh_in(phone, 81)

    phone.sync(item, phone.create_edit(item, kg=810, is_deleted=True))

    assert list_weights(phone) == []


@pytest.mark.parametrize(
    "fields", [{"date": "2027-01-13"}, {"health_sample_id": "\0"}, {"health_sample_id": None}]
)
def test_invalid_sample_is_rejected(phone, fields):
    assert list_statuses(phone.send(create_sample(phone, 81, **fields))) == ["rejected"]


def test_weigh_in_before_onboarding_is_rejected(new_phone):
    assert list_statuses(new_phone.send(create_weigh_in(new_phone, 81))) == ["rejected"]
