from tests.media.helpers import create_image_bytes, get_signed_path, upload_photo


def test_large_response_is_compressed(phone):
    assert phone.client.get("/plan").headers["Content-Encoding"] == "gzip"


def test_photo_is_not_compressed(new_phone):
    storage_key = upload_photo(new_phone.client, create_image_bytes((600, 800)))

    response = new_phone.client.get(get_signed_path(new_phone.client, storage_key))

    assert "Content-Encoding" not in response.headers


def test_export_keeps_its_content_length(phone):
    response = phone.client.get("/me/export")

    assert int(response.headers["Content-Length"]) == len(response.content)
