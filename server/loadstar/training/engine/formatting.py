"""Formats values for the text that the user sees."""

from collections.abc import Iterable


def format_list(items: Iterable[str], conjunction: str = "and") -> str:
    """For example "a, b and c". `items` must not be empty."""
    *others, last = items
    return f"{', '.join(others)} {conjunction} {last}" if others else last
