"""Validates a diff against a plan and applies it."""

from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.generation import generate_template
from loadstar.training.engine.loads import convert_load_settings
from loadstar.training.engine.operations import (
    AddExercise,
    ChangeEquipment,
    ChangeLoadStep,
    ChangeSchedule,
    ChangeUnits,
    Diff,
    DiffScope,
    ExerciseOperation,
    RemoveExercise,
    ReplaceExercise,
    SettingsOperation,
)
from loadstar.training.engine.profile import TrainingProfile, is_eligible
from loadstar.training.engine.schedule import ScheduledSession, get_open_session, schedule_sessions
from loadstar.training.engine.state import Override, PlanState
from loadstar.training.engine.template import TemplateDay, TemplateEdit, edit_day, edit_template


def apply_diff(state: PlanState, diff: Diff) -> PlanState:
    """Raises PlanError if an operation is not valid for `state`."""
    for operation in diff.operations:
        if isinstance(operation, ExerciseOperation):
            state = _apply_exercise_operation(state, diff, operation)
        elif diff.scope == DiffScope.TEMPLATE:
            state = _apply_settings_operation(state, operation)
        else:
            raise PlanError("Settings apply to your whole plan, not to one session.")
    return state


def _apply_settings_operation(state: PlanState, operation: SettingsOperation) -> PlanState:
    profile = _update_profile(state.profile, operation)
    if isinstance(operation, ChangeSchedule | ChangeEquipment):
        template = generate_template(profile, state.template.edits)
        return replace(state, profile=profile, template=template)
    return replace(state, profile=profile)


def _update_profile(profile: TrainingProfile, operation: SettingsOperation) -> TrainingProfile:
    settings = profile.load_settings
    match operation:
        case ChangeSchedule():
            weekdays = tuple(sorted(operation.weekdays))
            return replace(profile, weekdays=weekdays, session_minutes=operation.session_minutes)
        case ChangeEquipment():
            profile = replace(profile, equipment=frozenset(operation.equipment))
            settings = replace(
                settings, bar_kg=operation.bar_kg, max_dumbbell_kg=operation.max_dumbbell_kg
            )
        case ChangeUnits():
            settings = convert_load_settings(settings, operation.weight_unit)
        case ChangeLoadStep():
            exercise = _get_exercise(operation.exercise_id)
            if exercise.bodyweight_ratios is None:
                raise PlanError(f"{exercise.name} uses no weights, so it has no step to set.")
            steps = dict(settings.step_kg_by_exercise)
            steps.pop(exercise.id, None)
            if operation.step_kg is not None:
                steps[exercise.id] = operation.step_kg
            settings = replace(settings, step_kg_by_exercise=steps)
    return replace(profile, load_settings=settings)


def _apply_exercise_operation(
    state: PlanState, diff: Diff, operation: ExerciseOperation
) -> PlanState:
    session = get_open_session(state, diff.session_id)
    _validate_exercise_operation(session.day, operation, state.profile)

    if diff.scope == DiffScope.SESSION:
        return replace(state, overrides=(*state.overrides, Override(session.id, operation)))

    edit = _build_template_edit(session, operation)
    state = replace(state, template=edit_template(state.template, edit, state.profile))
    # A started or already edited session may not follow the template, and needs an override too.
    overrides = (
        Override(other.id, operation)
        for other in schedule_sessions(state)
        if (other.id == session.id or (other.is_started and edit.day_name is None))
        and edit_day(other.day, operation, state.profile) != other.day
    )
    return replace(state, overrides=(*state.overrides, *overrides))


def _build_template_edit(session: ScheduledSession, operation: ExerciseOperation) -> TemplateEdit:
    slot = session.day.get_slot(operation.exercise_id)
    if slot is None:
        return TemplateEdit(operation, session.day.name)
    # After a swap for this session only, the template still holds the original exercise.
    original_id = next(iter(slot.replaced_exercise_ids), slot.exercise_id)
    return TemplateEdit(replace(operation, exercise_id=original_id), day_name=None)


def _validate_exercise_operation(
    day: TemplateDay, operation: ExerciseOperation, profile: TrainingProfile
) -> None:
    exercise = _get_exercise(operation.exercise_id)
    if isinstance(operation, AddExercise):
        _validate_addition(day, exercise, profile)
        return
    if day.get_slot(exercise.id) is None:
        raise PlanError(f"{exercise.name} isn't in this session.")
    if isinstance(operation, ReplaceExercise):
        _validate_addition(day, _get_exercise(operation.replacement_id), profile)
    if isinstance(operation, RemoveExercise) and len(day.slots) == 1:
        raise PlanError(f"{exercise.name} is the only exercise left in this session.")


def _validate_addition(day: TemplateDay, exercise: Exercise, profile: TrainingProfile) -> None:
    if day.get_slot(exercise.id):
        raise PlanError(f"{exercise.name} is already in this session.")
    if exercise.id in profile.disliked_exercise_ids:
        raise PlanError(f"{exercise.name} is one of the movements you ruled out.")
    if not is_eligible(exercise, profile):
        raise PlanError(f"{exercise.name} needs equipment that isn't on your list.")


def _get_exercise(exercise_id: str) -> Exercise:
    exercise = load_catalogue().get(exercise_id)
    if exercise is None:
        raise PlanError("That exercise isn't in the catalogue.")
    return exercise
