"""Normalisation of food names and queries to comparable terms."""

import re
import unicodedata

STOP_WORDS = frozenset({"a", "and", "in", "of", "on", "the", "with"})
MAX_TERM_LENGTH = 40
# These do not end a word: apostrophes, combining accents, and the ampersand of "M&M".
IGNORED_CHARACTERS = re.compile(r"['’\u0300-\u036f]|(?<=\b[a-z])&(?=[a-z])")


def list_terms(text: str) -> list[str]:
    """Return the distinct words of `text` as lower-case ASCII stems, without stop words."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    words = re.findall("[a-z0-9]+", IGNORED_CHARACTERS.sub("", decomposed))
    stems = (_stem_word(word[:MAX_TERM_LENGTH]) for word in words if word not in STOP_WORDS)
    return list(dict.fromkeys(stems))


def _stem_word(word: str) -> str:
    """Map singular and plural to one stem: "berry" and "berries" both give "berri"."""
    if len(word) <= 3:
        return "fri" if word == "fry" else word
    singular = re.sub("(?<=[hiosx])es$|(?<=[hiosx])e$|(?<!s)s$", "", word)
    return re.sub("(?<=[^aeou])y$", "i", singular)
