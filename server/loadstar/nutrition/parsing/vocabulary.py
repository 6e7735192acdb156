"""Tells food words from typos and from the other words of a sentence."""

import re
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass, replace
from functools import cache, lru_cache

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import OSA

from loadstar.language.vectors import FloatArray, load_word_vectors
from loadstar.language.words import singularize_word
from loadstar.nutrition.parsing.index import load_bundled_index
from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.phrases import starts_amount
from loadstar.nutrition.parsing.tokens import Token

MAX_ORDINARY_NAME_LENGTH = 3
MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
MIN_CORRECTED_NAME_LENGTH = 6
MAX_CORRECTED_LENGTH = 20
# The cosine to the mean food word, above which an English word may be a food.
MIN_FOOD_SIMILARITY = 0.45
# The cosine to a word of the lexicon's `settings`, above which a word is a setting too.
MIN_SETTING_SIMILARITY = 0.55
_NON_NOUN_PATTERN = re.compile(r"\w{3,}(?:ed|ing|ly|ness|ful|ous|ive|zy|ity|ment)|.{1,2}")


@dataclass(frozen=True)
class Vocabulary:
    # The words of the user's own foods, which are never typos.
    own_words: Collection[str]
    is_name: Callable[[tuple[str, ...]], bool]

    def correct_word(self, word: str) -> str:
        """Return the nearest food word if `word` is a typo, or else `word`."""
        return word if singularize_word(word) in self.own_words else _correct_word(word)

    def mark_nouns(self, tokens: Sequence[Token]) -> list[Token]:
        """Set `is_noun` on the words of known foods, and on those that may be unknown foods."""
        lexicon = load_lexicon()
        words = tuple(token.word for token in tokens)
        flags = [token.number is None and self._is_noun(token.word) for token in tokens]
        for index, word in enumerate(words):
            # A container after a noun can be the food: "protein bar", "burrito bowl".
            is_dish = word in lexicon.dishes and word in lexicon.containers
            flags[index] |= is_dish and index > 0 and flags[index - 1]
            flags[index] |= _is_short_name(words, index)
            # So can one that ends its phrase: "2 rashers".
            is_last = index + 1 == len(words) or words[index + 1] in lexicon.links
            is_counted = index > 0 and starts_amount(tokens[index - 1])
            flags[index] |= (
                is_last and is_counted and word in lexicon.containers and self.is_name((word,))
            )
        # Ordinary words can form a name: "milky way", "energy drink".
        for start in range(len(words)):
            for end in range(start + 2, min(start + MAX_ORDINARY_NAME_LENGTH, len(words)) + 1):
                is_portion = any(flags[start:end]) and lexicon.is_unit(words[end - 1])
                flags[end - 1] |= not is_portion and self.is_name(words[start:end])
        return [replace(token, is_noun=flag) for token, flag in zip(tokens, flags, strict=True)]

    def _is_noun(self, word: str) -> bool:
        lexicon = load_lexicon()
        if lexicon.is_qualifier(word) or word in lexicon.links or word in lexicon.articles:
            return False
        if word in lexicon.dish_by_chain:
            return False
        is_listed = word in lexicon.dishes or word in lexicon.supplements
        return is_listed or self.is_name((word,)) or is_possible_food(word)


def has_noun_form(word: str) -> bool:
    """False for a very short word, and for one with the suffix of a verb or an adjective."""
    return word[-1].isalpha() and not (word.isascii() and _NON_NOUN_PATTERN.fullmatch(word))


def _is_short_name(words: Sequence[str], index: int) -> bool:
    """Whether one word of a food's name is a whole list item: "swiss" in "ham and swiss"."""
    lexicon = load_lexicon()
    word, neighbors = words[index], (*words[index - 1 : index], *words[index + 1 : index + 2])
    return (
        all(other == "with" or lexicon.links.get(other) == Link.LISTED for other in neighbors)
        and word in load_bundled_index().positions_by_word
        and not lexicon.is_qualifier(word)
        and word not in lexicon.dish_by_chain
        and not _NON_NOUN_PATTERN.fullmatch(word)
    )


@lru_cache(maxsize=10_000)
def _correct_word(word: str) -> str:
    stem, known_words = singularize_word(word), _count_known_words()
    is_correctable = MIN_LENGTH_FOR_ONE_EDIT <= len(word) <= MAX_CORRECTED_LENGTH and word.isalpha()
    if not is_correctable or word.endswith("ness") or stem in known_words or _is_english(word):
        return word

    max_edits = 2 if len(stem) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    choices = _list_known_words(word[0])
    # A typo can hide a plural ("egss") or fake one ("chees").
    matches = [
        (edit_count, -known_words[choice], choice)
        for spelling in {stem, word, re.sub(r"(.)\1+$", r"\1", word)}
        for choice, edit_count, _ in process.extract(
            spelling, choices, scorer=OSA.distance, score_cutoff=max_edits, limit=None
        )
        # Two letters too many make another word: "paprikash" is not "paprika".
        if len(spelling) - len(choice) < 2
        # So does one letter more than a very short word: "huel" is not "hue".
        and (len(choice) >= MIN_LENGTH_FOR_ONE_EDIT or len(choice) == len(spelling))
        # Short foreign names are too close to each other: "gulab" is not "gulai".
        and (len(choice) >= MIN_CORRECTED_NAME_LENGTH or _is_english(choice))
    ]
    return min(matches)[2] if matches else word


def _is_english(word: str) -> bool:
    """Whether `word`, or the verb that it inflects, has a word vector."""
    root = re.sub(r"(?:ed|ing|ly)$", "", word)
    forms = {word, singularize_word(word)} | (
        {root, root + "e", root[:-1]} if root != word else set()
    )
    return not load_word_vectors().row_by_word.keys().isdisjoint(forms)


@lru_cache(maxsize=10_000)
def is_possible_food(word: str) -> bool:
    """Whether `word` is a noun whose vector is near those of foods, or that has no vector."""
    if not has_noun_form(word) or word in load_lexicon().settings:
        return False
    vectors = load_word_vectors()
    # Stemming can remove the last letter of a word that is not a plural: "always".
    for form in (word, word + "s"):
        if form in vectors.row_by_word:
            similarity = vectors.get_vector(form) @ _compute_food_direction()
            return float(similarity) >= MIN_FOOD_SIMILARITY
    return True


@lru_cache(maxsize=10_000)
def is_setting(word: str) -> bool:
    """Whether `word` names a place, a time or an activity."""
    similarities = _stack_setting_vectors() @ load_word_vectors().get_vector(word)
    return word in load_lexicon().settings or float(similarities.max()) >= MIN_SETTING_SIMILARITY


@cache
def _stack_setting_vectors() -> FloatArray:
    return np.stack([load_word_vectors().get_vector(word) for word in load_lexicon().settings])


@cache
def _compute_food_direction() -> FloatArray:
    heads = {sequence[0] for sequence in load_bundled_index().sequences if len(sequence) == 1}
    total = np.sum([load_word_vectors().get_vector(head) for head in sorted(heads)], axis=0)
    return np.asarray(total / np.linalg.norm(total), np.float32)


@cache
def _count_known_words() -> dict[str, int]:
    """Return each word of the lexicon and of the food names, with its number of foods."""
    positions_by_word = load_bundled_index().positions_by_word
    counts = {word: len(positions) for word, positions in positions_by_word.items()}
    return dict.fromkeys(load_lexicon().list_words(), 1) | counts


@lru_cache(maxsize=100)
def _list_known_words(first_letter: str) -> list[str]:
    # Typos rarely change the first letter.
    return [word for word in _count_known_words() if word[0] == first_letter]
