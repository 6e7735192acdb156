import pytest

from loadstar.app import create_api


@pytest.fixture(scope="module")
def document():
    return create_api().openapi()


def test_operation_id_is_function_name(document):
    assert document["paths"]["/auth/code"]["post"]["operationId"] == "request_code"


def test_every_error_response_uses_error_schema(document):
    error_references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for path_item in document["paths"].values()
        for operation in path_item.values()
        for status, response in operation["responses"].items()
        if not status.startswith("2")
    }

    assert error_references == {"#/components/schemas/ErrorResponse"}


def test_response_field_with_default_is_required(document):
    assert document["components"]["schemas"]["HealthResponse"]["required"] == ["status"]
