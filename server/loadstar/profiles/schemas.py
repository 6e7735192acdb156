"""Request and response bodies for the profile."""

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.exercises.types import Equipment, Experience
from loadstar.profiles.models import Allergen, CoachPersona, DietType, HeightUnit, Sex
from loadstar.training.engine.units import WeightUnit


class ProfileUpdateRequest(RequestSchema):
    """A field that is absent or null keeps its value."""

    height_unit: HeightUnit | None = None
    coach_persona: CoachPersona | None = None
    has_voice_cues: bool | None = None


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
    weekdays: list[int]
    session_minutes: int
    equipment: list[Equipment]
    is_glp1_mode: bool
    weight_unit: WeightUnit
    bar_kg: float
    max_dumbbell_kg: float | None
    step_kg_by_exercise: dict[str, float]
