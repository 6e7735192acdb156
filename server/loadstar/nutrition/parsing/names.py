"""The words of a food's name, aliases and USDA description."""

import re
import sys
from collections.abc import Sequence
from dataclasses import dataclass

from loadstar.foods.types import Food
from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.tokens import list_canonical_words

NEGATION_PREFIX = "no:"
# USDA's "NS as to fat" means that the attribute is not specified.
_UNSPECIFIED_PATTERN = re.compile(r"\bNS as to [^,]*")


@dataclass(frozen=True, slots=True)
class Name:
    # In order, with link words: ("mac", "and", "cheese").
    sequence: tuple[str, ...]
    # Without link words. A negated word has NEGATION_PREFIX.
    words: tuple[str, ...]
    # The noun that the other words qualify: "cookie" in "oatmeal cookie with raisins".
    head: str


@dataclass(frozen=True, slots=True)
class NamedFood:
    food: Food
    # The food's own name is first.
    names: tuple[Name, ...]
    # Every word of `names`.
    words: frozenset[str]
    # The words of its own name and its description. An alias need not name an ingredient.
    recipe_words: frozenset[str]


def read_food_names(food: Food) -> NamedFood:
    description = _UNSPECIFIED_PATTERN.sub("", food.usda_description)
    # A comma ends the head only in a description: "Burrito, chicken", but "Egg, ham burrito".
    names = [_read_name(text.replace(",", " and")) for text in (food.name, *food.aliases)]
    names.append(_read_name(description))
    recipe_words = frozenset(names[0].words + names[-1].words)
    if food.brand:
        # A product also goes by its brand and its kind: "Quest bar".
        names.append(_read_name(f"{food.brand} {names[0].head}"))
    words = {word for name in names for word in name.words}
    distinct_names = dict.fromkeys(name for name in names if name.words)
    return NamedFood(food, tuple(distinct_names), frozenset(words), recipe_words)


def _find_head(words: Sequence[str]) -> str:
    """Return the last of `words` that is not a portion: "pizza" in "pizza slice"."""
    lexicon = load_lexicon()
    nouns = [word for word in words if not lexicon.is_unit(word) or word in lexicon.dishes]
    return (nouns or words or [""])[-1]


def _read_name(text: str) -> Name:
    lexicon = load_lexicon()
    sequence = [
        sys.intern(word)
        for word in list_canonical_words(text)
        if word not in lexicon.filler and word not in lexicon.articles
    ]
    words: list[str] = []
    head, is_negated = "", False
    for word in sequence:
        link = lexicon.links.get(word)
        if link is None:
            words.append(NEGATION_PREFIX + word if is_negated else word)
            continue
        is_negated = link == Link.NEGATED
        if word != "and":
            head = head or _find_head(words)
    return Name(tuple(sequence), tuple(words), head or _find_head(words))
