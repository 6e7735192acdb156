"""Trains a one-layer convolutional network with max pooling over fixed word vectors."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from loadstar.coach.interpretation.classifier import (
    INTENTS,
    EncodedRequest,
    Weights,
    apply_softmax,
    stack_windows,
)
from loadstar.coach.interpretation.features import TOKEN_SIZE
from loadstar.language.vectors import FloatArray

FILTER_COUNT = 384
EPOCH_COUNT = 22
BATCH_SIZE = 64
LEARNING_RATE = 0.006
WEIGHT_DECAY = 0.02
FILTER_DROPOUT = 0.4
TOKEN_DROPOUT = 0.1
COMPONENT_DROPOUT = 0.35
LABEL_SMOOTHING = 0.05


def train_network(
    requests: Sequence[EncodedRequest], labels: NDArray[np.int64], seed: int
) -> Weights:
    """Minimise cross-entropy with AdamW and a linearly decaying learning rate."""
    rng = np.random.default_rng(seed)
    weights = {
        "filters": 0.05 * rng.standard_normal((3 * TOKEN_SIZE, FILTER_COUNT), np.float32),
        "filter_bias": np.zeros(FILTER_COUNT, np.float32),
        "output_weights": 0.05 * rng.standard_normal((FILTER_COUNT, len(INTENTS)), np.float32),
        "output_bias": np.zeros(len(INTENTS), np.float32),
    }
    means = {name: np.zeros_like(array) for name, array in weights.items()}
    variances = {name: np.zeros_like(array) for name, array in weights.items()}
    batches = [batch for _ in range(EPOCH_COUNT) for batch in _create_batches(requests, rng)]
    for step, batch in enumerate(batches, start=1):
        rate = LEARNING_RATE * (1 - step / len(batches))
        step_size = rate * (1 - 0.99**step) ** 0.5 / (1 - 0.9**step)
        gradients = _compute_gradients(weights, [requests[i] for i in batch], labels[batch], rng)
        for name, gradient in gradients.items():
            means[name] += 0.1 * (gradient - means[name])
            variances[name] += 0.01 * (gradient**2 - variances[name])
            weights[name] *= 1 - rate * WEIGHT_DECAY
            weights[name] -= step_size * means[name] / (np.sqrt(variances[name]) + 1e-8)
    return weights


def merge_networks(networks: Sequence[Weights]) -> Weights:
    """Return one wide network whose logits are the mean of the logits of `networks`."""
    arrays = {name: [network[name] for network in networks] for name in networks[0]}
    return {
        "filters": np.concatenate(arrays["filters"], axis=1),
        "filter_bias": np.concatenate(arrays["filter_bias"]),
        "output_weights": np.concatenate(arrays["output_weights"]) / len(networks),
        "output_bias": np.mean(arrays["output_bias"], axis=0),
    }


def _create_batches(
    requests: Sequence[EncodedRequest], rng: np.random.Generator
) -> list[NDArray[np.int64]]:
    """Group the indices of requests of similar length, which minimises padding."""
    lengths = np.array([len(request.token_rows) for request in requests])
    order = np.argsort(lengths + rng.uniform(0, 4, len(lengths)))
    batches = np.array_split(order, len(order) // BATCH_SIZE)
    return [batches[index] for index in rng.permutation(len(batches))]


def _compute_gradients(
    weights: Weights,
    requests: Sequence[EncodedRequest],
    labels: NDArray[np.int64],
    rng: np.random.Generator,
) -> Weights:
    lengths = np.array([len(request.token_rows) for request in requests])
    rows = np.zeros((len(requests), lengths.max(), TOKEN_SIZE), np.float32)
    for index, request in enumerate(requests):
        rows[index, : lengths[index]] = request.token_rows
    rows *= _sample_dropout(rows.shape, COMPONENT_DROPOUT, rng)
    rows *= rng.random((*rows.shape[:2], 1)) >= TOKEN_DROPOUT

    windows = stack_windows(rows).reshape(-1, 3 * TOKEN_SIZE)
    activations = (windows @ weights["filters"]).reshape(*rows.shape[:2], FILTER_COUNT)
    activations[np.arange(lengths.max()) >= lengths[:, None]] = -np.inf
    maxima = activations.max(axis=1)
    pooled = maxima + weights["filter_bias"]
    gates = (pooled > 0) * _sample_dropout(pooled.shape, FILTER_DROPOUT, rng)
    hidden = pooled * gates
    probabilities = apply_softmax(hidden @ weights["output_weights"] + weights["output_bias"])

    logit_gradient = probabilities - LABEL_SMOOTHING / len(INTENTS)
    logit_gradient[np.arange(len(labels)), labels] -= 1 - LABEL_SMOOTHING
    logit_gradient /= len(labels)
    pooled_gradient = logit_gradient @ weights["output_weights"].T * gates
    activation_gradient = (activations == maxima[:, None]) * pooled_gradient[:, None]
    return {
        "filters": windows.T @ activation_gradient.reshape(-1, FILTER_COUNT),
        "filter_bias": pooled_gradient.sum(axis=0),
        "output_weights": hidden.T @ logit_gradient,
        "output_bias": logit_gradient.sum(axis=0),
    }


def _sample_dropout(shape: tuple[int, ...], rate: float, rng: np.random.Generator) -> FloatArray:
    return np.divide(rng.random(shape, np.float32) >= rate, 1 - rate, dtype=np.float32)
