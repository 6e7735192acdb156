"""The size limit on request bodies.

Starlette's own limit answers in plain text, and API clients expect an `ErrorResponse`.
"""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from loadstar.core.error_handlers import create_error_response
from loadstar.core.errors import PayloadTooLargeError

BYTES_PER_MEGABYTE = 1024 * 1024
DEFAULT_LIMIT_MEGABYTES = 1
# The routes that take a file, keyed by (method, path).
ROUTE_LIMIT_MEGABYTES = {
    ("POST", "/imports"): 25,
    ("POST", "/imports/preview"): 25,
    ("POST", "/media"): 10,
}


class BodyLimitMiddleware:
    """Buffers the body before routing, and answers 413 as soon as it exceeds the route's limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        route = (scope["method"], scope["path"].removeprefix(scope.get("root_path", "")))
        limit_megabytes = ROUTE_LIMIT_MEGABYTES.get(route, DEFAULT_LIMIT_MEGABYTES)
        try:
            _check_size(int(Headers(scope=scope).get("content-length", 0)), limit_megabytes)
            pending_messages = [await _receive_body(receive, limit_megabytes)]
        except PayloadTooLargeError as error:
            await create_error_response(error)(scope, receive, send)
            return

        async def receive_buffered() -> Message:
            return pending_messages.pop() if pending_messages else await receive()

        await self.app(scope, receive_buffered, send)


async def _receive_body(receive: Receive, limit_megabytes: int) -> Message:
    """Return the whole body as one message, or the disconnect message that interrupted it."""
    body = bytearray()
    while True:
        message = await receive()
        if message["type"] != "http.request":
            return message
        body += message.get("body", b"")
        _check_size(len(body), limit_megabytes)
        if not message.get("more_body", False):
            return {"type": "http.request", "body": bytes(body)}


def _check_size(byte_count: int, limit_megabytes: int) -> None:
    if byte_count > limit_megabytes * BYTES_PER_MEGABYTE:
        raise PayloadTooLargeError(f"That request is over the {limit_megabytes} MB limit.")
