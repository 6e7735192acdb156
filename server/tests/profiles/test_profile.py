import pytest

from tests.training.factories import LB


def test_profile_returns_the_onboarding_answers(new_phone):
    answers = {"bodyweight_kg": 233 * LB, "allergies": ["eggs", "soy"], "weekdays": [1, 5]}

    new_phone.onboard(**answers)

    assert new_phone.get("/profile").items() >= answers.items()


@pytest.mark.parametrize(("unit", "expected_kg"), [("kg", 20), ("lb", 45 * LB)])
def test_default_bar_follows_the_unit(new_phone, unit, expected_kg):
    new_phone.onboard(weight_unit=unit)

    assert new_phone.get("/profile")["bar_kg"] == pytest.approx(expected_kg)


def test_height_unit_can_be_changed(phone):
    phone.client.patch("/profile", json={"height_unit": "ft_in"})

    assert phone.get("/profile")["height_unit"] == "ft_in"


def test_plan_settings_cannot_be_changed_without_a_proposal(phone):
    response = phone.client.patch("/profile", json={"height_unit": "cm", "session_minutes": 30})

    assert response.status_code == 422


def test_update_before_onboarding_is_refused(new_phone):
    response = new_phone.client.patch("/profile", json={"height_unit": "cm"})

    assert response.json()["code"] == "not_onboarded"


def test_coach_is_warm_and_speaks_by_default(phone):
    profile = phone.get("/profile")

    assert (profile["coach_persona"], profile["has_voice_cues"]) == ("warm", True)


def test_update_changes_only_the_fields_sent(phone):
    expected = phone.get("/profile") | {"has_voice_cues": False}

    response = phone.client.patch("/profile", json={"has_voice_cues": False, "height_unit": None})

    assert response.json() == expected
