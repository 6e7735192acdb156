"""What interrupts a simulated user: travel, illness, busy weeks, injuries and long breaks."""

import datetime as dt
from collections.abc import Callable
from dataclasses import dataclass, replace
from random import Random

from evals.simulation.checks import Circumstances
from evals.simulation.population import draw_equipment
from loadstar.exercises.types import BodyRegion
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.operations import (
    CoverInjury,
    Diff,
    DiffScope,
    EndInjuryCover,
    EndLifeMode,
    Operation,
    StartLifeMode,
)
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import TemplateDay

LIFE_MODES_PER_YEAR = {LifeModeKind.TRAVEL: 2, LifeModeKind.ILLNESS: 2, LifeModeKind.BUSY: 1}
INJURIES_PER_YEAR = 1
# Absences that the user does not announce.
BREAKS_PER_YEAR = 0.25
EARLY_END_PROBABILITY = 0.02


@dataclass
class Restoration:
    """The plan from before a life mode, which must be back in the week from `end_date`."""

    days: tuple[TemplateDay, ...]
    end_date: dt.date
    has_rotated: bool = False


class LifeEvents:
    def __init__(self, state: PlanState, random: Random, trace: Callable[[str], None]) -> None:
        self.circumstances = Circumstances(state.profile.equipment)
        self.restoration: Restoration | None = None
        self.absent_until = state.today
        self._random = random
        self._write_trace = trace
        self._recovery_dates: dict[BodyRegion, dt.date] = {}

    def start_day(self, state: PlanState) -> PlanState:
        """Apply today's events. The user approves every change that they raise."""
        state = self._update_injuries(self._update_life_mode(state))
        if self._draw_occurrence(BREAKS_PER_YEAR):
            self.absent_until = state.today + self._random.randint(28, 120) * ONE_DAY
            self._write_trace(f"absent until {self.absent_until}")
        return state

    def _update_life_mode(self, state: PlanState) -> PlanState:
        restoration, today = self.restoration, state.today
        if restoration is None:
            modes = [
                mode for mode, rate in LIFE_MODES_PER_YEAR.items() if self._draw_occurrence(rate)
            ]
            return self._start_life_mode(state, modes[0]) if modes else state
        if today < restoration.end_date and self._random.random() < EARLY_END_PROBABILITY:
            restoration.end_date = today
            state = self._apply_operation(state, EndLifeMode("end_life_mode"))
        if today == restoration.end_date:
            regions = self.circumstances.injured_regions
            self.circumstances = Circumstances(state.profile.equipment, regions)
        if today == restoration.end_date + 7 * ONE_DAY:
            self.restoration = None
        return state

    def _start_life_mode(self, state: PlanState, mode: LifeModeKind) -> PlanState:
        is_ill, equipment = mode == LifeModeKind.ILLNESS, None
        end_date = state.today + self._random.randint(3, 10 if is_ill else 21) * ONE_DAY
        self.restoration = Restoration(state.template.days, end_date)
        self.circumstances.is_ill = is_ill
        self.circumstances.is_resting = is_resting = is_ill and self._random.random() < 0.6
        if mode == LifeModeKind.TRAVEL:
            self.circumstances.equipment = draw_equipment(self._random, 0.25)
            equipment = sorted(self.circumstances.equipment)
        operation = StartLifeMode(
            "start_life_mode", mode, state.today, end_date, equipment, is_resting
        )
        return self._apply_operation(state, operation)

    def _update_injuries(self, state: PlanState) -> PlanState:
        for region, date in list(self._recovery_dates.items()):
            if date == state.today:
                del self._recovery_dates[region]
                state = self._store_injuries(state)
                state = self._apply_operation(state, EndInjuryCover("end_injury_cover", region))
        if self._draw_occurrence(INJURIES_PER_YEAR):
            region = self._random.choice(list(BodyRegion))
            self._recovery_dates[region] = state.today + self._random.randint(7, 42) * ONE_DAY
            state = self._apply_operation(
                self._store_injuries(state), CoverInjury("cover_injury", region)
            )
        return state

    def _store_injuries(self, state: PlanState) -> PlanState:
        self.circumstances.injured_regions = set(self._recovery_dates)
        profile = replace(state.profile, injured_regions=frozenset(self._recovery_dates))
        return replace(state, profile=profile)

    def _apply_operation(self, state: PlanState, operation: Operation) -> PlanState:
        self._write_trace(" ".join(map(str, vars(operation).values())))
        return apply_diff(state, Diff(DiffScope.TEMPLATE, None, (operation,)))

    def _draw_occurrence(self, count_per_year: float) -> bool:
        return self._random.random() < count_per_year / 365
