"""Decides the targets and the set counts of a scheduled session."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.adjustments import SET_FRACTIONS, is_lightened
from loadstar.training.engine.loads import get_load_scale
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.scaling import calculate_set_quota, scale_day
from loadstar.training.engine.schedule import ScheduledSession
from loadstar.training.engine.slot_targets import (
    apply_session_request,
    calculate_slot_target,
    lighten_target,
    restore_slot_reps,
)
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.engine.template import Slot, TemplateDay, apply_session_edits
from loadstar.training.engine.timing import (
    Prescription,
    get_rest_seconds,
    trim_to_time_limit,
)
from loadstar.training.engine.warmups import build_warmups


def calculate_targets(state: PlanState, sessions: Iterable[ScheduledSession]) -> dict[str, Target]:
    """Each exercise's next target, as of the first of `sessions` that has it."""
    targets: dict[str, Target] = {}
    for session in sessions:
        for slot in session.day.slots:
            if slot.exercise_id not in targets:
                history = state.get_history(slot.exercise_id)
                target = calculate_slot_target(state, slot, session.date, history)
                targets[slot.exercise_id] = target
    return targets


def prescribe_slot(slot: Slot, target: Target, profile: TrainingProfile) -> Prescription:
    exercise = load_catalogue()[slot.exercise_id]
    warmups = build_warmups(exercise, target, get_load_scale(exercise, profile.load_settings))
    rest_seconds = get_rest_seconds(exercise, profile.session_minutes)
    return Prescription(exercise, target, warmups, slot.set_count, rest_seconds)


def prescribe_session(
    state: PlanState, session: ScheduledSession, targets: Mapping[str, Target]
) -> list[Prescription]:
    """The session before it is trimmed to its time limit."""
    prescriptions = [
        prescribe_slot(slot, _get_session_target(state, session, slot, targets), session.profile)
        for slot in _list_scaled_slots(state, session, targets)
    ]
    if session.is_started:
        return [_keep_remaining_sets(state, session, item) for item in prescriptions]
    return prescriptions


def trim_session(prescriptions: list[Prescription], profile: TrainingProfile) -> list[Prescription]:
    return trim_to_time_limit(
        prescriptions, profile.session_minutes, keeps_compounds=profile.is_glp1_mode
    )


def _list_scaled_slots(
    state: PlanState, session: ScheduledSession, targets: Mapping[str, Target]
) -> Sequence[Slot]:
    """The edits apply after the scaling, so a set count that the user chose is exact."""
    fractions = [SET_FRACTIONS[item] for item in session.adjustments if item in SET_FRACTIONS]
    if not fractions:
        return session.day.slots
    days = state.template.days
    day_index = session.sequence % len(days)
    usual_counts = [_count_usual_sets(state, day, targets) for day in days[: day_index + 1]]
    totals = [sum(counts.values()) for counts in usual_counts]
    quota = calculate_set_quota(totals, day_index, min(fractions))
    usual_day = _limit_set_counts(session.unedited_day, usual_counts[day_index])
    scaled_day = scale_day(usual_day, quota, keeps_compounds=state.profile.is_glp1_mode)
    edited_day = apply_session_edits(scaled_day, session.edits, session.profile)
    # A day keeps its last slot, also if an edit removes it. Another exercise then takes its place.
    slots = [slot for slot in edited_day.slots if session.day.get_slot(slot.exercise_id)]
    return slots or [replace(session.day.slots[0], set_count=scaled_day.set_count)]


def _get_session_target(
    state: PlanState, session: ScheduledSession, slot: Slot, targets: Mapping[str, Target]
) -> Target:
    exercise = load_catalogue()[slot.exercise_id]
    settings = state.profile.load_settings
    if session.is_started:
        history = state.get_history(exercise.id).exclude_sessions({session.id})
        target = calculate_slot_target(state, slot, session.date, history)
    else:
        target = restore_slot_reps(exercise, targets[exercise.id], slot, state.profile)
    if is_lightened(session.adjustments):
        target = lighten_target(exercise, target, settings, TargetRule.LIGHTENED)
    return apply_session_request(state, session.id, exercise, target)


def _limit_set_counts(day: TemplateDay, usual_counts: Mapping[str, int]) -> TemplateDay:
    """Keeps out of a scaled session the sets that the time limit usually trims."""
    slots = (
        replace(slot, set_count=usual_counts.get(slot.usual_exercise_id, slot.set_count))
        for slot in day.slots
    )
    return TemplateDay(day.name, tuple(slot for slot in slots if slot.set_count) or day.slots)


def _count_usual_sets(
    state: PlanState, day: TemplateDay, targets: Mapping[str, Target]
) -> dict[str, int]:
    """The working sets of each exercise of `day` with no override, 0 if all are trimmed."""
    prescriptions = []
    for slot in day.slots:
        target = targets.get(slot.exercise_id) or calculate_slot_target(
            state, slot, state.today, state.get_history(slot.exercise_id)
        )
        prescriptions.append(prescribe_slot(slot, target, state.profile))
    counts = {item.exercise.id: 0 for item in prescriptions}
    trimmed = trim_session(prescriptions, state.profile)
    return counts | {item.exercise.id: item.set_count for item in trimmed}


def _keep_remaining_sets(
    state: PlanState, session: ScheduledSession, prescription: Prescription
) -> Prescription:
    """A replacement made mid-session takes only the sets that remain."""
    slot = session.day.get_slot(prescription.exercise.id)
    replaced_ids = set(slot.replaced_exercise_ids if slot else ()) - {prescription.exercise.id}
    performed_set_count = 0
    for exercise_id in replaced_ids:
        if performance := state.get_history(exercise_id).get_performance(session.id):
            performed_set_count += len(performance.sets)
    return replace(prescription, set_count=max(1, prescription.set_count - performed_set_count))
