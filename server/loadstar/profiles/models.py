"""The answers that a user gives at onboarding and edits in Settings."""

from enum import StrEnum

from sqlalchemy import Integer
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId, create_enum_type
from loadstar.core.database import Base
from loadstar.exercises.types import Equipment, Experience
from loadstar.training.engine.units import WeightUnit


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"


class HeightUnit(StrEnum):
    CM = "cm"
    FT_IN = "ft_in"


class DietType(StrEnum):
    OMNIVORE = "omnivore"
    PESCATARIAN = "pescatarian"
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"


class Allergen(StrEnum):
    MILK = "milk"
    EGGS = "eggs"
    FISH = "fish"
    SHELLFISH = "shellfish"
    TREE_NUTS = "tree_nuts"
    PEANUTS = "peanuts"
    GLUTEN = "gluten"
    SOY = "soy"
    SESAME = "sesame"


class CoachPersona(StrEnum):
    WARM = "warm"
    CLINICAL = "clinical"
    LOUD = "loud"


class Profile(Base):
    __tablename__ = "profiles"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    sex: Mapped[Sex] = mapped_column(create_enum_type(Sex))
    birth_year: Mapped[int]
    height_cm: Mapped[float]
    bodyweight_kg: Mapped[float]
    height_unit: Mapped[HeightUnit] = mapped_column(create_enum_type(HeightUnit))
    diet_type: Mapped[DietType] = mapped_column(create_enum_type(DietType))
    allergies: Mapped[list[Allergen]] = mapped_column(ARRAY(create_enum_type(Allergen)))
    experience: Mapped[Experience] = mapped_column(create_enum_type(Experience))
    coach_persona: Mapped[CoachPersona] = mapped_column(
        create_enum_type(CoachPersona), default=CoachPersona.WARM
    )
    has_voice_cues: Mapped[bool] = mapped_column(default=True)
    # False plans walks in place of runs.
    is_running_enabled: Mapped[bool] = mapped_column(default=True)
    # The user's own protein target. It applies only while it is below the calculated one.
    max_protein_g: Mapped[int | None]

    # The remaining columns shape the planned sets, and change only through an approved proposal.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    session_minutes: Mapped[int]
    equipment: Mapped[list[Equipment]] = mapped_column(ARRAY(create_enum_type(Equipment)))
    is_glp1_mode: Mapped[bool]
    weight_unit: Mapped[WeightUnit] = mapped_column(create_enum_type(WeightUnit))
    bar_kg: Mapped[float]
    max_dumbbell_kg: Mapped[float | None]
    step_kg_by_exercise: Mapped[dict[str, float]] = mapped_column(JSONB)
