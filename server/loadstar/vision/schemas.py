"""The response body of a meal photo's estimate."""

from pydantic import Field

from loadstar.core.schemas import ResponseSchema
from loadstar.foods.schemas import FoodResponse


class MealEstimateResponse(ResponseSchema):
    is_food: bool
    candidates: list[FoodResponse] = Field(description="Up to five foods, the most likely first.")
    is_confident: bool = Field(description="The first candidate can be preselected.")
    is_sample: bool = Field(description="A stand-in gave a fixed result. The app must say so.")
