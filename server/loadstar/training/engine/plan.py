"""The resolved plan: dated sessions with their exercises and sets."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from loadstar.exercises.types import BodyRegion
from loadstar.training.engine.adjustments import Adjustment, is_scaled
from loadstar.training.engine.reasons import Reason
from loadstar.training.engine.targets import Target


class SetKind(StrEnum):
    WARMUP = "warmup"
    WORKING = "working"


@dataclass(frozen=True)
class PlannedSet:
    id: UUID
    kind: SetKind
    # Counts from 0 within the exercise, separately for each kind.
    order: int
    target_kg: float
    # 0 for a hold, which has `target_duration_seconds` instead.
    target_reps: int
    target_duration_seconds: int | None


@dataclass(frozen=True)
class PlannedExercise:
    exercise_id: str
    reason: Reason
    # The first working set asks for as many good reps as are comfortable, and for RIR.
    is_calibration: bool
    # An injured region that the exercise loads. Its sets stay in the plan, and are not performed.
    paused_region: BodyRegion | None
    rest_seconds: int
    warmup_rest_seconds: int
    # Loadable weights are `min_kg` plus whole steps. For a barbell, `min_kg` is the bar.
    min_kg: float
    step_kg: float
    # Warm-ups first.
    sets: tuple[PlannedSet, ...]

    @property
    def is_paused(self) -> bool:
        return self.paused_region is not None

    @property
    def working_set_count(self) -> int:
        return sum(planned_set.kind == SetKind.WORKING for planned_set in self.sets)


@dataclass(frozen=True)
class ResolvedSession:
    id: UUID
    sequence: int
    date: dt.date
    name: str
    is_started: bool
    adjustments: tuple[Adjustment, ...]
    # Leaves out paused exercises.
    estimated_minutes: int
    # Working sets removed to meet the time limit.
    trimmed_set_count: int
    # Those of paused exercises, which go first. They are not in `trimmed_set_count`.
    dropped_paused_set_count: int
    exercises: tuple[PlannedExercise, ...]
    # The id of the template's exercise, keyed by the id of the one that is in its slot.
    usual_exercise_ids: dict[str, str]

    @property
    def is_scaled(self) -> bool:
        return is_scaled(self.adjustments)


@dataclass(frozen=True)
class ResolvedPlan:
    # Those in progress first, then in date order.
    sessions: tuple[ResolvedSession, ...]
    # The next target of every exercise in `sessions`.
    targets: dict[str, Target]
