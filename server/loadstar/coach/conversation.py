"""Stores a user's message and the coach's replies to it."""

import datetime as dt
import uuid
from dataclasses import replace

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.state import DialogueState
from loadstar.coach.dialogue.turns import take_turn
from loadstar.coach.models import CoachMessage, MessageKind, MessageRole
from loadstar.coach.queries import (
    build_message_response,
    get_newest_message,
    load_message_responses,
    require_message,
)
from loadstar.coach.replies import QuickReply
from loadstar.coach.schemas import ExchangeResponse, SendMessageRequest
from loadstar.coach.service import create_context, post_coach_message
from loadstar.core.errors import ConflictError
from loadstar.memory.service import list_items


def answer_message(
    db: Session, user: User, body: SendMessageRequest, now: dt.datetime
) -> ExchangeResponse:
    """Answer a new message, or return the stored exchange of an id that was sent before."""
    context = create_context(db, user, now)
    message = _insert_message(context, body)
    if message is None:
        return _load_exchange(context, body.id)

    dialogue = context.thread.dialogue
    if body.quick_reply_message_id:
        quick_replies = _load_quick_replies(context, body.quick_reply_message_id)
        if quick_replies != dialogue.quick_replies:
            # The conversation has moved on since the chip was offered.
            dialogue = DialogueState(quick_replies=quick_replies)
    else:
        dialogue = _drop_deleted_notes(context, dialogue.drop_expired_request(now))
    turn = take_turn(context, dialogue, body.body)

    responses = []
    for reply in turn.replies:
        stored = post_coach_message(context, reply, reply_to_id=message.id)
        is_newest = reply is turn.replies[-1]
        responses.append(build_message_response(db, stored, reply.proposal, is_newest))
    context.thread.dialogue = turn.dialogue
    return ExchangeResponse(
        message=build_message_response(db, message, proposal=None, is_newest=False),
        replies=responses,
    )


def _insert_message(context: CoachContext, body: SendMessageRequest) -> CoachMessage | None:
    """Return None if the id is taken."""
    return context.db.scalar(
        insert(CoachMessage)
        .values(
            id=body.id,
            user_id=context.user.id,
            role=MessageRole.USER,
            kind=MessageKind.CHAT,
            body=body.body,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
        .returning(CoachMessage)
    )


def _load_quick_replies(context: CoachContext, message_id: uuid.UUID) -> tuple[QuickReply, ...]:
    return require_message(context.db, context.user.id, message_id).quick_replies


def _drop_deleted_notes(context: CoachContext, dialogue: DialogueState) -> DialogueState:
    """A chip quotes its memory item, so the coach must not offer it again after the deletion."""
    item_ids = {chip.request.memory_item_id for chip in dialogue.quick_replies if chip.request}
    if item_ids <= {None}:
        return dialogue
    kept_ids = {None, *(item.id for item in list_items(context.db, context.user.id))}
    chips = tuple(
        chip
        for chip in dialogue.quick_replies
        if chip.request is None or chip.request.memory_item_id in kept_ids
    )
    return replace(dialogue, quick_replies=chips)


def _load_exchange(context: CoachContext, message_id: uuid.UUID) -> ExchangeResponse:
    db, user = context.db, context.user
    message = db.scalar(
        select(CoachMessage).filter_by(id=message_id, user_id=user.id, role=MessageRole.USER)
    )
    if message is None:
        raise ConflictError("We couldn’t send that message. Write it again.", code="id_taken")
    replies = db.scalars(
        select(CoachMessage).filter_by(reply_to_id=message_id).order_by(CoachMessage.sequence)
    ).all()
    newest = get_newest_message(db, user.id) or message
    first, *others = load_message_responses(db, user, [message, *replies], newest.id, context.now)
    return ExchangeResponse(message=first, replies=others)
