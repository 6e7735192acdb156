"""Creates, approves, declines and undoes proposals."""

import datetime as dt
import uuid
from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import lock_user
from loadstar.core.errors import ConflictError, NotFoundError
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.profiles.body import ADULT_AGE
from loadstar.profiles.service import is_adult, require_profile
from loadstar.training.engine.alternatives import Alternative, list_alternatives
from loadstar.training.engine.choices import AppliedChange, capture_choices
from loadstar.training.engine.comparison import compare_plans
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import (
    ChangeGlp1Mode,
    Diff,
    DiffScope,
    ExcludeExercises,
    LimitEquipment,
    ModifyExercise,
    RemoveExercise,
    ReplaceExercise,
    SettingsOperation,
    ShortenSession,
)
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.staleness import calculate_fingerprint
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.titles import write_title
from loadstar.training.plans.decisions import DecisionLog
from loadstar.training.plans.loading import load_plan
from loadstar.training.plans.saving import save_plan
from loadstar.training.proposals.dislikes import forget_dislikes, remember_dislikes
from loadstar.training.proposals.models import ChangeProposal, ProposalStatus
from loadstar.training.proposals.undo import build_undone_state

ENABLE_GLP1_MODE = ChangeGlp1Mode("change_glp1_mode", is_enabled=True)
# These are slow to apply, and their fingerprint covers nearly all that can invalidate them. A
# listing compares only the fingerprint. Approval validates every diff in full.
_FINGERPRINTED_OPERATIONS = SettingsOperation | ExcludeExercises | ShortenSession | LimitEquipment


def find_alternatives(
    db: Session, user: User, session_id: uuid.UUID, exercise_id: str, now: dt.datetime
) -> list[Alternative]:
    return list_alternatives(load_plan(db, user, now).state, session_id, exercise_id)


def create_proposal(
    db: Session,
    user: User,
    diff: Diff,
    now: dt.datetime,
    *,
    state: PlanState | None = None,
    message_id: uuid.UUID | None = None,
) -> ChangeProposal:
    """Store what `diff` would change, and change nothing. Raises PlanError if it is invalid.

    A caller that has already loaded the plan passes it as `state`.
    """
    state = state or load_plan(db, user, now).state
    if ENABLE_GLP1_MODE in diff.operations and not is_adult(
        require_profile(db, user.id), state.today
    ):
        raise PlanError(f"GLP-1 mode is for ages {ADULT_AGE} and up.")
    after = apply_diff(state, diff)
    comparison = compare_plans(state, after, diff)
    proposal = ChangeProposal(
        id=uuid.uuid4(),
        user_id=user.id,
        status=ProposalStatus.PENDING,
        message_id=message_id,
        title=write_title(diff, after),
        diff=diff,
        comparison=comparison,
        fingerprint=calculate_fingerprint(state, diff),
        created_at=now,
    )
    db.add(proposal)
    return proposal


def rebuild_proposal(
    db: Session, user: User, proposal_id: uuid.UUID, scope: DiffScope | None, now: dt.datetime
) -> ChangeProposal:
    """The new proposal takes over the old one's message."""
    old = _lock_proposal(db, user, proposal_id)
    if old.status not in (ProposalStatus.PENDING, ProposalStatus.STALE):
        raise ConflictError("You’ve already answered this one.")
    state = load_plan(db, user, now).state
    diff = Diff(scope or old.scope, _find_session_id(state, old.diff), old.diff.operations)
    proposal = create_proposal(db, user, diff, now, state=state, message_id=old.message_id)
    old.message_id = None
    _resolve_proposal(old, ProposalStatus.STALE, now)
    return proposal


