"""Reads the slots whose values come from the lexicon's phrase tables."""

import re
from collections.abc import Sequence

import numpy as np

from loadstar.coach.interpretation.lexicon import (
    PhraseMatch,
    find_phrases,
    get_word_set,
    load_lexicon,
)
from loadstar.coach.interpretation.tokens import get_clause_range, is_negated
from loadstar.coach.interpretation.types import Direction, Goal, Scope, Sentiment
from loadstar.exercises.types import BodyRegion, Muscle
from loadstar.language.vectors import load_word_vectors
from loadstar.training.engine.adjustments import LifeModeKind

# The most frequent words are similar to too many others.
FUNCTION_WORD_COUNT = 1_000
MIN_MODE_SIMILARITY = 0.55

# "back" is the verb particle, and not the body part, next to these words.
_WORDS_BEFORE_PARTICLE = frozenset(
    {"am", "is", "are", "go", "get", "come", "cut", "dial", "scale", "pull", "ease", "it", "them"}
    | {"bring", "put", "add", "_exercise", "be", "way", "hold", "holding", "right", "dialed"}
)
_WORDS_AFTER_PARTICLE = frozenset({"off", "to", "in", "on", "down", "into", "then", "when"})
_FAILURE_PATTERN = re.compile(
    r"\b(?:(?:can|could|i|,) only (?:get|got|do|did|manage)|g[ai]ves? (?:up|out)|too weak"
    r"|(?:can|could) not (?:do|finish|complete|lift|manage|hit|reach|get through|get near"
    r"|keep up|handle|sustain|fit in|commit to)"
    r"|(?:can|could) (?:barely|hardly) (?:do|finish|complete|lift|manage|move|get through)"
    r"|fail (?:at|on))\b(?! failure)"
)
_PHRASES_ENDING_GOAL = frozenset(
    {"is over", "is done", "has been", "has gone", "is not", "is killing"}
)


def read_body_region(words: Sequence[str]) -> BodyRegion | None:
    matches = find_phrases("body_regions", words)
    # "Not my knee, just the back."
    if all("not" in words[max(match.start - 2, 0) : match.start] for match in matches):
        matches += _find_back(words, BodyRegion.LOWER_BACK)
    asserted_matches = [match for match in matches if not is_negated(words, match.start, window=2)]
    return next((BodyRegion(match.key) for match in asserted_matches or matches), None)


def read_muscles(words: Sequence[str]) -> tuple[Muscle, ...]:
    matches = [*find_phrases("muscles", words), *_find_back(words, Muscle.BACK)]
    matches.sort(key=lambda match: match.start)
    # "Arms" adds nothing when the message also names the triceps.
    single_matches = [match for match in matches if " " not in match.key]
    names = [name for match in single_matches or matches for name in match.key.split()]
    return tuple(Muscle(name) for name in dict.fromkeys(names))


def read_direction(words: Sequence[str]) -> Direction | None:
    requests = [
        match
        for match in find_phrases("direction_requests", words)
        if words[match.start : match.end + 1] not in (["lower", "body"], ["lower", "back"])
        and words[max(match.start - 1, 0) : match.end] != ["any", "more"]
    ]
    asserted_requests = [match for match in requests if not is_negated(words, match.start)]
    complaints = find_phrases("direction_complaints", words)
    # "Too heavy" and "not enough" are unambiguous, unlike single words.
    matches = (
        [match for match in complaints if words[match.start] in {"too", "not"}]
        or [match for match in asserted_requests if words[match.start] in {"less", "fewer"}]
        or asserted_requests[::-1]
        or complaints
        or find_phrases("direction_particles", words)[::-1]
    )
    if matches:
        return Direction(matches[0].key)
    if requests:
        is_increase_refused = requests[0].key == Direction.INCREASE
        return Direction.DECREASE if is_increase_refused else Direction.INCREASE
    return None


def reports_failure(words: Sequence[str]) -> bool:
    """Whether `words` say that the user cannot complete the reps."""
    return _FAILURE_PATTERN.search(" ".join(words)) is not None


