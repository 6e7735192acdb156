"""Adds and deletes progress photos."""

import datetime as dt
import uuid
from pathlib import Path

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date, lock_user
from loadstar.core.errors import ForbiddenError
from loadstar.core.log_dates import correct_log_date
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.media.progress_photos import queries
from loadstar.media.progress_photos.models import ProgressPhoto
from loadstar.media.progress_photos.schemas import (
    CreateProgressPhotoRequest,
    PhotoCheck,
    ProgressPhotoResponse,
)
from loadstar.media.service import delete_file, get_own_file, get_photo_path
from loadstar.phases.rules.body_fat import estimate_photo_band
from loadstar.profiles.body import Body
from loadstar.profiles.service import build_body, require_profile
from loadstar.vision.body_photos import POSE_ADVICE, BodyAssessment


def list_photos(db: Session, user_id: uuid.UUID, now: dt.datetime) -> list[ProgressPhotoResponse]:
    body = _load_body(db, user_id, now)
    return [_build_response(photo, body) for photo in queries.list_photos(db, user_id)]


def validate_new_photo(
    db: Session,
    media_directory: Path,
    user_id: uuid.UUID,
    request: CreateProgressPhotoRequest,
    now: dt.datetime,
) -> Path:
    """Return the path of the file to assess."""
    if not _load_body(db, user_id, now).is_adult:
        raise ForbiddenError("Progress photos are for ages 18 and over.", code="under_18")
    _resolve_date(db, user_id, request, now)
    return get_photo_path(db, media_directory, user_id, request.storage_key)


def create_photo(
    db: Session,
    user_id: uuid.UUID,
    request: CreateProgressPhotoRequest,
    assessment: BodyAssessment | None,
    now: dt.datetime,
) -> ProgressPhotoResponse:
    """A repeat with the same storage key returns the first photo."""
    lock_user(db, user_id)
    media_file = get_own_file(db, user_id, request.storage_key)
    photo = db.get(ProgressPhoto, media_file.id)
    if photo is None:
        date = _resolve_date(db, user_id, request, now)
        photo = ProgressPhoto(id=media_file.id, user_id=user_id, date=date, created_at=now)
        if assessment:
            photo.pose_problem = assessment.problem
            photo.waist_to_height_ratio = assessment.waist_to_height_ratio
            photo.is_sample = assessment.is_sample
        db.add(photo)
        publish_event(db, user_id, EventTopic.PHOTOS)
    return _build_response(photo, _load_body(db, user_id, now))


def delete_photo(
    db: Session, media_directory: Path, user_id: uuid.UUID, photo_id: uuid.UUID
) -> None:
    """Does nothing if the user has no such photo, so that a retry succeeds."""
    lock_user(db, user_id)
    photo = db.get(ProgressPhoto, photo_id)
    if photo and photo.user_id == user_id:
        # The photo's row cascades.
        delete_file(db, media_directory, get_own_file(db, user_id, photo.id))
        publish_event(db, user_id, EventTopic.PHOTOS)


def _resolve_date(
    db: Session, user_id: uuid.UUID, request: CreateProgressPhotoRequest, now: dt.datetime
) -> dt.date:
    """Raises InvalidInputError for a date that is out of range although the clock was right."""
    today = get_local_date(db.get_one(User, user_id), now)
    return correct_log_date(request.date, request.taken_at or now, today, now)


def _load_body(db: Session, user_id: uuid.UUID, now: dt.datetime) -> Body:
    today = get_local_date(db.get_one(User, user_id), now)
    return build_body(require_profile(db, user_id), today)


def _build_response(photo: ProgressPhoto, body: Body) -> ProgressPhotoResponse:
    check = None
    if photo.pose_problem:
        advice = POSE_ADVICE[photo.pose_problem]
        check = PhotoCheck(advice=advice, body_fat_band=None, is_sample=photo.is_sample)
    elif photo.waist_to_height_ratio:
        band = estimate_photo_band(body, photo.waist_to_height_ratio)
        check = PhotoCheck(advice=None, body_fat_band=band, is_sample=photo.is_sample)
    return ProgressPhotoResponse(id=photo.id, date=photo.date, check=check)
