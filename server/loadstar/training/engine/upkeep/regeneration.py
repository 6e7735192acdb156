"""Adapts a template to a new schedule or new equipment, and keeps the results of upkeep."""

import math
from dataclasses import replace

from loadstar.training.engine.generation import generate_template
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import Template
from loadstar.training.engine.upkeep.additions import MAJOR_MUSCLES, MINOR_MUSCLES, SetAllocator
from loadstar.training.engine.upkeep.week import UsualWeek
from loadstar.training.engine.volume import MIN_WEEKLY_SETS


def regenerate_template(state: PlanState) -> Template:
    """Rotations return where eligible, and added sets where they fit and are still needed."""
    record = state.template.upkeep
    template = generate_template(
        state.profile, state.template.edits, record.rotations, state.template.familiar_exercise_ids
    )
    week = UsualWeek(replace(state, template=template))
    allocator = SetAllocator(week, template.days)
    added_set_counts = {}
    for muscle in (*MAJOR_MUSCLES, *MINOR_MUSCLES):
        if muscle in record.added_set_counts and muscle not in allocator.displaced_muscles:
            shortfall = math.ceil(MIN_WEEKLY_SETS - week.count_weekly_sets(allocator.days)[muscle])
            if count := allocator.add_sets(muscle, min(shortfall, record.added_set_counts[muscle])):
                added_set_counts[muscle] = count
    record = replace(record, added_set_counts=added_set_counts, reported_trim_counts={})
    return replace(template, days=tuple(allocator.days), upkeep=record)


def trim_template(state: PlanState) -> Template:
    """The same days with only the sets that fit the user's minutes."""
    week = UsualWeek(state)
    days = []
    for day in state.template.days:
        counts = week.count_trimmed_day(day)
        slots = (slot for slot in day.slots if slot.exercise_id in counts)
        resized = (replace(slot, set_count=counts[slot.exercise_id]) for slot in slots)
        days.append(replace(day, slots=tuple(resized)))
    record = replace(state.template.upkeep, reported_trim_counts={})
    return replace(state.template, days=tuple(days), upkeep=record)
