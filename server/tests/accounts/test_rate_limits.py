from collections import Counter

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from loadstar.accounts.models import AuthToken, RateLimitWindow, SignInChallenge
from tests.accounts.helpers import (
    EMAIL,
    obtain_code,
    request_code,
    run_concurrently,
    submit_code,
)

ADDRESS_LIMIT = 5
CLIENT_LIMIT = 30


def exhaust_address_limit(client):
    for _ in range(ADDRESS_LIMIT):
        request_code(client).raise_for_status()


def test_request_over_address_limit_reports_remaining_window(client, clock):
    exhaust_address_limit(client)
    clock.advance(minutes=5)

    response = request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


def test_request_over_limit_keeps_previous_code_valid(client, mailer):
    exhaust_address_limit(client)
    previous_code = mailer.latest_codes[EMAIL]

    request_code(client)

    assert submit_code(client, previous_code).status_code == 200


def test_address_limit_resets_after_15_minutes(client, clock):
    exhaust_address_limit(client)
    clock.advance(minutes=15)

    assert request_code(client).status_code == 204


def test_address_limit_holds_under_concurrent_requests(client):
    responses = run_concurrently(lambda: request_code(client), count=12)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}


# The hosts only label in-process requests. No connection is made to them.
@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_client_limit_applies_per_ipv4_address_or_ipv6_network(
    app, first_host, second_host, expected_status
):
    with TestClient(app, client=(first_host, 50_000)) as first_client:
        for index in range(CLIENT_LIMIT):
            request_code(first_client, f"user{index}@example.com").raise_for_status()

    with TestClient(app, client=(second_host, 50_000)) as second_client:
        assert request_code(second_client).status_code == expected_status


def test_code_request_prunes_expired_rows(client, mailer, clock, db):
    submit_code(client, obtain_code(client, mailer))
    request_code(client)
    clock.advance(days=180)

    request_code(client, "grace@example.com")

    assert db.scalars(select(AuthToken)).all() == []
    assert db.get(SignInChallenge, EMAIL) is None
    assert db.get(RateLimitWindow, f"address:{EMAIL}") is None
