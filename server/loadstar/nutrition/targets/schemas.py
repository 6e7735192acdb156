"""The response body for the daily targets."""

from pydantic import Field

from loadstar.core.schemas import ResponseSchema
from loadstar.nutrition.targets.rules import DailyTargets
from loadstar.nutrition.targets.service import TargetPeriod
from loadstar.phases.schemas import PhaseSummary


class NutritionTargetsResponse(ResponseSchema):
    maintenance: DailyTargets = Field(description="For every day before the first period.")
    periods: list[TargetPeriod] = Field(description="Oldest first. The last one has no end.")
    phase: PhaseSummary | None = Field(description="The running phase.")
    suggested_max_protein_g: int | None = Field(
        description="A lower protein target to offer at a BMI over 30. Null once the user has one."
    )
