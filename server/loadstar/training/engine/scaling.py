"""Reduces a session to a number of working sets, for life mode, a deload or low energy."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.training.engine.timing import MIN_COMPOUND_SET_COUNT, Prescription, count_sets


def calculate_set_quota(usual_set_counts: Sequence[int], day_index: int, fraction: float) -> int:
    """One day's share of the week's sets. The shares add up to the rounded weekly total."""
    earlier_count = sum(usual_set_counts[:day_index])
    running_count = earlier_count + usual_set_counts[day_index]
    return round(running_count * fraction) - round(earlier_count * fraction)


def scale_to_set_count(
    prescriptions: Sequence[Prescription], set_count: int, *, keeps_compounds: bool
) -> list[Prescription]:
    """Level every exercise to two sets, then remove accessory sets, then compound sets."""
    scaled = list(prescriptions)
    while count_sets(scaled) > max(1, set_count):
        index = max(range(len(scaled)), key=lambda index: (*_rank_removal(scaled[index]), index))
        item = scaled[index]
        if item.set_count > 1:
            scaled[index] = replace(item, set_count=item.set_count - 1)
        elif keeps_compounds and item.exercise.is_compound:
            break
        else:
            del scaled[index]
    return scaled


def _rank_removal(item: Prescription) -> tuple[int, bool, bool]:
    """Higher ranks lose a set first."""
    is_accessory = not item.exercise.is_compound
    surplus_count = max(0, item.set_count - MIN_COMPOUND_SET_COUNT)
    return surplus_count, is_accessory, is_accessory or item.set_count > 1
