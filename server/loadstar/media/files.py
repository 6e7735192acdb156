"""Stores each photo as MEDIA_DIRECTORY/<user id>/<storage key>.jpg."""

import os
import shutil
import uuid
from contextlib import suppress
from pathlib import Path

OWNER_ONLY_MODE = 0o700


def get_file_path(media_directory: Path, user_id: uuid.UUID, storage_key: uuid.UUID) -> Path:
    return media_directory / str(user_id) / f"{storage_key}.jpg"


def write_file(path: Path, content: bytes) -> None:
    """Returns once `content` is on disk, because the phone then deletes its copy."""
    path.parent.mkdir(mode=OWNER_ONLY_MODE, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def list_user_files(media_directory: Path, user_id: uuid.UUID) -> list[Path]:
    return sorted((media_directory / str(user_id)).glob("*.jpg"))


def delete_user_files(media_directory: Path, user_id: uuid.UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(media_directory / str(user_id))
