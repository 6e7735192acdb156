"""Tells a dish that is named in ordinary words, such as "a long john", from chatter."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.matching import Matcher, Query
from loadstar.nutrition.parsing.phrases import Phrase, join_phrases
from loadstar.nutrition.parsing.vocabulary import has_noun_form, is_setting

MAX_DISH_WORD_COUNT = 3
LIST_LINKS = (Link.LISTED, Link.ACCOMPANYING)


def mark_unknown_dishes(phrases: Sequence[Phrase], matcher: Matcher) -> list[Phrase]:
    """Join the phrases of each list item that has no food word, and set `is_unknown_dish`."""
    result: list[Phrase] = []
    for group in _group_phrases(phrases):
        item = replace(join_phrases(group), is_unknown_dish=True)
        previous = result[-1] if result else None
        is_dish = _is_ordinary(item) and _is_list_item(item, previous) and _is_dish_name(item)
        result += [item] if is_dish and not _is_description(item, previous, matcher) else group
    return result


def _group_phrases(phrases: Sequence[Phrase]) -> Iterator[list[Phrase]]:
    """Group consecutive phrases that may form one name: "rocks in a basket"."""
    group: list[Phrase] = []
    for phrase in phrases:
        is_continuation = (
            phrase.link in LIST_LINKS
            and phrase.link_word != ","
            and not phrase.amount.is_explicit
            # The second food of "a long john and a bear claw" has its own article.
            and not (phrase.link == Link.LISTED and phrase.amount.has_article)
        )
        if group and not (is_continuation and _is_ordinary(group[-1]) and _is_ordinary(phrase)):
            yield group
            group = []
        group.append(phrase)
    if group:
        yield group


def _is_ordinary(phrase: Phrase) -> bool:
    """Whether `phrase` has no food word, but a word that could name one: "ghost energy"."""
    lexicon = load_lexicon()
    if phrase.nouns or not lexicon.meal_names.isdisjoint(phrase.words):
        return False
    words = [word for word in phrase.words if not lexicon.is_qualifier(word)]
    return bool(words) and has_noun_form(words[-1]) and phrase.words[-1] not in lexicon.attributes


def _is_list_item(phrase: Phrase, previous: Phrase | None) -> bool:
    if phrase.link_word in load_lexicon().setting_links:
        return not any(map(is_setting, phrase.words))
    if phrase.link != Link.LISTED and phrase.link_word != "with":
        return not phrase.link_word or phrase.link_word in load_lexicon().item_links
    if previous is None or previous.is_unknown_dish:
        return True
    if previous.nouns:
        # The list after "made with" names ingredients.
        return previous.link != Link.CONTAINING
    # After a remark, only the name of a meal or an amount resumes the list: "for lunch, ...".
    follows_meal_name = all(map(load_lexicon().is_qualifier, previous.words))
    return phrase.amount.count is not None or (follows_meal_name and phrase.link == Link.LISTED)


def _is_dish_name(phrase: Phrase) -> bool:
    # A participle starts a remark: "..., making sure to".
    if phrase.link_word == "," and not phrase.amount.is_stated and phrase.words[0].endswith("ing"):
        return False
    is_short = len(phrase.words) <= MAX_DISH_WORD_COUNT
    # `find_mentions` already keeps a measured food, and searches the loaded products for it.
    is_measured = bool(phrase.amount.measure or phrase.amount.container)
    return not is_measured and (is_short or phrase.amount.is_explicit)


def _is_description(phrase: Phrase, previous: Phrase | None, matcher: Matcher) -> bool:
    """Whether a known food has the words of both phrases: "smoothie with protein"."""
    if previous is None or not previous.nouns or phrase.link != Link.ACCOMPANYING:
        return False
    matches = matcher.rank_foods(Query(previous.words, previous.nouns, frozenset(phrase.words)))
    return bool(matches) and matches[0].words.issuperset(phrase.words)
