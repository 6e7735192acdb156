import pytest


def put_days(phone, *days):
    defaults = {"date": "2027-01-11", "sleep_minutes": 360, "resting_heart_rate_bpm": None}
    return phone.client.put("/health-days", json={"days": [defaults | day for day in days]})


def get_recovery(phone):
    return phone.get("/progress")["recovery"]


def test_short_sleep_lowers_recovery(phone):
    put_days(phone, {"sleep_minutes": 360})

    assert get_recovery(phone)["score"] == 92


def test_raised_heart_rate_lowers_recovery(phone):
    baseline = [{"date": f"2027-01-0{day}", "resting_heart_rate_bpm": 55} for day in range(1, 8)]

    put_days(phone, *baseline, {"resting_heart_rate_bpm": 60})

    assert get_recovery(phone)["heart_rate_points"] == -10


def test_second_upload_replaces_the_day(phone):
    put_days(phone, {"sleep_minutes": 300})

    put_days(phone, {"sleep_minutes": 420})

    assert get_recovery(phone)["sleep_points"] == 0


def test_last_of_two_items_with_one_date_wins(phone):
    put_days(phone, {"sleep_minutes": 300}, {"sleep_minutes": 420})

    assert get_recovery(phone)["sleep_points"] == 0


def test_readings_do_not_affect_another_user(phone, create_phone):
    put_days(create_phone(), {})

    assert get_recovery(phone) is None


@pytest.mark.parametrize(
    "day",
    [
        {"date": "9999-12-31"},
        {"date": "0001-01-01"},
        {"sleep_minutes": 1441},
        {"resting_heart_rate_bpm": 0},
    ],
)
def test_invalid_day_is_refused(phone, day):
    assert put_days(phone, day).status_code == 422
