"""Stores uploads and controls access to them."""

import datetime as dt
import uuid
from pathlib import Path

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from loadstar.accounts.service import lock_user
from loadstar.core.errors import ConflictError, NotFoundError
from loadstar.core.ownership import find_own_row
from loadstar.media.files import get_file_path, write_file
from loadstar.media.models import MediaFile

# How long an upload waits for the record that refers to it, from a phone that went offline.
UNUSED_UPLOAD_LIFETIME = dt.timedelta(days=7)
# How long a released file stays, so that undoing a meal's deletion restores its photo.
UNDO_PERIOD = dt.timedelta(minutes=1)

# Progress and meal photos together: five a day for more than ten years.
MAX_PHOTO_COUNT = 20_000
NOT_FOUND_MESSAGE = "We couldn’t find that photo."


def store_photo(
    db: Session,
    media_directory: Path,
    user_id: uuid.UUID,
    storage_key: uuid.UUID,
    jpeg: bytes,
    now: dt.datetime,
) -> None:
    """A repeat with the same `storage_key` keeps the first file."""
    lock_user(db, user_id)
    if find_own_row(db, MediaFile, storage_key, user_id):
        return
    _check_quota(db, user_id)
    write_file(get_file_path(media_directory, user_id, storage_key), jpeg)
    db.add(MediaFile(id=storage_key, user_id=user_id, sweep_at=now + UNUSED_UPLOAD_LIFETIME))


def get_own_file(db: Session, user_id: uuid.UUID, storage_key: uuid.UUID) -> MediaFile:
    media_file = db.get(MediaFile, storage_key)
    if not media_file or media_file.user_id != user_id:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return media_file


def get_photo_path(
    db: Session, media_directory: Path, user_id: uuid.UUID, storage_key: uuid.UUID
) -> Path:
    """Raises NotFoundError unless `user_id` uploaded `storage_key`."""
    get_own_file(db, user_id, storage_key)
    return get_signed_photo_path(db, media_directory, storage_key)


def get_signed_photo_path(db: Session, media_directory: Path, storage_key: uuid.UUID) -> Path:
    """Does not check the owner: the caller must have verified a signature for `storage_key`."""
    media_file = db.get(MediaFile, storage_key)
    path = media_file and get_file_path(media_directory, media_file.user_id, storage_key)
    if not path or not path.is_file():
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return path


def validate_storage_key(db: Session, user_id: uuid.UUID, storage_key: uuid.UUID) -> None:
    """Refuses another account's key. An unknown key passes, because its upload may be queued."""
    find_own_row(db, MediaFile, storage_key, user_id)


def release_file(db: Session, user_id: uuid.UUID, storage_key: uuid.UUID, now: dt.datetime) -> None:
    """Have the sweep delete the file after UNDO_PERIOD, unless a record then refers to it."""
    db.execute(
        update(MediaFile)
        .filter_by(id=storage_key, user_id=user_id)
        .values(sweep_at=now + UNDO_PERIOD)
    )


def delete_file(db: Session, media_directory: Path, media_file: MediaFile) -> None:
    """Requires the lock on the file's user."""
    db.delete(media_file)
    db.flush()
    get_file_path(media_directory, media_file.user_id, media_file.id).unlink(missing_ok=True)


def _check_quota(db: Session, user_id: uuid.UUID) -> None:
    photo_count = db.execute(select(func.count()).where(MediaFile.user_id == user_id)).scalar_one()
    if photo_count >= MAX_PHOTO_COUNT:
        raise ConflictError(
            f"You’ve reached the limit of {MAX_PHOTO_COUNT:,} photos. "
            "To add another, delete a progress photo or a meal with a photo.",
            code="photo_quota_reached",
        )
