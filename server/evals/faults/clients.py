"""A user's two devices: one sends writes over a faulty network, and one follows the events."""

import json
import random
import threading
import time
from collections import Counter
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress

import httpx
from websockets.exceptions import WebSocketException
from websockets.sync.client import ClientConnection, connect

from evals.faults.checker import Round
from evals.faults.processes import TIMEOUT_SECONDS, Server
from evals.faults.workload import Workload
from loadstar.sync.schemas import SyncItem, SyncResponse, SyncStatus

MAX_ROUND_SIZE = 20
REORDER_PROBABILITY = 0.3
RESEND_PROBABILITY = 0.15
DROP_PROBABILITY = 0.1
DISCONNECT_PROBABILITY = 0.1
DISCONNECT_TIMEOUT = httpx.Timeout(TIMEOUT_SECONDS, read=0.01)
RETRY_DELAY_SECONDS = 0.3


def create_http_client() -> httpx.Client:
    limits = httpx.Limits(max_connections=None)
    return httpx.Client(timeout=TIMEOUT_SECONDS, limits=limits, trust_env=False)


def build_sync_request(
    http: httpx.Client, server: Server, workload: Workload, items: Sequence[SyncItem]
) -> httpx.Request:
    body = {
        "device_id": str(workload.device_id),
        "items": [item.model_dump(mode="json") for item in items],
    }
    headers = _build_headers(workload)
    return http.build_request("POST", f"{server.base_url}/sync", json=body, headers=headers)


def fetch_weigh_ins(http: httpx.Client, server: Server, workload: Workload) -> object:
    response = http.get(f"{server.base_url}/weigh-ins", headers=_build_headers(workload))
    return response.raise_for_status().json()


@contextmanager
def open_socket(server: Server, workload: Workload) -> Iterator[ClientConnection]:
    with connect(server.events_url, proxy=None, ping_interval=None) as websocket:
        websocket.send(json.dumps({"token": workload.token}))
        yield websocket


def _build_headers(workload: Workload) -> dict[str, str]:
    return {"Authorization": f"Bearer {workload.token}"}


class Writer:
    """Sends each batch to a random server until it is acknowledged."""

    def __init__(
        self,
        http: httpx.Client,
        servers: Sequence[Server],
        workload: Workload,
        stop_event: threading.Event,
    ) -> None:
        self.workload = workload
        self.acknowledged_rounds: list[Round] = []
        self.counts: Counter[str] = Counter()
        self._http = http
        self._servers = servers
        self._stop_event = stop_event
        # Retries depend on timing, so they draw from a generator of their own.
        self._batch_rng = random.Random(workload.device_id.int)
        self._network_rng = random.Random(workload.device_id.int + 1)

    def send_workload(self) -> None:
        remaining_items = self.workload.items
        while remaining_items:
            size = self._batch_rng.randint(1, MAX_ROUND_SIZE)
            self._send_round(remaining_items[:size])
            remaining_items = remaining_items[size:]

    def _send_round(self, items: Round) -> None:
        if self._batch_rng.random() < REORDER_PROBABILITY:
            self.counts["reordered_rounds"] += 1
            shuffled_items = self._batch_rng.sample(items, len(items))
            self._send_until_acknowledged(shuffled_items[::2])
            self._send_until_acknowledged(shuffled_items[1::2])
        else:
            self._send_until_acknowledged(items)
        self.acknowledged_rounds.append(items)

        if self._batch_rng.random() < RESEND_PROBABILITY:
            self.counts["resent_batches"] += 1
            self._send_until_acknowledged(self._batch_rng.choice(self.acknowledged_rounds))

    def _send_until_acknowledged(self, items: Sequence[SyncItem]) -> None:
        while not self._send_batch(items):
            if self._stop_event.wait(RETRY_DELAY_SECONDS):
                raise TimeoutError(f"User {self.workload.user_id} has unacknowledged writes")

    def _send_batch(self, items: Sequence[SyncItem]) -> bool:
        """Return whether an acknowledgement arrived."""
        server = self._network_rng.choice(self._servers)
        request = build_sync_request(self._http, server, self.workload, items)
        if self._network_rng.random() < DISCONNECT_PROBABILITY:
            # The server keeps working on this request, so the retry can race with it.
            request.extensions["timeout"] = DISCONNECT_TIMEOUT.as_dict()
        try:
            response = self._http.send(request)
        except httpx.ConnectError:
            self.counts["refused_connections"] += 1
            return False
        except httpx.TimeoutException:
            self.counts["client_disconnects"] += 1
            return False
        except httpx.TransportError:
            self.counts["interrupted_requests"] += 1
            return False

        self.counts[f"status_{response.status_code}"] += 1
        if response.is_server_error:
            return False
        if self._network_rng.random() < DROP_PROBABILITY:
            self.counts["dropped_responses"] += 1
            return False
        for result in SyncResponse.model_validate(response.raise_for_status().json()).results:
            if result.status != SyncStatus.APPLIED:
                raise RuntimeError(f"The server refused a valid write: {result}")
        return True


class Follower:
    """Like the app, refetches only on `ready` and on a change, and reconnects after a close."""

    def __init__(
        self, http: httpx.Client, server: Server, workload: Workload, stop_event: threading.Event
    ) -> None:
        self.connection_count = 0
        self._http = http
        self._server = server
        self._workload = workload
        self._stop_event = stop_event
        self._weigh_ins: object = None

    def is_up_to_date(self) -> bool:
        return self._weigh_ins == fetch_weigh_ins(self._http, self._server, self._workload)

    def follow_events(self) -> None:
        while not self._stop_event.is_set():
            with (
                suppress(OSError, WebSocketException, httpx.HTTPError),
                open_socket(self._server, self._workload) as websocket,
            ):
                self.connection_count += 1
                self._handle_frames(websocket)
            time.sleep(RETRY_DELAY_SECONDS)

    def _handle_frames(self, websocket: ClientConnection) -> None:
        while not self._stop_event.is_set():
            with suppress(TimeoutError):
                frame = json.loads(websocket.recv(timeout=1))
                if frame["type"] == "ready" or frame.get("topic") == "weigh_ins":
                    self._weigh_ins = fetch_weigh_ins(self._http, self._server, self._workload)
