"""Splits text into comparable words, and reduces a noun to its singular."""

import re
import unicodedata

MIN_PLURAL_LENGTH = 4

_APOSTROPHES = "'’"
_WORD_PATTERN = re.compile(r"[^\W_]+")
_IRREGULAR_PLURALS = {
    "brioches": "brioche",
    "chilies": "chili",
    "chillies": "chilli",
    "halves": "half",
    "leaves": "leaf",
    "loaves": "loaf",
    "mousses": "mousse",
    "quiches": "quiche",
}
# Foods whose singular is an adjective.
_INVARIANT_PLURALS = frozenset({"crisps", "greens", "sweets"})
_SINGULARS_IN_IE = (
    *("bikkie", "blondie", "brownie", "calorie", "cookie", "hoagie", "krispie", "pie", "sarnie"),
    *("smoothie", "toastie", "twinkie", "veggie"),
)


def normalize_text(text: str) -> str:
    """Remove case, accents and apostrophes."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKD", text).casefold()
        if character not in _APOSTROPHES and not unicodedata.combining(character)
    )


def split_words(text: str) -> list[str]:
    """Return the runs of letters and digits in the result of `normalize_text`."""
    return _WORD_PATTERN.findall(normalize_text(text))


def singularize_word(word: str) -> str:
    """`word` is in lower case. One that only looks like a plural also loses its "s"."""
    if word in _IRREGULAR_PLURALS:
        return _IRREGULAR_PLURALS[word]
    is_plural = word.endswith("s") and not word.endswith(("ss", "us"))
    if len(word) < MIN_PLURAL_LENGTH or not is_plural or word in _INVARIANT_PLURALS:
        return word
    if word.endswith("ies") and not word[:-1].endswith(_SINGULARS_IN_IE):
        return f"{word[:-3]}y"
    if word.endswith(("oes", "ches", "shes", "xes", "sses")):
        return word[:-2]
    return word[:-1]
