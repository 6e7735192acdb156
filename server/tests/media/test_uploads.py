import io
import struct
import zlib

import pytest
from PIL import ExifTags, Image

from loadstar.media.files import delete_user_files
from tests.media.helpers import (
    create_image_bytes,
    download_photo,
    encode_image,
    request_upload,
    upload_photo,
)

ROTATE_CLOCKWISE = 6


def store_and_open(phone, content):
    return Image.open(io.BytesIO(download_photo(phone.client, upload_photo(phone.client, content))))


def create_png_claiming(width, height):
    """A small PNG whose header states another size."""
    png = create_image_bytes(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def test_rotated_photo_is_stored_upright(new_phone):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE

    image = store_and_open(new_phone, create_image_bytes((60, 80), exif=exif)).convert("L")

    assert image.size == (80, 60)
    assert image.getpixel((0, 30)) > image.getpixel((79, 30))


def test_rotated_photo_with_a_mistyped_tag_is_stored(new_phone):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.Base.Make] = "text"
    # Renumbering the tag makes the text the value of XResolution, which must be a number.
    make_entry, resolution_entry = b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02"
    content = create_image_bytes((60, 80), exif=exif).replace(make_entry, resolution_entry)

    assert store_and_open(new_phone, content).size == (80, 60)


def test_metadata_is_stripped(new_phone):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"private"
    metadata = {"exif": exif, "comment": b"private", "xmp": b"private", "icc_profile": b"private"}
    content = create_image_bytes(**metadata) + b"private"

    stored = download_photo(new_phone.client, upload_photo(new_phone.client, content))

    assert content.count(b"private") == 5
    assert b"private" not in stored


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_at_the_pixel_limit_is_downsized(new_phone, image_format):
    image = store_and_open(new_phone, encode_image(Image.new("L", (8000, 5000)), image_format))

    assert (image.format, image.size) == ("JPEG", (1600, 1000))


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGBA", "PNG"), ("P", "PNG"), ("1", "PNG"), ("CMYK", "JPEG")]
)
def test_other_color_modes_become_rgb(new_phone, mode, image_format):
    image = store_and_open(new_phone, encode_image(Image.new(mode, (8, 8)), image_format))

    assert image.mode == "RGB"


@pytest.mark.parametrize(
    ("content", "status_code", "expected_text"),
    [
        pytest.param(b"", 422, "JPEG or PNG", id="empty"),
        pytest.param(b"Date,Weight", 422, "JPEG or PNG", id="text"),
        pytest.param(create_image_bytes(image_format="GIF"), 422, "JPEG or PNG", id="GIF"),
        pytest.param(create_image_bytes()[:-100], 422, "incomplete", id="truncated JPEG"),
        pytest.param(
            create_image_bytes(image_format="PNG")[:-100], 422, "incomplete", id="truncated PNG"
        ),
        pytest.param(create_png_claiming(8000, 5001), 413, "40 megapixel", id="40.008 megapixels"),
        pytest.param(create_png_claiming(50_000, 50_000), 413, "40 megapixel", id="2.5 gigapixels"),
        pytest.param(create_png_claiming(1, 1_000_000), 413, "pixels a side", id="one column"),
        pytest.param(bytes(10 * 1024 * 1024 + 1), 413, "10 MB", id="over 10 MB"),
    ],
)
def test_invalid_upload_is_refused_and_not_stored(
    new_phone, list_stored_keys, content, status_code, expected_text
):
    response = request_upload(new_phone.client, content)

    assert response.status_code == status_code
    assert expected_text in response.json()["message"]
    assert list_stored_keys() == []


def test_repeated_id_keeps_the_first_photo(new_phone, list_stored_keys):
    storage_key = upload_photo(new_phone.client)
    first_content = download_photo(new_phone.client, storage_key)

    upload_photo(new_phone.client, create_image_bytes((10, 10)), storage_key)

    assert list_stored_keys() == [storage_key]
    assert download_photo(new_phone.client, storage_key) == first_content


def test_id_of_another_account_is_refused(new_phone, create_phone):
    storage_key = upload_photo(new_phone.client)

    assert request_upload(create_phone().client, storage_key=storage_key).status_code == 404


def test_upload_needs_a_token(client):
    assert request_upload(client).status_code == 401


def test_delete_user_files_leaves_other_users_files(
    new_phone, create_phone, list_stored_keys, settings, user
):
    other_client = create_phone().client
    other_key = upload_photo(other_client)
    upload_photo(new_phone.client)

    delete_user_files(settings.media_directory, user.id)

    assert list_stored_keys() == []
    assert download_photo(other_client, other_key)


@pytest.mark.parametrize("size", [(5000, 1), (1, 5000)])
def test_image_too_narrow_to_scale_is_refused(user_client, size):
    response = request_upload(user_client, create_image_bytes(size))

    assert (response.status_code, response.json()["code"]) == (422, "narrow_image")
