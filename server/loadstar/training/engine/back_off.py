"""Back-off sets: after a miss, an exercise's remaining sets in that session are 10% lighter."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.exercises.types import Exercise
from loadstar.training.engine.history import Performance, PerformedSet
from loadstar.training.engine.loads import LoadScale, is_heavier
from loadstar.training.engine.reduction import calculate_lighter_kg
from loadstar.training.engine.targets import Target, TargetRule


def calculate_back_off_target(
    exercise: Exercise, target: Target, performed_sets: Sequence[PerformedSet], scale: LoadScale
) -> Target | None:
    """The target of the sets that follow `performed_sets`, or None if `target` still applies."""
    missed_set = next((item for item in reversed(performed_sets) if item.is_miss), None)
    if missed_set is None or not exercise.has_external_load:
        return None
    kg = calculate_lighter_kg(missed_set.kg, scale)
    if is_heavier(missed_set.kg, target.kg) or not is_heavier(target.kg, kg):
        return None
    return Target(kg, target.reps, TargetRule.BACK_OFF, missed_set)


def remove_back_off_sets(performance: Performance) -> Performance:
    """The sets that decide the next target. Back-off sets are lighter on purpose.

    A set lifted heavier than its back-off target counts, against the target that was missed.
    """
    sets: list[PerformedSet] = []
    missed_target_kg = 0.0
    for item in performance.sets:
        if not is_heavier(missed_target_kg, item.target_kg):
            sets.append(item)
        elif is_heavier(item.kg, item.target_kg):
            sets.append(replace(item, target_kg=missed_target_kg))
        if item.is_miss:
            missed_target_kg = max(missed_target_kg, item.target_kg)
    return replace(performance, sets=tuple(sets))
