"""Splits a message into requests, with a trained model that scores each possible boundary."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from loadstar.coach.interpretation.classifier import Weights, classify_request, encode_request
from loadstar.coach.interpretation.lexicon import get_word_set
from loadstar.coach.interpretation.tokens import PUNCTUATION
from loadstar.language.vectors import VECTOR_SIZE, FloatArray

MAX_REQUEST_COUNT = 4
MAX_BOUNDARY_COUNT = 8
MIN_REQUEST_LENGTH = 2
SPLIT_THRESHOLD = 0.55

_SEPARATORS = (",", ".", ";", "!", "?", "and", "also", "plus", "then", "but", "oh", "btw", "so")


@dataclass(frozen=True)
class Segment:
    # Word indices. `end` is exclusive.
    start: int
    end: int
    token_rows: FloatArray
    probabilities: FloatArray


def classify_segment(words: Sequence[str], start: int, end: int, weights: Weights) -> Segment:
    request = encode_request(words[start:end])
    return Segment(start, end, request.token_rows, classify_request(request, weights))


def split_requests(words: Sequence[str], weights: Weights) -> list[Segment]:
    """Return the classified requests of `words`, which must not be empty."""
    pending = [classify_segment(words, 0, len(words), weights)]
    requests: list[Segment] = []
    while pending:
        segment = pending.pop()
        has_capacity = len(requests) + len(pending) + 2 <= MAX_REQUEST_COUNT
        halves = _find_best_split(words, segment, weights) if has_capacity else None
        if halves is None:
            requests.append(segment)
        else:
            pending += reversed(halves)
    return requests


def list_splits(
    words: Sequence[str], whole: Segment, weights: Weights
) -> list[tuple[Segment, Segment]]:
    """Return the two classified halves at each possible boundary of `whole`."""
    return [
        (
            classify_segment(words, whole.start, left_end, weights),
            classify_segment(words, right_start, whole.end, weights),
        )
        for left_end, right_start in _find_boundaries(words, whole.start, whole.end)
    ]


def compute_split_features(
    words: Sequence[str], whole: Segment, left: Segment, right: Segment
) -> FloatArray:
    separator_words = words[left.end : right.start]
    statistics = [
        float(left.probabilities @ right.probabilities),
        *(float(separator in separator_words) for separator in _SEPARATORS),
        float(not separator_words),
    ]
    for segment in (whole, left, right):
        top_index = segment.probabilities.argmax()
        statistics += [
            segment.probabilities[top_index],
            -np.log(1.001 - segment.probabilities[top_index]) / 5,
            whole.probabilities[top_index],
            np.log(len(segment.token_rows)) / 2,
            float(len(segment.token_rows) <= 3),
        ]
    edge_rows = (left.token_rows[0], left.token_rows[-1], right.token_rows[0])
    return np.concatenate(
        [
            statistics,
            *(segment.probabilities for segment in (whole, left, right)),
            *(segment.token_rows[:, VECTOR_SIZE:].max(axis=0) for segment in (left, right)),
            *(segment.token_rows[:, :VECTOR_SIZE].mean(axis=0) for segment in (left, right)),
            *(row[:VECTOR_SIZE] / 2 for row in edge_rows),
        ],
        dtype=np.float32,
    )


def _find_best_split(
    words: Sequence[str], whole: Segment, weights: Weights
) -> tuple[Segment, Segment] | None:
    splits = list_splits(words, whole, weights)
    if not splits:
        return None
    inputs = np.stack([compute_split_features(words, whole, *halves) for halves in splits])
    hidden = np.maximum(inputs @ weights["split_hidden_weights"] + weights["split_hidden_bias"], 0)
    logits = hidden @ weights["split_output_weights"] + weights["split_output_bias"]
    probability = 1 / (1 + np.exp(-float(logits.max())))
    return splits[int(logits.argmax())] if probability >= SPLIT_THRESHOLD else None


def _find_boundaries(words: Sequence[str], start: int, end: int) -> list[tuple[int, int]]:
    """Return the index range of each run of separators. It is empty before an opening word."""
    separators = PUNCTUATION | get_word_set("connectors")
    boundaries = []
    for index in range(start + MIN_REQUEST_LENGTH, end):
        if words[index - 1] in separators:
            continue
        run_end = index
        while run_end < end and words[run_end] in separators:
            run_end += 1
        is_boundary = run_end > index or words[index] in get_word_set("request_openers")
        if is_boundary and end - run_end >= MIN_REQUEST_LENGTH:
            boundaries.append((index, run_end))
    return boundaries[:MAX_BOUNDARY_COUNT]
