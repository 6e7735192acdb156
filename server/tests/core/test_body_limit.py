import asyncio

import httpx2
import pytest
from fastapi import Request

from loadstar.app import create_api
from loadstar.core.body_limit import BYTES_PER_MEGABYTE, DEFAULT_LIMIT_MEGABYTES

MAX_BODY_BYTES = DEFAULT_LIMIT_MEGABYTES * BYTES_PER_MEGABYTE
CHUNK_BYTES = MAX_BODY_BYTES // 4


class ChunkedBody:
    """A streamed request body that counts the chunks that the server reads."""

    def __init__(self, chunk_count):
        self.chunk_count = chunk_count
        self.read_count = 0

    async def __aiter__(self):
        for _ in range(self.chunk_count):
            self.read_count += 1
            yield b"x" * CHUNK_BYTES


@pytest.fixture
def post_body():
    api = create_api()

    @api.post("/size")
    async def get_body_size(request: Request) -> int:
        return len(await request.body())

    # TestClient reads the whole body before it calls the application. ASGITransport streams it.
    async def post(content, headers):
        transport = httpx2.ASGITransport(api)
        async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client:
            return await client.post("/size", content=content, headers=headers)

    return lambda content, headers=None: asyncio.run(post(content, headers))


def test_body_at_limit_reaches_endpoint(post_body):
    assert post_body(ChunkedBody(chunk_count=4)).json() == MAX_BODY_BYTES


def test_body_over_limit_gets_message_with_limit(post_body):
    response = post_body(b"x" * (MAX_BODY_BYTES + 1))

    assert response.status_code == 413
    assert response.json()["message"] == "That request is over the 1 MB limit."


def test_declared_length_over_limit_is_rejected_before_reading(post_body):
    body = ChunkedBody(chunk_count=8)

    response = post_body(body, {"Content-Length": str(8 * CHUNK_BYTES)})

    assert (response.status_code, body.read_count) == (413, 0)


def test_chunked_body_is_rejected_at_first_chunk_over_limit(post_body):
    body = ChunkedBody(chunk_count=100)

    response = post_body(body)

    assert (response.status_code, body.read_count) == (413, 5)
