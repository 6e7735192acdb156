"""Validates a diff against a plan and applies it."""

from loadstar.training.engine.diffs.exercises import apply_exclusion, apply_exercise_operation
from loadstar.training.engine.diffs.periods import apply_period_operation, change_emphasis
from loadstar.training.engine.diffs.sessions import apply_session_operation
from loadstar.training.engine.diffs.settings import apply_settings_operation
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import (
    ChangeEmphasis,
    Diff,
    DiffScope,
    ExcludeExercises,
    ExerciseOperation,
    Operation,
    PeriodOperation,
    RefreshSubstitutes,
    SessionOperation,
    SettingsOperation,
)
from loadstar.training.engine.state import PlanState


def apply_diff(state: PlanState, diff: Diff) -> PlanState:
    """Raises PlanError if an operation is not valid for `state`."""
    for operation in diff.operations:
        state = _apply_operation(state, diff, operation)
    return state


def _apply_operation(state: PlanState, diff: Diff, operation: Operation) -> PlanState:
    if isinstance(operation, ExerciseOperation):
        return apply_exercise_operation(state, diff, operation)
    if isinstance(operation, SessionOperation):
        if diff.scope != DiffScope.SESSION:
            raise PlanError("That change applies to one session, not to your whole plan.")
        return apply_session_operation(state, diff.session_id, operation)

    if diff.scope != DiffScope.TEMPLATE:
        subject = "Settings apply" if isinstance(operation, SettingsOperation) else "That applies"
        raise PlanError(f"{subject} to your whole plan, not to one session.")
    if isinstance(operation, ExcludeExercises):
        return apply_exclusion(state, operation)
    if isinstance(operation, ChangeEmphasis):
        return change_emphasis(state, operation)
    if isinstance(operation, RefreshSubstitutes):
        return state.refresh_restrictions()
    if isinstance(operation, PeriodOperation):
        return apply_period_operation(state, operation)
    return apply_settings_operation(state, operation)
