"""Endpoints that upload a photo and read it back."""

import uuid
from typing import Annotated

from fastapi import APIRouter, File, Query, status
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from loadstar.accounts.dependencies import CurrentUser, CurrentUserId
from loadstar.core.clock import Now
from loadstar.core.database import AppDatabase, DatabaseSession
from loadstar.core.settings import AppSettings
from loadstar.media import service, signing
from loadstar.media.images import convert_upload
from loadstar.media.schemas import MediaResponse, MediaUrlResponse, UploadMediaRequest

router = APIRouter(tags=["media"])


@router.post("/media", status_code=status.HTTP_201_CREATED)
async def upload_media(
    body: Annotated[UploadMediaRequest, File()],
    user_id: CurrentUserId,
    database: AppDatabase,
    settings: AppSettings,
    now: Now,
) -> MediaResponse:
    """Store the photo upright and with no metadata. A repeated `id` keeps the first photo."""
    jpeg = await convert_upload(body.file.file)
    async with database.open_transaction() as db:
        await run_in_threadpool(
            service.store_photo, db, settings.media_directory, user_id, body.id, jpeg, now
        )
    return MediaResponse(storage_key=body.id)


@router.get("/media/{storage_key}/url")
def get_media_url(
    storage_key: uuid.UUID, user: CurrentUser, db: DatabaseSession, settings: AppSettings, now: Now
) -> MediaUrlResponse:
    """Sign a URL for one of the user's own photos."""
    service.get_own_file(db, user.id, storage_key)
    return MediaUrlResponse(path=signing.create_signed_path(settings, storage_key, now))


# Image loaders request this with the signed URL, so the API client has no function for it.
@router.get("/media/{storage_key}", include_in_schema=False)
def read_media(
    storage_key: uuid.UUID,
    expires: int,
    signature: Annotated[str, Query(max_length=100)],
    db: DatabaseSession,
    settings: AppSettings,
    now: Now,
) -> FileResponse:
    signing.verify_signature(settings, storage_key, expires, signature, now)
    path = service.get_signed_photo_path(db, settings.media_directory, storage_key)
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": "private"})
