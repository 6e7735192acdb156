"""Resolves template, overrides and history into dated sessions and sets."""

from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID, uuid5

from loadstar.exercises.types import LoadType
from loadstar.training.engine.adjustments import is_lightened, is_scaled
from loadstar.training.engine.back_off import calculate_back_off_target
from loadstar.training.engine.calibration import calibrate_target
from loadstar.training.engine.emphasis import emphasize_session
from loadstar.training.engine.loads import get_load_scale
from loadstar.training.engine.plan import (
    PlannedExercise,
    PlannedSet,
    ResolvedPlan,
    ResolvedSession,
    SetKind,
)
from loadstar.training.engine.prescribing import calculate_targets, prescribe_session, trim_session
from loadstar.training.engine.profile import is_paused
from loadstar.training.engine.reasons import explain_target
from loadstar.training.engine.schedule import ScheduledSession, schedule_sessions
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.engine.timing import (
    WARMUP_REST_SECONDS,
    Prescription,
    count_sets,
    estimate_minutes,
)


def resolve_plan(state: PlanState) -> ResolvedPlan:
    """The same `state` always gives the same sessions and sets, with the same ids."""
    scheduled = schedule_sessions(state)
    targets = calculate_targets(state, scheduled)
    sessions = tuple(resolve_session(state, session, targets) for session in scheduled)
    return ResolvedPlan(sessions, targets)


def resolve_session(
    state: PlanState, session: ScheduledSession, targets: Mapping[str, Target]
) -> ResolvedSession:
    prescriptions = prescribe_session(state, session, targets)
    timed = _list_timed(prescriptions, session)
    unpaused = _drop_paused_if_over_time(timed, session)
    trimmed = trim_session(_limit_to_usual_sets(state, session, targets, unpaused), session.profile)
    extras = [item for item in prescriptions if item not in timed]
    exercise_ids = [item.exercise.id for item in prescriptions]
    emphasized = emphasize_session(state, session, trimmed)
    planned = sorted(emphasized + extras, key=lambda item: exercise_ids.index(item.exercise.id))
    return ResolvedSession(
        id=session.id,
        sequence=session.sequence,
        date=session.date,
        name=session.day.name,
        is_started=session.is_started,
        adjustments=session.adjustments,
        estimated_minutes=estimate_minutes(
            item for item in planned if not is_paused(item.exercise, state.profile)
        ),
        trimmed_set_count=count_sets(unpaused) - count_sets(trimmed),
        dropped_paused_set_count=count_sets(timed) - count_sets(unpaused),
        exercises=tuple(_build_exercise(state, session.id, item) for item in planned),
        usual_exercise_ids={slot.exercise_id: slot.usual_exercise_id for slot in session.day.slots},
    )


def _list_timed(prescriptions: list[Prescription], session: ScheduledSession) -> list[Prescription]:
    """A user who adds an exercise mid-session has chosen to stay longer."""
    extra_ids = {
        slot.exercise_id
        for slot in session.day.slots
        if slot.usual_exercise_id in session.extra_exercise_ids
    }
    return [item for item in prescriptions if item.exercise.id not in extra_ids]


def _limit_to_usual_sets(
    state: PlanState,
    session: ScheduledSession,
    targets: Mapping[str, Target],
    prescriptions: list[Prescription],
) -> list[Prescription]:
    """Easier targets take less time, which must not bring back sets that are usually trimmed."""
    if not is_lightened(session.adjustments) or is_scaled(session.adjustments):
        return prescriptions
    usual = prescribe_session(state, replace(session, adjustments=()), targets)
    unpaused = _drop_paused_if_over_time(_list_timed(usual, session), session)
    trimmed = trim_session(unpaused, session.profile)
    set_counts = {item.exercise.id: item.set_count for item in trimmed}
    return [
        replace(item, set_count=min(item.set_count, set_counts[item.exercise.id]))
        for item in prescriptions
        if item.exercise.id in set_counts
    ]


def _drop_paused_if_over_time(
    prescriptions: list[Prescription], session: ScheduledSession
) -> list[Prescription]:
    if not session.injured_regions or (
        estimate_minutes(prescriptions) <= session.profile.session_minutes
    ):
        return prescriptions
    regions = session.injured_regions
    unpaused = [item for item in prescriptions if regions.isdisjoint(item.exercise.body_regions)]
    return unpaused or prescriptions


def _build_exercise(
    state: PlanState, session_id: UUID, prescription: Prescription
) -> PlannedExercise:
    exercise, target = prescription.exercise, prescription.target
    settings = state.profile.load_settings
    scale = get_load_scale(exercise, settings)
    is_calibration = (
        exercise.has_external_load
        and target.source_set is None
        and target.rule != TargetRule.LIGHTENED
    )
    working_targets = [target] * prescription.set_count

    performance = state.get_history(exercise.id).get_performance(session_id)
    performed_sets = performance.sets if performance else ()
    # A weight requested mid-exercise replaces what the sets before it would have led to.
    earlier_sets = performed_sets[: target.earlier_set_count]
    later_sets = performed_sets[target.earlier_set_count :]
    for item in earlier_sets:
        if item.order < len(working_targets):
            working_targets[item.order] = replace(target, kg=item.target_kg, reps=item.target_reps)
    if is_calibration and later_sets and not earlier_sets:
        first_set = later_sets[0]
        target = calibrate_target(first_set, target.reps, scale)
        working_targets = [
            original if order == first_set.order else target
            for order, original in enumerate(working_targets)
        ]
    elif not is_calibration and (
        back_off := calculate_back_off_target(exercise, target, later_sets, scale)
    ):
        for order in range(later_sets[-1].order + 1, len(working_targets)):
            target = working_targets[order] = back_off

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
        paused_region=min(
            state.profile.injured_regions.intersection(exercise.body_regions), default=None
        ),
        rest_seconds=prescription.rest_seconds,
        warmup_rest_seconds=WARMUP_REST_SECONDS,
        min_kg=scale.min_kg,
        step_kg=scale.step_kg,
        sets=(*warmup_sets, *working_sets),
    )
