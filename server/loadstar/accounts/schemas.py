"""Request and response bodies for sign-in and the current user."""

import re
import uuid
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from loadstar.core.schemas import RequestSchema, ResponseSchema

CODE_PATTERN = "^[0-9]{6}$"
INVALID_EMAIL_MESSAGE = "Enter a valid email address."


def normalize_email(email: str) -> str:
    """Return the lowercase ASCII form of `email`, which any SMTP server can deliver."""
    try:
        address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError(INVALID_EMAIL_MESSAGE) from error
    # In a message header, "=?" starts an RFC 2047 encoded word, which decodes to other text.
    if "=?" in address.local_part:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def validate_code(code: str) -> str:
    if not re.fullmatch(CODE_PATTERN, code):
        raise ValueError("Enter the six digits from the email.")
    return code


@cache
def get_time_zone_keys() -> set[str]:
    # Some systems list "localtime", a link to the server's own zone.
    return available_timezones() - {"localtime"}


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_keys():
        raise ValueError("We don’t recognise this time zone. Check your date and time settings.")
    return time_zone


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Code = Annotated[
    str, Field(json_schema_extra={"pattern": CODE_PATTERN}), AfterValidator(validate_code)
]
TimeZone = Annotated[
    str, Field(max_length=64, examples=["Europe/London"]), AfterValidator(validate_time_zone)
]


class CodeRequest(RequestSchema):
    email: Email


class TokenRequest(RequestSchema):
    email: Email
    code: Code
    time_zone: TimeZone


class UserUpdateRequest(RequestSchema):
    time_zone: TimeZone


class UserResponse(ResponseSchema):
    id: uuid.UUID
    email: str
    time_zone: str


class TokenResponse(ResponseSchema):
    token: str
    user: UserResponse
