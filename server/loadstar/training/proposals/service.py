"""Creates, approves and declines proposals."""

import datetime as dt
import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import lock_user
from loadstar.core.errors import NotFoundError
from loadstar.training.engine.alternatives import Alternative, list_alternatives
from loadstar.training.engine.comparison import compare_plans
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import Diff
from loadstar.training.engine.staleness import calculate_fingerprint
from loadstar.training.plans.decisions import DecisionLog
from loadstar.training.plans.loading import load_plan
from loadstar.training.plans.saving import save_plan
from loadstar.training.proposals.models import ChangeProposal, ProposalStatus


def find_alternatives(
    db: Session, user: User, session_id: uuid.UUID, exercise_id: str, now: dt.datetime
) -> list[Alternative]:
    return list_alternatives(load_plan(db, user, now).state, session_id, exercise_id)


def create_proposal(db: Session, user: User, diff: Diff, now: dt.datetime) -> ChangeProposal:
    """Store what `diff` would change, and change nothing. Raises PlanError if it is invalid."""
    state = load_plan(db, user, now).state
    proposal = ChangeProposal(
        id=uuid.uuid4(),
        user_id=user.id,
        status=ProposalStatus.PENDING,
        diff=diff,
        comparison=compare_plans(state, apply_diff(state, diff), diff),
        fingerprint=calculate_fingerprint(state, diff),
        created_at=now,
    )
    db.add(proposal)
    return proposal


def approve_proposal(
    db: Session, user: User, proposal_id: uuid.UUID, now: dt.datetime
) -> ChangeProposal:
    """Apply a pending proposal once, or mark it stale. Any other proposal is left as it is."""
    proposal = _lock_proposal(db, user, proposal_id)
    if proposal.status != ProposalStatus.PENDING:
        return proposal

    stored = load_plan(db, user, now)
    if calculate_fingerprint(stored.state, proposal.diff) != proposal.fingerprint:
        return _resolve_proposal(proposal, ProposalStatus.STALE, now)
    try:
        state = apply_diff(stored.state, proposal.diff)
    except PlanError:
        return _resolve_proposal(proposal, ProposalStatus.STALE, now)

    decisions = DecisionLog(db, user.id, state, now)
    decisions.record_approval(proposal.id, proposal.diff, proposal.comparison)
    save_plan(db, stored, state, now)
    return _resolve_proposal(proposal, ProposalStatus.APPROVED, now)


def decline_proposal(
    db: Session, user: User, proposal_id: uuid.UUID, now: dt.datetime
) -> ChangeProposal:
    proposal = _lock_proposal(db, user, proposal_id)
    if proposal.status != ProposalStatus.PENDING:
        return proposal
    return _resolve_proposal(proposal, ProposalStatus.DECLINED, now)


def _lock_proposal(db: Session, user: User, proposal_id: uuid.UUID) -> ChangeProposal:
    lock_user(db, user.id)
    proposal = db.scalar(select(ChangeProposal).filter_by(id=proposal_id, user_id=user.id))
    if proposal is None:
        raise NotFoundError("We couldn't find that change.")
    return proposal


def _resolve_proposal(
    proposal: ChangeProposal, status: ProposalStatus, now: dt.datetime
) -> ChangeProposal:
    proposal.status = status
    proposal.resolved_at = now
    return proposal
