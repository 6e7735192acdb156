import pytest
from fastapi.testclient import TestClient
from pydantic import Field, model_validator

from loadstar.app import create_api
from loadstar.core.errors import ConflictError, InvalidInputError, NotFoundError
from loadstar.core.schemas import RequestSchema
from loadstar.core.validation import MAX_REPORTED_ERROR_COUNT


class ItemRequest(RequestSchema):
    kg: float = Field(ge=0, le=500)


class BatchRequest(RequestSchema):
    items: list[ItemRequest]

    @model_validator(mode="after")
    def check_not_empty(self):
        if not self.items:
            raise ValueError("Add a set first.")
        return self


@pytest.fixture
def api():
    api = create_api()

    @api.post("/batch")
    def create_batch(body: BatchRequest) -> None: ...

    return api


def post_batch(api, json_text):
    headers = {"Content-Type": "application/json"}
    return TestClient(api).post("/batch", content=json_text, headers=headers)


def get_error_response(api, error):
    @api.get("/error")
    def raise_error() -> None:
        raise error

    return TestClient(api, raise_server_exceptions=False).get("/error")


@pytest.mark.parametrize(
    ("error_class", "status_code", "code"),
    [
        (NotFoundError, 404, "not_found"),
        (ConflictError, 409, "conflict"),
        (InvalidInputError, 422, "invalid_input"),
    ],
)
def test_domain_error_sets_status_and_body(api, error_class, status_code, code):
    response = get_error_response(api, error_class("Message."))

    assert response.status_code == status_code
    assert response.json() == {"code": code, "message": "Message.", "field_errors": {}}


def test_unexpected_error_hides_its_details(api):
    response = get_error_response(api, RuntimeError("internal detail"))

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.parametrize(
    ("item_json", "expected_errors"),
    [
        ('{"kg": 501}', {"items.0.kg": "Enter 500 or less."}),
        ('{"kg": -1}', {"items.0.kg": "Enter 0 or more."}),
        ('{"kg": NaN}', {"items.0.kg": "Enter a number."}),
        ('{"kg": Infinity}', {"items.0.kg": "Enter a number."}),
        ("{}", {"items.0.kg": "This is required."}),
        ('{"kg": 1, "lb": 2}', {"items.0.lb": "This isn’t a known field."}),
    ],
)
def test_invalid_field_is_reported_by_path(api, item_json, expected_errors):
    response = post_batch(api, f'{{"items": [{item_json}]}}')

    assert (response.status_code, response.json()["field_errors"]) == (422, expected_errors)


def test_field_errors_are_limited(api):
    response = TestClient(api).post("/batch", json={"items": [{}] * 1000})

    assert len(response.json()["field_errors"]) == MAX_REPORTED_ERROR_COUNT


def test_model_validator_error_becomes_message(api):
    assert post_batch(api, '{"items": []}').json()["message"] == "Add a set first."


@pytest.mark.parametrize("json_text", ["", "{", "[]", "null"])
def test_malformed_body_has_no_field_errors(api, json_text):
    response = post_batch(api, json_text)

    assert (response.status_code, response.json()["field_errors"]) == (422, {})


@pytest.mark.parametrize(
    ("path", "code"), [("/unknown", "not_found"), ("/batch", "method_not_allowed")]
)
def test_routing_error_has_error_shape(api, path, code):
    body = TestClient(api).get(path).json()

    assert (body["code"], set(body)) == (code, {"code", "message", "field_errors"})
