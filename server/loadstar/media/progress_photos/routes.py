"""Endpoints for progress photos."""

import uuid

from fastapi import APIRouter, status
from fastapi.concurrency import run_in_threadpool

from loadstar.accounts.dependencies import CurrentUser, CurrentUserId
from loadstar.core.clock import Now
from loadstar.core.database import AppDatabase, DatabaseSession
from loadstar.core.settings import AppSettings
from loadstar.media.progress_photos import service
from loadstar.media.progress_photos.schemas import CreateProgressPhotoRequest, ProgressPhotoResponse
from loadstar.vision.body_photos import assess_body_photo
from loadstar.vision.estimator import AppPhotoEstimator

router = APIRouter(tags=["progress photos"])


@router.get("/progress-photos")
def list_progress_photos(
    user: CurrentUser, db: DatabaseSession, now: Now
) -> list[ProgressPhotoResponse]:
    """Return the user's photos, newest first."""
    return service.list_photos(db, user.id, now)


@router.post("/progress-photos", status_code=status.HTTP_201_CREATED)
async def create_progress_photo(
    body: CreateProgressPhotoRequest,
    user_id: CurrentUserId,
    database: AppDatabase,
    settings: AppSettings,
    estimator: AppPhotoEstimator,
    now: Now,
) -> ProgressPhotoResponse:
    """Add an upload as a progress photo and check its pose. A user under 18 gets 403."""
    async with database.open_transaction() as db:
        path = await run_in_threadpool(
            service.validate_new_photo, db, settings.media_directory, user_id, body, now
        )
    assessment = await assess_body_photo(estimator, path) if estimator else None
    async with database.open_transaction() as db:
        return await run_in_threadpool(service.create_photo, db, user_id, body, assessment, now)


@router.delete("/progress-photos/{photo_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_progress_photo(
    photo_id: uuid.UUID, user: CurrentUser, db: DatabaseSession, settings: AppSettings
) -> None:
    """Delete the photo and its file."""
    service.delete_photo(db, settings.media_directory, user.id, photo_id)
