"""Reads the PlanDecision records that stood, leaving out those that were superseded."""

import datetime as dt
import uuid
from collections.abc import Iterable
from dataclasses import dataclass, replace

from pydantic import TypeAdapter
from sqlalchemy import Uuid, cast, select
from sqlalchemy.orm import Session

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.history import PerformedSet
from loadstar.training.engine.reasons import Trend
from loadstar.training.engine.targets import TargetRule
from loadstar.training.plans.decisions import APPROVAL_RULE
from loadstar.training.plans.models import PlanDecision
from loadstar.training.proposals.models import ChangeProposal, ProposalStatus

MAX_APPROVAL_COUNT = 20
# A smaller difference comes from rounding to another unit, and does not show in a weight.
MIN_CHANGE_KG = 0.1
BREAK_RULES = frozenset({TargetRule.REPEAT_AFTER_BREAK, TargetRule.REDUCTION_AFTER_BREAK})
# These change a target between two sessions, so they do not supersede the session's own decision.
BETWEEN_SESSION_RULES = BREAK_RULES | {
    TargetRule.REDUCTION_AFTER_INJURY,
    TargetRule.LIGHTENED,
    TargetRule.USER_REQUEST,
}


@dataclass(frozen=True)
class Load:
    kg: float
    reps: int


@dataclass(frozen=True)
class DecisionInputs:
    """All None for a target that was set before the exercise was first performed."""

    session_id: uuid.UUID | None = None
    session_date: dt.date | None = None
    set: PerformedSet | None = None


@dataclass(frozen=True)
class TargetChange:
    id: int
    date: dt.date
    rule: TargetRule
    inputs: DecisionInputs
    before: Load | None
    after: Load

    def get_trend(self, exercise: Exercise) -> Trend:
        """The weight decides, and the reps if the weight is the same."""
        before, after = self.before, self.after
        if before is None:
            return Trend.NEW
        if abs(after.kg - before.kg) >= MIN_CHANGE_KG:
            is_harder = (after.kg > before.kg) != (exercise.load_type == LoadType.ASSISTED)
            return Trend.UP if is_harder else Trend.DOWN
        return self.rep_trend

    @property
    def rep_trend(self) -> Trend:
        if self.before is None or self.before.reps == self.after.reps:
            return Trend.SAME
        return Trend.UP if self.after.reps > self.before.reps else Trend.DOWN


@dataclass(frozen=True)
class Approval:
    decision_id: int
    date: dt.date
    proposal: ChangeProposal


_CHANGES_ADAPTER = TypeAdapter(list[TargetChange])


def list_target_changes(
    db: Session, user_id: uuid.UUID, exercise_id: str, decision_limit: int
) -> list[TargetChange]:
    """Return one change per source session, and those between sessions, newest first.

    A target is decided again after every logged set. The change runs from the target before the
    session's first decision to the target of its last.
    """
    rows = db.execute(
        select(
            PlanDecision.id,
            PlanDecision.date,
            PlanDecision.rule,
            PlanDecision.inputs,
            PlanDecision.before,
            PlanDecision.after,
        )
        .filter_by(user_id=user_id, exercise_id=exercise_id)
        .order_by(PlanDecision.id.desc())
        .limit(decision_limit)
    )
    changes: dict[tuple[uuid.UUID | None, TargetRule | None], TargetChange] = {}
    for change in reversed(_CHANGES_ADAPTER.validate_python(map(dict, rows.mappings()))):
        rule = change.rule if change.rule in BETWEEN_SESSION_RULES else None
        source = (change.inputs.session_id, rule)
        before = change.before
        # A return to an earlier source means that the later ones were deleted or undone.
        while source in changes or _is_revisited(change.inputs.session_id, changes):
            before = changes.popitem()[1].before
        changes[source] = replace(change, before=before)
    return _remove_averted_breaks(changes.values())[::-1]


def _is_revisited(
    session_id: uuid.UUID | None, sources: Iterable[tuple[uuid.UUID | None, TargetRule | None]]
) -> bool:
    """Whether `session_id` is among `sources`, and another session follows it."""
    session_ids = [source_session_id for source_session_id, _ in sources]
    return session_id in session_ids and session_ids[-1] != session_id


def _remove_averted_breaks(changes: Iterable[TargetChange]) -> list[TargetChange]:
    """Merge each break that never happened into the change that follows it.

    A break is decided when the next session is scheduled far enough ahead. If the user starts that
    session early, they lift the target from before the break.
    """
    kept: list[TargetChange] = []
    for change in changes:
        source_set = change.inputs.set
        if kept and source_set and kept[-1].rule in BREAK_RULES:
            lifted_target = Load(source_set.target_kg, source_set.target_reps)
            is_new_session = change.inputs.session_id != kept[-1].inputs.session_id
            if is_new_session and lifted_target == kept[-1].before:
                kept[-1] = replace(change, before=kept[-1].before)
                continue
        kept.append(change)
    return kept


def list_approvals(db: Session, user_id: uuid.UUID) -> list[Approval]:
    """Return the latest approvals that were not undone, newest first."""
    decisions = db.execute(
        select(
            PlanDecision.id,
            PlanDecision.date,
            cast(PlanDecision.inputs["proposal_id"].astext, Uuid),
        )
        .filter_by(user_id=user_id, exercise_id=None, rule=APPROVAL_RULE)
        .order_by(PlanDecision.id.desc())
        .limit(MAX_APPROVAL_COUNT)
    ).all()
    query = select(ChangeProposal).where(
        ChangeProposal.id.in_([proposal_id for _, _, proposal_id in decisions]),
        ChangeProposal.status == ProposalStatus.APPROVED,
    )
    proposals = {proposal.id: proposal for proposal in db.scalars(query)}
    return [
        Approval(decision_id, date, proposals[proposal_id])
        for decision_id, date, proposal_id in decisions
        if proposal_id in proposals
    ]
