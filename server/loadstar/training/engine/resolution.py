"""Resolves template, overrides and history into dated sessions and sets."""

from collections.abc import Iterable, Mapping
from dataclasses import replace
from uuid import UUID, uuid5

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LoadType
from loadstar.training.engine.calibration import calibrate_target
from loadstar.training.engine.history import ExerciseHistory
from loadstar.training.engine.loads import get_load_scale
from loadstar.training.engine.next_target import calculate_next_target
from loadstar.training.engine.plan import (
    PlannedExercise,
    PlannedSet,
    ResolvedPlan,
    ResolvedSession,
    SetKind,
)
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.reasons import explain_target
from loadstar.training.engine.schedule import ScheduledSession, schedule_sessions
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.engine.template import Slot
from loadstar.training.engine.timing import (
    WARMUP_REST_SECONDS,
    Prescription,
    estimate_minutes,
    get_rest_seconds,
    trim_to_time_limit,
)
from loadstar.training.engine.warmups import build_warmups


def resolve_plan(state: PlanState) -> ResolvedPlan:
    """The same `state` always gives the same sessions and sets, with the same ids."""
    scheduled = schedule_sessions(state)
    targets = calculate_targets(state, scheduled)
    sessions = tuple(resolve_session(state, session, targets) for session in scheduled)
    return ResolvedPlan(sessions, targets)


def calculate_targets(state: PlanState, sessions: Iterable[ScheduledSession]) -> dict[str, Target]:
    """Each exercise's next target, as of its first unstarted session. Later ones repeat it."""
    targets: dict[str, Target] = {}
    for session in sorted(sessions, key=lambda session: session.is_started):
        for slot in session.day.slots:
            if slot.exercise_id not in targets:
                history = state.get_history(slot.exercise_id)
                targets[slot.exercise_id] = _calculate_target(state, session, slot, history)
    return targets


def resolve_session(
    state: PlanState, session: ScheduledSession, targets: Mapping[str, Target]
) -> ResolvedSession:
    prescriptions = [
        _prescribe_started_slot(state, session, slot)
        if session.is_started
        else prescribe_slot(slot, targets[slot.exercise_id], state.profile)
        for slot in session.day.slots
    ]
    return _build_session(state, session, prescriptions)


def prescribe_slot(slot: Slot, target: Target, profile: TrainingProfile) -> Prescription:
    exercise = load_catalogue()[slot.exercise_id]
    warmups = build_warmups(exercise, target, get_load_scale(exercise, profile.load_settings))
    rest_seconds = get_rest_seconds(exercise, profile.session_minutes)
    return Prescription(exercise, target, warmups, slot.set_count, rest_seconds)


def _calculate_target(
    state: PlanState, session: ScheduledSession, slot: Slot, history: ExerciseHistory
) -> Target:
    exercise = load_catalogue()[slot.exercise_id]
    return calculate_next_target(exercise, slot.starting_reps, history, state.profile, session.date)


def _prescribe_started_slot(
    state: PlanState, session: ScheduledSession, slot: Slot
) -> Prescription:
    """A replacement made mid-session takes only the sets that remain."""
    performed_set_count = 0
    for exercise_id in set(slot.replaced_exercise_ids) - {slot.exercise_id}:
        if performance := state.get_history(exercise_id).get_performance(session.id):
            performed_set_count += len(performance.sets)
    remaining_slot = replace(slot, set_count=max(1, slot.set_count - performed_set_count))
    history = state.get_history(slot.exercise_id).exclude_sessions({session.id})
    target = _calculate_target(state, session, slot, history)
    return prescribe_slot(remaining_slot, target, state.profile)


def _build_session(
    state: PlanState, session: ScheduledSession, prescriptions: list[Prescription]
) -> ResolvedSession:
    trimmed = trim_to_time_limit(prescriptions, state.profile.session_minutes)
    return ResolvedSession(
        id=session.id,
        sequence=session.sequence,
        date=session.date,
        name=session.day.name,
        is_started=session.is_started,
        estimated_minutes=estimate_minutes(trimmed),
        trimmed_set_count=sum(item.set_count for item in prescriptions)
        - sum(item.set_count for item in trimmed),
        exercises=tuple(_build_exercise(state, session.id, item) for item in trimmed),
    )


def _build_exercise(
    state: PlanState, session_id: UUID, prescription: Prescription
) -> PlannedExercise:
    exercise, target = prescription.exercise, prescription.target
    settings = state.profile.load_settings
    scale = get_load_scale(exercise, settings)
    is_calibration = exercise.has_external_load and target.rule == TargetRule.FIRST_ESTIMATE
    working_targets = [target] * prescription.set_count

    performance = state.get_history(exercise.id).get_performance(session_id)
    if is_calibration and performance:
        first_set = performance.sets[0]
        target = calibrate_target(first_set, target.reps, scale)
        working_targets = [
            original if order == first_set.order else target
            for order, original in enumerate(working_targets)
        ]

    def build_set(kind: SetKind, order: int, kg: float, reps: int) -> PlannedSet:
        set_id = uuid5(session_id, f"{exercise.id}/{kind}/{order}")
        if exercise.load_type == LoadType.HOLD:
            return PlannedSet(set_id, kind, order, kg, 0, reps)
        return PlannedSet(set_id, kind, order, kg, reps, None)

    warmup_sets = [
        build_set(SetKind.WARMUP, order, warmup.kg, warmup.reps)
        for order, warmup in enumerate(prescription.warmups)
    ]
    working_sets = [
        build_set(SetKind.WORKING, order, working.kg, working.reps)
        for order, working in enumerate(working_targets)
    ]
    return PlannedExercise(
        exercise_id=exercise.id,
        reason=explain_target(exercise, target, settings.weight_unit),
        is_calibration=is_calibration and performance is None,
        rest_seconds=prescription.rest_seconds,
        warmup_rest_seconds=WARMUP_REST_SECONDS,
        min_kg=scale.min_kg,
        step_kg=scale.step_kg,
        sets=(*warmup_sets, *working_sets),
    )
