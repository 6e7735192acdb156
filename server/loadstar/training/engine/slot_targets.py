"""The target of one slot: the history's target, as the plan's overrides change it."""

import datetime as dt
from dataclasses import replace
from uuid import UUID

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.calibration import MAX_ROUNDING_FRACTION
from loadstar.training.engine.history import ExerciseHistory, estimate_one_rep_max
from loadstar.training.engine.loads import LoadSettings, get_load_scale, is_heavier
from loadstar.training.engine.next_target import calculate_next_target
from loadstar.training.engine.overrides import InjuryReturn, RequestedTarget, select_overrides
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.progression import progresses_reps_first
from loadstar.training.engine.reduction import reduce_target
from loadstar.training.engine.related_exercises import estimate_from_related
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.engine.template import Slot


def calculate_slot_target(
    state: PlanState, slot: Slot, date: dt.date, history: ExerciseHistory
) -> Target:
    exercise = load_catalogue()[slot.exercise_id]
    settings = state.profile.load_settings
    target = calculate_next_target(exercise, slot.starting_reps, history, state.profile, date)
    target = restore_slot_reps(exercise, target, slot, state.profile)
    if target.rule == TargetRule.FIRST_ESTIMATE:
        estimate = estimate_from_related(exercise, target, state.histories, state.profile)
        target = replace(target, related_estimate=estimate)
    if _is_returning_from_injury(state, exercise, history):
        target = lighten_target(exercise, target, settings, TargetRule.REDUCTION_AFTER_INJURY)

    for request in reversed(select_overrides(state.overrides, RequestedTarget)):
        is_current = request.last_performed_session_id == history.last_unlightened_session_id
        if request.exercise_id == exercise.id and request.session_id is None and is_current:
            return _apply_request(exercise, target, request, settings)
    return target


def apply_session_request(
    state: PlanState, session_id: UUID, exercise: Exercise, target: Target
) -> Target:
    for request in reversed(select_overrides(state.overrides, RequestedTarget)):
        if request.exercise_id == exercise.id and request.session_id == session_id:
            return _apply_request(exercise, target, request, state.profile.load_settings)
    return target


def lighten_target(
    exercise: Exercise, target: Target, settings: LoadSettings, rule: TargetRule
) -> Target:
    """10% easier. A target that a break or an injury already lowered is not lowered again."""
    if target.rule in (TargetRule.REDUCTION_AFTER_BREAK, TargetRule.REDUCTION_AFTER_INJURY):
        return target
    source_set = target.source_set
    # After an injury the 10% comes off what was last lifted, not off the progressed target.
    if rule == TargetRule.REDUCTION_AFTER_INJURY and source_set:
        if target.rule == TargetRule.STALL:
            return target
        if target.rule in (TargetRule.WEIGHT_PROGRESSION, TargetRule.REP_PROGRESSION):
            target = replace(target, kg=source_set.kg, reps=source_set.target_reps)
        elif target.rule == TargetRule.REPEAT_AFTER_MISS and not exercise.has_external_load:
            target = replace(target, reps=max(1, source_set.reps))
    return reduce_target(exercise, replace(target, rule=rule), get_load_scale(exercise, settings))


def convert_reps(exercise: Exercise, target: Target, reps: int, profile: TrainingProfile) -> Target:
    """The target of the same estimated effort at another rep count."""
    if not exercise.has_external_load or reps == target.reps:
        return replace(target, reps=reps)
    bodyweight_kg = profile.bodyweight_kg if exercise.is_added_to_bodyweight else 0
    e1rm_kg = estimate_one_rep_max(target.kg + bodyweight_kg, target.reps)
    kg = e1rm_kg / estimate_one_rep_max(1, reps) - bodyweight_kg
    scale = get_load_scale(exercise, profile.load_settings)
    lower_kg, nearest_kg = scale.round_down(kg), scale.round_to_nearest(kg)
    # With a coarse step, rounding down would halve a light dumbbell for three more reps.
    tolerance_kg = MAX_ROUNDING_FRACTION * (kg + bodyweight_kg)
    is_nearest_needed = reps > target.reps and nearest_kg - kg <= tolerance_kg < kg - lower_kg
    return replace(target, kg=nearest_kg if is_nearest_needed else lower_kg, reps=reps)


def restore_slot_reps(
    exercise: Exercise, target: Target, slot: Slot, profile: TrainingProfile
) -> Target:
    """A lift that progresses by weight returns to its slot's reps after a session at others."""
    settings = profile.load_settings
    if (
        target.reps == slot.starting_reps
        or target.rule == TargetRule.USER_REQUEST
        or not exercise.has_external_load
        or progresses_reps_first(exercise, settings)
        or not is_heavier(target.kg, get_load_scale(exercise, settings).min_kg)
    ):
        return target
    converted = convert_reps(exercise, target, slot.starting_reps, profile)
    return replace(converted, rule=TargetRule.REP_RANGE_CHANGE)


def _is_returning_from_injury(
    state: PlanState, exercise: Exercise, history: ExerciseHistory
) -> bool:
    return bool(history.recent) and any(
        item.body_region in exercise.body_regions and history.recent[0].date < item.date
        for item in select_overrides(state.overrides, InjuryReturn)
    )


def _apply_request(
    exercise: Exercise, target: Target, request: RequestedTarget, settings: LoadSettings
) -> Target:
    kg = get_load_scale(exercise, settings).round_to_nearest(request.kg)
    return Target(
        kg,
        request.reps,
        TargetRule.USER_REQUEST,
        target.source_set,
        earlier_set_count=request.earlier_set_count,
        predecessor_id=request.predecessor_id,
    )
