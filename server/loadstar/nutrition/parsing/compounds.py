"""Moves phrase boundaries by the names of foods: "mac and cheese" is one, "eggs toast" two."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from loadstar.nutrition.parsing.amounts import Amount
from loadstar.nutrition.parsing.index import get_word_weight, load_bundled_index
from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.matching import Matcher, Query
from loadstar.nutrition.parsing.phrases import Phrase, create_phrase, has_noun, join_phrases

MAX_NAME_LENGTH = 6
# The weight of a word that about ten foods have.
MIN_BRAND_WEIGHT = 0.83
# Each boundary between two names costs up to two searches.
MAX_CHECKED_BOUNDARY_COUNT = 50
MAX_LISTED_INGREDIENT_COUNT = 4


def resolve_compounds(phrases: Sequence[Phrase], matcher: Matcher) -> list[Phrase]:
    result: list[Phrase] = []
    boundary_count = 0
    for whole_phrase in phrases:
        ends = _find_name_ends(whole_phrase, matcher)
        boundary_count += len(ends) - 1
        can_merge = boundary_count <= MAX_CHECKED_BOUNDARY_COUNT
        parts = _split_phrase(whole_phrase, ends)
        phrase, *others = _merge_compounds(parts, matcher) if can_merge else parts
        joined_count = _count_joined_phrases(result, phrase, matcher)
        if joined_count:
            result[-joined_count:] = [_join_compound([*result[-joined_count:], phrase])]
        else:
            result.append(phrase)
        result += others
    return result


def _split_phrase(phrase: Phrase, ends: Sequence[int]) -> list[Phrase]:
    """Split `phrase` at the token indexes `ends`. The first part keeps the amount."""
    if len(ends) == 1:
        return [phrase]
    return [_slice_phrase(phrase, start, end) for start, end in pairwise([0, *ends])]


def _merge_compounds(parts: Sequence[Phrase], matcher: Matcher) -> list[Phrase]:
    parts = list(parts)
    # From the right, since the last noun of a compound decides what the others are.
    for index in reversed(range(len(parts) - 1)):
        if _is_one_food(parts[index], parts[index + 1], matcher):
            parts[index : index + 2] = [join_phrases(parts[index : index + 2])]
    return parts


def _find_name_ends(phrase: Phrase, matcher: Matcher) -> list[int]:
    """Return the token index after each food name, taking the longest name first."""
    words, ends, start = phrase.words, [], 0
    while start < len(words):
        for end in range(min(len(words), start + MAX_NAME_LENGTH), start, -1):
            if matcher.is_name(words[start:end]) and has_noun(phrase.tokens[start:end]):
                ends.append(end)
                start = end
                break
        else:
            start += 1
    # Words after the last name belong to it, unless a plural ends it: "2 eggs zorblax".
    if ends and phrase.tokens[ends[-1] - 1].is_plural and has_noun(phrase.tokens[ends[-1] :]):
        return [*ends, len(words)]
    return [*ends[:-1], len(words)]


def _slice_phrase(phrase: Phrase, start: int, end: int) -> Phrase:
    tokens = phrase.tokens[start:end]
    part = create_phrase(tokens) if start else replace(phrase, tokens=tokens)
    return replace(part, end=phrase.end if end == len(phrase.tokens) else tokens[-1].end)


def _is_one_food(left: Phrase, right: Phrase, matcher: Matcher) -> bool:
    lexicon = load_lexicon()
    if "or" in right.words or right.words[0] in lexicon.attributes:
        return True
    # The first noun of an English compound is singular.
    if left.tokens[-1].is_plural:
        # A brand can be plural: "cheerios cereal".
        is_brand = get_word_weight(left.nouns[-1]) >= MIN_BRAND_WEIGHT
        is_kind = right.words[0] in lexicon.kinds
        return (is_brand and is_kind) or _has_compound_name(left, right, matcher)
    dishes = lexicon.dishes | lexicon.filled_dishes
    if dish := next((word for word in reversed(right.words) if word in dishes), None):
        takes_any_noun = dish in lexicon.filled_dishes or dish in lexicon.modifiers
        is_bare_singular = right.words[0] == dish and not right.tokens[0].is_plural
        is_known_variety = load_bundled_index().has_food_with(left.nouns[-1], dish)
        is_meat_free = not lexicon.meat_free.isdisjoint(left.words)
        if takes_any_noun or is_bare_singular or is_known_variety or is_meat_free:
            return True
    return _has_compound_name(left, right, matcher)


def _has_compound_name(left: Phrase, right: Phrase, matcher: Matcher) -> bool:
    """Whether one food has both last nouns, and is not a mix of the two foods."""
    nouns = {left.nouns[-1], right.nouns[-1]}
    queries = (
        Query(left.words + right.words, left.nouns + right.nouns),
        # The second noun can repeat the kind of the first: "gatorade sports drink".
        Query(left.words, left.nouns),
    )
    return any(
        nouns <= best.words
        and not best.missing_words
        and {"and", "with"}.isdisjoint(best.name.sequence)
        for query in queries
        for best in matcher.rank_foods(query)[:1]
    )


def _count_joined_phrases(previous: Sequence[Phrase], phrase: Phrase, matcher: Matcher) -> int:
    """Return how many of the last phrases in `previous` belong to the food of `phrase`."""
    if not previous or phrase.link == Link.SEPARATE or phrase.amount.is_explicit:
        return 0
    last = previous[-1]
    if phrase.nouns and not phrase.amount.is_stated:
        if not last.nouns and last.amount.is_stated:
            return int(_continues_amount(last, phrase))
        if ingredient_count := _count_listed_ingredients(previous, phrase):
            return ingredient_count
    return int(_spans_name(last, phrase, matcher))


def _continues_amount(amount_phrase: Phrase, phrase: Phrase) -> bool:
    """Whether `phrase` names the food of the nounless phrase before it."""
    # "a bowl filled with rice", "a bar from Clif"
    if phrase.link in (Link.CONTAINING, Link.DESCRIBING):
        return amount_phrase.amount.is_explicit
    # "a soft, white roll", but not "bagel, 105g, coffee"
    ends_in_adjective = bool(amount_phrase.tokens) and not load_lexicon().is_unit(
        amount_phrase.words[-1]
    )
    return phrase.link == Link.LISTED and ends_in_adjective


def _spans_name(left: Phrase, right: Phrase, matcher: Matcher) -> bool:
    """Whether a name ends `left` and takes in all the nouns of `right`: "fish and chips"."""
    if right.link_word == ",":
        return False
    right_end = right.words.index(right.nouns[-1]) + 1 if right.nouns else 1
    return any(
        matcher.is_name((*left.words[start:], right.link_word, *right.words[:end]))
        for start in range(len(left.words))[-MAX_NAME_LENGTH:]
        for end in range(right_end, len(right.words) + 1)[:MAX_NAME_LENGTH]
    )


def _count_listed_ingredients(previous: Sequence[Phrase], phrase: Phrase) -> int:
    """Count "egg" and "ham" in "an egg, ham and cheese sandwich"."""
    dishes = [word for word in phrase.words[1:] if word in load_lexicon().filled_dishes]
    if not dishes or phrase.link_word != "and" or len(phrase.nouns) < 2:
        return 0
    count = 0
    for candidate in reversed(previous[-MAX_LISTED_INGREDIENT_COUNT:]):
        if not _is_ingredient(candidate, dishes[-1]):
            break
        count += 1
        if candidate.amount.is_stated or candidate.link != Link.LISTED:
            return count
    # With no article to mark its start, only the nearest one is surely in the dish.
    return min(count, 1)


def _is_ingredient(phrase: Phrase, dish: str) -> bool:
    if not phrase.nouns or phrase.tokens[-1].is_plural:
        return False
    noun = phrase.nouns[-1]
    if noun in load_lexicon().filled_dishes:
        return False
    return noun in load_lexicon().fillings or load_bundled_index().has_food_with(noun, dish)


def _join_compound(phrases: Sequence[Phrase]) -> Phrase:
    *others, last = phrases
    if last.link == Link.ACCOMPANYING and others[-1].nouns:
        # The head of "hamburger on a bun" is the hamburger.
        last = replace(last, tokens=tuple(replace(token, is_noun=False) for token in last.tokens))
    amount = next((phrase.amount for phrase in phrases if phrase.amount.is_stated), Amount())
    return replace(join_phrases([*others, last]), amount=amount)
