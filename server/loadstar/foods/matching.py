"""An in-memory index that ranks foods for a search query."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from loadstar.foods.terms import list_name_terms, list_terms
from loadstar.foods.types import Food

MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 7


@dataclass(frozen=True, slots=True)
class _Name:
    food: Food
    terms: frozenset[str]
    is_alias: bool


class FoodIndex:
    def __init__(self, foods: Iterable[Food]) -> None:
        self._names: list[_Name] = []
        self._name_indexes_by_term: dict[str, set[int]] = defaultdict(set)
        for food in foods:
            names = [list_name_terms(food.brand, food.name), *map(list_terms, food.aliases)]
            for index, terms in enumerate(names):
                for term in terms:
                    self._name_indexes_by_term[term].add(len(self._names))
                self._names.append(_Name(food, frozenset(terms), is_alias=index > 0))
        self._vocabulary = list(self._name_indexes_by_term)

    def search(self, terms: Sequence[str]) -> list[Food]:
        """Return the foods with a name or alias that has a word starting with each of `terms`."""
        if not terms:
            return []
        indexes = set.intersection(*map(self._find_name_indexes, terms))
        query_terms = frozenset(terms)
        names = sorted(
            (self._names[index] for index in sorted(indexes)),
            key=lambda name: (
                name.terms != query_terms,
                name.is_alias,
                not name.food.is_common,
                len(query_terms - name.terms),
                len(name.food.name),
            ),
        )
        return list({name.food.id: name.food for name in names}.values())

    def correct_terms(self, terms: Sequence[str]) -> list[str]:
        return [self._correct_term(term) for term in terms]

    def _correct_term(self, term: str) -> str:
        """Return the closest indexed term, or `term` if it starts one or has no close one."""
        if len(term) < MIN_LENGTH_FOR_ONE_EDIT or self._find_name_indexes(term):
            return term
        max_edits = 2 if len(term) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        matches = process.extract(
            term, self._vocabulary, scorer=OSA.distance, score_cutoff=max_edits, limit=None
        )
        candidates = [
            (edit_count, -len(self._name_indexes_by_term[word]), word)
            for word, edit_count, _ in matches
        ]
        return min(candidates)[2] if candidates else term

    def _find_name_indexes(self, prefix: str) -> set[int]:
        return {
            index
            for term in self._vocabulary
            if term.startswith(prefix)
            for index in self._name_indexes_by_term[term]
        }
