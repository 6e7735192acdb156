"""Decides whether an approved proposal can be undone."""

import datetime as dt

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from loadstar.training.engine.choices import undo_change
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import DiffScope
from loadstar.training.engine.state import PlanState
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession
from loadstar.training.proposals.models import ChangeProposal


def build_undone_state(db: Session, state: PlanState, proposal: ChangeProposal) -> PlanState:
    """`state` without `proposal`. Raises PlanError if it can no longer be undone."""
    if proposal.applied_change is None or proposal.resolved_at is None:
        raise PlanError("This can no longer be undone.")
    if _has_logged_set(db, proposal, proposal.resolved_at):
        raise PlanError("You’ve already trained with this change, so it can’t be undone.")
    return undo_change(state, proposal.applied_change)


def _has_logged_set(db: Session, proposal: ChangeProposal, approved_at: dt.datetime) -> bool:
    """Whether a set that the proposal planned, or of a session that it changed, was logged."""
    query = (
        select(LoggedSet.id)
        .join(PlannedSession)
        .where(
            PlannedSession.user_id == proposal.user_id,
            # Bounds the search by index; a session may have started before the approval.
            PlannedSession.started_at >= approved_at - dt.timedelta(days=1),
            LoggedSet.logged_at >= approved_at,
            ~LoggedSet.is_deleted,
        )
    )
    changes, date_changes = proposal.comparison.changes, proposal.comparison.date_changes
    if exercise_ids := [change.after.exercise_id for change in changes if change.after]:
        query = query.where(LoggedSet.exercise_id.in_(exercise_ids))
    elif session_names := [name for change in changes for name in change.session_names]:
        query = query.where(PlannedSession.name.in_(session_names))
    if proposal.scope == DiffScope.SESSION:
        new_dates = [change.after for change in date_changes if change.after]
        query = query.where(
            (PlannedSession.id == proposal.diff.session_id) | PlannedSession.date.in_(new_dates)
        )
    return bool(db.scalar(select(exists(query))))
