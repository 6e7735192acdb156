"""Reads a user's thread."""

import datetime as dt
import uuid
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.coach.dialogue.starters import STARTERS
from loadstar.coach.log_cards import load_meal_card, load_weigh_in_card
from loadstar.coach.models import CoachMessage, CoachThread, MessageRole
from loadstar.coach.schemas import LinkResponse, MessagePageResponse, MessageResponse
from loadstar.core.errors import NotFoundError
from loadstar.training.proposals.models import ChangeProposal
from loadstar.training.proposals.schemas import ProposalResponse
from loadstar.training.proposals.service import refresh_proposals

MESSAGE_PAGE_SIZE = 30


def require_message(db: Session, user_id: uuid.UUID, message_id: uuid.UUID) -> CoachMessage:
    message = db.scalar(select(CoachMessage).filter_by(id=message_id, user_id=user_id))
    if message is None:
        raise NotFoundError("We couldn’t find that message.")
    return message


def get_newest_message(db: Session, user_id: uuid.UUID) -> CoachMessage | None:
    return db.scalar(
        select(CoachMessage)
        .filter_by(user_id=user_id)
        .order_by(CoachMessage.sequence.desc())
        .limit(1)
    )


def get_message_page(
    db: Session, user: User, cursor: uuid.UUID | None, now: dt.datetime
) -> MessagePageResponse:
    """Newest first. `cursor` is the last message of the previous page."""
    query = (
        select(CoachMessage)
        .filter_by(user_id=user.id)
        .order_by(CoachMessage.sequence.desc())
        .limit(MESSAGE_PAGE_SIZE + 1)
    )
    if cursor:
        query = query.where(CoachMessage.sequence < require_message(db, user.id, cursor).sequence)

    rows = db.scalars(query).all()
    page = rows[:MESSAGE_PAGE_SIZE]
    newest_id = page[0].id if page and not cursor else None
    return MessagePageResponse(
        messages=load_message_responses(db, user, page, newest_id, now),
        next_cursor=page[-1].id if len(rows) > len(page) else None,
        unread_count=count_unread_messages(db, user.id),
        starters=[starter.label for starter in STARTERS],
    )


def count_unread_messages(db: Session, user_id: uuid.UUID) -> int:
    last_read_sequence = (
        select(CoachThread.last_read_sequence).filter_by(user_id=user_id).scalar_subquery()
    )
    return db.execute(
        select(func.count())
        .select_from(CoachMessage)
        .filter_by(user_id=user_id, role=MessageRole.COACH)
        .where(CoachMessage.sequence > last_read_sequence)
    ).scalar_one()


def load_message_responses(
    db: Session,
    user: User,
    messages: Sequence[CoachMessage],
    newest_id: uuid.UUID | None,
    now: dt.datetime,
) -> list[MessageResponse]:
    """Attach to each message its current proposal, checked for staleness."""
    proposals = db.scalars(
        select(ChangeProposal)
        .filter_by(user_id=user.id)
        .where(ChangeProposal.message_id.in_([message.id for message in messages]))
    ).all()
    refresh_proposals(db, user, proposals, now)
    proposals_by_message = {proposal.message_id: proposal for proposal in proposals}
    return [
        build_message_response(
            db, message, proposals_by_message.get(message.id), message.id == newest_id
        )
        for message in messages
    ]


def build_message_response(
    db: Session, message: CoachMessage, proposal: ChangeProposal | None, is_newest: bool
) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        role=message.role,
        kind=message.kind,
        body=message.body,
        created_at=message.created_at,
        quick_replies=[item.label for item in message.quick_replies] if is_newest else [],
        links=[LinkResponse.model_validate(link) for link in message.links],
        is_streak_prompt=message.is_streak_prompt,
        proposal=ProposalResponse.model_validate(proposal) if proposal else None,
        upkeep_report=message.upkeep_report,
        meal_card=load_meal_card(db, message),
        weigh_in_card=load_weigh_in_card(db, message),
    )
