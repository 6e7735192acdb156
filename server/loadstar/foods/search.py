"""Search over the user's own foods, the bundled table and the USDA loader's rows."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy.orm import Session

from loadstar.foods.catalogue import load_catalogue, load_products
from loadstar.foods.matching import FoodIndex
from loadstar.foods.queries import get_foods_by_id, list_labels, search_loaded_foods
from loadstar.foods.terms import list_terms
from loadstar.foods.types import Food, FoodKind
from loadstar.nutrition.meals.queries import list_past_foods

GROUP_SIZE = 20
MAX_BUNDLED_MATCH_COUNT = 40


@dataclass(frozen=True)
class SearchResults:
    own_foods: list[Food]
    foods: list[Food]
    products: list[Food]


def search_foods(db: Session, user_id: uuid.UUID, query: str) -> SearchResults:
    """A blank `query` returns only the user's own foods."""
    own_foods = _list_own_foods(db, user_id)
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


def _list_own_foods(db: Session, user_id: uuid.UUID) -> list[Food]:
    """Return the logged foods, most frequent first, then the labels that are not among them."""
    past_ids = [past.entry.food_id for past in list_past_foods(db, user_id) if past.entry.food_id]
    # The catalogue's values have the aliases, which the database's rows lack.
    catalogue = load_catalogue()
    stored_foods = get_foods_by_id(db, user_id, set(past_ids) - catalogue.keys())
    past_foods = (catalogue.get(food_id) or stored_foods.get(food_id) for food_id in past_ids)
    foods = [*filter(None, past_foods), *list_labels(db, user_id)]
    return list({food.id: food for food in foods}.values())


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
