"""Everything that a plan is resolved from."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass, field
from uuid import UUID

from loadstar.training.engine.history import EMPTY_HISTORY, ExerciseHistory
from loadstar.training.engine.operations import ExerciseOperation
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.template import Template, TemplateDay


@dataclass(frozen=True)
class Override:
    """An edit to one session. It changes neither the template nor another override."""

    session_id: UUID
    operation: ExerciseOperation


@dataclass(frozen=True)
class StartedSession:
    sequence: int
    date: dt.date
    # The template day as it was at the start. None once the session is finished.
    template_day: TemplateDay | None


@dataclass(frozen=True)
class PlanState:
    program_id: UUID
    today: dt.date
    profile: TrainingProfile
    template: Template
    # Oldest first.
    overrides: tuple[Override, ...] = ()
    histories: Mapping[str, ExerciseHistory] = field(default_factory=dict)
    # The lowest sequence number of a session that has not been started.
    first_unstarted_sequence: int = 0
    # At least those in progress, those since last Sunday and those after
    # `first_unstarted_sequence`.
    started_sessions: tuple[StartedSession, ...] = ()

    def get_history(self, exercise_id: str) -> ExerciseHistory:
        return self.histories.get(exercise_id, EMPTY_HISTORY)
