"""Operations on exercises."""

from collections.abc import Iterable
from dataclasses import replace

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.diffs.validation import require_exercise
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import (
    AddExercise,
    Diff,
    DiffScope,
    ExcludeExercises,
    ExerciseOperation,
    ModifyExercise,
    RemoveExercise,
    ReplaceExercise,
)
from loadstar.training.engine.overrides import RequestedTarget, SessionEdit, select_overrides
from loadstar.training.engine.prescribing import calculate_targets
from loadstar.training.engine.profile import TrainingProfile, is_eligible, is_paused
from loadstar.training.engine.schedule import ScheduledSession, get_open_session, schedule_sessions
from loadstar.training.engine.slot_targets import apply_session_request, convert_reps
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.substitution import find_distant_substitute, find_substitute
from loadstar.training.engine.template import TemplateDay, TemplateEdit, edit_day, edit_template

MAX_REQUESTED_REPS = 30


def apply_exercise_operation(
    state: PlanState, diff: Diff, operation: ExerciseOperation
) -> PlanState:
    session = get_open_session(state, diff.session_id)
    _validate_exercise_operation(session.day, operation, session.profile)
    if isinstance(operation, ModifyExercise) and (operation.reps or operation.kg is not None):
        state = _request_target(state, diff.scope, session, operation)
    if diff.scope == DiffScope.SESSION:
        if isinstance(operation, ModifyExercise):
            # The requested target holds the reps. In the slot they would set later targets too.
            operation = replace(operation, reps=None)
        return state.add_overrides(SessionEdit(session.id, operation, session.is_started))

    is_substitute = _is_substitute(state, session, operation.exercise_id)
    edit = _build_template_edit(session, operation, is_substitute=is_substitute)
    state = replace(state, template=edit_template(state.template, edit, state.profile))
    sessions = (
        other
        for other in schedule_sessions(state)
        if other.id == session.id
        or (other.is_started and edit.day_name is None)
        or (is_substitute and _is_substitute(state, other, operation.exercise_id))
    )
    return _edit_diverging_sessions(state, sessions, operation)


def apply_exclusion(state: PlanState, operation: ExcludeExercises) -> PlanState:
    """Memory keeps the exercises out of later templates, so no template edit is recorded."""
    exercises = [require_exercise(exercise_id) for exercise_id in operation.exercise_ids]
    disliked_ids = state.profile.disliked_exercise_ids.union(operation.exercise_ids)
    state = replace(state, profile=replace(state.profile, disliked_exercise_ids=disliked_ids))
    state = state.refresh_restrictions()

    for exercise in exercises:
        days = [*state.template.days, *(session.day for session in schedule_sessions(state))]
        planned_ids = {slot.exercise_id for day in days for slot in day.slots}
        days = [day for day in days if day.get_slot(exercise.id)]
        if not days:
            continue
        taken_ids = {slot.exercise_id for day in days for slot in day.slots}
        substitute = find_substitute(exercise, state.profile, taken_ids)
        if substitute is None:
            substitute = find_distant_substitute(exercise, state.profile, taken_ids, planned_ids)
        is_only_exercise = any(len(day.slots) == 1 for day in days)
        removal: ExerciseOperation = RemoveExercise("remove_exercise", exercise.id)
        if substitute and (operation.should_replace or is_only_exercise):
            removal = ReplaceExercise("replace_exercise", exercise.id, substitute.id)
        elif is_only_exercise:
            raise PlanError(f"{exercise.name} is the only exercise left in one of your sessions.")

        edited = edit_template(state.template, TemplateEdit(removal, None), state.profile)
        state = replace(state, template=replace(edited, edits=state.template.edits))
        state = _edit_diverging_sessions(state, schedule_sessions(state), removal)
    return state


def _edit_diverging_sessions(
    state: PlanState, sessions: Iterable[ScheduledSession], operation: ExerciseOperation
) -> PlanState:
    """A started or already edited session may not follow the template, and needs an override."""
    return state.add_overrides(
        *(
            SessionEdit(session.id, operation, session.is_started)
            for session in sessions
            if edit_day(session.day, operation, session.profile) != session.day
        )
    )


