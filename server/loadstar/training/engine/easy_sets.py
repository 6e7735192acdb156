"""Finds a heavier target to offer when the progressed one is plainly too light."""

from loadstar.exercises.types import Exercise
from loadstar.training.engine.history import (
    OPEN_ENDED_RIR,
    ExerciseHistory,
    Performance,
    PerformedSet,
    estimate_one_rep_max,
)
from loadstar.training.engine.loads import LoadSettings, get_load_scale, is_heavier
from loadstar.training.engine.progression import (
    EXTENDED_REP_LIMIT,
    REPS_AFTER_WEIGHT_INCREASE,
    progress_target,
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
    is_progressed = target.rule in (TargetRule.REP_PROGRESSION, TargetRule.WEIGHT_PROGRESSION)
    if last_set is None or not (is_progressed and last_set.is_easy and exercise.has_external_load):
        return None
    latest, *earlier = (item for item in history.recent if not item.is_lightened)
    top_set = max(filter(_is_success, latest.sets), key=lambda item: item.kg, default=last_set)
    if is_heavier(top_set.kg, target.kg) and not latest.is_imported:
        # The user ended on lighter sets by choice, and `target` progressed from those.
        return progress_target(exercise, top_set, target.reps, settings)
    if not progresses_reps_first(exercise, settings) or not _is_plainly_easy(
        last_set, latest, earlier
    ):
        return None
    heavier = _estimate_heavier_target(exercise, last_set, settings)
    return heavier if is_heavier(heavier.kg, target.kg) else None


def _is_success(performed_set: PerformedSet) -> bool:
    return not performed_set.is_miss and performed_set.rir != 0


def _estimate_heavier_target(
    exercise: Exercise, last_set: PerformedSet, settings: LoadSettings
) -> Target:
    """At least the next weight, if there is one."""
    scale = get_load_scale(exercise, settings)
    max_reps = min(last_set.reps, EXTENDED_REP_LIMIT) + OPEN_ENDED_RIR
    estimated_kg = estimate_one_rep_max(last_set.kg, max_reps) / estimate_one_rep_max(
        1, REPS_AFTER_WEIGHT_INCREASE + EXPECTED_RIR
    )
    kg = max(scale.round_down(estimated_kg), scale.get_next_heavier(last_set.kg))
    return Target(kg, REPS_AFTER_WEIGHT_INCREASE, TargetRule.WEIGHT_PROGRESSION, last_set)


def _is_plainly_easy(
    last_set: PerformedSet, latest: Performance, earlier: list[Performance]
) -> bool:
    """Easy with a set well above its target, or easy at this weight in two sessions in a row."""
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
