"""The bundled recipes, and the servings in which each can be made."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache, cached_property
from itertools import product

import numpy as np
from numpy.typing import NDArray

from loadstar.nutrition.meals.entries import MealEntry, Nutrients
from loadstar.nutrition.plans.ingredients import Ingredient, Role, load_ingredients, read_rows

SCALE_FACTORS = (0.55, 0.7, 0.85, 1, 1.2, 1.4, 1.7, 2)
# Beyond this ratio between the protein and energy factors, a dish no longer resembles its recipe.
MAX_FACTOR_RATIO = 2.5


class Course(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"
    SNACK = "snack"


MAX_SERVING_KCAL = {
    Course.BREAKFAST: 900,
    Course.LUNCH: 1100,
    Course.DINNER: 1200,
    Course.SNACK: 550,
}


@dataclass(frozen=True)
class Servings:
    """Row i of each array describes serving i."""

    # One column for each ingredient.
    amounts: NDArray[np.float64]
    # The columns are those of `convert_to_vector`.
    nutrients: NDArray[np.float64]
    grams: NDArray[np.float64]


@dataclass(frozen=True, eq=False)
class Recipe:
    # Unique among all recipes.
    name: str
    course: Course
    minutes: int
    method: str
    # The amounts of a standard serving. The main ingredient is first.
    amounts: Mapping[Ingredient, float]

    @property
    def main_ingredient(self) -> Ingredient:
        return next(iter(self.amounts))

    @cached_property
    def protein_sources(self) -> frozenset[Ingredient]:
        return frozenset(item for item in self.amounts if item.role == Role.PROTEIN)

    @cached_property
    def protein_kinds(self) -> frozenset[frozenset[str]]:
        """The first keyword of each protein source, which breast and thigh share: "chicken"."""
        return frozenset(item.keywords[0] for item in self.protein_sources)

    @cached_property
    def servings(self) -> Servings:
        rows = {
            self._scale_amounts({Role.PROTEIN: protein, Role.ENERGY: energy, Role.FIXED: 1})
            for protein, energy in product(SCALE_FACTORS, repeat=2)
            if max(protein / energy, energy / protein) <= MAX_FACTOR_RATIO
        }
        amounts = np.array(sorted(rows))
        nutrients = amounts @ [
            convert_to_vector(Nutrients.model_validate(item.food)) * item.unit_grams / 100
            for item in self.amounts
        ]
        is_allowed = nutrients[:, 0] <= MAX_SERVING_KCAL[self.course]
        grams = amounts @ [item.unit_grams for item in self.amounts]
        return Servings(amounts[is_allowed], nutrients[is_allowed], grams[is_allowed])

    def create_entries(self, serving_index: int) -> list[MealEntry]:
        amounts = zip(self.amounts, self.servings.amounts[serving_index], strict=True)
        return [ingredient.create_entry(float(amount)) for ingredient, amount in amounts]

    def _scale_amounts(self, factors: Mapping[Role, float]) -> tuple[float, ...]:
        return tuple(
            ingredient.round_amount(amount * factors[ingredient.role])
            for ingredient, amount in self.amounts.items()
        )


def convert_to_vector(nutrients: Nutrients) -> NDArray[np.float64]:
    return np.array([nutrients.kcal, nutrients.protein_g, nutrients.carbs_g, nutrients.fat_g])


@cache
def load_recipes() -> tuple[Recipe, ...]:
    return tuple(
        Recipe(row["name"], course, int(row["minutes"]), row["method"], _parse_amounts(row))
        for course in Course
        for row in read_rows(f"{course}.csv")
    )


def _parse_amounts(row: Mapping[str, str]) -> dict[Ingredient, float]:
    pairs = (item.split("=") for item in row["amounts"].split("|"))
    return {load_ingredients()[key]: float(amount) for key, amount in pairs}
