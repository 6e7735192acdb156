from collections import Counter

import pytest

from tests.accounts.helpers import (
    create_wrong_code,
    obtain_code,
    request_code,
    run_concurrently,
    submit_code,
    submit_wrong_codes,
)


@pytest.fixture
def code(client, mailer):
    return obtain_code(client, mailer)


def test_correct_code_succeeds_after_four_wrong_codes(client, code):
    submit_wrong_codes(client, code, count=4)

    assert submit_code(client, code).status_code == 200


def test_fifth_wrong_code_reports_15_minute_lockout(client, code):
    response = submit_wrong_codes(client, code, count=5)[-1]

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")
    assert response.json()["message"] == "Too many wrong codes. Try again in 15 minutes."


def test_locked_address_rejects_correct_code(client, code):
    submit_wrong_codes(client, code, count=5)

    assert submit_code(client, code).json()["code"] == "address_locked"


def test_locked_address_rejects_code_request_until_15_minutes(client, code, clock):
    submit_wrong_codes(client, code, count=5)
    clock.advance(minutes=14, seconds=59)

    response = request_code(client)

    assert (response.json()["code"], response.headers["Retry-After"]) == ("address_locked", "1")


def test_lockout_ends_at_15_minutes(client, code, mailer, clock):
    submit_wrong_codes(client, code, count=5)
    clock.advance(minutes=15)

    assert submit_code(client, obtain_code(client, mailer)).status_code == 200


def test_failure_count_restarts_after_lockout(client, code, mailer, clock):
    submit_wrong_codes(client, code, count=5)
    clock.advance(minutes=15)

    responses = submit_wrong_codes(client, obtain_code(client, mailer), count=5)

    assert [response.status_code for response in responses] == [422, 422, 422, 422, 429]


def test_attempts_during_lockout_do_not_extend_it(client, code, clock):
    submit_wrong_codes(client, code, count=5)
    clock.advance(minutes=5)

    response = submit_wrong_codes(client, code, count=2)[-1]

    assert response.headers["Retry-After"] == "600"


def test_new_code_does_not_reset_failure_count(client, code, mailer):
    submit_wrong_codes(client, code, count=4)

    response = submit_code(client, create_wrong_code(obtain_code(client, mailer)))

    assert response.json()["code"] == "address_locked"


def test_sign_in_resets_failure_count(client, code, mailer):
    submit_wrong_codes(client, code, count=4)
    submit_code(client, code)

    response = submit_code(client, create_wrong_code(obtain_code(client, mailer)))

    assert response.json()["code"] == "incorrect_code"


def test_concurrent_wrong_codes_lock_address_at_fifth(client, code):
    responses = run_concurrently(lambda: submit_code(client, create_wrong_code(code)), count=20)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"incorrect_code": 4, "address_locked": 16}


def test_lockout_does_not_affect_other_addresses(client, code, mailer):
    submit_wrong_codes(client, code, count=5)

    other_code = obtain_code(client, mailer, "grace@example.com")

    assert submit_code(client, other_code, "grace@example.com").status_code == 200


def test_pruning_keeps_lockout_that_outlasts_its_code(client, code, clock):
    clock.advance(minutes=9, seconds=59)
    submit_wrong_codes(client, code, count=5)
    clock.advance(minutes=14, seconds=59)

    request_code(client, "grace@example.com")

    assert request_code(client).json()["code"] == "address_locked"
