import asyncio

import pytest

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
