"""Writes the coach's messages and the state of a user's thread."""

import datetime as dt
import uuid

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import lock_user
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.state import DialogueState
from loadstar.coach.models import CoachMessage, CoachThread, MessageKind, MessageRole
from loadstar.coach.queries import require_message
from loadstar.coach.replies import Reply
from loadstar.coach.wording.shaming import remove_shaming
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.profiles.service import require_profile


def create_context(db: Session, user: User, now: dt.datetime) -> CoachContext:
    """Lock `user` and return what a handler or a job needs to write a reply."""
    lock_user(db, user.id)
    profile = require_profile(db, user.id)
    return CoachContext(db, user, profile, get_or_create_thread(db, user.id), now)


def get_or_create_thread(db: Session, user_id: uuid.UUID) -> CoachThread:
    """Requires the lock on the user."""
    thread = db.get(CoachThread, user_id)
    if thread is None:
        thread = CoachThread(
            user_id=user_id, last_read_sequence=0, dialogue=DialogueState(), template_use_counts={}
        )
        db.add(thread)
        db.flush()
    return thread


def post_coach_message(
    context: CoachContext,
    reply: Reply,
    kind: MessageKind = MessageKind.CHAT,
    *,
    reply_to_id: uuid.UUID | None = None,
) -> CoachMessage:
    """Add `reply` to the thread and make it the subject of the user's next message."""
    db, user_id = context.db, context.user.id
    message = CoachMessage(
        id=uuid.uuid4(),
        user_id=user_id,
        role=MessageRole.COACH,
        kind=MessageKind.PROPOSAL if reply.proposal and kind == MessageKind.CHAT else kind,
        body=remove_shaming(reply.text),
        created_at=context.now,
        reply_to_id=reply_to_id,
        quick_replies=reply.quick_replies,
        links=reply.links,
        meal_id=reply.meal_draft_id,
        weigh_in_draft=reply.weigh_in_draft,
    )
    db.add(message)
    context.thread.dialogue = DialogueState.from_reply(reply)
    if reply.proposal:
        reply.proposal.message_id = message.id
        db.add(reply.proposal)
    db.flush()
    publish_event(db, user_id, EventTopic.COACH)
    return message


def mark_read(db: Session, user: User, message_id: uuid.UUID) -> None:
    lock_user(db, user.id)
    message = require_message(db, user.id, message_id)
    thread = get_or_create_thread(db, user.id)
    thread.last_read_sequence = max(thread.last_read_sequence, message.sequence)
