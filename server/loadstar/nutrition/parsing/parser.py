"""Parses a meal's text into items, with no database."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import lru_cache

from loadstar.foods.types import Food, FoodKind
from loadstar.nutrition.meals.entries import MealEntry, Nutrients
from loadstar.nutrition.meals.schemas import MAX_AMOUNT, MAX_MEAL_TEXT_LENGTH
from loadstar.nutrition.parsing.certainty import is_certain
from loadstar.nutrition.parsing.chains import add_chain_dishes
from loadstar.nutrition.parsing.compounds import resolve_compounds
from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.matching import Match, Matcher
from loadstar.nutrition.parsing.mentions import Mention, create_unknown_mention, find_mentions
from loadstar.nutrition.parsing.names import read_food_names
from loadstar.nutrition.parsing.numbers import join_numbers
from loadstar.nutrition.parsing.phrases import split_phrases
from loadstar.nutrition.parsing.portions import borrow_volumes, weigh_food
from loadstar.nutrition.parsing.senses import resolve_senses
from loadstar.nutrition.parsing.tokens import tokenize_text
from loadstar.nutrition.parsing.unknown_dishes import mark_unknown_dishes
from loadstar.nutrition.parsing.vocabulary import Vocabulary

ALTERNATIVE_COUNT = 4
MAX_SEARCH_COUNT = 4
NO_NUTRIENTS = Nutrients(kcal=0, protein_g=0, carbs_g=0, fat_g=0)

_read_own_food_names = lru_cache(maxsize=2048)(read_food_names)


@dataclass(frozen=True)
class FoodSources:
    """What the parser consults besides the bundled table."""

    # The foods that the user has logged, most frequent first, and their typed labels.
    own_foods: Sequence[Food] = ()
    # The food that the user chose for a text, keyed by `create_correction_key`.
    corrections: Mapping[frozenset[str], Food] = field(default_factory=dict)
    # Returns the operator-loaded foods and products that have every word of a text.
    search_foods: Callable[[str], Sequence[Food]] = lambda _text: ()
    # If true, "sausages" are vegetarian ones.
    is_vegetarian: bool = False


@dataclass(frozen=True)
class Candidate:
    entry: MealEntry
    food: Food


@dataclass(frozen=True)
class Item:
    entry: MealEntry
    # None for a supplement, and for an unknown food, whose entry has no nutrients.
    food: Food | None
    alternatives: Sequence[Candidate] = ()


def parse_text(text: str, sources: FoodSources | None = None) -> list[Item]:
    """Return an item per food. Text with no recognisable food gives one unknown item."""
    text, sources = text[:MAX_MEAL_TEXT_LENGTH].strip(), sources or FoodSources()
    if not text:
        return []
    own_foods = [_read_own_food_names(food) for food in sources.own_foods]
    matcher = Matcher(own_foods, sources.is_vegetarian)
    vocabulary = Vocabulary({word for food in own_foods for word in food.words}, matcher.is_name)

    tokens = join_numbers(tokenize_text(text, vocabulary.correct_word))
    tokens = vocabulary.mark_nouns([t for t in tokens if t.word not in load_lexicon().filler])
    phrases = add_chain_dishes(split_phrases(tokens))
    phrases = resolve_senses(resolve_compounds(phrases, matcher))
    if any(phrase.nouns or phrase.amount.is_explicit for phrase in phrases):
        phrases = mark_unknown_dishes(phrases, matcher)
    mentions = find_mentions(phrases, matcher) or [create_unknown_mention(tokens, 0, len(text))]

    items, search_count = [], 0
    for mention in mentions:
        matches = mention.matches
        if search_count < MAX_SEARCH_COUNT and (search_text := _get_search_text(text, mention)):
            search_count += 1
            if loaded_foods := sources.search_foods(search_text):
                matches = matcher.rank_foods(mention.query, loaded_foods)
        source_text = text[mention.phrase.start : mention.end]
        items.append(_create_item(source_text, mention, matches, sources))
    return items


@lru_cache(maxsize=2048)
def create_correction_key(source_text: str) -> frozenset[str]:
    """Return the words of `source_text` that are not its amount."""
    lexicon = load_lexicon()
    ignored_words = lexicon.filler | lexicon.articles | lexicon.sizes | lexicon.links.keys()
    return frozenset(
        token.word
        for token in tokenize_text(source_text)
        if token.number is None
        and token.word not in ignored_words
        and not lexicon.is_unit(token.word)
    )


def _get_search_text(text: str, mention: Mention) -> str | None:
    """Return the typed name of `mention` if its best match lacks one of its words."""
    lexicon = load_lexicon()
    tokens = [token for token in mention.phrase.tokens if not lexicon.is_qualifier(token.word)]
    known_words = mention.matches[0].words if mention.matches else frozenset()
    if not mention.query.words or all(token.word in known_words for token in tokens):
        return None
    return text[tokens[0].start : mention.phrase.tokens[-1].end]


def _create_item(
    source_text: str, mention: Mention, matches: Sequence[Match], sources: FoodSources
) -> Item:
    foods = [match.food for match in matches]
    if corrected_food := sources.corrections.get(create_correction_key(source_text)):
        foods = [corrected_food, *(food for food in foods if food.id != corrected_food.id)]
    generic_food = next((food for food in foods if food.kind == FoodKind.FOOD), None)
    candidates = [
        Candidate(_create_entry(source_text, mention, food, generic_food), food)
        for food in _remove_repeated_names(foods)[: ALTERNATIVE_COUNT + 1]
    ]
    if corrected_food:
        # The flag keeps the correction among the user's latest meals.
        entry = candidates[0].entry.model_copy(update={"is_corrected": True})
        return Item(entry, corrected_food, candidates[1:])
    if matches and is_certain(mention.phrase, matches[0]):
        return Item(candidates[0].entry, candidates[0].food, candidates[1:])
    entry = MealEntry(name=source_text, source_text=source_text)
    if mention.phrase.nouns and load_lexicon().supplements.issuperset(mention.phrase.nouns):
        return Item(entry.model_copy(update={"fixed_nutrients": NO_NUTRIENTS}), None)
    return Item(entry, None, candidates[:ALTERNATIVE_COUNT])


def _remove_repeated_names(foods: Sequence[Food]) -> list[Food]:
    """One product can have several barcodes."""
    foods_by_name: dict[str, Food] = {}
    for food in foods:
        foods_by_name.setdefault(_format_entry_name(food), food)
    return list(foods_by_name.values())


def _format_entry_name(food: Food) -> str:
    """A product's name, such as "Cherry", can mean little without its brand."""
    if not food.brand or food.brand.casefold() in food.name.casefold():
        return food.name
    return f"{food.brand} {food.name}"


def _create_entry(
    source_text: str, mention: Mention, food: Food, generic_food: Food | None
) -> MealEntry:
    weight = weigh_food(borrow_volumes(food, generic_food), mention.amount, mention.phrase.tokens)
    return MealEntry(
        name=_format_entry_name(food),
        food_id=food.id,
        barcode=food.barcode,
        grams=round(min(weight.grams, MAX_AMOUNT), 1),
        quantity=round(min(weight.quantity, MAX_AMOUNT), 2) if weight.portion else 1,
        portion_label=weight.portion.label if weight.portion else None,
        nutrients_per_100g=Nutrients.model_validate(food),
        source_text=source_text,
    )
