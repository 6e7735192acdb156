"""Withdraws the cards that a note raised, so that a deleted note cannot change the plan."""

import datetime as dt

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.memory.models import MemoryItem
from loadstar.training.engine.operations import ChangeSchedule, ExcludeExercises, Operation
from loadstar.training.proposals.models import ChangeProposal, ProposalStatus


def withdraw_note_cards(db: Session, item: MemoryItem, now: dt.datetime) -> None:
    """Call before `item` is erased. The cards are declined, since a stale one can be rebuilt."""
    query = (
        select(ChangeProposal)
        .filter_by(user_id=item.user_id)
        .where(ChangeProposal.status.in_((ProposalStatus.PENDING, ProposalStatus.STALE)))
        .where(ChangeProposal.created_at >= item.created_at)
    )
    for proposal in db.scalars(query):
        if any(_follows_from(item, proposal, operation) for operation in proposal.diff.operations):
            proposal.status = ProposalStatus.DECLINED
            proposal.resolved_at = now


def _follows_from(item: MemoryItem, proposal: ChangeProposal, operation: Operation) -> bool:
    if isinstance(operation, ExcludeExercises):
        return not set(operation.exercise_ids).isdisjoint(item.disliked_exercise_ids)
    is_same_message = proposal.created_at == item.created_at
    return isinstance(operation, ChangeSchedule) and bool(item.blocked_weekdays) and is_same_message
