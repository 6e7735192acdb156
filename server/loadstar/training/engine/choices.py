"""Snapshots of what a diff can change, and undoing a diff with them."""

import itertools
from collections.abc import Iterable
from dataclasses import dataclass, replace

from loadstar.exercises.types import Equipment
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.loads import LoadSettings
from loadstar.training.engine.overrides import Override, has_passed, list_unfinished_life_modes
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
    added = _subtract_overrides(after.overrides, before.overrides)
    removed = _subtract_overrides(before.overrides, after.overrides)
    changed = [*added, *removed]
    if changed and all(has_passed(override, state.today) for override in changed):
        raise PlanError("Those days have passed, so this can no longer be undone.")
    # The template is generated from the settings, so the two are restored together or not at all.
    changed_base = (before.settings, before.template) != (after.settings, after.template)
    is_base_intact = (current.settings, current.template) == (after.settings, after.template)
    # The order matters where overrides conflict, so the earlier ones return to their positions.
    remaining = (*_subtract_overrides(state.overrides[::-1], added)[::-1], *removed)
    later = _subtract_overrides(remaining, before.overrides)
    expired = _subtract_overrides(before.overrides, remaining)
    overrides = (*_subtract_overrides(before.overrides, expired), *later)
    life_modes = list_unfinished_life_modes(overrides, state.today)
    if (
        (changed_base and not is_base_intact)
        or _subtract_overrides(added, state.overrides)
        or any(
            first.end_date > second.start_date for first, second in itertools.pairwise(life_modes)
        )
    ):
        raise PlanError("Your plan has changed since, so this can no longer be undone.")

    state = replace(state, overrides=overrides)
    if not changed_base:
        return state
    profile = replace(state.profile, **vars(before.settings))
    return replace(state, profile=profile, template=before.template)


def _subtract_overrides(
    overrides: Iterable[Override], others: Iterable[Override]
) -> list[Override]:
    """Each of `others` removes only its first match, because a change can be made twice."""
    remaining = list(overrides)
    for other in others:
        if other in remaining:
            remaining.remove(other)
    return remaining
