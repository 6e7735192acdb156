"""Normalises the text of cells."""

import re
import unicodedata

_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f\u200b\ufeff]")
# Text that starts with a letter and that a spreadsheet may still convert, such as "May 5".
_TYPED_VALUE = re.compile(r"true|false|[a-z]{3,9}\W*\d[\d\W]*", re.IGNORECASE)


def clean_text(text: str) -> str:
    """Replace control characters and each run of whitespace with one space, and trim."""
    return " ".join(_CONTROL_CHARACTER.sub(" ", unicodedata.normalize("NFC", text)).split())


def escape_cell(text: str) -> str:
    """Add the apostrophe that stops a spreadsheet from reading a formula, number or date."""
    is_plain_text = text[:1].isalpha() and not _TYPED_VALUE.fullmatch(text)
    return text if is_plain_text else f"'{text}"


def unescape_cell(text: str) -> str:
    """The inverse of `escape_cell`."""
    return text.removeprefix("'")
