"""Drafts, finds and describes proposals. A draft is stored only if a reply carries it."""

import uuid
from collections.abc import Collection, Sequence

from sqlalchemy import select

from loadstar.coach.answers.formatting import format_prescription
from loadstar.coach.context import CoachContext
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.training.engine.exercise_changes import ExerciseChange
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.operations import Diff, DiffScope, Operation
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession
from loadstar.training.engine.schedule import get_open_session
from loadstar.training.proposals.models import ChangeProposal, ProposalStatus
from loadstar.training.proposals.service import create_proposal

MAX_LISTED_EXERCISE_COUNT = 4
# With more spare time than this, the time limit may not be why an exercise loses sets.
FULL_SESSION_MARGIN_MINUTES = 5


def draft_proposal(context: CoachContext, diff: Diff) -> ChangeProposal:
    """Raises PlanError if `diff` is invalid."""
    proposal = create_proposal(context.db, context.user, diff, context.now, state=context.state)
    context.db.expunge(proposal)
    return proposal


def draft_plan_change(context: CoachContext, *operations: Operation) -> ChangeProposal:
    return draft_proposal(context, Diff(DiffScope.TEMPLATE, None, operations))


def draft_session_change(
    context: CoachContext,
    session: ResolvedSession,
    *operations: Operation,
    scope: DiffScope = DiffScope.SESSION,
) -> ChangeProposal:
    return draft_proposal(context, Diff(scope, session.id, operations))


def discard_proposal(context: CoachContext, proposal: ChangeProposal) -> None:
    """Delete `proposal` if a service stored it. A draft has no row."""
    if proposal in context.db:
        context.db.flush()
        context.db.delete(proposal)


def list_cards(
    context: CoachContext, proposal_ids: Collection[uuid.UUID], status: ProposalStatus
) -> Sequence[ChangeProposal]:
    """The proposals with `status` on the messages of `proposal_ids`, rebuilt ones included."""
    message_ids = select(ChangeProposal.message_id).where(ChangeProposal.id.in_(proposal_ids))
    return context.db.scalars(
        select(ChangeProposal)
        .filter_by(user_id=context.user.id, status=status)
        .where(ChangeProposal.message_id.in_(message_ids))
    ).all()


def find_change(proposal: ChangeProposal, exercise_id: str) -> ExerciseChange | None:
    """Return the first change that leaves `exercise_id` in the plan."""
    changes = proposal.comparison.changes
    return next((c for c in changes if c.after and c.after.exercise_id == exercise_id), None)


def get_minute_limit(context: CoachContext, session_id: uuid.UUID | None) -> int:
    """A shortened session has a lower limit than the profile."""
    return get_open_session(context.state, session_id).profile.session_minutes


def describe_planned(context: CoachContext, planned: PlannedExercise) -> str:
    return format_prescription(context, load_catalogue()[planned.exercise_id], planned)


def describe_trimming(
    context: CoachContext, proposal: ChangeProposal, intended_ids: Collection[str]
) -> str:
    """A sentence on the other exercises that lose sets, or an empty string."""
    trimmed_ids = [
        change.before.exercise_id
        for change in proposal.comparison.changes
        if change.before
        and change.before.exercise_id not in intended_ids
        and (change.after.working_set_count if change.after else 0)
        < change.before.working_set_count
    ]
    if not trimmed_ids:
        return ""
    minutes = get_minute_limit(context, proposal.session_id)
    if proposal.comparison.after.minutes_per_session < minutes - FULL_SESSION_MARGIN_MINUTES:
        return f"That also takes sets from {format_names(trimmed_ids)}."
    return f"To stay within {minutes} minutes, that takes time from {format_names(trimmed_ids)}."


def describe_replacements(proposal: ChangeProposal, exercise_ids: Collection[str]) -> str:
    """For example "swaps dip for push-up and drops plank"."""
    successors = {
        change.before.exercise_id: change.after
        for change in proposal.comparison.changes
        if change.before
    }
    swaps = [
        f"{format_names([id_])} for {format_names([successor.exercise_id])}"
        for id_ in exercise_ids
        if (successor := successors.get(id_))
    ]
    if len(swaps) > MAX_LISTED_EXERCISE_COUNT:
        return f"replaces {format_names(exercise_ids)}"
    dropped_ids = [id_ for id_ in exercise_ids if successors.get(id_) is None]
    clauses = [f"swaps {format_list(swaps)}"] if swaps else []
    if dropped_ids:
        clauses.append(f"drops {format_names(dropped_ids)}")
    return ", and ".join(clauses)


def format_names(exercise_ids: Collection[str]) -> str:
    """For example "dip and plank", or the first few names and "3 more"."""
    names = [format_name(load_catalogue()[id_]) for id_ in dict.fromkeys(exercise_ids)]
    if len(names) > MAX_LISTED_EXERCISE_COUNT + 1:
        remainder = f"{len(names) - MAX_LISTED_EXERCISE_COUNT} more"
        names = [*names[:MAX_LISTED_EXERCISE_COUNT], remainder]
    return format_list(names)


def join_sentences(*sentences: str) -> str:
    return " ".join(sentence for sentence in sentences if sentence)
