"""Keyword checks that choose between the answers of one intent."""

import re


def contains_pattern(text: str, pattern: str) -> bool:
    """Whether `pattern` matches whole words of `text`, ignoring case and apostrophes."""
    return re.search(rf"\b(?:{pattern})\b", re.sub("['’]", "", text.lower())) is not None
