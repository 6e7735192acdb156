"""Loads the phrase tables in `data/lexicon.toml` and finds their phrases in a message."""

import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
MAX_PHRASE_LENGTH = 6

Phrase = tuple[str, ...]


@dataclass(frozen=True)
class PhraseMatch:
    key: str
    # Word indices. `end` is exclusive.
    start: int
    end: int


@cache
def load_lexicon() -> Mapping[str, Mapping[str, tuple[str, ...]]]:
    """Return the phrases by table name and key."""
    tables = tomllib.loads((DATA_DIRECTORY / "lexicon.toml").read_text("utf-8"))
    return {
        table_name: {
            key: tuple(phrase.strip() for phrase in phrases.split(","))
            for key, phrases in table.items()
        }
        for table_name, table in tables.items()
    }


@cache
def get_word_set(key: str) -> frozenset[str]:
    return frozenset(load_lexicon()["words"][key])


def find_phrases(table_name: str, words: Sequence[str]) -> list[PhraseMatch]:
    return match_phrases(_index_table(table_name), words)


def match_phrases(keys_by_phrase: Mapping[Phrase, str], words: Sequence[str]) -> list[PhraseMatch]:
    """Return the leftmost-longest matches in `words`, which never overlap."""
    matches = []
    start = 0
    while start < len(words):
        for end in range(min(start + MAX_PHRASE_LENGTH, len(words)), start, -1):
            key = keys_by_phrase.get(tuple(words[start:end]))
            if key is not None:
                matches.append(PhraseMatch(key, start, end))
                start = end
                break
        else:
            start += 1
    return matches


@cache
def _index_table(table_name: str) -> Mapping[Phrase, str]:
    return {
        tuple(phrase.split()): key
        for key, phrases in load_lexicon()[table_name].items()
        for phrase in phrases
    }
