"""Endpoints for imports. The server keeps no file, so the preview and the import each upload it."""

import uuid
from typing import Annotated

from fastapi import APIRouter, File, status

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.imports import service
from loadstar.imports.schemas import (
    CreateImportRequest,
    ImportPreviewResponse,
    ImportResponse,
    ImportResultResponse,
    PreviewImportRequest,
)

router = APIRouter(tags=["imports"])


@router.post("/imports/preview")
def preview_import(
    body: Annotated[PreviewImportRequest, File()], user: CurrentUser, db: DatabaseSession, now: Now
) -> ImportPreviewResponse:
    """Describe what an import would add. Stores nothing. A wrong file gets `unreadable_file`."""
    return service.preview_import(db, user, body.file.file.read(), body.unit, now)


@router.post("/imports", status_code=status.HTTP_201_CREATED)
def create_import(
    body: Annotated[CreateImportRequest, File()], user: CurrentUser, db: DatabaseSession, now: Now
) -> ImportResultResponse:
    """Store the file's new sets, all or none. A file with none gets 409 `no_new_sets`."""
    return service.create_import(
        db,
        user,
        body.file.file.read(),
        body.unit,
        now,
        file_name=body.file.filename or "",
        choices=body.parse_choices(),
    )


@router.get("/imports")
def list_imports(user: CurrentUser, db: DatabaseSession) -> list[ImportResponse]:
    """Return the user's imports, newest first."""
    return [ImportResponse.model_validate(item) for item in service.list_imports(db, user.id)]


@router.delete("/imports/{import_id}", status_code=status.HTTP_204_NO_CONTENT)
def undo_import(import_id: uuid.UUID, user: CurrentUser, db: DatabaseSession, now: Now) -> None:
    """Remove the import's workouts and recompute the targets. Matches stay remembered."""
    service.undo_import(db, user, import_id, now)
