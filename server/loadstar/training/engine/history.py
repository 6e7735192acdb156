"""The part of a user's log that targets and records depend on."""

import datetime as dt
from dataclasses import dataclass, replace
from uuid import UUID

# Stall detection reads three sessions; a fourth may be in progress.
RECENT_SESSION_COUNT = 4
MAX_RECORD_REPS = 12


@dataclass(frozen=True)
class PerformedSet:
    """A logged working set. For a hold, `reps` and `target_reps` are seconds."""

    order: int
    kg: float
    reps: int
    rir: int | None
    target_kg: float
    target_reps: int

    @property
    def is_miss(self) -> bool:
        return self.reps < self.target_reps


@dataclass(frozen=True)
class Performance:
    """One session's working sets of one exercise, in order. Never empty."""

    session_id: UUID
    date: dt.date
    sets: tuple[PerformedSet, ...]


@dataclass(frozen=True)
class Bests:
    kg: float = 0
    e1rm_kg: float = 0

    def include_set(self, kg: float, reps: int) -> "Bests":
        if reps == 0:
            return self
        e1rm_kg = estimate_one_rep_max(kg, reps) if reps <= MAX_RECORD_REPS else 0
        return Bests(max(self.kg, kg), max(self.e1rm_kg, e1rm_kg))


@dataclass(frozen=True)
class ExerciseHistory:
    # At most RECENT_SESSION_COUNT, newest first.
    recent: tuple[Performance, ...] = ()
    # Covers every session older than those in `recent`.
    older_bests: Bests = Bests()

    def get_performance(self, session_id: UUID) -> Performance | None:
        return next((item for item in self.recent if item.session_id == session_id), None)

    def exclude_sessions(self, session_ids: set[UUID]) -> "ExerciseHistory":
        recent = tuple(item for item in self.recent if item.session_id not in session_ids)
        return replace(self, recent=recent)

    def calculate_bests(self) -> Bests:
        bests = self.older_bests
        for performance in self.recent:
            for performed_set in performance.sets:
                bests = bests.include_set(performed_set.kg, performed_set.reps)
        return bests


EMPTY_HISTORY = ExerciseHistory()


def estimate_one_rep_max(kg: float, reps: int) -> float:
    """The Epley formula."""
    return kg * (1 + reps / 30)
