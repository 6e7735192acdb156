import re
from collections import Counter

import pytest
from pydantic import SecretStr
from sqlalchemy import select, text

from loadstar.accounts.codes import IncorrectCodeError, issue_code, redeem_code
from loadstar.accounts.models import User
from tests.accounts.helpers import (
    EMAIL,
    create_wrong_code,
    obtain_code,
    request_code,
    run_concurrently,
    submit_code,
)


def test_code_has_six_digits(client, mailer):
    assert re.fullmatch("[0-9]{6}", obtain_code(client, mailer))


def test_correct_code_returns_working_token(client, mailer):
    body = submit_code(client, obtain_code(client, mailer)).json()

    response = client.get("/me", headers={"Authorization": f"Bearer {body['token']}"})

    assert response.json() == {"id": body["user"]["id"], "email": EMAIL, "time_zone": "UTC"}


def test_sign_in_reuses_existing_account(client, mailer, create_user):
    user = create_user(EMAIL)

    response = submit_code(client, obtain_code(client, mailer))

    assert response.json()["user"]["id"] == str(user.id)


def test_sign_in_updates_time_zone(client, mailer, create_user):
    create_user(EMAIL, time_zone="UTC")

    response = submit_code(client, obtain_code(client, mailer), time_zone="Asia/Tokyo")

    assert response.json()["user"]["time_zone"] == "Asia/Tokyo"


def test_code_request_creates_no_account(client, db):
    request_code(client)

    assert db.scalars(select(User)).all() == []


def test_email_ignores_case_and_surrounding_whitespace(client, mailer):
    request_code(client, " Ada@Example.COM ")

    response = submit_code(client, mailer.latest_codes[EMAIL], email="ADA@example.com\n")

    assert response.json()["user"]["email"] == EMAIL


def test_international_domain_is_encoded_as_ascii(client, mailer):
    request_code(client, "ada@Bücher.example.com")

    assert list(mailer.latest_codes) == ["ada@xn--bcher-kva.example.com"]


def test_wrong_code_is_reported_on_code_field(client, mailer):
    response = submit_code(client, create_wrong_code(obtain_code(client, mailer)))

    assert (response.status_code, response.json()["code"]) == (422, "incorrect_code")
    assert list(response.json()["field_errors"]) == ["code"]


def test_code_is_single_use(client, mailer):
    code = obtain_code(client, mailer)
    submit_code(client, code)

    assert submit_code(client, code).json()["code"] == "expired_code"


def test_code_is_single_use_under_concurrent_requests(client, mailer):
    code = obtain_code(client, mailer)

    responses = run_concurrently(lambda: submit_code(client, code), count=8)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}


def test_code_is_valid_just_before_10_minutes(client, mailer, clock):
    code = obtain_code(client, mailer)
    clock.advance(minutes=9, seconds=59)

    assert submit_code(client, code).status_code == 200


def test_code_expires_at_10_minutes(client, mailer, clock):
    code = obtain_code(client, mailer)
    clock.advance(minutes=10)

    assert submit_code(client, code).json()["code"] == "expired_code"


def test_new_code_invalidates_previous_code(client, mailer):
    previous_code = obtain_code(client, mailer)
    obtain_code(client, mailer)

    assert submit_code(client, previous_code).json()["code"] == "incorrect_code"


def test_code_is_invalid_for_another_address(client, mailer):
    code = obtain_code(client, mailer)
    request_code(client, "grace@example.com")

    assert submit_code(client, code, "grace@example.com").json()["code"] == "incorrect_code"


def test_code_is_not_stored_in_plain_text(client, mailer, db):
    code = obtain_code(client, mailer)

    stored_row = db.execute(text("SELECT * FROM sign_in_challenges")).one()

    assert code not in repr(stored_row)


def test_code_hash_depends_on_secret_key(db, settings, clock):
    code = issue_code(db, settings, EMAIL, clock.now())
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})

    with pytest.raises(IncorrectCodeError):
        redeem_code(db, other_settings, EMAIL, code, clock.now())


def test_responses_do_not_depend_on_account_existence(client, mailer, create_user):
    create_user("known@example.com")

    def collect_responses(email):
        responses = [submit_code(client, "000000", email), request_code(client, email)]
        wrong_code = create_wrong_code(mailer.latest_codes[email])
        responses += [submit_code(client, wrong_code, email) for _ in range(5)]
        responses.append(request_code(client, email))
        for response in responses:
            del response.headers["X-Request-Id"]
        return [(response.status_code, response.headers, response.text) for response in responses]

    assert collect_responses("known@example.com") == collect_responses("unknown@example.com")


@pytest.mark.parametrize(
    "email",
    ["", "ada", "ada@", "a\x00@example.com", "a\nb@example.com", "=?utf-8?q??=@example.com"],
)
def test_invalid_email_is_reported_on_email_field(client, email):
    response = request_code(client, email)

    assert response.json()["field_errors"] == {"email": "Enter a valid email address."}


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", "123456\n"])
def test_malformed_code_is_reported_on_code_field(client, code):
    response = submit_code(client, code)

    assert response.json()["field_errors"] == {"code": "Enter the six digits from the email."}
