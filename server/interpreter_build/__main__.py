"""Trains the classifier and the splitter, and prints the accuracy on held-out voices.

Usage: python -m interpreter_build [--errors PATH] [--workers COUNT]
"""

import argparse
import random
from collections.abc import Sequence
from concurrent.futures import Executor, Future, ProcessPoolExecutor
from dataclasses import dataclass
from functools import cached_property
from itertools import product
from pathlib import Path

import numpy as np

from interpreter_build.corpus import Message, load_messages
from interpreter_build.linear import train_linear_model
from interpreter_build.network import merge_networks, train_network
from interpreter_build.remarks import Remarks, load_remarks, sample_with_remarks
from interpreter_build.splitter import list_split_examples, train_splitter
from interpreter_build.variations import sample_variations
from loadstar.coach.interpretation.classifier import (
    CLASSIFIER_PATH,
    INTENTS,
    EncodedRequest,
    Weights,
    apply_softmax,
    compute_linear_logits,
    compute_network_logits,
    encode_request,
)
from loadstar.coach.interpretation.emergency import EMERGENCY_THRESHOLD, get_emergency_probability
from loadstar.coach.interpretation.tokens import list_token_words
from loadstar.coach.interpretation.types import Intent
from loadstar.language.vectors import FloatArray

FOLD_COUNT = 4
NETWORK_COUNT = 3
REMARK_EXAMPLE_RATIO = 0.25
VARIATION_RATIO = 0.6
REPORTED_THRESHOLDS = (0.4, 0.5, 0.6, 0.7)


@dataclass(frozen=True)
class Example:
    message: Message
    request: EncodedRequest
    label: int


@dataclass(frozen=True)
class ClassifierJob:
    networks: Sequence[Future[Weights]]
    linear_model: Future[Weights]

    @cached_property
    def weights(self) -> Weights:
        """Blocks until the training has finished."""
        networks = [future.result() for future in self.networks]
        return {**self.linear_model.result(), **merge_networks(networks)}


@dataclass(frozen=True)
class Fold:
    held_out_examples: Sequence[Example]
    held_out_remarks: Remarks
    job: ClassifierJob


def encode_messages(messages: Sequence[Message]) -> list[Example]:
    return [
        Example(message, encode_request(words), INTENTS.index(message.intent))
        for message in messages
        if (words := list_token_words(message.text))
    ]


def submit_training(
    executor: Executor, examples: Sequence[Example], remarks: Remarks, network_count: int
) -> ClassifierJob:
    messages = [example.message for example in examples]
    rng = random.Random(0)
    augmented = sample_with_remarks(messages, remarks, REMARK_EXAMPLE_RATIO, rng)
    augmented += sample_variations(messages, VARIATION_RATIO, rng)
    examples = [*examples, *encode_messages(augmented)]
    requests = [example.request for example in examples]
    labels = np.array([example.label for example in examples])
    return ClassifierJob(
        [executor.submit(train_network, requests, labels, seed) for seed in range(network_count)],
        executor.submit(train_linear_model, requests, labels),
    )


def submit_folds(executor: Executor, examples: Sequence[Example], remarks: Remarks) -> list[Fold]:
    """Hold each voice and each remark out of one classifier."""
    voices = sorted({example.message.voice for example in examples})
    folds = []
    for index in range(FOLD_COUNT):
        held_out_voices = voices[index::FOLD_COUNT]
        held_out = [example for example in examples if example.message.voice in held_out_voices]
        rest = [example for example in examples if example.message.voice not in held_out_voices]
        held_out_remarks = {topic: texts[index::FOLD_COUNT] for topic, texts in remarks.items()}
        training_remarks = {
            topic: [text for text in texts if text not in held_out_remarks[topic]]
            for topic, texts in remarks.items()
        }
        job = submit_training(executor, rest, training_remarks, network_count=1)
        folds.append(Fold(held_out, held_out_remarks, job))
    return folds


def compute_held_out_logits(folds: Sequence[Fold]) -> tuple[FloatArray, FloatArray]:
    """Return the linear model's logits and the network's."""
    pairs = [(item.request, fold.job.weights) for fold in folds for item in fold.held_out_examples]
    return (
        np.stack([compute_linear_logits(*pair) for pair in pairs]),
        np.stack([compute_network_logits(*pair) for pair in pairs]),
    )