def read_sentiment(words: Sequence[str]) -> Sentiment | None:
    matches = find_phrases("sentiments", words)
    if not matches:
        return Sentiment.DISLIKE if "not" in words or "no" in words else None
    readings = {(match.key, is_negated(words, match.start, window=4)) for match in matches}
    if readings & {(Sentiment.DISLIKE, False), (Sentiment.LIKE, True)}:
        return Sentiment.DISLIKE
    # "I don't hate squats" states neither sentiment.
    return Sentiment.LIKE if (Sentiment.LIKE, False) in readings else None


def read_scope(words: Sequence[str]) -> Scope | None:
    matches = find_phrases("scopes", words)
    scopes = {match.key for match in matches if not is_negated(words, match.start, window=1)}
    # The narrower scope wins: "take dips out of my plan today".
    return next((scope for scope in Scope if scope in scopes), None)


def read_mode(words: Sequence[str]) -> LifeModeKind | None:
    matches = find_phrases("modes", words)
    modes = {match.key for match in matches if not is_negated(words, match.start, window=2)}
    by_precedence = (LifeModeKind.ILLNESS, LifeModeKind.TRAVEL, LifeModeKind.BUSY)
    named_mode = next((mode for mode in by_precedence if mode in modes), None)
    implied_mode = LifeModeKind.BUSY if get_word_set("obligations").intersection(words) else None
    return named_mode or _find_nearest_mode(words) or implied_mode


def read_goal(words: Sequence[str]) -> Goal | None:
    matches = [match for match in find_phrases("goals", words) if not _is_goal_ended(words, match)]
    # A phase's own name outranks a description: "bulk without losing my abs".
    named_matches = [
        match for match in matches if words[match.start].startswith(("cut", "bulk", "maint"))
    ]
    if named_matches:
        return Goal(named_matches[-1].key)
    return next(
        (Goal(match.key) for match in matches or find_phrases("implied_goals", words)), None
    )


def _find_nearest_mode(words: Sequence[str]) -> LifeModeKind | None:
    """Return the mode with a word similar to one of `words`, as "lisbon" is to "paris"."""
    vectors = load_word_vectors()
    rare_words = [word for word in words if vectors.row_by_word.get(word, 0) > FUNCTION_WORD_COUNT]
    if not rare_words:
        return None
    rows = np.stack([vectors.get_vector(word) for word in rare_words])
    similarity, mode = max(
        (float((rows @ vectors.get_vector(phrase)).max()), mode)
        for mode, phrases in load_lexicon()["modes"].items()
        for phrase in phrases
    )
    return LifeModeKind(mode) if similarity >= MIN_MODE_SIMILARITY else None


def _is_goal_ended(words: Sequence[str], match: PhraseMatch) -> bool:
    if match.key == Goal.MAINTAIN and "or" in words[match.start : match.end]:
        # The negation belongs to the phrase: "I don't want to gain or lose".
        return False
    if " ".join(words[match.end : match.end + 2]) in _PHRASES_ENDING_GOAL:
        return True
    start = max(get_clause_range(words, match.start).start, match.start - 4)
    preceding_words = words[start : match.start]
    # An earlier goal consumes the cue: "from bulk to cut".
    last_goal_end = max((goal.end for goal in find_phrases("goals", preceding_words)), default=0)
    return bool(find_phrases("goal_cues", preceding_words[last_goal_end:]))


def _find_back(words: Sequence[str], key: str) -> list[PhraseMatch]:
    padded_words = ["", *words, ""]
    return [
        PhraseMatch(key, index, index + 1)
        for index, word in enumerate(words)
        if word in {"back", "backs"}
        and padded_words[index + 2] != "seat"
        and (
            padded_words[index] in {"my", "the", "more", "less", "enough", "much", "for"}
            or (
                padded_words[index] not in _WORDS_BEFORE_PARTICLE
                and padded_words[index + 2] not in _WORDS_AFTER_PARTICLE
            )
        )
    ]
