"""Search over the user's own foods, the bundled table and the USDA loader's rows."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy.orm import Session

from loadstar.foods.catalogue import load_catalogue, load_products
from loadstar.foods.matching import FoodIndex
from loadstar.foods.own_foods import load_own_foods
from loadstar.foods.queries import search_loaded_foods
from loadstar.foods.terms import list_terms
from loadstar.foods.types import Food, FoodKind

GROUP_SIZE = 20
MAX_BUNDLED_MATCH_COUNT = 40


@dataclass(frozen=True)
class SearchResults:
    own_foods: list[Food]
    foods: list[Food]
    products: list[Food]


def search_foods(db: Session, user_id: uuid.UUID, query: str) -> SearchResults:
    """A blank `query` returns only the user's own foods."""
    own_foods = list(load_own_foods(db, user_id).values())
    if not query.strip():
        return SearchResults(own_foods[:GROUP_SIZE], [], [])

    terms = list_terms(query)
    own_index = FoodIndex(own_foods)
    own_ids = {food.id for food in own_index.search(terms)}
    own_matches = [food for food in own_foods if food.id in own_ids]
    matches = _search_shared_foods(db, terms)

    corrected_terms = _build_bundled_index().correct_terms(terms)
    if corrected_terms != terms:
        # Matches of the terms as typed stay first, since a brand can look like a typo.
        matches += _search_shared_foods(db, corrected_terms)
        own_matches = own_matches or own_index.search(corrected_terms)
    return _group_results(own_matches[:GROUP_SIZE], matches)


def _search_shared_foods(db: Session, terms: Sequence[str]) -> list[Food]:
    matches = _build_bundled_index().search(terms)
    # Terms this common in the bundled table would make PostgreSQL rank many thousands of rows.
    if len(matches) >= MAX_BUNDLED_MATCH_COUNT:
        return matches
    return [
        *matches,
        *search_loaded_foods(db, terms, GROUP_SIZE, kind=FoodKind.FOOD),
        *search_loaded_foods(db, terms, GROUP_SIZE, kind=FoodKind.PRODUCT),
    ]


@cache
def _build_bundled_index() -> FoodIndex:
    return FoodIndex([*load_catalogue().values(), *load_products().values()])


def _group_results(own_foods: list[Food], matches: Sequence[Food]) -> SearchResults:
    own_ids = {food.id for food in own_foods}
    # USDA lists a product once for each package size.
    distinct_foods: dict[tuple[str | None, str], Food] = {}
    for food in matches:
        if food.id not in own_ids:
            distinct_foods.setdefault((food.brand, food.name), food)
    foods = [food for food in distinct_foods.values() if food.kind == FoodKind.FOOD]
    products = [food for food in distinct_foods.values() if food.kind == FoodKind.PRODUCT]
    return SearchResults(own_foods, foods[:GROUP_SIZE], products[:GROUP_SIZE])
