"""Parses numbers and durations."""

import datetime as dt
import re
from collections import Counter
from collections.abc import Iterable

from loadstar.imports.errors import RowError, quote_value

_DECIMAL = re.compile(r"[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:[eE][+-]?\d{1,3})?")
_GROUPED_THOUSANDS = re.compile(r"[1-9]\d{0,2}([.,])\d{3}")
# Any fraction but "1,250", which is plausible as a weight in both readings.
_CERTAIN_DECIMAL = re.compile(r"(?![1-9][.,]\d{3}$)\d*([.,])\d+")
# "55s", "1h 12m", "2h 23min", "1 Std. 5 Min." and "1小时13分钟".
_DURATION_PART = re.compile(r"(\d{1,6})\s*(h|std|小时|m|分|s|秒)", re.IGNORECASE)
_SECONDS_BY_UNIT = {"h": 3600, "std": 3600, "小时": 3600, "m": 60, "分": 60, "s": 1, "秒": 1}
# "3000", "3,000" and "3000.0".
_PLAIN_SECONDS = re.compile(r"(\d{1,3}\W\d{3}|\d{1,9})(?:[.,]\d+)?")
# As East Asian keyboards type them. NFKC would also turn "10²" into "102".
_FULL_WIDTH_TO_ASCII = str.maketrans("０１２３４５６７８９．，", "0123456789.,")  # noqa: RUF001 (full-width on purpose)


class NumberParser:
    """Parses numbers with a decimal point or comma. The file's weights tell what "1,250" means."""

    def __init__(self, weight_texts: Iterable[str]) -> None:
        ascii_texts = (text.translate(_FULL_WIDTH_TO_ASCII) for text in weight_texts)
        counts = Counter(
            match[1] for text in ascii_texts if (match := _CERTAIN_DECIMAL.fullmatch(text))
        )
        self._decimal_separator = max(counts, key=lambda item: counts[item], default=None)

    def parse(self, text: str, label: str, maximum: float, unit: str = "") -> float:
        """A number from 0 to `maximum`. An empty `text` is 0."""
        if not text:
            return 0
        text = text.translate(_FULL_WIDTH_TO_ASCII)
        if not _DECIMAL.fullmatch(text):
            raise RowError(f"{label} {quote_value(text)} isn’t a number.")
        number = float(text.replace(",", "."))
        match = _GROUPED_THOUSANDS.fullmatch(text)
        if match and match[1] != self._decimal_separator:
            if self._decimal_separator is None:
                raise RowError(f"{label} {quote_value(text)} could be a decimal or thousands.")
            number = int(text.replace(match[1], ""))
        if not 0 <= number <= maximum:
            limit = f"{maximum:,.0f} {unit}".rstrip()
            raise RowError(f"{label} {quote_value(text)} is out of range (0 to {limit}).")
        return number

    def parse_optional(self, text: str, maximum: float) -> float | None:
        """For a detail, such as RPE, whose absence or invalid value does not reject the set."""
        try:
            return self.parse(text, "Value", maximum) if text else None
        except RowError:
            return None


def parse_duration(text: str) -> dt.timedelta:
    """A workout's length. Zero if `text` is not a duration."""
    if match := _PLAIN_SECONDS.fullmatch(text):
        return dt.timedelta(seconds=int(re.sub(r"\D", "", match[1])))
    parts = _DURATION_PART.findall(text)
    return dt.timedelta(
        seconds=sum(int(count) * _SECONDS_BY_UNIT[unit.casefold()] for count, unit in parts)
    )
