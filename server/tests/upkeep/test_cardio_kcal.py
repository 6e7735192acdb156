from tests.upkeep.helpers import create_cardio


def test_measured_kcal_replaces_the_estimate(phone, clock):
    phone.sync(create_cardio(phone, clock, minutes=30, measured_kcal=295))

    assert [item["kcal"] for item in phone.get("/plan")["cardio_sessions"]] == [295]
