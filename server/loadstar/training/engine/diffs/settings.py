"""Operations on the settings that shape the plan."""

from dataclasses import replace

from loadstar.training.engine.carry_over import carry_over_weights
from loadstar.training.engine.diffs.periods import restart_emphasis
from loadstar.training.engine.diffs.validation import require_exercise, validate_weekdays
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.loads import convert_load_settings
from loadstar.training.engine.operations import (
    ChangeEquipment,
    ChangeGlp1Mode,
    ChangeLoadStep,
    ChangeSchedule,
    ChangeUnits,
    SettingsOperation,
)
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.upkeep.regeneration import regenerate_template, trim_template


def apply_settings_operation(state: PlanState, operation: SettingsOperation) -> PlanState:
    before, after = state.profile, _update_profile(state.profile, operation)
    state = replace(state, profile=after)
    if not isinstance(operation, ChangeSchedule | ChangeEquipment):
        return state
    if isinstance(operation, ChangeSchedule) and len(after.weekdays) == len(before.weekdays):
        if after.session_minutes == before.session_minutes:
            return state
        # A new template would have only the compounds that fit, and GLP-1 mode keeps them all.
        if after.is_glp1_mode and after.session_minutes < before.session_minutes:
            return restart_emphasis(replace(state, template=trim_template(state)))
    regenerated = replace(state, template=regenerate_template(state))
    return restart_emphasis(carry_over_weights(regenerated, state.template))


def _update_profile(profile: TrainingProfile, operation: SettingsOperation) -> TrainingProfile:
    settings = profile.load_settings
    match operation:
        case ChangeSchedule():
            validate_weekdays(operation.weekdays.difference(profile.weekdays), profile)
            weekdays = tuple(sorted(operation.weekdays))
            return replace(profile, weekdays=weekdays, session_minutes=operation.session_minutes)
        case ChangeEquipment():
            profile = replace(profile, equipment=frozenset(operation.equipment))
            settings = replace(
                settings, bar_kg=operation.bar_kg, max_dumbbell_kg=operation.max_dumbbell_kg
            )
        case ChangeGlp1Mode():
            return replace(profile, is_glp1_mode=operation.is_enabled)
        case ChangeUnits():
            settings = convert_load_settings(settings, operation.weight_unit)
        case ChangeLoadStep():
            exercise = require_exercise(operation.exercise_id)
            if exercise.bodyweight_ratios is None:
                raise PlanError(f"{exercise.name} uses no weights, so it has no step to set.")
            steps = dict(settings.step_kg_by_exercise)
            steps.pop(exercise.id, None)
            if operation.step_kg is not None:
                steps[exercise.id] = operation.step_kg
            settings = replace(settings, step_kg_by_exercise=steps)
    return replace(profile, load_settings=settings)
