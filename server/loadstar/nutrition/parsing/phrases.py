"""Splits tokens into phrases, at link words and at amounts."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise

from loadstar.nutrition.parsing.amounts import Amount, read_amount
from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.tokens import Token


@dataclass(frozen=True)
class Phrase:
    """At most one amount, and the words that describe its food."""

    link: Link
    # Empty if only an amount or a second food starts the phrase.
    link_word: str
    amount: Amount
    # Without the amount's numbers and measure, and without filler.
    tokens: tuple[Token, ...]
    # Character offsets.
    start: int
    end: int
    # Whether it names a food in words that no known food has. `mark_unknown_dishes` sets it.
    is_unknown_dish: bool = False

    @cached_property
    def nouns(self) -> tuple[str, ...]:
        return tuple(token.word for token in self.tokens if token.is_noun)

    @cached_property
    def words(self) -> tuple[str, ...]:
        return tuple(token.word for token in self.tokens)


def split_phrases(tokens: Sequence[Token]) -> list[Phrase]:
    phrases = []
    for link, link_word, clause in _split_clauses(tokens):
        first, *others = map(create_phrase, _split_at_amounts(clause))
        phrases += [replace(first, link=link, link_word=link_word), *others]
    return phrases


def create_phrase(tokens: Sequence[Token]) -> Phrase:
    amount, food_tokens = read_amount(tokens)
    return Phrase(Link.LISTED, "", amount, tuple(food_tokens), tokens[0].start, tokens[-1].end)


def join_phrases(phrases: Sequence[Phrase]) -> Phrase:
    """Return one phrase with the link and the amount of the first."""
    return replace(
        phrases[0],
        tokens=tuple(token for phrase in phrases for token in phrase.tokens),
        end=phrases[-1].end,
    )


def _split_clauses(tokens: Sequence[Token]) -> Iterator[tuple[Link, str, list[Token]]]:
    """Yield the tokens between link words, each run with the link before it."""
    links = load_lexicon().links
    link, link_word = Link.SEPARATE, ""
    clause: list[Token] = []
    for token in tokens:
        if token.word not in links:
            clause.append(token)
            continue
        if clause:
            yield link, link_word, clause
        # In a run of link words, such as ", and with no", the last that is not a list's decides.
        if clause or links[token.word] != Link.LISTED or link == Link.LISTED:
            link, link_word = links[token.word], token.word
        clause = []
    if clause:
        yield link, link_word, clause


def _split_at_amounts(clause: Sequence[Token]) -> list[list[Token]]:
    """Split "200g chicken 150g rice" before each amount, and "chicken 200g rice 150g" after."""
    parts: list[list[Token]] = [[]]
    for token in clause:
        if starts_amount(token) and has_noun(parts[-1]):
            parts.append([])
        parts[-1].append(token)

    if len(parts) == 1 or not _is_bare_amount(parts[-1]):
        return parts
    if any(token.number is not None for token in parts[0]):
        # Only the last amount follows its food: "2 eggs 120g".
        return [*parts[:-2], parts[-2] + parts[-1]]
    for previous_part, part in pairwise(parts):
        while part and (starts_amount(part[0]) or load_lexicon().is_unit(part[0].word)):
            previous_part.append(part.pop(0))
    return [part for part in parts if part]


def _is_bare_amount(tokens: Sequence[Token]) -> bool:
    """True for "150g raw", and false for "2 rock stars", whose plural the number counts."""
    last = tokens[-1]
    is_counted_name = last.is_plural and not load_lexicon().is_qualifier(last.word)
    return tokens[0].number is not None and not has_noun(tokens) and not is_counted_name


def has_noun(tokens: Sequence[Token]) -> bool:
    return any(token.is_noun for token in tokens)


def starts_amount(token: Token) -> bool:
    return token.number is not None or token.word in load_lexicon().articles
