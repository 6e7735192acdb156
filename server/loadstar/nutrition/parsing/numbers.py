"""Joins the tokens of a compound number, such as "1 1/2" or "two hundred and fifty"."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.tokens import Token

MAX_CLAIMED_PROTEIN_G = 45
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
        # An energy figure or a diameter is no amount of food.
        case [*_, Token(number=float()), Token(word="kcal" | "inch")]:
            del tokens[-2:]
        # Nor is the claim of "a 30g protein shake", or of "a shake 30g protein".
        case [grams, Token(word="g"), Token(word="protein"), food] if _is_claim(grams, food):
            del tokens[-4:-2]
        case [food, grams, Token(word="g"), Token(word="protein")] if _is_claim(grams, food):
            del tokens[-3:]
        # "1c rice"
        case [*_, Token(number=float()), Token(word="c") as unit]:
            tokens[-1] = replace(unit, word="cup")
        # "a half", "a couple"
        case [*_, article, last] if _is_article(article) and _takes_article(last):
            tokens[-2:] = [replace(last, start=article.start)]
        # "half a", "a quarter of a"
        case [*_, first, last] if _is_fraction(first) and (_is_article(last) or last.word == "of"):
            tokens[-2:] = [replace(first, end=last.end)]
        # "a cup and a half"
        case [count, unit, Token(word="and"), Token(word="half")] if _is_counted_unit(count, unit):
            tokens[-4:] = [replace(count, number=(count.number or 1) + 0.5), unit]
        # "one and a half", "two hundred and fifty"
        case [*_, first, Token(word="and"), last] if number := _add_across_and(first, last):
            tokens[-3:] = [_join_tokens(first, last, number)]
        case [*_, first, last] if number := _combine_numbers(first, last):
            tokens[-2:] = [_join_tokens(first, last, number)]
        case _:
            return False
    return True


def _add_across_and(first: Token, last: Token) -> float | None:
    if first.number is None or last.number is None:
        return None
    is_sum = _is_fraction(last) or (first.word == "hundred" and last.word.isalpha())
    return first.number + last.number if is_sum else None


def _combine_numbers(first: Token, last: Token) -> float | None:
    """Return None if the two are separate numbers, as in "2 12 oz cans"."""
    left, right = first.number, last.number
    if left is None or right is None:
        return None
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


def _is_claim(grams: Token, food: Token) -> bool:
    is_plausible = grams.number is not None and grams.number <= MAX_CLAIMED_PROTEIN_G
    return is_plausible and food.word in load_lexicon().protein_products


def _is_counted_unit(count: Token, unit: Token) -> bool:
    return (count.number is not None or _is_article(count)) and load_lexicon().is_unit(unit.word)


def _takes_article(token: Token) -> bool:
    return _is_fraction(token) or (token.number is not None and token.word.isalpha())


def _is_article(token: Token) -> bool:
    return token.word in load_lexicon().articles


def _is_fraction(token: Token) -> bool:
    return token.number is not None and 0 < token.number < 1
