import asyncio
import gc
import weakref

import pytest
from fastapi import Depends, Request
from fastapi.testclient import TestClient

from loadstar.app import create_api
from loadstar.core.body_limit import (
    LARGE_JSON_BYTES,
    MAX_CONCURRENT_LARGE_JSON,
    BodyLimitMiddleware,
)

REQUEST_COUNT = 5


async def measure_concurrency(byte_count):
    active_counts = [0]

    async def handle_request(_scope, _receive, _send):
        active_counts.append(active_counts[-1] + 1)
        await asyncio.sleep(0)
        active_counts.append(active_counts[-1] - 1)

    async def receive():
        return {"type": "http.request", "body": b" " * byte_count}

    middleware = BodyLimitMiddleware(handle_request)
    scope = {"type": "http", "method": "POST", "path": "/sync", "headers": []}
    await asyncio.gather(*(middleware(scope, receive, None) for _ in range(REQUEST_COUNT)))
    return max(active_counts)


@pytest.mark.parametrize(
    ("byte_count", "expected_concurrency"),
    [(LARGE_JSON_BYTES, REQUEST_COUNT), (LARGE_JSON_BYTES + 1, MAX_CONCURRENT_LARGE_JSON)],
)
def test_only_large_json_bodies_queue(byte_count, expected_concurrency):
    assert asyncio.run(measure_concurrency(byte_count)) == expected_concurrency


@pytest.fixture
def no_automatic_collection():
    gc.disable()
    yield
    gc.enable()


@pytest.mark.usefixtures("no_automatic_collection")
def test_refused_large_body_is_freed_at_once():
    api, requests = create_api(), weakref.WeakValueDictionary()

    async def track_request(request: Request) -> None:
        requests["latest"] = request

    @api.post("/numbers", dependencies=[Depends(track_request)])
    def add_numbers(body: list[int]) -> None: ...

    response = TestClient(api).post("/numbers", json="x" * LARGE_JSON_BYTES)

    assert (response.status_code, len(requests)) == (422, 0)
