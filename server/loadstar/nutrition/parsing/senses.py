"""Resolves a word that its context makes another food: "chips" in "fish and chips"."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.nutrition.parsing.amounts import Measure
from loadstar.nutrition.parsing.index import load_bundled_index
from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.phrases import Phrase

# A serving of a cooked cereal weighs over twice as much.
MAX_DRY_GRAMS = 100


def resolve_senses(phrases: Sequence[Phrase]) -> list[Phrase]:
    return [_resolve_sense(phrase, phrases) for phrase in phrases]


def _resolve_sense(phrase: Phrase, phrases: Sequence[Phrase]) -> Phrase:
    """Replace the last word of `phrase`, unless an earlier one already tells foods apart."""
    if not phrase.tokens or any(map(_is_distinguishing, phrase.words[:-1])):
        return phrase
    name = _find_name(phrase, phrases)
    if name is None:
        return phrase
    *other_tokens, token = phrase.tokens
    *qualifiers, noun = name
    tokens = [replace(token, word=word, is_noun=False) for word in qualifiers]
    return replace(phrase, tokens=(*other_tokens, *tokens, replace(token, word=noun, is_noun=True)))


def _is_distinguishing(word: str) -> bool:
    """False for a size, a container, and a word that no food has: the "peri" of "peri chips"."""
    lexicon = load_lexicon()
    is_portion = word in lexicon.sizes or word in lexicon.containers
    return not is_portion and word in load_bundled_index().positions_by_word


def _find_name(phrase: Phrase, phrases: Sequence[Phrase]) -> Sequence[str] | None:
    lexicon, word = load_lexicon(), phrase.words[-1]
    if phrase.link_word == "on" and word in lexicon.bread_kinds:
        return (word, "bread")
    if word in lexicon.dry_forms and _is_dry_weight(phrase.amount.measure):
        return lexicon.dry_forms[word].split()
    others = [other for other in phrases if other is not phrase and other.link != Link.NEGATED]
    neighbors = {
        phrase.amount.container,
        *(noun for other in others for noun in _list_foods(other)),
    }
    senses = (sense for sense in lexicon.senses if sense.word == word)
    return next((sense.name for sense in senses if not sense.neighbors.isdisjoint(neighbors)), None)


def _list_foods(phrase: Phrase) -> Sequence[str]:
    """The last noun, and what a sauce is of. The chicken of a sandwich is no food of its own."""
    is_sauce = not load_lexicon().sauces.isdisjoint(phrase.nouns[-1:])
    return phrase.nouns if is_sauce else phrase.nouns[-1:]


def _is_dry_weight(measure: Measure | None) -> bool:
    return measure is not None and measure.unit == "g" and measure.value <= MAX_DRY_GRAMS
