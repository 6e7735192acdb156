"""Request and response bodies for logged sets and sessions."""

import datetime as dt
import uuid
from typing import Annotated, Literal, Self

from pydantic import AwareDatetime, Field, model_validator

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.schemas import LoggedExerciseId
from loadstar.exercises.types import LoadType
from loadstar.training.cardio.schemas import CardioSessionResponse
from loadstar.training.engine.adjustments import Adjustment
from loadstar.training.engine.loads import MAX_KG
from loadstar.training.engine.plan import SetKind
from loadstar.training.logs.models import SetSource
from loadstar.training.plans.models import SessionStatus

MAX_SETS_PER_EXERCISE = 50
MAX_DISCARDED_SETS = 2000
MAX_REPS = 100
MAX_HOLD_SECONDS = 3600
MAX_RIR = 10
MIN_HEART_RATE_BPM = 25
MAX_HEART_RATE_BPM = 250

Kilograms = Annotated[float, Field(ge=0, le=MAX_KG)]
Reps = Annotated[int, Field(ge=0, le=MAX_REPS)]
Seconds = Annotated[int, Field(ge=1, le=MAX_HOLD_SECONDS)]


class LoggedSetData(RequestSchema):
    session_id: uuid.UUID
    planned_set_id: uuid.UUID | None = Field(description="Null for a set that the user added.")
    exercise_id: LoggedExerciseId
    kind: SetKind
    order: Annotated[int, Field(ge=0, lt=MAX_SETS_PER_EXERCISE)]
    kg: Kilograms
    reps: Reps = Field(description="0 for a hold or a failed attempt, otherwise at least 1.")
    duration_seconds: Seconds | None = Field(description="Only for a hold.")
    rir: Annotated[int, Field(ge=0, le=MAX_RIR)] | None
    is_failed_attempt: bool
    target_kg: Kilograms
    target_reps: Reps
    target_duration_seconds: Seconds | None
    logged_at: AwareDatetime
    source: SetSource
    heart_rate_bpm: Annotated[int, Field(ge=MIN_HEART_RATE_BPM, le=MAX_HEART_RATE_BPM)] | None
    is_deleted: bool

    @model_validator(mode="after")
    def validate_result(self) -> Self:
        if exercise := load_catalogue().get(self.exercise_id):
            is_hold = exercise.load_type == LoadType.HOLD
        else:
            is_hold = self.target_duration_seconds is not None
        if is_hold != bool(self.target_duration_seconds) or is_hold == bool(self.target_reps):
            raise ValueError("This set’s target doesn’t match its exercise.")
        if self.is_failed_attempt:
            if self.reps or self.duration_seconds:
                raise ValueError("A set you couldn’t lift has no reps.")
        elif is_hold:
            if self.reps or not self.duration_seconds:
                raise ValueError("Enter how many seconds you held it for.")
        elif self.duration_seconds or not self.reps:
            raise ValueError("Enter between 1 and 100 reps.")
        return self


class SessionLogData(RequestSchema):
    status: Literal[SessionStatus.PLANNED, SessionStatus.IN_PROGRESS, SessionStatus.DONE] = Field(
        description="`planned` discards the session and its sets."
    )
    date: dt.date = Field(description="The local date on which the session started.")
    started_at: AwareDatetime
    finished_at: AwareDatetime | None
    discarded_set_ids: list[uuid.UUID] = Field(
        default_factory=list,
        max_length=MAX_DISCARDED_SETS,
        description="The sets of an unsent discard that this write replaced. They are deleted "
        "only if this write is applied.",
    )

    @model_validator(mode="after")
    def validate_finish_time(self) -> Self:
        if (self.status == SessionStatus.DONE) != (self.finished_at is not None):
            raise ValueError("This session’s finish time doesn’t match its status.")
        return self


class LoggedSetResponse(ResponseSchema):
    id: uuid.UUID
    revision: int
    session_id: uuid.UUID
    planned_set_id: uuid.UUID | None
    exercise_id: str
    kind: SetKind
    order: int
    kg: float
    reps: int
    duration_seconds: int | None
    rir: int | None
    is_failed_attempt: bool
    target_kg: float
    target_reps: int
    target_duration_seconds: int | None
    logged_at: dt.datetime
    source: SetSource
    heart_rate_bpm: int | None


class FinishedSessionResponse(ResponseSchema):
    id: uuid.UUID
    revision: int
    name: str
    date: dt.date
    started_at: dt.datetime
    finished_at: dt.datetime
    adjustments: list[Adjustment]
    logged_sets: list[LoggedSetResponse]
    record_set_ids: list[uuid.UUID] = Field(
        description="The sets that beat their exercise's best e1RM at the time."
    )


class HistoryPageResponse(ResponseSchema):
    sessions: list[FinishedSessionResponse]
    cardio_sessions: list[CardioSessionResponse] = Field(
        description="The walks and runs of the same span of time, newest first."
    )
    next_cursor: uuid.UUID | None
