"""Keyword checks on the text of a message."""

import re


def contains_pattern(text: str, pattern: str) -> bool:
    """Whether `pattern` matches whole words of `text`, ignoring case and apostrophes."""
    return re.search(rf"\b(?:{pattern})\b", _remove_apostrophes(text.lower())) is not None


def normalize_text(text: str) -> str:
    """Lower-case words and numbers, separated by single spaces, without apostrophes."""
    return " ".join(re.findall(r"\d+(?:[.,]\d+)?\w*|\w+", _remove_apostrophes(text.lower())))


def _remove_apostrophes(text: str) -> str:
    return re.sub("['’]", "", text)
