"""Loads the parser's vocabulary."""

import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

from loadstar.language.words import singularize_word

LEXICON_PATH = Path(__file__).parent / "data" / "lexicon.toml"


class Link(StrEnum):
    """The relation of a phrase to the phrase before it."""

    SEPARATE = "separate"  # "then", "alongside", a full stop
    LISTED = "listed"  # "and", a comma
    ACCOMPANYING = "accompanying"  # "with", "on"
    CONTAINING = "containing"  # "filled with", "made with"
    DESCRIBING = "describing"  # "from", "which"
    NEGATED = "negated"  # "no", "without"


@dataclass(frozen=True)
class Sense:
    """`word` means the food `name` in a meal that has one of `neighbors`."""

    word: str
    name: tuple[str, ...]
    neighbors: frozenset[str]


@dataclass(frozen=True)
class Lexicon:
    """The tables of lexicon.toml, with each word in the singular."""

    spellings: Mapping[tuple[str, ...], tuple[str, ...]]
    links: Mapping[str, Link]
    senses: Sequence[Sense]
    dish_by_chain: Mapping[str, str]
    dry_forms: Mapping[str, str]
    filler: frozenset[str]
    modifiers: frozenset[str]
    varieties: frozenset[str]
    sizes: frozenset[str]
    containers: frozenset[str]
    dishes: frozenset[str]
    filled_dishes: frozenset[str]
    fillings: frozenset[str]
    confections: frozenset[str]
    attributes: frozenset[str]
    kinds: frozenset[str]
    sauces: frozenset[str]
    sandwiches: frozenset[str]
    breads: frozenset[str]
    sliced_breads: frozenset[str]
    bread_kinds: frozenset[str]
    meats: frozenset[str]
    other_proteins: frozenset[str]
    meat_free: frozenset[str]
    combos: frozenset[str]
    protein_products: frozenset[str]
    supplements: frozenset[str]
    meal_names: frozenset[str]
    settings: frozenset[str]
    hot_drinks: frozenset[str]
    articles: frozenset[str]
    setting_links: frozenset[str]
    item_links: frozenset[str]
    numbers: Mapping[str, float]
    grams: Mapping[str, float]
    milliliters: Mapping[str, float]
    container_milliliters: Mapping[str, float]
    size_factors: Mapping[str, float]

    def list_words(self) -> list[str]:
        variants = [word for variant in self.spellings for word in variant]
        canonical_forms = [word for form in self.spellings.values() for word in form]
        units = [*self.containers, *self.grams, *self.milliliters]
        other_words = [*self.links, *self.filler, *self.modifiers, *self.sizes, *self.numbers]
        names = [*self.dish_by_chain, *self.supplements, *self.meat_free]
        return [*variants, *canonical_forms, *units, *other_words, *names]

    def is_measure(self, word: str) -> bool:
        return word in self.grams or word in self.milliliters

    def is_unit(self, word: str) -> bool:
        return self.is_measure(word) or word in self.containers

    def is_qualifier(self, word: str) -> bool:
        """Whether `word` can tell foods apart but cannot name one."""
        return word in self.modifiers or word in self.sizes or self.is_unit(word)


@cache
def load_lexicon() -> Lexicon:
    tables = tomllib.loads(LEXICON_PATH.read_text(encoding="utf-8"))
    spellings = {
        variant: tuple(canonical_form.split())
        for canonical_form, variants in tables.pop("spellings").items()
        for variant in _parse_phrases(variants)
    }
    links = {
        word: Link(name)
        for name, words in tables.pop("links").items()
        for (word,) in _parse_phrases(words)
    }
    senses = [
        Sense(word, _parse_phrases(name)[0], _parse_word_set(neighbors))
        for word, neighbors_by_name in tables.pop("senses").items()
        for name, neighbors in neighbors_by_name.items()
    ]
    dish_by_chain = {
        chain: dish
        for dish, chains in tables.pop("chains").items()
        for chain in _parse_word_set(chains)
    }
    word_sets: dict[str, Any] = {
        name: _parse_word_set(words) for name, words in tables.pop("words").items()
    }
    links[","] = Link.LISTED
    return Lexicon(spellings, links, senses, dish_by_chain, **word_sets, **tables)


def _parse_word_set(text: str) -> frozenset[str]:
    return frozenset(word for (word,) in _parse_phrases(text))


def _parse_phrases(text: str) -> list[tuple[str, ...]]:
    return [tuple(singularize_word(word) for word in phrase.split()) for phrase in text.split(",")]
