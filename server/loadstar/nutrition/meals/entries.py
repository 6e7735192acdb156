"""A food in a meal, and the arithmetic of nutrients. The phone repeats it in utils/nutrients.ts."""

from collections.abc import Iterable

from pydantic import ConfigDict, Field

from loadstar.core.schemas import ResponseSchema

MAX_ENTRY_KCAL = 5000


class Nutrients(ResponseSchema):
    model_config = ConfigDict(frozen=True)

    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float

    def scale(self, factor: float) -> "Nutrients":
        return Nutrients(
            kcal=self.kcal * factor,
            protein_g=self.protein_g * factor,
            carbs_g=self.carbs_g * factor,
            fat_g=self.fat_g * factor,
        )


class MealEntry(ResponseSchema):
    """An entry with neither `nutrients_per_100g` nor `fixed_nutrients` is unmatched."""

    model_config = ConfigDict(frozen=True)

    name: str
    food_id: str | None = None
    barcode: str | None = None
    grams: float | None = Field(default=None, description="The weight of the whole entry.")
    quantity: float = Field(default=1, description="The number of portions, for display only.")
    portion_label: str | None = Field(default=None, description="Null if entered in grams.")
    nutrients_per_100g: Nutrients | None = None
    fixed_nutrients: Nutrients | None = Field(default=None, description="A quick add's totals.")
    source_text: str | None = Field(default=None, description="The words it was parsed from.")
    is_corrected: bool = Field(default=False, description="The user changed what it matched.")


def compute_entry_nutrients(entry: MealEntry) -> Nutrients | None:
    """Return None for an unmatched `entry`."""
    if entry.nutrients_per_100g and entry.grams is not None:
        return entry.nutrients_per_100g.scale(entry.grams / 100)
    return entry.fixed_nutrients


def sum_entry_nutrients(entries: Iterable[MealEntry]) -> Nutrients:
    parts = [nutrients for entry in entries if (nutrients := compute_entry_nutrients(entry))]
    return Nutrients(
        kcal=sum(part.kcal for part in parts),
        protein_g=sum(part.protein_g for part in parts),
        carbs_g=sum(part.carbs_g for part in parts),
        fat_g=sum(part.fat_g for part in parts),
    )
