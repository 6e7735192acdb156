"""Ranks foods for a phrase."""

import math
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field, replace

from loadstar.foods.types import Food, FoodKind
from loadstar.nutrition.parsing.index import NameIndex, get_word_weight, load_bundled_index
from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.names import Name, NamedFood, read_food_names

# Each multiplies the weight of a word.
NAME_WORD_FACTOR = 1.0  # Typed, and in the name that fits best.
OTHER_NAME_WORD_FACTOR = 0.55  # Typed, and only in another name of the food.
CONTEXT_WORD_FACTOR = 0.6  # In a phrase that describes the food.
MISSING_WORD_FACTOR = 0.7  # In the name that fits best, but not typed.

HEAD_BONUS = 0.5
MISSING_HEAD_PENALTY = 0.4
COMMON_BONUS = 0.1
PRIMARY_NAME_BONUS = 0.03
OWN_FOOD_BONUS = 0.15
OWN_VARIETY_BONUS = 0.7
PRODUCT_PENALTY = 0.3


@dataclass(frozen=True)
class Query:
    words: Sequence[str]
    nouns: Sequence[str]
    # Words that count one by one: the ingredients after "filled with".
    context_words: frozenset[str] = frozenset()
    # Groups of words that count only if a food has all of them: "cream cheese" after "with".
    context_groups: Sequence[frozenset[str]] = ()

    @property
    def head(self) -> str:
        return self.nouns[-1] if self.nouns else ""


@dataclass(frozen=True)
class Match:
    food: Food
    score: float
    # Every word of the food's names.
    words: frozenset[str]
    # The name that fits best, and its words that the text lacks.
    name: Name
    missing_words: frozenset[str]
    # The words that say what is in the food: `NamedFood.recipe_words` and those of `name`.
    recipe_words: frozenset[str]

    @property
    def is_meat(self) -> bool:
        lexicon = load_lexicon()
        has_meat = not lexicon.meats.isdisjoint(self.recipe_words)
        return has_meat and lexicon.meat_free.isdisjoint(self.words)


@dataclass
class Matcher:
    """Searches the bundled foods and the user's own, which rank first among equals."""

    own_foods: Collection[NamedFood] = ()
    is_vegetarian: bool = False
    _own_ids: frozenset[str] = field(init=False)
    _indexes: tuple[NameIndex, NameIndex] = field(init=False)

    def __post_init__(self) -> None:
        self._own_ids = frozenset(food.food.id for food in self.own_foods)
        self._indexes = (load_bundled_index(), NameIndex(self.own_foods))

    def is_name(self, sequence: tuple[str, ...]) -> bool:
        return any(sequence in index.sequences for index in self._indexes)

    def rank_foods(self, query: Query, extra_foods: Iterable[Food] = ()) -> list[Match]:
        """Return the foods that have a noun of `query`, and `extra_foods`, best first."""
        other_words = query.context_words.union(query.words, *query.context_groups)
        candidates = {
            food.food.id: food
            for index in self._indexes
            for food in index.list_candidates(query.nouns, other_words)
        } | {food.id: read_food_names(food) for food in extra_foods}
        matches = [self._score_food(query, food) for food in candidates.values() if food.names]
        matches.sort(key=lambda match: -match.score)
        if self.is_vegetarian and matches and matches[0].is_meat:
            matches.sort(key=lambda match: not _is_meat_free_variety(query, match))
        return matches

    def _score_food(self, query: Query, food: NamedFood) -> Match:
        typed_words = food.words.intersection(query.words)
        groups = [group for group in query.context_groups if group <= food.words]
        context_words = (query.context_words & food.words).union(*groups) - typed_words
        scores = [_score_name(name, query.head, typed_words, context_words) for name in food.names]
        scores[0] += PRIMARY_NAME_BONUS
        score = max(scores)
        name = food.names[scores.index(score)]
        missing_words = frozenset(name.words) - typed_words - context_words
        recipe_words = food.recipe_words.union(name.words)
        match = Match(food.food, score, food.words, name, missing_words, recipe_words)

        bonus = COMMON_BONUS * food.food.is_common
        if food.food.id not in self._own_ids:
            bonus -= PRODUCT_PENALTY * (food.food.kind != FoodKind.FOOD)
        elif _is_own_variety(query, match):
            bonus += OWN_VARIETY_BONUS + MISSING_WORD_FACTOR * _sum_weights(missing_words)
        else:
            bonus += OWN_FOOD_BONUS
        return replace(match, score=score + bonus)


def _score_name(
    name: Name, head: str, typed_words: frozenset[str], context_words: frozenset[str]
) -> float:
    # Context cannot supply the head: "a burger on a bun" is not a burger bun.
    if name.head in context_words:
        context_words = frozenset()
    missing_words = set(name.words) - typed_words - context_words
    return (
        NAME_WORD_FACTOR * _sum_weights(typed_words.intersection(name.words))
        + OTHER_NAME_WORD_FACTOR * _sum_weights(typed_words.difference(name.words))
        + CONTEXT_WORD_FACTOR * _sum_weights(context_words)
        - MISSING_WORD_FACTOR * _sum_weights(missing_words)
        + HEAD_BONUS * (name.head == head)
        - MISSING_HEAD_PENALTY * (name.head in missing_words)
    )


def _is_own_variety(query: Query, match: Match) -> bool:
    """Whether the user's own food is what they mean by a plainer name.

    Their whole milk is their "milk", and their brand of Greek yogurt their "greek yogurt". Their
    hot chocolate is not their "chocolate", nor their strawberry Greek yogurt their "greek yogurt".
    """
    lexicon = load_lexicon()
    words = [w for w in query.words if not lexicon.is_unit(w) and w not in lexicon.sizes]
    if match.name.head != query.head or not match.words.issuperset(words):
        return False
    is_product = match.food.kind != FoodKind.FOOD
    is_flavored = any((word,) in load_bundled_index().sequences for word in match.missing_words)
    is_own_brand = is_product and len(words) > 1 and not is_flavored
    return match.missing_words <= lexicon.varieties or is_own_brand


def _is_meat_free_variety(query: Query, match: Match) -> bool:
    """True for a veggie burger as a "burger", and false for vegetable soup as "chicken soup"."""
    markers = load_lexicon().meat_free | {"vegetable"}
    is_variety = bool(match.missing_words) and match.missing_words <= markers
    return is_variety and match.words.issuperset(query.nouns) and not match.is_meat


def _sum_weights(words: Iterable[str]) -> float:
    # The result of fsum does not depend on the order of a set, so ties resolve alike on every run.
    return math.fsum(map(get_word_weight, words))
