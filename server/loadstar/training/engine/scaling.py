"""Reduces a day to a number of working sets, for life mode, a deload or low energy."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.template import MIN_SET_COUNT, Slot, TemplateDay


def calculate_set_quota(usual_set_counts: Sequence[int], day_index: int, fraction: float) -> int:
    """One day's share of the week's sets. The shares add up to the rounded weekly total."""
    earlier_count = sum(usual_set_counts[:day_index])
    running_count = earlier_count + usual_set_counts[day_index]
    return round(running_count * fraction) - round(earlier_count * fraction)


def scale_day(day: TemplateDay, set_count: int, *, keeps_compounds: bool) -> TemplateDay:
    """Level every exercise to two sets, then remove accessory sets, then compound sets."""
    slots = list(day.slots)
    for _ in range(day.set_count - max(1, set_count)):
        index = max(range(len(slots)), key=lambda index: (*_rank_removal(slots[index]), index))
        slot = slots[index]
        if slot.set_count > 1:
            slots[index] = replace(slot, set_count=slot.set_count - 1)
        elif keeps_compounds and load_catalogue()[slot.exercise_id].is_compound:
            break
        else:
            del slots[index]
    return TemplateDay(day.name, _move_single_set(slots, day))


def _move_single_set(slots: list[Slot], usual_day: TemplateDay) -> tuple[Slot, ...]:
    """An accessory reduced to one set gives it to the last exercise that has lost one."""
    *others, last = slots
    if (
        last.set_count > 1
        or last in usual_day.slots
        or load_catalogue()[last.exercise_id].is_compound
    ):
        return tuple(slots)
    for index, slot in reversed(list(enumerate(others))):
        if slot not in usual_day.slots:
            others[index] = replace(slot, set_count=slot.set_count + 1)
            return tuple(others)
    return tuple(slots)


def _rank_removal(slot: Slot) -> tuple[int, bool, bool]:
    """Higher ranks lose a set first."""
    is_accessory = not load_catalogue()[slot.exercise_id].is_compound
    surplus_count = max(0, slot.set_count - MIN_SET_COUNT)
    return surplus_count, is_accessory, is_accessory or slot.set_count > 1
