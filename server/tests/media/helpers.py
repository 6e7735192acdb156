"""Images and requests shared by the tests of photos."""

import io
import uuid

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image_bytes(size=(60, 80), image_format="JPEG", **options):
    """A gradient from black at the top to white at the bottom."""
    image = Image.linear_gradient("L").resize(size).convert("RGB")
    return encode_image(image, image_format, **options)


def request_upload(client, content=None, storage_key=None):
    return client.post(
        "/media",
        data={"id": storage_key or str(uuid.uuid4())},
        files={"file": ("photo.jpg", create_image_bytes() if content is None else content)},
    )


def upload_photo(client, content=None, storage_key=None):
    return request_upload(client, content, storage_key).raise_for_status().json()["storage_key"]


def get_signed_path(client, storage_key):
    return client.get(f"/media/{storage_key}/url").raise_for_status().json()["path"]


def download_photo(client, storage_key):
    return client.get(get_signed_path(client, storage_key)).raise_for_status().content


def request_progress_photo(client, storage_key, date="2027-01-11"):
    return client.post("/progress-photos", json={"storage_key": storage_key, "date": date})


def add_progress_photo(client, content=None, **fields):
    response = request_progress_photo(client, upload_photo(client, content), **fields)
    return response.raise_for_status().json()
