"""Everything that a plan is resolved from."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from uuid import UUID

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion, Equipment
from loadstar.training.engine.history import EMPTY_HISTORY, ExerciseHistory
from loadstar.training.engine.overrides import (
    InjuryCover,
    LifeMode,
    Override,
    Restriction,
    SessionLimit,
    has_passed,
)
from loadstar.training.engine.profile import TrainingProfile, is_paused
from loadstar.training.engine.template import Template, TemplateDay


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
    skipped_sequences: frozenset[int] = frozenset()

    def get_history(self, exercise_id: str) -> ExerciseHistory:
        return self.histories.get(exercise_id, EMPTY_HISTORY)

    def add_overrides(self, *overrides: Override) -> "PlanState":
        return replace(self, overrides=(*self.overrides, *overrides))

    def remove_overrides(self, *overrides: Override) -> "PlanState":
        remaining = tuple(override for override in self.overrides if override not in overrides)
        return replace(self, overrides=remaining)

    def create_restriction(
        self,
        *,
        equipment: frozenset[Equipment] | None = None,
        body_regions: frozenset[BodyRegion] = frozenset(),
    ) -> Restriction:
        """A restriction whose substitutes avoid the user's present dislikes and injuries."""
        paused_ids = (
            item.id for item in load_catalogue().values() if is_paused(item, self.profile)
        )
        excluded_ids = self.profile.disliked_exercise_ids.union(paused_ids)
        return Restriction(equipment, body_regions, excluded_ids)

    def refresh_restrictions(self) -> "PlanState":
        """Make every restriction's substitutes avoid the present dislikes and injuries."""
        excluded_ids = self.create_restriction().excluded_exercise_ids

        def refresh_override(override: Override) -> Override:
            if (
                not isinstance(override, SessionLimit | LifeMode | InjuryCover)
                or override.restriction is None
                or has_passed(override, self.today)
            ):
                return override
            restriction = replace(override.restriction, excluded_exercise_ids=excluded_ids)
            return replace(override, restriction=restriction)

        return replace(self, overrides=tuple(map(refresh_override, self.overrides)))
