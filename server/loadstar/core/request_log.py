"""Gives each request an id, and logs its outcome."""

import logging
import time
import uuid
from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from loadstar.core.logs import request_id

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs the route's template, since a path or query can hold what the user ate or searched."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        # Not reset afterwards: the ASGI server logs an uncaught exception later in the same task.
        request_id.set(current_id := uuid.uuid4().hex)
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value
        start = time.perf_counter()

        async def send_with_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = current_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status,
                "duration_ms": round((time.perf_counter() - start) * 1000, 1),
            }
            logger.info("Request finished", extra={"fields": fields})
