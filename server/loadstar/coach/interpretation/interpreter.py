"""The interpreter's entry point: a message in, typed commands out."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import replace

from loadstar.coach.interpretation.classifier import INTENTS, Weights, load_weights
from loadstar.coach.interpretation.emergency import (
    EMERGENCY_THRESHOLD,
    drop_denied_symptoms,
    get_emergency_probability,
    has_emergency_phrase,
)
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.spelling import is_known_word
from loadstar.coach.interpretation.splitting import Segment, classify_segment, split_requests
from loadstar.coach.interpretation.tokens import Token, tokenize_text
from loadstar.coach.interpretation.types import Command, Intent, Interpretation, Slots

CONFIDENCE_THRESHOLD = 0.7
SUPPORTED_CONFIDENCE_THRESHOLD = 0.5
GUESS_COUNT = 3
# Requests are read from this many tokens. Emergencies are detected in the whole message.
MAX_TOKEN_COUNT = 80
EMERGENCY_WINDOW_LENGTH = 20

_INTENTS_NEEDING_EXERCISE = frozenset(
    {
        Intent.REMOVE_EXERCISE,
        Intent.SWAP_EXERCISE,
        Intent.ADD_EXERCISE,
        Intent.CHANGE_PRESCRIPTION,
        Intent.ASK_TECHNIQUE,
    }
)
_REPEATABLE_INTENTS = _INTENTS_NEEDING_EXERCISE | {
    Intent.CHANGE_VOLUME,
    Intent.REPORT_INJURY,
    Intent.STATE_PREFERENCE,
    Intent.ASK_HISTORY,
    Intent.ASK_PLAN,
    Intent.ASK_CONCEPT,
}


def interpret_message(text: str, today: dt.date) -> Interpretation:
    return interpret_with_weights(text, today, load_weights())


def interpret_with_weights(text: str, today: dt.date, weights: Weights) -> Interpretation:
    tokens = drop_denied_symptoms(tokenize_text(text))
    words = [token.word for token in tokens]
    if not any(is_known_word(word) or word[0].isdigit() for word in words):
        return Interpretation(commands=())

    if has_emergency_phrase(words):
        return _create_emergency(text, confidence=1)
    segments = split_requests(words[:MAX_TOKEN_COUNT], weights)
    checked_segments = [*segments, *_classify_windows(words, weights)]
    probability = max(get_emergency_probability(item.probabilities) for item in checked_segments)
    if probability >= EMERGENCY_THRESHOLD:
        return _create_emergency(text, probability)

    segments = _merge_repetitions(words, _drop_small_talk(segments), weights)
    unclear_segments = [segment for segment in segments if not _is_clear(segment, segments)]
    commands = [
        _create_command(text, tokens, segment, int(segment.probabilities.argmax()), today)
        for segment in segments
        if _is_clear(segment, segments)
    ]
    guesses = _list_guesses(text, tokens, unclear_segments, today)
    return Interpretation(_resolve_references(commands), guesses)


def _create_emergency(text: str, confidence: float) -> Interpretation:
    return Interpretation((Command(Intent.REPORT_EMERGENCY, Slots(), text, confidence),))


def _classify_windows(words: Sequence[str], weights: Weights) -> list[Segment]:
    """Classify a long message in overlapping windows, so that no symptom is diluted."""
    if len(words) <= 2 * EMERGENCY_WINDOW_LENGTH:
        return []
    step = EMERGENCY_WINDOW_LENGTH // 2
    return [
        classify_segment(words, start, start + EMERGENCY_WINDOW_LENGTH, weights)
        for start in range(0, len(words) - step, step)
    ]


def _drop_small_talk(segments: list[Segment]) -> list[Segment]:
    """Remove a greeting or thanks that accompanies a request."""
    requests = [segment for segment in segments if _get_intent(segment) != Intent.SMALL_TALK]
    return requests or segments[:1]


def _merge_repetitions(
    words: Sequence[str], segments: Sequence[Segment], weights: Weights
) -> list[Segment]:
    """Rejoin adjacent halves of one request, as in "done bulking, time to cut"."""
    merged: list[Segment] = []
    for segment in segments:
        intent = _get_intent(segment)
        if merged and intent == _get_intent(merged[-1]) and intent not in _REPEATABLE_INTENTS:
            merged[-1] = classify_segment(words, merged[-1].start, segment.end, weights)
        else:
            merged.append(segment)
    return merged


def _is_clear(segment: Segment, segments: Sequence[Segment]) -> bool:
    """A confident request supports another of its intent, as in "squat 60 and bench 45"."""
    intent = _get_intent(segment)
    return segment.probabilities.max() >= SUPPORTED_CONFIDENCE_THRESHOLD and any(
        _get_intent(item) == intent and item.probabilities.max() >= CONFIDENCE_THRESHOLD
        for item in segments
    )


def _get_intent(segment: Segment) -> Intent:
    return INTENTS[segment.probabilities.argmax()]


def _list_guesses(
    text: str, tokens: Sequence[Token], segments: Sequence[Segment], today: dt.date
) -> tuple[Command, ...]:
    readings = [
        (segment, intent_index)
        for segment in segments
        for intent_index, intent in enumerate(INTENTS)
        if intent != Intent.REPORT_EMERGENCY
    ]
    readings.sort(key=lambda reading: -reading[0].probabilities[reading[1]])
    return tuple(
        _create_command(text, tokens, segment, intent_index, today)
        for segment, intent_index in readings[:GUESS_COUNT]
    )


def _create_command(
    text: str, tokens: Sequence[Token], segment: Segment, intent_index: int, today: dt.date
) -> Command:
    intent = INTENTS[intent_index]
    request_text = text[tokens[segment.start].start : tokens[segment.end - 1].end].strip()
    slots = extract_slots(intent, request_text, today)
    return Command(intent, slots, request_text, float(segment.probabilities[intent_index]))


def _resolve_references(commands: Sequence[Command]) -> tuple[Command, ...]:
    """Give "add dips and show me how to do them" its second exercise, and drop repetitions."""
    resolved: list[Command] = []
    for command in commands:
        slots = command.slots
        if resolved and slots.exercise is None and command.intent in _INTENTS_NEEDING_EXERCISE:
            previous_slots = resolved[-1].slots
            slots = replace(slots, exercise=previous_slots.replacement or previous_slots.exercise)
        is_repetition = any(
            earlier.intent == command.intent and slots != Slots() and slots == earlier.slots
            for earlier in resolved
        )
        if not is_repetition:
            resolved.append(replace(command, slots=slots))
    return tuple(resolved)
