"""Exception handlers that give every error response the `ErrorResponse` shape."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from loadstar.core.errors import DomainError, InvalidInputError, ServiceUnavailableError
from loadstar.core.schemas import ErrorResponse
from loadstar.core.validation import create_invalid_input_error

logger = logging.getLogger(__name__)

# Declaring "4XX" also stops FastAPI from adding its own 422 schema.
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {
        "model": ErrorResponse,
        "description": "The server failed. The request can be retried.",
    },
}
MALFORMED_REQUEST_MESSAGE = "We couldn’t read that request. Update the app and try again."


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(_handle_domain_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(OperationalError)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


def create_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse.model_validate(error)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def _handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
    return create_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    if any(detail["type"] == "json_invalid" for detail in error.errors()):
        return create_error_response(InvalidInputError(MALFORMED_REQUEST_MESSAGE))
    # The first segment of `loc` is the source ("body", "query" or "path"), not a field.
    details = ({**detail, "loc": detail["loc"][1:]} for detail in error.errors())
    return create_error_response(create_invalid_input_error(details))


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = HTTPStatus(error.status_code).name.lower()
    body = ErrorResponse(code=code, message=MALFORMED_REQUEST_MESSAGE, field_errors={})
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def _handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
    logger.error("Database failure", exc_info=error)
    message = "Loadstar is unavailable right now. Try again in a moment."
    return create_error_response(ServiceUnavailableError(message))


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette re-raises the exception after this response, and the ASGI server logs it.
    message = "Something went wrong on our side. Try again in a moment."
    body = ErrorResponse(code="internal_error", message=message, field_errors={})
    return JSONResponse(body.model_dump(), HTTPStatus.INTERNAL_SERVER_ERROR)
