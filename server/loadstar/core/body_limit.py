"""The size limit on request bodies.

Starlette's own limit answers in plain text, and API clients expect an `ErrorResponse`.
"""

import asyncio
import gc
import json
from collections.abc import Iterator
from contextlib import suppress
from tempfile import SpooledTemporaryFile
from typing import IO

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from loadstar.core.error_handlers import create_error_response
from loadstar.core.errors import PayloadTooLargeError

BYTES_PER_MEGABYTE = 1024 * 1024
CHUNK_SIZE_BYTES = 256 * 1024
DISCONNECT_MESSAGE: Message = {"type": "http.disconnect"}
DEFAULT_LIMIT_MEGABYTES = 1
# The routes that take a file, keyed by (method, path).
ROUTE_LIMIT_MEGABYTES = {
    ("POST", "/imports"): 25,
    ("POST", "/imports/preview"): 25,
    ("POST", "/media"): 10,
}
# Parsed JSON takes up to 30 times its size, and FastAPI parses it before the request can queue.
LARGE_JSON_BYTES = 64 * 1024
MAX_CONCURRENT_LARGE_JSON = 2
# Validation makes an error of each unknown field, and 1 MB of those fields takes 150 MB.
MAX_FIELD_COUNT = 100


class BodyLimitMiddleware:
    """Buffers the body before routing, and answers 413 as soon as it exceeds the route's limit.

    A body over the default limit is buffered on disk, so concurrent uploads take little memory.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self._large_json_semaphore = asyncio.Semaphore(MAX_CONCURRENT_LARGE_JSON)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        route = (scope["method"], scope["path"].removeprefix(scope.get("root_path", "")))
        limit_megabytes = ROUTE_LIMIT_MEGABYTES.get(route, DEFAULT_LIMIT_MEGABYTES)
        with SpooledTemporaryFile(DEFAULT_LIMIT_MEGABYTES * BYTES_PER_MEGABYTE) as body:
            try:
                _check_size(int(Headers(scope=scope).get("content-length", 0)), limit_megabytes)
                is_complete = await _receive_body(receive, body, limit_megabytes)
                is_large_json = (
                    route not in ROUTE_LIMIT_MEGABYTES and body.tell() > LARGE_JSON_BYTES
                )
                if is_large_json:
                    _check_field_counts(body)
            except PayloadTooLargeError as error:
                await create_error_response(error)(scope, receive, send)
                return
            messages = _generate_messages(body) if is_complete else iter([DISCONNECT_MESSAGE])

            async def receive_buffered() -> Message:
                return next(messages, None) or await receive()

            handle_request = self._handle_large_json if is_large_json else self.app
            await handle_request(scope, receive_buffered, send)

    async def _handle_large_json(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with self._large_json_semaphore:
            await self.app(scope, receive, send)
            # A handled exception and its frames form a reference cycle that holds the parsed body.
            gc.collect()


async def _receive_body(receive: Receive, body: IO[bytes], limit_megabytes: int) -> bool:
    """Write the request's body to `body`. Returns False if the client disconnects first."""
    while True:
        message = await receive()
        if message["type"] != "http.request":
            return False
        chunk = message.get("body", b"")
        _check_size(body.tell() + len(chunk), limit_megabytes)
        body.write(chunk)
        if not message.get("more_body", False):
            return True


def _generate_messages(body: IO[bytes]) -> Iterator[Message]:
    byte_count = body.tell()
    body.seek(0)
    has_more = True
    while has_more:
        chunk = body.read(CHUNK_SIZE_BYTES)
        has_more = body.tell() < byte_count
        yield {"type": "http.request", "body": chunk, "more_body": has_more}


def _check_size(byte_count: int, limit_megabytes: int) -> None:
    if byte_count > limit_megabytes * BYTES_PER_MEGABYTE:
        raise PayloadTooLargeError(f"That request is over the {limit_megabytes} MB limit.")


def _check_field_counts(body: IO[bytes]) -> None:
    """Reads `body` to its end. Malformed JSON passes, because the route reports it."""

    def check_object(fields: dict[str, object]) -> None:
        if len(fields) > MAX_FIELD_COUNT:
            message = f"That request has an object over the limit of {MAX_FIELD_COUNT} fields."
            raise PayloadTooLargeError(message)

    body.seek(0)
    with suppress(ValueError, RecursionError):
        json.load(body, object_hook=check_object)
