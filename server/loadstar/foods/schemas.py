"""Request and response bodies for foods, products and typed labels."""

from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.foods.types import (
    MAX_KCAL_PER_100_G,
    MAX_MACROS_PER_100_G,
    MAX_SERVING_GRAMS,
    FoodKind,
)

MAX_SERVING_KCAL = 5_000

LabelText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=80, pattern=r"^[^\x00]*$"),
]


class PortionResponse(ResponseSchema):
    label: str = Field(description="The name of one unit, without a count: `cup`, `large slice`.")
    grams: float


class FoodResponse(ResponseSchema):
    """A generic food, a packaged product or the user's own label. Nutrients are per 100 g."""

    id: str
    kind: FoodKind
    name: str
    brand: str | None
    barcode: str | None = Field(description="A GTIN of 14 digits.")
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float
    portions: list[PortionResponse] = Field(
        min_length=1, description="The first is the usual portion, or one serving of a product."
    )
    usda_id: str | None


class FoodSearchResponse(ResponseSchema):
    own_foods: list[FoodResponse] = Field(description="Foods that the user has logged or typed.")
    foods: list[FoodResponse]
    products: list[FoodResponse]


class LabelRequest(RequestSchema):
    """A nutrition label as it is printed. Nutrients are for `serving_grams`."""

    name: LabelText
    brand: LabelText | None = None
    serving_grams: float = Field(ge=0.1, le=MAX_SERVING_GRAMS)
    kcal: float = Field(ge=0, le=MAX_SERVING_KCAL)
    protein_g: float = Field(ge=0, le=MAX_SERVING_GRAMS)
    carbs_g: float = Field(ge=0, le=MAX_SERVING_GRAMS)
    fat_g: float = Field(ge=0, le=MAX_SERVING_GRAMS)

    @model_validator(mode="after")
    def check_nutrient_density(self) -> Self:
        scale = 100 / self.serving_grams
        if (self.protein_g + self.carbs_g + self.fat_g) * scale > MAX_MACROS_PER_100_G:
            raise ValueError("Protein, carbs and fat add up to more than the serving weighs.")
        if self.kcal * scale > MAX_KCAL_PER_100_G:
            raise ValueError("That’s too many calories for this serving. Check its weight.")
        return self
