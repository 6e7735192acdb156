import pytest

from loadstar.training.engine.units import WeightUnit, convert_to_kg, format_estimated_weight


@pytest.mark.parametrize(
    ("weight", "unit", "expected"),
    [
        (418.5, WeightUnit.LB, "419 lb"),
        (55.5, WeightUnit.LB, "55.5 lb"),
        (119.58, WeightUnit.KG, "119.6 kg"),
    ],
)
def test_estimate_has_whole_pounds_from_100_lb(weight, unit, expected):
    assert format_estimated_weight(convert_to_kg(weight, unit), unit) == expected
