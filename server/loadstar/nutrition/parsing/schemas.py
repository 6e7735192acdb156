"""Request and response bodies for parsing a meal."""

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.foods.schemas import FoodResponse
from loadstar.nutrition.meals.entries import MealEntry
from loadstar.nutrition.meals.schemas import Text


class ParseMealRequest(RequestSchema):
    text: Text


class AlternativeResponse(ResponseSchema):
    entry: MealEntry = Field(description="The typed amount of this food.")
    food: FoodResponse


class ParsedItemResponse(ResponseSchema):
    entry: MealEntry
    food: FoodResponse | None = Field(description="Null if the food is unknown.")
    alternatives: list[AlternativeResponse]


class ParsedMealResponse(ResponseSchema):
    items: list[ParsedItemResponse]
