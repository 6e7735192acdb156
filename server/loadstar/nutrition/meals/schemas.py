"""Request and response bodies for meals."""

import datetime as dt
import uuid
from typing import Annotated, Self

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.nutrition.meals.entries import MealEntry
from loadstar.nutrition.meals.models import MealMethod, MealStatus

MAX_ENTRY_COUNT = 50
MAX_MEAL_TEXT_LENGTH = 2000
MAX_NAME_LENGTH = 300
# Wide enough that an ordinary mistake reaches the clearer message of the kcal limit.
MAX_AMOUNT = 1_000_000


def _validate_characters(text: str) -> str:
    # PostgreSQL cannot store NUL.
    if "\x00" in text:
        raise ValueError("Remove the special characters.")
    return text


Amount = Annotated[float, Field(ge=0, le=MAX_AMOUNT)]
Name = Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(_validate_characters)]
Text = Annotated[str, Field(max_length=MAX_MEAL_TEXT_LENGTH), AfterValidator(_validate_characters)]


class NutrientsData(RequestSchema):
    kcal: Amount
    protein_g: Amount
    carbs_g: Amount
    fat_g: Amount


class MealEntryData(RequestSchema):
    """A MealEntry within its bounds."""

    name: Annotated[Text, Field(min_length=1)]
    food_id: Name | None = None
    barcode: Annotated[str, Field(pattern=r"^[0-9]{14}$")] | None = None
    grams: Amount | None = None
    quantity: Amount = 1
    portion_label: Name | None = None
    nutrients_per_100g: NutrientsData | None = None
    fixed_nutrients: NutrientsData | None = None
    source_text: Text | None = None
    is_corrected: bool = False

    @model_validator(mode="after")
    def validate_nutrients(self) -> Self:
        if self.nutrients_per_100g and self.fixed_nutrients:
            raise ValueError("Enter either an amount or totals, not both.")
        if self.nutrients_per_100g and self.grams is None:
            raise ValueError(f"Enter an amount of {self.name}.")
        return self


class MealData(RequestSchema):
    date: dt.date = Field(description="The local date on which it was eaten.")
    logged_at: AwareDatetime
    method: MealMethod
    status: MealStatus
    text: Text | None = Field(default=None, description="What the user typed or said.")
    recipe_name: Name | None = Field(default=None, description="Set for a meal from a meal plan.")
    is_parse_pending: bool = Field(
        default=False, description="The server parses `text` and appends the result to `entries`."
    )
    photo_storage_key: uuid.UUID | None = None
    entries: list[MealEntryData] = Field(max_length=MAX_ENTRY_COUNT)
    is_deleted: bool


class MealResponse(ResponseSchema):
    id: uuid.UUID
    revision: int
    date: dt.date
    logged_at: dt.datetime
    method: MealMethod
    status: MealStatus
    text: str | None
    recipe_name: str | None
    is_parse_pending: bool = Field(
        default=False, description="True only on the phone, until the meal has synced."
    )
    photo_storage_key: str | None
    entries: list[MealEntry]


class RepeatableMealResponse(ResponseSchema):
    meal: MealResponse = Field(description="The latest meal of these foods.")
    log_count: int


class RecentMealsResponse(ResponseSchema):
    start_date: dt.date
    meals: list[MealResponse] = Field(
        description="Every meal from `start_date` on, and older drafts. Oldest first."
    )
    repeatable_meals: list[RepeatableMealResponse] = Field(
        description="The most recent and the most frequent distinct meals. Newest first."
    )
