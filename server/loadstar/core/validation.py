"""Conversion of Pydantic validation errors to messages that a user can read."""

from collections.abc import Iterable, Mapping
from itertools import islice
from typing import Any

from loadstar.core.errors import InvalidInputError

DEFAULT_MESSAGE = "Enter a valid value."
# Bounds the response to a sync batch in which every item has hundreds of errors.
MAX_REPORTED_ERROR_COUNT = 20
# Keyed by Pydantic error type and formatted with the error's context.
MESSAGE_TEMPLATES = {
    "missing": "This is required.",
    "extra_forbidden": "This isn’t a known field.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than": "Enter less than {lt}.",
    "less_than_equal": "Enter {le} or less.",
    "string_too_short": "Use {min_length} or more characters.",
    "string_too_long": "Use {max_length} or fewer characters.",
    "too_short": "Include at least {min_length}.",
    "too_long": "Include at most {max_length}.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "int_type": "Enter a whole number.",
    "float_parsing": "Enter a number.",
    "float_type": "Enter a number.",
    "finite_number": "Enter a number.",
    "enum": "Choose one of the options.",
    "literal_error": "Choose one of the options.",
}


def create_invalid_input_error(errors: Iterable[Mapping[str, Any]]) -> InvalidInputError:
    """Convert the result of `ValidationError.errors()`, keeping the first error of each field."""
    message = "Check what you entered and try again."
    field_errors: dict[str, str] = {}
    for error in islice(errors, MAX_REPORTED_ERROR_COUNT):
        if error["loc"]:
            field_path = ".".join(str(segment) for segment in error["loc"])
            field_errors.setdefault(field_path, _format_message(error))
        elif error["type"] == "value_error":
            # A model validator's error has no location and applies to the whole body.
            message = _format_message(error)
    return InvalidInputError(message, field_errors=field_errors)


def _format_message(error: Mapping[str, Any]) -> str:
    context = error.get("ctx", {})
    # A validator raises ValueError with text that is already written for the user.
    if error["type"] == "value_error" and "error" in context:
        return str(context["error"])
    template = MESSAGE_TEMPLATES.get(error["type"], DEFAULT_MESSAGE)
    return template.format_map({name: _format_bound(value) for name, value in context.items()})


def _format_bound(value: object) -> str:
    return str(int(value)) if isinstance(value, float) and value.is_integer() else str(value)
