"""Keeps the cards of one message from making each other stale."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import discard_proposal, draft_proposal
from loadstar.coach.replies import Reply
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import Diff, ExerciseOperation
from loadstar.training.engine.staleness import calculate_fingerprint
from loadstar.training.engine.state import PlanState


def merge_conflicting_cards(context: CoachContext, replies: Sequence[Reply]) -> list[Reply]:
    """Join two replies into one card where approving either would make the other stale."""
    merged: list[Reply] = []
    for reply in replies:
        for index, earlier in enumerate(merged):
            if combined := _merge_replies(context, earlier, reply):
                merged[index] = combined
                break
        else:
            merged.append(reply)
    return merged


def _merge_replies(context: CoachContext, first: Reply, second: Reply) -> Reply | None:
    if first.proposal is None or second.proposal is None:
        return None
    diffs = first.proposal.diff, second.proposal.diff
    if not (_invalidates(context.state, *diffs) or _invalidates(context.state, *diffs[::-1])):
        return None
    diff = _combine_diffs(*diffs)
    if diff is None:
        return None
    try:
        proposal = draft_proposal(context, diff)
    except PlanError:
        # The requests contradict each other, so the user chooses between the two cards.
        return None
    discard_proposal(context, first.proposal)
    discard_proposal(context, second.proposal)
    return Reply(
        f"{first.text}\n\n{second.text}",
        links=tuple(dict.fromkeys(first.links + second.links)),
        proposal=proposal,
        exercise_id=second.exercise_id or first.exercise_id,
    )


def _invalidates(state: PlanState, approved: Diff, other: Diff) -> bool:
    try:
        changed_state = apply_diff(state, approved)
        apply_diff(changed_state, other)
    except PlanError:
        return True
    return calculate_fingerprint(changed_state, other) != calculate_fingerprint(state, other)


def _combine_diffs(first: Diff, second: Diff) -> Diff | None:
    """Return None if the diffs differ in scope or session, which one diff cannot express."""
    session_ids = {first.session_id, second.session_id} - {None}
    if first.scope != second.scope or len(session_ids) > 1:
        return None
    # An exercise operation names an exercise of the current plan, so it must run before a new
    # schedule or new equipment generates the plan again.
    operations = sorted(
        first.operations + second.operations,
        key=lambda operation: not isinstance(operation, ExerciseOperation),
    )
    return replace(first, session_id=next(iter(session_ids), None), operations=tuple(operations))
