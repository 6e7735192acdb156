"""Conversion of FoodData Central's field values to the food table's."""

import math
import re
import string
from collections.abc import Iterable

from loadstar.foods.barcodes import (
    GTIN_LENGTH,
    SHORT_BARCODE_LENGTH,
    InvalidBarcodeError,
    parse_barcode,
)
from loadstar.foods.types import HUNDRED_GRAMS, MAX_NAME_LENGTH, MAX_SERVING_GRAMS, Portion

# A drink's nutrients are per 100 ml, so counting a millilitre as a gram keeps a serving exact.
SERVING_UNITS = frozenset({"g", "gm", "grm", "ml", "mlt"})
USUAL_PORTION_DESCRIPTION = "Quantity not specified"
PORTION_PATTERN = re.compile(r"(?P<count>\d*\.?\d+) (?P<label>.+)")
MAX_PORTION_LABEL_LENGTH = 40


def parse_number(text: str) -> float | None:
    """Return None unless `text` is a finite number that is not negative."""
    try:
        number = float(text)
    except ValueError:
        return None
    return number if 0 <= number < math.inf else None


def parse_gtin(text: str) -> str | None:
    """Return None for an invalid barcode. USDA adds and drops leading zeros inconsistently."""
    digits = re.sub("[^0-9]", "", text).lstrip("0")
    length = SHORT_BARCODE_LENGTH if len(digits) <= SHORT_BARCODE_LENGTH else GTIN_LENGTH
    try:
        return parse_barcode(digits.zfill(length))[0] if digits else None
    except InvalidBarcodeError:
        return None


def parse_serving_grams(size: str, unit: str) -> float | None:
    return parse_number(size) if unit.lower() in SERVING_UNITS else None


def format_name(text: str) -> str:
    """Most product names and brands are in capitals, which become title case."""
    name = string.capwords(text) if text.isupper() else " ".join(text.split())
    return name[:MAX_NAME_LENGTH].rstrip(" ,")


def parse_portions(measures: Iterable[tuple[str, float]]) -> tuple[Portion, ...]:
    """Convert (description, grams) pairs such as ("2 tbsp", 32) to single units, usual first."""
    portions: list[Portion] = []
    for description, grams in measures:
        match = PORTION_PATTERN.fullmatch(description)
        if description == USUAL_PORTION_DESCRIPTION:
            portions.insert(0, Portion("serving", grams))
        elif match and (count := float(match["count"])):
            portions.append(Portion(match["label"], round(grams / count, 2)))
    usable_portions = tuple(
        portion
        for portion in portions
        if 0 < portion.grams <= MAX_SERVING_GRAMS and len(portion.label) <= MAX_PORTION_LABEL_LENGTH
    )
    return usable_portions or (HUNDRED_GRAMS,)
