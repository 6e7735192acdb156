"""What one upkeep changed, in the user's words."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum

from loadstar.exercises.types import Muscle


class UpkeepChangeKind(StrEnum):
    SETS_ADDED = "sets_added"
    SETS_REMOVED = "sets_removed"
    TRIMMED = "trimmed"
    ROTATED = "rotated"


@dataclass(frozen=True)
class UpkeepChange:
    kind: UpkeepChangeKind
    # A muscle, a session or the new exercise: "Chest".
    title: str
    # One line for each slot that changed: "Bench press in Full body A: 3 → 4 sets".
    details: tuple[str, ...]
    reason: str
    # Working sets a week. Negative for a removal, 0 for a rotation.
    set_count_change: int
    muscle: Muscle | None
    # For a rotation, the new exercise. For a muscle, the exercise of the first detail.
    exercise_id: str | None


@dataclass(frozen=True)
class UpkeepReport:
    # The Monday of the week that the changes are for.
    week_start: dt.date
    block_number: int
    week_in_block: int
    changes: tuple[UpkeepChange, ...]
    notes: tuple[str, ...]
