"""Ranked replacements for an exercise in a session."""

from dataclasses import dataclass
from uuid import UUID

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, Experience
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import Diff, DiffScope, ReplaceExercise
from loadstar.training.engine.plan import PlannedExercise
from loadstar.training.engine.prescribing import calculate_targets
from loadstar.training.engine.profile import TrainingProfile, is_above_experience
from loadstar.training.engine.resolution import resolve_session
from loadstar.training.engine.schedule import ScheduledSession, get_open_session
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.substitution import is_suitable, rank_replacements
from loadstar.training.engine.targets import TargetRule

MAX_ALTERNATIVE_COUNT = 8
# Above the length of any chain of harder variants.
UNRELATED_HARDER_RANK = 100
# A replacement that takes less of the load than this ranks last within its movement.
MIN_LOAD_FRACTION = 0.4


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
    for other in rank_swaps(state, exercise, session.profile, preferred_id):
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


def rank_swaps(
    state: PlanState, exercise: Exercise, profile: TrainingProfile, preferred_id: str | None = None
) -> list[Exercise]:
    """The replacements to offer a user who asks for one, the best first."""
    planned_ids = {slot.exercise_id for day in state.template.days for slot in day.slots}
    recent = state.get_history(exercise.id).recent
    is_after_miss = bool(recent) and recent[0].sets[-1].is_miss

    def get_rank(other: Exercise) -> tuple[int, ...]:
        # A lighter weight makes up for a harder variant.
        is_adjustable = (
            other.has_external_load and is_suitable(other, profile) and not is_after_miss
        )
        return (
            other.id != preferred_id,
            not (is_after_miss and _is_easier(exercise, other)),
            0 if is_adjustable else _rank_difficulty(exercise, other, profile),
            not is_suitable(other, profile),
            other.is_compound != exercise.is_compound,
            other.id not in profile.liked_exercise_ids,
            other.movement_pattern != exercise.movement_pattern,
            exercise.has_external_load and not other.has_external_load,
            other.id in planned_ids,
            _get_load_ratio(other, profile)
            < MIN_LOAD_FRACTION * _get_load_ratio(exercise, profile),
        )

    is_new = profile.experience == Experience.NEW
    replacements = (
        other
        for other in rank_replacements(exercise, profile)
        if other.id == preferred_id or not (is_new and other.min_experience == Experience.ADVANCED)
    )
    # The sort is stable, so the order of rank_replacements breaks ties.
    return sorted(replacements, key=get_rank)


def _get_load_ratio(exercise: Exercise, profile: TrainingProfile) -> float:
    """The typical weight of both hands or both sides together, over bodyweight."""
    if not exercise.has_external_load or exercise.bodyweight_ratios is None:
        return 0
    side_count = 2 if exercise.is_unilateral else 1
    return exercise.bodyweight_ratios[profile.experience] * exercise.implement_count * side_count


def _find_planned_exercise(
    state: PlanState, session: ScheduledSession, exercise_id: str
) -> PlannedExercise | None:
    exercises = resolve_session(state, session, calculate_targets(state, [session])).exercises
    return next((item for item in exercises if item.exercise_id == exercise_id), None)


def _rank_difficulty(exercise: Exercise, other: Exercise, profile: TrainingProfile) -> int:
    """0 unless `other` is harder than `exercise`. Its harder variants precede other hard ones."""
    step_count = _count_steps_harder(exercise, other)
    return step_count or (UNRELATED_HARDER_RANK if is_above_experience(other, profile) else 0)


def _is_easier(exercise: Exercise, other: Exercise) -> bool:
    """Two weighted movements differ, and neither is a version of the other."""
    is_version = other.movement_pattern == exercise.movement_pattern or not other.has_external_load
    return is_version and _count_steps_harder(other, exercise) > 0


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
    if _is_easier(exercise, other):
        return "Easier version"
    if other.movement_pattern == exercise.movement_pattern:
        return "Same movement"
    return "Same muscle"
