"""The typed diff: every way in which a plan can be changed."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from annotated_types import Interval, Len, MaxLen

from loadstar.exercises.types import Equipment
from loadstar.training.engine.units import WeightUnit

ExerciseId = Annotated[str, Len(1, 80)]
SetCount = Annotated[int, Interval(ge=1, le=10)]
Weekdays = Annotated[set[Annotated[int, Interval(ge=0, le=6)]], Len(2, 6)]
SessionMinutes = Annotated[int, Interval(ge=20, le=120)]
MaxDumbbellKg = Annotated[float, Interval(ge=1, le=100)]
EquipmentList = Annotated[list[Equipment], MaxLen(len(Equipment))]


@dataclass(frozen=True)
class AddExercise:
    """With template scope, adds the exercise to the template day of the diff's session."""

    kind: Literal["add_exercise"]
    exercise_id: ExerciseId
    set_count: SetCount


@dataclass(frozen=True)
class RemoveExercise:
    kind: Literal["remove_exercise"]
    exercise_id: ExerciseId


@dataclass(frozen=True)
class ReplaceExercise:
    kind: Literal["replace_exercise"]
    exercise_id: ExerciseId
    replacement_id: ExerciseId


@dataclass(frozen=True)
class ModifyExercise:
    kind: Literal["modify_exercise"]
    exercise_id: ExerciseId
    set_count: SetCount


@dataclass(frozen=True)
class ChangeSchedule:
    """`weekdays` counts from 0 for Monday."""

    kind: Literal["change_schedule"]
    weekdays: Weekdays
    session_minutes: SessionMinutes


@dataclass(frozen=True)
class ChangeEquipment:
    kind: Literal["change_equipment"]
    equipment: EquipmentList
    bar_kg: Annotated[float, Interval(ge=4.5, le=35)]
    max_dumbbell_kg: MaxDumbbellKg | None


@dataclass(frozen=True)
class ChangeUnits:
    kind: Literal["change_units"]
    weight_unit: WeightUnit


@dataclass(frozen=True)
class ChangeLoadStep:
    """A `step_kg` of None restores the exercise's default step."""

    kind: Literal["change_load_step"]
    exercise_id: ExerciseId
    step_kg: Annotated[float, Interval(ge=0.2, le=20)] | None


ExerciseOperation = AddExercise | RemoveExercise | ReplaceExercise | ModifyExercise
SettingsOperation = ChangeSchedule | ChangeEquipment | ChangeUnits | ChangeLoadStep
Operation = ExerciseOperation | SettingsOperation


class DiffScope(StrEnum):
    SESSION = "session"
    TEMPLATE = "template"


@dataclass(frozen=True)
class Diff:
    scope: DiffScope
    # The session that the change was requested from. Required by exercise operations.
    session_id: UUID | None
    operations: tuple[Operation, ...]
