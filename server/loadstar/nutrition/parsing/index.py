"""An inverted index of foods by the words of their names."""

import heapq
import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from functools import cache, lru_cache

from loadstar.foods.catalogue import load_catalogue, load_products
from loadstar.foods.types import FoodKind
from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.names import NamedFood, read_food_names

CANDIDATE_COUNT = 40
QUALIFIER_WEIGHT = 0.5
# The share of a word's weight that depends on its rarity.
RARITY_WEIGHT = 0.6


class NameIndex:
    def __init__(self, foods: Iterable[NamedFood]) -> None:
        # Among foods that share as many words with a phrase, the plainest become candidates.
        self._foods = sorted(foods, key=_rank_by_plainness)
        self.positions_by_word: dict[str, list[int]] = defaultdict(list)
        self.sequences: set[tuple[str, ...]] = set()
        for position, food in enumerate(self._foods):
            for word in food.words:
                self.positions_by_word[word].append(position)
            self.sequences.update(name.sequence for name in food.names)

    def list_candidates(self, nouns: Sequence[str], other_words: Iterable[str]) -> list[NamedFood]:
        """Return the foods that share the most words with a phrase, and with its `nouns` alone."""
        counts: Counter[int] = Counter()
        for noun in set(nouns):
            counts.update(self.positions_by_word.get(noun, ()))
        positions = _select_highest(counts)
        for word in set(other_words).difference(nouns):
            counts.update(counts.keys() & self.positions_by_word.get(word, ()))
        return [self._foods[position] for position in sorted(positions | _select_highest(counts))]

    def has_food_with(self, first_word: str, second_word: str) -> bool:
        positions = set(self.positions_by_word.get(first_word, ()))
        return not positions.isdisjoint(self.positions_by_word.get(second_word, ()))

    def __len__(self) -> int:
        return len(self._foods)


@cache
def load_bundled_index() -> NameIndex:
    return NameIndex(map(read_food_names, [*load_catalogue().values(), *load_products().values()]))


@lru_cache(maxsize=10_000)
def get_word_weight(word: str) -> float:
    """Return up to 1: more for a rare word, and less for a qualifier."""
    index = load_bundled_index()
    food_count = len(index.positions_by_word.get(word, ())) or 1
    rarity = 1 - math.log(food_count) / math.log(len(index))
    weight = 1 - RARITY_WEIGHT + RARITY_WEIGHT * rarity
    return weight * QUALIFIER_WEIGHT if load_lexicon().is_qualifier(word) else weight


def _rank_by_plainness(food: NamedFood) -> tuple[bool, int, bool]:
    shortest_length = min((len(name.words) for name in food.names), default=0)
    return food.food.kind == FoodKind.PRODUCT, shortest_length, not food.food.is_common


def _select_highest(counts: Counter[int]) -> set[int]:
    keys = [(-count, position) for position, count in counts.items()]
    return {position for _, position in heapq.nsmallest(CANDIDATE_COUNT, keys)}
