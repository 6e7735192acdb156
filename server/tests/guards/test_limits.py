"""Each limit refuses with a message that names it, in bounded time and memory."""

import asyncio
import io
import threading
import time
import tracemalloc
from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image

from dev.samples.account import create_id
from dev.samples.routes import Inputs, build_request
from loadstar.core.body_limit import BYTES_PER_MEGABYTE, BodyLimitMiddleware
from loadstar.imports import parsing
from loadstar.imports import service as import_service
from loadstar.media import images
from tests.account_data.helpers import dump_tables
from tests.imports.helpers import create_file, create_row, parse, preview_file
from tests.media.helpers import create_image_bytes, download_photo, request_upload, upload_photo

# CPU time, which other processes do not affect. A refusal takes a small part of this.
MAX_CPU_SECONDS = 2
MAX_REFUSAL_MEGABYTES = 10


def create_import(content):
    return "create_import", Inputs(body={"unit": "kg"}, file=content)


def create_photo(content):
    return "upload_media", Inputs(body={"id": create_id()}, file=content)


def create_message(length):
    return "send_coach_message", Inputs(body={"id": create_id(), "body": "a" * length})


def encode_blank_png(size):
    output = io.BytesIO()
    Image.new("1", size).save(output, "PNG")
    return output.getvalue()


def measure_peak_megabytes(function):
    """Of Python's allocations, in all threads."""
    tracemalloc.start()
    try:
        function()
        return tracemalloc.get_traced_memory()[1] / BYTES_PER_MEGABYTE
    finally:
        tracemalloc.stop()


OVERSIZED_REQUESTS = {
    "1 MB": lambda: create_message(BYTES_PER_MEGABYTE),
    "2000": lambda: create_message(2001),
    "500": lambda: ("sync_items", Inputs(body={"device_id": create_id(), "items": [{}] * 50_000})),
    "100 fields": lambda: ("sync_items", Inputs(body=dict.fromkeys(range(30_000), 0))),
    "10 MB": lambda: create_photo(bytes(10 * BYTES_PER_MEGABYTE + 1)),
    "40 megapixel": lambda: create_photo(encode_blank_png((8000, 5001))),
    "25 MB": lambda: create_import(bytes(25 * BYTES_PER_MEGABYTE + 1)),
    "200,000 characters": lambda: create_import(create_file("," * 2_000_000)),
}


@pytest.mark.parametrize("limit", OVERSIZED_REQUESTS)
def test_oversized_request_is_refused_quickly_and_stores_nothing(account, db, limit):
    request = build_request(account.client, *OVERSIZED_REQUESTS[limit]())
    request.read()
    expected_tables, responses = dump_tables(db), []

    start = time.process_time()
    megabytes = measure_peak_megabytes(lambda: responses.append(account.client.send(request)))

    assert time.process_time() - start < MAX_CPU_SECONDS
    assert megabytes < MAX_REFUSAL_MEGABYTES
    assert responses[0].status_code in {413, 422}
    assert limit in responses[0].text
    assert dump_tables(db) == expected_tables


def test_set_of_invalid_values_is_refused_in_bounded_memory(account):
    request = build_request(
        account.client, "complete_onboarding", Inputs(body={"weekdays": [9] * 100_000})
    )

    assert measure_peak_megabytes(lambda: account.client.send(request)) < MAX_REFUSAL_MEGABYTES


def test_upload_is_not_buffered_in_memory():
    chunk = {"type": "http.request", "body": bytes(100_000), "more_body": True}
    messages = iter([*[chunk] * 250, {"type": "http.request"}])
    scope = {"type": "http", "method": "POST", "path": "/imports", "headers": []}

    async def receive():
        return next(messages)

    async def read_body(_scope, receive, _send):
        while (await receive()).get("more_body"):
            pass

    middleware = BodyLimitMiddleware(read_body)

    assert measure_peak_megabytes(lambda: asyncio.run(middleware(scope, receive, None))) < 3


def test_import_parser_keeps_under_300_bytes_a_row():
    row_count = 3000
    content = create_file(*[create_row(notes="Felt good 💪")] * row_count)
    parse(create_file(create_row()))

    megabytes = measure_peak_megabytes(lambda: parse(content))

    assert megabytes * BYTES_PER_MEGABYTE / row_count < 300


@pytest.mark.parametrize("field", ["date", "workout"])
def test_import_with_too_many_workouts_names_the_limit(account, monkeypatch, field):
    monkeypatch.setattr(parsing, "MAX_WORKOUT_COUNT", 5)
    rows = [create_row(**{field: f"2026-01-{day:02} 18:00"}) for day in range(1, 20)]

    response = account.send(*create_import(create_file(*rows)))

    assert response.json()["message"] == "This file is over the limit of 20,000 workouts."


def test_imports_are_parsed_on_one_thread(account, monkeypatch):
    thread_ids = set()

    def parse_slowly(content, unit, _today):
        thread_ids.add(threading.get_ident())
        time.sleep(0.05)
        return parse(content, unit)

    monkeypatch.setattr(import_service, "parse_file", parse_slowly)
    with ThreadPoolExecutor() as executor:
        list(executor.map(preview_file, [account] * 3, [create_file(create_row())] * 3))

    assert len(thread_ids) == 1


def test_large_photo_is_not_decoded_in_the_server_process(account, monkeypatch):
    monkeypatch.delattr(images, "_decode_image")

    storage_key = upload_photo(account.client, create_image_bytes((2000, 1500), progressive=True))

    assert Image.open(io.BytesIO(download_photo(account.client, storage_key))).size == (1600, 1200)


def test_large_truncated_photo_is_refused(account):
    response = request_upload(account.client, create_image_bytes((2000, 1500))[:-5000])

    assert response.json()["code"] == "damaged_image"
