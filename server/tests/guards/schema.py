"""Finds every input of a request in the OpenAPI document."""

import copy
from functools import cache

from loadstar.app import create_api

# The parameters of the routes that the document leaves out.
UNDOCUMENTED_PARAMETERS = {
    "read_media": [
        {"in": "path", "name": "storage_key", "schema": {"type": "string", "format": "uuid"}},
        {"in": "query", "name": "expires", "schema": {"type": "integer"}},
        {"in": "query", "name": "signature", "schema": {"type": "string", "maxLength": 100}},
    ]
}


@cache
def load_document():
    return create_api().openapi()


@cache
def load_operations():
    """Keyed by endpoint name."""
    paths = load_document()["paths"].values()
    operations = {item["operationId"]: item for path in paths for item in path.values()}
    return operations | {
        name: {"parameters": item} for name, item in UNDOCUMENTED_PARAMETERS.items()
    }


def list_variants(schema):
    """The schemas that `schema` allows, with references and unions resolved."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return list_variants(load_document()["components"]["schemas"][name])
    members = schema.get("anyOf") or schema.get("oneOf")
    return [item for member in members for item in list_variants(member)] if members else [schema]


def list_locations(name, inputs):
    """Map the key path of each input, such as ("body", "items", 0, "id"), to its schema.

    Includes the optional properties that `inputs` leaves out.
    """
    operation = load_operations()[name]
    locations = {
        (item["in"], item["name"]): item["schema"] for item in operation.get("parameters", [])
    }
    for content in operation.get("requestBody", {}).get("content", {}).values():
        locations |= _generate_locations(("body",), content["schema"], inputs.body)
    if inputs.file is not None:
        del locations["body",], locations["body", "file"]
    return locations


def get_value(inputs, location):
    value = getattr(inputs, location[0])
    for key in location[1:]:
        value = value.get(key) if isinstance(value, dict) else value[key]
    return value


def replace_value(inputs, location, value):
    result = copy.deepcopy(inputs)
    if len(location) == 1:
        setattr(result, location[0], value)
    else:
        get_value(result, location[:-1])[location[-1]] = value
    return result


def _generate_locations(location, schema, value):
    yield location, schema
    for variant in list_variants(schema):
        if isinstance(value, list) and "items" in variant:
            for index, item in enumerate(value):
                yield from _generate_locations((*location, index), variant["items"], item)
        elif isinstance(value, dict) and _is_variant_of(value, variant):
            for key, child in variant["properties"].items():
                yield from _generate_locations((*location, key), child, value.get(key))


def _is_variant_of(value, schema):
    properties = schema.get("properties", {})
    constants = {key: item["const"] for key, item in properties.items() if "const" in item}
    return bool(properties) and all(value.get(key) == item for key, item in constants.items())
