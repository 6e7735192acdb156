"""Request and response bodies for the profile."""

from typing import Annotated

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.exercises.types import Equipment, Experience
from loadstar.profiles.models import Allergen, CoachPersona, DietType, HeightUnit, Sex
from loadstar.training.engine.units import WeightUnit

BirthYear = Annotated[int, Field(ge=1900, description="The user must be at least 13.")]
HeightCm = Annotated[float, Field(ge=100, le=250)]
Allergies = Annotated[list[Allergen], Field(max_length=len(Allergen))]


class ProfileUpdateRequest(RequestSchema):
    """A field that is absent or null keeps its value, except for `max_protein_g`."""

    sex: Sex | None = None
    birth_year: BirthYear | None = None
    height_cm: HeightCm | None = None
    diet_type: DietType | None = None
    allergies: Allergies | None = None
    max_protein_g: Annotated[int, Field(ge=40, le=250)] | None = Field(
        default=None, description="Null restores the calculated protein target."
    )
    height_unit: HeightUnit | None = None
    coach_persona: CoachPersona | None = None
    has_voice_cues: bool | None = None
    is_running_enabled: bool | None = None


class ProfileResponse(ResponseSchema):
    sex: Sex
    birth_year: int
    height_cm: float
    bodyweight_kg: float
    height_unit: HeightUnit
    diet_type: DietType
    allergies: list[Allergen]
    experience: Experience
    coach_persona: CoachPersona
    has_voice_cues: bool
    is_running_enabled: bool
    max_protein_g: int | None
    weekdays: list[int]
    session_minutes: int
    equipment: list[Equipment]
    is_glp1_mode: bool
    weight_unit: WeightUnit
    bar_kg: float
    max_dumbbell_kg: float | None
    step_kg_by_exercise: dict[str, float]
