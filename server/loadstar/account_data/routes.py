"""Endpoints that export and delete the current user's account."""

import os
import tempfile
import uuid
from collections.abc import Iterator
from functools import partial
from typing import IO, Annotated

from fastapi import APIRouter, Depends, status
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from loadstar.account_data import deletion, export
from loadstar.account_data.schemas import DeletionStatusResponse
from loadstar.accounts.dependencies import BearerToken, CurrentUser
from loadstar.accounts.rate_limits import count_export_request
from loadstar.accounts.tokens import authenticate_token
from loadstar.accounts.tombstones import is_account_deleted
from loadstar.core.clock import Now
from loadstar.core.database import AppDatabase, DatabaseSession
from loadstar.core.settings import AppSettings

CHUNK_SIZE_BYTES = 256 * 1024
ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["accounts"])


def open_temporary_file() -> Iterator[IO[bytes]]:
    """FastAPI closes the file, which deletes it, after the response ends."""
    with tempfile.TemporaryFile() as file:
        yield file


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={status.HTTP_200_OK: {"content": {ZIP_MEDIA_TYPE: {}}}},
)
async def export_account(
    token: BearerToken,
    file: Annotated[IO[bytes], Depends(open_temporary_file)],
    database: AppDatabase,
    settings: AppSettings,
    now: Now,
) -> StreamingResponse:
    """Return everything that the user has stored, as a ZIP archive."""
    # The transaction ends first, so neither the photos nor a slow download hold a connection.
    async with database.open_transaction() as db:
        user = await run_in_threadpool(authenticate_token, db, settings, token, now)
        await run_in_threadpool(count_export_request, db, user, now)
        await run_in_threadpool(export.write_records, db, user, file)
    await run_in_threadpool(export.append_photos, settings.media_directory, user.id, file)

    size_bytes = file.seek(0, os.SEEK_END)
    file.seek(0)
    return StreamingResponse(
        iter(partial(file.read, CHUNK_SIZE_BYTES), b""),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Length": str(size_bytes), "Cache-Control": "no-store"},
    )


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(user: CurrentUser, db: DatabaseSession, settings: AppSettings) -> None:
    """Delete every row and photo of the user. Their tokens then get 401 `account_deleted`."""
    deletion.delete_account(db, settings.media_directory, user)


@router.get("/accounts/{user_id}/deletion")
def get_deletion_status(user_id: uuid.UUID, db: DatabaseSession) -> DeletionStatusResponse:
    """For a signed-out phone, so it needs no token. An existing and an unknown id answer alike."""
    return DeletionStatusResponse(is_deleted=is_account_deleted(db, user_id))
