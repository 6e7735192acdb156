"""Proposes a starting weight for an exercise that takes over from a near-identical one."""

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.history import estimate_one_rep_max
from loadstar.training.engine.loads import get_load_scale, is_heavier
from loadstar.training.engine.overrides import RequestedTarget
from loadstar.training.engine.related_exercises import calculate_strength_ratio, is_related
from loadstar.training.engine.slot_targets import calculate_slot_target
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.engine.template import Slot, Template

# The weight on one machine or cable stack says little about the weight on another.
FREE_WEIGHT_TYPES = (LoadType.BARBELL, LoadType.DUMBBELL, LoadType.KETTLEBELL)


def carry_over_weights(state: PlanState, previous_template: Template) -> PlanState:
    """Request a weight for each never-performed exercise that replaced a performed one."""
    slots, previous_slots = _index_slots(state.template), _index_slots(previous_template)
    replaced_slots = [
        slot
        for exercise_id, slot in previous_slots.items()
        if exercise_id not in slots and state.get_history(exercise_id).recent
    ]
    requests = (
        _build_request(state, slot, replaced_slots)
        for exercise_id, slot in slots.items()
        if exercise_id not in previous_slots
    )
    return state.add_overrides(*filter(None, requests))


def _build_request(
    state: PlanState, slot: Slot, replaced_slots: list[Slot]
) -> RequestedTarget | None:
    """None unless a predecessor gives more than the first estimate."""
    catalogue = load_catalogue()
    exercise = catalogue[slot.exercise_id]
    previous_slot = next(
        (
            item
            for item in replaced_slots
            if _is_near_identical(exercise, catalogue[item.exercise_id])
        ),
        None,
    )
    if previous_slot is None:
        return None
    target, previous_target = _get_target(state, slot), _get_target(state, previous_slot)
    predecessor = catalogue[previous_slot.exercise_id]
    # An unfamiliar lift starts no harder than its predecessor, even if it usually allows more.
    ratio = min(1, calculate_strength_ratio(exercise, predecessor, state.profile.experience))
    last_set = previous_target.source_set or previous_target
    e1rm_kg = ratio * min(
        estimate_one_rep_max(previous_target.kg, previous_target.reps),
        estimate_one_rep_max(last_set.kg, last_set.reps) if last_set.reps else 0,
    )
    kg = get_load_scale(exercise, state.profile.load_settings).round_down(
        e1rm_kg / estimate_one_rep_max(1, target.reps)
    )
    if target.rule != TargetRule.FIRST_ESTIMATE or not is_heavier(kg, target.kg):
        return None
    return RequestedTarget(
        exercise.id,
        kg,
        target.reps,
        session_id=None,
        last_performed_session_id=None,
        predecessor_id=predecessor.id,
    )


def _is_near_identical(exercise: Exercise, other: Exercise) -> bool:
    return (
        is_related(exercise, other)
        and exercise.movement_pattern == other.movement_pattern
        and exercise.load_type == other.load_type
        and exercise.load_type in FREE_WEIGHT_TYPES
    )


def _get_target(state: PlanState, slot: Slot) -> Target:
    return calculate_slot_target(state, slot, state.today, state.get_history(slot.exercise_id))


def _index_slots(template: Template) -> dict[str, Slot]:
    return {slot.exercise_id: slot for day in template.days for slot in day.slots}
