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
from loadstar.training.engine.profile import TrainingProfile, is_above_experience
from loadstar.training.engine.resolution import resolve_session
from loadstar.training.engine.schedule import ScheduledSession, get_open_session
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.substitution import rank_replacements
from loadstar.training.engine.targets import TargetRule

MAX_ALTERNATIVE_COUNT = 8
# Above the length of any chain of harder variants.
UNRELATED_HARDER_RANK = 100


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

    replacements = rank_replacements(exercise, session.profile, preferred_id)
    if not is_outgrown:
        # The sort is stable, so the ranking holds within each level of difficulty.
        replacements.sort(key=lambda other: _rank_difficulty(exercise, other, state.profile))

    alternatives = []
    for other in replacements:
        if session.day.get_slot(other.id):
            continue
        operation = ReplaceExercise("replace_exercise", exercise.id, other.id)
        changed = apply_diff(state, Diff(DiffScope.SESSION, session.id, (operation,)))
        # None if the replacement takes longer and the time limit trims it away.
        planned = _find_planned_exercise(changed, get_open_session(changed, session.id), other.id)
        if planned:
            alternatives.append(
                Alternative(planned, _describe_relation(exercise, other, state.profile))
            )
        if len(alternatives) == MAX_ALTERNATIVE_COUNT:
            break
    return alternatives


def _find_planned_exercise(
    state: PlanState, session: ScheduledSession, exercise_id: str
) -> PlannedExercise | None:
    exercises = resolve_session(state, session, calculate_targets(state, [session])).exercises
    return next((item for item in exercises if item.exercise_id == exercise_id), None)


def _rank_difficulty(exercise: Exercise, other: Exercise, profile: TrainingProfile) -> int:
    """0 unless `other` is harder than `exercise`. Its harder variants precede other hard ones."""
    step_count = _count_steps_harder(exercise, other)
    return step_count or (UNRELATED_HARDER_RANK if is_above_experience(other, profile) else 0)


def _count_steps_harder(exercise: Exercise, other: Exercise) -> int:
    """The number of harder variants from `exercise` up to `other`, or 0 if none lead there."""
    step_count = 0
    while exercise.harder_variant_id:
        exercise, step_count = load_catalogue()[exercise.harder_variant_id], step_count + 1
        if exercise.id == other.id:
            return step_count
    return 0


def _describe_relation(exercise: Exercise, other: Exercise, profile: TrainingProfile) -> str:
    if _rank_difficulty(exercise, other, profile):
        return "Harder version"
    if _count_steps_harder(other, exercise):
        return "Easier version"
    if other.movement_pattern == exercise.movement_pattern:
        return "Same movement"
    return "Same muscle"
