"""Trains a linear support vector machine on TF-IDF n-grams and the mean word vector."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy import sparse
from sklearn.svm import LinearSVC

from loadstar.coach.interpretation.classifier import EncodedRequest, Weights
from loadstar.coach.interpretation.features import NGRAM_BUCKET_COUNT, pool_tokens, weigh_ngrams

INVERSE_REGULARIZATION = 0.7


def train_linear_model(requests: Sequence[EncodedRequest], labels: NDArray[np.int64]) -> Weights:
    buckets = [request.ngram_buckets for request in requests]
    frequencies = np.bincount(np.concatenate(buckets), minlength=NGRAM_BUCKET_COUNT)
    inverse_frequencies = (np.log((len(requests) + 1) / (frequencies + 1)) + 1).astype(np.float32)
    ngram_matrix = sparse.csr_matrix(
        (
            np.concatenate([weigh_ngrams(row, inverse_frequencies) for row in buckets]),
            np.concatenate(buckets),
            np.cumsum([0, *map(len, buckets)]),
        ),
        shape=(len(requests), NGRAM_BUCKET_COUNT),
    )
    pooled_matrix = np.stack([pool_tokens(request.token_rows) for request in requests])

    model = LinearSVC(C=INVERSE_REGULARIZATION, tol=0.01, random_state=0)
    model.fit(sparse.hstack([ngram_matrix, pooled_matrix], format="csr"), labels)
    coefficients = np.ascontiguousarray(model.coef_.T, np.float32)
    return {
        "inverse_frequencies": inverse_frequencies,
        "ngram_weights": coefficients[:NGRAM_BUCKET_COUNT],
        "pooled_weights": coefficients[NGRAM_BUCKET_COUNT:],
        "linear_bias": model.intercept_.astype(np.float32),
    }
