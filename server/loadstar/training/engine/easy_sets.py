"""Finds a heavier dumbbell to offer when adding reps is plainly too slow."""

from loadstar.exercises.types import Exercise
from loadstar.training.engine.history import (
    OPEN_ENDED_RIR,
    ExerciseHistory,
    PerformedSet,
    estimate_one_rep_max,
)
from loadstar.training.engine.loads import LoadSettings, get_load_scale, is_heavier
from loadstar.training.engine.progression import (
    EXTENDED_REP_LIMIT,
    REPS_AFTER_WEIGHT_INCREASE,
    progresses_reps_first,
)
from loadstar.training.engine.targets import Target, TargetRule

# One session is evidence enough if a set exceeded its target by this many reps.
MIN_SURPLUS_REPS = 3
# The reps in reserve that the offered weight is expected to leave.
EXPECTED_RIR = 2


def find_heavier_target(
    exercise: Exercise, history: ExerciseHistory, target: Target, settings: LoadSettings
) -> Target | None:
    """A target to propose in place of the progressed `target`, or None if that is heavy enough."""
    last_set = target.source_set
    if (
        last_set is None
        or target.rule not in (TargetRule.REP_PROGRESSION, TargetRule.WEIGHT_PROGRESSION)
        or not exercise.has_external_load
        or not progresses_reps_first(exercise, settings)
        or not _is_plainly_easy(last_set, history)
    ):
        return None
    scale = get_load_scale(exercise, settings)
    max_reps = min(last_set.reps, EXTENDED_REP_LIMIT) + OPEN_ENDED_RIR
    estimated_kg = estimate_one_rep_max(last_set.kg, max_reps) / estimate_one_rep_max(
        1, REPS_AFTER_WEIGHT_INCREASE + EXPECTED_RIR
    )
    kg = max(scale.round_down(estimated_kg), scale.get_next_heavier(last_set.kg))
    if not is_heavier(kg, target.kg):
        return None
    return Target(kg, REPS_AFTER_WEIGHT_INCREASE, TargetRule.WEIGHT_PROGRESSION, last_set)


def _is_plainly_easy(last_set: PerformedSet, history: ExerciseHistory) -> bool:
    """Easy with a set well above its target, or easy at this weight in two sessions in a row."""
    if not last_set.is_easy:
        return False
    latest, *earlier = (item for item in history.recent if not item.is_lightened)
    has_surplus = any(
        item.is_easy
        and item.reps >= item.target_reps + MIN_SURPLUS_REPS
        and not is_heavier(last_set.kg, item.kg)
        for item in latest.sets
    )
    if has_surplus or not earlier:
        return has_surplus
    previous_set = earlier[0].sets[-1]
    return previous_set.is_easy and not is_heavier(last_set.kg, previous_set.kg)
