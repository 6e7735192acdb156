"""Snapshots of what a diff can change, and undoing a diff with them."""

from dataclasses import dataclass, replace

from loadstar.exercises.types import Equipment
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.loads import LoadSettings
from loadstar.training.engine.overrides import Override
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import Template


@dataclass(frozen=True)
class PlanSettings:
    """The fields of TrainingProfile that operations change."""

    weekdays: tuple[int, ...]
    session_minutes: int
    equipment: frozenset[Equipment]
    load_settings: LoadSettings
    is_glp1_mode: bool


@dataclass(frozen=True)
class PlanChoices:
    settings: PlanSettings
    template: Template
    overrides: tuple[Override, ...]


@dataclass(frozen=True)
class AppliedChange:
    before: PlanChoices
    after: PlanChoices


def capture_choices(state: PlanState) -> PlanChoices:
    profile = state.profile
    settings = PlanSettings(
        profile.weekdays,
        profile.session_minutes,
        profile.equipment,
        profile.load_settings,
        profile.is_glp1_mode,
    )
    return PlanChoices(settings, state.template, state.overrides)


def undo_change(state: PlanState, change: AppliedChange) -> PlanState:
    """Later changes are kept. Raises PlanError if one of them builds on `change`."""
    before, after, current = change.before, change.after, capture_choices(state)
    added = [override for override in after.overrides if override not in before.overrides]
    removed = [override for override in before.overrides if override not in after.overrides]
    # The template is generated from the settings, so the two are restored together or not at all.
    changed_base = (before.settings, before.template) != (after.settings, after.template)
    is_base_intact = (current.settings, current.template) == (after.settings, after.template)
    if (changed_base and not is_base_intact) or any(item not in state.overrides for item in added):
        raise PlanError("Your plan has changed since, so this can no longer be undone.")

    state = state.remove_overrides(*added).add_overrides(*removed)
    if not changed_base:
        return state
    profile = replace(state.profile, **vars(before.settings))
    return replace(state, profile=profile, template=before.template)
