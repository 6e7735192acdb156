"""Moves phrase boundaries by the names of foods: "mac and cheese" is one, "eggs toast" two."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.nutrition.parsing.amounts import Amount, read_amount
from loadstar.nutrition.parsing.index import load_bundled_index
from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.matching import Matcher, Query
from loadstar.nutrition.parsing.phrases import Phrase, join_phrases

MAX_NAME_LENGTH = 6
MAX_LISTED_INGREDIENT_COUNT = 4


def resolve_compounds(phrases: Sequence[Phrase], matcher: Matcher) -> list[Phrase]:
    result: list[Phrase] = []
    for whole_phrase in phrases:
        phrase, *others = _split_foods(_promote_qualifiers(whole_phrase, matcher), matcher)
        joined_count = _count_joined_phrases(result, phrase, matcher)
        if joined_count:
            result[-joined_count:] = [_join_compound([*result[-joined_count:], phrase])]
        else:
            result.append(phrase)
        result += others
    return result


def _promote_qualifiers(phrase: Phrase, matcher: Matcher) -> Phrase:
    """Give nouns to a name that has only qualifiers: "energy drink", "sweets"."""
    if phrase.nouns or not phrase.tokens:
        return phrase
    words = phrase.words[-1:] if phrase.tokens[-1].is_plural else phrase.words[-2:]
    is_name = (len(words) == 2 or phrase.tokens[-1].is_plural) and matcher.is_name(words)
    return replace(phrase, nouns=words) if is_name else phrase


def _split_foods(phrase: Phrase, matcher: Matcher) -> list[Phrase]:
    """Split a list that has no punctuation. The first food keeps the amount."""
    ends = _find_name_ends(phrase, matcher)
    starts = [0, *ends[:-1]]
    parts = [_slice_phrase(phrase, *bounds) for bounds in zip(starts, ends, strict=True)]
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
            if matcher.is_name(words[start:end]) and set(words[start:end]) & set(phrase.nouns):
                ends.append(end)
                start = end
                break
        else:
            start += 1
    return [*ends[:-1], len(words)]


def _slice_phrase(phrase: Phrase, start: int, end: int) -> Phrase:
    tokens = phrase.tokens[start:end]
    nouns = tuple(token.word for token in tokens if token.word in phrase.nouns)
    end_offset = phrase.end if end == len(phrase.tokens) else tokens[-1].end
    if start == 0:
        return replace(phrase, tokens=tokens, nouns=nouns, end=end_offset)
    amount, _ = read_amount(tokens, nouns.__contains__)
    return Phrase(Link.LISTED, "", amount, tokens, nouns, tokens[0].start, end_offset)


def _is_one_food(left: Phrase, right: Phrase, matcher: Matcher) -> bool:
    lexicon = load_lexicon()
    if "or" in right.words:
        return True
    # The first noun of an English compound is singular.
    if left.tokens[-1].is_plural:
        return _has_compound_name(left, right, matcher)
    if dish := next((word for word in reversed(right.words) if word in lexicon.dishes), None):
        is_bare_dish = right.words[0] == dish or dish in lexicon.filled_dishes
        if is_bare_dish or load_bundled_index().has_food_with(left.nouns[-1], dish):
            return True
    return _has_compound_name(left, right, matcher)


def _has_compound_name(left: Phrase, right: Phrase, matcher: Matcher) -> bool:
    """Whether the best food for both has their last nouns, and is not a mix of the two."""
    query = Query(left.words + right.words, left.nouns + right.nouns)
    best = matcher.rank_foods(query)[0]
    is_mix = not {"and", "with"}.isdisjoint(best.name.sequence)
    has_both = {left.nouns[-1], right.nouns[-1]} <= best.words
    return has_both and not is_mix and not best.missing_words


def _count_joined_phrases(previous: Sequence[Phrase], phrase: Phrase, matcher: Matcher) -> int:
    """Return how many of the last phrases in `previous` belong to the food of `phrase`."""
    if not previous or phrase.link == Link.SEPARATE or phrase.amount.is_explicit:
        return 0
    last = previous[-1]
    if _spans_name(last, phrase, matcher):
        return 1
    if phrase.link != Link.LISTED or phrase.amount.is_stated or not phrase.nouns:
        return 0
    # "a soft, white roll"
    if not last.nouns and last.amount.is_stated and last.link != Link.NEGATED:
        return int(phrase.link_word != "" and not _ends_in_unit(last))
    return _count_listed_ingredients(previous, phrase)


def _ends_in_unit(phrase: Phrase) -> bool:
    return not phrase.tokens or load_lexicon().is_unit(phrase.words[-1])


def _spans_name(left: Phrase, right: Phrase, matcher: Matcher) -> bool:
    """Whether a name ends `left` and takes in all the nouns of `right`: "fish and chips"."""
    if right.link_word == "," or not right.nouns:
        return False
    right_end = right.words.index(right.nouns[-1]) + 1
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
    is_dish = noun in load_lexicon().filled_dishes
    return not is_dish and load_bundled_index().has_food_with(noun, dish)


def _join_compound(phrases: Sequence[Phrase]) -> Phrase:
    amount = next((phrase.amount for phrase in phrases if phrase.amount.is_stated), Amount())
    return replace(join_phrases(phrases), amount=amount)
