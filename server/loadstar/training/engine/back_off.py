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


def remove_back_off_sets(performance: Performance) -> Performance:
    """The sets that decide the next target. Back-off sets are lighter on purpose.

    A set lifted heavier than its back-off target counts, against the target that was missed.
    """
    sets: list[PerformedSet] = []
    miss: PerformedSet | None = None
    for item in performance.sets:
        if miss is None or not is_heavier(miss.target_kg, item.target_kg):
            sets.append(item)
            miss = item if item.is_miss else miss
        elif is_heavier(item.kg, item.target_kg):
            sets.append(replace(item, target_kg=miss.target_kg, target_reps=miss.target_reps))
    return replace(performance, sets=tuple(sets))
