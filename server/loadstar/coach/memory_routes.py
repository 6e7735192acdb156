"""Endpoints for what the coach remembers."""

import datetime as dt
import uuid

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy.orm import Session

from loadstar.accounts.dependencies import CurrentUser
from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.coach import memory_flows
from loadstar.coach.memory_flows import MemoryChange
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.core.schemas import ResponseSchema
from loadstar.memory.models import MemoryItem, MemoryStatus
from loadstar.memory.schemas import (
    InjuryCheckRequest,
    InjuryRequest,
    MemoryItemResponse,
    MemoryResponse,
)
from loadstar.memory.service import get_status, list_items
from loadstar.training.proposals.schemas import ProposalResponse

router = APIRouter(prefix="/memory", tags=["memory"])


class MemoryChangeResponse(ResponseSchema):
    item: MemoryItemResponse | None = Field(description="Null once the item is removed.")
    paused_exercise_ids: list[str] = Field(description="The planned lifts that the injury pauses.")
    proposal: ProposalResponse | None


@router.get("")
def list_memory(user: CurrentUser, db: DatabaseSession, now: Now) -> MemoryResponse:
    """Return everything that the coach remembers."""
    today = get_local_date(user, now)
    return MemoryResponse(items=[_build_item(item, today) for item in list_items(db, user.id)])


@router.post("/injuries")
def report_injury(
    body: InjuryRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> MemoryChangeResponse:
    """Store or renew an injury, pause the lifts that load it and propose replacements."""
    change = memory_flows.report_injury(db, user, body.body_region, now)
    return _finish_change(db, user, change, now)


@router.post("/{item_id}/check")
def check_injury(
    item_id: uuid.UUID, body: InjuryCheckRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> MemoryChangeResponse:
    """Answer "Still hurt?". Yes renews the injury for 14 days, and no removes it."""
    change = memory_flows.check_injury(db, user, item_id, body.is_still_hurting, now)
    return _finish_change(db, user, change, now)


@router.delete("/{item_id}")
def delete_memory_item(
    item_id: uuid.UUID, user: CurrentUser, db: DatabaseSession, now: Now
) -> MemoryChangeResponse:
    """Erase the item. Deleting it again also succeeds."""
    return _finish_change(db, user, memory_flows.remove_memory_item(db, user, item_id, now), now)


def _finish_change(
    db: Session, user: User, change: MemoryChange, now: dt.datetime
) -> MemoryChangeResponse:
    memory_flows.update_thread(db, user, change, now)
    is_removed = change.item.status == MemoryStatus.REMOVED
    return MemoryChangeResponse(
        item=None if is_removed else _build_item(change.item, get_local_date(user, now)),
        paused_exercise_ids=list(change.paused_exercise_ids),
        proposal=change.proposal and ProposalResponse.model_validate(change.proposal),
    )


def _build_item(item: MemoryItem, today: dt.date) -> MemoryItemResponse:
    response = MemoryItemResponse.model_validate(item)
    return response.model_copy(update={"status": get_status(item, today)})
