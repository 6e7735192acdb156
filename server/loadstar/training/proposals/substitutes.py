"""Ends the effect that a deleted dislike had on the choice of substitutes."""

import datetime as dt

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.training.engine.operations import Diff, DiffScope, RefreshSubstitutes
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.plans.loading import load_plan
from loadstar.training.plans.saving import save_plan
from loadstar.training.proposals.models import ChangeProposal
from loadstar.training.proposals.service import create_proposal


def propose_new_substitutes(db: Session, user: User, now: dt.datetime) -> ChangeProposal | None:
    """Call it after a dislike is deleted. Requires the lock on `user`.

    Each restriction holds a copy of the dislikes. If updating the copies would change a planned
    exercise, return that change as a proposal. Otherwise update them at once and return None.
    """
    stored = load_plan(db, user, now)
    refreshed = stored.state.refresh_restrictions()
    if refreshed.overrides == stored.state.overrides:
        return None
    for before, after in zip(
        schedule_sessions(stored.state), schedule_sessions(refreshed), strict=True
    ):
        if before.day != after.day:
            diff = Diff(DiffScope.TEMPLATE, before.id, (RefreshSubstitutes("refresh_substitutes"),))
            return create_proposal(db, user, diff, now, state=stored.state)
    save_plan(db, stored, refreshed, now)
    return None
