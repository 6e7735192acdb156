"""Joins the tokens of a compound number, such as "1 1/2" or "two hundred and fifty"."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.tokens import Token

_MULTIPLIERS = frozenset({"hundred", "dozen"})
_DENOMINATORS = frozenset({"third", "quarter"})


def join_numbers(tokens: Sequence[Token]) -> list[Token]:
    """Return `tokens` with one token per number. An article beside a number joins it."""
    result: list[Token] = []
    for token in tokens:
        result.append(token)
        while _reduce_last_tokens(result):
            pass
    return result


def _reduce_last_tokens(tokens: list[Token]) -> bool:
    """Join the end of `tokens` in place. Return whether anything changed."""
    match tokens[-4:]:
        # An energy figure is no amount of food.
        case [*_, Token(number=float()), Token(word="kcal")]:
            del tokens[-2:]
        # "a half", "a couple"
        case [*_, article, Token(number=float()) as last] if _is_article(article):
            if last.word.isalpha() or _is_fraction(last):
                tokens[-2:] = [replace(last, start=article.start)]
                return True
        # "half a", "a quarter of a"
        case [*_, fraction, article] if _is_fraction(fraction) and _is_article(article):
            tokens[-2:] = [replace(fraction, end=article.end)]
            return True
        case [*_, fraction, Token(word="of")] if _is_fraction(fraction):
            del tokens[-1]
            return True
        # "a cup and a half"
        case [count, unit, Token(word="and"), Token(word="half")] if _is_counted_unit(count, unit):
            tokens[-4:] = [replace(count, number=(count.number or 1) + 0.5), unit]
        # "one and a half", "two hundred and fifty"
        case [*_, Token(number=float(left)) as first, Token(word="and"), last] if last.number:
            if _is_fraction(last) or (first.word == "hundred" and last.word.isalpha()):
                tokens[-3:] = [_join_tokens(first, last, left + last.number)]
                return True
        case [*_, Token(number=float()) as first, Token(number=float()) as last]:
            if (number := _combine_numbers(first, last)) is not None:
                tokens[-2:] = [_join_tokens(first, last, number)]
                return True
    return False


def _combine_numbers(first: Token, last: Token) -> float | None:
    """Return None if the two are separate numbers, as in "2 12 oz cans"."""
    left, right = first.number or 0, last.number or 0
    if last.word in _MULTIPLIERS or (last.word in _DENOMINATORS and last.is_plural):
        return left * right
    if _is_fraction(last) and last.word != "half" and left >= 1:
        return left + right
    is_spelled = first.word.isalpha() and last.word.isalpha()
    if is_spelled and left >= 20 and left % 10 == 0 and right < left:
        return left + right
    return None


def _join_tokens(first: Token, last: Token, number: float) -> Token:
    return Token(last.word, first.start, last.end, number)


def _is_counted_unit(count: Token, unit: Token) -> bool:
    return (count.number is not None or _is_article(count)) and load_lexicon().is_unit(unit.word)


def _is_article(token: Token) -> bool:
    return token.word in load_lexicon().articles


def _is_fraction(token: Token) -> bool:
    return token.number is not None and 0 < token.number < 1
