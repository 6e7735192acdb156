"""What a file contains, once it is parsed."""

import datetime as dt
from dataclasses import dataclass, field

from loadstar.training.engine.plan import SetKind
from loadstar.training.logs.models import ImportSource


@dataclass(frozen=True, slots=True)
class Workout:
    # Naive: the time on the user's clock.
    start_time: dt.datetime
    name: str
    duration: dt.timedelta = field(compare=False)


@dataclass(frozen=True, slots=True)
class ParsedSet:
    workout: Workout
    exercise_name: str
    # Only a Loadstar export states it.
    exercise_id: str | None
    kind: SetKind
    kg: float
    # Whether the file has no unit for `kg`, which therefore rests on the user's answer.
    is_unit_assumed: bool
    reps: int
    seconds: int
    rir: int | None
    is_failed_attempt: bool
    heart_rate_bpm: int | None


@dataclass(frozen=True, slots=True)
class RejectedRow:
    line: int
    reason: str


@dataclass
class ParsedFile:
    source: ImportSource
    sets: list[ParsedSet] = field(default_factory=list)
    rejected_rows: list[RejectedRow] = field(default_factory=list)
    # Rows with a distance and no reps, such as runs.
    distance_row_count: int = 0
    # Sets with no reps and no time, which were never performed.
    empty_row_count: int = 0


@dataclass(frozen=True, slots=True)
class MatchedSet:
    exercise_id: str
    parsed: ParsedSet
