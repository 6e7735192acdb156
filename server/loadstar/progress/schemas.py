"""Request and response bodies for progress."""

import datetime as dt
import uuid
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.exercises.types import Muscle
from loadstar.progress.recovery import RecoveryLevel

MAX_HEALTH_DAY_COUNT = 400


class TrendMetric(StrEnum):
    E1RM = "e1rm"
    WEIGHT = "weight"
    ASSISTANCE = "assistance"
    REPS = "reps"
    SECONDS = "seconds"


class WeeklyPointResponse(ResponseSchema):
    week_start: dt.date
    value: float


class LiftTrendResponse(ResponseSchema):
    exercise_id: str
    metric: TrendMetric
    points: list[WeeklyPointResponse] = Field(description="The best `metric` of each week.")


class TrendsResponse(ResponseSchema):
    """Each series is oldest first, and has no point for a week without data."""

    bodyweight: list[WeeklyPointResponse] = Field(description="The mean of each week, in kg.")
    lifts: list[LiftTrendResponse]
    recovery: list[WeeklyPointResponse] = Field(description="The mean score of each week.")


class RecoveryResponse(ResponseSchema):
    score: int
    level: RecoveryLevel
    training_points: int
    sleep_points: int | None = Field(description="Null without a recent night.")
    heart_rate_points: int | None = Field(description="Null without a reading and a baseline.")


class MuscleExercise(ResponseSchema):
    exercise_id: str
    set_count: int
    counted_set_count: float = Field(description="What `set_count` adds to the muscle.")


class MuscleVolume(ResponseSchema):
    muscle: Muscle
    set_count: float
    exercises: list[MuscleExercise] = Field(description="The largest contribution first.")


class VolumeWeek(ResponseSchema):
    week_start: dt.date
    muscles: list[MuscleVolume] = Field(description="Every muscle, trained or not.")
    is_scaled_down: bool = Field(description="Whether a deload or a life mode reduced a session.")


class LiftBests(ResponseSchema):
    exercise_id: str
    kg: float
    e1rm_kg: float = Field(description="0 if no set has an e1RM.")


class ProgressResponse(ResponseSchema):
    min_weekly_sets: int
    max_weekly_sets: int
    volume_weeks: list[VolumeWeek] = Field(description="This week, then last week.")
    trends: TrendsResponse = Field(description="The last 13 weeks, including this one.")
    has_earlier_data: bool = Field(description="Whether a session or weigh-in precedes `trends`.")
    recovery: RecoveryResponse | None = Field(description="Today's. Null without recent data.")
    lift_bests: list[LiftBests] = Field(
        description="The all-time bests of `trends.lifts`, or of the main lifts of older training."
    )


class SetResult(ResponseSchema):
    kg: float
    reps: int
    duration_seconds: int | None
    rir: int | None
    is_failed_attempt: bool


class ExerciseSession(ResponseSchema):
    """One session's working sets of one exercise."""

    session_id: uuid.UUID
    session_name: str
    date: dt.date
    exercise_id: str
    sets: list[SetResult]


class ExerciseSessionPage(ResponseSchema):
    sessions: list[ExerciseSession]
    next_cursor: uuid.UUID | None


class RecordSet(ResponseSchema):
    date: dt.date
    kg: float
    reps: int
    duration_seconds: int | None


class ExerciseRecords(ResponseSchema):
    exercise_id: str
    last_date: dt.date
    session_count: int
    hardest_set: RecordSet = Field(
        description="The most weight or the least assistance, then the most reps or seconds."
    )
    e1rm_set: RecordSet | None = Field(description="Null if no set has an e1RM.")
    e1rm_kg: float | None


class ExerciseProgressResponse(ResponseSchema):
    records: ExerciseRecords | None = Field(description="Null without a completed working set.")
    metric: TrendMetric
    points: list[WeeklyPointResponse] = Field(description="The best `metric` of each week.")


class HealthDayData(RequestSchema):
    date: dt.date
    sleep_minutes: Annotated[int, Field(ge=1, le=24 * 60)] | None = Field(
        description="The sleep that ended on `date`."
    )
    resting_heart_rate_bpm: Annotated[int, Field(ge=25, le=200)] | None


class HealthDaysRequest(RequestSchema):
    days: Annotated[list[HealthDayData], Field(min_length=1, max_length=MAX_HEALTH_DAY_COUNT)]
