"""Groups each phrase that names a food with the phrases after it that only describe it."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from loadstar.nutrition.parsing.amounts import Amount, read_amount
from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.matching import Match, Matcher, Query
from loadstar.nutrition.parsing.names import NEGATION_PREFIX
from loadstar.nutrition.parsing.phrases import Phrase
from loadstar.nutrition.parsing.tokens import Token

MAX_MENTION_COUNT = 50
MAX_DEPENDENT_COUNT = 8


@dataclass(frozen=True)
class Mention:
    """One food in the text."""

    phrase: Phrase
    amount: Amount
    query: Query
    matches: Sequence[Match]
    # The character offset after the last phrase that describes it.
    end: int


def find_mentions(phrases: Sequence[Phrase], matcher: Matcher) -> list[Mention]:
    """Return at most MAX_MENTION_COUNT. The last then spans all the remaining text, unmatched."""
    mentions: list[Mention] = []
    pending = list(phrases)
    while pending:
        head = pending.pop(0)
        if not _names_food(head):
            continue
        if len(mentions) == MAX_MENTION_COUNT - 1 and pending:
            return [*mentions, create_unknown_mention([], head.start, pending[-1].end)]
        if head.is_unknown_dish:
            mentions.append(Mention(head, head.amount, Query((), ()), [], head.end))
            continue

        dependents = _list_dependents(head, pending)
        query = _build_query(head, dependents)
        matches = matcher.rank_foods(query)
        food_words = matches[0].recipe_words if matches else frozenset()
        parts = [phrase for phrase in dependents if _is_part(phrase, head, food_words)]
        other_foods = [phrase for phrase in dependents if phrase not in parts]
        pending[: len(dependents)] = [_add_implied_amount(phrase, head) for phrase in other_foods]

        end = _find_end(head, dependents, parts)
        mentions.append(Mention(head, _find_amount(head, parts), query, matches, end))
    return mentions


def create_unknown_mention(tokens: Sequence[Token], start: int, end: int) -> Mention:
    """Return a mention with no matches, which only a correction by the user can resolve."""
    amount, _ = read_amount(tokens)
    return Mention(
        Phrase(Link.SEPARATE, "", amount, (), start, end), amount, Query((), ()), [], end
    )


def _names_food(phrase: Phrase) -> bool:
    if phrase.link == Link.NEGATED:
        return False
    if phrase.nouns or phrase.is_unknown_dish:
        return True
    # An amount of something that has no known name: "200g of goo", "a bar".
    last_word = phrase.words[-1] if phrase.words else None
    is_unknown = last_word is not None and not load_lexicon().is_qualifier(last_word)
    is_measured = bool(phrase.amount.measure or phrase.amount.container)
    # After "and", an amount alone is another food: "a pie and 2 pints".
    is_added = phrase.link_word == "and" and all(map(load_lexicon().is_unit, phrase.words))
    return is_measured and (is_unknown or is_added or last_word in load_lexicon().dishes)


def _list_dependents(head: Phrase, phrases: Sequence[Phrase]) -> list[Phrase]:
    """Return the first of `phrases`, as far as they may describe `head`."""
    dependents: list[Phrase] = []
    list_link = Link.LISTED
    for phrase in phrases[:MAX_DEPENDENT_COUNT]:
        # A list continues the link that introduced it: "with lettuce, tomato and cheese".
        link = list_link if phrase.link == Link.LISTED else phrase.link
        if phrase.link == Link.LISTED and phrase.nouns and phrase.amount.has_article:
            link = Link.LISTED if phrase.nouns[-1] not in load_lexicon().sauces else link
        is_other_food = link in (Link.SEPARATE, Link.LISTED) or (
            phrase.amount.is_explicit and link != Link.NEGATED and not _is_detail(head, phrase)
        )
        if phrase.is_unknown_dish or (is_other_food and _names_food(replace(phrase, link=link))):
            break
        dependents.append(replace(phrase, link=link))
        if phrase.link != Link.LISTED:
            is_list = link in (Link.ACCOMPANYING, Link.CONTAINING)
            list_link = link if is_list else Link.LISTED
    return dependents


def _is_detail(head: Phrase, phrase: Phrase) -> bool:
    """Whether `phrase` is the bread or the patty of a sandwich: "on a white bun"."""
    if not _is_sandwich(head) or not phrase.nouns:
        return False
    is_enclosing = phrase.link_word in ("on", "in") or phrase.link == Link.CONTAINING
    is_bread = is_enclosing and phrase.nouns[-1] in load_lexicon().breads
    return is_bread or (phrase.amount.measure is None and "patty" in phrase.words)


def _is_filling(phrase: Phrase, head: Phrase) -> bool:
    lexicon = load_lexicon()
    if phrase.words[-1] in lexicon.attributes:
        return True
    if phrase.link_word == "in" and phrase.nouns[-1] in lexicon.sauces:
        return True
    can_be_filled = lexicon.filled_dishes | lexicon.sandwiches | lexicon.confections
    return phrase.nouns[-1] in lexicon.fillings and not can_be_filled.isdisjoint(head.words)


def _build_query(head: Phrase, dependents: Sequence[Phrase]) -> Query:
    context_words = {"canned"} if head.amount.container == "can" else set()
    context_groups = []
    for phrase in dependents:
        if phrase.link == Link.NEGATED:
            context_words.update(NEGATION_PREFIX + word for word in phrase.words)
        elif phrase.link != Link.ACCOMPANYING or not phrase.nouns or _is_detail(head, phrase):
            context_words.update(phrase.words if phrase.link != Link.SEPARATE else ())
        elif not _is_side(phrase, head):
            context_groups.append(frozenset(phrase.nouns))
    return Query(head.words, head.nouns, frozenset(context_words), context_groups)


def _is_part(phrase: Phrase, head: Phrase, food_words: frozenset[str]) -> bool:
    """Whether the dependent `phrase` adds no food to the one with `food_words`."""
    if not phrase.nouns or phrase.link in (Link.NEGATED, Link.DESCRIBING):
        return True
    if _is_detail(head, phrase) or _is_filling(phrase, head):
        return True
    if phrase.link == Link.CONTAINING:
        is_dish = not load_lexicon().dishes.isdisjoint(head.words) or _is_sandwich(head)
        return is_dish or phrase.nouns[-1] in food_words
    return not _is_side(phrase, head) and food_words.issuperset(phrase.nouns)


def _is_side(phrase: Phrase, head: Phrase) -> bool:
    """Whether `phrase` is a food of its own, even if a name has both: "yogurt with a banana"."""
    is_sauce = phrase.nouns[-1] in load_lexicon().sauces
    is_counted = phrase.link_word == "with" and phrase.amount.has_article and not is_sauce
    return is_counted or _is_milk_in_hot_drink(phrase, head)


def _is_milk_in_hot_drink(phrase: Phrase, head: Phrase) -> bool:
    is_hot_drink = not load_lexicon().hot_drinks.isdisjoint(head.nouns)
    return is_hot_drink and phrase.nouns[-1] in ("milk", "cream")


def _is_sandwich(phrase: Phrase) -> bool:
    return not load_lexicon().sandwiches.isdisjoint(phrase.nouns)


def _find_end(head: Phrase, dependents: Sequence[Phrase], parts: Sequence[Phrase]) -> int:
    """Return the offset at which the first other food, or a remark, interrupts the description."""
    end = head.end
    for phrase in dependents:
        is_remark = phrase.link in (Link.SEPARATE, Link.LISTED) and not phrase.amount.measure
        if is_remark or phrase not in parts:
            break
        end = phrase.end
    return end


def _find_amount(head: Phrase, parts: Sequence[Phrase]) -> Amount:
    """Take an amount that follows the food: "a bagel, 105g" or "pizza, 3 slices"."""
    for part in parts:
        # "A pack of Reese's, which has 2 cups" keeps its pack.
        is_contents = part.link == Link.CONTAINING and head.amount.container
        if part.amount.measure and not head.amount.measure and not is_contents:
            return replace(head.amount, count=None, measure=part.amount.measure)
        if part.amount.count and part.amount.container and not head.amount.is_stated:
            return head.amount if part.nouns else part.amount
    return head.amount


def _add_implied_amount(phrase: Phrase, head: Phrase) -> Phrase:
    """The milk of "coffee with milk" is a splash, and the toast of "beans on toast" two slices."""
    if phrase.amount.is_stated:
        return phrase
    if _is_milk_in_hot_drink(phrase, head):
        return replace(phrase, amount=Amount(container="splash"))
    if phrase.link_word == "on" and phrase.nouns[-1] in load_lexicon().sliced_breads:
        return replace(phrase, amount=Amount(count=2, container="slice"))
    return phrase
