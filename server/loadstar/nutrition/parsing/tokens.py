"""Turns text into stemmed, canonical tokens that keep their position in it."""

import re
import unicodedata
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache

from loadstar.language.words import normalize_text, singularize_word
from loadstar.nutrition.parsing.lexicon import load_lexicon

_TOKEN_PATTERN = re.compile(
    r"""
    (?P<time> [0-9]{1,2}:[0-9]{2}(?:\s?[ap]m\b)? | [0-9]{1,2}\s?[ap]m\b )
    | (?P<percentage> [0-9]{1,3}\s?(?:%|percent\b) | [7-9][0-9]/[0-9]{1,2} )  # "93/7" is 93% lean
    | (?P<fraction> [0-9]{1,2}/[1-9][0-9]? | [¼-¾⅐-⅞] )
    | (?P<thousands> [1-9][0-9]?,[0-9]{3}(?![0-9]) )
    | (?P<decimal> [0-9]+(?:\.[0-9]+|,[0-9]{1,2}(?![0-9]))? | (?<!\w)\.[0-9]+ )
    | \b[a-wyz][0-9]{1,2}\b  # "G2" is a name, and "x2" a count
    | \bw/(?:out\b|o\b)?
    | [^\W\d_¼-¾⅐-⅞]+(?:['’][^\W\d_]+)?
    | [,.;!?+&×\n]
    """,
    re.VERBOSE | re.IGNORECASE,
)
_SYMBOLS = {"\n": ".", "×": "x"}


@dataclass(frozen=True)
class Token:
    word: str
    # Character offsets. The words of an expanded abbreviation share them.
    start: int
    end: int
    number: float | None = None
    is_plural: bool = False
    # Whether it can name a food. `Vocabulary.mark_nouns` sets it.
    is_noun: bool = False


def tokenize_text(text: str, correct_word: Callable[[str], str] = str) -> list[Token]:
    """`correct_word` receives each word in lower case, before stemming."""
    tokens = [
        _create_token(match, correct_word)
        for match in _TOKEN_PATTERN.finditer(text)
        if match.lastgroup != "time"
    ]
    return _replace_spellings(tokens)


def list_canonical_words(text: str) -> list[str]:
    return [token.word for token in tokenize_text(text)]


def _create_token(match: re.Match[str], correct_word: Callable[[str], str]) -> Token:
    text = match.group()
    if match.lastgroup == "percentage":
        return Token(re.split(r"\D", text)[0] + "%", *match.span())
    if match.lastgroup:
        return Token(text, *match.span(), number=_read_digits(text, match.lastgroup))

    word = correct_word(_SYMBOLS.get(text) or normalize_text(text))
    stem = singularize_word(word)
    numbers = load_lexicon().numbers
    number = float(numbers[stem]) if stem in numbers else None
    return Token(stem, *match.span(), number, is_plural=stem != word)


def _read_digits(text: str, kind: str) -> float:
    if kind == "thousands":
        return float(text.replace(",", ""))
    if kind == "decimal":
        return float(text.replace(",", "."))
    if len(text) == 1:
        return unicodedata.numeric(text)
    numerator, denominator = text.split("/")
    return int(numerator) / int(denominator)


def _replace_spellings(tokens: Sequence[Token]) -> list[Token]:
    """Replace each variant spelling with its canonical form, longest variant first."""
    spellings = load_lexicon().spellings
    words = tuple(token.word for token in tokens)
    result: list[Token] = []
    index = 0
    while index < len(tokens):
        variants = _index_variants().get(words[index], [])
        variant = next((v for v in variants if words[index : index + len(v)] == v), None)
        if variant is None:
            result.append(tokens[index])
            index += 1
            continue
        first, last = tokens[index], tokens[index + len(variant) - 1]
        result += [
            Token(word, first.start, last.end, is_plural=last.is_plural)
            for word in spellings[variant]
        ]
        index += len(variant)
    return result


@cache
def _index_variants() -> dict[str, list[tuple[str, ...]]]:
    variants_by_first_word: dict[str, list[tuple[str, ...]]] = {}
    for variant in sorted(load_lexicon().spellings, key=len, reverse=True):
        variants_by_first_word.setdefault(variant[0], []).append(variant)
    return variants_by_first_word
