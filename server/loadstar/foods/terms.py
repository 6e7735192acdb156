"""Normalisation of food names and queries to comparable terms."""

import re

from loadstar.language.words import singularize_word, split_words

STOP_WORDS = frozenset({"a", "and", "in", "of", "on", "the", "with"})
MAX_TERM_LENGTH = 40
# The ampersand of "M&M" does not end a word.
_INNER_AMPERSAND_PATTERN = re.compile(r"(?<=\b[a-z])&(?=[a-z])", re.IGNORECASE)


def list_terms(text: str) -> list[str]:
    """Return the distinct words of `text` in the singular, without stop words."""
    words = split_words(_INNER_AMPERSAND_PATTERN.sub("", text))
    terms = (singularize_word(word[:MAX_TERM_LENGTH]) for word in words if word not in STOP_WORDS)
    return list(dict.fromkeys(terms))


def list_name_terms(brand: str | None, name: str) -> list[str]:
    return list_terms(f"{brand or ''} {name}")
