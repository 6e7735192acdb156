"""Endpoints for training history. Writes go through `POST /sync`."""

import uuid

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.database import DatabaseSession
from loadstar.training.logs.queries import get_history_page
from loadstar.training.logs.schemas import HistoryPageResponse

router = APIRouter(tags=["training"])


@router.get("/history")
def list_history(
    user: CurrentUser, db: DatabaseSession, cursor: uuid.UUID | None = None
) -> HistoryPageResponse:
    """Return a page of finished sessions with their sets, newest first."""
    return get_history_page(db, user.id, cursor)
