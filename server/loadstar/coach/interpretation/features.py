"""Masks a request and computes the classifier's inputs, for training and inference alike."""

import re
import zlib
from collections.abc import Sequence
from functools import lru_cache
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from loadstar.coach.interpretation.dates import MONTH_NAMES, WEEKDAY_NAMES
from loadstar.coach.interpretation.exercise_mentions import find_exercise_spans
from loadstar.coach.interpretation.lexicon import find_phrases
from loadstar.coach.interpretation.tokens import PUNCTUATION, is_negated, is_number
from loadstar.language.vectors import VECTOR_SIZE, FloatArray, load_word_vectors

NGRAM_BUCKET_COUNT = 2**15
CHARACTER_NGRAM_SIZES = (3, 4, 5)

# Each mask borrows the vector of a typical word.
_WORDS_BY_MASK = {
    "<exercise>": "squats",
    "<bench>": "bench",
    "<weekday>": "thursday",
    "<weekdays>": "weekends",
    "<month>": "november",
    "<date>": "date",
    "<small>": "three",
    "<medium>": "twenty",
    "<large>": "hundred",
    "<decimal>": "hundred",
}
_TAG_TABLES = (
    "body_regions",
    "muscles",
    "equipment",
    "direction_requests",
    "sentiments",
    "scopes",
    "modes",
    "goals",
)
_TAGS = (*_WORDS_BY_MASK, *_TAG_TABLES, "negated", "first", "last", "unknown")
_TAG_WEIGHT = 0.35
TOKEN_SIZE = VECTOR_SIZE + len(_TAGS)


def mask_words(words: Sequence[str]) -> list[str]:
    """Replace exercise names, numbers and dates with placeholders."""
    masked_words = [_mask_word(word) for word in words]
    for span in reversed(find_exercise_spans(words)):
        # A bare "bench" is as often the equipment.
        is_bench = list(words[span.start : span.end]) == ["bench"]
        masked_words[span.start : span.end] = ["<bench>" if is_bench else "<exercise>"]
    return masked_words


def tag_words(masked_words: Sequence[str]) -> list[list[str]]:
    """Return the lexicon tables and positional tags that apply to each word."""
    tags: list[list[str]] = [[word] if word in _WORDS_BY_MASK else [] for word in masked_words]
    for table_name in _TAG_TABLES:
        for match in find_phrases(table_name, masked_words):
            tags[match.end - 1].append(table_name)
    known_words = load_word_vectors().row_by_word
    for index, word in enumerate(masked_words):
        if is_negated(masked_words, index):
            tags[index].append("negated")
        if word.isalpha() and word not in known_words:
            tags[index].append("unknown")
    tags[0].append("first")
    tags[-1].append("last")
    return tags


def embed_word(masked_word: str) -> FloatArray:
    return load_word_vectors().get_vector(_WORDS_BY_MASK.get(masked_word, masked_word))


def embed_tokens(masked_words: Sequence[str], tags: Sequence[Sequence[str]]) -> FloatArray:
    """Return a row of TOKEN_SIZE for each word: its vector and then its tags."""
    rows = np.zeros((len(masked_words), TOKEN_SIZE), np.float32)
    for index, word in enumerate(masked_words):
        rows[index, :VECTOR_SIZE] = embed_word(word)
        for tag in tags[index]:
            rows[index, VECTOR_SIZE + _TAGS.index(tag)] = _TAG_WEIGHT
    return rows


def hash_ngrams(masked_words: Sequence[str], tags: Sequence[Sequence[str]]) -> NDArray[np.int64]:
    """Return the distinct buckets of the word, tag and character n-grams."""
    words = [word for word in masked_words if word not in PUNCTUATION]
    ngrams = [f"{first} {second}" for first, second in pairwise(["^", *words, "$"])]
    ngrams += [f"{first} _ {third}" for first, third in zip(words, words[2:], strict=False)]
    for word, word_tags in zip(masked_words, tags, strict=True):
        ngrams += [f"tag:{tag}" for tag in word_tags]
        if "negated" in word_tags:
            ngrams.append(f"not:{word}")
    buckets = {_hash_ngram(ngram) for ngram in ngrams}
    for word in masked_words:
        buckets.update(_hash_word(word))
    return np.array(sorted(buckets))


def weigh_ngrams(buckets: NDArray[np.int64], inverse_frequencies: FloatArray) -> FloatArray:
    """Return the unit-length TF-IDF values of `buckets`."""
    values = inverse_frequencies[buckets]
    return np.divide(values, np.linalg.norm(values), dtype=np.float32)


def pool_tokens(token_rows: FloatArray) -> FloatArray:
    """Return the unit-length mean of `token_rows`."""
    total = token_rows.sum(axis=0)
    return np.asarray(total / np.linalg.norm(total), np.float32)


def _mask_word(word: str) -> str:
    if word in WEEKDAY_NAMES:
        return "<weekday>"
    if word.removesuffix("s") in WEEKDAY_NAMES:
        return "<weekdays>"
    if word in MONTH_NAMES and word != "may":
        return "<month>"
    if re.fullmatch(r"\d+(st|nd|rd|th|[-/][-/\d]+)", word):
        return "<date>"
    if not is_number(word):
        return word
    if "." in word:
        return "<decimal>"
    return "<small>" if int(word) < 8 else "<medium>" if int(word) <= 45 else "<large>"


@lru_cache(maxsize=10_000)
def _hash_word(word: str) -> tuple[int, ...]:
    ngrams = [f"word:{word}"]
    if word.isalpha():
        padded_word = f"[{word}]"
        ngrams += [
            padded_word[start : start + size]
            for size in CHARACTER_NGRAM_SIZES
            for start in range(len(padded_word) - size + 1)
        ]
    return tuple(_hash_ngram(ngram) for ngram in ngrams)


def _hash_ngram(ngram: str) -> int:
    # Unlike hash(), CRC-32 is the same in every process.
    return zlib.crc32(ngram.encode()) % NGRAM_BUCKET_COUNT
