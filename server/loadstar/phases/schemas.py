"""Request and response bodies for phases."""

import datetime as dt
import uuid
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.nutrition.targets.rules import DailyTargets
from loadstar.phases.rules.body_fat import BandBounds, BodyFatBand
from loadstar.phases.rules.goals import PhaseGoal
from loadstar.phases.rules.pace import Pace
from loadstar.training.engine.comparison import Comparison

RatePercent = Annotated[float, Field(description="Percent of bodyweight a week.")]


class SetupRequest(RequestSchema):
    waist_cm: Annotated[float, Field(ge=40, le=250)] | None = None
    body_fat_band: BodyFatBand | None = Field(
        default=None, description="The user's correction. Null accepts the estimate."
    )


class StartPhaseRequest(SetupRequest):
    id: uuid.UUID = Field(description="Chosen by the client, so that a retry starts one phase.")
    goal: PhaseGoal


class ReasonTopic(StrEnum):
    BODY_FAT = "body_fat"
    WEIGHT = "weight"
    STRENGTH = "strength"


class SetupReason(ResponseSchema):
    topic: ReasonTopic
    text: str


class GoalPlan(ResponseSchema):
    """What accepting a goal does."""

    targets: DailyTargets
    target_rate_percent: RatePercent
    emphasis_text: str
    comparison: Comparison


class GoalOption(ResponseSchema):
    goal: PhaseGoal
    plan: GoalPlan | None = Field(description="Null if the goal is unavailable.")
    limit_text: str | None = Field(description="Why the goal is unavailable.")


class SetupRecommendation(ResponseSchema):
    goal: PhaseGoal
    text: str
    reasons: list[SetupReason]
    options: list[GoalOption]


class SetupResponse(ResponseSchema):
    required_weigh_in_count: int
    missing_weigh_in_count: int
    has_weighed_in_today: bool
    estimated_band: BodyFatBand | None = Field(description="Null for a user under 18.")
    band_photo_id: uuid.UUID | None = Field(
        description="The progress photo that is one input of `estimated_band`."
    )
    band_bounds: BandBounds
    recommendation: SetupRecommendation | None = Field(
        description="Null while weigh-ins are missing."
    )


class PhaseAdvice(ResponseSchema):
    title: str
    text: str
    should_end: bool


class PhaseSummary(ResponseSchema):
    id: uuid.UUID
    goal: PhaseGoal
    start_date: dt.date
    start_kg: float
    planned_week_count: int | None = Field(description="Only a cut has a planned length.")
    target_rate_percent: RatePercent
    pace: Pace = Field(description="As of the latest weekly check.")
    rate_percent: RatePercent | None
    is_early_estimate: bool
    advice: PhaseAdvice | None


class ReportResponse(ResponseSchema):
    date: dt.date
    pace: Pace
    average_kg: float | None
    rate_percent: RatePercent | None
    is_early_estimate: bool
    kcal: int
    kcal_change: int


class ActivePhaseResponse(ResponseSchema):
    summary: PhaseSummary
    targets: DailyTargets
    tdee_kcal: int
    current_kg: float
    tolerance_percent: float = Field(description="How far from the target rate is on pace.")
    first_report_date: dt.date
    first_verdict_date: dt.date = Field(description="The first report that judges the pace.")
    emphasis_text: str
    end_rule_text: str
    next_step_text: str
    reports: list[ReportResponse] = Field(description="Newest first.")


class PastPhaseResponse(ResponseSchema):
    id: uuid.UUID
    goal: PhaseGoal
    start_date: dt.date
    end_date: dt.date
    start_kg: float
    end_kg: float


class PhasesResponse(ResponseSchema):
    active: ActivePhaseResponse | None
    past: list[PastPhaseResponse] = Field(description="Newest first.")
