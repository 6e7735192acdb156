"""The endpoint that receives a phone's outbox."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.sync import service
from loadstar.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
def sync_items(body: SyncRequest, user: CurrentUser, db: DatabaseSession, now: Now) -> SyncResponse:
    """Apply each item at most once. A refused item blocks no other."""
    return SyncResponse(results=service.sync_items(db, user, body.device_id, body.items, now))
