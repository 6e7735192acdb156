"""Sends prompts and applies their daily limit."""

import datetime as dt
import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from loadstar.coach.context import CoachContext
from loadstar.coach.models import CoachMessage, MessageKind
from loadstar.coach.proactive.models import PromptKind, SentPrompt
from loadstar.coach.replies import Reply
from loadstar.coach.service import post_coach_message

DAILY_LIMIT = 2
RESERVED_RECORD_COUNT = 1


def can_send_prompt(db: Session, user_id: uuid.UUID, kind: PromptKind, today: dt.date) -> bool:
    sent_kinds = db.scalars(select(SentPrompt.kind).filter_by(user_id=user_id, date=today)).all()
    if len(sent_kinds) >= DAILY_LIMIT:
        return False
    other_count = sum(sent_kind != PromptKind.RECORD for sent_kind in sent_kinds)
    return kind == PromptKind.RECORD or other_count < DAILY_LIMIT - RESERVED_RECORD_COUNT


def get_last_prompt_date(
    db: Session, user_id: uuid.UUID, kind: PromptKind, subject: str
) -> dt.date | None:
    return db.scalar(
        select(func.max(SentPrompt.date)).filter_by(user_id=user_id, kind=kind, subject=subject)
    )


def list_prompted_subjects(
    db: Session, user_id: uuid.UUID, kind: PromptKind, start_date: dt.date
) -> set[str]:
    query = select(SentPrompt.subject).filter_by(user_id=user_id, kind=kind)
    return set(db.scalars(query.where(SentPrompt.date >= start_date)))


def send_prompt(
    context: CoachContext, kind: PromptKind, subject: str, reply: Reply
) -> CoachMessage:
    """The caller checks `can_send_prompt` first, before it builds a proposal for `reply`."""
    context.db.add(
        SentPrompt(user_id=context.user.id, kind=kind, subject=subject, date=context.today)
    )
    return post_coach_message(context, reply, MessageKind.PROACTIVE)
