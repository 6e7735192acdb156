"""Formats values for the text that the user sees."""

from collections.abc import Iterable


def format_list(names: Iterable[str]) -> str:
    *others, last = names
    return f"{', '.join(others)} and {last}" if others else last
