"""Errors that services raise and the API returns. Every `message` is shown to the user."""

import math
from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus


class DomainError(Exception):
    """An expected failure. `code` is the stable identifier that clients branch on."""

    status_code: int = HTTPStatus.BAD_REQUEST
    code = "bad_request"
    # True for an error whose writes must persist, such as a count of failed attempts.
    commits_transaction = False

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        field_errors: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.field_errors = dict(field_errors or {})
        self.headers: dict[str, str] = {}


class UnauthorizedError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__("Sign in to continue.")
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(DomainError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"


class PayloadTooLargeError(DomainError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class InvalidInputError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class RateLimitedError(DomainError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, reason: str, *, retry_after: timedelta, code: str | None = None) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        minutes = math.ceil(seconds / 60)
        unit = "minute" if minutes == 1 else "minutes"
        super().__init__(f"{reason} Try again in {minutes} {unit}.", code=code)
        self.headers["Retry-After"] = str(seconds)


class ServiceUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
