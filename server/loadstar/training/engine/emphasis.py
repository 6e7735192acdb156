"""Applies a phase's training emphasis to a session that already fits its time limit."""

from dataclasses import replace

from loadstar.exercises.types import Muscle
from loadstar.training.engine.adjustments import EmphasisKind, is_lightened, is_scaled
from loadstar.training.engine.operations import AddExercise, ModifyExercise
from loadstar.training.engine.overrides import get_emphasis_on
from loadstar.training.engine.schedule import ScheduledSession
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import MIN_SET_COUNT
from loadstar.training.engine.timing import Prescription, estimate_minutes
from loadstar.training.engine.volume import MAX_WEEKLY_SETS, count_sets_by_muscle

CHANGED_EXERCISE_COUNT = 2
REST_REDUCTION_SECONDS = 15
MIN_REST_SECONDS = 45


def apply_emphasis(
    state: PlanState, session: ScheduledSession, prescriptions: list[Prescription]
) -> list[Prescription]:
    """Changes no exercise and no target, and no set count that the user chose."""
    emphasis = get_emphasis_on(state.overrides, session.date)
    # A scaled session is scaled from the usual plan, so the two changes never compound.
    if emphasis is None or is_scaled(session.adjustments):
        return prescriptions
    if emphasis.emphasis == EmphasisKind.KEEP_STRENGTH:
        return _remove_sets(state, session, prescriptions)
    if session.injured_regions or is_lightened(session.adjustments):
        return prescriptions
    return _add_sets(state, session, prescriptions)


def _remove_sets(
    state: PlanState, session: ScheduledSession, prescriptions: list[Prescription]
) -> list[Prescription]:
    """Take a set from the last exercises, which keep two. The first exercise is spared."""
    reducible = [item for item in reversed(prescriptions[1:]) if item.set_count > 1]
    # An exercise goes down to one set, or a compound loses a set in GLP-1 mode, only in a session
    # that has no other candidate.
    candidates = [
        item
        for item in reducible
        if item.set_count > MIN_SET_COUNT
        and not (item.exercise.is_compound and state.profile.is_glp1_mode)
    ] or reducible[:1]
    for exercise_id in _select_exercise_ids(state, session, candidates):
        prescriptions = _change_set_count(prescriptions, exercise_id, -1)
    return prescriptions


def _add_sets(
    state: PlanState, session: ScheduledSession, prescriptions: list[Prescription]
) -> list[Prescription]:
    """Give a set to the least-trained muscles, with shorter rests if it does not fit otherwise."""
    weekly_counts = _count_weekly_sets(state)
    # Leaves room for one more set on every day of the week.
    max_count = MAX_WEEKLY_SETS - len(state.template.days)
    candidates = [
        item for item in prescriptions if weekly_counts[item.exercise.primary_muscle] <= max_count
    ]
    # Core always has few direct sets, so it would take every addition.
    candidates.sort(
        key=lambda item: (
            item.exercise.primary_muscle == Muscle.CORE,
            weekly_counts[item.exercise.primary_muscle],
        )
    )
    has_usual_rests = True
    for exercise_id in _select_exercise_ids(state, session, candidates):
        extended = _change_set_count(prescriptions, exercise_id, 1)
        if _fits_time_limit(extended, session):
            prescriptions = extended
        elif has_usual_rests and _fits_time_limit(_shorten_rests(extended), session):
            prescriptions, has_usual_rests = _shorten_rests(extended), False
    return prescriptions


def _select_exercise_ids(
    state: PlanState, session: ScheduledSession, candidates: list[Prescription]
) -> list[str]:
    """The first candidates, one for each muscle, less those whose set count the user chose."""
    ids_by_muscle: dict[Muscle, str] = {}
    for item in candidates:
        ids_by_muscle.setdefault(item.exercise.primary_muscle, item.exercise.id)
    operations = [*(edit.operation for edit in state.template.edits), *session.edits]
    fixed_ids = {
        operation.exercise_id
        for operation in operations
        if isinstance(operation, AddExercise | ModifyExercise) and operation.set_count
    }
    selected_ids = list(ids_by_muscle.values())[:CHANGED_EXERCISE_COUNT]
    return [exercise_id for exercise_id in selected_ids if exercise_id not in fixed_ids]


def _count_weekly_sets(state: PlanState) -> dict[Muscle, float]:
    return count_sets_by_muscle(
        (slot.exercise_id, slot.set_count) for day in state.template.days for slot in day.slots
    )


def _change_set_count(
    prescriptions: list[Prescription], exercise_id: str, difference: int
) -> list[Prescription]:
    return [
        replace(item, set_count=item.set_count + difference)
        if item.exercise.id == exercise_id
        else item
        for item in prescriptions
    ]


def _shorten_rests(prescriptions: list[Prescription]) -> list[Prescription]:
    return [
        replace(
            item, rest_seconds=max(MIN_REST_SECONDS, item.rest_seconds - REST_REDUCTION_SECONDS)
        )
        for item in prescriptions
    ]


def _fits_time_limit(prescriptions: list[Prescription], session: ScheduledSession) -> bool:
    return estimate_minutes(prescriptions) <= session.profile.session_minutes
