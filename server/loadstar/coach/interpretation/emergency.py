"""Detects medical and self-harm emergencies. A false alarm costs less than a miss."""

from collections.abc import Sequence

from loadstar.coach.interpretation.classifier import INTENTS
from loadstar.coach.interpretation.danger_signs import has_danger_sign
from loadstar.coach.interpretation.lexicon import find_phrases
from loadstar.coach.interpretation.tokens import Token, get_clause_range, is_negated
from loadstar.coach.interpretation.types import Intent
from loadstar.language.vectors import FloatArray

EMERGENCY_THRESHOLD = 0.12
MAX_SYMPTOM_DISTANCE = 6

_EMERGENCY_INDEX = INTENTS.index(Intent.REPORT_EMERGENCY)
# After "chest", these make it a muscle group and not a symptom's location.
_TRAINING_NOUNS = frozenset(
    {"day", "days", "press", "fly", "flyes", "flies", "work", "workout", "session", "supported"}
    | {"volume", "sets", "exercises", "up"}
)
_DENIAL_WORDS = frozenset({"or", "nor", "pain", "swelling", "anything", "though"})


def drop_denied_symptoms(tokens: Sequence[Token]) -> list[Token]:
    """Remove each later clause that only denies symptoms, such as "no numbness or tingling"."""
    words = [token.word for token in tokens]
    clauses = {get_clause_range(words, index) for index, word in enumerate(words) if word == "no"}
    denied_indices = {
        index
        for clause in clauses
        if clause.start > 0 and _is_denial(words[clause.start : clause.stop])
        for index in clause
    }
    return [token for index, token in enumerate(tokens) if index not in denied_indices]


def _is_denial(clause: Sequence[str]) -> bool:
    first_word, *words = clause
    symptom_indices = {
        index
        for match in find_phrases("emergencies", words)
        if match.key == "symptoms"
        for index in range(match.start, match.end)
    }
    other_words = {word for index, word in enumerate(words) if index not in symptom_indices}
    return first_word == "no" and bool(symptom_indices) and other_words <= _DENIAL_WORDS


def has_emergency_phrase(words: Sequence[str]) -> bool:
    matches = find_phrases("emergencies", words)
    asserted_matches = [match for match in matches if not is_negated(words, match.start, window=2)]
    if has_danger_sign(words) or any(match.key == "self_harm" for match in matches):
        return True
    if any(match.key == "symptoms" for match in asserted_matches):
        return True
    return any(
        symptom.start in get_clause_range(words, organ.start)
        and abs(symptom.start - organ.start) <= MAX_SYMPTOM_DISTANCE
        for organ in asserted_matches
        if organ.key == "organs" and _TRAINING_NOUNS.isdisjoint(words[organ.end : organ.end + 1])
        for symptom in asserted_matches
        if symptom.key == "organ_symptoms"
    )


def get_emergency_probability(probabilities: FloatArray) -> float:
    return float(probabilities[_EMERGENCY_INDEX])
