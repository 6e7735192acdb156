"""Endpoints for the conversation with the coach."""

import uuid

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.coach import conversation, queries, service
from loadstar.coach.schemas import (
    ExchangeResponse,
    MarkReadRequest,
    MessagePageResponse,
    SendMessageRequest,
    UnreadCountResponse,
)
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession

router = APIRouter(prefix="/coach", tags=["coach"])


@router.get("/messages")
def list_coach_messages(
    user: CurrentUser, db: DatabaseSession, now: Now, cursor: uuid.UUID | None = None
) -> MessagePageResponse:
    """Return a page of the thread, newest first."""
    return queries.get_message_page(db, user, cursor, now)


@router.post("/messages")
def send_coach_message(
    body: SendMessageRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> ExchangeResponse:
    """Store a message and answer it, once per id. No message changes a planned set."""
    return conversation.answer_message(db, user, body, now)


@router.post("/read")
def mark_coach_messages_read(
    body: MarkReadRequest, user: CurrentUser, db: DatabaseSession
) -> UnreadCountResponse:
    """Mark the message and every earlier one as read."""
    service.mark_read(db, user, body.message_id)
    return UnreadCountResponse(unread_count=queries.count_unread_messages(db, user.id))
