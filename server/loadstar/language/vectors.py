"""Loads the word vectors that `interpreter_build.vectors` extracts."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

VECTORS_PATH = Path(__file__).with_name("vectors.npz")
VECTOR_SIZE = 300
# A stored int8 is a component of a unit vector multiplied by this.
QUANTIZATION_SCALE = 100

FloatArray = NDArray[np.float32]


@dataclass(frozen=True)
class WordVectors:
    row_by_word: Mapping[str, int]
    quantized_rows: NDArray[np.int8]
    # The frequent words of coach messages, most frequent first.
    domain_words: tuple[str, ...]

    def get_vector(self, word: str) -> FloatArray:
        """Return the unit vector of `word`, or zeros if it is out of vocabulary."""
        row = self.row_by_word.get(word)
        if row is None:
            return np.zeros(VECTOR_SIZE, np.float32)
        return np.asarray(self.quantized_rows[row] / QUANTIZATION_SCALE, np.float32)


@cache
def load_word_vectors() -> WordVectors:
    with np.load(VECTORS_PATH) as arrays:
        return WordVectors(
            row_by_word={word: row for row, word in enumerate(arrays["words"].tolist())},
            quantized_rows=arrays["vectors"],
            domain_words=tuple(arrays["domain_words"].tolist()),
        )
