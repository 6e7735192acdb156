"""Endpoints for imports. The server keeps no file, so the preview and the import each upload it."""

import asyncio
import uuid
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated, TypeVar

from fastapi import APIRouter, File, status
from sqlalchemy.orm import Session

from loadstar.accounts.dependencies import CurrentUser, CurrentUserId
from loadstar.accounts.models import User
from loadstar.accounts.tombstones import AccountDeletedError
from loadstar.core.clock import Now
from loadstar.core.database import AppDatabase, Database, DatabaseSession
from loadstar.imports import service
from loadstar.imports.schemas import (
    CreateImportRequest,
    ImportPreviewResponse,
    ImportResponse,
    ImportResultResponse,
    PreviewImportRequest,
)

router = APIRouter(tags=["imports"])

ResultT = TypeVar("ResultT")

# One thread, so that a process holds one parsed file at a time.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="importer")


async def _run_import(
    database: Database, user_id: uuid.UUID, task: Callable[[Session, User], ResultT]
) -> ResultT:
    """A request that waits for the thread holds no database connection."""

    def run_in_transaction() -> ResultT:
        with database.session_factory.begin() as db:
            user = db.get(User, user_id)
            if user is None:
                raise AccountDeletedError
            return task(db, user)

    return await asyncio.wrap_future(_executor.submit(run_in_transaction))


@router.post("/imports/preview")
async def preview_import(
    body: Annotated[PreviewImportRequest, File()],
    user_id: CurrentUserId,
    database: AppDatabase,
    now: Now,
) -> ImportPreviewResponse:
    """Describe what an import would add. Stores nothing. A wrong file gets `unreadable_file`."""
    return await _run_import(
        database,
        user_id,
        lambda db, user: service.preview_import(db, user, body.file.file.read(), body.unit, now),
    )


@router.post("/imports", status_code=status.HTTP_201_CREATED)
async def create_import(
    body: Annotated[CreateImportRequest, File()],
    user_id: CurrentUserId,
    database: AppDatabase,
    now: Now,
) -> ImportResultResponse:
    """Store the file's new sets, all or none. A file with none gets 409 `no_new_sets`."""
    return await _run_import(
        database,
        user_id,
        lambda db, user: service.create_import(
            db,
            user,
            body.file.file.read(),
            body.unit,
            now,
            file_name=body.file.filename or "",
            choices=body.parse_choices(),
            dumbbell_weight=body.dumbbell_weight,
        ),
    )


@router.get("/imports")
def list_imports(user: CurrentUser, db: DatabaseSession) -> list[ImportResponse]:
    """Return the user's imports, newest first."""
    return [ImportResponse.model_validate(item) for item in service.list_imports(db, user.id)]


@router.delete("/imports/{import_id}", status_code=status.HTTP_204_NO_CONTENT)
def undo_import(import_id: uuid.UUID, user: CurrentUser, db: DatabaseSession, now: Now) -> None:
    """Remove the import's workouts and recompute the targets. Matches stay remembered."""
    service.undo_import(db, user, import_id, now)
