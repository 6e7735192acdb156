"""Trains the boundary model on single messages, with and without a remark, and on joined ones."""

import random
import warnings
from collections.abc import Iterator, Sequence

import numpy as np
from sklearn.exceptions import ConvergenceWarning
from sklearn.neural_network import MLPClassifier

from interpreter_build.corpus import Message
from interpreter_build.remarks import Remarks, sample_with_remarks
from loadstar.coach.interpretation.classifier import Weights
from loadstar.coach.interpretation.splitting import (
    classify_segment,
    compute_split_features,
    list_splits,
)
from loadstar.coach.interpretation.tokens import list_token_words
from loadstar.coach.interpretation.types import Intent
from loadstar.language.vectors import FloatArray

HIDDEN_SIZE = 96
JOINED_MESSAGE_RATIO = 1.0
REMARK_MESSAGE_RATIO = 0.7
THREE_REQUEST_RATIO = 0.12
SAME_INTENT_RATIO = 0.05

_WEIGHTS_BY_JOINER = {
    " and ": 24, ", and ": 10, ". ": 10, ", ": 10, ". also ": 10, ", also ": 9, " and also ": 4,
    "? and ": 3, "? also ": 3, "? ": 3, " also ": 3, ". oh and ": 3, ", oh and ": 2, ". and ": 3,
    ", plus ": 2, " plus ": 1, ". btw ": 1, ", then ": 1, " and then ": 1, ", but ": 2, " but ": 2,
    " so ": 1, ", so ": 1, "; ": 1, "! ": 1, " ": 1,
}  # fmt: skip
# These often come in opposite pairs: "less chest and more glutes".
_PAIRED_INTENTS = (Intent.CHANGE_VOLUME, Intent.CHANGE_PRESCRIPTION)

SplitExample = tuple[FloatArray, bool]


def list_split_examples(
    messages: Sequence[Message], remarks: Remarks, weights: Weights, seed: int
) -> list[SplitExample]:
    """Return the labelled boundaries. `weights` must not have been trained on `messages`."""
    rng = random.Random(seed)
    examples: list[SplitExample] = []
    for message in [*messages, *sample_with_remarks(messages, remarks, REMARK_MESSAGE_RATIO, rng)]:
        examples += _label_boundaries(list_token_words(message.text), [], weights)

    # Small talk beside a request is not a second request.
    joinable = [message for message in messages if message.intent != Intent.SMALL_TALK]
    for _ in range(round(len(messages) * JOINED_MESSAGE_RATIO)):
        part_count = 3 if rng.random() < THREE_REQUEST_RATIO else 2
        pool = joinable
        if rng.random() < SAME_INTENT_RATIO:
            intent = rng.choice(_PAIRED_INTENTS)
            pool = [message for message in messages if message.intent == intent]
        # Requests that share a message are terser than those that stand alone.
        texts = [
            min((message.text for message in rng.sample(pool, rng.randint(1, 4))), key=len)
            for _ in range(part_count)
        ]
        words = list_token_words(texts[0].rstrip(".?! "))
        joint_indices = []
        for text in texts[1:]:
            joint_indices.append(len(words))
            (joiner,) = rng.choices(list(_WEIGHTS_BY_JOINER), list(_WEIGHTS_BY_JOINER.values()))
            words += list_token_words(joiner + text.rstrip(".! "))
        examples += _label_boundaries(words, joint_indices, weights)
    return examples


def train_splitter(examples: Sequence[SplitExample]) -> Weights:
    model = MLPClassifier((HIDDEN_SIZE,), alpha=0.03, max_iter=15, batch_size=128, random_state=0)
    # Stopping before convergence is the regularisation.
    with warnings.catch_warnings(action="ignore", category=ConvergenceWarning):
        model.fit(np.stack([inputs for inputs, _ in examples]), [label for _, label in examples])
    return {
        "split_hidden_weights": model.coefs_[0],
        "split_hidden_bias": model.intercepts_[0],
        "split_output_weights": model.coefs_[1][:, 0],
        "split_output_bias": model.intercepts_[1],
    }


def _label_boundaries(
    words: Sequence[str], joint_indices: Sequence[int], weights: Weights
) -> Iterator[SplitExample]:
    whole = classify_segment(words, 0, len(words), weights)
    for left, right in list_splits(words, whole, weights):
        is_joint = any(left.end <= index <= right.start for index in joint_indices)
        yield compute_split_features(words, whole, left, right), is_joint