def _request_target(
    state: PlanState, scope: DiffScope, session: ScheduledSession, operation: ModifyExercise
) -> PlanState:
    exercise = require_exercise(operation.exercise_id)
    if operation.kg is not None and exercise.bodyweight_ratios is None:
        raise PlanError(f"{exercise.name} uses no weights, but you can change its reps.")
    if exercise.load_type != LoadType.HOLD and (operation.reps or 0) > MAX_REQUESTED_REPS:
        raise PlanError(f"Pick at most {MAX_REQUESTED_REPS} reps a set.")

    history = state.get_history(exercise.id).exclude_sessions({session.id})
    before_session = replace(state, histories={exercise.id: history})
    target = calculate_targets(before_session, [session])[exercise.id]
    target = apply_session_request(state, session.id, exercise, target)
    target = convert_reps(exercise, target, operation.reps or target.reps, state.profile)

    if operation.kg is not None:
        performance = state.get_history(exercise.id).get_performance(session.id)
        logged_count = len(performance.sets) if performance else 0
        target = replace(target, kg=operation.kg, earlier_set_count=logged_count)

    request = RequestedTarget(
        exercise_id=exercise.id,
        kg=target.kg,
        reps=target.reps,
        session_id=session.id if scope == DiffScope.SESSION else None,
        last_performed_session_id=history.last_unlightened_session_id,
        earlier_set_count=target.earlier_set_count,
    )
    superseded = (
        other
        for other in select_overrides(state.overrides, RequestedTarget)
        if other.exercise_id == exercise.id and other.session_id in (session.id, request.session_id)
    )
    return state.remove_overrides(*superseded).add_overrides(request)


def _is_substitute(state: PlanState, session: ScheduledSession, exercise_id: str) -> bool:
    """Whether a restriction, and not a swap, replaced the usual exercise of this slot."""
    slot = session.day.get_slot(exercise_id)
    swapped_ids = {
        edit.operation.exercise_id
        for edit in select_overrides(state.overrides, SessionEdit)
        if edit.session_id == session.id and isinstance(edit.operation, ReplaceExercise)
    }
    return slot is not None and not swapped_ids.issuperset(slot.replaced_exercise_ids)


def _build_template_edit(
    session: ScheduledSession, operation: ExerciseOperation, *, is_substitute: bool
) -> TemplateEdit:
    slot = session.day.get_slot(operation.exercise_id)
    if slot is None:
        return TemplateEdit(operation, session.day.name)
    if is_substitute:
        # The usual exercise must return when the restriction ends.
        return TemplateEdit(operation, day_name=None)
    # After a swap for this session only, the template still holds the original exercise.
    original_id = slot.usual_exercise_id
    if isinstance(operation, ModifyExercise) and original_id != slot.exercise_id:
        # Only the set count carries over: 60 seconds of a hold are not 60 reps of a squat.
        operation = replace(operation, reps=None)
    day_name = session.day.name if isinstance(operation, RemoveExercise) else None
    return TemplateEdit(replace(operation, exercise_id=original_id), day_name)


def _validate_exercise_operation(
    day: TemplateDay, operation: ExerciseOperation, profile: TrainingProfile
) -> None:
    exercise = require_exercise(operation.exercise_id)
    if isinstance(operation, AddExercise):
        _validate_addition(day, exercise, profile)
        return
    if day.get_slot(exercise.id) is None:
        raise PlanError(f"{exercise.name} isn’t in this session.")
    if isinstance(operation, ReplaceExercise):
        _validate_addition(day, require_exercise(operation.replacement_id), profile)
    if isinstance(operation, RemoveExercise) and len(day.slots) == 1:
        raise PlanError(f"{exercise.name} is the only exercise left in this session.")


def _validate_addition(day: TemplateDay, exercise: Exercise, profile: TrainingProfile) -> None:
    if day.get_slot(exercise.id):
        raise PlanError(f"{exercise.name} is already in this session.")
    if exercise.id in profile.disliked_exercise_ids:
        raise PlanError(f"{exercise.name} is one of the movements you ruled out.")
    if not is_eligible(exercise, profile):
        raise PlanError(f"{exercise.name} needs equipment that isn’t on your list.")
    if is_paused(exercise, profile):
        raise PlanError(f"{exercise.name} loads an area that you said hurts.")