def fit_scales(linear: FloatArray, network: FloatArray, labels: list[int]) -> tuple[float, float]:
    """Return the factors for the two models' logits that minimise cross-entropy."""

    def measure_loss(scales: tuple[float, float]) -> float:
        probabilities = apply_softmax(scales[0] * linear + scales[1] * network)
        return float(-np.log(probabilities[range(len(labels)), labels] + 1e-9).mean())

    grid = product([step / 4 for step in range(24)], [step / 10 for step in range(15)])
    return min(grid, key=measure_loss)


def scale_logits(weights: Weights, linear_scale: float, network_scale: float) -> Weights:
    scales = dict.fromkeys(("ngram_weights", "pooled_weights", "linear_bias"), linear_scale)
    scales |= dict.fromkeys(("output_weights", "output_bias"), network_scale)
    return {name: array * scales.get(name, 1) for name, array in weights.items()}


def print_accuracy(examples: Sequence[Example], probabilities: FloatArray) -> None:
    is_correct = probabilities.argmax(axis=1) == [example.label for example in examples]
    voices = np.array([example.message.voice for example in examples])
    print(f"{len(examples)} held-out messages: {is_correct.mean():.1%}")
    for voice in sorted(set(voices)):
        print(f"  {voice}: {is_correct[voices == voice].mean():.1%}")
    for threshold in REPORTED_THRESHOLDS:
        is_confident = probabilities.max(axis=1) >= threshold
        right, wrong = (is_confident & is_correct).mean(), (is_confident & ~is_correct).mean()
        print(f"Threshold {threshold}: {right:.1%} right, {wrong:.1%} acted on wrongly")
    is_emergency = np.array([item.message.intent == Intent.REPORT_EMERGENCY for item in examples])
    is_alarm = np.array(list(map(get_emergency_probability, probabilities))) >= EMERGENCY_THRESHOLD
    recall, false_alarm_rate = is_alarm[is_emergency].mean(), is_alarm[~is_emergency].mean()
    print(
        f"Emergencies, classifier alone: {recall:.1%} caught, {false_alarm_rate:.1%} false alarms"
    )


def write_errors(examples: Sequence[Example], probabilities: FloatArray, path: Path) -> None:
    lines = [
        f"{example.message.intent}\t{INTENTS[row.argmax()]}\t{row.max():.2f}\t{example.message.text}"
        for example, row in zip(examples, probabilities, strict=True)
        if row.argmax() != example.label
    ]
    path.write_text("\n".join(sorted(lines)), "utf-8")


def calibrate_logits(folds: Sequence[Fold], errors_path: Path | None) -> tuple[float, float]:
    """Return the result of `fit_scales` for the held-out messages, and report their accuracy."""
    held_out = [example for fold in folds for example in fold.held_out_examples]
    linear_logits, network_logits = compute_held_out_logits(folds)
    scales = fit_scales(linear_logits, network_logits, [example.label for example in held_out])
    probabilities = apply_softmax(scales[0] * linear_logits + scales[1] * network_logits)
    print_accuracy(held_out, probabilities)
    if errors_path is not None:
        write_errors(held_out, probabilities, errors_path)
    return scales


def train_weights(executor: Executor, errors_path: Path | None) -> Weights:
    examples, remarks = encode_messages(load_messages()), load_remarks()
    folds = submit_folds(executor, examples, remarks)
    final_job = submit_training(executor, examples, remarks, NETWORK_COUNT)
    scales = calibrate_logits(folds, errors_path)
    split_futures = [
        executor.submit(
            list_split_examples,
            [example.message for example in fold.held_out_examples],
            fold.held_out_remarks,
            scale_logits(fold.job.weights, *scales),
            seed,
        )
        for seed, fold in enumerate(folds)
    ]
    split_examples = [example for future in split_futures for example in future.result()]
    return {**train_splitter(split_examples), **scale_logits(final_job.weights, *scales)}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--errors", type=Path, help="where to write the held-out errors, as TSV")
    parser.add_argument("--workers", type=int, help="the process count; by default, one per core")
    options = parser.parse_args()

    with ProcessPoolExecutor(options.workers) as executor:
        weights = train_weights(executor, options.errors)
    arrays = {name: array.astype(np.float16) for name, array in weights.items()}
    np.savez_compressed(CLASSIFIER_PATH, allow_pickle=False, **arrays)


if __name__ == "__main__":
    main()
