"""Turns the rows of a Strong, Hevy or Loadstar export into sets."""

import datetime as dt
import math
from collections.abc import Collection, Iterator

from loadstar.exercises.own import MAX_OWN_NAME_LENGTH
from loadstar.imports.columns import UNITS_BY_NAME, Column
from loadstar.imports.errors import FileError, RowError, quote_value
from loadstar.imports.numbers import NumberParser, parse_duration
from loadstar.imports.table import Row, Table, read_table
from loadstar.imports.text import clean_text, unescape_cell
from loadstar.imports.times import parse_times
from loadstar.imports.types import ParsedFile, ParsedSet, RejectedRow, Workout
from loadstar.language.words import split_words
from loadstar.training.engine.loads import MAX_KG
from loadstar.training.engine.plan import SetKind
from loadstar.training.engine.units import WeightUnit, convert_to_kg
from loadstar.training.logs.models import ImportSource
from loadstar.training.logs.schemas import (
    MAX_HEART_RATE_BPM,
    MAX_HOLD_SECONDS,
    MAX_REPS,
    MAX_RIR,
    MIN_HEART_RATE_BPM,
)
from loadstar.training.logs.times import CLOCK_TOLERANCE

MIN_YEAR = 1990
MAX_RPE = 10
MAX_NAME_COUNT = 1000
MAX_WORKOUT_COUNT = 20_000
TOO_MANY_WORKOUTS_MESSAGE = f"This file is over the limit of {MAX_WORKOUT_COUNT:,} workouts."
DEFAULT_WORKOUT_NAME = "Workout"
# A longer workout was left running, so its length is unknown.
MAX_WORKOUT_DURATION = dt.timedelta(days=1)

# Set types without case, accents or punctuation. "e" is Strong's French "É".
WARMUP_TYPES = {"w", "e", "warmup"}
FAILURE_TYPES = {"f", "failure"}
NAMED_SET_TYPES = {"normal", "working", "warmup", "dropset", "failure"}


def parse_file(content: bytes, unit: WeightUnit, today: dt.date) -> ParsedFile:
    """`unit` applies to the weights for which the file has none. Raises FileError with no sets."""
    table = read_table(content)
    parser = _RowParser(table, unit, today)
    for row in table.read_rows():
        try:
            parser.add_row(row)
        except RowError as error:
            parser.file.rejected_rows.append(RejectedRow(row.line, str(error)))

    file = parser.file
    if not file.sets and file.rejected_rows:
        first = file.rejected_rows[0]
        raise FileError(f"We couldn’t read any set in this file. Line {first.line}: {first.reason}")
    if not file.sets:
        raise FileError("This file has no completed sets to import.")
    return file


def _scan_table(table: Table) -> tuple[Collection[str], NumberParser]:
    """Return the distinct texts of the times, and a parser that suits the file's weights."""
    time_texts: dict[str, None] = {}

    def read_weights() -> Iterator[str]:
        for row in table.read_rows():
            time_texts[table.get_cell(row, Column.START_TIME)] = None
            time_texts[table.get_cell(row, Column.END_TIME)] = None
            # A workout has a start and an end, and the empty text stands for a missing one.
            if len(time_texts) > 2 * MAX_WORKOUT_COUNT + 1:
                raise FileError(TOO_MANY_WORKOUTS_MESSAGE)
            yield table.get_cell(row, Column.WEIGHT)

    return time_texts, NumberParser(read_weights())


