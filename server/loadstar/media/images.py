"""Turns an upload into an upright JPEG with no metadata, in bounded memory."""

import asyncio
import io
import subprocess
import sys
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from loadstar.core.errors import InvalidInputError, PayloadTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_MEGAPIXELS = 40
# Pillow allocates per row, so a very narrow image takes more memory than its pixels do.
MAX_UPLOAD_SIDE_PIXELS = 65_535
MAX_STORED_SIDE_PIXELS = 1600
# Scaling a much narrower image would round its shorter side to 0 pixels.
MAX_ASPECT_RATIO = 500
JPEG_QUALITY = 85
# Decoding takes up to 8 bytes a pixel, so a larger image is decoded in a child process.
MAX_IN_PROCESS_PIXELS = MAX_STORED_SIDE_PIXELS**2
SERVER_DIRECTORY = Path(__file__).parents[2]
CHILD_TIMEOUT_SECONDS = 60
DAMAGED_IMAGE_EXIT_CODE = 3

TOO_MANY_PIXELS_MESSAGE = f"That photo is over the {MAX_MEGAPIXELS} megapixel limit."

# One thread, so that a process holds one decoded upload at a time.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-decoder")


class DamagedImageError(InvalidInputError):
    code = "damaged_image"

    def __init__(self) -> None:
        super().__init__("That photo is damaged or incomplete. Choose another.")


async def convert_upload(file: BinaryIO) -> bytes:
    return await asyncio.wrap_future(_executor.submit(_convert_to_jpeg, file))


def load_image(file: BinaryIO) -> Image.Image:
    """Return an upright RGB image that fits MAX_STORED_SIDE_PIXELS, or raise a DomainError."""
    with _open_image(file) as source:
        return _decode_image(source)


@contextmanager
def _open_image(file: BinaryIO) -> Iterator[Image.Image]:
    """Read and validate the header. Pillow's errors, also from the block, become DomainErrors."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            _validate_size(source)
            yield source
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(TOO_MANY_PIXELS_MESSAGE) from error
    except UnidentifiedImageError as error:
        message = "That file isn’t a JPEG or PNG photo. Choose another."
        raise InvalidInputError(message, code="not_an_image") from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise DamagedImageError from error


def _convert_to_jpeg(file: BinaryIO) -> bytes:
    with _open_image(file) as source:
        if source.width * source.height <= MAX_IN_PROCESS_PIXELS:
            return _encode_jpeg(_decode_image(source))
    file.seek(0)
    return _convert_in_child_process(file.read())


def _convert_in_child_process(content: bytes) -> bytes:
    process = subprocess.run(  # noqa: S603 (the arguments are this module's own)
        [sys.executable, "-m", __name__],
        input=content,
        stdout=subprocess.PIPE,
        cwd=SERVER_DIRECTORY,
        timeout=CHILD_TIMEOUT_SECONDS,
        check=False,
    )
    if process.returncode == DAMAGED_IMAGE_EXIT_CODE:
        raise DamagedImageError
    process.check_returncode()
    return process.stdout


def _convert_standard_input() -> None:
    """The child process. Its parent has validated the header."""
    try:
        image = load_image(io.BytesIO(sys.stdin.buffer.read()))
    except DamagedImageError:
        sys.exit(DAMAGED_IMAGE_EXIT_CODE)
    sys.stdout.buffer.write(_encode_jpeg(image))


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _validate_size(source: Image.Image) -> None:
    if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
        raise PayloadTooLargeError(TOO_MANY_PIXELS_MESSAGE)
    if max(source.size) > MAX_UPLOAD_SIDE_PIXELS:
        message = f"That photo is over the limit of {MAX_UPLOAD_SIDE_PIXELS:,} pixels a side."
        raise PayloadTooLargeError(message)
    if max(source.size) > MAX_ASPECT_RATIO * min(source.size):
        raise InvalidInputError("That photo is too narrow. Choose another.", code="narrow_image")


def _decode_image(source: Image.Image) -> Image.Image:
    side = MAX_STORED_SIDE_PIXELS
    # A JPEG is decoded at a reduced scale. NEAREST reduces a PNG without a full-size copy.
    source.draft("RGB", (side, side))
    source.thumbnail((2 * side, 2 * side), Image.Resampling.NEAREST, reducing_gap=None)
    image = source.convert("RGB")
    image.thumbnail((side, side), Image.Resampling.LANCZOS)
    # The metadata goes first, because `exif_transpose` fails to rewrite a malformed tag.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation)
    ImageOps.exif_transpose(image, in_place=True)
    return image


if __name__ == "__main__":
    _convert_standard_input()
