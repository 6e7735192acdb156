"""Decides whether the best match of a phrase is its food, or only a suggestion."""

from loadstar.nutrition.parsing.index import load_bundled_index
from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.matching import Match
from loadstar.nutrition.parsing.phrases import Phrase
from loadstar.nutrition.parsing.vocabulary import is_possible_food

# A word that so few foods have identifies one without the rest of its name.
MAX_FOODS_PER_BRAND = 2
FAST_FOOD_CATEGORY = "fast_food"


def is_certain(phrase: Phrase, match: Match) -> bool:
    return (
        _is_identified(phrase, match)
        and not _lacks_protein(phrase, match)
        and not _is_incomplete(phrase, match)
    )


def _is_identified(phrase: Phrase, match: Match) -> bool:
    """False for "chicken paprikash" as chicken, and for "angels" as angel food cake."""
    head = phrase.nouns[-1] if phrase.nouns else ""
    food_count = len(load_bundled_index().positions_by_word.get(head, ()))
    if head not in match.words and food_count == 0:
        return False
    typed_words = match.words.intersection(phrase.words)
    if len(typed_words) > 1 or match.missing_words <= load_lexicon().meat_free:
        return True
    if all(load_lexicon().is_unit(word) or not is_possible_food(word) for word in typed_words):
        return False
    return match.name.head not in match.missing_words or food_count <= MAX_FOODS_PER_BRAND


def _lacks_protein(phrase: Phrase, match: Match) -> bool:
    """True for "egg curry" or "vegan curry" as chicken curry, and "halloumi wrap" as a wrap."""
    lexicon = load_lexicon()
    if not lexicon.meat_free.isdisjoint(phrase.words):
        return match.is_meat
    typed_words = (lexicon.meats | lexicon.other_proteins).intersection(phrase.words)
    return bool(typed_words) and typed_words.isdisjoint(match.words)


def _is_incomplete(phrase: Phrase, match: Match) -> bool:
    """True for "a Big Mac meal" as the burger, and for "protein pancakes" as plain ones."""
    lacking_words = [word if word not in match.words else None for word in phrase.words]
    is_combo = lacking_words[-1] in load_lexicon().combos
    return lacking_words[-2:-1] == ["protein"] or (
        is_combo and match.food.category == FAST_FOOD_CATEGORY
    )
