"""Ranked replacements for an exercise in a session."""

from dataclasses import dataclass
from uuid import UUID

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import Diff, DiffScope, ReplaceExercise
from loadstar.training.engine.plan import PlannedExercise
from loadstar.training.engine.prescribing import calculate_targets
from loadstar.training.engine.resolution import resolve_session
from loadstar.training.engine.schedule import ScheduledSession, get_open_session
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.substitution import rank_replacements
from loadstar.training.engine.targets import TargetRule

MAX_ALTERNATIVE_COUNT = 8


@dataclass(frozen=True)
class Alternative:
    # As it would be planned in the session.
    exercise: PlannedExercise
    # How it relates to the exercise that it replaces, in the user's words.
    note: str


def list_alternatives(state: PlanState, session_id: UUID, exercise_id: str) -> list[Alternative]:
    session = get_open_session(state, session_id)
    if session.day.get_slot(exercise_id) is None:
        raise PlanError("That exercise is no longer in this session.")
    exercise = load_catalogue()[exercise_id]
    current = _find_planned_exercise(state, session, exercise.id)
    is_outgrown = current is not None and current.reason.rule == TargetRule.PROGRESSION_LIMIT
    preferred_id = exercise.harder_variant_id if is_outgrown else None

    alternatives = []
    for other in rank_replacements(exercise, session.profile, preferred_id):
        if session.day.get_slot(other.id):
            continue
        operation = ReplaceExercise("replace_exercise", exercise.id, other.id)
        changed = apply_diff(state, Diff(DiffScope.SESSION, session.id, (operation,)))
        # None if the replacement takes longer and the time limit trims it away.
        planned = _find_planned_exercise(changed, get_open_session(changed, session.id), other.id)
        if planned:
            alternatives.append(Alternative(planned, _describe_relation(exercise, other)))
        if len(alternatives) == MAX_ALTERNATIVE_COUNT:
            break
    return alternatives


def _find_planned_exercise(
    state: PlanState, session: ScheduledSession, exercise_id: str
) -> PlannedExercise | None:
    exercises = resolve_session(state, session, calculate_targets(state, [session])).exercises
    return next((item for item in exercises if item.exercise_id == exercise_id), None)


def _describe_relation(exercise: Exercise, other: Exercise) -> str:
    if other.id == exercise.harder_variant_id:
        return "Harder version"
    if other.harder_variant_id == exercise.id:
        return "Easier version"
    if other.movement_pattern == exercise.movement_pattern:
        return "Same movement"
    return "Same muscle"
