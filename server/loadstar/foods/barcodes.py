"""Conversion of EAN-13, EAN-8, UPC-A and UPC-E barcodes to 14-digit GTINs."""

import re

from loadstar.core.errors import InvalidInputError

GTIN_LENGTH = 14
SHORT_BARCODE_LENGTH = 8
BARCODE_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,14}")


class InvalidBarcodeError(InvalidInputError):
    code = "invalid_barcode"

    def __init__(self, message: str) -> None:
        super().__init__(message, field_errors={"barcode": message})


def parse_barcode(text: str) -> list[str]:
    """Return the GTINs that `text` can denote, the likeliest first, or raise InvalidBarcodeError.

    Eight digits can be valid as both UPC-E and EAN-8, which is the only case with two results.
    """
    digits = re.sub(r"[ -]", "", text)
    if not BARCODE_PATTERN.fullmatch(digits):
        raise InvalidBarcodeError("A barcode has 8, 12 or 13 digits. Check it and try again.")
    readings = [digits]
    if len(digits) == SHORT_BARCODE_LENGTH and digits[0] in "01":
        readings.insert(0, _expand_upc_e(digits))
    gtins = [
        reading.zfill(GTIN_LENGTH)
        for reading in readings
        if calculate_check_digit(reading[:-1]) == reading[-1]
    ]
    if not gtins:
        raise InvalidBarcodeError("That barcode has a wrong digit. Check it, or scan it again.")
    return gtins


def calculate_check_digit(digits: str) -> str:
    """Return the GS1 check digit that follows `digits`."""
    total = 3 * sum(map(int, digits[::-2])) + sum(map(int, digits[-2::-2]))
    return str(-total % 10)


def _expand_upc_e(digits: str) -> str:
    """Return the UPC-A form. The seventh digit encodes where zeros were removed."""
    number_system, body, mode, check_digit = digits[0], digits[1:6], digits[6], digits[7]
    if mode in "012":
        expanded = f"{body[:2]}{mode}0000{body[2:]}"
    elif mode in "34":
        expanded = f"{body[: int(mode)]}00000{body[int(mode) :]}"
    else:
        expanded = f"{body}0000{mode}"
    return number_system + expanded + check_digit
