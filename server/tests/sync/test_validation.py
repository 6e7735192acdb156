import json
import uuid

import pytest

from tests.training.factories import LB
from tests.training.helpers import list_statuses


def post_batch(phone, *items):
    """Unlike the client's encoder, `json.dumps` permits NaN and lone surrogates."""
    body = json.dumps(phone.create_batch(*items))
    return phone.client.post("/sync", content=body, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("kg", 500.1, "Enter 500 or less."),
        ("kg", -1, "Enter 0 or more."),
        ("kg", float("nan"), "Enter a number."),
        ("reps", 101, "Enter 100 or less."),
        ("reps", 10**30, "Enter 100 or less."),
        ("reps", 2.5, "Enter a whole number."),
    ],
)
def test_invalid_value_gets_a_field_error(phone, first_session, field, value, expected_message):
    response = post_batch(phone, phone.create_set(first_session, **{field: value}))

    [result] = response.json()["results"]
    assert (result["status"], result["field_errors"]) == ("rejected", {field: expected_message})


def test_zero_reps_gets_a_readable_message(phone, first_session):
    [result] = phone.send(phone.create_set(first_session, reps=0))

    assert result["message"] == "Enter between 1 and 100 reps."


@pytest.mark.parametrize(
    "fields",
    [
        {"session_id": str(uuid.UUID(int=1))},
        {"exercise_id": "back\0squat"},
        {"exercise_id": "\ud800"},
        {"\ud800": 1},
        {"logged_at": "2027-01-11T09:00:00"},
        {"duration_seconds": 30},
        {"is_failed_attempt": True},
    ],
)
def test_invalid_set_blocks_no_other(phone, first_session, fields):
    valid_set = phone.create_set(first_session)

    response = post_batch(phone, phone.create_edit(valid_set, **fields), valid_set)

    results = response.json()["results"]
    assert list_statuses(results) == ["rejected", "applied"]
    assert results[0]["message"]


def test_malformed_items_block_no_other(phone, first_session):
    valid_set = phone.create_set(first_session)
    malformed = [None, 7, {}, {"entity": "unknown"}, valid_set | {"sequence": 2**63}]

    results = phone.send(*malformed, valid_set)

    assert list_statuses(results) == ["rejected"] * 5 + ["applied"]


@pytest.mark.parametrize(
    "fields",
    [
        {"kg": 0, "reps": 1},
        {"kg": 500, "reps": 100},
        {"kg": 233 * LB},
        {"reps": 0, "is_failed_attempt": True},
    ],
)
def test_valid_set_reads_back_unchanged(phone, first_session, fields):
    phone.sync(phone.create_set(first_session, **fields))

    [logged_set] = phone.get_logged_sets(first_session)

    assert logged_set.items() >= fields.items()


def test_time_with_an_extreme_offset_is_stored_in_utc(phone, first_session):
    phone.sync(phone.create_set(first_session, logged_at="2027-01-12T08:00:00+23:00"))

    assert phone.get_logged_sets(first_session)[0]["logged_at"] == "2027-01-11T09:00:00Z"


def test_hold_is_exempt_from_the_rep_range(phone, first_session):
    hold = {"exercise_id": "plank", "planned_set_id": None, "kg": 0, "reps": 0, "target_reps": 0}
    item = phone.create_set(first_session, duration_seconds=120, target_duration_seconds=60)

    phone.sync(phone.create_edit(item, **hold))

    assert phone.get_logged_sets(first_session)[0]["duration_seconds"] == 120


def test_batch_of_500_items_is_accepted(phone, first_session):
    phone.sync(*(phone.create_set(first_session, planned_set_id=None) for _ in range(500)))

    assert len(phone.get_logged_sets(first_session)) == 500


def test_batch_of_501_items_names_the_limit_and_stores_nothing(phone, first_session):
    response = post_batch(phone, *(phone.create_set(first_session) for _ in range(501)))

    assert response.status_code == 422
    assert "500" in response.json()["field_errors"]["items"]
    assert phone.get_logged_sets(first_session) == []
