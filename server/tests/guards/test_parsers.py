"""Extreme text through the meal parser, the import parser and the photo decoder."""

import random

import pytest

from dev.samples.registry import SAMPLES
from dev.samples.routes import Inputs
from tests.guards.helpers import check_reads, send_example
from tests.guards.values import DATES, NUMBER_TEXTS, SCALE, SEED, TEXTS, TIMES, mutate_text
from tests.imports.helpers import DATA_DIRECTORY
from tests.media.helpers import create_image_bytes

MEAL_TEXTS = (
    *("2 eggs, toast w butter", "200g chicken 150 g rice", "1 1/2 cups of milk", "3 x 30g almonds"),
    *("a 12 fl oz can of cola", "2-3 slices of pizza", "500 kcal", "2% milk 0.5 l", "banana x2"),
)
CELLS = (*NUMBER_TEXTS, *TEXTS, *DATES, *TIMES, '"', "\r", "x" * 5000, "9" * 5000, "99999999999h")


@pytest.fixture
def rng():
    return random.Random(SEED)


def mutate_file(rng, content):
    lines = content.decode().splitlines()
    delimiter = max(",;", key=lines[0].count)
    index = rng.randrange(1, len(lines))
    cells = lines[index].split(delimiter)
    cell_index = rng.randrange(len(cells))
    if rng.random() < 0.5 and any(map(str.isalnum, cells[cell_index])):
        cells[cell_index] = mutate_text(rng, cells[cell_index])
    else:
        cells[cell_index] = rng.choice(CELLS)
    return "\n".join((lines[0], delimiter.join(cells))).encode(errors="surrogatepass")


def test_parsed_meal_is_saved_or_refused_with_a_limit(account, rng):
    for text in MEAL_TEXTS * 2 * SCALE:
        response = send_example(
            account, "parse_meal", Inputs(body={"text": mutate_text(rng, text)})
        )
        if response.is_success and (items := response.json()["items"]):
            inputs = SAMPLES["sync_items"](account)
            meal = next(item for item in inputs.body["items"] if item["entity"] == "meal")
            meal["data"]["entries"] = [item["entry"] for item in items]
            inputs.body["items"] = [meal]
            [result] = account.call("sync_items", inputs)["results"]
            assert result["status"] == "applied" or "limit" in result["message"], result
    check_reads(account)


def test_extreme_cells_never_get_a_server_error(account, rng):
    contents = [path.read_bytes() for path in sorted(DATA_DIRECTORY.glob("*.csv"))]
    for content in contents * 6 * SCALE:
        inputs = Inputs(body={"unit": "lb"}, file=mutate_file(rng, content))
        if send_example(account, "preview_import", inputs).is_success:
            send_example(account, "create_import", inputs)
    check_reads(account)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_corrupt_photo_never_gets_a_server_error(account, rng, image_format):
    for _ in range(10 * SCALE):
        content = bytearray(create_image_bytes(image_format=image_format))
        for _ in range(3):
            content[rng.randrange(min(len(content), 300))] = rng.randrange(256)
        inputs = SAMPLES["upload_media"](account)
        inputs.file = bytes(content)
        send_example(account, "upload_media", inputs)
