"""Finds the exercises that a message names."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

from loadstar.coach.interpretation.lexicon import Phrase, load_lexicon, match_phrases
from loadstar.coach.interpretation.tokens import list_token_words
from loadstar.exercises.catalogue import load_catalogue

_ARTICLES = frozenset({"a", "an", "the", "my", "on", "for"})
_IRREGULAR_STEMS = {"flies": "fly", "flyes": "fly", "flye": "fly", "presses": "press"}
# Words of catalogue names that say nothing about the exercise when they precede a mention.
_NON_MODIFIERS = frozenset({"on", "to", "up", "1", "s", "pull", "push"})
_IDIOM_KEY = ""


@dataclass(frozen=True)
class ExerciseSpan:
    # Word indices. `end` is exclusive.
    start: int
    end: int
    # Empty for an exercise that the catalogue lacks.
    candidate_ids: tuple[str, ...]


def find_exercise_spans(words: Sequence[str]) -> list[ExerciseSpan]:
    stems = [_stem_word(word) for word in words]
    spans: list[ExerciseSpan] = []
    for match in match_phrases(_index_phrases(), stems):
        if match.key == _IDIOM_KEY:
            continue
        query = frozenset(match.key.split())
        start = match.start
        if spans and spans[-1].end == start:
            # In "incline curl", the first word is not the nickname of the incline press.
            joined_query = query.union(stems[spans[-1].start : start])
            if rank_candidates(joined_query):
                start, query = spans.pop().start, joined_query
        # Take in the modifiers that narrow the match, as in "seated dumbbell press".
        while start > (spans[-1].end if spans else 0) and stems[start - 1] not in _NON_MODIFIERS:
            if not rank_candidates(query | {stems[start - 1]}):
                break
            start -= 1
            query |= {stems[start]}
        if not _is_ordinary_word(words, start, match.end):
            spans.append(ExerciseSpan(start, match.end, rank_candidates(query)))
    return spans


@lru_cache(maxsize=4096)
def rank_candidates(query: frozenset[str]) -> tuple[str, ...]:
    """Return the ids of the exercises with a name or alias that has every stem in `query`."""
    catalogue = load_catalogue()
    ranks: dict[str, tuple[int, bool, int]] = {}
    for exercise_id, names in _stem_names().items():
        name_ranks = [
            (len(set(name) - query), index > 0, catalogue[exercise_id].priority)
            for index, name in enumerate(names)
            if query.issubset(name)
        ]
        if name_ranks:
            ranks[exercise_id] = min(name_ranks)
    ranked_ids = sorted(ranks, key=ranks.__getitem__)
    if not ranked_ids or ranks[ranked_ids[0]][0] > 0:
        return tuple(ranked_ids)
    # After an exact match, its own muscle comes first: "curls" are arm curls before leg curls.
    muscle = catalogue[ranked_ids[0]].primary_muscle
    return tuple(sorted(ranked_ids, key=lambda id_: catalogue[id_].primary_muscle != muscle))


def _is_ordinary_word(words: Sequence[str], start: int, end: int) -> bool:
    is_ambiguous = " ".join(words[start:end]) in load_lexicon()["exercises"]["ambiguous"]
    return is_ambiguous and (start == 0 or words[start - 1] not in _ARTICLES)


def _stem_word(word: str) -> str:
    if word in _IRREGULAR_STEMS:
        return _IRREGULAR_STEMS[word]
    if word.endswith("ches"):
        return word.removesuffix("es")
    return word.removesuffix("s") if len(word) > 2 and not word.endswith("ss") else word


def _stem_phrase(text: str) -> Phrase:
    # "Squat (Barbell)" is said as "barbell squat".
    spoken_text = re.sub(r"(.*) \((.*)\)", r"\2 \1", text).replace(" - ", " ")
    return tuple(_stem_word(word) for word in list_token_words(spoken_text))


@cache
def _stem_names() -> Mapping[str, tuple[Phrase, ...]]:
    """Return the name and then the aliases of each exercise, by id."""
    return {
        exercise.id: tuple(_stem_phrase(name) for name in (exercise.name, *exercise.aliases))
        for exercise in load_catalogue().values()
    }


@cache
def _index_phrases() -> Mapping[Phrase, str]:
    """Return the catalogue query of every phrase that can name an exercise."""
    table = load_lexicon()["exercises"]
    phrases = [_stem_phrase(text) for text in (*table["families"], *table["uncatalogued"])]
    for names in _stem_names().values():
        phrases += names
        phrases += [names[0][start:] for start in range(1, len(names[0]) - 1)]
    queries = {phrase: " ".join(phrase) for phrase in phrases}
    for name, nicknames in load_lexicon()["exercise_nicknames"].items():
        queries |= {_stem_phrase(nickname): " ".join(_stem_phrase(name)) for nickname in nicknames}
    return queries | {_stem_phrase(idiom): _IDIOM_KEY for idiom in table["idioms"]}
