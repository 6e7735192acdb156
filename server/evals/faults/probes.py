"""Checks that need exact timing: an event across processes, and a signal during a request."""

import json
import signal
import time
from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager, suppress
from dataclasses import dataclass

import httpx
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection

from evals.faults.clients import build_sync_request, open_socket
from evals.faults.processes import TIMEOUT_SECONDS, Server, wait_until
from evals.faults.workload import Workload
from loadstar.accounts.service import lock_user
from loadstar.core.database import Database

_BLOCKED_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted"
    " AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@dataclass(frozen=True)
class ShutdownResult:
    response_status: int
    close_code: int | None
    # From SIGTERM, while the request is still blocked.
    close_seconds: float
    # From the response.
    exit_seconds: float


def wait_for_frame(websocket: ClientConnection, **expected_fields: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    frame: dict[str, object] = {}
    while not expected_fields.items() <= frame.items():
        frame = json.loads(websocket.recv(timeout=max(0, deadline - time.monotonic())))


def measure_event_seconds(
    http: httpx.Client, publisher: Server, subscriber: Server, workload: Workload
) -> float:
    """Return the time from a sync request to `publisher` to its event on `subscriber`."""
    with open_socket(subscriber, workload) as websocket:
        wait_for_frame(websocket, type="ready")
        start = time.monotonic()
        http.send(build_sync_request(http, publisher, workload, workload.items)).raise_for_status()
        wait_for_frame(websocket, type="change", device_id=str(workload.device_id))
        return round(time.monotonic() - start, 3)


@contextmanager
def block_sync_request(
    http: httpx.Client, database: Database, server: Server, workload: Workload
) -> Iterator[Future[httpx.Response]]:
    """Keep a request in flight, waiting for the lock on its user, until the block ends."""
    with ThreadPoolExecutor(1) as executor, database.session_factory() as db:
        lock_user(db, workload.user_id)
        request = build_sync_request(http, server, workload, workload.items)
        response = executor.submit(http.send, request)
        wait_until(lambda: db.scalar(_BLOCKED_QUERY), "the request to reach the lock")
        yield response


def measure_shutdown(
    http: httpx.Client, database: Database, server: Server, workload: Workload
) -> ShutdownResult:
    """Send SIGTERM to `server` while it has an open socket and a request in flight."""
    with open_socket(server, workload) as websocket:
        wait_for_frame(websocket, type="ready")
        with block_sync_request(http, database, server, workload) as response:
            signal_time = time.monotonic()
            server.send_signal(signal.SIGTERM)
            with suppress(ConnectionClosed):
                while True:
                    websocket.recv(timeout=TIMEOUT_SECONDS)
            close_seconds = time.monotonic() - signal_time
    response_time = time.monotonic()
    server.wait_for_exit()
    return ShutdownResult(
        response_status=response.result().status_code,
        close_code=websocket.close_code,
        close_seconds=round(close_seconds, 3),
        exit_seconds=round(time.monotonic() - response_time, 3),
    )
