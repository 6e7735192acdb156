"""Adds the dish that a restaurant chain implies: "dominos pepperoni" is a pizza."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.nutrition.parsing.index import load_bundled_index
from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.phrases import Phrase


def add_chain_dishes(phrases: Sequence[Phrase]) -> list[Phrase]:
    return [_add_chain_dish(phrase) for phrase in phrases]


def _add_chain_dish(phrase: Phrase) -> Phrase:
    dish_by_chain = load_lexicon().dish_by_chain
    dish = next((dish_by_chain[word] for word in phrase.words if word in dish_by_chain), None)
    if dish is None or not _is_dish_implied(phrase, dish):
        return phrase
    *tokens, last = phrase.tokens
    # The last word now qualifies the dish: the "meatballs" of "subway meatballs".
    dish_token = replace(last, word=dish, is_noun=True, is_plural=False)
    return replace(phrase, tokens=(*tokens, replace(last, is_plural=False), dish_token))


def _is_dish_implied(phrase: Phrase, dish: str) -> bool:
    """False for the place in "at subway", and for another food, as in "subway cookie"."""
    lexicon = load_lexicon()
    if not phrase.nouns:
        is_listed = phrase.link == Link.LISTED or not phrase.link_word
        return is_listed or phrase.link_word in lexicon.item_links
    return lexicon.dishes.isdisjoint(phrase.nouns) and any(
        load_bundled_index().has_food_with(noun, dish) for noun in phrase.nouns
    )
