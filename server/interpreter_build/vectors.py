"""Extracts the interpreter's word vectors from spaCy's en_core_web_lg.

Usage: python -m interpreter_build.vectors MODEL_DIRECTORY
"""

import argparse
import re
from collections import Counter
from pathlib import Path

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import OSA
from spacy.vocab import Vocab

from interpreter_build.corpus import load_messages
from loadstar.coach.interpretation.spelling import MIN_LENGTH_FOR_TWO_EDITS, collect_lexicon_words
from loadstar.coach.interpretation.tokens import PUNCTUATION
from loadstar.language.vectors import QUANTIZATION_SCALE, VECTORS_PATH, FloatArray

COMMON_WORD_COUNT = 30_000
RELATED_WORD_COUNT = 12_000
# A rare word is related to the domain by its mean similarity to this many domain words.
NEIGHBOR_COUNT = 3
MIN_DOMAIN_FREQUENCY = 2
MIN_MISSPELLING_SIMILARITY = 0.15


def read_vectors(model_directory: Path) -> tuple[list[str], FloatArray]:
    """Return the lower-case words, most frequent first, and their unit vectors."""
    vocab = Vocab().from_disk(model_directory / "vocab")
    rows_by_text = {vocab.strings[key]: row for key, row in vocab.vectors.key2row.items()}
    # The keys, unlike the rows, are in order of frequency. A word ranks by its commonest casing.
    words = [
        word
        for word in dict.fromkeys(text.lower() for text in rows_by_text)
        if word in rows_by_text and (re.fullmatch("[a-z]{1,18}", word) or word in PUNCTUATION)
    ]
    vectors = vocab.vectors.data[[rows_by_text[word] for word in words]]
    return words, vectors / np.linalg.norm(vectors, axis=1, keepdims=True)


def count_corpus_words() -> Counter[str]:
    return Counter(
        word for message in load_messages() for word in re.findall("[a-z]+", message.text.lower())
    )


def find_related_rows(vectors: FloatArray, domain_rows: list[int]) -> list[int]:
    """Return the rows of the rare words that are most similar to the domain words."""
    rare_rows = np.arange(COMMON_WORD_COUNT, len(vectors))
    similarities = np.concatenate(
        [
            np.sort(vectors[rows] @ vectors[domain_rows].T)[:, -NEIGHBOR_COUNT:].mean(axis=1)
            for rows in np.array_split(rare_rows, 50)
        ]
    )
    return [int(row) for row in rare_rows[np.argsort(-similarities)[:RELATED_WORD_COUNT]]]


def is_misspelling(word: str, vector: FloatArray, vectors_by_word: dict[str, FloatArray]) -> bool:
    """Whether `word` is close to a key of `vectors_by_word` in both spelling and meaning."""
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    matches = process.extract(
        word, list(vectors_by_word), scorer=OSA.distance, score_cutoff=max_distance, limit=None
    )
    return any(
        distance > 0 and vector @ vectors_by_word[match] >= MIN_MISSPELLING_SIMILARITY
        for match, distance, _ in matches
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model_directory", type=Path, help="the directory that contains vocab/")
    words, vectors = read_vectors(parser.parse_args().model_directory)
    row_by_word = {word: row for row, word in enumerate(words)}
    trusted_words = collect_lexicon_words().union(words[:COMMON_WORD_COUNT]) & row_by_word.keys()

    counts = count_corpus_words()
    domain_words = [
        word
        for word, count in counts.most_common()
        if count >= MIN_DOMAIN_FREQUENCY and word in trusted_words
    ]
    domain_vectors = {word: vectors[row_by_word[word]] for word in domain_words}
    rare_rows = {
        *find_related_rows(vectors, [row_by_word[word] for word in domain_words]),
        *(row_by_word[word] for word in counts if word in row_by_word),
    }
    # A misspelling stays out of the vocabulary, so that the tokenizer corrects it.
    rows = sorted(
        {row_by_word[word] for word in trusted_words}
        | {row for row in rare_rows if not is_misspelling(words[row], vectors[row], domain_vectors)}
    )
    np.savez_compressed(
        VECTORS_PATH,
        words=np.array([words[row] for row in rows]),
        vectors=np.round(vectors[rows] * QUANTIZATION_SCALE).astype(np.int8),
        domain_words=np.array(domain_words),
    )
    print(f"Wrote {len(rows)} vectors to {VECTORS_PATH}")


if __name__ == "__main__":
    main()
