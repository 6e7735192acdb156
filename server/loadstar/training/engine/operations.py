"""The typed diff: every way in which a plan can be changed."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from annotated_types import Interval, Len, MaxLen
from pydantic import FailFast

from loadstar.exercises.types import BodyRegion, Equipment
from loadstar.training.engine.adjustments import EmphasisKind, LifeModeKind
from loadstar.training.engine.units import WeightUnit

ExerciseId = Annotated[str, Len(1, 80)]
SetCount = Annotated[int, Interval(ge=1, le=10)]
# Len counts only the valid items of a set, so FailFast bounds the number of errors.
Weekdays = Annotated[set[Annotated[int, Interval(ge=0, le=6)]], Len(2, 6), FailFast()]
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
    """With template scope, removes the exercise from the template day of the diff's session."""

    kind: Literal["remove_exercise"]
    exercise_id: ExerciseId


@dataclass(frozen=True)
class ReplaceExercise:
    kind: Literal["replace_exercise"]
    exercise_id: ExerciseId
    replacement_id: ExerciseId


@dataclass(frozen=True)
class ModifyExercise:
    """New `reps` with no `kg` keep the effort the same. For a hold, `reps` is seconds."""

    kind: Literal["modify_exercise"]
    exercise_id: ExerciseId
    set_count: SetCount | None = None
    reps: Annotated[int, Interval(ge=1, le=300)] | None = None
    kg: Annotated[float, Interval(ge=0, le=500)] | None = None


@dataclass(frozen=True)
class ExcludeExercises:
    """Takes the exercises out of the whole plan. Approval stores them as dislikes."""

    kind: Literal["exclude_exercises"]
    exercise_ids: Annotated[list[ExerciseId], Len(1, 100)]
    should_replace: bool


@dataclass(frozen=True)
class ShortenSession:
    kind: Literal["shorten_session"]
    minutes: Annotated[int, Interval(ge=10, le=120)]


@dataclass(frozen=True)
class LightenSession:
    kind: Literal["lighten_session"]


@dataclass(frozen=True)
class LimitEquipment:
    """`equipment` is everything that is available for the session."""

    kind: Literal["limit_equipment"]
    equipment: EquipmentList


@dataclass(frozen=True)
class MoveSession:
    kind: Literal["move_session"]
    date: dt.date


@dataclass(frozen=True)
class ExchangeSessions:
    """The session and the unstarted one on `date` take each other's dates."""

    kind: Literal["exchange_sessions"]
    date: dt.date


@dataclass(frozen=True)
class SkipSession:
    kind: Literal["skip_session"]


@dataclass(frozen=True)
class StartDeload:
    """Seven lighter days, from the next unstarted session."""

    kind: Literal["start_deload"]


@dataclass(frozen=True)
class CoverInjury:
    kind: Literal["cover_injury"]
    body_region: BodyRegion


@dataclass(frozen=True)
class EndInjuryCover:
    """Brings back the exercises that load `body_region`, 10% lower."""

    kind: Literal["end_injury_cover"]
    body_region: BodyRegion


@dataclass(frozen=True)
class StartLifeMode:
    """Takes its days from any life mode that it overlaps. `end_date` is the first normal day.

    An overlapped life mode resumes at `end_date` only if its `mode` is another.
    """

    kind: Literal["start_life_mode"]
    mode: LifeModeKind
    start_date: dt.date
    end_date: dt.date
    # None keeps the user's own equipment, or that of a trip that this interrupts.
    equipment: EquipmentList | None
    is_full_rest: bool
    # The start date of a life mode that this one replaces, whether or not they overlap.
    replaced_start_date: dt.date | None = None


@dataclass(frozen=True)
class EndLifeMode:
    """Ends the life mode that starts on `start_date`, or with None the earliest unfinished one."""

    kind: Literal["end_life_mode"]
    start_date: dt.date | None = None


@dataclass(frozen=True)
class RefreshSubstitutes:
    """Chooses the substitutes of every restriction again, for the present dislikes and injuries."""

    kind: Literal["refresh_substitutes"]


@dataclass(frozen=True)
class ChangeEmphasis:
    """Replaces a phase's training emphasis. None returns to the usual plan."""

    kind: Literal["change_emphasis"]
    emphasis: EmphasisKind | None


@dataclass(frozen=True)
class ChangeGlp1Mode:
    kind: Literal["change_glp1_mode"]
    is_enabled: bool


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
SettingsOperation = ChangeSchedule | ChangeEquipment | ChangeUnits | ChangeLoadStep | ChangeGlp1Mode
# Session scope only.
DateOperation = MoveSession | ExchangeSessions | SkipSession
SessionOperation = ShortenSession | LightenSession | LimitEquipment | DateOperation
PeriodOperation = StartDeload | CoverInjury | EndInjuryCover | StartLifeMode | EndLifeMode
RequestableOperation = (
    ExerciseOperation | SessionOperation | SettingsOperation | PeriodOperation | ExcludeExercises
)
# The server raises the other two, when a phase starts or ends and when a dislike is deleted.
Operation = RequestableOperation | ChangeEmphasis | RefreshSubstitutes


class DiffScope(StrEnum):
    SESSION = "session"
    TEMPLATE = "template"


@dataclass(frozen=True)
class Diff:
    scope: DiffScope
    # The session that the change was requested from. Required by exercise and session operations.
    session_id: UUID | None
    operations: tuple[Operation, ...]
