"""Response bodies for the plan."""

import datetime as dt
import uuid

from pydantic import Field

from loadstar.core.schemas import ResponseSchema
from loadstar.exercises.types import Equipment
from loadstar.training.cardio.schemas import CardioSessionResponse
from loadstar.training.engine.adjustments import Adjustment, LifeModeKind
from loadstar.training.engine.cardio import PlannedCardio
from loadstar.training.engine.plan import PlannedExercise
from loadstar.training.logs.schemas import LoggedSetResponse
from loadstar.training.plans.models import SessionStatus


class SessionContent(ResponseSchema):
    name: str
    date: dt.date
    estimated_minutes: int
    trimmed_set_count: int = Field(description="Working sets removed to meet the time limit.")
    exercises: tuple[PlannedExercise, ...]


class SessionResponse(SessionContent):
    id: uuid.UUID
    status: SessionStatus
    adjustments: list[Adjustment]
    revision: int
    block_number: int
    week_in_block: int
    started_at: dt.datetime | None
    finished_at: dt.datetime | None
    logged_sets: list[LoggedSetResponse]


class PreviousSet(ResponseSchema):
    kg: float
    reps: int
    duration_seconds: int | None


class ExerciseResults(ResponseSchema):
    """An exercise's results, leaving out any session that is in progress."""

    last_date: dt.date = Field(description="A lightened session counts only if there is no other.")
    last_sets: list[PreviousSet] = Field(description="The working sets of that date, in order.")
    best_kg: float | None = Field(description="Null if no weight has been lifted.")
    best_e1rm_kg: float | None = Field(description="From working sets of up to 12 reps.")


class LifeModeResponse(ResponseSchema):
    mode: LifeModeKind
    start_date: dt.date
    end_date: dt.date = Field(description="The first day of the usual plan.")
    is_full_rest: bool
    equipment: list[Equipment] | None = Field(description="Null for the user's own equipment.")


class PlanResponse(ResponseSchema):
    today: dt.date
    sessions: list[SessionResponse] = Field(
        description="This week's finished sessions, those in progress and the next 21 days, "
        "by date. The first `planned` one is always the next to perform."
    )
    results_by_exercise: dict[str, ExerciseResults] = Field(
        description="Keyed by exercise id. An exercise that was never performed is absent."
    )
    planned_cardio: list[PlannedCardio] = Field(
        description="From today, by date. A date has at most one, and none once it has a log."
    )
    cardio_sessions: list[CardioSessionResponse] = Field(
        description="The walks and runs logged this week, newest first."
    )
    notices: list[str] = Field(description="What the equipment cannot train.")
    life_modes: list[LifeModeResponse] = Field(description="Running or yet to start, by date.")
