"""Request and response bodies for meal plans."""

import datetime as dt
from typing import Annotated

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.nutrition.meals.entries import MealEntry
from loadstar.nutrition.meals.schemas import Name, NutrientsData
from loadstar.nutrition.plans.planner import Shortfall
from loadstar.nutrition.plans.slots import MealSlot
from loadstar.profiles.models import Allergen, DietType

MAX_NAME_COUNT = 200


class BaseMealPlanRequest(RequestSchema):
    date: dt.date = Field(description="Today or tomorrow.")
    seed: Annotated[int, Field(ge=0, lt=2**31)]
    eaten: NutrientsData = Field(
        description="Everything else on `date`: logged meals, synced or not, and kept meals."
    )
    kept_names: list[Name] = Field(
        max_length=len(MealSlot), description="Recipes that the day already holds."
    )


class MealPlanRequest(BaseMealPlanRequest):
    logged_slots: list[MealSlot] = Field(max_length=len(MealSlot))


class MealSwapRequest(BaseMealPlanRequest):
    slot: MealSlot
    rejected_names: list[Name] = Field(
        max_length=MAX_NAME_COUNT,
        description="Recipes swapped out earlier, which are offered only if no other fits.",
    )


class PlannedMealResponse(ResponseSchema):
    slot: MealSlot
    name: str
    minutes: int
    method: str
    entries: list[MealEntry]


class MealPlanResponse(ResponseSchema):
    date: dt.date
    diet_type: DietType = Field(description="The diet that the meals were filtered by.")
    allergies: list[Allergen] = Field(description="The allergies that the meals were filtered by.")
    meals: list[PlannedMealResponse]
    shortfall: Shortfall | None = Field(description="Why the day ends outside its tolerances.")
