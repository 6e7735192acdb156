"""Loads the bundled foods and products from the CSV files in `data/`, with no database."""

import csv
from collections.abc import Iterator, Mapping
from functools import cache
from pathlib import Path
from types import MappingProxyType

from loadstar.foods.types import Food, FoodKind, Portion, format_product_id
from loadstar.profiles.models import Allergen, DietType

DATA_DIRECTORY = Path(__file__).parent / "data"
LIST_SEPARATOR = "|"
NO_ALLERGENS = "none"


@cache
def load_catalogue() -> Mapping[str, Food]:
    """Return every bundled generic food by id."""
    foods: dict[str, Food] = {}
    for path in sorted((DATA_DIRECTORY / "foods").glob("*.csv")):
        for row in _read_rows(path):
            if row["usda_id"] in foods:
                raise ValueError(f"Duplicate usda_id {row['usda_id']!r} in {path.name}")
            foods[row["usda_id"]] = _parse_food(row, category=path.stem)
    return MappingProxyType(foods)


@cache
def load_products() -> Mapping[str, Food]:
    """Return every bundled packaged product by id."""
    products = map(_parse_product, _read_rows(DATA_DIRECTORY / "products.csv"))
    return MappingProxyType({product.id: product for product in products})


def get_food_by_name(name: str) -> Food | None:
    """Return the generic food whose name or alias equals `name`, ignoring case."""
    return _index_foods_by_name().get(name.casefold())


@cache
def _index_foods_by_name() -> Mapping[str, Food]:
    foods = load_catalogue().values()
    return {name.casefold(): food for food in foods for name in (food.name, *food.aliases)}


def _read_rows(path: Path) -> Iterator[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file)


def _parse_food(row: Mapping[str, str], category: str) -> Food:
    return Food(
        id=row["usda_id"],
        kind=FoodKind.FOOD,
        name=row["name"],
        kcal=float(row["kcal"]),
        protein_g=float(row["protein_g"]),
        carbs_g=float(row["carbs_g"]),
        fat_g=float(row["fat_g"]),
        portions=_parse_portions(row["portions"]),
        aliases=_split_list(row["aliases"]),
        allergens=_parse_allergens(row["allergens"]),
        diet=DietType(row["diet"]) if row["diet"] else None,
        usda_id=row["usda_id"],
        usda_description=row["usda_description"],
        category=category,
        is_common=row["is_common"] == "yes",
    )


def _parse_product(row: Mapping[str, str]) -> Food:
    return Food(
        id=format_product_id(row["barcode"]),
        kind=FoodKind.PRODUCT,
        name=row["name"],
        kcal=float(row["kcal"]),
        protein_g=float(row["protein_g"]),
        carbs_g=float(row["carbs_g"]),
        fat_g=float(row["fat_g"]),
        portions=(Portion("serving", float(row["serving_grams"])),),
        brand=row["brand"],
        barcode=row["barcode"],
        usda_id=row["usda_id"],
    )


def _parse_portions(cell: str) -> tuple[Portion, ...]:
    pairs = (item.rsplit("=", maxsplit=1) for item in _split_list(cell))
    return tuple(Portion(label, float(grams)) for label, grams in pairs)


def _parse_allergens(cell: str) -> frozenset[Allergen] | None:
    if not cell:
        return None
    return frozenset() if cell == NO_ALLERGENS else frozenset(map(Allergen, _split_list(cell)))


def _split_list(cell: str) -> tuple[str, ...]:
    return tuple(cell.split(LIST_SEPARATOR)) if cell else ()
