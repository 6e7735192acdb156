"""The ingredients of the recipes, each a bundled food with its household measure."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

from loadstar.foods.catalogue import get_food_by_name
from loadstar.foods.terms import list_terms
from loadstar.foods.types import Food
from loadstar.nutrition.meals.entries import MealEntry, Nutrients

DATA_DIRECTORY = Path(__file__).parent / "data"


class Role(StrEnum):
    """The ingredients of a recipe that have the same role are scaled together."""

    PROTEIN = "protein"
    ENERGY = "energy"
    FIXED = "fixed"


@dataclass(frozen=True, eq=False)
class Ingredient:
    """An amount, `step` and `maximum` count `unit`s, or grams if `unit` is None."""

    key: str
    food: Food
    label: str
    role: Role
    step: float
    maximum: float
    unit: str | None
    unit_grams: float
    # Each is the set of terms of one name or category, such as "salmon" or "fish".
    keywords: tuple[frozenset[str], ...]

    def round_amount(self, amount: float) -> float:
        return min(self.maximum, max(1, round(amount / self.step)) * self.step)

    def create_entry(self, amount: float) -> MealEntry:
        return MealEntry(
            name=self.label,
            food_id=self.food.id,
            grams=amount * self.unit_grams,
            quantity=amount if self.unit else 1,
            portion_label=self.unit,
            nutrients_per_100g=Nutrients.model_validate(self.food),
        )


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


@cache
def load_ingredients() -> Mapping[str, Ingredient]:
    return {row["key"]: _parse_ingredient(row) for row in read_rows("ingredients.csv")}


def _parse_ingredient(row: Mapping[str, str]) -> Ingredient:
    food = get_food_by_name(row["food"])
    if food is None:
        raise ValueError(f"Ingredient {row['key']!r} names the unknown food {row['food']!r}")
    return Ingredient(
        key=row["key"],
        food=food,
        label=row["label"],
        role=Role(row["role"]),
        step=float(row["step"]),
        maximum=float(row["maximum"]),
        unit=row["unit"] or None,
        unit_grams=float(row["unit_grams"] or 1),
        keywords=tuple(frozenset(list_terms(keyword)) for keyword in row["keywords"].split("|")),
    )
