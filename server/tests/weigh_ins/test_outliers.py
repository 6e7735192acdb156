import pytest

from tests.weigh_ins.helpers import create_weigh_in


@pytest.mark.parametrize(
    ("kg_by_date", "expected_kg"),
    [
        pytest.param({"2027-01-09": 80, "2027-01-10": 80, "2027-01-11": 58}, 80, id="outlier"),
        pytest.param(
            {"2027-01-08": 80, "2027-01-09": 80, "2027-01-10": 70, "2027-01-11": 71},
            71,
            id="confirmed by another",
        ),
        pytest.param({"2026-11-01": 80, "2026-11-02": 80, "2027-01-11": 70}, 70, id="after a gap"),
    ],
)
def test_bodyweight_ignores_only_an_outlier(phone, kg_by_date, expected_kg):
    phone.sync(*(create_weigh_in(phone, kg, date) for date, kg in kg_by_date.items()))

    assert phone.get("/profile")["bodyweight_kg"] == expected_kg
