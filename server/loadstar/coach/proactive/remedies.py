"""Chooses the change to propose for a stalled lift. Each function returns None if none fits."""

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.loads import get_load_scale, is_heavier
from loadstar.training.engine.operations import ModifyExercise, ReplaceExercise
from loadstar.training.engine.profile import is_eligible, is_paused
from loadstar.training.engine.schedule import ScheduledSession
from loadstar.training.engine.substitution import find_substitute
from loadstar.training.engine.targets import Target

REP_RANGE_STEP = 3
# From this many reps the new range is lower. Below it, the new range is higher.
HIGH_REP_COUNT = 10


def find_rep_range(
    session: ScheduledSession, exercise: Exercise, target: Target
) -> ModifyExercise | None:
    """A new rep range keeps the effort by changing the weight, so it needs a weight to change."""
    min_kg = get_load_scale(exercise, session.profile.load_settings).min_kg
    if not exercise.has_external_load or not is_heavier(target.kg, min_kg):
        return None
    step = REP_RANGE_STEP if target.reps < HIGH_REP_COUNT else -REP_RANGE_STEP
    return ModifyExercise("modify_exercise", exercise.id, reps=target.reps + step)


def find_variant(session: ScheduledSession, exercise: Exercise) -> ReplaceExercise | None:
    """Never the harder variant, which would not help with a lift that is already too hard."""
    excluded_ids = {slot.exercise_id for slot in session.day.slots}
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
