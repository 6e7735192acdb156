"""Request and response bodies for onboarding."""

from typing import Annotated

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.exercises.schemas import CatalogueExerciseId
from loadstar.exercises.types import Experience
from loadstar.profiles.models import Allergen, DietType, HeightUnit, Sex
from loadstar.training.engine.operations import (
    EquipmentList,
    MaxDumbbellKg,
    SessionMinutes,
    Weekdays,
)
from loadstar.training.engine.units import WeightUnit
from loadstar.training.plans.schemas import SessionContent

MAX_DISLIKE_COUNT = 30


class OnboardingRequest(RequestSchema):
    sex: Sex
    birth_year: Annotated[int, Field(ge=1900, description="The user must be at least 13.")]
    height_cm: Annotated[float, Field(ge=100, le=250)]
    bodyweight_kg: Annotated[float, Field(ge=30, le=300)]
    height_unit: HeightUnit
    weight_unit: WeightUnit
    experience: Experience
    weekdays: Annotated[Weekdays, Field(description="Training days; 0 is Monday.")]
    session_minutes: SessionMinutes
    equipment: Annotated[EquipmentList, Field(description="Empty means bodyweight only.")]
    max_dumbbell_kg: MaxDumbbellKg | None
    diet_type: DietType
    allergies: Annotated[list[Allergen], Field(max_length=len(Allergen))]
    disliked_exercise_ids: Annotated[list[CatalogueExerciseId], Field(max_length=MAX_DISLIKE_COUNT)]


class WeekPreviewResponse(ResponseSchema):
    sessions: list[SessionContent]
    notices: list[str] = Field(description="What the equipment cannot train.")
