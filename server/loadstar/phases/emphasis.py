"""Changes the training plan to suit a phase."""

import datetime as dt

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.phases.rules.goals import PhaseGoal
from loadstar.training.engine.adjustments import EmphasisKind
from loadstar.training.engine.comparison import Comparison, compare_plans
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.operations import ChangeEmphasis, Diff, DiffScope
from loadstar.training.engine.state import PlanState
from loadstar.training.plans.loading import load_plan
from loadstar.training.proposals.service import approve_proposal, create_proposal

EMPHASES = {
    PhaseGoal.CUT: EmphasisKind.KEEP_STRENGTH,
    PhaseGoal.MAINTAIN: None,
    PhaseGoal.BULK: EmphasisKind.BUILD_MUSCLE,
}


def preview_emphasis(state: PlanState, goal: PhaseGoal) -> Comparison:
    diff = _build_diff(goal)
    return compare_plans(state, apply_diff(state, diff), diff)


def save_emphasis(db: Session, user: User, goal: PhaseGoal, now: dt.datetime) -> None:
    """Approve the change that `preview_emphasis` shows. Requires the lock on `user`."""
    state, diff = load_plan(db, user, now).state, _build_diff(goal)
    if apply_diff(state, diff).overrides == state.overrides:
        return
    proposal = create_proposal(db, user, diff, now, state=state)
    # An undo would leave the phase running without its emphasis.
    approve_proposal(db, user, proposal.id, now).applied_change = None


def _build_diff(goal: PhaseGoal) -> Diff:
    return Diff(DiffScope.TEMPLATE, None, (ChangeEmphasis("change_emphasis", EMPHASES[goal]),))
