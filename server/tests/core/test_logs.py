import json
import logging

import pytest

from loadstar.core.logs import JsonFormatter


@pytest.fixture
def read_entries(caplog):
    caplog.set_level(logging.INFO, "loadstar")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def log_failure():
    try:
        try:
            raise KeyError("user@example.com")
        except KeyError as error:
            raise ValueError("user@example.com") from error
    except ValueError:
        logging.getLogger("loadstar").exception("Lookup failed")


def test_request_is_logged_under_the_id_in_its_response(client, read_entries):
    response = client.get("/ready")

    entry = read_entries()[-1]
    assert (entry["request_id"], entry["status"]) == (response.headers["X-Request-Id"], 200)


def test_request_is_logged_by_route_without_path_or_query(user_client, read_entries):
    user_client.get("/products/2000000000008", params={"query": "private"})

    entry = read_entries()[-1]
    assert entry["route"] == "/products/{barcode}"
    assert "2000000000008" not in str(entry)
    assert "private" not in str(entry)


def test_uncaught_exception_is_logged_as_status_500(app, client, read_entries):
    app.get("/failure")(lambda: 1 / 0)

    with pytest.raises(ZeroDivisionError):
        client.get("/failure")

    assert read_entries()[-1]["status"] == 500


def test_exception_is_logged_with_its_causes(read_entries):
    log_failure()

    types = [exception["type"] for exception in read_entries()[0]["exceptions"]]
    assert types == ["builtins.ValueError", "builtins.KeyError"]


def test_exception_message_is_not_logged(read_entries):
    log_failure()

    assert "user@example.com" not in str(read_entries())