class _RowParser:
    def __init__(self, table: Table, unit: WeightUnit, today: dt.date) -> None:
        self.file = ParsedFile(table.header.source)
        self._table = table
        self._get_cell = table.get_cell
        self._assumed_unit = unit
        self._max_date = today + CLOCK_TOLERANCE
        time_texts, self._numbers = _scan_table(table)
        self._times = parse_times(time_texts, today)
        self._workouts: dict[tuple[str, str], Workout] = {}
        # Each maps to itself, so that the sets share one string.
        self._exercise_names: dict[str, str] = {}

    def add_row(self, row: Row) -> None:
        self._check_cell_count(row)
        set_type = "".join(split_words(self._get_cell(row, Column.SET_TYPE)))
        reps = self._parse_reps(row)
        if not reps and _is_annotation(set_type):
            return
        if not reps and self._has_distance(row):
            self.file.distance_row_count += 1
            return
        seconds = self._parse_seconds(row, reps)
        is_failed_attempt = not reps and bool(self._get_cell(row, Column.FAILED_ATTEMPT))
        if not (reps or seconds or is_failed_attempt):
            self.file.empty_row_count += 1
            return

        kg, is_unit_assumed = self._parse_weight(row)
        self.file.sets.append(
            ParsedSet(
                workout=self._get_workout(row),
                exercise_name=self._parse_exercise_name(row),
                exercise_id=self._get_cell(row, Column.EXERCISE_ID).lower() or None,
                kind=SetKind.WARMUP if set_type in WARMUP_TYPES else SetKind.WORKING,
                kg=kg,
                is_unit_assumed=is_unit_assumed,
                reps=reps,
                seconds=seconds,
                rir=self._parse_rir(row, set_type),
                is_failed_attempt=is_failed_attempt,
                heart_rate_bpm=self._parse_heart_rate(row),
            )
        )

    def _check_cell_count(self, row: Row) -> None:
        if len(row.cells) > len(self._table.header_cells):
            raise RowError(
                "The row has more cells than the header. "
                "A decimal comma or a note may be missing its quotation marks."
            )
        if len(row.cells) <= self._table.header.indexes[Column.REPS]:
            raise RowError("The row ends before its reps.")

    def _has_distance(self, row: Row) -> bool:
        return any(digit in self._get_cell(row, Column.DISTANCE) for digit in "123456789")

    def _parse_reps(self, row: Row) -> int:
        text = self._get_cell(row, Column.REPS)
        reps = self._numbers.parse(text, "Rep count", MAX_REPS)
        if reps % 1:
            raise RowError(f"Rep count {quote_value(text)} isn’t a whole number.")
        return int(reps)

    def _parse_seconds(self, row: Row, reps: int) -> int:
        text = self._get_cell(row, Column.SECONDS)
        if reps:
            return round(self._numbers.parse_optional(text, MAX_HOLD_SECONDS) or 0)
        return round(self._numbers.parse(text, "Time in seconds", MAX_HOLD_SECONDS))

    def _parse_weight(self, row: Row) -> tuple[float, bool]:
        """Return the kilograms, and whether they rest on the assumed unit."""
        unit_name = self._get_cell(row, Column.WEIGHT_UNIT)
        stated_unit = UNITS_BY_NAME.get(
            "".join(split_words(unit_name)), self._table.header.weight_unit
        )
        if unit_name and not stated_unit:
            raise RowError(f"Weight unit {quote_value(unit_name)} isn’t kg or lbs.")
        unit = stated_unit or self._assumed_unit
        maximum = MAX_KG / convert_to_kg(1, unit)
        weight = self._numbers.parse(self._get_cell(row, Column.WEIGHT), "Weight", maximum, unit)
        return convert_to_kg(weight, unit), weight > 0 and not stated_unit

    def _parse_rir(self, row: Row, set_type: str) -> int | None:
        if set_type in FAILURE_TYPES:
            return 0
        if rpe := self._numbers.parse_optional(self._get_cell(row, Column.RPE), MAX_RPE):
            return math.floor(MAX_RPE - rpe)
        rir = self._numbers.parse_optional(self._get_cell(row, Column.RIR), MAX_RIR)
        return None if rir is None else math.floor(rir)

    def _parse_heart_rate(self, row: Row) -> int | None:
        bpm = self._numbers.parse_optional(
            self._get_cell(row, Column.HEART_RATE), MAX_HEART_RATE_BPM
        )
        return round(bpm) if bpm and bpm >= MIN_HEART_RATE_BPM else None

    def _parse_exercise_name(self, row: Row) -> str:
        name = self._parse_name(row, Column.EXERCISE_NAME)
        if not name:
            raise RowError("The exercise has no name.")
        name = self._exercise_names.setdefault(name, name)
        if len(self._exercise_names) > MAX_NAME_COUNT:
            raise FileError(
                f"This file is over the limit of {MAX_NAME_COUNT:,} different exercises."
            )
        return name

    def _parse_name(self, row: Row, column: Column) -> str:
        text = self._get_cell(row, column)
        if self.file.source == ImportSource.LOADSTAR:
            text = unescape_cell(text)
        return clean_text(text)[:MAX_OWN_NAME_LENGTH].rstrip()

    def _get_workout(self, row: Row) -> Workout:
        key = (self._get_cell(row, Column.START_TIME), self._get_cell(row, Column.WORKOUT_NAME))
        if key not in self._workouts:
            self._workouts[key] = self._parse_workout(row)
            if len(self._workouts) > MAX_WORKOUT_COUNT:
                raise FileError(TOO_MANY_WORKOUTS_MESSAGE)
        return self._workouts[key]

    def _parse_workout(self, row: Row) -> Workout:
        text = self._get_cell(row, Column.START_TIME)
        start_time = self._times.get(text)
        if not text:
            raise RowError("The date is missing.")
        if start_time is None or start_time.year < MIN_YEAR:
            raise RowError(f"Date {quote_value(text)} isn’t a date like 2026-03-02 18:00.")
        if start_time.date() > self._max_date:
            raise RowError(f"Date {quote_value(text)} is in the future.")

        if end_time := self._times.get(self._get_cell(row, Column.END_TIME)):
            duration = end_time - start_time
        else:
            duration = parse_duration(self._get_cell(row, Column.WORKOUT_DURATION))
        if not dt.timedelta() <= duration <= MAX_WORKOUT_DURATION:
            duration = dt.timedelta()
        name = self._parse_name(row, Column.WORKOUT_NAME) or DEFAULT_WORKOUT_NAME
        return Workout(start_time, name, duration)


def _is_annotation(set_type: str) -> bool:
    """Strong labels a rest timer or a note with a word in the app's language."""
    return len(set_type) > 1 and set_type.isalpha() and set_type not in NAMED_SET_TYPES
