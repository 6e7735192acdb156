"""Deletes the photos that nothing refers to. Any number of processes can sweep at once."""

import uuid
from contextlib import suppress
from pathlib import Path

from sqlalchemy import exists, select
from sqlalchemy.orm import Session, sessionmaker

from loadstar.accounts.models import User
from loadstar.accounts.service import lock_user
from loadstar.accounts.tombstones import AccountDeletedError
from loadstar.core.clock import Clock
from loadstar.media.files import list_user_files
from loadstar.media.models import MediaFile
from loadstar.media.progress_photos.models import ProgressPhoto
from loadstar.media.service import delete_file
from loadstar.nutrition.meals.models import Meal


def sweep_unused_files(
    session_factory: sessionmaker[Session], media_directory: Path, clock: Clock
) -> None:
    """Check each file whose `sweep_at` has passed."""
    is_due = MediaFile.sweep_at <= clock.now()
    with session_factory() as db:
        user_ids = db.scalars(select(MediaFile.user_id).where(is_due).distinct()).all()
    for user_id in user_ids:
        with suppress(AccountDeletedError), session_factory.begin() as db:
            lock_user(db, user_id)
            due_files = db.scalars(select(MediaFile).filter_by(user_id=user_id).where(is_due))
            for media_file in due_files.all():
                if _is_referenced(db, media_file):
                    media_file.sweep_at = None
                else:
                    delete_file(db, media_directory, media_file)


def sweep_untracked_files(session_factory: sessionmaker[Session], media_directory: Path) -> None:
    """Delete the files that have no row, which an upload leaves if its commit fails.

    It visits only the directories of known users, so a wrong DATABASE_URL deletes nothing.
    """
    with session_factory() as db:
        user_ids = db.scalars(select(User.id)).all()
    for user_id in user_ids:
        if paths := list_user_files(media_directory, user_id):
            with suppress(AccountDeletedError), session_factory.begin() as db:
                _delete_untracked_files(db, user_id, paths)


def _is_referenced(db: Session, media_file: MediaFile) -> bool:
    has_meal = exists().where(
        Meal.user_id == media_file.user_id, Meal.photo_storage_key == str(media_file.id)
    )
    has_progress_photo = exists().where(ProgressPhoto.id == media_file.id)
    return bool(db.scalar(select(has_meal | has_progress_photo)))


def _delete_untracked_files(db: Session, user_id: uuid.UUID, paths: list[Path]) -> None:
    # An upload holds this lock from writing its file until it commits the row.
    lock_user(db, user_id)
    keys = {str(key) for key in db.scalars(select(MediaFile.id).filter_by(user_id=user_id))}
    for path in paths:
        if path.stem not in keys:
            path.unlink(missing_ok=True)
