"""Classifies one request with a linear n-gram model and convolutional networks, averaged."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from loadstar.coach.interpretation import features
from loadstar.coach.interpretation.lexicon import DATA_DIRECTORY
from loadstar.coach.interpretation.types import Intent
from loadstar.language.vectors import FloatArray

CLASSIFIER_PATH = DATA_DIRECTORY / "classifier.npz"
INTENTS = tuple(Intent)

Weights = Mapping[str, FloatArray]


@dataclass(frozen=True)
class EncodedRequest:
    token_rows: FloatArray
    ngram_buckets: NDArray[np.int64]


def encode_request(words: Sequence[str]) -> EncodedRequest:
    """Encode `words`, which must not be empty."""
    masked_words = features.mask_words(words)
    tags = features.tag_words(masked_words)
    return EncodedRequest(
        features.embed_tokens(masked_words, tags), features.hash_ngrams(masked_words, tags)
    )


def classify_request(request: EncodedRequest, weights: Weights) -> FloatArray:
    """Return the probability of each of INTENTS."""
    logits = compute_linear_logits(request, weights) + compute_network_logits(request, weights)
    return apply_softmax(logits)


def compute_linear_logits(request: EncodedRequest, weights: Weights) -> FloatArray:
    values = features.weigh_ngrams(request.ngram_buckets, weights["inverse_frequencies"])
    return (
        values @ weights["ngram_weights"][request.ngram_buckets]
        + features.pool_tokens(request.token_rows) @ weights["pooled_weights"]
        + weights["linear_bias"]
    )


def compute_network_logits(request: EncodedRequest, weights: Weights) -> FloatArray:
    activations = stack_windows(request.token_rows) @ weights["filters"] + weights["filter_bias"]
    pooled = np.maximum(activations.max(axis=0), 0)
    logits: FloatArray = pooled @ weights["output_weights"] + weights["output_bias"]
    return logits


def stack_windows(token_rows: FloatArray) -> FloatArray:
    """Concatenate each token's row with those of its two neighbours, along the last axis."""
    padding = np.zeros_like(token_rows[..., :1, :])
    previous_rows = np.concatenate([padding, token_rows[..., :-1, :]], axis=-2)
    next_rows = np.concatenate([token_rows[..., 1:, :], padding], axis=-2)
    return np.concatenate([previous_rows, token_rows, next_rows], axis=-1)


def apply_softmax(logits: FloatArray) -> FloatArray:
    exponentials = np.exp(logits - logits.max(axis=-1, keepdims=True))
    return np.asarray(exponentials / exponentials.sum(axis=-1, keepdims=True), np.float32)


@cache
def load_weights() -> Weights:
    """Return the arrays of the classifier and of the splitter, by name."""
    with np.load(CLASSIFIER_PATH) as arrays:
        return {name: array.astype(np.float32) for name, array in arrays.items()}
