"""Turns a message into normalised tokens that keep their position in the typed text."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from functools import cache

from loadstar.coach.interpretation.lexicon import get_word_set, load_lexicon
from loadstar.coach.interpretation.spelling import correct_spelling

PUNCTUATION = frozenset(",.;!?")
NEGATION_WINDOW = 3

_TOKEN_PATTERN = re.compile(
    r"""
    \d{4}-\d\d-\d\d | \d{1,2}/\d{1,2}(?:/\d{2,4})?    # numeric dates
    | \b(?:2day|2nite|2mo?r+o?w?|b4|w/o|e?1rm)\b      # abbreviations that are not only letters
    | \d{1,2}(?:st|nd|rd|th)\b
    | \d{1,6}(?:\.\d{1,3}|,\d\b)?
    | [a-z]+(?:['’][a-z]+)?
    | [,.;!?]+ | \n | \s[-–]\s | — | [+&@×*%]
    """,
    re.VERBOSE | re.IGNORECASE | re.ASCII,
)
_NUMBER_PATTERN = re.compile(r"\d+(?:\.\d+)?")
_UNITS = "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen"
_TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
_NUMBERS_BY_WORD = {
    **{word: index for index, word in enumerate(_UNITS.split(), start=1)},
    **{word: index * 10 for index, word in enumerate(_TENS.split(), start=2)},
}
_ORDINALS = (
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth "
    "fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth"
)
_NUMBERS_BY_ORDINAL = {word: index for index, word in enumerate(_ORDINALS.split(), start=1)}
# "First", "second" and "third" are seldom dates.
_MIN_DATE_ORDINAL = 4
_CLAUSE_BREAKS = PUNCTUATION | {"but", "so", "because"}


@dataclass(frozen=True)
class Token:
    word: str
    # Character offsets. The words of an expanded contraction share them.
    start: int
    end: int


def tokenize_text(text: str) -> list[Token]:
    tokens: list[Token] = []
    previous_word = ""
    for match in _TOKEN_PATTERN.finditer(text):
        typed_word = match.group().lower().replace("’", "'")
        if previous_word in _TENS.split() and _NUMBERS_BY_WORD.get(typed_word, 10) < 10:
            total = _NUMBERS_BY_WORD[previous_word] + _NUMBERS_BY_WORD[typed_word]
            tokens[-1] = replace(tokens[-1], word=str(total), end=match.end())
        elif previous_word in _TENS.split() and typed_word in _NUMBERS_BY_ORDINAL:
            total = _NUMBERS_BY_WORD[previous_word] + _NUMBERS_BY_ORDINAL[typed_word]
            tokens[-1] = replace(tokens[-1], word=f"{total}th", end=match.end())
        else:
            tokens += [Token(word, *match.span()) for word in _normalize_word(typed_word)]
        previous_word = typed_word
    return tokens


def list_token_words(text: str) -> list[str]:
    return [token.word for token in tokenize_text(text)]


def is_number(word: str) -> bool:
    return _NUMBER_PATTERN.fullmatch(word) is not None


def get_clause_range(words: Sequence[str], index: int) -> range:
    """Return the indices of the clause that contains `words[index]`."""
    start = index
    while start > 0 and words[start - 1] not in _CLAUSE_BREAKS:
        start -= 1
    end = index + 1
    while end < len(words) and words[end] not in _CLAUSE_BREAKS:
        end += 1
    return range(start, end)


def is_negated(words: Sequence[str], index: int, window: int = NEGATION_WINDOW) -> bool:
    """Whether a negation is among the `window` words before `index`, in the same clause."""
    for word in reversed(words[max(index - window, 0) : index]):
        if word in _CLAUSE_BREAKS:
            return False
        if word in get_word_set("negations"):
            return True
    return False


def _normalize_word(word: str) -> list[str]:
    if word[0] in PUNCTUATION:
        return ["?" if "?" in word else word[0]]
    if word.strip() in {"", "-", "–", "—"}:
        return ["."]

    spellings = _index_spellings()
    plain_word = word.replace("'", "").replace(",", ".")
    standard_form = spellings.get(word) or spellings.get(plain_word)
    if standard_form:
        return standard_form.split()
    if word.endswith("'s"):
        return [*_normalize_word(word.removesuffix("'s")), "s"]

    if _NUMBERS_BY_ORDINAL.get(word, 0) >= _MIN_DATE_ORDINAL:
        return [f"{_NUMBERS_BY_ORDINAL[word]}th"]

    corrected_word = correct_spelling(plain_word)
    if corrected_word in _NUMBERS_BY_WORD:
        return [str(_NUMBERS_BY_WORD[corrected_word])]
    return spellings.get(corrected_word, corrected_word).split()


@cache
def _index_spellings() -> Mapping[str, str]:
    return {
        variant: standard_form
        for standard_form, variants in load_lexicon()["spellings"].items()
        for variant in variants
    }
