"""Memory changes that also affect the plan. The endpoints and the chat handlers share them."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date, lock_user
from loadstar.coach.note_cards import withdraw_note_cards
from loadstar.coach.proactive.injury_checks import close_injury_check
from loadstar.coach.replies import Reply
from loadstar.coach.service import create_context, post_coach_message
from loadstar.coach.wording.formatting import format_body_region
from loadstar.core.errors import ConflictError
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion
from loadstar.memory import service as memory
from loadstar.memory.models import MemoryItem, MemoryKind, MemoryStatus
from loadstar.training.engine.operations import CoverInjury, Diff, DiffScope, EndInjuryCover
from loadstar.training.engine.overrides import InjuryCover, select_overrides
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.state import PlanState
from loadstar.training.plans.loading import load_plan
from loadstar.training.plans.saving import save_plan
from loadstar.training.proposals.models import ChangeProposal, ProposalStatus
from loadstar.training.proposals.service import create_proposal
from loadstar.training.proposals.substitutes import propose_new_substitutes


@dataclass(frozen=True)
class MemoryChange:
    item: MemoryItem
    # The region of an injury, which a removed `item` no longer holds.
    body_region: BodyRegion | None = None
    paused_exercise_ids: tuple[str, ...] = ()
    proposal: ChangeProposal | None = None


def report_injury(
    db: Session, user: User, body_region: BodyRegion, now: dt.datetime
) -> MemoryChange:
    """Store or renew the injury, pause the lifts that load it, and propose replacements."""
    lock_user(db, user.id)
    injury = memory.add_injury(db, user, body_region, now)
    state = _apply_memory_to_plan(db, user, now)
    _withdraw_injury_proposals(db, user.id, body_region, now)

    paused_ids = _list_paused_exercise_ids(state, body_region)
    proposal = None
    if paused_ids:
        proposal = _propose_if_effective(
            db, user, state, CoverInjury("cover_injury", body_region), now
        )
    return MemoryChange(injury, body_region, paused_ids, proposal)


def check_injury(
    db: Session, user: User, item_id: uuid.UUID, is_still_hurting: bool, now: dt.datetime
) -> MemoryChange:
    """Apply the answer to "Still hurt?"."""
    lock_user(db, user.id)
    item = memory.require_item(db, user.id, item_id)
    if item.kind != MemoryKind.INJURY:
        raise ConflictError("That note isn’t an injury.")
    if not is_still_hurting:
        return remove_memory_item(db, user, item_id, now)
    if item.body_region is None:
        raise ConflictError("That injury has already been removed. If it hurts, report it again.")
    return report_injury(db, user, item.body_region, now)


def remove_memory_item(
    db: Session, user: User, item_id: uuid.UUID, now: dt.datetime
) -> MemoryChange:
    """Erase the item. Propose the exercises that it kept out, for an injury or a temporary plan."""
    lock_user(db, user.id)
    item = memory.require_item(db, user.id, item_id)
    body_region = item.body_region
    withdraw_note_cards(db, item, now)
    memory.remove_item(db, item)
    state = _apply_memory_to_plan(db, user, now)
    if body_region is None:
        return MemoryChange(item, proposal=propose_new_substitutes(db, user, now))
    _withdraw_injury_proposals(db, user.id, body_region, now)

    operation = EndInjuryCover("end_injury_cover", body_region)
    proposal = None
    covers = select_overrides(state.overrides, InjuryCover)
    if any(cover.body_region == body_region for cover in covers):
        proposal = create_proposal(db, user, _build_diff(operation), now, state=state)
    elif get_local_date(user, item.created_at) < state.today:
        # The lifts were only paused, so the proposal is the lighter restart. An injury that is
        # removed on the day of its report needs none.
        proposal = _propose_if_effective(db, user, state, operation, now)
    return MemoryChange(item, body_region, proposal=proposal)


def update_thread(db: Session, user: User, change: MemoryChange, now: dt.datetime) -> None:
    """Reflect in the thread a `change` that the user made outside it."""
    if change.body_region:
        close_injury_check(db, user.id, change.body_region)
    if change.proposal is None:
        return
    context = create_context(db, user, now)
    if change.body_region:
        is_removed = change.item.status == MemoryStatus.REMOVED
        key = "injury_cards.return" if is_removed else "injury_cards.cover"
        text = context.render(key, region=format_body_region(change.body_region))
    else:
        text = context.render("notes.closer_substitutes")
    post_coach_message(context, Reply(text, proposal=change.proposal))


def _apply_memory_to_plan(db: Session, user: User, now: dt.datetime) -> PlanState:
    stored = load_plan(db, user, now)
    save_plan(db, stored, stored.state, now)
    publish_event(db, user.id, EventTopic.PLAN)
    return stored.state


def _list_paused_exercise_ids(state: PlanState, body_region: BodyRegion) -> tuple[str, ...]:
    exercise_ids = (
        exercise.exercise_id
        for session in resolve_plan(state).sessions
        for exercise in session.exercises
        if body_region in load_catalogue()[exercise.exercise_id].body_regions
    )
    return tuple(dict.fromkeys(exercise_ids))


def _withdraw_injury_proposals(
    db: Session, user_id: uuid.UUID, body_region: BodyRegion, now: dt.datetime
) -> None:
    """Mark the region's pending proposals stale, so that at most one card about it is open."""
    query = select(ChangeProposal).filter_by(user_id=user_id, status=ProposalStatus.PENDING)
    for proposal in db.scalars(query):
        if any(
            isinstance(item, CoverInjury | EndInjuryCover) and item.body_region == body_region
            for item in proposal.diff.operations
        ):
            proposal.status = ProposalStatus.STALE
            proposal.resolved_at = now


def _propose_if_effective(
    db: Session,
    user: User,
    state: PlanState,
    operation: CoverInjury | EndInjuryCover,
    now: dt.datetime,
) -> ChangeProposal | None:
    """Return None, and store nothing, if `operation` would change no exercise."""
    proposal = create_proposal(db, user, _build_diff(operation), now, state=state)
    if proposal.comparison.changes:
        return proposal
    db.expunge(proposal)
    return None


def _build_diff(operation: CoverInjury | EndInjuryCover) -> Diff:
    return Diff(DiffScope.TEMPLATE, None, (operation,))
