"""Reads the amount of a phrase: its count, its measure and its container."""

from collections.abc import Sequence
from dataclasses import dataclass

from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.tokens import Token


@dataclass(frozen=True)
class Measure:
    value: float
    # A key of the lexicon's `grams` or `milliliters`.
    unit: str


@dataclass(frozen=True)
class Amount:
    """The amount of "2 12 oz cans" has a count of 2, a measure of 12 oz and the container "can"."""

    count: float | None = None
    measure: Measure | None = None
    container: str | None = None
    has_article: bool = False

    @property
    def is_explicit(self) -> bool:
        """Whether it says more than "a"."""
        return self.count is not None or bool(self.measure or self.container)

    @property
    def is_stated(self) -> bool:
        return self.is_explicit or self.has_article


def read_amount(tokens: Sequence[Token]) -> tuple[Amount, list[Token]]:
    """Return the amount in `tokens`, and the tokens that remain to describe the food."""
    lexicon = load_lexicon()
    # The numbers that no unit has taken yet.
    numbers: list[float] = []
    measure, container, has_article, has_noun = None, None, False, False
    remaining_tokens = []
    for index, token in enumerate(tokens):
        if token.number is not None:
            if container and has_article and not has_noun and not _is_before_measure(tokens, index):
                # The contents of "a pack of two" do not multiply it.
                continue
            numbers.append(token.number)
            if has_noun and _is_before_measure(tokens, index):
                # A measure after the food is the total: "2 eggs 120g".
                numbers = numbers[-1:]
            has_noun = False
        elif token.word in lexicon.articles:
            has_article = True
        elif lexicon.is_measure(token.word) and not has_noun:
            measure = measure or Measure(numbers.pop() if numbers else 1, token.word)
        else:
            if token.word in lexicon.containers and not has_noun and not token.is_noun:
                container = container or token.word
            has_noun = has_noun or token.is_noun
            remaining_tokens.append(token)
    count = numbers[0] if numbers else None
    return Amount(count, measure, container, has_article), remaining_tokens


def _is_before_measure(tokens: Sequence[Token], index: int) -> bool:
    return any(load_lexicon().is_measure(token.word) for token in tokens[index + 1 : index + 2])
