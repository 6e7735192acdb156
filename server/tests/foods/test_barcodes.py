import pytest

from loadstar.foods.barcodes import InvalidBarcodeError, parse_barcode


@pytest.mark.parametrize(
    "text", ["042563008123", "0042563008123", "00042563008123", "0 42563-00812 3"]
)
def test_forms_of_one_barcode_give_one_gtin(text):
    assert parse_barcode(text) == ["00042563008123"]


def test_ean_8_is_padded():
    assert parse_barcode("96385074") == ["00000096385074"]


@pytest.mark.parametrize(
    ("upc_e", "upc_a"),
    [
        ("04963406", "049000006346"),
        ("04252614", "042100005264"),
        ("01234531", "012300000451"),
        ("01234543", "012340000053"),
        ("01234565", "012345000065"),
    ],
)
def test_upc_e_expands_to_upc_a(upc_e, upc_a):
    assert parse_barcode(upc_e)[0] == parse_barcode(upc_a)[0]


def test_digits_valid_as_upc_e_and_ean_8_give_both_gtins():
    assert parse_barcode("01234565") == ["00012345000065", "00000001234565"]


def test_wrong_check_digit_is_rejected():
    with pytest.raises(InvalidBarcodeError, match="wrong digit"):
        parse_barcode("042563008124")


@pytest.mark.parametrize("text", ["", "12345", "04256300812x", "٠٤٢٥٦٣٠٠٨١٢٣", "1" * 15])
def test_text_that_is_not_a_barcode_is_rejected(text):
    with pytest.raises(InvalidBarcodeError, match="8, 12 or 13 digits"):
        parse_barcode(text)