def approve_proposal(
    db: Session, user: User, proposal_id: uuid.UUID, now: dt.datetime
) -> ChangeProposal:
    """Apply a pending proposal once, or mark it stale. Any other proposal is left as it is."""
    proposal = _lock_proposal(db, user, proposal_id)
    if proposal.status != ProposalStatus.PENDING:
        return proposal
    stored = load_plan(db, user, now)
    state = _revalidate(stored.state, proposal)
    if state is None:
        return _resolve_proposal(proposal, ProposalStatus.STALE, now)

    new_dislikes = state.profile.disliked_exercise_ids - stored.state.profile.disliked_exercise_ids
    proposal.memory_item_ids = remember_dislikes(db, user.id, new_dislikes, now)
    proposal.applied_change = AppliedChange(capture_choices(stored.state), capture_choices(state))
    decisions = DecisionLog(db, user.id, state, now)
    decisions.record_approval(proposal.id, proposal.diff, proposal.comparison)
    save_plan(db, stored, state, now)
    publish_event(db, user.id, EventTopic.PLAN)
    return _resolve_proposal(proposal, ProposalStatus.APPROVED, now)


def undo_proposal(
    db: Session, user: User, proposal_id: uuid.UUID, now: dt.datetime
) -> ChangeProposal:
    proposal = _lock_proposal(db, user, proposal_id)
    if proposal.status == ProposalStatus.UNDONE:
        return proposal
    stored = load_plan(db, user, now)
    state = build_undone_state(db, stored.state, proposal)

    forget_dislikes(db, user.id, proposal.memory_item_ids)
    DecisionLog(db, user.id, state, now).record_undo(proposal.id, proposal.comparison)
    save_plan(db, stored, state, now)
    publish_event(db, user.id, EventTopic.PLAN)
    proposal.applied_change = None
    return _resolve_proposal(proposal, ProposalStatus.UNDONE, now)


def refresh_proposals(
    db: Session, user: User, proposals: Iterable[ChangeProposal], now: dt.datetime
) -> None:
    """Mark overtaken proposals stale, and withdraw Undo where it is no longer possible."""
    live = [item for item in proposals if item.status == ProposalStatus.PENDING or item.can_undo]
    if not live:
        return
    state = load_plan(db, user, now).state
    outdated = [proposal for proposal in live if _is_outdated(db, state, proposal)]
    if not outdated:
        return

    # Only a write takes the lock. Another request may have changed things before it was taken.
    lock_user(db, user.id)
    state = load_plan(db, user, now).state
    for proposal in outdated:
        db.refresh(proposal, ["status", "applied_change", "resolved_at"])
        if not _is_outdated(db, state, proposal):
            continue
        if proposal.status == ProposalStatus.PENDING:
            _resolve_proposal(proposal, ProposalStatus.STALE, now)
        else:
            proposal.applied_change = None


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
        raise NotFoundError("We couldn’t find that change.")
    return proposal


def _resolve_proposal(
    proposal: ChangeProposal, status: ProposalStatus, now: dt.datetime
) -> ChangeProposal:
    proposal.status = status
    proposal.resolved_at = now
    return proposal


def _is_outdated(db: Session, state: PlanState, proposal: ChangeProposal) -> bool:
    """Whether `proposal` offers an Approve or an Undo that is no longer possible."""
    if proposal.status == ProposalStatus.PENDING:
        if all(isinstance(item, _FINGERPRINTED_OPERATIONS) for item in proposal.diff.operations):
            return calculate_fingerprint(state, proposal.diff) != proposal.fingerprint
        return _revalidate(state, proposal) is None
    try:
        build_undone_state(db, state, proposal)
    except PlanError:
        return proposal.can_undo
    return False


def _revalidate(state: PlanState, proposal: ChangeProposal) -> PlanState | None:
    """`state` with the proposal applied, or None if the proposal is stale."""
    if calculate_fingerprint(state, proposal.diff) != proposal.fingerprint:
        return None
    try:
        return apply_diff(state, proposal.diff)
    except PlanError:
        return None


def _find_session_id(state: PlanState, diff: Diff) -> uuid.UUID | None:
    """The diff's session if it is still open, otherwise the next that has the diff's exercises."""
    sessions = schedule_sessions(state)
    if diff.session_id is None or any(session.id == diff.session_id for session in sessions):
        return diff.session_id
    exercise_ids = [
        operation.exercise_id
        for operation in diff.operations
        if isinstance(operation, RemoveExercise | ReplaceExercise | ModifyExercise)
    ]
    matches = (item for item in sessions if all(map(item.day.get_slot, exercise_ids)))
    return next(matches, sessions[0]).id
