"""Request and response bodies for onboarding."""

from typing import Annotated

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.exercises.schemas import CatalogueExerciseId
from loadstar.exercises.types import Experience
from loadstar.profiles.models import DietType, HeightUnit, Sex
from loadstar.profiles.schemas import Allergies, BirthYear, HeightCm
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
    birth_year: BirthYear
    height_cm: HeightCm
    bodyweight_kg: Annotated[float, Field(ge=30, le=300)]
    height_unit: HeightUnit
    weight_unit: WeightUnit
    experience: Experience
    weekdays: Annotated[Weekdays, Field(description="Training days; 0 is Monday.")]
    session_minutes: SessionMinutes
    equipment: Annotated[EquipmentList, Field(description="Empty means bodyweight only.")]
    max_dumbbell_kg: MaxDumbbellKg | None
    diet_type: DietType
    allergies: Allergies
    disliked_exercise_ids: Annotated[list[CatalogueExerciseId], Field(max_length=MAX_DISLIKE_COUNT)]


class WeekPreviewResponse(ResponseSchema):
    sessions: list[SessionContent]
    notices: list[str] = Field(description="What the equipment cannot train.")
