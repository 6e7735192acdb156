"""Recognises the header row of each supported format."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from loadstar.language.words import split_words
from loadstar.training.engine.units import WeightUnit
from loadstar.training.logs.models import ImportSource


class Column(Enum):
    START_TIME = auto()
    END_TIME = auto()
    WORKOUT_NAME = auto()
    WORKOUT_DURATION = auto()
    EXERCISE_NAME = auto()
    EXERCISE_ID = auto()
    SET_TYPE = auto()
    WEIGHT = auto()
    WEIGHT_UNIT = auto()
    REPS = auto()
    SECONDS = auto()
    DISTANCE = auto()
    RPE = auto()
    RIR = auto()
    FAILED_ATTEMPT = auto()
    HEART_RATE = auto()


# Compared without case, accents or punctuation.
COLUMN_NAMES = {
    Column.START_TIME: ("Date", "start_time", "Datum", "日期"),
    Column.END_TIME: ("end_time",),
    Column.WORKOUT_NAME: ("Workout Name", "title", "Nom de l'entraînement", "锻炼名称"),
    Column.WORKOUT_DURATION: (
        "Duration",
        "Duration (sec)",
        "Workout Duration",
        "Dauer",
        "Durée",
        "时长",
    ),
    Column.EXERCISE_NAME: (
        "Exercise Name",
        "exercise_title",
        "Name der Übung",
        "Nom de l'exercice",
        "运动名称",
    ),
    Column.EXERCISE_ID: ("Exercise ID",),
    Column.SET_TYPE: (
        "Set Order",
        "set_type",
        "Reihenfolge festlegen",
        "Ordre de la série",
        "设置顺序",
    ),
    Column.WEIGHT: ("Weight", "Gewicht", "Poids", "重量"),
    Column.WEIGHT_UNIT: ("Weight Unit",),
    Column.REPS: ("Reps", "Wiederh.", "次"),
    Column.SECONDS: ("Seconds", "duration_seconds", "Sekunden", "Secondes", "秒"),
    Column.DISTANCE: (
        "Distance",
        "Distance (meters)",
        "distance_km",
        "distance_miles",
        "km",
        "mi",
        "Entfernung",
        "距离",
    ),
    Column.RPE: ("RPE",),
    Column.RIR: ("RIR",),
    Column.FAILED_ATTEMPT: ("Failed Attempt",),
    Column.HEART_RATE: ("Heart Rate (bpm)",),
}
REQUIRED_COLUMNS = (Column.START_TIME, Column.EXERCISE_NAME, Column.WEIGHT, Column.REPS)
UNITS_BY_NAME = {
    "kg": WeightUnit.KG,
    "kgs": WeightUnit.KG,
    "lb": WeightUnit.LB,
    "lbs": WeightUnit.LB,
}

_COLUMNS_BY_KEY = {
    "".join(split_words(name)): column for column, names in COLUMN_NAMES.items() for name in names
}


@dataclass(frozen=True)
class Header:
    indexes: dict[Column, int]
    # The unit in the weight column's name, as in "Weight (kg)", "weight_lbs" or "kg".
    weight_unit: WeightUnit | None
    repeated_columns: list[Column]

    @property
    def missing_columns(self) -> list[Column]:
        return [column for column in REQUIRED_COLUMNS if column not in self.indexes]

    @property
    def source(self) -> ImportSource:
        if Column.EXERCISE_ID in self.indexes:
            return ImportSource.LOADSTAR
        return ImportSource.HEVY if Column.END_TIME in self.indexes else ImportSource.STRONG


def parse_header(cells: Sequence[str]) -> Header:
    """Unknown columns, such as the notes, are left out."""
    indexes: dict[Column, int] = {}
    weight_unit = None
    repeated_columns = []
    for index, cell in enumerate(cells):
        words = split_words(cell)
        unit = UNITS_BY_NAME.get(words.pop()) if words and words[-1] in UNITS_BY_NAME else None
        column = _COLUMNS_BY_KEY.get("".join(words), Column.WEIGHT if unit and not words else None)
        if column in indexes:
            repeated_columns.append(column)
        elif column:
            indexes[column] = index
            if column == Column.WEIGHT:
                weight_unit = unit
    return Header(indexes, weight_unit, repeated_columns)
