"""Back-off sets: after a miss, an exercise's remaining sets in that session are 10% lighter."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.exercises.types import Exercise
from loadstar.training.engine.history import Performance, PerformedSet
from loadstar.training.engine.loads import LoadScale, is_heavier
from loadstar.training.engine.reduction import reduce_target
from loadstar.training.engine.targets import Target, TargetRule


def calculate_back_off_target(
    exercise: Exercise, target: Target, performed_sets: Sequence[PerformedSet], scale: LoadScale
) -> Target | None:
    """The target of the sets that follow `performed_sets`, or None if `target` still applies."""
    missed_set = next((item for item in reversed(performed_sets) if item.is_miss), None)
    if missed_set is None or not exercise.has_external_load:
        return None
    missed_target = Target(missed_set.kg, target.reps, TargetRule.BACK_OFF, missed_set)
    back_off = reduce_target(exercise, missed_target, scale)
    if is_heavier(missed_set.kg, target.kg) or not is_heavier(target.kg, back_off.kg):
        return None
    # At the lightest weight `reduce_target` removes reps, which a back-off set keeps.
    return replace(back_off, reps=max(back_off.reps, target.reps))


def remove_back_off_sets(
    exercise: Exercise, performance: Performance, scale: LoadScale
) -> Performance:
    """The sets that decide the next target.

    After a miss, a set at or below the back-off weight is lighter on purpose, and a heavier one is
    judged against the target that was missed. The weight lifted decides this, because a set that
    was logged offline still carries the missed target.
    """
    sets: list[PerformedSet] = []
    for item in performance.sets:
        miss = next((earlier for earlier in reversed(sets) if earlier.is_miss), None)
        if miss is None:
            sets.append(item)
        elif not _is_back_off_set(exercise, item, miss, scale):
            sets.append(_restore_missed_target(item, miss))
    return replace(performance, sets=tuple(sets))


def _is_back_off_set(
    exercise: Exercise, performed_set: PerformedSet, miss: PerformedSet, scale: LoadScale
) -> bool:
    missed_target = Target(miss.target_kg, miss.target_reps, TargetRule.BACK_OFF)
    back_off = calculate_back_off_target(exercise, missed_target, [miss], scale)
    return back_off is not None and not is_heavier(performed_set.kg, back_off.kg)


def _restore_missed_target(performed_set: PerformedSet, miss: PerformedSet) -> PerformedSet:
    if is_heavier(miss.target_kg, performed_set.target_kg):
        return replace(performed_set, target_kg=miss.target_kg, target_reps=miss.target_reps)
    return performed_set
