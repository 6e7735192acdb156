"""Reduces text to the terms that the search compares."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache

from loadstar.coach.answers.knowledge.articles import DATA_DIRECTORY
from loadstar.language.words import split_words

_SET_SCHEME_PATTERN = re.compile(r"\d+ ?[x×] ?\d+", re.IGNORECASE)
_SUFFIX_PATTERN = re.compile(r"(?<=...)(?:ing|ed|ly)$")
_DOUBLE_CONSONANT_PATTERN = re.compile(r"([bdgmnprt])\1$")
# Stemming would merge these with an unrelated word.
_UNSTEMMED_WORDS = frozenset({"belly", "cycling", "fasted", "fasting"})
MAX_PHRASE_LENGTH = 3


@dataclass(frozen=True)
class Vocabulary:
    stop_words: frozenset[str]
    stop_terms: frozenset[str]
    generic_terms: frozenset[str]
    # Keyed by the stems of a phrase.
    synonyms: dict[tuple[str, ...], str]
    synonym_words: frozenset[str]


@cache
def load_vocabulary() -> Vocabulary:
    document = tomllib.loads((DATA_DIRECTORY / "vocabulary.toml").read_text("utf-8"))
    stop_words = frozenset(document["stop_words"].split())
    phrases = {phrase: key for key, group in document["synonyms"].items() for phrase in group}
    return Vocabulary(
        stop_words=stop_words,
        stop_terms=frozenset(map(stem_word, stop_words)),
        generic_terms=frozenset(map(stem_word, document["generic_words"].split())),
        synonyms={
            tuple(map(stem_word, phrase.split())): stem_word(key) for phrase, key in phrases.items()
        },
        synonym_words=frozenset(word for phrase in phrases for word in phrase.split()),
    )


def list_search_words(text: str) -> list[str]:
    """Split `text`, with one word for any set scheme such as "3 x 8"."""
    return split_words(_SET_SCHEME_PATTERN.sub(" setsxreps ", text))


def stem_word(word: str) -> str:
    """Strip inflections, so that "cutting" equals "cuts". A stem need not be a word."""
    if word in _UNSTEMMED_WORDS:
        return word
    if len(word) > len("abs") and not word.endswith("ss"):
        word = word.removesuffix("s")
    word = _DOUBLE_CONSONANT_PATTERN.sub(r"\1", _SUFFIX_PATTERN.sub("", word))
    return word.removesuffix("e") if len(word) > len("use") else word


def extract_terms(words: list[str]) -> frozenset[str]:
    """Stem `words`, replace the longest synonym at each index and drop stop words."""
    vocabulary = load_vocabulary()
    stems = [stem_word(word) for word in words]
    terms = set()
    index = 0
    while index < len(stems):
        phrases = (tuple(stems[index : index + size]) for size in range(MAX_PHRASE_LENGTH, 0, -1))
        phrase = next((item for item in phrases if item in vocabulary.synonyms), (stems[index],))
        terms.add(vocabulary.synonyms.get(phrase, stems[index]))
        index += len(phrase)
    return frozenset(terms - vocabulary.stop_terms)
