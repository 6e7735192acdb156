"""Chooses the change to propose for a stalled lift. Each function returns None if none fits."""

from collections.abc import Collection

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import UNWEIGHTED_LOAD_TYPES, Exercise
from loadstar.training.engine.loads import is_heavier
from loadstar.training.engine.operations import ModifyExercise, ReplaceExercise
from loadstar.training.engine.profile import is_eligible, is_paused
from loadstar.training.engine.schedule import ScheduledSession
from loadstar.training.engine.slot_targets import convert_reps
from loadstar.training.engine.substitution import find_substitute, rank_replacements
from loadstar.training.engine.targets import Target

REP_COUNTS = (5, 8, 10, 12, 15)
MIN_REP_DIFFERENCE = 2
MIN_ISOLATION_REPS = 10
# From this many reps, a compound's new range is lower. Below it, the new range is higher.
HIGH_REP_COUNT = 10


def find_rep_range(
    session: ScheduledSession, exercise: Exercise, target: Target
) -> ModifyExercise | None:
    """A new rep range keeps the effort by changing the weight, so it needs a weight to change."""
    if not exercise.has_external_load:
        return None
    higher = [reps for reps in REP_COUNTS if reps >= target.reps + MIN_REP_DIFFERENCE]
    lower = [reps for reps in reversed(REP_COUNTS) if reps <= target.reps - MIN_REP_DIFFERENCE]
    if not exercise.is_compound:
        candidates = [reps for reps in higher + lower if reps >= MIN_ISOLATION_REPS]
    else:
        candidates = lower + higher if target.reps >= HIGH_REP_COUNT else higher
    for reps in candidates:
        kg = convert_reps(exercise, target, reps, session.profile).kg
        if is_heavier(abs(kg - target.kg), 0):
            return ModifyExercise("modify_exercise", exercise.id, reps=reps)
    return None


def find_easier_variant(session: ScheduledSession, exercise: Exercise) -> ReplaceExercise | None:
    """Only for an exercise with no weight to take off."""
    if exercise.load_type not in UNWEIGHTED_LOAD_TYPES:
        return None
    easier = (
        other
        for other in rank_replacements(exercise, session.profile)
        if other.harder_variant_id == exercise.id and session.day.get_slot(other.id) is None
    )
    replacement = next(easier, None)
    return _build_replacement(exercise, replacement) if replacement else None


def find_variant(
    session: ScheduledSession, exercise: Exercise, stalled_ids: Collection[str]
) -> ReplaceExercise | None:
    """Never the harder variant or one of `stalled_ids`, neither of which would help."""
    excluded_ids = {slot.exercise_id for slot in session.day.slots}.union(stalled_ids)
    if exercise.harder_variant_id:
        excluded_ids.add(exercise.harder_variant_id)
    substitute = find_substitute(exercise, session.profile, excluded_ids)
    return _build_replacement(exercise, substitute) if substitute else None


def find_harder_variant(session: ScheduledSession, exercise: Exercise) -> ReplaceExercise | None:
    """The catalogue's harder variant, or else a substitute with another kind of weight."""
    profile = session.profile
    taken_ids = {slot.exercise_id for slot in session.day.slots}
    if exercise.harder_variant_id and exercise.harder_variant_id not in taken_ids:
        harder = load_catalogue()[exercise.harder_variant_id]
        if is_eligible(harder, profile) and not is_paused(harder, profile):
            return _build_replacement(exercise, harder)

    limited_ids = {
        other.id
        for other in load_catalogue().values()
        if not other.has_external_load or other.load_type == exercise.load_type
    }
    substitute = find_substitute(exercise, profile, taken_ids | limited_ids)
    return _build_replacement(exercise, substitute) if substitute else None


def _build_replacement(exercise: Exercise, replacement: Exercise) -> ReplaceExercise:
    return ReplaceExercise("replace_exercise", exercise.id, replacement.id)
