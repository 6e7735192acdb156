"""The part of a user's log that targets and records depend on."""

import datetime as dt
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

# Stall detection reads three sessions; a fourth may be in progress.
RECENT_SESSION_COUNT = 4
MAX_RECORD_REPS = 12
# The app's highest choice is "3+".
OPEN_ENDED_RIR = 3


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

    @property
    def is_easy(self) -> bool:
        return not self.is_miss and (self.rir or 0) >= OPEN_ENDED_RIR


@dataclass(frozen=True)
class Performance:
    """One session's working sets of one exercise, in order. Never empty."""

    session_id: UUID
    date: dt.date
    sets: tuple[PerformedSet, ...]
    is_lightened: bool = False
    is_life_mode: bool = False
    is_imported: bool = False


@dataclass(frozen=True)
class Bests:
    kg: float = 0
    e1rm_kg: float = 0

    def include_sets(self, results: Iterable[tuple[float, int]]) -> "Bests":
        """`results` holds (kg, reps) pairs."""
        best_kg, best_e1rm_kg = self.kg, self.e1rm_kg
        for kg, reps in results:
            if reps > 0:
                best_kg = max(best_kg, kg)
            if 0 < reps <= MAX_RECORD_REPS:
                best_e1rm_kg = max(best_e1rm_kg, estimate_one_rep_max(kg, reps))
        return Bests(best_kg, best_e1rm_kg)


@dataclass(frozen=True)
class ExerciseHistory:
    # Newest first: RECENT_SESSION_COUNT sessions, plus the lightened ones among them.
    # It ends early at an imported session.
    recent: tuple[Performance, ...] = ()
    # Covers every session older than those in `recent`.
    older_bests: Bests = Bests()

    @property
    def last_session_id(self) -> UUID | None:
        return self.recent[0].session_id if self.recent else None

    @property
    def last_unlightened_session_id(self) -> UUID | None:
        return next((item.session_id for item in self.recent if not item.is_lightened), None)

    def get_performance(self, session_id: UUID) -> Performance | None:
        return next((item for item in self.recent if item.session_id == session_id), None)

    def exclude_sessions(self, session_ids: set[UUID]) -> "ExerciseHistory":
        recent = tuple(item for item in self.recent if item.session_id not in session_ids)
        return ExerciseHistory(recent, self.older_bests)

    def calculate_bests(self) -> Bests:
        return self.older_bests.include_sets(
            {(item.kg, item.reps) for performance in self.recent for item in performance.sets}
        )


EMPTY_HISTORY = ExerciseHistory()


def estimate_one_rep_max(kg: float, reps: int) -> float:
    """The Epley formula."""
    return kg * (1 + reps / 30)


def estimate_reps(kg: float, other_kg: float, other_reps: int) -> int:
    """The reps at `kg` that take the effort of `other_reps` at `other_kg`, rounded down."""
    return int(round(30 * (estimate_one_rep_max(other_kg, other_reps) / kg - 1), 6))
