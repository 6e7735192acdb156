"""Corrects out-of-vocabulary words by edit distance."""

import re
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from loadstar.coach.interpretation.lexicon import load_lexicon
from loadstar.exercises.catalogue import load_catalogue
from loadstar.language.vectors import load_word_vectors

MIN_CORRECTED_LENGTH = 3
MIN_LENGTH_FOR_TWO_EDITS = 7
COMMON_WORD_COUNT = 10_000


@lru_cache(maxsize=10_000)
def correct_spelling(word: str) -> str:
    """Return `word` if it is known, else the nearest known word, preferring domain words."""
    if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha() or is_known_word(word):
        return word
    word = re.sub(r"(.)\1{2,}", r"\1\1", word)
    if is_known_word(word):
        return word

    correction = _find_nearest(word, _list_domain_words(), 1)
    correction = correction or _find_nearest(word, _list_common_words(), 1)
    if correction is None and len(word) >= MIN_LENGTH_FOR_TWO_EDITS:
        # Two edits that include the first letter give another word, not a correction.
        choices = tuple(choice for choice in _list_domain_words() if choice[0] == word[0])
        correction = _find_nearest(word, choices, 2)
    return correction or word


@cache
def collect_lexicon_words() -> frozenset[str]:
    """Return the words of the lexicon and of the exercise names, with the latter's plurals."""
    phrases = [
        phrase
        for table_name, table in load_lexicon().items()
        for key, values in table.items()
        for phrase in ([key] if table_name == "spellings" else values)
    ]
    names = [
        name
        for exercise in load_catalogue().values()
        for name in (exercise.name, *exercise.aliases)
    ]
    last_words = [name.split()[-1] for name in names if not name.endswith("s")]
    plurals = [f"{word}es" if word.endswith("ch") else f"{word}s" for word in last_words]
    words = re.findall(r"[a-z]+", " ".join([*phrases, *names, *plurals]).lower())
    return frozenset(words)


def is_known_word(word: str) -> bool:
    is_listed = word in load_word_vectors().row_by_word or word in collect_lexicon_words()
    return is_listed and word.isalpha()


def _find_nearest(word: str, choices: tuple[str, ...], max_distance: int) -> str | None:
    matches = process.extract(
        word, choices, scorer=OSA.distance, score_cutoff=max_distance, limit=None
    )
    # Typos rarely change the first letter, and mostly drop or transpose letters. Among equals,
    # the earliest of `choices` wins.
    return min(
        (choice for choice, _, _ in matches),
        key=lambda choice: (choice[0] != word[0], not set(word) <= set(choice)),
        default=None,
    )


@cache
def _list_domain_words() -> tuple[str, ...]:
    frequent_words = load_word_vectors().domain_words
    return (*frequent_words, *sorted(collect_lexicon_words().difference(frequent_words)))


@cache
def _list_common_words() -> tuple[str, ...]:
    return tuple(load_word_vectors().row_by_word)[:COMMON_WORD_COUNT]
