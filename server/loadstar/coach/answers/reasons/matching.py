"""Finds the target change that a question describes."""

from loadstar.coach.answers.exercises import (
    find_next_occurrence,
)
from loadstar.coach.answers.reasons.decisions import (
    BREAK_RULES,
    TargetChange,
    list_target_changes,
)
from loadstar.coach.answers.reasons.questions import (
    read_trend,
)
from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Request,
)
from loadstar.exercises.types import Exercise


def list_changes(context: CoachContext, exercise: Exercise, limit: int) -> list[TargetChange]:
    """Leaves out a break that the session in progress is about to avert."""
    changes = list_target_changes(context.db, context.user.id, exercise.id, limit)
    if changes and changes[0].rule in BREAK_RULES:
        session, planned = find_next_occurrence(context, exercise) or (None, None)
        if session and planned and session.is_started and planned.reason.rule != changes[0].rule:
            return changes[1:]
    return changes


def find_change(
    request: Request, exercise: Exercise, changes: list[TargetChange]
) -> TargetChange | None:
    """The newest of `changes` that has the direction and the dates that `request` names."""
    trend, period = read_trend(request.text), request.slots.date_range
    is_about_reps = contains_pattern(request.text, "reps?")
    matches = [
        change
        for change in changes
        if trend in (None, change.rep_trend if is_about_reps else change.get_trend(exercise))
    ]
    if period is None:
        return next(iter(matches), None)
    dated_matches = (item for item in matches if period.start_date <= item.date <= period.end_date)
    # A target is decided days before the session in which the user notices it.
    earlier_matches = (item for item in matches if item.date < period.start_date)
    is_recent = (period.end_date - period.start_date).days < 7
    return next(dated_matches, None) or (next(earlier_matches, None) if is_recent else None)
