"""The two ways in which reading a file fails. Each message is shown to the user."""

from loadstar.core.errors import InvalidInputError

MAX_QUOTED_LENGTH = 40


class FileError(InvalidInputError):
    """Nothing in the file can be imported."""

    code = "unreadable_file"


class RowError(ValueError):
    """One row is rejected, and the others are still read."""


def quote_value(text: str) -> str:
    return f"“{text[:MAX_QUOTED_LENGTH]}”"
